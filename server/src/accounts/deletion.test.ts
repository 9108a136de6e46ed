import { afterAll, expect, it } from 'vitest';
import { PIN, WRONG_PIN } from '../../test/api-client';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { createStore, database, mailbox, getMailTo, logLines, stop } = await startTestSystem();
afterAll(stop);

const requestDeletion = (store, pin = PIN) => store.post('/v1/deletion-requests', { pin });

const getAdminMail = (store) =>
  getMailTo('admin@distributor.example').filter(({ subject }) =>
    subject.includes(store.terminalId),
  );

const countRows = (table, store) =>
  database.queryValue(`select count(*)::int from ${table} where store_id = $1`, store.id);

async function createDeletedStore() {
  const store = await createStore({ email: 'owner@store.example' });
  await store.completeSale();
  await store.post('/v1/assistant/messages', { text: 'How do I print a receipt?' });
  await requestDeletion(store);
  await database.query('select complete_deletion($1)', store.terminalId);
  return store;
}

it('needs the PIN', async () => {
  expect((await requestDeletion(await createStore(), WRONG_PIN)).body.code).toBe('wrong_pin');
});

it('keeps one request open at a time', async () => {
  const store = await createStore();
  await runInParallel(3, () => requestDeletion(store));
  expect(await countRows('admin_open_deletion_requests', store)).toBe(1);
});

it('mails the administrator, and tries again after a failure', async () => {
  const store = await createStore();
  mailbox.isRefusing = true;
  await requestDeletion(store);
  await expect.poll(() => logLines.join()).toContain('mailbox unavailable');

  mailbox.isRefusing = false;
  await database.query(
    'update deletion_requests set mail_due_at = now() where mail_due_at is not null',
  );
  await expect.poll(() => getAdminMail(store)).toHaveLength(1);
});

it('disables the store and erases its name, contacts and PIN', async () => {
  const store = await createDeletedStore();
  const rows = await database.query(
    'select status, name, contact_phone, email, pin_hash from stores where id = $1',
    store.id,
  );
  expect(rows).toEqual([
    { status: 'disabled', name: null, contact_phone: null, email: null, pin_hash: null },
  ]);
});

it.each([
  ['sessions', 0],
  ['devices', 0],
  ['assistant_messages', 0],
  ['transactions', 1],
  ['ledger_entries', 2],
])('leaves in %s %i rows', async (table, expected) => {
  expect(await countRows(table, await createDeletedStore())).toBe(expected);
});
