import { stringify } from 'csv-stringify/sync';

/** A spreadsheet would drop a leading zero, round a long number, or read `12E5` as an exponent. */
const ALTERED_BY_SPREADSHEETS = /^(0\d+|\d{12,}|\d+e\d+)$/i;

/** Formats the header row, behind a byte order mark, without which Excel does not read UTF-8. */
export function formatCsvHeader(columnNames: string[]): string {
  return stringify([columnNames], { bom: true, record_delimiter: 'windows' });
}

/** Formats rows. An apostrophe goes before any text that a spreadsheet would evaluate or alter. */
export function formatCsvRows(rows: (string | number | null)[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: { string: (text) => (ALTERED_BY_SPREADSHEETS.test(text) ? `'${text}` : text) },
  });
}
