import { onTestFinished } from 'vitest';
import { createPool } from '../../src/database/pool';
import { createTestDatabase } from '../database';
import { runInParallel } from '../parallel';

const CONNECTION_COUNT = 3;

/**
 * A test database whose queries share a few connections, held until the test ends. With a connection
 * per query, the run would fail whenever the servers and other tests reach `max_connections`.
 */
export async function createPooledDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const pool = createPool({
    connectionString: database.url,
    max: CONNECTION_COUNT,
    connectionTimeoutMillis: 0,
    idleTimeoutMillis: 0,
  });
  onTestFinished(pool.end);

  async function query(text, ...values) {
    const connection = await pool.connect();
    const { rows } = await connection.query(text, values).finally(connection.release);
    return rows;
  }
  const queryValue = async (text, ...values) => Object.values((await query(text, ...values))[0])[0];

  await runInParallel(CONNECTION_COUNT, () => query('select'));
  return { ...database, query, queryValue };
}
