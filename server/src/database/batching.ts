import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { hasSqlState, isStatementError, LOCK_TIMEOUT_SQLSTATE, toUnavailableError } from './errors';
import { DATABASE_TIMEOUT_MS } from './pool';
import type { PreparedStatement, StatementPool } from './prepared-statements';

const MAX_BATCH_SIZE = 100;
/** A batch does not wait for one store's lock. It fails, and its inputs then run separately. */
const BATCH_LOCK_TIMEOUT_MS = 100;
/** A separate run waits for its lock mostly off the connection, which other stores need. */
const RETRY_LOCK_TIMEOUT_MS = 30;
const RETRY_DELAY_MS = 200;

interface BatchRow {
  batch_index: number;
}

/**
 * The first CTE of a batched statement: one row per input, with `columns` and a `batch_index`. The
 * statement returns at most one row per input, with that `batch_index`.
 */
export function defineBatch(columns: string): string {
  return `batch as (
    select input.* from json_to_recordset($1) as input (batch_index int, ${columns})
    where (select set_config('lock_timeout', $2, true)) is not null
  )`;
}

/**
 * Returns a function that runs `statement` for one input. Calls that are made together share a
 * round trip and a commit, so batches grow with load.
 */
export function createBatchRunner(
  statements: StatementPool,
  statement: PreparedStatement,
): (input: object) => Promise<BatchRow | undefined> {
  async function runBatch(inputs: readonly object[], lockTimeoutMs: number) {
    const rows = await statements.execute<BatchRow>(statement, [
      JSON.stringify(inputs.map((input, index) => ({ batch_index: index, ...input }))),
      lockTimeoutMs,
    ]);
    return inputs.map((_input, index) => rows.find((row) => row.batch_index === index));
  }

  async function runSeparately(input: object): Promise<BatchRow | undefined> {
    const deadlineMs = Date.now() + DATABASE_TIMEOUT_MS;
    for (;;) {
      try {
        const [row] = await runBatch([input], RETRY_LOCK_TIMEOUT_MS);
        return row;
      } catch (error) {
        if (!hasSqlState(error, LOCK_TIMEOUT_SQLSTATE)) throw error;
        if (Date.now() > deadlineMs) throw toUnavailableError(error);
        await sleep(RETRY_DELAY_MS * (0.5 + Math.random()));
      }
    }
  }

  const loader = new DataLoader(
    (inputs: readonly object[]) => runBatch(inputs, BATCH_LOCK_TIMEOUT_MS),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) =>
        statement.batchDelayMs
          ? setTimeout(dispatch, statement.batchDelayMs)
          : setImmediate(dispatch),
    },
  );

  return async (input) => {
    try {
      return await loader.load(input);
    } catch (error) {
      if (!isStatementError(error)) throw error;
      // The batch was rolled back, possibly for another input's error or lock.
      return runSeparately(input);
    }
  };
}
