import type { Money } from '@pos/contract/money';
import { normalizeInput } from '@pos/contract/text';
import Big from 'big.js';
import { readAmount } from '../amounts';
import { createKeywordReader } from '../csv/keywords';
import { CommandError } from '../errors';
import type { DeploymentSettings } from '../tables';

export const readKind = createKeywordReader({ mobile: ['operator'], biller: [], package: [] });

const readYesOrNo = createKeywordReader({
  yes: ['y', 'true', 't', '1', 'sí', 'si', 'verdadero'],
  no: ['n', 'false', 'f', '0', 'falso'],
});

/** Reads text that the app shows on one line. */
export function readText(column: string, text: string): string {
  const line = text.normalize().replace(/\s+/g, ' ');
  if (/\p{Control}/u.test(line)) throw new CommandError(`${column} has a control character`);
  return line;
}

export function readRequiredText(column: string, text = ''): string {
  if (text === '') throw new CommandError(`${column} is missing`);
  return readText(column, text);
}

export function readCode(column: string, text = ''): string {
  return readRequiredText(column, normalizeInput(text));
}

export function readBoolean(column: string, text: string, blankValue: boolean): boolean {
  return text === '' ? blankValue : readYesOrNo(column, text) === 'yes';
}

/** Unlike any other amount, a minimum may be zero. */
export function readMinAmount(text: string, settings: DeploymentSettings): Money {
  return /^\p{Sc}?\s*0([.,]0*)?$/u.test(text) ? '0.00' : readAmount('min_amount', text, settings);
}

export function readPresetAmounts(text: string, settings: DeploymentSettings): Money[] {
  const amountTexts = text.split(/,?\s+|[;|]/).filter((amountText) => amountText !== '');
  // `20,50` could be one amount or two.
  if (amountTexts.length === 1 && text.includes(',')) {
    throw new CommandError(`preset_amounts '${text}' is ambiguous: separate amounts with spaces`);
  }
  return amountTexts.map((amountText) => readAmount('preset_amounts', amountText, settings));
}

/** Reads a percentage (`5.5%`) or a fraction (`0.055`), and returns the fraction. */
export function readCommissionRate(text: string): string {
  if (text === '') return '0';
  const [, numeral, percentSign] = /^(\d*[.,]?\d+)\s*(%?)$/.exec(normalizeInput(text)) ?? [];
  const value = numeral ? new Big(numeral.replace(',', '.')) : undefined;
  if (value && percentSign) return value.div(100).toFixed();
  if (value?.lt(1)) return value.toFixed();
  throw new CommandError(
    `commission_rate '${text}' must be a percentage such as 5.5%, or a fraction such as 0.055`,
  );
}

export function readValidityDays(text = ''): number {
  const [, digits] = /^(\d{1,5})([.,]00?)?$/.exec(normalizeInput(text)) ?? [];
  if (!digits) throw new CommandError(`validity_days '${text}' must be a whole number of days`);
  return Number(digits);
}
