import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../forms/form-field';
import { useRequestErrors } from '../../forms/use-request-errors';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { ClipboardPasteIcon, ScanBarcodeIcon, SearchIcon } from '../../ui/icons';
import { ErrorBanner } from '../../ui/states';
import { useAction } from '../../ui/use-action';
import { AmountField } from './amount-field';
import { BillDetailList } from './bill-detail-list';
import { SaleFormScreen } from './sale-form-screen';
import { ScannerSheet } from './scanner-sheet';
import { useBill } from './use-bill';
import { useSaleForm } from './use-sale-form';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const saleForm = useSaleForm('payment');
  const { bill, isNothingDue, target, lookup, applyBarcode, fetchAmountDue } = useBill(saleForm);
  const { fieldErrors, formError } = useRequestErrors(lookup.error, { bill_not_found: 'target' });
  const [isScanning, setIsScanning] = useState(false);

  function enterCode(code: string) {
    setIsScanning(false);
    lookup.reset();
    if (code.trim() !== '') applyBarcode(code);
  }
  const paste = useAction(async () => enterCode(await device.readClipboard()));

  function handleReferenceChange(text: string) {
    const isPasted = Math.abs(text.length - target.length) > 1;
    if (isPasted) enterCode(text);
    else lookup.reset();
  }

  return (
    <SaleFormScreen saleForm={saleForm} bill={bill}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ScanBarcodeIcon}
          label={t('sell.scan')}
          onPress={() => setIsScanning(true)}
        />
        <Button
          variant="secondary"
          icon={ClipboardPasteIcon}
          label={t('sell.paste')}
          onPress={paste.mutate}
        />
      </ButtonRow>
      <FormField
        form={saleForm.form}
        name="target"
        nextName="amount"
        label={t('sell.reference')}
        autoCapitalize="characters"
        error={fieldErrors.target}
        onChangeText={handleReferenceChange}
        // A GS1 code typed by hand, as it is printed under the bars.
        onBlur={() => target.includes('(') && enterCode(target)}
      />
      {saleForm.operator?.supports_lookup && (
        <Button
          variant="secondary"
          icon={SearchIcon}
          label={t('sell.fetchAmount')}
          isBusy={lookup.isPending}
          onPress={fetchAmountDue}
        />
      )}
      <ErrorBanner error={formError} />
      {isNothingDue && <Banner tone="success" title={t('sell.nothingDue')} />}
      <AmountField saleForm={saleForm} />
      {bill && <BillDetailList bill={bill} />}
      {isScanning && <ScannerSheet onScan={enterCode} onClose={() => setIsScanning(false)} />}
    </SaleFormScreen>
  );
}
