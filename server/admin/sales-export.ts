import type { Period } from '@pos/contract/schemas/reports';
import { sql } from 'kysely';
import { formatLocalTime, getEndOfDay, getStartOfDay } from '../src/database/time';
import { formatCsvHeader, formatCsvRows } from '../src/reports/csv';
import { replaceControlCharacters } from './output';
import { fetchBatches, getSettings } from './queries';
import type { AdminDatabase } from './tables';

const COLUMNS = [
  'sold_at',
  'terminal_id',
  'store_name',
  'type',
  'operator_code',
  'package_code',
  'target',
  'amount',
  'commission',
  'status',
  'reason',
  'late_charged_at',
  'provider_ref',
  'client_ref',
  'sale_id',
] as const;

/** Yields the matching sales of every store as CSV, from one snapshot of the database. */
export async function* exportSales(
  transaction: AdminDatabase,
  { from, to, storeId }: Partial<Period> & { storeId?: string },
): AsyncGenerator<string> {
  const { time_zone: timeZone } = await getSettings(transaction);
  let query = transaction
    .selectFrom('admin_transactions as sale')
    .innerJoin('admin_stores as store', 'store.id', 'sale.store_id')
    .leftJoin('admin_late_confirmations as late', 'late.transaction_id', 'sale.id')
    .select(({ fn }) => [
      formatLocalTime('sale.created_at', timeZone).as('sold_at'),
      'store.terminal_id',
      'store.name as store_name',
      'sale.type',
      'sale.operator_code',
      'sale.package_code',
      'sale.target',
      'sale.amount',
      sql<string>`case sale.status when 'confirmed' then commission else 0.00 end`.as('commission'),
      'sale.status',
      sql<string | null>`coalesce(reversal_reason, failure_reason, failure_code::text)`.as(
        'reason',
      ),
      formatLocalTime('late.charged_at', timeZone).$castTo<string | null>().as('late_charged_at'),
      fn.coalesce('late.provider_ref', 'sale.provider_ref').as('provider_ref'),
      'sale.client_ref',
      'sale.id as sale_id',
    ])
    .orderBy('sale.created_at')
    .orderBy('sale.id');
  if (from) query = query.where('sale.created_at', '>=', getStartOfDay(from, timeZone));
  if (to) query = query.where('sale.created_at', '<', getEndOfDay(to, timeZone));
  if (storeId) query = query.where('sale.store_id', '=', storeId);

  yield formatCsvHeader([...COLUMNS]);
  for await (const sales of fetchBatches(transaction, query)) {
    yield formatCsvRows(
      sales.map((sale) => COLUMNS.map((column) => replaceControlCharacters(sale[column] ?? ''))),
    );
  }
}
