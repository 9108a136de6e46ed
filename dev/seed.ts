import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { queryDatabase } from './local-database';

export const SAMPLE_CATALOG_SQL = readFileSync(
  new URL('sample-catalog.sql', import.meta.url),
  'utf8',
);

/** The table `dev_terminals` marks a database as seeded here. */
const SEED_SQL = `
  create table dev_terminals (secret_hash text primary key, terminal_id text not null);
  ${SAMPLE_CATALOG_SQL}
  insert into notifications (title, body, kind)
  values ('Earn 7% on Nopal Cel', 'On every top-up and package.', 'announcement');`;

export async function getSeedState(databaseUrl: string): Promise<'empty' | 'seeded' | 'foreign'> {
  const tables = await queryDatabase<{ tablename: string }>(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = tables.map((table) => table.tablename);
  if (tableNames.includes('dev_terminals')) return 'seeded';
  if (!tableNames.includes('settings')) return 'empty';
  const rows = await queryDatabase(
    databaseUrl,
    'select from settings union all select from operators',
  );
  return rows.length > 0 ? 'foreign' : 'empty';
}

export async function seedDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(databaseUrl, SEED_SQL);
}

/** A PIN verifies only under the secret it was set with, so each secret gets its own terminal. */
export async function getOrCreateTerminal(databaseUrl: string, secret: string): Promise<string> {
  const secretHash = hash('sha256', secret);
  const [terminal] = await queryDatabase<{ terminal_id: string }>(
    databaseUrl,
    'select terminal_id from dev_terminals where secret_hash = $1',
    [secretHash],
  );
  if (terminal) return terminal.terminal_id;

  await queryDatabase(
    databaseUrl,
    `with terminal as (insert into dev_terminals values ($1, authorize_terminal()) returning *)
     select credit_balance(terminal_id, 5000, 'OPENING-' || terminal_id) from terminal`,
    [secretHash],
  );
  return getOrCreateTerminal(databaseUrl, secret);
}
