import type { Sale } from '@pos/contract/schemas/sales';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { ClockIcon, UndoIcon } from '../../ui/icons';
import { useFormatters } from '../access/account';
import { describeReason } from './sale-description';

/** Says what became of the money of a sale that is not confirmed. */
export function SaleOutcomeBanner({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (sale.status === 'confirmed') return null;
  if (sale.late_status) {
    const message = t(`sale.lateStatuses.${sale.late_status}`, {
      amount: formatMoney(sale.amount),
    });
    return <Banner tone="warning" title={t('sale.deliveredLate')} message={message} />;
  }
  if (sale.status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon={ClockIcon}
        title={t('result.pendingTitle')}
        message={t('result.pendingMessage')}
      />
    );
  }
  return (
    <Banner
      tone={sale.status === 'failed' ? 'danger' : 'brand'}
      icon={UndoIcon}
      title={describeReason(t, sale) ?? t(`sale.statuses.${sale.status}`)}
      message={t('result.refunded', { amount: formatMoney(sale.amount) })}
    />
  );
}
