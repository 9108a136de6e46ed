import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, HorizontalScroller } from '../../ui/chip';
import { Text } from '../../ui/text';
import { useAccount } from '../access/account';
import { Monogram } from '../catalog/monogram';
import { useRegularsQuery } from './queries';
import type { SaleForm } from './use-sale-form';
import { toFormValues } from './use-sell-again';

/** One tap fills the form with a regular customer's last sale. */
export function RecentNumbers({ saleForm }: { saleForm: SaleForm }) {
  const { t } = useTranslation();
  const { deployment, formatters } = useAccount();
  const sales = useRegularsQuery(saleForm.type).data?.items ?? [];
  if (sales.length === 0) return null;

  return (
    <HorizontalScroller>
      <Text variant="label" color="textMuted" style={styles.label}>
        {t('sell.recent')}
      </Text>
      {sales.map((sale) => (
        <Chip
          key={sale.id}
          kind="action"
          label={formatters.formatTarget(sale)}
          leading={<Monogram name={sale.operator_name} size={28} />}
          onPress={() => saleForm.setValues(toFormValues(sale, deployment.locale))}
        />
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({ label: { alignSelf: 'center' } });
