import { toMoney } from '@pos/contract/money';
import { LocalDateSchema } from '@pos/contract/schemas/fields';
import { GatewayReplySchema } from '@pos/contract/schemas/gateway';
import * as v from 'valibot';
import type { Gateway } from '../src/gateway/gateway';
import { createJsonClient, HttpStatusError } from './json-client';

const AmountSchema = v.pipe(
  v.string(),
  v.regex(/^-?\d{1,13}(\.\d{1,2})?$/),
  v.transform<string, string>(toMoney),
);

const BalanceReplySchema = v.object({ amount: AmountSchema });

const BillReplySchema = v.object({
  amount: AmountSchema,
  holder: v.fallback(v.nullable(v.pipe(v.string(), v.maxLength(200))), null),
  due_date: v.fallback(v.nullable(LocalDateSchema), null),
});

/** The gateway protocol of docs/gateway.md, over HTTP. */
export function createHttpGateway(baseUrl: string, token?: string): Gateway {
  const requestJson = createJsonClient(baseUrl, token);

  return {
    submitSale: (sale, signal) =>
      requestJson({ path: '/sales', body: sale, responseSchema: GatewayReplySchema, signal }),

    getSaleStatus: (clientRef, signal) =>
      requestJson({
        path: buildPath('sales', clientRef),
        responseSchema: GatewayReplySchema,
        signal,
      }),

    async lookUpBill(operatorCode, reference, signal) {
      const path = buildPath('operators', operatorCode, 'bills', reference);
      try {
        return await requestJson({ path, responseSchema: BillReplySchema, signal });
      } catch (error) {
        if (error instanceof HttpStatusError && error.status === 404) return null;
        throw error;
      }
    },

    async getOperatorBalance(operatorCode, signal) {
      const path = buildPath('operators', operatorCode, 'balance');
      const { amount } = await requestJson({ path, responseSchema: BalanceReplySchema, signal });
      return amount;
    },
  };
}

function buildPath(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join('/')}`;
}
