import Big from 'big.js';
import { getNumberLocale } from './locale';
import { acceptValue, rejectValue, type ParseResult } from './parse-result';
import { normalizeInput } from './text';

/** A decimal string with two places, such as `"20.00"`. */
export type Money = string;

export const MAX_AMOUNT: Money = '9999999999.99';

export const AMOUNT_ERRORS = [
  'amount_required',
  'amount_not_a_number',
  'amount_not_positive',
  'amount_ambiguous',
  'amount_too_precise',
  'amount_too_large',
] as const;
export type AmountError = (typeof AMOUNT_ERRORS)[number];

export function toMoney(value: Big.BigSource): Money {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return toMoney(new Big(minuend).minus(subtrahend));
}

export function isLessThan(left: Money, right: Money): boolean {
  return new Big(left).lt(right);
}

export function calculateCommission(amount: Money, commissionRate: string): Money {
  return toMoney(new Big(amount).times(commissionRate));
}

/** Creating an `Intl.NumberFormat` is slow, so callers keep the returned function. */
export function createMoneyFormatter(locale: string, currency: string): (amount: Money) => string {
  const numberFormat = new Intl.NumberFormat(getNumberLocale(locale), {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  // Hermes formats only doubles, which round-trip 15 digits. MAX_AMOUNT has 12.
  return (amount) => numberFormat.format(Number(amount));
}

const CURRENCY_PREFIX = /^(?:[A-Z]{0,3}[$£¥\u20a0-\u20bf]|S\/\.?)\s*/;
const CURRENCY_SUFFIX = /\s*[$£¥\u20a0-\u20bf]$/;
/** Digits with at most one mark: `20`, `20,50`, `10.000`. */
const SINGLE_MARK = /^(\d*)(?:([.,])(\d*))?$/;
/** Groups of three digits, then an optional fraction behind a different mark: `1.234,50`. */
const GROUPED = /^([1-9]\d{0,2}([.,' ’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses an amount as typed. Either mark is a decimal mark, since some keypads have only one. A lone
 * mark before three digits is a group separator, and is accepted only if `locale` groups with it.
 */
export function parseAmount(text: string, locale: string): ParseResult<Money, AmountError> {
  const numeral = normalizeInput(text).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  if (numeral === '') return rejectValue('amount_required');
  if (/^[-\u2212]/.test(numeral)) return rejectValue('amount_not_positive');

  const parts = splitNumeral(numeral, locale);
  if (!parts.ok) return parts;
  const { integer, fraction } = parts.value;
  if (fraction.length > 2) return rejectValue('amount_too_precise');

  const amount = new Big(`0${integer}.${fraction}0`);
  if (amount.eq(0)) return rejectValue('amount_not_positive');
  if (amount.gt(MAX_AMOUNT)) return rejectValue('amount_too_large');
  return acceptValue(toMoney(amount));
}

function splitNumeral(
  numeral: string,
  locale: string,
): ParseResult<{ integer: string; fraction: string }, AmountError> {
  const grouped = GROUPED.exec(numeral);
  const singleMark = SINGLE_MARK.exec(numeral);
  if (grouped) {
    const [, integer = '', separator, fraction = ''] = grouped;
    if (singleMark && separator !== getGroupSeparator(locale)) {
      return rejectValue('amount_ambiguous');
    }
    return acceptValue({ integer: integer.replace(/\D/g, ''), fraction });
  }
  if (singleMark && /\d/.test(numeral)) {
    const [, integer = '', , fraction = ''] = singleMark;
    return acceptValue({ integer, fraction });
  }
  return rejectValue('amount_not_a_number');
}

const groupSeparatorsByLocale = new Map<string, string | undefined>();

function getGroupSeparator(locale: string): string | undefined {
  if (!groupSeparatorsByLocale.has(locale)) {
    const million = new Intl.NumberFormat(getNumberLocale(locale)).format(1_000_000);
    groupSeparatorsByLocale.set(locale, /\D/.exec(million)?.[0]);
  }
  return groupSeparatorsByLocale.get(locale);
}
