import { SALE_TIMEOUT_MS } from '@pos/contract/limits';
import type { Sale } from '@pos/contract/schemas/sales';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useServices } from '../../services';
import { useFormatters } from '../access/account';
import { usePendingSalesQuery, useSaleQuery } from '../sales/queries';
import { useSaleIdQuery } from './queries';
import { removeSentSales, useSentSales, type SentSale } from './sent-sales';
import { useIsSending } from './use-send-sale';

/** Follows every sent sale to its outcome, on any screen and across restarts. It renders nothing. */
export function SentSalesWatcher() {
  const sentSales = useSentSales();
  const isSending = useIsSending();

  const [unansweredAtStart] = useState(sentSales.find(({ isAccepted }) => !isAccepted));
  useEffect(() => {
    if (unansweredAtStart) router.navigate(`/result/${unansweredAtStart.clientRef}`);
  }, [unansweredAtStart]);

  return sentSales
    .filter(({ isAccepted }) => isAccepted || !isSending)
    .map((sentSale) => <SentSaleWatcher key={sentSale.clientRef} sentSale={sentSale} />);
}

function SentSaleWatcher({ sentSale }: { sentSale: SentSale }) {
  const { t } = useTranslation();
  const { sentSales } = useServices();
  const { formatMoney, formatTarget } = useFormatters();
  const { clientRef, order, sentAt } = sentSale;
  const isResultShowing = usePathname() === `/result/${clientRef}`;
  const { data: saleId, dataUpdatedAt } = useSaleIdQuery(clientRef);
  const isPending = usePendingSalesQuery().data?.some(({ id }) => id === saleId);

  function announceOutcome(outcome: Sale['status'] | 'not_made') {
    const values = { amount: formatMoney(order.amount), target: formatTarget(order) };
    removeSentSales(sentSales, (each) => each.clientRef === clientRef);
    if (outcome === 'not_made') {
      toast.error(t('result.notMadeToast', values), { description: t('result.notCharged') });
    } else if (isResultShowing) {
      return;
    } else if (outcome === 'confirmed') {
      toast.success(t('result.confirmedToast', values));
    } else {
      toast.error(t('result.failedToast', values), { description: t('result.refunded', values) });
    }
  }

  const wasNeverReceived = saleId === null && dataUpdatedAt - Date.parse(sentAt) > SALE_TIMEOUT_MS;
  const onNeverReceived = useEffectEvent(() => announceOutcome('not_made'));
  useEffect(() => {
    if (wasNeverReceived) onNeverReceived();
  }, [wasNeverReceived]);

  return saleId && !isPending ? (
    <OutcomeFetcher saleId={saleId} onOutcome={announceOutcome} />
  ) : null;
}

function OutcomeFetcher({
  saleId,
  onOutcome,
}: {
  saleId: string;
  onOutcome: (status: Sale['status']) => void;
}) {
  const status = useSaleQuery(saleId, { subscribed: true }).data?.status;
  const reportOutcome = useEffectEvent(onOutcome);
  useEffect(() => {
    if (status && status !== 'pending') reportOutcome(status);
  }, [status]);
  return null;
}
