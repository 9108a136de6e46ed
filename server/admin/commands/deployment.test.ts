import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, queryDatabase } from '../../../dev/local-database';
import { createTestDeployment, runWithEnvironment, splitTable } from '../test/deployment';

const { adminUrl, database, drop, runCommand } = await createTestDeployment({ hasCatalog: false });
afterAll(drop);

describe('an empty database', () => {
  async function createEnvironment() {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);
    return { DATABASE_URL: emptyDatabase.url };
  }

  it('is reported as not migrated', async () => {
    const env = await createEnvironment();
    expect((await runWithEnvironment(env, 'list')).stderr).toContain('is not migrated');
    expect((await runWithEnvironment(env, 'authorize')).stderr).toContain('is not migrated');
  });

  it('is usable after migrate', async () => {
    const env = await createEnvironment();
    await runWithEnvironment(env, 'migrate');
    expect((await runWithEnvironment(env, 'list')).stdout).toBe('No stores.\n');
  });
});

it('grant-access gives a role the admin interface', async () => {
  const [{ current_user: roleName }] = await queryDatabase(adminUrl, 'select current_user');
  await database.query(`revoke all on admin_stores from ${roleName}`);
  expect((await runCommand('list')).stderr).toContain('permission denied');

  await runWithEnvironment({ DATABASE_URL: database.url }, 'grant-access', roleName);
  expect((await runCommand('list')).exitCode).toBe(0);
});

describe('setup', () => {
  const REQUIRED = ['--locale', 'es_mx', '--currency', 'mxn', '--time-zone', 'America/Mexico_City'];
  const runSetup = async (...args) =>
    Object.fromEntries(splitTable((await runCommand('setup', ...args)).stdout));

  beforeEach(async () => {
    await database.query('delete from settings');
  });

  it('must come before a command that needs the settings', async () => {
    expect((await runCommand('late')).stderr).toContain('run the setup command');
  });

  it('needs the locale, currency and time zone at first', async () => {
    const { stderr } = await runCommand('setup', '--locale', 'es-MX');
    expect(stderr).toContain('needs --locale, --currency and --time-zone');
  });

  it('normalizes the locale and the currency', async () => {
    expect(await runSetup(...REQUIRED)).toMatchObject({ Locale: 'es-MX', Currency: 'MXN' });
  });

  it('changes only the given settings later', async () => {
    const settings = await runSetup(...REQUIRED, '--admin-email', 'admin@distributor.example');
    expect(await runSetup('--locale', 'en-MX')).toEqual({ ...settings, Locale: 'en-MX' });
  });

  it('prints the settings if no option is given', async () => {
    await runSetup(...REQUIRED);
    expect(await runSetup()).toMatchObject({ 'Time zone': 'America/Mexico_City' });
  });

  it('clears an optional setting that is given as empty', async () => {
    await runSetup(...REQUIRED, '--support-url', 'https://support.example');
    expect(await runSetup('--support-url', '')).toMatchObject({ 'Support URL': '-' });
  });

  it.each([
    ['--locale', 'es', 'a language and a region'],
    ['--currency', 'MXM', 'an ISO 4217 currency code'],
    ['--time-zone', 'CST', 'not an IANA name'],
    ['--support-url', 'support.example', 'must start with https:'],
    ['--admin-email', 'admin', 'must be one address'],
  ])('refuses %s %s', async (option, value, message) => {
    expect((await runCommand('setup', ...REQUIRED, option, value)).stderr).toContain(message);
  });
});
