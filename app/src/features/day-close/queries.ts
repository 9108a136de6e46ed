import { SummarySchema, type Period } from '@pos/contract/schemas/reports';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { parseResponse } from '../../api/client';
import { useServices } from '../../services';
import { useAction } from '../../ui/use-action';
import { SALE_KEYS } from '../sales/sale-cache';

export function useSummaryQuery(period: Period) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...SALE_KEYS.derived, 'summary', period],
    queryFn: () =>
      parseResponse(SummarySchema, api.GET('/v1/reports/summary', { params: { query: period } })),
    staleTime: 0,
  });
}

export function useCsvExport({ from, to }: Period) {
  const { slowApi, device } = useServices();
  return useAction(async () => {
    // As bytes: decoding to text would drop the byte order mark that Excel needs.
    const call = slowApi.GET('/v1/reports/sales.csv', {
      params: { query: { from, to } },
      parseAs: 'arrayBuffer',
    });
    const content = await parseResponse(v.instance(ArrayBuffer), call);
    await device.shareCsv(`sales-${from}-${to}.csv`, new Uint8Array(content));
  });
}
