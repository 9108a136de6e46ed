import { stringify } from 'csv-stringify/sync';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestDeployment, splitTable } from '../test/deployment';
import { writeTemporaryFile } from '../test/temporary-file';

const { database, drop, runCommand } = await createTestDeployment();
afterAll(drop);
beforeEach(async () => {
  await database.query('delete from packages; delete from operators');
});

const OPERATOR = { kind: 'mobile', code: 'SOL', name: 'Sol', min_amount: 10, max_amount: 500 };
const PACKAGE = {
  kind: 'package',
  code: 'DAY',
  name: 'Sol Day',
  operator_code: 'SOL',
  validity_days: 1,
  price: 15,
};

function loadRows(...rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return runCommand('load-catalog', writeTemporaryFile(stringify(rows, { header: true, columns })));
}

const getOperators = () =>
  database.query('select *, preset_amounts::text as preset_amounts from operators');
const getPackages = () => database.query('select * from packages');

it('loads and shows the example', async () => {
  await runCommand('load-catalog', 'docs/examples/catalog.csv');
  const lines = splitTable((await runCommand('catalog')).stdout).map((row) => row.join('|'));
  expect(lines).toEqual(
    expect.arrayContaining([
      'AURA|Aura|mobile|yes|10.00|500.00|5.5%|no|20.00 30.00 50.00 100.00 150.00 200.00',
      'GAS|Gas Fogón|biller|yes|50.00|5000.00|1%|no',
      'AURA|AURA-WEEK|Aura Week|yes|50.00|7|2 GB, unlimited minutes',
    ]),
  );
});

it('updates by code, and keeps the IDs', async () => {
  await loadRows(OPERATOR, PACKAGE);
  const [[operator], [storedPackage]] = [await getOperators(), await getPackages()];
  await loadRows({ ...OPERATOR, name: 'Sol Móvil' }, { ...PACKAGE, price: 18 });
  expect(await getOperators()).toEqual([{ ...operator, name: 'Sol Móvil' }]);
  expect(await getPackages()).toEqual([{ ...storedPackage, price: '18.00' }]);
});

it('keeps the value of a column that the file lacks', async () => {
  await loadRows({ ...OPERATOR, commission_rate: '5%', active: 'no' });
  await loadRows(OPERATOR);
  expect(await getOperators()).toMatchObject([{ commission_rate: '0.05', active: false }]);
});

it('accepts a package above its operator', async () => {
  await loadRows(PACKAGE, OPERATOR);
  expect(await getPackages()).toHaveLength(1);
});

it('accepts a package of an operator that is only in the database', async () => {
  await loadRows(OPERATOR);
  await loadRows(PACKAGE);
  expect(await getPackages()).toHaveLength(1);
});

it('warns of an unknown column', async () => {
  const { stderr } = await loadRows({ ...OPERATOR, comission: '5%' });
  expect(stderr).toBe("warning: ignored the unknown column 'comission'\n");
});

it.each([
  ['kind', 'Biller', 'biller'],
  ['name', 'Sol\u00a0del\nSur', 'Sol del Sur'],
  ['min_amount', '0,00', '0.00'],
  ['max_amount', '$1,500.50', '1500.50'],
  ['preset_amounts', '20, 50, 100', '{20.00,50.00,100.00}'],
  ['preset_amounts', '20,50|100', '{20.50,100.00}'],
  ['preset_amounts', '', '{}'],
  ['commission_rate', '5,5 %', '0.055'],
  ['commission_rate', '0,055', '0.055'],
  ['supports_lookup', 'TRUE', true],
  ['active', '', true],
])('reads %s %j as %j', async (column, text, expectedValue) => {
  await loadRows({ ...OPERATOR, [column]: text });
  expect(await getOperators()).toMatchObject([{ [column]: expectedValue }]);
});

const OTHER_OPERATOR = { ...OPERATOR, code: 'LUNA' };

it.each([
  ["code 'sol' is also on line 2", { ...OPERATOR, code: 'sol' }],
  ['code must be up to 64 letters', { ...OPERATOR, code: 'LUNA CEL' }],
  ["kind 'bank' must be one of: mobile, biller, package", { ...OTHER_OPERATOR, kind: 'bank' }],
  ['name is missing', { ...OTHER_OPERATOR, name: '' }],
  ['name has a control character', { ...OTHER_OPERATOR, name: '\u001b[32mLuna' }],
  ['min_amount must not exceed max_amount', { ...OTHER_OPERATOR, min_amount: 600 }],
  ["max_amount '5.000' is ambiguous", { ...OTHER_OPERATOR, max_amount: '5.000' }],
  ["preset_amounts '20,50' is ambiguous", { ...OTHER_OPERATOR, preset_amounts: '20,50' }],
  ['preset amount 900.00 is outside', { ...OTHER_OPERATOR, preset_amounts: '20 900' }],
  ["commission_rate '1' must be a percentage", { ...OTHER_OPERATOR, commission_rate: '1' }],
  ['commission_rate must be from 0% to 100%', { ...OTHER_OPERATOR, commission_rate: '120%' }],
  ['price must be blank in a mobile row', { ...OTHER_OPERATOR, price: 15 }],
  ["operator_code 'LUNA' is not a mobile operator", { ...PACKAGE, operator_code: 'LUNA' }],
  ["validity_days '1.5' must be a whole number", { ...PACKAGE, validity_days: 1.5 }],
])('changes nothing and names the line: %s', async (message, invalidRow) => {
  expect((await loadRows(OPERATOR, invalidRow)).stderr).toContain(`error: line 3: ${message}`);
  expect(await getOperators()).toEqual([]);
});

it.each([
  { ...OPERATOR, code: 'sol' },
  { ...PACKAGE, code: 'day' },
])('refuses the code $code, which is stored in capitals', async (row) => {
  await loadRows(OPERATOR, PACKAGE);
  expect((await loadRows(row)).stderr).toContain(`is spelled '${row.code.toUpperCase()}'`);
});
