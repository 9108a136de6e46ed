import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../dev/local-database';
import { startServerProcess } from '../dev/server-process';
import { createGatewayServer } from '../dev/stand-ins/gateway-server';
import { createApiClient, registerTestStore } from './test/api-client';
import { createTestDatabase } from './test/database';
import { startDatabaseProxy } from './test/loopback-servers';
import { runInParallel } from './test/parallel';
import { createScriptedGateway, HANG } from './test/scripted-gateway';
import { sendCallback, SERVER_SECRET } from './test/system';

const database = await createTestDatabase();
const gateway = createScriptedGateway();
const gatewayServer = createGatewayServer(gateway);
const gatewayUrl = await gatewayServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => Promise.all([gatewayServer.close(), database.drop()]));

async function startServer(settings) {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SERVER_SECRET,
    GATEWAY_URL: gatewayUrl,
    ...settings,
  });
  onTestFinished(() => server.stop());
  return server;
}

async function startServerWithStore(settings) {
  const server = await startServer(settings);
  return { server, store: await registerTestStore(server.url, database, { balance: '100.00' }) };
}

async function restartServer(store) {
  return store.connectTo((await startServer()).url);
}

/** Blocks every write to `table` until `release` is called. */
async function lockTable(table) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`begin; lock table ${table} in share mode`);
  const findBlocked = (column) =>
    database.query(
      `select ${column} from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  return {
    waitForBlockedWrite: () => expect.poll(() => findBlocked('pid')).not.toEqual([]),
    abortBlockedWrite: () => findBlocked('pg_terminate_backend(pid, 5000)'),
    release: () => client.end(),
  };
}

describe('start-up', () => {
  it('stops with a message that names a bad setting', async () => {
    await expect(startServer({ SERVER_SECRET: 'short' })).rejects.toThrow(
      'exit code 1: SERVER_SECRET must',
    );
  });

  it('lets three processes migrate one empty database', async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);
    const servers = await runInParallel(3, () => startServer({ DATABASE_URL: emptyDatabase.url }));
    const responses = await Promise.all(
      servers.map(({ url }) => createApiClient(url).get('/health')),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it('leaves metrics, callbacks and the assistant off by default', async () => {
    const { server, store } = await startServerWithStore();
    const responses = [
      await store.get('/metrics'),
      await sendCallback(server.url, { client_ref: crypto.randomUUID(), status: 'REJECTED' }),
      await store.post('/v1/assistant/messages', { text: 'Hello' }),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual([
      'not_found',
      'invalid_signature',
      'assistant_unavailable',
    ]);
  });
});

describe('when the server is killed', () => {
  async function killDuringInsert() {
    const { server, store } = await startServerWithStore();
    const request = store.buildSaleRequest();
    const lock = await lockTable('balances');
    store.sendSale(request).catch(() => undefined);
    await lock.waitForBlockedWrite();
    await server.stop();
    return { store, request, lock };
  }

  it('before the commit, nothing is charged and a retry sells once', async () => {
    const { store: oldStore, request, lock } = await killDuringInsert();
    await lock.abortBlockedWrite();
    await lock.release();

    const store = await restartServer(oldStore);
    expect(await store.getBalance()).toBe('100.00');
    await store.completeSale(request);
    expect(gateway.getSubmissions(request.client_ref)).toHaveLength(1);
  });

  it('between the commit and the gateway call, the sale is refunded at its deadline', async () => {
    const { store: oldStore, request, lock } = await killDuringInsert();
    await lock.release();

    const store = await restartServer(oldStore);
    const [sale] = await store.listSales();
    await database.ageSale(sale.id, '10 minutes');
    await store.waitForOutcome(sale);
    expect(await store.getBalance()).toBe('100.00');
    expect(gateway.getSubmissions(request.client_ref)).toEqual([]);
  });

  it.each([
    ['has delivered', 'CONFIRMED', '80.00'],
    ['stays silent', HANG, '100.00'],
  ])(
    'during a call to a gateway that %s, the sale settles once',
    async (_description, status, expectedBalance) => {
      const { server, store: oldStore } = await startServerWithStore();
      const request = oldStore.buildSaleRequest();
      gateway.setReplies(request.target, { submit: HANG, status });
      const { body: sale } = await oldStore.sendSale(request);
      await expect.poll(() => gateway.getSubmissions(sale.client_ref)).toHaveLength(1);
      await server.stop();

      await database.ageSale(sale.id, '10 minutes');
      const store = await restartServer(oldStore);
      expect((await store.waitForOutcome(sale)).status).not.toBe('pending');
      expect(await store.getBalance()).toBe(expectedBalance);
      expect(gateway.getSubmissions(sale.client_ref)).toHaveLength(1);
    },
  );

  it('between the reply and the settlement, a status check confirms the sale', async () => {
    const { server, store: oldStore } = await startServerWithStore();
    const lock = await lockTable('receipts');
    const { body: sale } = await oldStore.sendSale();
    await lock.waitForBlockedWrite();
    await server.stop();
    await lock.abortBlockedWrite();
    await lock.release();

    const store = await restartServer(oldStore);
    await store.waitForOutcome(sale);
    expect((await store.getReceipt(sale)).status).toBe('confirmed');
  });
});

it('settles a sale in progress before it exits on SIGTERM', async () => {
  const { server, store } = await startServerWithStore();
  const request = store.buildSaleRequest();
  gateway.setReplies(request.target, { submit: () => sleep(1000, 'CONFIRMED') });
  const { body: sale } = await store.sendSale(request);

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await database.queryValue('select status from transactions where id = $1', sale.id)).toBe(
    'confirmed',
  );
});

it('reports an outcome through a process that did not settle it', async () => {
  const { store } = await startServerWithStore();
  const storeOnOtherProcess = store.connectTo((await startServer()).url);
  const request = store.buildSaleRequest();
  gateway.setReplies(request.target, { submit: () => sleep(300, 'CONFIRMED') });
  const { body: sale } = await store.sendSale(request);
  expect((await storeOnOtherProcess.waitForOutcome(sale)).status).toBe('confirmed');
});

describe('a sale gets a retryable error, and its retry succeeds', () => {
  it('when the database takes over five seconds', async () => {
    const { store } = await startServerWithStore();
    const request = store.buildSaleRequest();
    const lock = await lockTable('balances');
    expect((await store.sendSale(request)).body.code).toBe('service_unavailable');
    await lock.release();
    expect((await store.completeSale(request)).status).toBe('confirmed');
  });

  it.each(['down', 'unresponsive'])('when the database is %s', async (state) => {
    const proxy = await startDatabaseProxy(database.url);
    const { store } = await startServerWithStore({ DATABASE_URL: proxy.url });
    const request = store.buildSaleRequest();
    proxy.setState(state);
    expect((await store.sendSale(request)).body.code).toBe('service_unavailable');
    proxy.setState('up');
    expect((await store.completeSale(request)).status).toBe('confirmed');
  });
});

it('completes a sale while 300 gateway calls hang', async () => {
  const server = await startServer();
  const store = await registerTestStore(server.url, database, { balance: '10000.00' });
  gateway.setReplies('2220009999', { submit: HANG });
  await runInParallel(300, () => store.sendSale({ target: '2220009999' }));
  expect((await store.completeSale()).status).toBe('confirmed');
});

it('reads a bounded number of rows per sale, with plans made on empty tables', async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(emptyDatabase.drop);
  const server = await startServer({ DATABASE_URL: emptyDatabase.url });
  const store = await registerTestStore(server.url, emptyDatabase, { balance: '10000.00' });
  for (let saleCount = 0; saleCount < 200; saleCount += 1) await store.sendSale();
  await server.stop('SIGTERM');

  const sumStatistic = (expression) =>
    emptyDatabase.queryValue(
      `select sum(${expression})::int from pg_stat_user_tables where relname = 'transactions'`,
    );
  await expect.poll(() => sumStatistic('n_tup_upd')).toBe(200);
  expect(await sumStatistic('seq_tup_read + idx_tup_fetch')).toBeLessThan(200 * 5);
});
