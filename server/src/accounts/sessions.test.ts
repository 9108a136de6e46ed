import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient, PIN } from '../../test/api-client';
import { startTestSystem } from '../../test/system';
import { openDatabase } from '../database/database';
import { deleteExpiredSessions } from './sessions';

const { api, url, createStore, database, stop } = await startTestSystem();
afterAll(stop);

const NEW_PIN = '8642';

function ageSession(store, column, interval) {
  return database.query(
    `update sessions set ${column} = ${column} - $2::interval where store_id = $1`,
    store.id,
    interval,
  );
}

const getBalanceStatus = async (client) => (await client.get('/v1/balance')).status;

it.each([
  ['created_at', '11 hours 59 minutes', 200],
  ['created_at', '12 hours', 401],
  ['last_active_at', '29 minutes', 200],
  ['last_active_at', '30 minutes', 401],
])('a session whose %s is %s ago gets %i', async (column, interval, expected) => {
  const store = await createStore();
  await ageSession(store, column, interval);
  expect(await getBalanceStatus(store)).toBe(expected);
});

it.each([
  ["the clerk's request", 200, (store) => store.get('/v1/catalog')],
  ['a status poll', 401, (store, sale) => store.getSale(sale)],
  ['a background request', 401, (store) => store.get('/v1/balance', { 'x-background': '1' })],
])(
  '%s in the middle of 40 idle minutes leads to %i',
  async (_description, expected, sendRequest) => {
    const store = await createStore();
    const sale = await store.completeSale();
    await ageSession(store, 'last_active_at', '20 minutes');
    await sendRequest(store, sale);
    await ageSession(store, 'last_active_at', '20 minutes');
    expect(await getBalanceStatus(store)).toBe(expected);
  },
);

it('signing out ends the session', async () => {
  const store = await createStore();
  await store.sendRequest('DELETE', '/v1/sessions/current');
  expect(await getBalanceStatus(store)).toBe(401);
});

it('the sweep deletes expired sessions only', async () => {
  const [expiredStore, activeStore] = [await createStore(), await createStore()];
  await ageSession(expiredStore, 'last_active_at', '30 minutes');
  const db = openDatabase({ connectionString: database.url });
  await deleteExpiredSessions(db);
  await db.destroy();
  const sessions = await database.query(
    'select store_id from sessions where store_id in ($1, $2)',
    expiredStore.id,
    activeStore.id,
  );
  expect(sessions).toEqual([{ store_id: activeStore.id }]);
});

it.each([
  ['pending', 'store_pending'],
  ['disabled', 'store_disabled'],
])('a store that becomes %s gets %s at its next request', async (status, expected) => {
  const store = await createStore();
  await database.query('select set_store_status($1, $2)', store.terminalId, status);
  expect((await store.sendSale()).body.code).toBe(expected);
});

describe('changing the PIN', () => {
  const changePin = (store) =>
    store.post('/v1/pin-changes', { current_pin: PIN, new_pin: NEW_PIN });

  it('keeps its own session, which then takes only the new PIN', async () => {
    const store = await createStore();
    await changePin(store);
    expect((await store.sendSale({ pin: PIN })).body.code).toBe('wrong_pin');
    expect((await store.sendSale({ pin: NEW_PIN })).status).toBe(201);
  });

  it('ends the other sessions', async () => {
    const store = await createStore();
    const { body: grant } = await api.post('/v1/sessions', {
      terminal_id: store.terminalId,
      pin: PIN,
    });
    await changePin(store);
    expect(await getBalanceStatus(createApiClient(url, grant.token))).toBe(401);
  });

  it('directly in the database ends every session', async () => {
    const store = await createStore();
    await database.query(`update stores set pin_hash = 'replaced' where id = $1`, store.id);
    expect(await getBalanceStatus(store)).toBe(401);
  });
});
