import { expect, it } from 'vitest';
import { parseBillBarcode } from './barcode';

it.each([
  '(415)7700000000019(8020)0012345678(3900)0000085400(96)20270215',
  '(415) 7700000000019 (8020) 0012345678 (3902) 08540000 (96) 20270215\n',
  '415770000000001980200012345678\x1d39000000085400\x1d9620270215',
  ']C1415770000000001980200012345678\x1d39000000085400\x1d9620270215',
])('parses the reference, amount and due date of %j', (code) => {
  expect(parseBillBarcode(code)).toEqual({
    ok: true,
    value: { reference: '0012345678', amount: '85400.00', dueDate: '2027-02-15' },
  });
});

it('treats an amount of zero as open', () => {
  const barcode = parseBillBarcode('(415)7700000000019(8020)0012345678(3900)0000');
  expect(barcode.value).toEqual({ reference: '0012345678', amount: null, dueDate: null });
});

it.each([
  ['(415)7700000000018(8020)0012345678', 'barcode_check_digit'],
  ['(415)770000000019(8020)0012345678', 'barcode_malformed'],
  ['(415)7700000000019(3900)85400', 'barcode_malformed'],
  ['(415)7700000000019(8020)0012345678(96)20270231', 'barcode_malformed'],
  ['(415)7700000000019(8020)0012345678(3903)85401', 'barcode_malformed'],
  ['415770000000001980200012345678390000000854009620270215', 'barcode_malformed'],
])('rejects %s with %s', (code, error) => {
  expect(parseBillBarcode(code)).toEqual({ ok: false, error });
});

it.each([
  ['0012 3456-78', '0012345678'],
  ['4151234567890123', '4151234567890123'],
  ['ab-1234', 'AB1234'],
])('treats %j as the reference %s', (code, reference) => {
  expect(parseBillBarcode(code).value).toEqual({ reference, amount: null, dueDate: null });
});
