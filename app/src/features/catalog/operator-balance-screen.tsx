import type { Operator } from '@pos/contract/schemas/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { LandmarkIcon, RefreshCwIcon } from '../../ui/icons';
import { FallbackScreen, Screen } from '../../ui/screen';
import { EmptyState, QueryFallback } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { OperatorPicker } from './operator-picker';
import { useCatalogQuery, useOperatorBalanceQuery } from './queries';

export function OperatorBalanceScreen() {
  const { t } = useTranslation();
  const catalogQuery = useCatalogQuery();
  const [operator, setOperator] = useState<Operator>();
  const title = t('operatorBalance.title');
  if (!catalogQuery.data) return <FallbackScreen title={title} query={catalogQuery} />;

  return (
    <Screen title={title}>
      <OperatorPicker
        label={t('sale.operator')}
        operators={catalogQuery.data.operators}
        selectedId={operator?.id}
        onSelect={setOperator}
      />
      {operator ? (
        <OperatorBalance operator={operator} />
      ) : (
        <EmptyState
          icon={LandmarkIcon}
          title={t('operatorBalance.pickTitle')}
          message={t('operatorBalance.pickMessage')}
        />
      )}
    </Screen>
  );
}

function OperatorBalance({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatters();
  const query = useOperatorBalanceQuery(operator.id);
  if (!query.isSuccess) return <QueryFallback query={query} />;

  return (
    <View style={styles.balance}>
      <Text color="textMuted" isCentered>
        {t('operatorBalance.availableAt', { operator: operator.name })}
      </Text>
      <Text variant="display">{formatMoney(query.data.amount)}</Text>
      <Text variant="small" color="textMuted">
        {t('balance.updatedAt', { time: formatRecentTime(query.data.checked_at) })}
      </Text>
      <Button
        variant="secondary"
        icon={RefreshCwIcon}
        label={t('common.refresh')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
