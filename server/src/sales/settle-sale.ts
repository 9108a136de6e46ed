import type { GatewayReply } from '@pos/contract/schemas/gateway';
import type { Sale } from '@pos/contract/schemas/sales';
import type { Context } from '../context';
import { defineBatch } from '../database/batching';
import { getMessages } from '../messages/messages';
import { renderReceipt, type ReceiptIssuer } from './receipt';
import { recordLateConfirmation } from './late-confirmations';

const PROVIDER_TEXT_MAX_LENGTH = 200;

/**
 * One commit holds the status and the receipt. Triggers add the refund or the commission to it, and
 * take the sale off the work queue.
 */
const SETTLE_SALE = {
  name: 'settle_sale',
  batchDelayMs: 10,
  text: `
    with ${defineBatch(`
      id uuid, status sale_status, provider_ref text, failure_code failure_code,
      failure_reason text, store_name text, rendered_text text`)},
    settled as (
      update transactions as sale
      set status = batch.status, provider_ref = batch.provider_ref,
        failure_code = batch.failure_code, failure_reason = batch.failure_reason
      from batch
      where sale.id = batch.id and sale.status = 'pending'
        -- Redundant, but it keeps the planner from scanning every sale for the pending ones.
        and sale.id = any(array(select id from batch))
      returning batch_index, sale.id, store_name, rendered_text
    ), new_receipts as (
      insert into receipts (transaction_id, store_name, rendered_text)
      select id, store_name, rendered_text from settled
    )
    select batch_index from settled`,
};

/** Handles what the gateway says about `sale`, whether in a response or in a callback. */
export async function applyGatewayReply(
  context: Context,
  sale: Sale,
  issuer: ReceiptIssuer,
  reply: GatewayReply,
): Promise<void> {
  const providerRef = sanitizeProviderText(reply.provider_ref);

  if (reply.status === 'CONFIRMED') {
    const confirmedSale: Sale = { ...sale, status: 'confirmed', provider_ref: providerRef };
    const wasPending = await settleSale(context, confirmedSale, issuer);
    if (!wasPending) await recordLateConfirmation(context, sale, issuer.deployment, providerRef);
  } else if (reply.status === 'REJECTED' && sale.status === 'confirmed') {
    context.logger.warn({ sale_id: sale.id }, 'gateway rejected a sale that it had confirmed');
  } else if (reply.status === 'REJECTED') {
    const { failureReasons } = getMessages(issuer.deployment.locale);
    const rejectedSale: Sale = {
      ...sale,
      status: 'failed',
      provider_ref: providerRef,
      failure_code: 'rejected',
      failure_reason: sanitizeProviderText(reply.message) ?? failureReasons.rejected,
    };
    await settleSale(context, rejectedSale, issuer);
  }
}

export async function timeOutSale(
  context: Context,
  sale: Sale,
  issuer: ReceiptIssuer,
): Promise<void> {
  const timedOutSale: Sale = {
    ...sale,
    status: 'failed',
    failure_code: 'timed_out',
    failure_reason: getMessages(issuer.deployment.locale).failureReasons.timed_out,
  };
  await settleSale(context, timedOutSale, issuer);
}

/** The only transition out of `pending`. Returns false if the sale had already been settled. */
async function settleSale(
  context: Context,
  settledSale: Sale,
  issuer: ReceiptIssuer,
): Promise<boolean> {
  const { id, status, provider_ref, failure_code, failure_reason } = settledSale;
  const { store_name, rendered_text } = renderReceipt(settledSale, issuer);
  const input = {
    id,
    status,
    provider_ref,
    failure_code,
    failure_reason,
    store_name,
    rendered_text,
  };
  if (!(await context.statements.executeBatched(SETTLE_SALE, input))) return false;

  context.metrics.sales.inc({ outcome: failure_code ?? 'confirmed' });
  context.settlementWatcher.notifySettled(id);
  return true;
}

/** A provider's text goes on one line of a receipt, and must never make the settlement fail. */
function sanitizeProviderText(text: string | null | undefined): string | null {
  const singleLine = (text ?? '').replace(/[\p{Cc}\s]+/gu, ' ').trim();
  return singleLine.slice(0, PROVIDER_TEXT_MAX_LENGTH).toWellFormed() || null;
}
