import { afterAll, expect, it } from 'vitest';
import { startTestSystem } from '../../test/system';

const { createStore, database, sendScriptedSale, stop } = await startTestSystem();
afterAll(stop);

const store = await createStore({ balance: '100.00' });
const confirmed = await store.completeSale();
const pending = await sendScriptedSale(store, { submit: 'ACCEPTED' });
const failed = await store.waitForOutcome(await sendScriptedSale(store, { submit: 'REJECTED' }));

const buildEntryInsert = (values) =>
  `insert into ledger_entries (store_id, kind, amount, reference, transaction_id)
   values ('${store.id}', ${values})`;

const buildStatusUpdate = (sale, status) =>
  `update transactions set status = '${status}' where id = '${sale.id}'`;

it.each([
  ['a direct change of a balance', 'update balances set amount = amount + 1', 'PT403'],
  ['the deletion of a balance', 'delete from balances', 'PT403'],
  ['a change of the ledger', 'update ledger_entries set amount = 1', 'PT403'],
  ['a deletion from the ledger', 'delete from ledger_entries', 'PT403'],
  ['the truncation of the ledger', 'truncate ledger_entries', 'PT403'],
  ['a negative credit', buildEntryInsert(`'credit', -1, 'R', null`), 'PT403'],
  ['a NaN credit', buildEntryInsert(`'credit', 'NaN', 'R', null`), '23514'],
  ['a third decimal', buildEntryInsert(`'credit', 1.005, 'R', null`), '23514'],
  ['an unearned commission', buildEntryInsert(`'commission', 1.11, null, null`), 'PT403'],
  ['an overdraft', buildEntryInsert(`'correction', -60.01, 'R', null`), 'PT402'],
  [
    'a refund of a confirmed sale',
    buildEntryInsert(`'refund', 20, null, '${confirmed.id}'`),
    'PT403',
  ],
  [
    'a duplicate entry under ON CONFLICT',
    `${buildEntryInsert(`'credit', 1, '${store.terminalId}', null`)} on conflict do nothing`,
    'PT409',
  ],
  ["a change of a sale's amount", 'update transactions set amount = 10', 'PT403'],
  ['a direct change of a commission', 'update commission_totals set earned = 5000', 'PT403'],
  ['the deletion of a sale', 'delete from transactions', 'PT403'],
  ['failed to confirmed', buildStatusUpdate(failed, 'confirmed'), 'PT403'],
  ['failed to failed', buildStatusUpdate(failed, 'failed'), 'PT403'],
  ['confirmed to failed', buildStatusUpdate(confirmed, 'failed'), 'PT403'],
  ['confirmed to pending', buildStatusUpdate(confirmed, 'pending'), 'PT403'],
  ['pending to reversed', buildStatusUpdate(pending, 'reversed'), 'PT403'],
  ['a third decimal in a price', 'update packages set price = 9.999', '23514'],
  ['a NaN commission rate', `update operators set commission_rate = 'NaN'`, '23514'],
  ['a change of currency', `update settings set currency = 'USD'`, 'PT403'],
  ['a time zone abbreviation', `update settings set time_zone = 'CST'`, 'PT400'],
])("refuses %s from the database's owner", async (_description, statement, code) => {
  await expect(database.query(statement)).rejects.toMatchObject({ code });
  expect(await store.getBalance()).toBe('60.00');
});
