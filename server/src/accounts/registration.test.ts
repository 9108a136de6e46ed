import { afterAll, expect, it } from 'vitest';
import { buildRegistration } from '../../test/api-client';
import { countOutcomes, runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { api, createStore, database, stop } = await startTestSystem();
afterAll(stop);

const registerTerminal = (terminalId, overrides) =>
  api.post('/v1/registrations', buildRegistration(terminalId, overrides));

it('registers an authorized terminal, whatever the case of its ID', async () => {
  const terminalId = await database.authorizeTerminal();
  const { body } = await registerTerminal(` ${terminalId.toLowerCase()} `);
  expect(body.account.store).toMatchObject({ terminal_id: terminalId, status: 'active' });
});

it('stores the PIN as an argon2id hash', async () => {
  const store = await createStore();
  expect(await database.queryValue('select pin_hash from stores where id = $1', store.id)).toMatch(
    /^\$argon2id\$/,
  );
});

it('refuses an unknown terminal', async () => {
  expect((await registerTerminal('UNKNOWN1')).body.code).toBe('terminal_not_authorized');
});

it.each([
  [{ pin: '1234' }, 'pin_too_simple'],
  [{ name: ' ' }, 'name_required'],
  [{ contact_phone: '123' }, 'phone_length'],
])('refuses %j with %s', async (overrides, expected) => {
  const { body } = await registerTerminal(await database.authorizeTerminal(), overrides);
  expect(body.field_error).toBe(expected);
});

it('accepts one of ten parallel registrations', async () => {
  const terminalId = await database.authorizeTerminal();
  const responses = await runInParallel(10, () => registerTerminal(terminalId));
  expect(countOutcomes(responses)).toEqual({ 201: 1, already_registered: 9 });
});

it('leaves a chosen ID without an e-mail pending', async () => {
  await database.query(`select authorize_terminal('chosen01')`);
  expect((await registerTerminal('CHOSEN01')).body.account.store.status).toBe('pending');
});

it('is pending and keeps the name after a PIN reset without an e-mail', async () => {
  const store = await createStore({ name: 'First name' });
  await database.query('select reset_pin($1)', store.terminalId);
  const { body } = await registerTerminal(store.terminalId, { name: 'Second name' });
  expect(body.account.store).toMatchObject({ name: 'First name', status: 'pending' });
});

it('is pending after a store is disabled, has its PIN reset and is enabled', async () => {
  const { terminalId } = await createStore();
  await database.query(
    `select set_store_status($1, 'disabled'), reset_pin($1), set_store_status($1, 'active')`,
    terminalId,
  );
  expect((await registerTerminal(terminalId)).body.account.store.status).toBe('pending');
});
