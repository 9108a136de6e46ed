import { isLessThan, type Money } from './money';
import type { ParseResult } from './parse-result';
import { formatPhone, normalizePhoneFragment, parsePhone, type PhoneError } from './phone';
import { formatReference, parseReference, type BillReferenceError } from './reference';
import { removeSeparators } from './text';

export const SALE_TYPES = ['topup', 'package', 'payment'] as const;
export type SaleType = (typeof SALE_TYPES)[number];

export const SALE_STATUSES = ['pending', 'confirmed', 'failed', 'reversed'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const FAILURE_CODES = ['rejected', 'timed_out'] as const;

export const OPERATOR_KINDS = ['mobile', 'biller'] as const;
export type OperatorKind = (typeof OPERATOR_KINDS)[number];

export function getOperatorKind(type: SaleType): OperatorKind {
  return type === 'payment' ? 'biller' : 'mobile';
}

export function isWithinLimits(
  amount: Money,
  limits: { min_amount: Money; max_amount: Money },
): boolean {
  return !isLessThan(amount, limits.min_amount) && !isLessThan(limits.max_amount, amount);
}

/** A sale's target is a bill reference for a payment, and a phone number otherwise. */
export function parseTarget(
  type: SaleType,
  text: string,
  locale: string,
): ParseResult<string, PhoneError | BillReferenceError> {
  return type === 'payment' ? parseReference(text) : parsePhone(text, locale);
}

export function formatTarget(type: SaleType, target: string, locale: string): string {
  return type === 'payment' ? formatReference(target) : formatPhone(target, locale);
}

/** Shows the last four characters, and never more than half of `target`. */
export function maskTarget(target: string): string {
  const visibleLength = Math.min(4, Math.floor(target.length / 2));
  return target.slice(target.length - visibleLength).padStart(target.length, '*');
}

/** The substrings to look for in targets: `text` read as a reference, and as a phone number. */
export function getSearchTerms(text: string, locale: string): string[] {
  const referenceFragment = removeSeparators(text).toUpperCase();
  const phoneFragment = normalizePhoneFragment(text, locale).toUpperCase();
  const terms = referenceFragment.startsWith('+')
    ? [phoneFragment]
    : [referenceFragment, phoneFragment];
  return [...new Set(terms)].filter((term) => term !== '');
}
