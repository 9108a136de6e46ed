import { createUniqueTarget, PIN, WRONG_PIN } from '../server/test/api-client';
import { expect, test } from './fixtures';

test.describe('with a balance of 50.00', () => {
  test.use({ storeOptions: { balance: '50.00' } });

  test('acceptance 4: a top-up over the balance is blocked', async ({ app }) => {
    await app.enterTopUp({ amount: '60.00' });
    await app.expectText('Insufficient balance');
    await expect(app.getButton('Send')).toBeDisabled();
  });
});

test('acceptance 5: a top-up goes pending, then confirmed', async ({ app, system }) => {
  const phone = createUniqueTarget();
  system.gateway.setReplies(phone, { submit: 'ACCEPTED' });
  await app.sellTopUp({ phone, amount: '20.00' });
  await app.expectStatus('Pending');

  system.gateway.setReplies(phone, { status: 'CONFIRMED' });
  await app.expectStatus('Confirmed');
  await app.expectDetail('Balance', '$80.00');
  await app.tapButtons('Receipt');
  await app.expectDetail('Phone', `******${phone.slice(-4)}`);
  await app.expectDetail('Operator reference', 'OP-884120');
});

test('acceptance 6: a rejected top-up fails and is refunded', async ({ app, system }) => {
  const phone = createUniqueTarget();
  system.gateway.setReplies(phone, { submit: { status: 'REJECTED', message: 'Line suspended' } });
  await app.sellTopUp({ phone, amount: '20.00' });
  await app.expectStatus('Failed');
  await app.expectText('Line suspended');
  await app.expectText('$20.00 was returned to your balance');
  await app.expectDetail('Balance', '$100.00');
  await app.tapButtons('Receipt');
  await app.expectText('NOT COMPLETED');
});

test('acceptance 7: tapping Send twice makes one transaction', async ({ app, store }) => {
  await app.enterTopUp();
  await app.fillFields({ PIN });
  await app.getButton('Send').dblclick();
  await expect.poll(() => store.listSales()).toMatchObject([{ status: 'confirmed' }]);
  await app.expectText('$80.00');
});

test('Confirm shows the commission and the balance after a preset amount', async ({ app }) => {
  await app.tapButtons('Top-up');
  await app.selectOption('Aura');
  await app.fillFields({ 'Phone number': '2221234567', 'Repeat the number': '2221234567' });
  await app.selectOption('$30.00');
  await app.tapButtons('Continue');
  await app.expectDetail('Commission', '$1.65');
  await app.expectDetail('Balance after', '$70.00');
});

test('a number and an amount are read as people type them', async ({ app, store }) => {
  await app.sellTopUp({
    phone: '\u202a+521 222 123 4567\u202c',
    repeatedPhone: '(222) 123-4567',
    amount: '$20,50',
  });
  await app.expectStatus('Confirmed');
  expect(await store.listSales()).toMatchObject([{ target: '2221234567', amount: '20.50' }]);
});

for (const [topUp, message] of [
  [{ repeatedPhone: '222 123 4568' }, "The two numbers don't match"],
  [{ phone: '222 123' }, 'A phone number has 8 to 15 digits'],
  [{ amount: '10.000' }, 'Is that thousands or decimals?'],
  [{ amount: '5' }, 'Enter an amount from $10.00 to $500.00'],
]) {
  test(`the form explains ${JSON.stringify(topUp)}`, async ({ app }) => {
    await app.enterTopUp(topUp);
    await app.expectText(message);
  });
}

test('a wrong PIN on Confirm can be corrected', async ({ app }) => {
  await app.enterTopUp();
  await app.sendSale(WRONG_PIN);
  await app.expectText('Wrong PIN. 4 tries left.');
  await app.sendSale(PIN);
  await app.expectStatus('Confirmed');
});

test('what was typed survives Back, as far as Home', async ({ app }) => {
  await app.enterTopUp({ phone: '222 765 4321' });
  await app.expectScreen('Confirm');
  await app.tapButtons('Back');
  await app.expectScreen('Top-up');
  await app.tapButtons('Back', 'Top-up');
  await expect(app.getField('Phone number')).toHaveValue('222 765 4321');
});

test('what was typed survives the end of the session', async ({ app, store, system }) => {
  await app.enterTopUp({ phone: '222 765 4321' });
  await system.database.query('delete from sessions where store_id = $1', store.id);
  await app.submitSignIn(store.terminalId);
  await app.tapButtons('Top-up');
  await expect(app.getField('Phone number')).toHaveValue('222 765 4321');
});

test('Back from a result leads to Home and an empty form', async ({ app }) => {
  await app.sellTopUp();
  await app.expectStatus('Confirmed');
  await app.tapButtons('Back', 'Top-up');
  await expect(app.getField('Phone number')).toHaveValue('');
});

test.describe('a package', () => {
  async function enterPackage(app, operatorName, packageName) {
    await app.tapButtons('Package');
    await app.selectOption(operatorName);
    await app.selectOption(packageName);
    await app.fillFields({ 'Phone number': '2221234567', 'Repeat the number': '2221234567' });
    await app.tapButtons('Continue');
  }

  test('is sold at its listed price', async ({ app, store }) => {
    await enterPackage(app, 'Aura', /Aura Week \$50\.00 2 GB · unlimited minutes 7 days/);
    await app.sendSale();
    await app.expectStatus('Confirmed');
    expect(await store.listSales()).toMatchObject([{ package_name: 'Aura Week', amount: '50.00' }]);
  });

  test('whose price has changed is refused', async ({ app, system }) => {
    await enterPackage(app, 'Nopal Cel', /Nopal Data/);
    await system.database.query(`update packages set price = price + 1 where code = 'NOPAL-DATA'`);
    await app.sendSale();
    await app.expectText('The price has changed');
  });
});

test('a rooted phone warns and does not sell', async ({ app }) => {
  await app.setDeviceFlag('isRooted');
  await app.restartApp();
  await app.expectText('This phone is rooted');
  await app.tapButtons('Top-up');
  await app.expectScreen('Top-up');
  await expect(app.getButton('Continue')).toBeHidden();
});
