import { randomUUID } from 'node:crypto';
import { PIN, WRONG_PIN } from '../server/test/api-client';
import { API_REQUESTS, expect, signedOutTest as test } from './fixtures';

const createAddress = () => `${randomUUID()}@store.example`;

async function submitRegistration(app, terminalId, { name = 'Abarrotes', pin = PIN } = {}) {
  await app.fillFields({ 'Terminal ID': terminalId });
  await app.tapButtons('Register this terminal');
  await app.fillFields({
    'Store name': name,
    'Contact phone': '+52 222 765 4321',
    'New PIN': pin,
    'Confirm PIN': pin,
  });
  await app.tapButtons('Register');
}

test('acceptance 1: an unknown terminal gets no session', async ({ app, system }) => {
  const countSessions = () => system.database.queryValue('select count(*)::int from sessions');
  const sessionCount = await countSessions();
  await app.submitSignIn('UNKNOWN1');
  await app.expectText('Terminal not authorized');
  expect(await countSessions()).toBeLessThanOrEqual(sessionCount);
});

test('acceptance 2: five wrong PINs block sign-in for 15 minutes', async ({ app, store, page }) => {
  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Locked for 15 minutes',
  ]) {
    await app.submitSignIn(store.terminalId, WRONG_PIN);
    await app.expectText(message);
  }
  const response = page.waitForResponse('**/v1/sessions');
  await app.submitSignIn(store.terminalId, PIN);
  expect((await response).status()).toBe(423);
  await app.expectText('Locked for 15 minutes');
});

test('registration leads to Home, with the name exactly as typed', async ({ app, system }) => {
  const terminalId = await system.database.authorizeTerminal({ balance: '250.00' });
  await submitRegistration(app, terminalId.toLowerCase(), { name: 'Doña Inés <b>& Hijos' });
  await app.expectScreen('Doña Inés <b>& Hijos');
  await app.expectText('$250.00');
});

test('a simple PIN is refused beside its field, and nothing typed is lost', async ({ app }) => {
  await submitRegistration(app, 'ABC123', { pin: '1234' });
  await app.expectText('Too easy to guess');
  await expect(app.getField('Store name')).toHaveValue('Abarrotes');
});

test('first use with an e-mail on file asks for the mailed code', async ({ app, system }) => {
  const email = createAddress();
  await submitRegistration(app, await system.database.authorizeTerminal({ email }));
  await app.expectText('We sent a code');
  await app.fillFields({ Code: system.getMailedCode(email) });
  await app.tapButtons('Register');
  await app.expectHome();
});

test('a new phone needs the mailed code only once', async ({ app, system }) => {
  const email = createAddress();
  const store = await system.createStore({ email });
  await app.submitSignIn(store.terminalId);
  await app.expectText('We sent a code');
  await app.fillFields({ Code: system.getMailedCode(email) });
  await app.tapButtons('Sign in', 'Settings', 'Sign out');

  await app.submitSignIn(store.terminalId);
  await app.expectHome();
  expect(system.getMailTo(email)).toHaveLength(1);
});

test('Forgot PIN sets a new PIN with the mailed code', async ({ app, system }) => {
  const email = createAddress();
  const store = await system.createStore({ email });
  await app.tapButtons('Forgot PIN');
  await app.fillFields({
    'New PIN': '8642',
    'Confirm PIN': '8642',
    'Terminal ID': store.terminalId,
  });
  await app.tapButtons('Send code');
  await app.expectText('We sent a code');
  await app.fillFields({ Code: system.getMailedCode(email) });
  await app.tapButtons('Set new PIN');
  await app.expectHome();
});

test('a pending store sees the explanation until it is enabled', async ({ app, store, system }) => {
  await system.database.query(`select set_store_status($1, 'pending')`, store.terminalId);
  await app.submitSignIn(store.terminalId);
  await app.expectText('Waiting for activation');
  await expect(app.getButton('Check again')).toBeEnabled();

  await system.database.query(`select set_store_status($1, 'active')`, store.terminalId);
  await app.tapButtons('Check again');
  await app.expectHome();
});

test('a disabled store sees the explanation at sign-in', async ({ app, store, system }) => {
  await system.database.query(`select set_store_status($1, 'disabled')`, store.terminalId);
  await app.submitSignIn(store.terminalId);
  await app.expectText('Your distributor has disabled this terminal');
});

test('a store that is disabled while signed in sees the explanation', async ({
  app,
  store,
  system,
}) => {
  await app.submitSignIn(store.terminalId);
  await app.expectHome();
  await system.database.query(`select set_store_status($1, 'disabled')`, store.terminalId);
  await app.expectText('Terminal disabled');
});

test('sign-in without the server says so', async ({ app, page }) => {
  await page.route(API_REQUESTS, (route) => route.abort());
  await app.submitSignIn('ABC123');
  await app.expectText('Service unavailable, retry');
});

test.describe('the end of a session', () => {
  test.beforeEach(async ({ app, store, page }) => {
    await page.clock.install();
    await app.restartApp();
    await app.submitSignIn(store.terminalId);
    await app.expectHome();
  });

  test('comes after 30 idle minutes, with the terminal remembered', async ({
    app,
    store,
    page,
  }) => {
    await page.clock.fastForward('30:05');
    await app.expectText('Your session ended');
    await expect(app.getField('Terminal ID')).toHaveValue(store.terminalId);
  });

  test('comes while the app is closed', async ({ app, page }) => {
    await page.goto('about:blank');
    await page.clock.fastForward('31:00');
    await app.restartApp();
    await app.expectText('Your session ended');
  });

  test("is postponed by the clerk's touch", async ({ app, page }) => {
    await page.clock.fastForward('20:00');
    await app.tapButtons('Settings');
    await page.clock.fastForward('20:00');
    await app.tapButtons('Back');
    await app.expectHome();
  });

  test('follows the server', async ({ app, store, system }) => {
    await system.database.query('delete from sessions where store_id = $1', store.id);
    await app.expectText('Your session ended');
  });
});
