import { SALE_TIMEOUT_MS } from '@pos/contract/limits';
import type { Context } from '../context';
import type { GatewayOperation } from '../gateway/gateway-caller';
import { getSaleByClientRef } from './sale';
import { applyGatewayReply, timeOutSale } from './settle-sale';
import { claimResubmission, submitSale } from './submit-sale';

export const FIRST_CHECK_DELAY_MS = 2000;
const MAX_LEASES_PER_ROUND = 1000;

const DEADLINE = `sale.created_at + interval '${SALE_TIMEOUT_MS} ms'`;

interface Lease {
  client_ref: string;
  needs_resubmission: boolean;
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
        case
          when $1 then now() + interval '14 s'
          when sale.status = 'pending' then least(
            now() + interval '${FIRST_CHECK_DELAY_MS} ms' + (now() - sale.created_at) / 4,
            now() + interval '14 s',
            ${DEADLINE})
          when sale.failed_at > now() - interval '24 hours' then least(
            now() + interval '20 s' + (now() - sale.failed_at) / 4,
            now() + interval '30 minutes')
        end as next_check_at
      from gateway_attempts as attempt join transactions as sale on sale.id = transaction_id
      where attempt.next_check_at <= now() and (sale.status = 'pending' and ${DEADLINE} <= now()) = $1
      order by attempt.next_check_at
      limit $2
      for update of attempt skip locked
    ), rescheduled as (
      update gateway_attempts as attempt set next_check_at = due.next_check_at from due
      where (attempt.store_id, attempt.transaction_id) = (due.store_id, due.transaction_id)
        and due.next_check_at is not null
    ), finished as (
      delete from gateway_attempts as attempt using due
      where (attempt.store_id, attempt.transaction_id) = (due.store_id, due.transaction_id)
        and due.next_check_at is null
    )
    select client_ref, needs_resubmission from due`,
};

/** Leases the sales that are due for a status check, and starts their checks in the background. */
export async function startDueStatusChecks(context: Context): Promise<void> {
  for (const lease of await leaseDueAttempts(context, 'final_status')) {
    context.tasks.start('expire sale', () => expireSale(context, lease.client_ref));
  }
  for (const lease of await leaseDueAttempts(context, 'status')) {
    const followUp = lease.needs_resubmission ? resubmitSale : checkSaleStatus;
    context.tasks.start('follow up sale', () => followUp(context, lease.client_ref));
  }
}

function leaseDueAttempts(context: Context, operation: GatewayOperation): Promise<Lease[]> {
  const limit = Math.min(context.gateway.getFreeCapacity(operation), MAX_LEASES_PER_ROUND);
  return context.statements.execute(LEASE_DUE_ATTEMPTS, [operation === 'final_status', limit]);
}

/** Asks the gateway about a sale, and settles it if the reply is final. */
export async function checkSaleStatus(
  context: Context,
  clientRef: string,
  operation: GatewayOperation = 'status',
): Promise<void> {
  const reply = await requestStatus(context, operation, clientRef);
  if (reply.status === 'ACCEPTED' || reply.status === 'UNKNOWN') return;
  const { sale, issuer } = await getSaleByClientRef(context, clientRef);
  await applyGatewayReply(context, sale, issuer, reply);
}

async function resubmitSale(context: Context, clientRef: string): Promise<void> {
  const { sale, codes, issuer } = await getSaleByClientRef(context, clientRef);
  if (await claimResubmission(context.db, sale)) await submitSale(context, sale, codes, issuer);
}

/** Asks once more, then fails and refunds the sale unless that reply settled it. */
async function expireSale(context: Context, clientRef: string): Promise<void> {
  const reply = await requestStatus(context, 'final_status', clientRef).catch((error: unknown) => {
    context.logger.warn({ err: error, client_ref: clientRef }, 'final status check failed');
  });
  const { sale, issuer } = await getSaleByClientRef(context, clientRef);
  if (reply?.client_ref === clientRef) await applyGatewayReply(context, sale, issuer, reply);
  await timeOutSale(context, sale, issuer);
}

function requestStatus(context: Context, operation: GatewayOperation, clientRef: string) {
  return context.gateway.call(operation, (gateway, signal) =>
    gateway.getSaleStatus(clientRef, signal),
  );
}
