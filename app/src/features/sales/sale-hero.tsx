import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { describeProduct, type Order } from './sale-description';
import { STATUS_APPEARANCES, type DisplayStatus } from './sale-status';

/** The amount and number of a sale, on the band, large enough to show across the counter. */
export function SaleHero({ order, status }: { order: Order; status?: DisplayStatus }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatTarget } = useFormatters();
  return (
    <View style={styles.hero}>
      {status && (
        <View style={styles.status}>
          <View style={styles.statusIcon}>
            {status === 'pending' ? (
              <ActivityIndicator aria-hidden size={44} color={colors.onBand} />
            ) : (
              <Icon icon={STATUS_APPEARANCES[status].icon} color="onBand" size={56} />
            )}
          </View>
          <Text role="status" aria-live="assertive" variant="title" color="onBand" isCentered>
            {t(`sale.statuses.${status}`)}
          </Text>
        </View>
      )}
      <Text variant="figure" color="onBand">
        {formatMoney(order.amount)}
      </Text>
      <Text variant="headline" color="onBand" isCentered selectable>
        {formatTarget(order)}
      </Text>
      <Text color="onBandMuted" isCentered>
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
