import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../server/test/database';
import { startDatabaseProxy } from '../server/test/loopback-servers';
import { getDatabaseUrl } from './local-database';
import { startServerProcess } from './server-process';

const startDevEntry = (databaseUrl) =>
  startServerProcess({ DATABASE_URL: databaseUrl }, new URL('main.ts', import.meta.url));

it('refuses a database whose deployment it did not seed', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await expect(startDevEntry(database.url)).rejects.toThrow('did not seed');
});

it('says what to set and how to create a role when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  proxy.setState('down');
  await expect(startDevEntry(proxy.url)).rejects.toThrow(/set DATABASE_URL.*createuser/s);
});
