import { MAX_PAGE_SIZE, MAX_WAIT_SECONDS } from '@pos/contract/limits';
import { createPageSchema, type Page } from '@pos/contract/schemas/fields';
import { SaleSchema, type HistoryQuery, type Sale } from '@pos/contract/schemas/sales';
import { useQuery } from '@tanstack/react-query';
import { parseResponse, type ApiClient } from '../../api/client';
import { PERSISTED } from '../../api/query-client';
import type { PagedQueryOptions } from '../../api/use-paged-query';
import { useServices, type Services } from '../../services';
import { SALE_KEYS, storeSale } from './sale-cache';

const PENDING_POLL_INTERVAL_MS = 3000;
/** Between long polls. It also paces the retries while the server returns errors. */
const LONG_POLL_PAUSE_MS = 1000;

const SalePageSchema = createPageSchema(SaleSchema);

export type HistoryFilter = Omit<HistoryQuery, 'cursor' | 'limit'>;

export function fetchSales(
  api: ApiClient,
  { limit, ...filter }: HistoryQuery,
  signal?: AbortSignal,
): Promise<Page<Sale>> {
  const query = { ...filter, limit: limit?.toString() };
  return parseResponse(SalePageSchema, api.GET('/v1/transactions', { params: { query }, signal }));
}

export function hasFilter(filter: HistoryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function getHistoryQuery(
  { api }: Services,
  filter: HistoryFilter,
): PagedQueryOptions<Page<Sale>> {
  return {
    queryKey: SALE_KEYS.history(filter),
    fetchPage: (cursor, signal) => fetchSales(api, { ...filter, cursor }, signal),
    isPersisted: !hasFilter(filter),
  };
}

/** One sale. While it is pending, the request waits on the server for the outcome. */
export function useSaleQuery(id: string, { subscribed }: { subscribed: boolean }) {
  const { slowApi, queryClient } = useServices();
  return useQuery({
    queryKey: SALE_KEYS.detail(id),
    async queryFn({ signal }) {
      const knownSale = queryClient.getQueryData<Sale>(SALE_KEYS.detail(id));
      const query = knownSale?.status === 'pending' ? { wait_seconds: `${MAX_WAIT_SECONDS}` } : {};
      const call = slowApi.GET('/v1/transactions/{id}', {
        params: { path: { id }, query },
        signal,
      });
      const sale = await parseResponse(SaleSchema, call);
      if (sale.status !== knownSale?.status) storeSale(queryClient, sale);
      return sale;
    },
    subscribed,
    staleTime: ({ state }) => (state.data?.status === 'pending' ? 0 : 30_000),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && LONG_POLL_PAUSE_MS,
  });
}

/**
 * All pending sales, in one polled request. Android allows five requests to a host at a time, so a
 * waiting request for each sale would soon hold up Send.
 */
export function usePendingSalesQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: SALE_KEYS.pending,
    queryFn: async () => (await fetchSales(api, { status: 'pending', limit: MAX_PAGE_SIZE })).items,
    refetchInterval: ({ state }) => (state.data?.length ? PENDING_POLL_INTERVAL_MS : false),
    ...PERSISTED,
  });
}
