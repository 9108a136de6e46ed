/** The outcome of parsing user input: the canonical value, or an error code that names the cause. */
export type ParseResult<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function acceptValue<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function rejectValue<ErrorCode extends string>(
  error: ErrorCode,
): { ok: false; error: ErrorCode } {
  return { ok: false, error };
}
