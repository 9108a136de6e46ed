import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../ui/rows';
import { usePendingSalesQuery } from '../sales/queries';
import { SaleLinkRow, SaleRow } from '../sales/sale-row';
import { useSentSales } from '../sell/sent-sales';

export function OpenSales() {
  const { t } = useTranslation();
  const pendingSales = usePendingSalesQuery().data ?? [];
  const unknownOrFailedSales = useSentSales().filter(({ status }) => status !== 'pending');
  if (pendingSales.length + unknownOrFailedSales.length === 0) return null;

  return (
    <View>
      <SectionHeading>{t('home.openSales')}</SectionHeading>
      {unknownOrFailedSales.map(({ clientRef, order, sentAt, status }) => (
        <SaleRow
          key={clientRef}
          sale={{ ...order, status, created_at: sentAt }}
          onPress={() => router.navigate(`/result/${clientRef}`)}
        />
      ))}
      {pendingSales.map((sale) => (
        <SaleLinkRow key={sale.id} item={sale} />
      ))}
    </View>
  );
}
