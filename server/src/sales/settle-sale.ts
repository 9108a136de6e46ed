import type { GatewayReply } from '@pos/contract/schemas/gateway';
import type { Sale } from '@pos/contract/schemas/sales';
import type { Context } from '../context';
import { getMessages } from '../messages/messages';
import { renderReceipt, type ReceiptIssuer } from './receipt';
import { recordLateConfirmation } from './late-confirmations';

const PROVIDER_TEXT_MAX_LENGTH = 200;

/** Handles what the gateway says about `sale`, whether in a response or in a callback. */
export async function applyGatewayReply(
  context: Context,
  sale: Sale,
  issuer: ReceiptIssuer,
  reply: GatewayReply,
): Promise<void> {
  if (reply.client_ref !== sale.client_ref) {
    throw new Error(`gateway replied for client_ref ${reply.client_ref}, not ${sale.client_ref}`);
  }
  const providerRef = sanitizeProviderText(reply.provider_ref);

  if (reply.status === 'CONFIRMED') {
    const confirmedSale: Sale = { ...sale, status: 'confirmed', provider_ref: providerRef };
    const wasPending = await settleSale(context, confirmedSale, issuer);
    if (!wasPending) await recordLateConfirmation(context, sale, issuer.deployment, providerRef);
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
  const wasPending = await context.writeSettlement({
    sale: settledSale,
    receipt: renderReceipt(settledSale, issuer),
  });
  if (wasPending) {
    context.metrics.sales.inc({ outcome: settledSale.failure_code ?? 'confirmed' });
    context.settlementWatcher.notifySettled(settledSale.id);
  }
  return wasPending;
}

/** A provider's text goes on one line of a receipt, and must never make the settlement fail. */
function sanitizeProviderText(text: string | null | undefined): string | null {
  const singleLine = (text ?? '').replace(/[\p{Cc}\s]+/gu, ' ').trim();
  return singleLine.slice(0, PROVIDER_TEXT_MAX_LENGTH) || null;
}
