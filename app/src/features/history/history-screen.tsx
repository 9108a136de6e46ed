import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { usePagedQuery } from '../../api/use-paged-query';
import { Button } from '../../ui/button';
import { HistoryIcon, SearchXIcon } from '../../ui/icons';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { SPACE } from '../../ui/theme';
import { getHistoryQuery, hasFilter, type HistoryFilter } from '../sales/queries';
import { SaleLinkRow } from '../sales/sale-row';
import { FilterChips } from './filter-chips';

const SEARCH_DEBOUNCE_MS = 250;

export function HistoryScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const history = usePagedQuery(getHistoryQuery(useServices(), filter));

  const search = searchText.trim() || undefined;
  useEffect(() => {
    if (search === filter.search) return;
    const timer = setTimeout(() => setFilter({ ...filter, search }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter, search]);

  function clearFilter() {
    setSearchText('');
    setFilter({});
  }

  const emptyState = hasFilter(filter) ? (
    <EmptyState
      icon={SearchXIcon}
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
    >
      <Button variant="secondary" label={t('history.clearFilters')} onPress={clearFilter} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={HistoryIcon}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );

  return (
    <Screen title={t('history.title')} hasOwnScrolling>
      <View style={styles.filters}>
        <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
        <FilterChips filter={filter} onChange={(change) => setFilter({ ...filter, ...change })} />
      </View>
      <PagedList
        key={JSON.stringify(filter)}
        list={history}
        Row={SaleLinkRow}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.xs },
});
