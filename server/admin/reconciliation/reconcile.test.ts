import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestDeployment, splitTable } from '../test/deployment';
import { writeTemporaryFile } from '../test/temporary-file';

const { createSale, drop, runCommand } = await createTestDeployment();
afterAll(drop);

const buildRow = (sale, status = 'CONFIRMED', amount = '20.00') =>
  `${sale.clientRef},${amount},${status}`;

/** `tables` maps each title of the report to that table's rows. */
async function reconcileRows(rows, ...options) {
  const path = writeTemporaryFile(['client_ref,amount,status', ...rows].join('\n'));
  const result = await runCommand('reconcile', path, ...options);
  const [, ...sections] = result.stdout.split('\n\n').map(splitTable);
  const tables = Object.fromEntries(
    sections.map(([[title], , ...tableRows]) => [title.replace(':', ''), tableRows]),
  );
  const findKinds = (sale) =>
    Object.keys(tables).filter((title) => tables[title].flat().includes(sale.clientRef));
  return { ...result, tables, findKinds };
}

it.each([
  ['confirmed', ['CONFIRMED'], []],
  ['confirmed', ['REJECTED'], ['Charged but not delivered']],
  ['confirmed', [], ['Charged but not delivered']],
  ['confirmed', ['ACCEPTED'], ['Still pending']],
  ['confirmed', ['CONFIRMED', 'CONFIRMED'], ['Delivered more than once']],
  ['confirmed', ['REJECTED', 'CONFIRMED'], []],
  ['confirmed', ['CONFIRMED', 'REVERSED'], ['Charged but not delivered']],
  ['failed', ['CONFIRMED'], ['Delivered but refunded']],
  ['failed', ['CONFIRMED', 'CONFIRMED'], ['Delivered but refunded', 'Delivered more than once']],
  ['failed', ['REJECTED'], []],
  ['failed', [], []],
  ['late', ['CONFIRMED'], ['Delivered but refunded']],
  ['late_charged', ['CONFIRMED'], []],
  ['late_charged', [], ['Charged but not delivered']],
  ['reversed', ['CONFIRMED'], ['Delivered but refunded']],
  ['reversed', ['CONFIRMED', 'REVERSED'], []],
  ['reversed', [], []],
  ['pending', ['CONFIRMED'], ['Still pending']],
  ['pending', [], []],
])('lists a %s sale with the rows %j under %j', async (status, fileStatuses, expectedKinds) => {
  const sale = await createSale({ status, soldAt: '2024-01-07T18:00:00Z' });
  const rows = fileStatuses.map((fileStatus) => buildRow(sale, fileStatus));
  const report = await reconcileRows(rows, '--from', '2024-01-07', '--to', '2024-01-07');
  expect(report.exitCode).toBe(0);
  expect(report.findKinds(sale)).toEqual(expectedKinds);
});

it('lists a different amount with both sides', async () => {
  const sale = await createSale({ amount: '20.00', soldAt: '2024-02-08T02:30:00Z' });
  const { tables } = await reconcileRows([buildRow(sale, 'CONFIRMED', '20.01')]);
  expect(tables['Different amount'].map((row) => row.join('|'))).toEqual([
    `2|${sale.clientRef}|delivered|20.01|confirmed|20.00|${sale.terminalId}|2024-02-07 20:30:00|${sale.id}`,
  ]);
});

it('totals each kind', async () => {
  const createDatedSale = (status, amount) =>
    createSale({ status, amount, soldAt: '2024-03-07T18:00:00Z' });
  await createDatedSale('confirmed', '40.00');
  const matchedSale = await createDatedSale('confirmed', '20.00');
  const { tables } = await reconcileRows([
    buildRow(matchedSale),
    buildRow(matchedSale),
    buildRow(await createDatedSale('failed', '10.10'), 'CONFIRMED', '10.10'),
    buildRow(await createDatedSale('reversed', '10.20'), 'CONFIRMED', '10.20'),
    buildRow(await createDatedSale('confirmed', '30.00'), 'CONFIRMED', '3'),
    buildRow({ clientRef: randomUUID() }, 'CONFIRMED', '5'),
    buildRow({ clientRef: 'OP-1' }, 'CONFIRMED', '"1,000"'),
  ]);
  expect(tables['Totals in MXN']).toEqual([
    ['Delivered but refunded', '2', '20.30', '20.30'],
    ['Charged but not delivered', '1', '0.00', '40.00'],
    ['Different amount', '1', '3.00', '30.00'],
    ['Unknown to us', '2', '1005.00', '0.00'],
    ['Delivered more than once', '1', '20.00', '20.00'],
    ['Still pending', '0', '0.00', '0.00'],
    ['In agreement', '1', '20.00', '20.00'],
  ]);
});

describe('the period', () => {
  it('defaults to the whole local days of the sales in the file', async () => {
    const listedSale = await createSale({ soldAt: '2024-04-07T18:00:00Z' });
    const sameDaySale = await createSale({ soldAt: '2024-04-08T05:59:59Z' });
    const nextDaySale = await createSale({ soldAt: '2024-04-08T06:00:00Z' });
    const { findKinds } = await reconcileRows([buildRow(listedSale)]);
    expect(findKinds(sameDaySale)).toEqual(['Charged but not delivered']);
    expect(findKinds(nextDaySale)).toEqual([]);
  });

  it('is not widened by a late sale of an earlier day', async () => {
    const { stdout } = await reconcileRows([
      buildRow(await createSale({ status: 'late', soldAt: '2024-05-06T18:00:00Z' })),
      buildRow(await createSale({ soldAt: '2024-05-07T18:00:00Z' })),
    ]);
    expect(stdout).toContain('Period: 2024-05-07 to 2024-05-07');
  });

  it('takes one end from an option and the other from the file', async () => {
    const sale = await createSale({ soldAt: '2024-06-07T18:00:00Z' });
    const { stdout } = await reconcileRows([buildRow(sale)], '--from', '2024-06-01');
    expect(stdout).toContain('Period: 2024-06-01 to 2024-06-07');
  });

  it('does not limit which rows of the file are compared', async () => {
    const sale = await createSale({ status: 'failed', soldAt: '2024-07-07T18:00:00Z' });
    const options = ['--from', '2024-07-01', '--to', '2024-07-01'];
    const { findKinds } = await reconcileRows([buildRow(sale)], ...options);
    expect(findKinds(sale)).toEqual(['Delivered but refunded']);
  });

  it('is reported as none if the file names no sale of ours', async () => {
    expect((await reconcileRows([])).stdout).toContain('Period: none');
  });
});

describe('the file', () => {
  it('may be the example', async () => {
    const { stdout } = await runCommand('reconcile', 'docs/examples/settlement.csv');
    expect(splitTable(stdout)).toContainEqual(['Unknown to us', '4', '1454.90', '0.00']);
  });

  it('counts every row as delivered if it has no status column', async () => {
    const sale = await createSale({ status: 'failed' });
    const path = writeTemporaryFile(`client_ref,amount\n${sale.clientRef},20`);
    expect((await runCommand('reconcile', path)).stdout).toContain('Delivered but refunded:');
  });

  it('may spell a reference in capitals and without dashes', async () => {
    const sale = await createSale({ status: 'failed' });
    const clientRef = sale.clientRef.toUpperCase().replaceAll('-', '');
    const { findKinds } = await reconcileRows([buildRow({ clientRef })]);
    expect(findKinds(sale)).toEqual(['Delivered but refunded']);
  });

  it('is listed in full if it spans several batches', async () => {
    const rows = Array.from({ length: 2500 }, () => buildRow({ clientRef: randomUUID() }));
    const { tables, stderr } = await reconcileRows(rows);
    expect(tables['Unknown to us']).toHaveLength(2500);
    expect(stderr).toContain('Rows read: 2500');
  });

  it.each([
    [',20,CONFIRMED', 'client_ref is missing'],
    ['OP-2,,CONFIRMED', 'amount is missing'],
    ['OP-2,10.000,CONFIRMED', "amount '10.000' is ambiguous"],
    ['OP-2,20,HELD', "status 'HELD' must be one of: delivered, failed, reversed, pending"],
  ])('is refused for the row %s', async (row, message) => {
    expect(await reconcileRows(['OP-1,,REJECTED', row])).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(`error: line 3: ${message}`),
    });
  });
});
