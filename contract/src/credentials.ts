import { acceptValue, rejectValue, type ParseResult } from './parse-result';
import { normalizeInput } from './text';

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 6;
export const PIN_PATTERN = new RegExp(`^\\d{${PIN_MIN_LENGTH},${PIN_MAX_LENGTH}}$`);
export const VERIFICATION_CODE_LENGTH = 6;
export const STORE_NAME_MAX_LENGTH = 80;

export const CREDENTIAL_ERRORS = [
  'terminal_id_required',
  'terminal_id_format',
  'pin_format',
  'pin_too_simple',
  'name_required',
  'name_too_long',
] as const;
export type CredentialError = (typeof CREDENTIAL_ERRORS)[number];

/** Parses a terminal ID: 6 to 20 letters or digits. Case and surrounding spaces do not matter. */
export function parseTerminalId(text: string): ParseResult<string, CredentialError> {
  const terminalId = normalizeInput(text);
  if (terminalId === '') return rejectValue('terminal_id_required');
  if (!/^[A-Za-z0-9]{6,20}$/.test(terminalId)) return rejectValue('terminal_id_format');
  return acceptValue(terminalId.toUpperCase());
}

export function parsePin(text: string): ParseResult<string, CredentialError> {
  return PIN_PATTERN.test(text) ? acceptValue(text) : rejectValue('pin_format');
}

/** Like `parsePin`, and also rejects one repeated digit or an ascending or descending sequence. */
export function parseNewPin(text: string): ParseResult<string, CredentialError> {
  const pin = parsePin(text);
  if (!pin.ok) return pin;
  const isRepeatedDigit = new Set(text).size === 1;
  const isSequence = '0123456789'.includes(text) || '9876543210'.includes(text);
  return isRepeatedDigit || isSequence ? rejectValue('pin_too_simple') : pin;
}

/** Keeps a store name as typed, on one line. */
export function parseStoreName(text: string): ParseResult<string, CredentialError> {
  const name = text.replace(/\s+/g, ' ').trim();
  if (normalizeInput(name) === '') return rejectValue('name_required');
  return name.length > STORE_NAME_MAX_LENGTH ? rejectValue('name_too_long') : acceptValue(name);
}
