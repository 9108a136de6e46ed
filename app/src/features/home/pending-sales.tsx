import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../ui/rows';
import { usePendingSalesQuery } from '../sales/queries';
import { SaleLinkRow, SaleRow } from '../sales/sale-row';
import { useSentSales } from '../sell/sent-sales';

export function PendingSales() {
  const { t } = useTranslation();
  const pendingSales = usePendingSalesQuery().data ?? [];
  const unansweredSales = useSentSales().filter(({ isAccepted }) => !isAccepted);
  if (pendingSales.length + unansweredSales.length === 0) return null;

  return (
    <View>
      <SectionHeading>{t('home.inProgress')}</SectionHeading>
      {unansweredSales.map(({ clientRef, order, sentAt }) => (
        <SaleRow
          key={clientRef}
          sale={{ ...order, status: 'unknown', created_at: sentAt }}
          onPress={() => router.navigate(`/result/${clientRef}`)}
        />
      ))}
      {pendingSales.map((sale) => (
        <SaleLinkRow key={sale.id} item={sale} />
      ))}
    </View>
  );
}
