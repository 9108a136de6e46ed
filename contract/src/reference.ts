import { acceptValue, rejectValue, type ParseResult } from './parse-result';
import { removeSeparators } from './text';

export const REFERENCE_MIN_LENGTH = 3;
export const REFERENCE_MAX_LENGTH = 64;

export const REFERENCE_ERRORS = [
  'reference_required',
  'reference_characters',
  'reference_length',
] as const;
export type BillReferenceError = (typeof REFERENCE_ERRORS)[number];

/** Parses a bill reference: separators are dropped, letters upper-cased, leading zeros kept. */
export function parseReference(text: string): ParseResult<string, BillReferenceError> {
  const reference = removeSeparators(text);
  if (reference === '') return rejectValue('reference_required');
  if (!/^[A-Za-z0-9]+$/.test(reference)) return rejectValue('reference_characters');
  if (reference.length < REFERENCE_MIN_LENGTH || reference.length > REFERENCE_MAX_LENGTH) {
    return rejectValue('reference_length');
  }
  return acceptValue(reference.toUpperCase());
}

/** Groups a parsed reference in fours for reading aloud: `0012 3456 78`. */
export function formatReference(reference: string): string {
  return reference.replace(/(.{4})(?=.)/g, '$1 ');
}
