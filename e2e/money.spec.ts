import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

test.describe('after a sale, a refund and a reversal', () => {
  test.beforeEach(async ({ store, system }) => {
    await store.completeSale({ target: '2221234567', amount: '30.00' });
    await store.waitForOutcome(await system.sendScriptedSale(store, { submit: 'REJECTED' }));
    const sale = await store.completeSale({ amount: '10.00' });
    await system.database.query(`select reverse_transaction($1, 'Wrong number')`, sale.id);
  });

  test('the statement explains each cent', async ({ app }) => {
    await app.tapButtons('Statement');
    await expect(app.getButton(/Balance \$/)).toHaveText([
      /Reversal\+\$10.00.*Balance \$70.00/,
      /Sale-\$10.00.*Balance \$60.00/,
      /Refund\+\$20.00.*Balance \$70.00/,
      /Sale-\$20.00.*Balance \$50.00/,
      /Sale-\$30.00.*Balance \$70.00/,
    ]);
  });

  test('the day close counts only the confirmed sale as cash', async ({ app, page }) => {
    await app.tapButtons('Day close');
    await app.expectDetail('Cash taken', '$30.00');
    await app.expectDetail('Commission earned', '$1.65');
    await app.expectDetail('Failed (1)', '$20.00');
    await app.expectDetail('Still to be paid', '$1.65');
    await expect(page.getByRole('img', { name: '$30.00' })).toBeVisible();
  });

  test('the close of the previous month is empty', async ({ app }) => {
    await app.tapButtons('Day close');
    await app.selectOption('Month');
    await app.tapButtons('Previous period');
    await app.expectDetail('Cash taken', '$0.00');
  });

  test('the day close is shared as text', async ({ app, page }) => {
    await app.tapButtons('Day close', 'Share');
    await expect(page.getByRole('dialog')).toContainText('Cash taken: $30.00');
  });

  test('the day close is printed', async ({ app, page }) => {
    await app.tapButtons('Day close', 'Print');
    await expect(page.getByTitle('Paper').contentFrame().locator('body')).toContainText(
      'Aura (1) $30.00',
    );
  });

  test("the day's sales are exported as CSV", async ({ app, page }) => {
    const download = page.waitForEvent('download');
    await app.tapButtons('Day close', 'Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\ufeffDate and time,.*,2221234567,30.00,1.65,CONFIRMED,/s);
  });
});

test('Home warns below the chosen level, until a credit arrives', async ({
  app,
  store,
  system,
}) => {
  await app.tapButtons('Settings', /Low-balance warning/);
  await app.fillFields({ 'Warn me below': '150' });
  await app.tapButtons('Save');
  await app.expectText('Below $150.00');
  await app.tapButtons('Back');
  await app.expectText('Deposit or transfer to account');

  await system.database.query('select credit_balance($1, 400, $2)', store.terminalId, store.id);
  await app.expectText('$500.00');
  await expect(app.getText('Your balance is low')).toBeHidden();
});
