import { BalanceSchema, StatementEntrySchema } from '@pos/contract/schemas/balance';
import { createPageSchema } from '@pos/contract/schemas/fields';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { parseResponse } from '../../api/client';
import { PERSISTED } from '../../api/query-client';
import { usePagedQuery } from '../../api/use-paged-query';
import { useServices } from '../../services';

export const BALANCE_KEY = ['balance'];

const StatementPageSchema = createPageSchema(StatementEntrySchema);

export function useBalanceQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: BALANCE_KEY,
    queryFn: () => parseResponse(BalanceSchema, api.GET('/v1/balance')),
    subscribed: useIsFocused(),
    // Another phone of the store may have sold.
    staleTime: 0,
    ...PERSISTED,
  });
}

export function useStatementQuery() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...BALANCE_KEY, 'statement'],
    fetchPage: (cursor) =>
      parseResponse(
        StatementPageSchema,
        api.GET('/v1/statement', { params: { query: { cursor } } }),
      ),
  });
}
