import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';

interface Props {
  onScan: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({ onScan, onClose }: Props) {
  const { t } = useTranslation();
  const { BarcodeScanner } = useServices().device;
  const [isUnavailable, setIsUnavailable] = useState(false);

  return (
    <BottomSheet title={t('sell.scanTitle')} onClose={onClose}>
      {isUnavailable ? (
        <Banner
          tone="warning"
          title={t('sell.cameraUnavailableTitle')}
          message={t('sell.cameraUnavailableMessage')}
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            <BarcodeScanner onScan={onScan} onUnavailable={() => setIsUnavailable(true)} />
          </View>
          <Text color="textMuted" isCentered>
            {t('sell.scanHint')}
          </Text>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 280,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: 'black',
  },
});
