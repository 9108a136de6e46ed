import pg from 'pg';
import { isStatementError, toUnavailableError } from './errors';

export const DATABASE_TIMEOUT_MS = 5000;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Rows carry dates and timestamps as the API's strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

/**
 * A pg pool that reports every outage as `DatabaseUnavailableError`, and discards a connection
 * after one. pg alone would reuse a connection whose query timed out.
 */
export function createPool(config: pg.PoolConfig) {
  const pool = new pg.Pool({
    types,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    ...config,
  });
  // An unhandled 'error' event would end the process. The next query reports a lost connection.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  async function connect() {
    const client = await pool.connect().catch((error: unknown) => {
      throw toUnavailableError(error);
    });
    let isBroken = false;
    return {
      async query<Row extends pg.QueryResultRow>(
        query: string | pg.QueryConfig,
        values: unknown[],
      ) {
        try {
          if (isBroken) throw new Error('connection failed earlier in this transaction');
          return await client.query<Row>(query, values);
        } catch (error) {
          if (isStatementError(error)) throw error;
          isBroken = true;
          throw toUnavailableError(error);
        }
      },
      release: () => client.release(isBroken),
    };
  }

  return { connect, end: () => pool.end() };
}
