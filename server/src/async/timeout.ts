export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Aborts `operation` after `timeoutMs`, and rejects even if it ignores its signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const result = operation(controller.signal);
    const timer = setTimeout(() => {
      const error = new TimeoutError(`no response within ${timeoutMs} ms`);
      reject(error);
      controller.abort(error);
    }, timeoutMs).unref();
    void result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
