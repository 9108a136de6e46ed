import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { LineError } from '../errors';

const MAX_RECORD_BYTES = 65_536;
const LINE_ENDINGS = ['\r\n', '\n', '\r'];
const LINE_ENDING_PATTERN = new RegExp(LINE_ENDINGS.join('|'));

export interface RecordsStart {
  byteOffset: number;
  lineNumber: number;
  delimiter: string;
}

export interface CsvRecord {
  /** The line on which the record starts. A quoted cell can span several. */
  lineNumber: number;
  cells: string[];
}

/** Decoding turns each invalid byte into U+FFFD, and the ASCII characters of UTF-16 into NULs. */
export function checkEncoding(lineNumber: number, text: string): void {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new LineError(
      lineNumber,
      'the text is not UTF-8, or has a NUL character: save the file as "CSV UTF-8"',
    );
  }
}

/** Streams the records of a file from `start`, blank ones included, with their cells trimmed. */
export async function* readRecords(
  path: string,
  start: RecordsStart,
): AsyncGenerator<CsvRecord, undefined> {
  let nextLineNumber = start.lineNumber;
  const options: Options<CsvRecord, string[]> = {
    bom: true,
    delimiter: start.delimiter,
    record_delimiter: LINE_ENDINGS,
    max_record_size: MAX_RECORD_BYTES,
    relax_column_count: true,
    trim: true,
    // The parser's own count is of the line where a record ends: for an unclosed quote, the last.
    on_record(cells) {
      const lineNumber = nextLineNumber;
      const text = cells.join();
      checkEncoding(lineNumber, text);
      nextLineNumber += text.split(LINE_ENDING_PATTERN).length;
      return { lineNumber, cells: cells.map((cell) => cell.trim()) };
    },
  };
  // The declarations of csv-parse let on_record change a record's type only along with `columns`.
  const parser = parse(options as unknown as Options);
  // A read error destroys the parser, so iterating it throws that error.
  pipeline(createReadStream(path, { start: start.byteOffset }), parser, () => undefined);

  try {
    yield* parser as AsyncIterable<CsvRecord>;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new LineError(
      nextLineNumber,
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `the row is longer than ${MAX_RECORD_BYTES} bytes, or a quotation mark is not closed`
        : 'a quotation mark is misplaced or not closed: quote the whole cell, and double the marks inside it',
    );
  }
}
