import { sql, type Expression } from 'kysely';
import { CommandError } from './errors';
import type { AdminDatabase, DeploymentSettings, Store } from './tables';

const CURSOR_BATCH_SIZE = 1000;

type AdminFunctionName =
  | 'authorize_terminal'
  | 'set_store_status'
  | 'set_store_email'
  | 'unlock_store'
  | 'reset_pin'
  | 'complete_deletion'
  | 'credit_balance'
  | 'debit_balance'
  | 'pay_commission'
  | 'reverse_transaction'
  | 'charge_late_sale';

/** Returns the function's result as text, which is empty for a `void` function. */
export async function callFunction(
  db: AdminDatabase,
  functionName: AdminFunctionName,
  ...values: (string | null)[]
): Promise<string> {
  const { result } = await db
    .selectNoFrom(sql<string>`${sql.id(functionName)}(${sql.join(values)})`.as('result'))
    .executeTakeFirstOrThrow();
  return result;
}

export async function getSettings(db: AdminDatabase): Promise<DeploymentSettings> {
  const settings = await db.selectFrom('settings').selectAll().executeTakeFirst();
  if (!settings) throw new CommandError('the deployment is not set up: run the setup command');
  return settings;
}

export async function getStore(db: AdminDatabase, terminalId: string): Promise<Store> {
  const store = await db
    .selectFrom('admin_stores')
    .selectAll()
    .where('terminal_id', '=', terminalId)
    .executeTakeFirst();
  if (!store) throw new CommandError(`terminal '${terminalId}' is not authorized`);
  return store;
}

/** Reads `query` through a cursor, so memory stays flat. A cursor needs an open `transaction`. */
export async function* fetchBatches<Row>(
  transaction: AdminDatabase,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  const fetchBatch = sql<Row>`fetch ${sql.lit(CURSOR_BATCH_SIZE)} from batches`;
  for (;;) {
    const { rows } = await fetchBatch.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}
