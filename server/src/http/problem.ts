import type { ParseResult } from '@pos/contract/parse-result';
import { PROBLEMS, type FieldError, type Problem, type ProblemCode } from '@pos/contract/problems';

type ProblemDetails = Omit<Problem, 'type' | 'title' | 'status' | 'code'>;

/** An expected failure, sent to the client as an RFC 9457 problem. */
export class ProblemError extends Error {
  override name = 'ProblemError';
  readonly problem: Problem;

  constructor(code: ProblemCode, details?: ProblemDetails, options?: ErrorOptions) {
    super(code, options);
    this.problem = { type: `/problems/${code}`, ...PROBLEMS[code], code, ...details };
  }
}

/** Returns the parsed value of a request field, or throws a problem that names the cause. */
export function requireValid<Value>(field: string, result: ParseResult<Value, FieldError>): Value {
  if (result.ok) return result.value;
  const detail = `${field} is invalid: ${result.error}`;
  throw new ProblemError('invalid_request', { field, field_error: result.error, detail });
}

/** Awaits a call to an outside service, and reports any failure of it as the problem `code`. */
export async function mapFailure<Result>(
  code: ProblemCode,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    throw new ProblemError(code, {}, { cause });
  }
}
