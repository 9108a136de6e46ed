import pg from 'pg';
import { DatabaseUnavailableError } from '../src/database/errors';

/** A failure whose message is written for the administrator. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** A failure that one line of an input file causes. */
export class LineError extends CommandError {
  constructor(lineNumber: number, message: string) {
    super(`line ${lineNumber}: ${message}`);
  }
}

const CODE_MESSAGE =
  'code must be up to 64 letters, digits, dots, dashes or underscores, and start with a letter or digit';
const NAME_MESSAGE = 'name must have 1 to 120 characters';
const EMAIL_MESSAGE = 'the e-mail must be one address, such as name@example.com';
const UNMIGRATED_MESSAGE =
  'the database is not migrated: run the migrate command as its owner, or start the server';

/** The schema holds the rules for values. These messages explain them, by constraint name. */
export const CONSTRAINT_MESSAGES: Record<string, string> = {
  money_amount_has_two_decimals: 'an amount must have at most two decimals',
  money_amount_in_range: 'the amount or the resulting balance is too large',
  notifications_body_check: 'the body must have at most 20,000 characters',
  notifications_kind_check: 'kind must be notice or announcement',
  notifications_title_check: 'the title must have 1 to 200 characters',
  operators_code_check: CODE_MESSAGE,
  operators_commission_rate_check: 'commission_rate must be from 0% to 100%',
  operators_kind_check: 'kind must be mobile or biller',
  operators_limits_check: 'min_amount must not exceed max_amount',
  operators_min_amount_check: 'min_amount must not be negative',
  operators_name_check: NAME_MESSAGE,
  operators_preset_amounts_check: 'preset_amounts must be greater than zero',
  packages_code_check: CODE_MESSAGE,
  packages_description_check: 'description must have at most 500 characters',
  packages_name_check: NAME_MESSAGE,
  packages_price_check: 'price must be greater than zero',
  packages_validity_days_check: 'validity_days must be at least 1',
  settings_admin_email_check: EMAIL_MESSAGE,
  settings_currency_check: 'the currency must be a three-letter code, such as MXN',
  settings_deposit_instructions_check: 'deposit instructions must have at most 2,000 characters',
  settings_is_singleton_check: 'a deployment has only one row of settings',
  settings_locale_check: 'the locale must be a language and a region, such as es-MX',
  settings_support_url_check:
    'the support URL must start with https:, http:, whatsapp:, tg:, mailto:, sms: or tel:, and have no spaces',
  stores_email_check: EMAIL_MESSAGE,
};

const SQLSTATE_MESSAGES: Record<string, string> = {
  '23505': 'another command saved the same record at the same time: check it, then try again',
  '23514': 'the database refused one of the values',
  '42501':
    "permission denied: migrate and grant-access must connect as the database's owner, and other commands as a role that was given grant-access",
  '42703': UNMIGRATED_MESSAGE,
  '42883': UNMIGRATED_MESSAGE,
  '42P01': UNMIGRATED_MESSAGE,
};

/** Describes any failure in one line. The SQL functions' own messages pass through. */
export function describeError(error: unknown): string {
  if (error instanceof DatabaseUnavailableError) return `cannot use the database: ${error.message}`;
  if (error instanceof pg.DatabaseError) {
    const { constraint = '', code = '', message } = error;
    return CONSTRAINT_MESSAGES[constraint] ?? SQLSTATE_MESSAGES[code] ?? message;
  }
  if (getErrorCode(error) === 'ERR_INVALID_URL') {
    return 'the database URL is malformed: percent-encode any # / or ? in its password';
  }
  return error instanceof Error ? error.message : String(error);
}

export function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

const FILE_ERROR_MESSAGES: Record<string, string> = {
  EACCES: 'permission denied',
  EISDIR: 'it is a directory',
  ENOENT: 'no such file or directory',
  ESPIPE: 'it is a pipe, not a file',
};

export function toFileError(path: string, error: unknown): CommandError {
  const cause = FILE_ERROR_MESSAGES[getErrorCode(error) ?? ''] ?? describeError(error);
  return new CommandError(`cannot open ${path}: ${cause}`);
}
