import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { describeProduct, type Order } from './sale-description';
import { STATUS_APPEARANCES, type DisplayStatus } from './sale-status';

/** The amount and number of a sale, on the header, large enough to show across the counter. */
export function SaleHero({ order, status }: { order: Order; status?: DisplayStatus }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatTarget } = useFormatters();
  return (
    <View style={styles.hero}>
      {status && (
        <View accessible role="status" aria-live="assertive" style={styles.status}>
          <View style={styles.statusIcon}>
            {status === 'pending' ? (
              <ActivityIndicator aria-hidden size={44} color={colors.onHeader} />
            ) : (
              <Icon icon={STATUS_APPEARANCES[status].icon} color="onHeader" size={56} />
            )}
          </View>
          <Text variant="title" color="onHeader" isCentered>
            {t(`sale.statuses.${status}`)}
          </Text>
        </View>
      )}
      <Text variant="display" color="onHeader">
        {formatMoney(order.amount)}
      </Text>
      <Text variant="headline" color="onHeader" isCentered selectable>
        {formatTarget(order)}
      </Text>
      <Text color="onHeaderMuted" isCentered>
        {describeProduct(t, order)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  status: { alignItems: 'center', paddingBottom: SPACE.md },
  statusIcon: { height: 60, justifyContent: 'center' },
});
