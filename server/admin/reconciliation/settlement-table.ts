import { Readable } from 'node:stream';
import type { Period } from '@pos/contract/schemas/reports';
import { sql } from 'kysely';
import type { AdminDatabase } from '../tables';
import type { SettlementRow } from './settlement-file';

const INSERT_BATCH_SIZE = 1000;
const PROGRESS_INTERVAL_ROWS = 100 * INSERT_BATCH_SIZE;

/** Copies `rows` into the temporary table `settlement_rows`, and returns their count. */
export async function createSettlementTable(
  transaction: AdminDatabase,
  rows: AsyncIterable<SettlementRow>,
  reportProgress: (rowCount: number) => void,
): Promise<number> {
  await sql`
    create temporary table settlement_rows (
      line_number int, reference text collate "C", client_ref uuid, status text, amount numeric
    ) on commit drop
  `.execute(transaction);

  // The stream reads ahead, so one batch is parsed while the previous one is inserted.
  const batches: AsyncIterable<SettlementRow[]> = Readable.from(groupIntoBatches(rows));
  let rowCount = 0;
  for await (const batch of batches) {
    await sql`
      insert into settlement_rows
      select * from json_populate_recordset(null::settlement_rows, ${JSON.stringify(batch)})
    `.execute(transaction);
    rowCount += batch.length;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) reportProgress(rowCount);
  }
  // Autovacuum collects no statistics for a temporary table.
  await sql`analyze settlement_rows`.execute(transaction);
  return rowCount;
}

async function* groupIntoBatches<Row>(rows: AsyncIterable<Row>): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === INSERT_BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * The days from the first to the last of our sales that `settlement_rows` names. Failed sales count
 * only if there is no other: one that timed out may have been delivered and settled on a later day.
 */
export async function inferPeriod(
  transaction: AdminDatabase,
  timeZone: string,
): Promise<Period | undefined> {
  const { rows } = await sql<Period>`
    select
      (min(created_at) at time zone ${timeZone})::date as "from",
      (max(created_at) at time zone ${timeZone})::date as "to"
    from settlement_rows
    join admin_transactions as sale using (client_ref)
    group by sale.status = 'failed'
    order by sale.status = 'failed'
  `.execute(transaction);
  return rows[0];
}
