import { SALE_TIMEOUT_MS } from '@pos/contract/limits';
import type { GatewayReply } from '@pos/contract/schemas/gateway';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { getDatabaseTime } from '../database/time';
import type { GatewayOperation } from '../gateway/gateway-caller';
import { getSaleByClientRef } from './sale';
import { applyGatewayReply, timeOutSale } from './settle-sale';
import { claimResubmission, submitSale } from './submit-sale';

export const FIRST_CHECK_DELAY_MS = 2000;
const MAX_LEASES_PER_ROUND = 1000;
const MAX_FOLLOW_UP_MS = 30 * 86_400_000;

const DEADLINE = `sale.created_at + interval '${SALE_TIMEOUT_MS} ms'`;

interface Lease {
  store_id: string;
  transaction_id: string;
  client_ref: string;
  needs_resubmission: boolean;
  /** A timed-out sale has been followed for 24 hours. It takes one more reply to stop. */
  is_last_check: boolean | null;
}

/**
 * Leases due attempts by scheduling their next check, so a process that dies delays a sale by one
 * interval at most. $1 selects either the pending sales past their deadline, or all the others.
 */
const LEASE_DUE_ATTEMPTS = {
  name: 'lease_due_attempts',
  text: `
    with due as (
      select attempt.store_id, attempt.transaction_id, sale.client_ref,
        sale.status = 'pending' and not is_submitted as needs_resubmission,
        sale.failed_at <= now() - interval '24 hours' as is_last_check,
        case
          when $1 then now() + interval '14 s'
          when sale.status = 'pending' then least(
            now() + interval '${FIRST_CHECK_DELAY_MS} ms' + (now() - sale.created_at) / 4,
            now() + interval '14 s',
            ${DEADLINE})
          else least(
            now() + interval '20 s' + (now() - sale.failed_at) / 4,
            now() + interval '30 minutes')
        end as next_check_at
      from gateway_attempts as attempt join transactions as sale on sale.id = transaction_id
      where attempt.next_check_at <= now() and (sale.status = 'pending' and ${DEADLINE} <= now()) = $1
      order by attempt.next_check_at
      limit $2
      for update of attempt skip locked
    ), rescheduled as (
      -- An upsert always uses the primary key. A join's plan would depend on the queue's size.
      insert into gateway_attempts (store_id, transaction_id, next_check_at)
      select store_id, transaction_id, next_check_at from due
      on conflict (store_id, transaction_id) do update set next_check_at = excluded.next_check_at
    )
    select store_id, transaction_id, client_ref, needs_resubmission, is_last_check from due`,
};

/** Leases the sales that are due for a status check, and starts their checks in the background. */
export async function startDueStatusChecks(context: Context): Promise<void> {
  for (const lease of await leaseDueAttempts(context, 'final_status')) {
    context.tasks.start('expire sale', () => expireSale(context, lease));
  }
  for (const lease of await leaseDueAttempts(context, 'status')) {
    const followUp = lease.needs_resubmission ? resubmitSale : pollSale;
    context.tasks.start('follow up sale', () => followUp(context, lease));
  }
}

/** Settles the sale with `clientRef` if `reply` is final. Most are not, and need no query. */
export async function applyStatusReply(
  context: Context,
  clientRef: string,
  reply: GatewayReply,
): Promise<void> {
  if (reply.status === 'ACCEPTED' || reply.status === 'UNKNOWN') return;
  const { sale, issuer } = await getSaleByClientRef(context, clientRef);
  await applyGatewayReply(context, sale, issuer, reply);
}

/** Stops following the timed-out sales about which the gateway has given no reply for 30 days. */
export async function deleteAbandonedAttempts(db: Database): Promise<void> {
  await db
    .deleteFrom('gateway_attempts')
    .using('transactions')
    .whereRef('id', '=', 'transaction_id')
    .where('failed_at', '<', getDatabaseTime(-MAX_FOLLOW_UP_MS))
    .execute();
}

function leaseDueAttempts(context: Context, operation: GatewayOperation): Promise<Lease[]> {
  const limit = Math.min(context.gateway.getFreeCapacity(operation), MAX_LEASES_PER_ROUND);
  return context.statements.execute(LEASE_DUE_ATTEMPTS, [operation === 'final_status', limit]);
}

async function pollSale(context: Context, lease: Lease): Promise<void> {
  const reply = await context.gateway.pollSaleStatus(lease.client_ref);
  await applyStatusReply(context, lease.client_ref, reply);
  if (!lease.is_last_check) return;
  await context.db
    .deleteFrom('gateway_attempts')
    .where('store_id', '=', lease.store_id)
    .where('transaction_id', '=', lease.transaction_id)
    .execute();
}

async function resubmitSale(context: Context, lease: Lease): Promise<void> {
  const { sale, codes, issuer } = await getSaleByClientRef(context, lease.client_ref);
  if (await claimResubmission(context.db, sale)) await submitSale(context, sale, codes, issuer);
}

/** Asks once more, then fails and refunds the sale unless that reply settled it. */
async function expireSale(context: Context, { client_ref: clientRef }: Lease): Promise<void> {
  const reply = await context.gateway.getFinalSaleStatus(clientRef).catch((error: unknown) => {
    context.logger.warn({ err: error, client_ref: clientRef }, 'final status check failed');
  });
  const { sale, issuer } = await getSaleByClientRef(context, clientRef);
  if (reply) await applyGatewayReply(context, sale, issuer, reply);
  await timeOutSale(context, sale, issuer);
}
