import { createUniqueTarget } from '../server/test/api-client';
import { sendCallback } from '../server/test/system';
import { expect, test } from './fixtures';

test('a repeated sale needs "Sell anyway"', async ({ app, store }) => {
  await store.completeSale({ target: '2221234567', amount: '20.00' });
  await app.enterTopUp({ phone: '222 123 4567', amount: '20' });
  await app.expectText(/The one from \d+:\d\d\s[AP]M was confirmed/);
  await expect(app.getButton('Send')).toBeDisabled();

  await app.tapButtons('Sell anyway');
  await app.sendSale();
  await app.expectDetail('Balance', '$60.00');
});

for (const [status, toast, balance] of [
  ['CONFIRMED', 'Confirmed: $20.00 to 222', '$80.00'],
  ['REJECTED', '$20.00 was returned to your balance', '$100.00'],
]) {
  test(`a sale left pending shows on Home, and a toast says ${status}`, async ({ app, system }) => {
    const phone = createUniqueTarget();
    system.gateway.setReplies(phone, { submit: 'ACCEPTED' });
    await app.sellTopUp({ phone });
    await app.tapButtons('New sale');
    await expect(app.getButton(/Pending/)).toBeVisible();

    system.gateway.setReplies(phone, { status });
    await app.expectText(toast);
    await app.expectText(balance);
    await expect(app.getButton(/Pending/)).toBeHidden();
  });
}

test("another phone's sale that fails stays on Home until it is opened", async ({
  app,
  store,
  system,
}) => {
  const sale = await system.sendScriptedSale(store, { submit: 'ACCEPTED' });
  await app.tapButtons('Refresh');
  await expect(app.getButton(/Pending/)).toBeVisible();
  system.gateway.setReplies(sale.target, { status: 'REJECTED' });
  await app.expectText('$20.00 was returned');

  await app.restartApp();
  await app.tapButtons(/Failed/);
  await app.expectStatus('Failed');
  await app.tapButtons('New sale');
  await app.expectHome();
  await expect(app.getButton(/Failed/)).toBeHidden();
});

test('a sale that was delivered late says that it has been charged', async ({
  app,
  store,
  system,
}) => {
  const sale = await store.waitForOutcome(
    await system.sendScriptedSale(store, { submit: 'REJECTED' }),
  );
  await app.setDeviceFlag('denyNotifications');
  await sendCallback(system.url, { client_ref: sale.client_ref, status: 'CONFIRMED' });
  await app.tapButtons('History', /Failed/);
  await system.database.query('select charge_late_sale($1)', sale.id);
  await app.expectText('Your distributor has charged $20.00');
});

test('a failed sale is offered again to correct', async ({ app, system }) => {
  system.gateway.setReplies('2227770000', { submit: 'REJECTED' });
  await app.sellTopUp({ phone: '2227770000', amount: '35' });
  await app.tapButtons('Correct and retry');
  await expect(app.getField('Phone number')).toHaveValue('222 777 0000');
  await expect(app.getField('Amount')).toHaveValue('35.00');
});

test.describe('a regular customer', () => {
  test.beforeEach(async ({ store, system }) => {
    const order = {
      target: '2227654321',
      amount: '30.00',
      operator_id: system.database.productIds.BRISA,
    };
    await system.database.ageSale((await store.completeSale(order)).id, '2 days');
  });

  for (const taps of [
    ['Top-up', '222 765 4321', 'Continue'],
    ['History', /222 765 4321/, 'Sell again'],
  ]) {
    test(`reaches Confirm in three taps through ${taps[0]}`, async ({ app }) => {
      await app.tapButtons(...taps);
      await app.expectScreen('Confirm');
      await app.expectText('Top-up · Brisa Móvil');
      await app.expectDetail('Balance after', '$40.00');
    });
  }

  test('does not pass their operator on to a corrected number', async ({ app }) => {
    await app.tapButtons('Top-up');
    await app.fillFields({ 'Phone number': '222 765 4321' });
    await expect(app.getOption('Brisa Móvil')).toBeChecked();
    await app.fillFields({ 'Phone number': '222 765 4322' });
    await expect(app.getOption('Brisa Móvil')).not.toBeChecked();
  });

  test('has their operator suggested', async ({ app }) => {
    await app.tapButtons('Top-up');
    await app.fillFields({ 'Phone number': '222 765 4321' });
    await expect(app.getOption('Brisa Móvil')).toBeChecked();
  });
});
