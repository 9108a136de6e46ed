import type { Money } from '@pos/contract/money';
import { normalizeInput } from '@pos/contract/text';
import { readAmount } from '../amounts';
import { openCsvFile, type CsvCells, type CsvFile } from '../csv/csv-file';
import type { CsvFormat } from '../csv/header';
import { createKeywordReader } from '../csv/keywords';
import { CommandError } from '../errors';
import type { DeploymentSettings } from '../tables';

const MAX_CACHED_AMOUNTS = 50_000;

type Column = 'client_ref' | 'amount' | 'status';

const SETTLEMENT_FORMAT: CsvFormat<Column> = {
  requiredColumns: ['client_ref', 'amount'],
  optionalColumns: ['status'],
  aliases: {
    client_ref: ['client_reference'],
    amount: ['monto', 'importe'],
    status: ['estado', 'estatus'],
  },
};

const readStatus = createKeywordReader({
  delivered: ['confirmed', 'success', 'successful', 'completed', 'ok', 'exitosa', 'exitoso'],
  failed: ['rejected', 'declined', 'fallida', 'fallido', 'rechazada', 'rechazado'],
  reversed: ['refunded', 'cancelled', 'canceled', 'cancelada', 'cancelado'],
  pending: ['accepted', 'pendiente'],
});

export interface SettlementRow {
  line_number: number;
  /** The client_ref cell as the file has it. */
  reference: string;
  /** Null if `reference` is not a UUID, and so cannot be one of our sales. */
  client_ref: string | null;
  status: ReturnType<typeof readStatus>;
  /** Null unless delivered: providers leave the other amounts blank, zero or negative. */
  amount: Money | null;
}

export function openSettlementFile(
  path: string,
  settings: DeploymentSettings,
): Promise<CsvFile<Column, SettlementRow>> {
  const readCachedAmount = createAmountReader(settings);
  return openCsvFile(path, SETTLEMENT_FORMAT, (cells, lineNumber) =>
    parseRow(cells, lineNumber, readCachedAmount),
  );
}

/** Parses each spelling once: a file repeats the same denominations over most of its rows. */
function createAmountReader(settings: DeploymentSettings): (text: string) => Money {
  const amountsByText = new Map<string, Money>();
  return (text) => {
    const amount = amountsByText.get(text) ?? readAmount('amount', text, settings);
    if (amountsByText.size < MAX_CACHED_AMOUNTS) amountsByText.set(text, amount);
    return amount;
  };
}

function parseRow(
  cells: CsvCells<Column>,
  lineNumber: number,
  readCachedAmount: (text: string) => Money,
): SettlementRow {
  const reference = normalizeInput(cells.client_ref ?? '');
  if (reference === '') throw new CommandError('client_ref is missing');
  const hexDigits = reference.replace(/^'|[{}-]/g, '');
  const status = cells.status === undefined ? 'delivered' : readStatus('status', cells.status);
  return {
    line_number: lineNumber,
    reference,
    client_ref: /^[\da-f]{32}$/i.test(hexDigits) ? hexDigits : null,
    status,
    amount: status === 'delivered' ? readCachedAmount(cells.amount ?? '') : null,
  };
}
