import { PIN } from '../server/test/api-client';
import { expect, test } from './fixtures';

test('a changed PIN is used for the next sale', async ({ app }) => {
  await app.tapButtons('Settings', 'Change PIN');
  await app.fillFields({ 'Current PIN': PIN, 'New PIN': '8642', 'Confirm PIN': '8642' });
  await app.tapButtons('Change PIN');
  await app.expectText('PIN changed');

  await app.restartApp();
  await app.enterTopUp();
  await app.sendSale('8642');
  await app.expectStatus('Confirmed');
});

test('signing out clears the cache', async ({ app }) => {
  await app.sellTopUp({ phone: '2221234567' });
  await app.expectStatus('Confirmed');
  await expect.poll(app.readStorage).toContain('OP-884120');
  await app.tapButtons('New sale', 'Settings', 'Sign out');
  await expect.poll(app.readStorage).not.toContain('2221234567');
});

test('signing out ends the session on the server', async ({ app, page }) => {
  const response = page.waitForResponse('**/v1/sessions/current');
  await app.tapButtons('Settings', 'Sign out');
  expect((await response).status()).toBe(204);
});

test("another store sees nothing of an expired session's cache", async ({ app, store, system }) => {
  await app.sellTopUp();
  await app.expectStatus('Confirmed');
  await system.database.query('delete from sessions where store_id = $1', store.id);
  await app.submitSignIn((await system.createStore()).terminalId);
  await app.tapButtons('History');
  await app.expectText('No transactions yet');
});

test('a deletion request is recorded and mailed', async ({ app, store, system }) => {
  await app.tapButtons('Settings', 'Request data deletion');
  await app.fillFields({ PIN });
  await app.tapButtons('Request deletion');
  await app.expectText('Deletion requested');
  await expect
    .poll(() => system.getMailTo('admin@distributor.example').at(-1)?.subject)
    .toContain(store.terminalId);
});

test('the chosen language survives a restart', async ({ app }) => {
  await app.tapButtons('Settings', /Language/);
  await app.selectOption('Español');
  await app.expectText('Versión 1.');
  await app.restartApp();
  await expect(app.getButton('Recarga')).toBeVisible();
});

test("Support opens the administrator's link", async ({ app, page }) => {
  await app.tapButtons('Support', 'Open support chat');
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://support.example/chat');
});
