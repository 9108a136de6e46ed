import { isLessThan } from '@pos/contract/money';
import type { StatementEntry } from '@pos/contract/schemas/balance';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { IconDisc } from '../../ui/icon';
import { ArrowDownLeftIcon, ArrowUpRightIcon, ListIcon, WalletIcon } from '../../ui/icons';
import { PagedList } from '../../ui/paged-list';
import { ListRow, SplitLine } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { useDepositInstructions } from './low-balance-banner';
import { useStatementQuery } from './queries';

export function StatementScreen() {
  const { t } = useTranslation();
  const statement = useStatementQuery();
  const instructions = useDepositInstructions();
  return (
    <Screen title={t('statement.title')} hasOwnScrolling>
      <PagedList
        list={statement}
        Row={StatementRow}
        header={
          <View style={styles.header}>
            <Banner
              tone="brand"
              icon={WalletIcon}
              title={t('balance.howToDeposit')}
              message={instructions}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon={ListIcon}
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function StatementRow({ item: entry }: { item: StatementEntry }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime, formatTarget } = useFormatters();
  const { sale } = entry;
  const isOutgoing = isLessThan(entry.amount, '0.00');
  const icon = isOutgoing ? (
    <IconDisc icon={ArrowUpRightIcon} color="textMuted" background="surfaceMuted" />
  ) : (
    <IconDisc icon={ArrowDownLeftIcon} color="success" background="successSurface" />
  );

  return (
    <ListRow leading={icon} onPress={sale ? () => router.push(`/sale/${sale.id}`) : undefined}>
      <SplitLine>
        <Text variant="strong">{t(`statement.kinds.${entry.kind}`)}</Text>
        <Text variant="strong" color={isOutgoing ? 'text' : 'success'}>
          {(isOutgoing ? '' : '+') + formatMoney(entry.amount)}
        </Text>
      </SplitLine>
      {sale && <Text variant="small">{`${sale.operator_name} · ${formatTarget(sale)}`}</Text>}
      {!!entry.reference && <Text variant="small">{entry.reference}</Text>}
      <SplitLine>
        <Text variant="small" color="textMuted">
          {formatRecentTime(entry.created_at)}
        </Text>
        <Text variant="small" color="textMuted">
          {t('statement.balanceAfter', { amount: formatMoney(entry.balance_after) })}
        </Text>
      </SplitLine>
    </ListRow>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs } });
