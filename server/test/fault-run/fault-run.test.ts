// The long run: FAULT_RUN_SALES=100000 FAULT_RUN_SEED=7 npx vitest run fault-run -t 'no money'
import { expect, it } from 'vitest';
import { ADMIN_ACTIONS } from './administrator';
import { CLIENT_FAULTS } from './clients';
import { executeFaultRun } from './fault-run';
import { GATEWAY_FAULTS } from './faulty-gateway';
import { OUTAGES } from './outages';
import { createPooledDatabase } from './pooled-database';

const seed = process.env.FAULT_RUN_SEED ?? '1';
const saleCount = Number(process.env.FAULT_RUN_SALES ?? 2000);
const timeout = 180_000 + saleCount * 50;

const EXPECTED_EVENTS = [
  ...OUTAGES.map((outage) => `outage.${outage}`),
  ...GATEWAY_FAULTS.map((fault) => `gateway.${fault}`),
  ...CLIENT_FAULTS.map((fault) => `client.${fault}`),
  'client.retry',
  'client.insufficientBalance',
  ...ADMIN_ACTIONS.map((action) => `admin.${action}`),
];

async function printReport(database, eventCounts) {
  const outcomes = await database.query(`
    select concat_ws('.', 'sale', status, failure_code) as name, count(*) from transactions group by name
    union all
    select 'sale.lateConfirmation', count(*) from late_confirmations
    order by name`);
  const events = EXPECTED_EVENTS.map((name) => ({ name, count: eventCounts[name] ?? 0 }));
  const lines = [...outcomes, ...events].map(
    ({ name, count }) => `${String(count).padStart(8)}  ${name}`,
  );
  console.info([`Fault run with seed ${seed}`, ...lines].join('\n'));
}

it('loses no money under every kind of fault', { timeout }, async () => {
  const database = await createPooledDatabase();

  const { violations, eventCounts } = await executeFaultRun(database, { seed, saleCount });

  await printReport(database, eventCounts);
  expect(violations).toEqual({});
  const missingEvents = EXPECTED_EVENTS.filter((name) => !eventCounts[name]);
  expect(missingEvents).toEqual([]);
});

it('reports the missing refunds when the refund trigger is dropped', { timeout }, async () => {
  const database = await createPooledDatabase();
  await database.query('drop trigger post_refund on transactions');

  const { violations } = await executeFaultRun(database, { seed, saleCount: 100 });

  expect(violations).toHaveProperty('chargedButNotDelivered');
  expect(violations).toHaveProperty('totalsDifferFromJournal');
});
