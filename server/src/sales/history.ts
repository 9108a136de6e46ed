import { DUPLICATE_WINDOW_MS } from '@pos/contract/limits';
import { parseAmount } from '@pos/contract/money';
import { getSearchTerms, parseTarget, type SaleStatus } from '@pos/contract/sale-rules';
import type { Page } from '@pos/contract/schemas/fields';
import type { DuplicateQuery, HistoryQuery, Sale } from '@pos/contract/schemas/sales';
import { sql, type RawBuilder } from 'kysely';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/database';
import { fetchNewestPage } from '../database/pagination';
import { getDatabaseTime, getEndOfDay, getStartOfDay } from '../database/time';
import { ProblemError, requireValid } from '../http/problem';
import { selectStoreSales } from './sale';

/** A sale normally settles within ten minutes. This leaves room for a long outage. */
const DUPLICATE_LOOKBACK_MS = 24 * 3_600_000;
const REGULARS_LOOKBACK_SALE_COUNT = 200;
const REGULARS_PER_TYPE = 8;
const SEARCH_KEY_LENGTH = 4;

export function listSales(
  db: Database,
  session: Session,
  filter: HistoryQuery,
): Promise<Page<Sale>> {
  const { locale, time_zone: timeZone } = session.catalog.deployment;
  const { from, to, type, status, client_ref: clientRef } = filter;
  if (from && to && from > to) {
    throw new ProblemError('invalid_request', { detail: `from ${from} is after to ${to}` });
  }

  let query = selectStoreSales(db, session.store.id);
  if (from) query = query.where('created_at', '>=', getStartOfDay(from, timeZone));
  if (to) query = query.where('created_at', '<', getEndOfDay(to, timeZone));
  if (type) query = query.where('type', '=', type);
  if (status) query = query.where(hasStatus(session.store.id, status));
  if (clientRef) query = query.where('client_ref', '=', clientRef);

  const matches = getSearchTerms(filter.search ?? '', locale).map((term) =>
    containsTerm(session.store.id, term),
  );
  if (matches.length > 0) query = query.where((eb) => eb.or(matches));
  return fetchNewestPage(query, 'transactions', filter);
}

export async function listDuplicateSales(
  db: Database,
  session: Session,
  { type, target, amount }: DuplicateQuery,
): Promise<Page<Sale>> {
  const { locale } = session.catalog.deployment;
  const windowStart = getDatabaseTime(-DUPLICATE_WINDOW_MS);
  const query = selectStoreSales(db, session.store.id)
    .where('created_at', '>', getDatabaseTime(-DUPLICATE_LOOKBACK_MS))
    .where('target', '=', requireValid('target', parseTarget(type, target, locale)))
    .where('amount', '=', requireValid('amount', parseAmount(amount, locale)))
    .where((eb) =>
      eb.or([
        eb('status', '=', 'pending'),
        eb('status', '=', 'confirmed').and('confirmed_at', '>', windowStart),
        eb('failure_code', '=', 'timed_out').and('failed_at', '>', windowStart),
      ]),
    );
  return fetchNewestPage(query, 'transactions', {});
}

/** Lists the latest confirmed sale of `type` to each recently served number, newest first. */
export function listRegulars(db: Database, storeId: string, type: Sale['type']): Promise<Sale[]> {
  const recentSales = selectStoreSales(db, storeId)
    .where('type', '=', type)
    .where('status', '=', 'confirmed')
    .orderBy('created_at', 'desc')
    .limit(REGULARS_LOOKBACK_SALE_COUNT);
  const latestPerTarget = db
    .selectFrom(recentSales.as('recent'))
    .selectAll()
    .distinctOn('target')
    .orderBy('target')
    .orderBy('created_at', 'desc');
  return db
    .selectFrom(latestPerTarget.as('latest'))
    .selectAll()
    .orderBy('created_at', 'desc')
    .limit(REGULARS_PER_TYPE)
    .execute();
}

/** No index holds `status`, so each rare status is matched through a column that has one. */
function hasStatus(storeId: string, status: SaleStatus): RawBuilder<boolean> {
  switch (status) {
    case 'pending':
      return sql`status = 'pending' and id = any(array(
        select transaction_id from gateway_attempts where store_id = ${storeId}))`;
    case 'confirmed':
      return sql`status = 'confirmed'`;
    case 'failed':
      return sql`failed_at is not null`;
    case 'reversed':
      return sql`reversed_at is not null`;
  }
}

function containsTerm(storeId: string, term: string): RawBuilder<boolean> {
  const isSubstring = sql<boolean>`strpos(target, ${term}) > 0`;
  // A shorter term has no search key, but matches so often that the newest rows soon fill a page.
  if (term.length < SEARCH_KEY_LENGTH) return isSubstring;
  return sql`(${isSubstring}
    and get_search_keys(store_id, target) @> get_search_keys(${storeId}, ${term}))`;
}
