import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, it } from 'vitest';
import { createTestDeployment } from './test/deployment';
import { writeTemporaryFile } from './test/temporary-file';

const { createSale, database, drop, runCommand } = await createTestDeployment();
afterAll(drop);

const exportSales = async (...args) =>
  parse((await runCommand('export-sales', ...args)).stdout, { bom: true, columns: true });

it("exports only the given terminal's sales", async () => {
  const sale = await createSale();
  await createSale();
  expect(await exportSales('--terminal', sale.terminalId)).toMatchObject([
    { sale_id: sale.id, client_ref: sale.clientRef, amount: '20.00', commission: '1.10' },
  ]);
});

it('filters by local dates, both included', async () => {
  for (const time of ['07T05:59:59', '08T05:59:59', '07T06:00:00', '08T06:00:00']) {
    await createSale({ soldAt: `2024-01-${time}Z` });
  }
  expect(await exportSales('--from', '2024-01-07', '--to', '2024-01-07')).toMatchObject([
    { sold_at: '2024-01-07 00:00:00' },
    { sold_at: '2024-01-07 23:59:59' },
  ]);
});

it('shows a reversed sale with its reason and no commission', async () => {
  const { terminalId } = await createSale({ status: 'reversed' });
  expect(await exportSales('--terminal', terminalId)).toMatchObject([
    { status: 'reversed', reason: 'Wrong number', commission: '0.00' },
  ]);
});

it('shows that a failed sale was charged late', async () => {
  const { terminalId } = await createSale({ status: 'late_charged' });
  expect(await exportSales('--terminal', terminalId)).toMatchObject([
    { status: 'failed', late_charged_at: expect.stringMatching(/^\d{4}-/) },
  ]);
});

it("keeps users' text from being evaluated by a spreadsheet or a terminal", async () => {
  const { terminalId } = await createSale({ target: '0012345678' });
  const statement = 'update stores set name = $2 where terminal_id = $1';
  await database.query(statement, terminalId, '=1+1, "Sur"\u001b');
  expect(await exportSales('--terminal', terminalId)).toMatchObject([
    { store_name: `'=1+1, "Sur"\ufffd`, target: `'0012345678` },
  ]);
});

it('writes to the --output file', async () => {
  const sale = await createSale();
  const path = writeTemporaryFile('');
  await runCommand('export-sales', '--output', path);
  expect(readFileSync(path, 'utf8')).toContain(sale.id);
});
