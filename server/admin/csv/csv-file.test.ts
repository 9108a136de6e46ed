import { tmpdir } from 'node:os';
import { expect, it } from 'vitest';
import { writeTemporaryFile } from '../test/temporary-file';
import { openCsvFile } from './csv-file';

const FORMAT = {
  requiredColumns: ['store_name', 'amount'],
  optionalColumns: ['note'],
  aliases: { amount: ['monto'] },
};

async function readRows(content, parseRow = (cells) => cells) {
  const file = await openCsvFile(writeTemporaryFile(content), FORMAT, parseRow);
  const rows = [];
  for await (const row of file.rows) rows.push(row);
  return rows;
}

it.each([
  ['commas', 'store_name,amount\nPeña,"20,50"\n'],
  ['semicolons', 'store_name;amount\nPeña;20,50'],
  ['tabs', 'store_name\tamount\nPeña\t20,50'],
  ['tabs and a blank first cell', 'id\tstore_name\tamount\n\tPeña\t20,50'],
  ['a byte order mark and quotes', '\ufeff"store_name";"amount"\r\n"Peña";"20,50"\r\n'],
  ['carriage returns', 'store_name;amount\rPeña;20,50\r'],
  ['other spellings of the headings', ' Store Name ;MONTO\n Peña ; 20,50 '],
  ['reordered and unknown columns', 'amount;id;store_name\n20,50;1;Peña'],
  ['blank rows', '\n;\nstore_name;amount\n\n ; \nPeña;20,50\n\n'],
  ['a title', 'sep=;\nLiquidación "enero, 2027\nstore_name;amount\nPeña;20,50'],
  ['a totals row', 'store_name;amount\nPeña;20,50\nGrand total:;20,50 MXN'],
  ['a repeated header', 'store_name;amount\nPeña;20,50\nstore_name;amount'],
])('reads a file with %s', async (_, content) => {
  expect(await readRows(content)).toEqual([{ store_name: 'Peña', amount: '20,50' }]);
});

it('keeps a data row that starts with the word "Total"', async () => {
  expect(await readRows('store_name,amount,note\nTotal Market,20,paid')).toHaveLength(1);
});

it('numbers rows by the line on which they start', async () => {
  const content = 'Title\r\nstore_name,amount\r\n"Two\r\nlines",1\r\n\r\nSur,2\r\n';
  expect(await readRows(content, (_, lineNumber) => lineNumber)).toEqual([3, 6]);
});

it.each([
  ['Title\nstore_name,price\nSur,20', 'line 2: the header has no column named amount'],
  ['store_name,amount,Monto\nSur,20,30', 'line 1: the header has two columns for amount'],
  ['store_name,amount\nSur,20,50', 'line 2: the row has more cells than the header'],
  ['store_name,amount,note\nSur,20,50,', 'line 2: the row has more cells than the header'],
  ['store_name,amount\nSur,1\n"Norte,2\nEste,3\n', 'line 3: a quotation mark'],
  ['store_name,amount\nSur,1\n"Norte"x,2\n', 'line 3: a quotation mark'],
  ['', 'is empty'],
])('refuses %j', async (content, message) => {
  await expect(readRows(content)).rejects.toThrow(message);
});

it.each([
  ['latin1', 3],
  ['utf16le', 1],
])('refuses text in %s', async (encoding, lineNumber) => {
  const bytes = Buffer.from('store_name,amount\nSur,1\nPeña,2', encoding);
  await expect(readRows(bytes)).rejects.toThrow(`line ${lineNumber}: the text is not UTF-8`);
});

it.each([
  ['missing.csv', 'no such file or directory'],
  [tmpdir(), 'it is a directory'],
])('cannot open %s', async (path, cause) => {
  await expect(openCsvFile(path, FORMAT)).rejects.toThrow(`cannot open ${path}: ${cause}`);
});
