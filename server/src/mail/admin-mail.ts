import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { getDatabaseTime } from '../database/time';
import { getFormatters } from '../messages/formatters';
import { getMessages } from '../messages/messages';

/** Longer than an SMTP call can take, so that two processes do not send the same mail. */
const RETRY_DELAY_MS = 60_000;

const KEY_COLUMNS = { deletion_requests: 'id', late_confirmations: 'transaction_id' };

/** Mails the administrator about each deletion request and late confirmation not yet reported. */
export async function sendAdminMail({ db, mailer }: Context): Promise<void> {
  if (!mailer) return;
  const settings = await db.selectFrom('settings').selectAll().executeTakeFirst();
  const to = settings?.admin_email;
  if (!to) return;
  const { mail } = getMessages(settings.locale);

  await reportDueRows(db, 'deletion_requests', async (requestId) => {
    const { terminalId, name } = await db
      .selectFrom('deletion_requests')
      .innerJoin('stores', 'stores.id', 'store_id')
      .select(['terminal_id as terminalId', 'name'])
      .where('deletion_requests.id', '=', requestId)
      .executeTakeFirstOrThrow();
    await mailer.sendMail({
      to,
      ...mail.formatDeletionMail({ terminalId, storeName: name ?? '' }),
    });
  });

  await reportDueRows(db, 'late_confirmations', async (saleId) => {
    const sale = await db
      .selectFrom('transactions')
      .innerJoin('stores', 'stores.id', 'store_id')
      .select(['transactions.id', 'terminal_id as terminalId', 'amount'])
      .where('transactions.id', '=', saleId)
      .executeTakeFirstOrThrow();
    const amount = getFormatters(settings).formatMoney(sale.amount);
    await mailer.sendMail({ to, ...mail.formatLateMail({ ...sale, amount }) });
  });
}

/** Leases and reports due rows one at a time. A row whose report fails becomes due again. */
async function reportDueRows(
  db: Database,
  tableName: keyof typeof KEY_COLUMNS,
  reportRow: (key: string) => Promise<void>,
): Promise<void> {
  const table = sql.table(tableName);
  const keyColumn = sql.ref(KEY_COLUMNS[tableName]);
  for (;;) {
    const { rows } = await sql<{ key: string }>`
      update ${table} set mail_due_at = ${getDatabaseTime(RETRY_DELAY_MS)}
      where ${keyColumn} = (
        select ${keyColumn} from ${table} where mail_due_at <= now() limit 1 for update skip locked)
      returning ${keyColumn} as key
    `.execute(db);
    const key = rows[0]?.key;
    if (!key) return;
    await reportRow(key);
    await sql`update ${table} set mail_due_at = null where ${keyColumn} = ${key}`.execute(db);
  }
}
