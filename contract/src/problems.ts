import * as v from 'valibot';
import { CREDENTIAL_ERRORS } from './credentials';
import { AMOUNT_ERRORS } from './money';
import { PHONE_ERRORS } from './phone';
import { REFERENCE_ERRORS } from './reference';

/** Every error that the API returns, with its HTTP status and RFC 9457 title. */
export const PROBLEMS = {
  invalid_request: { status: 400, title: 'Invalid request' },
  session_expired: { status: 401, title: 'Session missing or expired' },
  wrong_pin: { status: 401, title: 'Wrong PIN' },
  code_required: { status: 401, title: 'Verification code required' },
  wrong_code: { status: 401, title: 'Verification code wrong or expired' },
  invalid_signature: { status: 401, title: 'Invalid callback signature' },
  terminal_not_authorized: { status: 403, title: 'Terminal not authorized' },
  store_pending: { status: 403, title: 'Store pending activation' },
  store_disabled: { status: 403, title: 'Terminal disabled' },
  new_device_blocked: { status: 403, title: 'Sign-in from new devices is blocked' },
  not_found: { status: 404, title: 'Not found' },
  bill_not_found: { status: 404, title: 'Bill not found' },
  not_registered: { status: 409, title: 'Terminal not registered' },
  already_registered: { status: 409, title: 'Terminal already registered' },
  no_email_on_file: { status: 409, title: 'No e-mail address on file' },
  client_ref_conflict: { status: 409, title: 'client_ref belongs to a different sale' },
  price_changed: { status: 409, title: 'Package price changed' },
  receipt_not_ready: { status: 409, title: 'A pending sale has no receipt' },
  payload_too_large: { status: 413, title: 'Request body too large' },
  insufficient_balance: { status: 422, title: 'Insufficient balance' },
  product_unavailable: { status: 422, title: 'Product unavailable' },
  amount_out_of_range: { status: 422, title: "Amount outside the operator's limits" },
  lookup_not_supported: { status: 422, title: 'Biller does not support look-ups' },
  locked: { status: 423, title: 'Locked after too many wrong PINs' },
  rate_limited: { status: 429, title: 'Too many requests' },
  code_limit_reached: { status: 429, title: 'Too many verification codes requested' },
  assistant_quota_reached: { status: 429, title: 'Daily assistant quota reached' },
  internal_error: { status: 500, title: 'Internal error' },
  service_unavailable: { status: 503, title: 'Service unavailable, retry' },
  gateway_unavailable: { status: 503, title: 'Gateway unavailable' },
  mail_unavailable: { status: 503, title: 'The verification code could not be sent' },
  assistant_unavailable: { status: 503, title: 'Assistant unavailable, try later' },
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export const FIELD_ERRORS = [
  ...AMOUNT_ERRORS,
  ...PHONE_ERRORS,
  ...REFERENCE_ERRORS,
  ...CREDENTIAL_ERRORS,
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];

export const ProblemSchema = v.object({
  type: v.string(),
  title: v.string(),
  status: v.number(),
  code: v.picklist(Object.keys(PROBLEMS) as ProblemCode[]),
  detail: v.optional(v.string()),
  field: v.optional(v.pipe(v.string(), v.description('With invalid_request: the invalid field.'))),
  field_error: v.optional(v.picklist(FIELD_ERRORS)),
  attempts_left: v.optional(
    v.pipe(v.number(), v.description('With wrong_pin. At 0, this attempt started a lockout.')),
  ),
  retry_after_seconds: v.optional(
    v.pipe(v.number(), v.description('Until a lockout or limit ends, or a code can be resent.')),
  ),
  email_hint: v.optional(
    v.pipe(v.string(), v.description('With code_required: the masked recipient.')),
  ),
  support_url: v.optional(v.pipe(v.string(), v.description('With store_disabled.'))),
});
export type Problem = v.InferOutput<typeof ProblemSchema>;
