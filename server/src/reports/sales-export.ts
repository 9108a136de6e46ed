import type { Period } from '@pos/contract/schemas/reports';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/database';
import { fetchNewestPage } from '../database/pagination';
import { formatLocalTime, getEndOfDay, getStartOfDay } from '../database/time';
import { getMessages } from '../messages/messages';
import { formatCsvHeader, formatCsvRows } from './csv';

const EXPORT_PAGE_SIZE = 500;

const COLUMNS = [
  'dateTime',
  'product',
  'operator',
  'package',
  'target',
  'amount',
  'commission',
  'status',
  'providerRef',
  'transactionId',
] as const;

/** Yields a store's sales as CSV, one page per query, so a slow client holds no connection. */
export async function* exportSales(
  db: Database,
  session: Session,
  period: Period,
): AsyncGenerator<string> {
  const { locale, time_zone: timeZone } = session.catalog.deployment;
  const { labels, saleTypes, saleStatuses } = getMessages(locale);
  const query = db
    .selectFrom('transactions')
    .select(['id', 'type', 'operator_name', 'package_name', 'target', 'amount', 'commission'])
    .select(['status', 'provider_ref', formatLocalTime('created_at', timeZone).as('local_time')])
    .where('store_id', '=', session.store.id)
    .where('created_at', '>=', getStartOfDay(period.from, timeZone))
    .where('created_at', '<', getEndOfDay(period.to, timeZone));

  yield formatCsvHeader(COLUMNS.map((column) => labels[column]));
  let cursor: string | undefined;
  do {
    const page = await fetchNewestPage(query, 'transactions', { cursor, limit: EXPORT_PAGE_SIZE });
    yield formatCsvRows(
      page.items.map((sale) => [
        sale.local_time,
        saleTypes[sale.type],
        sale.operator_name,
        sale.package_name,
        sale.target,
        sale.amount,
        sale.status === 'confirmed' ? sale.commission : '0.00',
        saleStatuses[sale.status],
        sale.provider_ref,
        sale.id,
      ]),
    );
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}
