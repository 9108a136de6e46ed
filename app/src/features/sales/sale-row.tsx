import type { Sale } from '@pos/contract/schemas/sales';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, SplitLine } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useFormatters } from '../access/account';
import { Monogram } from '../catalog/monogram';
import { seedSale } from './sale-cache';
import type { Order } from './sale-description';
import { StatusBadge, type DisplayStatus } from './sale-status';

interface Props {
  sale: Order & { status: DisplayStatus; created_at: string };
  onPress: () => void;
}

export function SaleRow({ sale, onPress }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime, formatTarget } = useFormatters();
  return (
    <ListRow leading={<Monogram name={sale.operator_name} />} onPress={onPress}>
      <SplitLine>
        <Text variant="strong">{formatTarget(sale)}</Text>
        <Text variant="strong">{formatMoney(sale.amount)}</Text>
      </SplitLine>
      <SplitLine>
        <Text variant="small" color="textMuted">
          {`${t(`sale.shortTypes.${sale.type}`)} · ${formatRecentTime(sale.created_at)}`}
        </Text>
        <StatusBadge status={sale.status} />
      </SplitLine>
    </ListRow>
  );
}

/** A row that opens the sale's detail. */
export function SaleLinkRow({ item: sale }: { item: Sale }) {
  const queryClient = useQueryClient();
  function openDetail() {
    seedSale(queryClient, sale);
    router.navigate(`/sale/${sale.id}`);
  }
  return <SaleRow sale={sale} onPress={openDetail} />;
}
