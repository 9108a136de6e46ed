import type { Sale } from '@pos/contract/schemas/sales';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useFormatters } from '../access/account';

export function DuplicateWarning({ sale, onAccept }: { sale: Sale; onAccept: () => void }) {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(sale.created_at);

  function describeEarlierSale(): string {
    if (sale.status === 'pending') return t('confirm.duplicatePending', { time });
    if (sale.status === 'failed') return t('confirm.duplicateTimedOut', { time });
    return t('confirm.duplicateConfirmed', { time });
  }

  return (
    <>
      <Banner tone="warning" title={t('confirm.duplicateTitle')} message={describeEarlierSale()} />
      <Button variant="secondary" label={t('confirm.sellAnyway')} onPress={onAccept} />
    </>
  );
}
