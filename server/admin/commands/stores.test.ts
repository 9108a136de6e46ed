import { afterAll, describe, expect, it } from 'vitest';
import { createTestDeployment, splitTable } from '../test/deployment';

const { database, drop, getStore, runCommand } = await createTestDeployment();
afterAll(drop);

async function createRegisteredStore(name = 'Abarrotes La Esquina') {
  const terminalId = await database.authorizeTerminal();
  const statement = `update stores set name = $2, pin_hash = 'hash' where terminal_id = $1`;
  await database.query(statement, terminalId, name);
  return terminalId;
}

async function findPrintedRow(terminalId, ...args) {
  return splitTable((await runCommand(...args)).stdout).find((row) => row.includes(terminalId));
}

describe('authorize', () => {
  it('prints the random ID of a new active store', async () => {
    const [, terminalId] = /terminal (\w+)/.exec((await runCommand('authorize')).stdout);
    expect((await getStore(terminalId)).status).toBe('active');
  });

  it('says that a chosen ID without an e-mail is pending', async () => {
    expect((await runCommand('authorize', ' shop01 ')).stdout).toMatch(/SHOP01\. It is pending/);
  });

  it('stores the e-mail', async () => {
    await runCommand('authorize', 'SHOP02', '--email', 'owner@store.example');
    expect((await getStore('SHOP02')).email).toBe('owner@store.example');
  });
});

describe('list', () => {
  it("shows a store's state, balance and name", async () => {
    const terminalId = await createRegisteredStore('Doña Inés <b>& Hijos');
    expect((await findPrintedRow(terminalId, 'list')).join('|')).toBe(
      `${terminalId}|active|yes|no|100.00|0.00|-|-|Doña Inés <b>& Hijos`,
    );
  });

  it('replaces the control characters in a name', async () => {
    const terminalId = await createRegisteredStore('A\u001b[2J\u009bB\u202eC\r\nD');
    expect((await findPrintedRow(terminalId, 'list')).at(-1)).toBe('A\ufffd[2J\ufffdB\ufffdC D');
  });

  it('filters by status', async () => {
    const terminalId = await createRegisteredStore();
    expect(await findPrintedRow(terminalId, 'list', '--status', 'active')).toBeDefined();
    expect(await findPrintedRow(terminalId, 'list', '--status', 'pending')).toBeUndefined();
  });
});

it('disable and enable set the status', async () => {
  const terminalId = await createRegisteredStore();
  await runCommand('disable', terminalId);
  expect((await getStore(terminalId)).status).toBe('disabled');
  await runCommand('enable', terminalId);
  expect((await getStore(terminalId)).status).toBe('active');
});

it.each([
  ['new@store.example', 'new@store.example'],
  ['', null],
])('set-email %j stores %j', async (argument, expectedEmail) => {
  const terminalId = await database.authorizeTerminal({ email: 'old@store.example' });
  await runCommand('set-email', terminalId, argument);
  expect((await getStore(terminalId)).email).toBe(expectedEmail);
});

it('unlock ends a lockout', async () => {
  const terminalId = await createRegisteredStore();
  const statement = `update stores set locked_until = 'infinity' where terminal_id = $1`;
  await database.query(statement, terminalId);
  await runCommand('unlock', terminalId);
  expect((await getStore(terminalId)).is_locked).toBe(false);
});

it('reset-pin erases the PIN, and says that a store without an e-mail is now pending', async () => {
  const terminalId = await createRegisteredStore();
  expect((await runCommand('reset-pin', terminalId)).stdout).toContain('It is pending');
  expect((await getStore(terminalId)).is_registered).toBe(false);
});

describe('notifications', () => {
  const findNotifications = (title) =>
    database.query('select store_id, kind, body from notifications where title = $1', title);

  it('notice addresses one store', async () => {
    const store = await getStore(await createRegisteredStore());
    await runCommand('notice', store.terminal_id, 'Deposit', 'It has arrived.');
    expect(await findNotifications('Deposit')).toEqual([
      { store_id: store.id, kind: 'notice', body: 'It has arrived.' },
    ]);
  });

  it('announce addresses every store', async () => {
    await runCommand('announce', 'Maintenance', 'Tonight at 23:00.');
    expect(await findNotifications('Maintenance')).toEqual([
      { store_id: null, kind: 'announcement', body: 'Tonight at 23:00.' },
    ]);
  });
});

describe('a deletion request', () => {
  async function createRequestingStore() {
    const store = await getStore(await createRegisteredStore());
    await database.query('insert into deletion_requests (store_id) values ($1)', store.id);
    return store.terminal_id;
  }

  it('is listed with the remaining balance', async () => {
    expect(await findPrintedRow(await createRequestingStore(), 'deletions')).toContain('100.00');
  });

  it('is completed by complete-deletion', async () => {
    const terminalId = await createRequestingStore();
    await runCommand('complete-deletion', terminalId);
    expect(await getStore(terminalId)).toMatchObject({ status: 'disabled', name: null });
  });

  it('must exist for complete-deletion', async () => {
    const { stderr } = await runCommand('complete-deletion', await createRegisteredStore());
    expect(stderr).toContain('has no open deletion request');
  });
});
