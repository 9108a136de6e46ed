import type { Sale } from '@pos/contract/schemas/sales';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { StatCards } from '../../ui/stat-cards';
import { DetailList } from '../../ui/rows';
import { FallbackScreen, Screen } from '../../ui/screen';
import { useFormatters } from '../access/account';
import { useBalanceQuery } from '../balance/queries';
import { useReceiptQuery } from '../receipt/queries';
import { useSaleQuery } from '../sales/queries';
import { isCorrectable } from '../sales/sale-description';
import { SaleHero } from '../sales/sale-hero';
import { SaleOutcomeBanner } from '../sales/sale-outcome-banner';
import { STATUS_APPEARANCES } from '../sales/sale-status';
import { useSaleIdQuery } from './queries';
import { useSentSales } from './sent-sales';
import { useSellAgain } from './use-sell-again';

/** Addressed by `client_ref`, since a sale whose Send got no response has no known ID. */
export function ResultScreen() {
  const { clientRef } = useLocalSearchParams<{ clientRef: string }>();
  const saleId = useSaleIdQuery(clientRef).data;
  if (saleId) return <KnownResult saleId={saleId} />;
  return <UnknownResult clientRef={clientRef} isNotFound={saleId === null} />;
}

function KnownResult({ saleId }: { saleId: string }) {
  const { t } = useTranslation();
  const { editOrder } = useSellAgain();
  const saleQuery = useSaleQuery(saleId, { subscribed: useIsFocused() });
  const sale = saleQuery.data;
  if (!sale) return <FallbackScreen title={t('result.title')} query={saleQuery} />;
  const isSettled = sale.status !== 'pending';

  return (
    <Screen
      title={t(isSettled ? 'result.title' : 'result.processing')}
      headerColor={STATUS_APPEARANCES[sale.status].header}
      hero={<SaleHero order={sale} status={sale.status} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('receipt.title')}
            isDisabled={!isSettled}
            onPress={() => router.push(`/receipt/${sale.id}`)}
          />
          <NewSaleButton />
        </ButtonRow>
      }
    >
      <SaleOutcomeBanner sale={sale} />
      {isCorrectable(sale) && (
        <Button variant="secondary" label={t('result.correct')} onPress={() => editOrder(sale)} />
      )}
      {isSettled && <SettledDetails sale={sale} />}
    </Screen>
  );
}

function SettledDetails({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  // Fetched now, so that Receipt opens at once, also if the connection drops.
  useReceiptQuery(sale.id);
  const balanceQuery = useBalanceQuery();
  // The cached balance is the one from before the sale.
  const isBalanceCurrent = balanceQuery.isSuccess && balanceQuery.isFetchedAfterMount;
  const balance = isBalanceCurrent ? formatMoney(balanceQuery.data.amount) : '—';
  const commission = sale.status === 'confirmed' ? formatMoney(sale.commission) : null;
  return (
    <>
      <StatCards
        stats={[
          { label: t('sale.commission'), value: commission },
          { label: t('balance.title'), value: balance },
        ]}
      />
      <DetailList
        details={[
          { label: t('sale.providerRef'), value: sale.provider_ref },
          { label: t('sale.dateTime'), value: formatDateTime(sale.created_at) },
        ]}
      />
    </>
  );
}

function UnknownResult({ clientRef, isNotFound }: { clientRef: string; isNotFound: boolean }) {
  const { t } = useTranslation();
  const { repeatOrder } = useSellAgain();
  const [order] = useState(
    useSentSales().find((sentSale) => sentSale.clientRef === clientRef)?.order,
  );

  return (
    <Screen
      title={t('result.title')}
      headerColor={STATUS_APPEARANCES.unknown.header}
      hero={order && <SaleHero order={order} status="unknown" />}
      footer={<NewSaleButton />}
    >
      {isNotFound ? (
        <Banner
          tone="warning"
          title={t('result.notFoundTitle')}
          message={t('result.notFoundMessage')}
        />
      ) : (
        <Banner
          tone="warning"
          title={t('result.unknownTitle')}
          message={t('result.unknownMessage')}
        />
      )}
      {isNotFound && order && (
        <Button
          variant="secondary"
          label={t('result.sendAgain')}
          onPress={() => repeatOrder(order)}
        />
      )}
    </Screen>
  );
}

function NewSaleButton() {
  const { t } = useTranslation();
  return <Button label={t('result.newSale')} onPress={() => router.dismissTo('/')} />;
}
