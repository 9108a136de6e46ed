import { SaleSchema, type Sale } from '@pos/contract/schemas/sales';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { parseResponse } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { useServices } from '../../services';
import { Button, ButtonRow } from '../../ui/button';
import { FlagIcon } from '../../ui/icons';
import { DetailList } from '../../ui/rows';
import { FallbackScreen, Screen } from '../../ui/screen';
import { useAction } from '../../ui/use-action';
import { useFormatters } from '../access/account';
import { useSellAgain } from '../sell/use-sell-again';
import { useSaleQuery } from './queries';
import { storeSale } from './sale-cache';
import { isCorrectable } from './sale-description';
import { SaleHero } from './sale-hero';
import { SaleOutcomeBanner } from './sale-outcome-banner';
import { STATUS_APPEARANCES } from './sale-status';

export function SaleDetailScreen() {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saleQuery = useSaleQuery(id, { subscribed: useIsFocused() });
  const sale = saleQuery.data;
  if (!sale) return <FallbackScreen title={t('sale.detailTitle')} query={saleQuery} />;

  return (
    <Screen
      title={t('sale.detailTitle')}
      headerColor={STATUS_APPEARANCES[sale.status].header}
      hero={<SaleHero order={sale} status={sale.status} />}
      footer={
        sale.status === 'pending' ? <CheckStatusButton id={id} /> : <SettledActions sale={sale} />
      }
    >
      <SaleOutcomeBanner sale={sale} />
      <DetailList
        details={[
          { label: t('sale.dateTime'), value: formatDateTime(sale.created_at) },
          { label: t('sale.providerRef'), value: sale.provider_ref },
          {
            label: t('sale.commission'),
            value: sale.status === 'confirmed' ? formatMoney(sale.commission) : null,
          },
          { label: t('sale.transactionId'), value: sale.id },
        ]}
      />
      <Button
        variant="link"
        icon={FlagIcon}
        label={t('support.reportProblem')}
        onPress={() => router.push(`/report/${id}`)}
      />
    </Screen>
  );
}

function CheckStatusButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const { slowApi, queryClient } = useServices();
  const isOnline = useIsOnline();
  const statusCheck = useAction(async () => {
    const call = slowApi.POST('/v1/transactions/{id}/status-check', { params: { path: { id } } });
    const sale = await parseResponse(SaleSchema, call);
    if (sale.status === 'pending') toast.info(t('sale.stillPending'));
    else storeSale(queryClient, sale);
  });
  return (
    <Button
      label={t('sale.checkStatus')}
      isDisabled={!isOnline}
      isBusy={statusCheck.isPending}
      onPress={statusCheck.mutate}
    />
  );
}

function SettledActions({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { editOrder, repeatOrder } = useSellAgain();
  return (
    <ButtonRow>
      {isCorrectable(sale) ? (
        <Button variant="secondary" label={t('result.correct')} onPress={() => editOrder(sale)} />
      ) : (
        <Button variant="secondary" label={t('sale.sellAgain')} onPress={() => repeatOrder(sale)} />
      )}
      <Button label={t('receipt.title')} onPress={() => router.push(`/receipt/${sale.id}`)} />
    </ButtonRow>
  );
}
