import { once } from 'node:events';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { url, createStore, database, stop } = await startTestSystem();
afterAll(stop);

function insertNotification({ storeId = null, title = 'Title', body = 'Body', kind = 'notice' }) {
  onTestFinished(() => database.query('delete from notifications'));
  return database.queryValue(
    'insert into notifications (store_id, title, body, kind) values ($1, $2, $3, $4) returning id',
    storeId,
    title,
    body,
    kind,
  );
}

const listNotifications = async (store) => (await store.get('/v1/notifications')).body;

async function openChannel(token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/v1/push`);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { closeCode, getEvents: (type) => events.filter((event) => event.type === type) };
}

describe('the list', () => {
  it('keeps read_at per store', async () => {
    const [store, otherStore] = await runInParallel(2, () => createStore());
    await store.post(`/v1/notifications/${await insertNotification({})}/read`);
    expect(await listNotifications(store)).toMatchObject({
      unread_count: 0,
      items: [{ read_at: expect.any(String) }],
    });
    expect(await listNotifications(otherStore)).toMatchObject({
      unread_count: 1,
      items: [{ read_at: null }],
    });
  });

  it("hides another store's notice", async () => {
    const [store, otherStore] = await runInParallel(2, () => createStore());
    const id = await insertNotification({ storeId: otherStore.id });
    expect((await listNotifications(store)).items).toEqual([]);
    expect((await store.post(`/v1/notifications/${id}/read`)).status).toBe(404);
  });

  it('marks everything as read in one request', async () => {
    const store = await createStore();
    await runInParallel(3, () => insertNotification({}));
    await store.post('/v1/notifications/read');
    expect((await listNotifications(store)).unread_count).toBe(0);
  });

  it('names the latest announcement', async () => {
    const store = await createStore();
    await insertNotification({ kind: 'announcement', title: 'Older' });
    await insertNotification({ kind: 'announcement', title: 'Newer' });
    await insertNotification({ kind: 'notice' });
    expect((await listNotifications(store)).latest_announcement.title).toBe('Newer');
  });
});

describe('the push channel', () => {
  it('delivers a notice that is too long for NOTIFY', async () => {
    const channel = await openChannel((await createStore()).token);
    const id = await insertNotification({ body: 'ñ'.repeat(10_000) });
    await expect
      .poll(() => channel.getEvents('notification'))
      .toMatchObject([{ notification_id: id, title: 'Title' }]);
  });

  it("does not deliver another store's notice", async () => {
    const [store, otherStore] = await runInParallel(2, () => createStore());
    const channel = await openChannel(store.token);
    await insertNotification({ storeId: otherStore.id, title: 'Theirs' });
    await insertNotification({ storeId: store.id, title: 'Ours' });
    await expect.poll(() => channel.getEvents('notification')).toMatchObject([{ title: 'Ours' }]);
  });

  it('announces a credit but not a sale', async () => {
    const store = await createStore();
    const channel = await openChannel(store.token);
    await store.completeSale();
    await database.query(`select credit_balance($1, 50, 'DEPOSIT-1')`, store.terminalId);
    await expect.poll(() => channel.getEvents('balance')).toHaveLength(1);
  });

  it("records the device's registration", async () => {
    const store = await createStore();
    await openChannel(store.token);
    expect(
      await database.queryValue(
        'select push_registered_at from devices where store_id = $1',
        store.id,
      ),
    ).toBeInstanceOf(Date);
  });

  it('tells phones to refetch after its database connection was lost', async () => {
    const channel = await openChannel((await createStore()).token);
    await database.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query = 'listen store_events'`,
    );
    await expect.poll(() => channel.getEvents('ready')).toHaveLength(2);
  });

  it('refuses an unknown token', async () => {
    expect(await (await openChannel('unknown')).closeCode).toBe(4401);
  });

  it.each([
    ['signs out', (store) => store.sendRequest('DELETE', '/v1/sessions/current')],
    [
      'is disabled',
      (store) => database.query(`select set_store_status($1, 'disabled')`, store.terminalId),
    ],
    ['has its PIN reset', (store) => database.query('select reset_pin($1)', store.terminalId)],
  ])('closes when the store %s', async (_description, endAccess) => {
    const store = await createStore();
    const channel = await openChannel(store.token);
    await endAccess(store);
    expect(await channel.closeCode).toBe(4401);
  });
});
