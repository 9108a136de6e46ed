import type { Writable } from 'node:stream';

const PRINTABLE_ASCII = /^[ -~]*$/;

export interface TableColumn<Row> {
  heading: string;
  getCell: (row: Row) => string | number | null;
  isNumeric?: boolean;
}

/** Keeps `text` on one line, and stops it from moving the cursor or reordering what follows it. */
export function replaceControlCharacters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .replace(/[\t\n\r\u2028\u2029]+/g, ' ')
    .replace(/[\p{Control}\p{Bidi_Control}]/gu, '\ufffd');
}

/** What commands print. Stores and providers wrote much of it, so every line is sanitized. */
export class Output {
  readonly #stdout: Writable;
  readonly #stderr: Writable;

  constructor(stdout: Writable, stderr: Writable) {
    this.#stdout = stdout;
    this.#stderr = stderr;
  }

  /** Writes text that the caller has sanitized, and waits until the reader has taken it. */
  writeRaw(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      this.#stdout.write(text, (error) => (error ? reject(error) : resolve()));
    });
  }

  printLines(...lines: string[]): Promise<void> {
    return this.writeRaw(lines.map((line) => `${replaceControlCharacters(line)}\n`).join(''));
  }

  /** Prints progress, a warning or an error on stderr. */
  printDiagnostic(line: string): void {
    this.#stderr.write(`${replaceControlCharacters(line)}\n`);
  }

  printTable<Row>(rows: Row[], emptyMessage: string, columns: TableColumn<Row>[]): Promise<void> {
    return rows.length > 0 ? this.streamTable([rows], columns) : this.printLines(emptyMessage);
  }

  /** Prints one table from `batches`. A column widens when a later batch needs more room. */
  async streamTable<Row>(
    batches: Iterable<Row[]> | AsyncIterable<Row[]>,
    columns: TableColumn<Row>[],
  ): Promise<void> {
    const layout = columns.map((column) => ({ ...column, width: column.heading.length }));
    const formatLine = (cells: string[]) =>
      layout
        .map(({ isNumeric, width }, index) =>
          isNumeric ? cells[index]?.padStart(width) : cells[index]?.padEnd(width),
        )
        .join('  ')
        .trimEnd();

    let unprintedRows = [columns.map(({ heading }) => heading)];
    for await (const batch of batches) {
      for (const row of batch) {
        const cells = layout.map((column) => {
          const cell = replaceControlCharacters(String(column.getCell(row) ?? '-'));
          column.width = Math.max(column.width, cell.length);
          return cell;
        });
        unprintedRows.push(cells);
      }
      await this.writeRaw(unprintedRows.map((cells) => `${formatLine(cells)}\n`).join(''));
      unprintedRows = [];
    }
  }
}
