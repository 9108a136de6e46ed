import { DEFAULT_PAGE_SIZE } from '@pos/contract/limits';
import type { Page, PageQuery } from '@pos/contract/schemas/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables';

/** Fetches one page of an ordered query. The cursor is the ID of the page's last row. */
export async function fetchPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<Page<Row>> {
  const rows: Row[] = await query.limit(pageSize + 1).execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), next_cursor: lastRow?.id ?? null };
}

/** Fetches one page of a query over `table`, newest first, by keyset on (created_at, id). */
export function fetchNewestPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: keyof Tables,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const orderedQuery = query.orderBy(sql`created_at desc, id desc`);
  if (!cursor) return fetchPage(orderedQuery, limit);
  const cursorKey = sql`select created_at, id from ${sql.table(table)} where id = ${cursor}`;
  return fetchPage(orderedQuery.where(sql<boolean>`(created_at, id) < (${cursorKey})`), limit);
}
