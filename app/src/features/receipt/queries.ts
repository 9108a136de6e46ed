import { ReceiptSchema } from '@pos/contract/schemas/sales';
import { useQuery } from '@tanstack/react-query';
import { parseResponse } from '../../api/client';
import { useServices } from '../../services';
import { SALE_KEYS } from '../sales/sale-cache';

export function useReceiptQuery(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...SALE_KEYS.detail(id), 'receipt'],
    queryFn: () =>
      parseResponse(
        ReceiptSchema,
        api.GET('/v1/transactions/{id}/receipt', { params: { path: { id } } }),
      ),
  });
}
