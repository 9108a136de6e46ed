import { SALE_TIMEOUT_MS } from '@pos/contract/limits';
import type { Sale } from '@pos/contract/schemas/sales';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useServices } from '../../services';
import { useFormatters } from '../access/account';
import { usePendingSalesQuery, useSaleQuery } from '../sales/queries';
import { SALE_KEYS, seedSale } from '../sales/sale-cache';
import { useSaleIdQuery } from './queries';
import {
  removeSentSales,
  saveSentSale,
  setSentStatus,
  useSentSales,
  type SentSale,
} from './sent-sales';
import { useIsSending } from './use-send-sale';

/** Follows every sent sale to its outcome, on any screen and across restarts. It renders nothing. */
export function SentSalesWatcher() {
  const sentSales = useSentSales();
  const isSending = useIsSending();
  usePendingSaleAdoption();

  const [unansweredAtStart] = useState(sentSales.find(({ status }) => status === 'unknown'));
  useEffect(() => {
    if (unansweredAtStart) router.navigate(`/result/${unansweredAtStart.clientRef}`);
  }, [unansweredAtStart]);

  return sentSales
    .filter(({ status }) => status !== 'unknown' || !isSending)
    .map((sentSale) => <SentSaleWatcher key={sentSale.clientRef} sentSale={sentSale} />);
}

/** Also follows the pending sales of another phone, or of a session that was signed out. */
function usePendingSaleAdoption(): void {
  const { queryClient, sentSales } = useServices();
  const pendingSales = usePendingSalesQuery().data;
  useEffect(() => {
    for (const sale of pendingSales ?? []) {
      const { client_ref: clientRef, store_id: storeId, created_at: sentAt } = sale;
      const isFollowed = sentSales
        .getState()
        .sentSales.some((sentSale) => sentSale.clientRef === clientRef);
      // The list can lag behind an outcome that has just been announced.
      const { status } = queryClient.getQueryData<Sale>(SALE_KEYS.detail(sale.id)) ?? sale;
      if (isFollowed || status !== 'pending') continue;
      seedSale(queryClient, sale);
      void saveSentSale(sentSales, { clientRef, storeId, order: sale, sentAt, status: 'pending' });
    }
  }, [pendingSales, queryClient, sentSales]);
}

function SentSaleWatcher({
  sentSale: { clientRef, order, sentAt, status },
}: {
  sentSale: SentSale;
}) {
  const { t } = useTranslation();
  const { sentSales } = useServices();
  const { formatMoney, formatTarget } = useFormatters();
  const isResultShowing = usePathname() === `/result/${clientRef}`;
  const { data: saleId, dataUpdatedAt } = useSaleIdQuery(clientRef);
  const isPending = usePendingSalesQuery().data?.some(({ id }) => id === saleId);

  useEffect(() => {
    if (isPending && status === 'unknown') setSentStatus(sentSales, clientRef, 'pending');
  }, [isPending, status, sentSales, clientRef]);

  const values = { amount: formatMoney(order.amount), target: formatTarget(order) };
  const stopFollowing = () =>
    removeSentSales(sentSales, (sentSale) => sentSale.clientRef === clientRef);

  function announceOutcome(outcome: Sale['status']) {
    if (isResultShowing) {
      stopFollowing();
    } else if (outcome === 'confirmed') {
      stopFollowing();
      toast.success(t('result.confirmedToast', values));
    } else if (status !== 'failed') {
      // The clerk may hold the customer's cash, so a failure stays on Home until it is opened.
      setSentStatus(sentSales, clientRef, 'failed');
      toast.error(t('result.failedToast', values), { description: t('result.refunded', values) });
    }
  }

  const wasNeverReceived = saleId === null && dataUpdatedAt - Date.parse(sentAt) > SALE_TIMEOUT_MS;
  const onNeverReceived = useEffectEvent(() => {
    stopFollowing();
    toast.error(t('result.notMadeToast', values), { description: t('result.notCharged') });
  });
  useEffect(() => {
    if (wasNeverReceived) onNeverReceived();
  }, [wasNeverReceived]);

  const isWaitingToBeOpened = status === 'failed' && !isResultShowing;
  if (!saleId || isPending || isWaitingToBeOpened) return null;
  return <OutcomeFetcher saleId={saleId} onOutcome={announceOutcome} />;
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
