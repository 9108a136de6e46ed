import { StyleSheet, TextInput } from 'react-native';
import type { BarcodeScannerProps } from '../../app/src/device/device';

/** Takes a typed or pasted code in place of the camera. */
export function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <TextInput
      aria-label="Camera stand-in"
      placeholder="Type a barcode and press Enter"
      placeholderTextColor="#bbb"
      autoFocus
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: 16, color: 'white', fontSize: 16, textAlign: 'center' },
});
