import { CommandError, LineError } from '../errors';
import { findColumn, locateHeader, type CsvFormat } from './header';
import { readRecords, type CsvRecord } from './records';

const TOTAL_LABEL = /^(grand |gran |sub-?)?(totals?|totales|suma?)\b/i;
/** A count or an amount, with or without a currency code. */
const FIGURE = /^([A-Z]{3})?\P{Letter}*([A-Z]{3})?$/u;

/** A row's cells by column. A column that the file lacks is `undefined`; a blank cell is `''`. */
export type CsvCells<Column extends string> = Partial<Record<Column, string>>;

export interface CsvFile<Column extends string, Row> {
  columns: Column[];
  ignoredHeadings: string[];
  rows: AsyncIterable<Row>;
}

/**
 * Opens a CSV file and streams its data rows through `parseRow`. It skips titles, blank rows,
 * repeated headers and totals. A `CommandError` from `parseRow` is given the row's line number.
 */
export async function openCsvFile<Column extends string, Row>(
  path: string,
  format: CsvFormat<Column>,
  parseRow: (cells: CsvCells<Column>, lineNumber: number) => Row,
): Promise<CsvFile<Column, Row>> {
  const start = await locateHeader(path, format);
  const records = readRecords(path, start);
  const headings = (await records.next()).value?.cells ?? [];
  const columnsByIndex = headings.map((heading) => findColumn(format, heading));
  const columns = columnsByIndex.filter((column) => column !== undefined);

  const repeatedColumn = columns.find((column, index) => columns.indexOf(column) !== index);
  if (repeatedColumn) {
    await records.return(undefined);
    throw new LineError(start.lineNumber, `the header has two columns for ${repeatedColumn}`);
  }

  function parseRecord({ lineNumber, cells }: CsvRecord): Row {
    try {
      checkCellCount(cells, headings);
      const cellsByColumn: CsvCells<Column> = {};
      for (const [index, column] of columnsByIndex.entries()) {
        if (column) cellsByColumn[column] = cells[index] ?? '';
      }
      return parseRow(cellsByColumn, lineNumber);
    } catch (error) {
      throw error instanceof CommandError ? new LineError(lineNumber, error.message) : error;
    }
  }

  async function* readRows(): AsyncGenerator<Row> {
    for await (const record of records) {
      if (isDataRow(record.cells, headings)) yield parseRecord(record);
    }
  }

  const ignoredHeadings = headings.filter((heading, index) => heading && !columnsByIndex[index]);
  return { columns, ignoredHeadings, rows: readRows() };
}

function isDataRow(cells: string[], headings: string[]): boolean {
  const [firstValue, ...otherValues] = cells.filter((cell) => cell !== '');
  if (firstValue === undefined) return false;
  const isTotal = TOTAL_LABEL.test(firstValue) && otherValues.every((value) => FIGURE.test(value));
  const isHeader = headings.every((heading, index) => heading === cells[index]);
  return !isTotal && !isHeader;
}

/** An unquoted `20,50` adds a cell, and would otherwise be read as 20. */
function checkCellCount(cells: string[], headings: string[]): void {
  const isPastLastHeading = cells.findLastIndex(Boolean) > headings.findLastIndex(Boolean);
  if (cells.length > headings.length || isPastLastHeading) {
    throw new CommandError(
      'the row has more cells than the header: quote any value that contains the delimiter',
    );
  }
}
