import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildRegistration, PIN, WRONG_PIN } from '../../test/api-client';
import { countOutcomes, runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { api, createStore, database, mailbox, getMailTo, getMailedCode, stop } =
  await startTestSystem();
afterAll(stop);

const createAddress = () => `${randomUUID()}@store.example`;

async function createStoreWithEmail() {
  const email = createAddress();
  return { ...(await createStore({ email })), email };
}

const signIn = (store, code) =>
  api.post('/v1/sessions', { terminal_id: store.terminalId, pin: PIN, code });

const resetPin = (store, code) =>
  api.post('/v1/pin-resets', { terminal_id: store.terminalId, new_pin: '8642', code });

function ageCodes(store, interval) {
  return database.query(
    'update verification_codes set created_at = created_at - $2::interval where store_id = $1',
    store.id,
    interval,
  );
}

it('first use needs the mailed code', async () => {
  const email = createAddress();
  const registration = buildRegistration(await database.authorizeTerminal({ email }));
  expect((await api.post('/v1/registrations', registration)).body.code).toBe('code_required');

  const { status } = await api.post('/v1/registrations', {
    ...registration,
    code: getMailedCode(email),
  });
  expect(status).toBe(201);
});

describe('the code for a new phone', () => {
  it('works once', async () => {
    const store = await createStoreWithEmail();
    await signIn(store);
    const responses = await runInParallel(3, () => signIn(store, getMailedCode(store.email)));
    expect(countOutcomes(responses)).toEqual({ 201: 1, wrong_code: 2 });
  });

  it('expires after 10 minutes', async () => {
    const store = await createStoreWithEmail();
    await signIn(store);
    await ageCodes(store, '10 minutes');
    expect((await signIn(store, getMailedCode(store.email))).body.code).toBe('wrong_code');
  });

  it.each([
    [4, 201],
    [5, 401],
  ])('after %i wrong tries gets %i', async (tryCount, expected) => {
    const store = await createStoreWithEmail();
    await signIn(store);
    await runInParallel(tryCount, () => signIn(store, 'wrong'));
    expect((await signIn(store, getMailedCode(store.email))).status).toBe(expected);
  });

  it('does not reset a PIN', async () => {
    const store = await createStoreWithEmail();
    await signIn(store);
    expect((await resetPin(store, getMailedCode(store.email))).body.code).toBe('wrong_code');
  });

  it('is sent at most once a minute', async () => {
    const store = await createStoreWithEmail();
    await runInParallel(5, () => signIn(store));
    expect(getMailTo(store.email)).toHaveLength(1);
  });

  it('is sent at most six times a day', async () => {
    const store = await createStoreWithEmail();
    for (let sentCount = 0; sentCount < 6; sentCount += 1) {
      await signIn(store);
      await ageCodes(store, '1 minute');
    }
    expect((await signIn(store)).body.code).toBe('code_limit_reached');
  });

  it('can be requested again at once after a failed mail', async () => {
    const store = await createStoreWithEmail();
    mailbox.isRefusing = true;
    expect((await signIn(store)).body.code).toBe('mail_unavailable');
    mailbox.isRefusing = false;
    await signIn(store);
    expect(getMailTo(store.email)).toHaveLength(1);
  });

  it('is not skipped on a server without SMTP', async () => {
    const system = await startTestSystem({ mailer: undefined });
    onTestFinished(system.stop);
    const store = await system.createStore({ email: createAddress() });
    const { body } = await system.api.post('/v1/sessions', {
      terminal_id: store.terminalId,
      pin: PIN,
    });
    expect(body.code).toBe('mail_unavailable');
  });
});

describe('Forgot PIN', () => {
  it('replaces the PIN and lifts a lockout', async () => {
    const store = await createStoreWithEmail();
    await runInParallel(5, () => store.sendSale({ pin: WRONG_PIN }));
    await resetPin(store);
    const { body: grant } = await resetPin(store, getMailedCode(store.email));

    const headers = { authorization: `Bearer ${grant.token}` };
    const { status } = await api.post(
      '/v1/transactions',
      store.buildSaleRequest({ pin: '8642' }),
      headers,
    );
    expect(status).toBe(201);
  });

  it('is refused without an e-mail on file', async () => {
    expect((await resetPin(await createStore(), '123456')).body.code).toBe('no_email_on_file');
  });
});
