import type { Receipt } from '@pos/contract/schemas/sales';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Button, ButtonRow } from '../../ui/button';
import { ImageIcon, MessageSquareTextIcon, PrinterIcon } from '../../ui/icons';
import { FallbackScreen, Screen } from '../../ui/screen';
import { RADIUS, useColors } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { useReceiptQuery } from './queries';
import { ReceiptView } from './receipt-view';
import { renderDocumentHtml, type PrintDocument } from './print-document';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receiptQuery = useReceiptQuery(id);
  if (!receiptQuery.data) return <FallbackScreen title={t('receipt.title')} query={receiptQuery} />;
  return <LoadedReceipt receipt={receiptQuery.data} />;
}

function LoadedReceipt({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const colors = useColors();
  const receiptRef = useRef<View>(null);

  const shareImage = useAction(() => device.shareViewAsImage(receiptRef));
  const shareText = useAction(() => device.shareText(receipt.rendered_text));
  const print = useAction(() => device.printHtml(renderDocumentHtml(toPrintDocument(receipt))));

  return (
    <Screen
      title={t('receipt.title')}
      footer={
        <Button
          icon={ImageIcon}
          label={t('receipt.shareImage')}
          isBusy={shareImage.isPending}
          onPress={shareImage.mutate}
        />
      }
    >
      <View style={[styles.frame, { borderColor: colors.divider }]}>
        <ReceiptView ref={receiptRef} receipt={receipt} />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={MessageSquareTextIcon}
          label={t('receipt.shareText')}
          onPress={shareText.mutate}
        />
        <Button
          variant="secondary"
          icon={PrinterIcon}
          label={t('common.print')}
          onPress={print.mutate}
        />
      </ButtonRow>
    </Screen>
  );
}

function toPrintDocument(receipt: Receipt): PrintDocument {
  return {
    title: receipt.store_name,
    subtitle: receipt.status_label,
    amount: receipt.formatted_amount,
    sections: [{ heading: `#${receipt.number}`, lines: receipt.lines }],
  };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.field },
});
