import { maskTarget } from '@pos/contract/sale-rules';
import type { Deployment } from '@pos/contract/schemas/accounts';
import type { Sale } from '@pos/contract/schemas/sales';
import { sql } from 'kysely';
import type { Context } from '../context';
import { sendAdminMail } from '../mail/admin-mail';
import { getFormatters } from '../messages/formatters';
import { getMessages } from '../messages/messages';

/**
 * Records, once, that the gateway confirmed a sale that had failed, and tells the store and the
 * administrator. It moves no money, since the clerk may have returned the customer's cash.
 */
export async function recordLateConfirmation(
  context: Context,
  sale: Sale,
  deployment: Deployment,
  providerRef: string | null,
): Promise<void> {
  const { lateNotice } = getMessages(deployment.locale);
  const { formatMoney, formatDateTime } = getFormatters(deployment);
  const body = lateNotice.formatBody({
    amount: formatMoney(sale.amount),
    target: maskTarget(sale.target),
    soldAt: formatDateTime(sale.created_at),
  });

  const { numAffectedRows } = await sql`
    with late as (
      insert into late_confirmations (transaction_id, provider_ref)
      select id, ${providerRef} from transactions where id = ${sale.id} and status = 'failed'
      on conflict do nothing
      returning transaction_id
    ), finished_attempt as (
      delete from gateway_attempts
      where store_id = ${sale.store_id} and transaction_id = (select transaction_id from late)
    )
    insert into notifications (store_id, title, body, kind)
    select ${sale.store_id}, ${lateNotice.title}, ${body}, 'notice' from late
  `.execute(context.db);

  if (numAffectedRows) {
    context.metrics.sales.inc({ outcome: 'confirmed_late' });
    context.tasks.start('send admin mail', () => sendAdminMail(context));
  }
}
