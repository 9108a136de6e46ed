import { afterAll, describe, expect, it } from 'vitest';
import { PIN, WRONG_PIN } from '../../test/api-client';
import { countOutcomes, runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';
import { ADDRESS_FAILURES_PER_10_MINUTES } from '../http/rate-limits';

const { api, createStore, database, stop } = await startTestSystem({ trustProxy: 'loopback' });
afterAll(stop);

const signInFromNewPhone = (store, pin, headers) =>
  api.post('/v1/sessions', { terminal_id: store.terminalId, pin }, headers);

const signInFromKnownPhone = (store, pin, headers) =>
  api.post(
    '/v1/sessions',
    { terminal_id: store.terminalId, pin, device_token: store.deviceToken },
    headers,
  );

function ageLockouts(store, interval) {
  return database.query(
    `update stores set locked_until = locked_until - $2::interval,
       new_device_locked_until = new_device_locked_until - $2::interval where id = $1`,
    store.id,
    interval,
  );
}

async function failFiveTimesAndWait(signIn, store) {
  await runInParallel(5, () => signIn(store, WRONG_PIN));
  await ageLockouts(store, '15 minutes');
}

describe.each([
  ['a known phone', signInFromKnownPhone],
  ['new phones', signInFromNewPhone],
])('from %s', (_description, signIn) => {
  it('50 parallel wrong PINs get five answers', async () => {
    const store = await createStore();
    const responses = await runInParallel(50, () => signIn(store, WRONG_PIN));
    expect(countOutcomes(responses)).toEqual({ wrong_pin: 5, locked: 45 });
  });

  it('50 parallel correct PINs all succeed', async () => {
    const store = await createStore();
    expect(countOutcomes(await runInParallel(50, () => signIn(store, PIN)))).toEqual({ 201: 50 });
  });

  it('the fifth wrong PIN announces the lockout', async () => {
    const store = await createStore();
    await runInParallel(4, () => signIn(store, WRONG_PIN));
    expect((await signIn(store, WRONG_PIN)).body).toMatchObject({
      attempts_left: 0,
      retry_after_seconds: 900,
    });
  });

  it.each([
    ['14 minutes', 423],
    ['15 minutes', 201],
  ])('the correct PIN %s into a lockout gets %i', async (interval, expected) => {
    const store = await createStore();
    await runInParallel(5, () => signIn(store, WRONG_PIN));
    await ageLockouts(store, interval);
    expect((await signIn(store, PIN)).status).toBe(expected);
  });

  it('a correct PIN resets the count', async () => {
    const store = await createStore();
    await runInParallel(4, () => signIn(store, WRONG_PIN));
    await signIn(store, PIN);
    expect((await signIn(store, WRONG_PIN)).body.attempts_left).toBe(4);
  });
});

it('counts wrong PINs at sign-in, Confirm and Change PIN together', async () => {
  const store = await createStore();
  await runInParallel(2, () => signInFromKnownPhone(store, WRONG_PIN));
  await runInParallel(2, () => store.sendSale({ pin: WRONG_PIN }));
  await store.post('/v1/pin-changes', { current_pin: WRONG_PIN, new_pin: '8642' });
  expect((await store.sendSale()).body.code).toBe('locked');
});

it('keeps the store selling while new phones are locked out', async () => {
  const store = await createStore();
  await runInParallel(5, () => signInFromNewPhone(store, WRONG_PIN));
  expect((await store.sendSale()).status).toBe(201);
});

it("treats another store's device token as a new phone", async () => {
  const [store, { deviceToken }] = await runInParallel(2, () => createStore());
  await runInParallel(5, () => signInFromKnownPhone({ ...store, deviceToken }, WRONG_PIN));
  expect((await signInFromKnownPhone(store, PIN)).status).toBe(201);
});

it('blocks new phones after 15 wrong PINs until the administrator unlocks them', async () => {
  const store = await createStore();
  for (let round = 0; round < 3; round += 1) {
    await failFiveTimesAndWait(signInFromNewPhone, store);
    await signInFromKnownPhone(store, PIN);
  }
  expect((await signInFromNewPhone(store, PIN)).body.code).toBe('new_device_blocked');

  await database.query('select unlock_store($1)', store.terminalId);
  expect((await signInFromNewPhone(store, PIN)).status).toBe(201);
});

it('forgets a phone after 15 consecutive wrong PINs', async () => {
  const store = await createStore({ email: 'owner@store.example' });
  for (let round = 0; round < 3; round += 1)
    await failFiveTimesAndWait(signInFromKnownPhone, store);
  expect((await signInFromKnownPhone(store, PIN)).body.code).toBe('code_required');
});

it('limits the failures of an address, except for its known phones', async () => {
  const store = await createStore();
  const headers = { 'x-forwarded-for': '203.0.113.7' };
  await runInParallel(ADDRESS_FAILURES_PER_10_MINUTES, () =>
    signInFromNewPhone({ terminalId: 'UNKNOWN1' }, PIN, headers),
  );
  expect((await signInFromNewPhone(store, PIN, headers)).body.code).toBe('rate_limited');
  expect((await signInFromKnownPhone(store, PIN, headers)).status).toBe(201);
});

it('tells an unregistered terminal to register', async () => {
  const terminalId = await database.authorizeTerminal();
  expect((await signInFromNewPhone({ terminalId }, PIN)).body.code).toBe('not_registered');
});

it('refuses a disabled store, with the support link', async () => {
  const store = await createStore();
  await database.query(`select set_store_status($1, 'disabled')`, store.terminalId);
  expect((await signInFromKnownPhone(store, PIN)).body).toMatchObject({
    code: 'store_disabled',
    support_url: 'https://support.example/chat',
  });
});
