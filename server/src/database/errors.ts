import pg from 'pg';

/** The database is down, unreachable or too slow. The operation may or may not have committed. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

export const INSUFFICIENT_BALANCE_SQLSTATE = 'PT402';
export const LOCK_TIMEOUT_SQLSTATE = '55P03';

/** Connection failure, read-only standby, rollback, lack of resources,  cancellation. */
const TRANSIENT_SQLSTATE = /^(08|25006|25P03|40|53|57)/;

export function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

/** Whether PostgreSQL rejected the statement itself, so that the connection remains usable. */
export function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE.test(error.code ?? '');
}

export function toUnavailableError(cause: unknown): DatabaseUnavailableError {
  // A host name with several addresses fails with an AggregateError that has no message.
  const firstCause: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
  const message = firstCause instanceof Error ? firstCause.message : String(firstCause);
  return new DatabaseUnavailableError(message, { cause });
}
