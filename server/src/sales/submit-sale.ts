import { SALE_TIMEOUT_MS } from '@pos/contract/limits';
import type { Sale } from '@pos/contract/schemas/sales';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { getDatabaseTime } from '../database/time';
import { RequestNotSentError, type GatewaySale } from '../gateway/gateway';
import { SUBMIT_TIMEOUT_MS } from '../gateway/gateway-caller';
import type { ReceiptIssuer } from './receipt';
import type { ProductCodes } from './sale';
import { applyGatewayReply } from './settle-sale';

/**
 * Sends a sale to the gateway. The attempt is already committed as submitted, so a crash at any
 * point here leads to status checks, never to a second submission.
 */
export async function submitSale(
  context: Context,
  sale: Sale,
  codes: ProductCodes,
  issuer: ReceiptIssuer,
): Promise<void> {
  const request: GatewaySale = {
    client_ref: sale.client_ref,
    operator_code: codes.operator_code,
    package_code: codes.package_code ?? undefined,
    target: sale.target,
    amount: sale.amount,
  };
  try {
    const reply = await context.gateway.submitSale(request);
    await applyGatewayReply(context, sale, issuer, reply);
  } catch (error) {
    if (error instanceof RequestNotSentError) {
      await updateAttempt(context.db, sale).set({ is_submitted: false }).execute();
    }
    throw error;
  }
}

/** Returns true to at most one caller, for an unsent sale whose call can end before its deadline. */
export async function claimResubmission(db: Database, sale: Sale): Promise<boolean> {
  const { numUpdatedRows } = await updateAttempt(db, sale)
    .set({ is_submitted: true })
    .where('is_submitted', '=', false)
    .where(getDatabaseTime(SUBMIT_TIMEOUT_MS - SALE_TIMEOUT_MS), '<', sale.created_at)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

function updateAttempt(db: Database, sale: Sale) {
  return db
    .updateTable('gateway_attempts')
    .where('store_id', '=', sale.store_id)
    .where('transaction_id', '=', sale.id);
}
