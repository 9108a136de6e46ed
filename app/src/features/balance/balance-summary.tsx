import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { IconButton } from '../../ui/button';
import { RefreshCwIcon } from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { useBalanceQuery } from './queries';

/** The balance on Home's header. It is greyed and marked stale when it cannot be refreshed. */
export function BalanceSummary({ onRefresh }: { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatters();
  const { data: balance, dataUpdatedAt, isError } = useBalanceQuery();
  const isStale = !useIsOnline() || isError;

  function describeFreshness(): string {
    if (!balance) return t(isStale ? 'common.loadFailed' : 'common.loading');
    const time = formatRecentTime(new Date(dataUpdatedAt).toISOString());
    return t(isStale ? 'balance.staleSince' : 'balance.updatedAt', { time });
  }

  return (
    <>
      <Text variant="label" color="onHeaderMuted">
        {t('balance.title')}
      </Text>
      <Text variant="display" color={isStale ? 'onHeaderStale' : 'onHeader'}>
        {balance ? formatMoney(balance.amount) : '—'}
      </Text>
      <View style={styles.freshness}>
        <Text variant="small" color="onHeaderMuted" style={styles.freshnessText}>
          {describeFreshness()}
        </Text>
        <IconButton icon={RefreshCwIcon} label={t('common.refresh')} onPress={onRefresh} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  freshness: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.md,
    marginRight: -SPACE.md,
  },
  freshnessText: { flex: 1, paddingVertical: SPACE.md },
});
