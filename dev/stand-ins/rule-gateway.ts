import { setTimeout as sleep } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { addDays } from '@pos/contract/dates';
import { toMoney, type Money } from '@pos/contract/money';
import type { GatewayReply } from '@pos/contract/schemas/gateway';
import type { Gateway } from '../../server/src/gateway/gateway';

const RESPONSE_DELAY_MS = 700;
const LAG_MS = 20_000;

export const GATEWAY_RULES = `A sale's outcome follows the end of its number or reference:
  …0000  is rejected (as a bill, it is not found)
  …1111  lags: confirms after ${LAG_MS / 1000} seconds
  …9999  stays silent: fails and is refunded after 10 minutes
  other  confirms`;

/** A gateway that answers by `GATEWAY_RULES`. It forgets its sales when the process ends. */
export function createRuleGateway(): Gateway {
  const receivedSales = new Map<string, { target: string; receivedAtMs: number }>();

  function getReply(client_ref: string): GatewayReply {
    const sale = receivedSales.get(client_ref);
    if (!sale) return { client_ref, status: 'UNKNOWN' };
    if (sale.target.endsWith('0000')) {
      return { client_ref, status: 'REJECTED', message: 'The number is not in service' };
    }
    const isLagging = sale.target.endsWith('1111') && Date.now() < sale.receivedAtMs + LAG_MS;
    if (isLagging || sale.target.endsWith('9999')) return { client_ref, status: 'ACCEPTED' };
    const providerRef = `OP-${100_000 + (crc32(client_ref) % 900_000)}`;
    return { client_ref, status: 'CONFIRMED', provider_ref: providerRef, message: 'ok' };
  }

  return {
    submitSale({ client_ref, target }) {
      receivedSales.set(client_ref, { target, receivedAtMs: Date.now() });
      return sleep(RESPONSE_DELAY_MS, getReply(client_ref));
    },
    getSaleStatus: (clientRef) => Promise.resolve(getReply(clientRef)),
    lookUpBill(_operatorCode, reference) {
      const bill = {
        amount: deriveAmount(reference, 100),
        holder: `Account holder ${reference.slice(-4)}`,
        due_date: addDays(new Date().toISOString().slice(0, 10), 12),
      };
      return sleep(RESPONSE_DELAY_MS, reference.endsWith('0000') ? null : bill);
    },
    getOperatorBalance: (operatorCode) =>
      sleep(RESPONSE_DELAY_MS, deriveAmount(operatorCode, 20_000)),
  };
}

/** A stable amount for `key`, from `minimum` to five times that. */
function deriveAmount(key: string, minimum: number): Money {
  const cents = minimum * 100 + (crc32(key) % (minimum * 400));
  return toMoney(`${cents}e-2`);
}
