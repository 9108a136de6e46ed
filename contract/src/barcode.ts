import Big from 'big.js';
import { isLocalDate, type LocalDate } from './dates';
import { toMoney, type Money } from './money';
import { acceptValue, rejectValue, type ParseResult } from './parse-result';
import { parseReference, type BillReferenceError } from './reference';
import { normalizeInput } from './text';

export type BarcodeError = 'barcode_check_digit' | 'barcode_malformed' | BillReferenceError;

export interface BillBarcode {
  reference: string;
  amount: Money | null;
  dueDate: LocalDate | null;
}

const GROUP_SEPARATOR = '\x1d';
const GS1_SYMBOLOGY_PREFIX = ']C1';
/** Replaces the group separator and opening brackets, so that one pattern matches both forms. */
const FIELD_END = '|';

/** GS1 application identifiers: 415 payee, 8020 reference, 390n amount, 96 due date. */
const GS1_FIELD =
  /\|*(?:415(\d{13})|8020([^|]{1,25})(?=\||$)|390(\d)(\d{1,15})(?=\||$)|96(\d{8}))/g;

/** The payee field followed by another. A plain reference may also begin with 415. */
const GS1_START = /^\|*415(\d{13}8020|\d+\|)/;

interface Gs1Fields {
  payee?: string;
  reference?: string;
  amount?: Big;
  dueDate?: LocalDate;
}

/** Parses a scanned, pasted or typed bill code. A code that is not GS1-128 is the reference itself. */
export function parseBillBarcode(text: string): ParseResult<BillBarcode, BarcodeError> {
  const code = normalizeInput(text).replace(GS1_SYMBOLOGY_PREFIX, '');
  const elementString = code
    .replaceAll(GROUP_SEPARATOR, FIELD_END)
    .replaceAll('(', FIELD_END)
    .replace(/[\s)]/g, '');
  if (GS1_START.test(elementString)) return parseGs1Barcode(elementString);

  const reference = parseReference(code.replaceAll(GROUP_SEPARATOR, ''));
  if (!reference.ok) return reference;
  return acceptValue({ reference: reference.value, amount: null, dueDate: null });
}

function parseGs1Barcode(elementString: string): ParseResult<BillBarcode, BarcodeError> {
  const unparsedText = elementString.replace(GS1_FIELD, '').replaceAll(FIELD_END, '');
  const { payee, reference: referenceText, amount, dueDate } = readGs1Fields(elementString);
  if (unparsedText !== '' || !payee || !referenceText) return rejectValue('barcode_malformed');
  if (!hasValidCheckDigit(payee)) return rejectValue('barcode_check_digit');
  if (amount && !amount.eq(amount.round(2))) return rejectValue('barcode_malformed');
  if (dueDate && !isLocalDate(dueDate)) return rejectValue('barcode_malformed');

  const reference = parseReference(referenceText);
  if (!reference.ok) return reference;
  return acceptValue({
    reference: reference.value,
    // A bill with an open amount encodes zero.
    amount: amount?.gt(0) ? toMoney(amount) : null,
    dueDate: dueDate ?? null,
  });
}

/** Where a field repeats, as on a bill with a late-payment amount, the first value is kept. */
function readGs1Fields(elementString: string): Gs1Fields {
  const fields: Gs1Fields = {};
  for (const match of elementString.matchAll(GS1_FIELD)) {
    const [, payee, reference, decimalCount, amountDigits, date] = match;
    fields.payee ??= payee;
    fields.reference ??= reference;
    if (amountDigits) fields.amount ??= new Big(amountDigits).div(10 ** Number(decimalCount));
    if (date) fields.dueDate ??= `${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6)}`;
  }
  return fields;
}

/** GS1 modulo 10 over 13 digits, weighted 1, 3, 1, … from the left. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = Array.from(digits, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return weightedSum % 10 === 0;
}
