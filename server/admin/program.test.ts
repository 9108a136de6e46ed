import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { CONSTRAINT_MESSAGES } from './errors';
import { createTestDeployment, runWithEnvironment } from './test/deployment';

const { adminUrl, database, drop, runCommand } = await createTestDeployment();
afterAll(drop);

const missingDatabaseUrl = database.url.replace('pos_temporary_', 'pos_missing_');

const COMMAND_NAMES = `migrate grant-access setup catalog load-catalog authorize list enable disable
  set-email unlock reset-pin credit correct ledger pay-commission reverse late charge-late
  export-sales reconcile notice announce deletions complete-deletion`.split(/\s+/);

it.each(COMMAND_NAMES)('prints the help of %s without a database', async (commandName) => {
  expect(await runWithEnvironment({}, commandName, '--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(`Usage: npm run admin -- ${commandName} `),
  });
});

describe('the connection', () => {
  it('prefers ADMIN_DATABASE_URL', async () => {
    const env = { ADMIN_DATABASE_URL: adminUrl, DATABASE_URL: missingDatabaseUrl };
    expect((await runWithEnvironment(env, 'list')).exitCode).toBe(0);
  });

  it('falls back to DATABASE_URL', async () => {
    const env = { ADMIN_DATABASE_URL: '', DATABASE_URL: database.url };
    expect((await runWithEnvironment(env, 'list')).exitCode).toBe(0);
  });

  it('names both settings if neither is set', async () => {
    const { stderr } = await runWithEnvironment({}, 'list');
    expect(stderr).toContain('set ADMIN_DATABASE_URL or DATABASE_URL');
  });

  it('explains a malformed URL', async () => {
    const env = { DATABASE_URL: 'postgres://panel:a#b@localhost/sales' };
    expect((await runWithEnvironment(env, 'list')).stderr).toContain('URL is malformed');
  });

  it('reports a failure to connect in one line', async () => {
    const { stderr } = await runWithEnvironment({ DATABASE_URL: missingDatabaseUrl }, 'list');
    expect(stderr).toMatch(/^error: cannot use the database: .* does not exist\n$/);
  });
});

describe('errors', () => {
  it.each([
    [['credt'], 'Did you mean credit?'],
    [['enable'], "missing required argument 'id'"],
    [['enable', 'ab-1'], 'A terminal ID is 6 to 20 letters or digits'],
    [['enable', 'nobody1'], "terminal 'NOBODY1' is not authorized"],
    [['ledger', 'nobody1'], "terminal 'NOBODY1' is not authorized"],
    [['charge-late', '42'], 'A sale ID is a UUID'],
    [['authorize', '--email', 'nobody'], 'the e-mail must be one address'],
    [['announce', ' ', 'Body'], 'the title must have 1 to 200 characters'],
    [['export-sales', '--from', '2027-02-30'], 'Give a calendar date as YYYY-MM-DD'],
    [['export-sales', '--from', '2027-02-02', '--to', '2027-02-01'], 'is after --to'],
    [['migrate'], "must connect as the database's owner"],
    [['grant-access', 'panel'], "must connect as the database's owner"],
  ])('%j fails with a plain message', async (args, message) => {
    expect(await runCommand(...args)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  it('has a message for every check constraint on the tables that commands write', async () => {
    const constraintNames = await database.queryValue(
      `select array_agg(conname::text) from pg_constraint where contype = 'c'
       and conrelid = any('{settings,operators,packages,notifications}'::regclass[])`,
    );
    expect(Object.keys(CONSTRAINT_MESSAGES)).toEqual(expect.arrayContaining(constraintNames));
  });

  it('reach the exit code and stderr of the process', async () => {
    const args = ['--import', 'tsx', 'server/admin/main.ts', 'unlock', 'NOBODY1'];
    const env = { ...process.env, ADMIN_DATABASE_URL: adminUrl };
    await expect(promisify(execFile)(process.execPath, args, { env })).rejects.toMatchObject({
      code: 1,
      stderr: "error: terminal 'NOBODY1' is not authorized\n",
    });
  });
});
