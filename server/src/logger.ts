import pino, { type DestinationStream, type Logger } from 'pino';

/** Many lines share one write. The buffer is also flushed when the process exits. */
const STDOUT_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 50 };

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(STDOUT_BUFFERING),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Keeps only these properties: a PostgreSQL error's others can quote a whole row. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}
