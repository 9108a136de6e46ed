import { parseAmount, type AmountError, type Money } from '@pos/contract/money';
import { CommandError } from './errors';
import type { DeploymentSettings } from './tables';

const AMOUNT_MESSAGES: Record<AmountError, string> = {
  amount_required: 'has no digits',
  amount_not_a_number: 'is not a number in a form such as 1500.50',
  amount_not_positive: 'must be greater than zero',
  amount_ambiguous:
    'is ambiguous: write it without a thousands separator, with at most two decimals',
  amount_too_precise: 'has more than two decimals',
  amount_too_large: 'is too large',
};

/** Reads an argument or a cell, which may carry the deployment's currency code: `20.00 MXN`. */
export function readAmount(
  fieldName: string,
  text: string,
  { locale, currency }: DeploymentSettings,
): Money {
  if (text === '') throw new CommandError(`${fieldName} is missing`);
  const amount = parseAmount(text.replace(new RegExp(`^${currency}|${currency}$`), ''), locale);
  if (!amount.ok) throw new CommandError(`${fieldName} '${text}' ${AMOUNT_MESSAGES[amount.error]}`);
  return amount.value;
}
