import type { SaleType } from '@pos/contract/sale-rules';
import { SaleListSchema } from '@pos/contract/schemas/sales';
import { skipToken, useQuery } from '@tanstack/react-query';
import { parseResponse } from '../../api/client';
import { PERSISTED } from '../../api/query-client';
import { useServices } from '../../services';
import { fetchSales } from '../sales/queries';
import { SALE_KEYS, storeSale } from '../sales/sale-cache';
import type { Order } from '../sales/sale-description';

const MAX_LOOKUP_INTERVAL_MS = 15_000;

/** The ID of the sale with `clientRef`, or null. Null is not final, so the look-up repeats. */
export function useSaleIdQuery(clientRef: string) {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: SALE_KEYS.lookup(clientRef),
    async queryFn() {
      const [sale] = (await fetchSales(api, { client_ref: clientRef })).items;
      if (!sale) return null;
      storeSale(queryClient, sale);
      return sale.id;
    },
    enabled: ({ state }) => !state.data,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      Math.min((state.dataUpdateCount + 2) * 1000, MAX_LOOKUP_INTERVAL_MS),
  });
}

export function useDuplicatesQuery({ type, target, amount }: Order) {
  const { api } = useServices();
  const query = { type, target, amount };
  return useQuery({
    queryKey: ['duplicates', query],
    queryFn: () => parseResponse(SaleListSchema, api.GET('/v1/duplicates', { params: { query } })),
    gcTime: 0,
  });
}

export function useRegularsQuery(type: SaleType) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...SALE_KEYS.derived, 'regulars', type],
    queryFn: () =>
      parseResponse(SaleListSchema, api.GET('/v1/regulars', { params: { query: { type } } })),
    ...PERSISTED,
  });
}

/** The latest confirmed top-up or package for `phone`, or null. */
export function useLastSaleQuery(phone: string | undefined) {
  const { api } = useServices();

  async function fetchLastSale() {
    const { items } = await fetchSales(api, { search: phone, status: 'confirmed', limit: 3 });
    return items.find((sale) => sale.target === phone && sale.type !== 'payment') ?? null;
  }
  return useQuery({
    queryKey: [...SALE_KEYS.derived, 'last', phone],
    queryFn: phone ? fetchLastSale : skipToken,
  });
}
