import type { Problem } from '@pos/contract/problems';

/** The server answered with a problem. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.problem = problem;
  }
}

/** No valid response arrived, so the server may or may not have acted on the request. */
export class NoResponseError extends Error {
  override name = 'NoResponseError';
}

export function getProblem(error: unknown): Problem | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}

/** Whether the server may have acted on a request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return (
    error instanceof NoResponseError || (error instanceof ApiError && error.problem.status >= 500)
  );
}
