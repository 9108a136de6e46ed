import { parseTerminalId } from '@pos/contract/credentials';
import { isLocalDate, type LocalDate } from '@pos/contract/dates';
import { UuidSchema } from '@pos/contract/schemas/fields';
import type { Period } from '@pos/contract/schemas/reports';
import { Argument, InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { CommandError } from '../errors';

export const TERMINAL_ID_ARGUMENT = new Argument('<id>', 'terminal ID').argParser(readTerminalId);

export const SALE_ID_ARGUMENT = new Argument(
  '<sale-id>',
  'as ledger, late and export-sales show it',
).argParser(readSaleId);

export function readTerminalId(text: string): string {
  const terminalId = parseTerminalId(text);
  if (!terminalId.ok) throw new InvalidArgumentError('A terminal ID is 6 to 20 letters or digits.');
  return terminalId.value;
}

function readSaleId(text: string): string {
  const saleId = v.safeParse(UuidSchema, text.trim());
  if (!saleId.success) throw new InvalidArgumentError('A sale ID is a UUID of 36 characters.');
  return saleId.output;
}

export function readDate(text: string): LocalDate {
  if (!isLocalDate(text)) throw new InvalidArgumentError('Give a calendar date as YYYY-MM-DD.');
  return text;
}

export function readCount(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a positive whole number.');
  return Number(text);
}

export function checkPeriod({ from, to }: Partial<Period>): void {
  if (from && to && from > to) throw new CommandError(`--from ${from} is after --to ${to}`);
}
