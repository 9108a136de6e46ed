import { isWithinLimits, type OperatorKind } from '@pos/contract/sale-rules';
import type { Insertable } from 'kysely';
import { readAmount } from '../amounts';
import { openCsvFile, type CsvCells } from '../csv/csv-file';
import { CommandError, LineError } from '../errors';
import type { AdminTables, DeploymentSettings } from '../tables';
import {
  readBoolean,
  readCode,
  readCommissionRate,
  readKind,
  readMinAmount,
  readPresetAmounts,
  readRequiredText,
  readText,
  readValidityDays,
} from './cells';

const OPERATOR_COLUMNS = [
  'min_amount',
  'max_amount',
  'preset_amounts',
  'commission_rate',
  'supports_lookup',
] as const;
const PACKAGE_COLUMNS = ['operator_code', 'description', 'validity_days', 'price'] as const;

const CATALOG_FORMAT = {
  requiredColumns: ['kind', 'code', 'name'],
  optionalColumns: ['active', ...OPERATOR_COLUMNS, ...PACKAGE_COLUMNS],
  aliases: { kind: ['type'], operator_code: ['operator'], commission_rate: ['commission'] },
} as const;

type Column = (typeof CATALOG_FORMAT)['requiredColumns' | 'optionalColumns'][number];
type Cells = CsvCells<Column>;

export interface OperatorRow {
  lineNumber: number;
  values: Insertable<AdminTables['operators']>;
}

export interface PackageRow {
  lineNumber: number;
  operatorCode: string;
  values: Omit<Insertable<AdminTables['packages']>, 'operator_id'>;
}

export interface CatalogFile {
  operators: OperatorRow[];
  packages: PackageRow[];
  ignoredHeadings: string[];
}

/** A value is `undefined` where the file lacks the column, so that saving leaves it unchanged. */
export async function readCatalogFile(
  path: string,
  settings: DeploymentSettings,
): Promise<CatalogFile> {
  const { rows, ignoredHeadings } = await openCsvFile(path, CATALOG_FORMAT, (cells, lineNumber) =>
    parseRow(cells, lineNumber, settings),
  );
  const file: CatalogFile = { operators: [], packages: [], ignoredHeadings };
  const lineNumbersByKey = new Map<string, number>();

  for await (const row of rows) {
    const { code } = row.values;
    const isPackage = 'operatorCode' in row;
    const key = (isPackage ? `${row.operatorCode}/${code}` : code).toUpperCase();
    const earlierLineNumber = lineNumbersByKey.get(key);
    if (earlierLineNumber) {
      throw new LineError(row.lineNumber, `code '${code}' is also on line ${earlierLineNumber}`);
    }
    lineNumbersByKey.set(key, row.lineNumber);
    if (isPackage) file.packages.push(row);
    else file.operators.push(row);
  }
  if (lineNumbersByKey.size === 0) throw new CommandError(`${path} has no rows under its header`);
  return file;
}

function parseRow(
  cells: Cells,
  lineNumber: number,
  settings: DeploymentSettings,
): OperatorRow | PackageRow {
  const kind = readKind('kind', cells.kind ?? '');
  const inapplicableColumns = kind === 'package' ? OPERATOR_COLUMNS : PACKAGE_COLUMNS;
  const filledColumn = inapplicableColumns.find((column) => cells[column]);
  if (filledColumn) throw new CommandError(`${filledColumn} must be blank in a ${kind} row`);

  if (kind !== 'package') return { lineNumber, values: parseOperator(cells, kind, settings) };
  const operatorCode = readCode('operator_code', cells.operator_code);
  return { lineNumber, operatorCode, values: parsePackage(cells, settings) };
}

function parseOperator(cells: Cells, kind: OperatorKind, settings: DeploymentSettings) {
  const operator = {
    ...parseProduct(cells),
    kind,
    min_amount: readMinAmount(cells.min_amount ?? '', settings),
    max_amount: readAmount('max_amount', cells.max_amount ?? '', settings),
    preset_amounts: readIfPresent(cells.preset_amounts, (text) =>
      readPresetAmounts(text, settings),
    ),
    commission_rate: readIfPresent(cells.commission_rate, readCommissionRate),
    supports_lookup: readIfPresent(cells.supports_lookup, (text) =>
      readBoolean('supports_lookup', text, false),
    ),
  };
  const invalidAmount = operator.preset_amounts?.find(
    (amount) => !isWithinLimits(amount, operator),
  );
  if (invalidAmount) {
    throw new CommandError(`preset amount ${invalidAmount} is outside min_amount to max_amount`);
  }
  return operator;
}

function parsePackage(cells: Cells, settings: DeploymentSettings) {
  return {
    ...parseProduct(cells),
    description: readIfPresent(cells.description, (text) => readText('description', text)),
    validity_days: readValidityDays(cells.validity_days),
    price: readAmount('price', cells.price ?? '', settings),
  };
}

function parseProduct(cells: Cells) {
  return {
    code: readCode('code', cells.code),
    name: readRequiredText('name', cells.name),
    active: readIfPresent(cells.active, (text) => readBoolean('active', text, true)),
  };
}

function readIfPresent<Value>(text: string | undefined, readValue: (text: string) => Value) {
  return text === undefined ? undefined : readValue(text);
}
