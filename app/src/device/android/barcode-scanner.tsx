import { CameraView, PermissionStatus, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps } from '../device';

const BARCODE_TYPES: BarcodeType[] = ['code128', 'code39', 'itf14', 'codabar', 'ean13', 'qr'];

export function BarcodeScanner({ onScan, onUnavailable }: BarcodeScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.status === PermissionStatus.DENIED;
  useEffect(() => {
    if (isDenied) onUnavailable();
  }, [isDenied, onUnavailable]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // `data` is ML Kit's display value, which may omit the separators of a GS1 code.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onUnavailable}
    />
  );
}
