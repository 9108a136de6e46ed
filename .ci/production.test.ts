// Needs npm's registry, PostgreSQL's client programs, and a database server that may be restarted.
import { exec } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, queryDatabase } from '../dev/local-database';
import { startServerProcess } from '../dev/server-process';
import { createGatewayServer } from '../dev/stand-ins/gateway-server';
import { createRuleGateway } from '../dev/stand-ins/rule-gateway';
import { registerTestStore } from '../server/test/api-client';
import { createTestDatabase } from '../server/test/database';
import { SERVER_SECRET } from '../server/test/system';

const runCommand = promisify(exec);
const installDirectory = await mkdtemp(`${tmpdir()}/production-`);
const database = await createTestDatabase();
const gatewayServer = createGatewayServer(createRuleGateway());
const gatewayUrl = await gatewayServer.listen({ host: '127.0.0.1', port: 0 });

beforeAll(async () => {
  await runCommand(
    `git ls-files -z ':!dev' | xargs -0 cp --parents --target-directory ${installDirectory}`,
  );
  await runCommand('npm ci --omit=dev --workspace server', { cwd: installDirectory });
});
afterAll(() =>
  Promise.all([gatewayServer.close(), database.drop(), rm(installDirectory, { recursive: true })]),
);

async function startInstalledServer(databaseUrl) {
  const settings = { DATABASE_URL: databaseUrl, SERVER_SECRET, GATEWAY_URL: gatewayUrl };
  const server = await startServerProcess(
    settings,
    pathToFileURL(`${installDirectory}/server/main.ts`),
  );
  onTestFinished(() => server.stop());
  return server.url;
}

it('sells from an install without dev dependencies or dev/', async () => {
  const store = await registerTestStore(await startInstalledServer(database.url), database);
  expect((await store.completeSale()).status).toBe('confirmed');
});

it('keeps selling through two processes after PostgreSQL restarts', async () => {
  const store = await registerTestStore(await startInstalledServer(database.url), database);
  const clients = [store, store.connectTo(await startInstalledServer(database.url))];
  await runCommand(process.env.POSTGRES_RESTART_COMMAND);
  const sales = await Promise.all(clients.map((client) => client.completeSale()));
  expect(sales).toMatchObject([{ status: 'confirmed' }, { status: 'confirmed' }]);
});

it('restores a pg_dump backup with the same balance, history and guards', async () => {
  const store = await registerTestStore(await startInstalledServer(database.url), database);
  const sale = await store.completeSale();
  await store.completeSale({ target: '2225550000' });
  await database.query(
    `select pay_commission($1), reverse_transaction($2, 'Wrong number')`,
    store.terminalId,
    sale.id,
  );

  const restored = await createTemporaryDatabase();
  onTestFinished(restored.drop);
  await runCommand(
    `pg_dump --format=custom '${database.url}' | pg_restore --exit-on-error --dbname '${restored.url}'`,
  );
  const restoredStore = store.connectTo(await startInstalledServer(restored.url));

  expect(await restoredStore.getBalance()).toBe('101.10');
  for (const path of ['/v1/transactions', '/v1/statement', `/v1/transactions/${sale.id}/receipt`]) {
    expect((await restoredStore.get(path)).body).toEqual((await store.get(path)).body);
  }
  await expect(queryDatabase(restored.url, 'update balances set amount = 0')).rejects.toThrow(
    'ledger entry',
  );
  expect((await restoredStore.completeSale()).status).toBe('confirmed');
});
