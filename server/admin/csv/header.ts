import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { CommandError, LineError, toFileError } from '../errors';
import { checkEncoding, type RecordsStart } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 65_536;

export interface CsvFormat<Column extends string> {
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Other headings that mean the same column. */
  aliases: Partial<Record<Column, readonly string[]>>;
}

/** The column that `heading` names. Letter case, spaces and punctuation do not matter. */
export function findColumn<Column extends string>(
  { requiredColumns, optionalColumns, aliases }: CsvFormat<Column>,
  heading: string,
): Column | undefined {
  const key = toHeadingKey(heading);
  return [...requiredColumns, ...optionalColumns].find((column) =>
    [column, ...(aliases[column] ?? [])].some((name) => toHeadingKey(name) === key),
  );
}

/** Keeps `%`, which changes the meaning of the numbers under a heading. */
function toHeadingKey(heading: string): string {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{Letter}\d%]/gu, '');
}

/** Finds the first line that names every required column, and the delimiter with which it does. */
export async function locateHeader<Column extends string>(
  path: string,
  format: CsvFormat<Column>,
): Promise<RecordsStart> {
  const { requiredColumns } = format;
  let byteOffset = 0;
  let closestMatch = { lineNumber: 1, missingColumns: requiredColumns };

  for (const [index, line] of (await readFirstLines(path)).entries()) {
    const lineNumber = index + 1;
    checkEncoding(lineNumber, line);
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map((heading) => findColumn(format, heading));
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (missingColumns.length === 0) return { byteOffset, lineNumber, delimiter };
      if (missingColumns.length < closestMatch.missingColumns.length) {
        closestMatch = { lineNumber, missingColumns };
      }
    }
    byteOffset += Buffer.byteLength(line);
  }
  const missingNames = closestMatch.missingColumns.join(' or ');
  throw new LineError(closestMatch.lineNumber, `the header has no column named ${missingNames}`);
}

/** Each line keeps its line ending, so that the lengths add up to a byte offset. */
async function readFirstLines(path: string): Promise<string[]> {
  const stream = createReadStream(path, { start: 0, end: HEADER_SEARCH_BYTES - 1 });
  const bytes = await buffer(stream).catch((error: unknown) => {
    throw toFileError(path, error);
  });
  if (bytes.length === 0) throw new CommandError(`${path} is empty`);
  // `stream` holds back a character that the byte limit cut in two.
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes, { stream: true });
  return text.split(/(?<=\n|\r(?!\n))/);
}
