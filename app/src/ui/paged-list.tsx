import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PagedQuery } from '../api/use-paged-query';
import { QueryFallback } from './states';
import { SPACE } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface Props<Item> {
  list: PagedQuery<Item>;
  Row: ComponentType<{ item: Item }>;
  emptyState: ReactNode;
  header?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  list,
  Row,
  emptyState,
  header,
}: Props<Item>) {
  const { query, items } = list;
  const refreshControl = useRefreshControl(list.refresh);
  const renderItem = useCallback(({ item }: { item: Item }) => <Row item={item} />, [Row]);

  // The screen is painted before its rows, so the transition starts at once.
  if (!useDeferredValue(true, false)) return null;

  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.empty]}
      >
        {header}
        {query.data ? emptyState : <QueryFallback query={query} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={
        query.hasNextPage ? (
          <QueryFallback query={{ error: query.error, refetch: query.fetchNextPage }} />
        ) : null
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      // By default a new first row would be added above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  empty: { flexGrow: 1 },
});
