import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import { createPool, DATABASE_TIMEOUT_MS } from './pool';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export const SERVER_TIMEOUTS = {
  statement_timeout: DATABASE_TIMEOUT_MS,
  idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  // Enforced by the client, for a database that has stopped responding.
  query_timeout: DATABASE_TIMEOUT_MS + 500,
} satisfies pg.PoolConfig;

export function openDatabase<Schema = Tables>(config: pg.PoolConfig): Kysely<Schema> {
  // Kysely's pool type also has an overload for cursors, which nothing here uses.
  const pool = createPool(config) as unknown as PostgresPool;
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}
