import { CatalogSchema, OperatorBalanceSchema } from '@pos/contract/schemas/catalog';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { parseResponse } from '../../api/client';
import { PERSISTED } from '../../api/query-client';
import { useServices, type Services } from '../../services';

const CATALOG_STALE_TIME_MS = 5 * 60_000;

export function getCatalogQuery({ api }: Services) {
  return queryOptions({
    queryKey: ['catalog'],
    queryFn: () => parseResponse(CatalogSchema, api.GET('/v1/catalog')),
    staleTime: CATALOG_STALE_TIME_MS,
    ...PERSISTED,
  });
}

export function useCatalogQuery() {
  return useQuery(getCatalogQuery(useServices()));
}

export function useOperatorBalanceQuery(id: string) {
  const { slowApi } = useServices();
  return useQuery({
    queryKey: ['operator-balance', id],
    queryFn: ({ signal }) =>
      parseResponse(
        OperatorBalanceSchema,
        slowApi.GET('/v1/operators/{id}/balance', { params: { path: { id } }, signal }),
      ),
    gcTime: 0,
  });
}
