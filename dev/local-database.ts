import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { loadEnvFile } from '../server/env-file';
import { hasSqlState, toUnavailableError } from '../server/src/database/errors';
import { DATABASE_TIMEOUT_MS } from '../server/src/database/pool';

const DEFAULT_DATABASE_NAME = 'point_sale_top_up';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** `DATABASE_URL`, or else the server that `psql` reaches with no arguments. */
export function getDatabaseUrl(): string {
  loadEnvFile();
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/${DEFAULT_DATABASE_NAME}`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  connectionString: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  // The query rejects with the same error.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select');
  } catch (error) {
    if (!hasSqlState(error, UNKNOWN_DATABASE_SQLSTATE)) throw error;
    const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? DEFAULT_DATABASE_NAME);
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `create database ${name}`);
  }
}

export interface TemporaryDatabase extends AsyncDisposable {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database with a random name, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `pos_temporary_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  await queryDatabase(maintenanceUrl, `create database ${name}`).catch((error: unknown) => {
    throw new Error(describeDatabaseFailure(error));
  });

  async function drop() {
    // WITH (FORCE) fails for a role that may not end an autovacuum worker.
    await queryDatabase(
      maintenanceUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and usename = current_user`,
      [name],
    );
    await queryDatabase(maintenanceUrl, `drop database ${name}`);
  }
  return { url: replaceDatabaseName(maintenanceUrl, name), drop, [Symbol.asyncDispose]: drop };
}

export function describeDatabaseFailure(error: unknown): string {
  return `Cannot use PostgreSQL: ${toUnavailableError(error).message}
Start it, or set DATABASE_URL (in the environment or .env) to postgres://user:password@host:5432/name.
This creates a suitable role on a local server:
  sudo -u postgres createuser --createdb --createrole "$USER"`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  // URL cannot parse the form that names a user and a socket but no host.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}
