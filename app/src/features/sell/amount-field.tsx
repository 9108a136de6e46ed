import { useTranslation } from 'react-i18next';
import { FormField } from '../../forms/form-field';
import { useFormatters } from '../access/account';
import type { SaleForm } from './use-sale-form';

export function AmountField({ saleForm: { form, operator } }: { saleForm: SaleForm }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const limits = operator && {
    min: formatMoney(operator.min_amount),
    max: formatMoney(operator.max_amount),
  };
  return (
    <FormField
      form={form}
      name="amount"
      label={t('sale.amount')}
      hint={limits && t('sell.amountLimits', limits)}
      errorValues={limits}
      keyboardType="decimal-pad"
    />
  );
}
