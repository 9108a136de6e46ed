import type { Page } from '@pos/contract/schemas/fields';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { PERSISTED } from './query-client';

export interface PagedQueryOptions<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ListPage>;
  isPersisted?: boolean;
  /** By default a list is fetched again whenever its screen comes to the front. */
  staleTime?: number;
}

export function toInfiniteQueryOptions<ListPage extends Page<unknown>>(
  options: PagedQueryOptions<ListPage>,
) {
  return {
    queryKey: options.queryKey,
    queryFn: (context: { pageParam: string | undefined; signal: AbortSignal }) =>
      options.fetchPage(context.pageParam, context.signal),
    staleTime: options.staleTime ?? 0,
    initialPageParam: undefined,
    getNextPageParam: (page: ListPage) => page.next_cursor,
    ...(options.isPersisted && PERSISTED),
  };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Page<Item>>>;

/** Loads one of the API's lists page by page, while its screen is in front. */
export function usePagedQuery<ListPage extends Page<unknown>>(
  options: PagedQueryOptions<ListPage>,
) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...toInfiniteQueryOptions(options),
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  const items = useMemo<ListPage['items']>(
    () => pages?.flatMap((page) => page.items) ?? [],
    [pages],
  );

  // A list reports its end only once, which may be during a refetch. The next page follows that.
  const [endReachedCount, setEndReachedCount] = useState<number>();
  const { hasNextPage, isFetching, isSuccess, fetchNextPage } = query;
  const isNextPageDue = endReachedCount === items.length && hasNextPage && isSuccess && !isFetching;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, endReachedCount, fetchNextPage]);

  /** A refetch requests every loaded page, one after another. */
  function dropLaterPages() {
    queryClient.setQueryData<InfiniteData<ListPage>>(options.queryKey, (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : undefined,
    );
  }
  const onUnmount = useEffectEvent(dropLaterPages);
  useEffect(() => () => onUnmount(), []);

  return {
    query,
    items,
    firstPage: pages?.[0],
    refresh: () => {
      dropLaterPages();
      return query.refetch();
    },
    loadMore: () => setEndReachedCount(items.length),
  };
}
