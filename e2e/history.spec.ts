import { expect, test } from './fixtures';

const getRows = (app) => app.getButton(/\$\d/);

test.describe('a new store', () => {
  test.use({ storeOptions: { balance: '0.00' } });

  test('acceptance 3: History says "No transactions yet"', async ({ app }) => {
    await app.tapButtons('History');
    await app.expectText('No transactions yet');
  });
});

test.describe('with three transactions', () => {
  test.beforeEach(async ({ store, system: { database, sendScriptedSale } }) => {
    const oldSale = await store.completeSale({ target: '2221234567' });
    await database.query(
      `update transactions set created_at = '2026-01-08T02:30Z' where id = $1`,
      oldSale.id,
    );
    await store.completeSale({
      type: 'payment',
      operator_id: database.productIds.LUZ,
      target: '0099887766',
    });
    await sendScriptedSale(store, { submit: 'ACCEPTED' }, { target: '2228889999' });
  });

  test('acceptance 10: a search shows only the matching rows', async ({ app }) => {
    await app.tapButtons('History');
    await expect(getRows(app)).toHaveCount(3);
    await app.fillFields({ 'Phone or reference': '+52 (222) 123-4567' });
    await expect(getRows(app)).toHaveText([/222 123 4567/]);
  });

  test('a search without a match differs from an empty history', async ({ app }) => {
    await app.tapButtons('History');
    await app.fillFields({ 'Phone or reference': '555' });
    await app.expectText('Nothing matches');
    await app.tapButtons('Clear filters');
    await expect(getRows(app)).toHaveCount(3);
  });

  for (const [filter, option, expectedRows] of [
    ['Date', 'Today', [/222 888 9999/, /0099 8877 66/]],
    ['Type', 'Service payment', [/0099 8877 66/]],
    ['Status', 'Pending', [/222 888 9999/]],
  ]) {
    test(`the ${filter} filter narrows the list`, async ({ app }) => {
      await app.tapButtons('History', filter);
      await app.selectOption(option);
      await expect(getRows(app)).toHaveText(expectedRows);
    });
  }

  test("the calendar selects a day of the deployment's time zone", async ({ app, page }) => {
    await app.tapButtons('History', 'Date', 'To');
    await page.getByRole('dialog', { name: 'Calendar' }).getByLabel('Date').fill('2026-01-07');
    await app.tapButtons('Done', 'Close');
    await expect(getRows(app)).toHaveText([/222 123 4567.*Jan 7, 2026/]);
  });

  test('Check status asks the gateway', async ({ app, page, system }) => {
    await app.tapButtons('History');
    await app.expectScreen('History');
    await app.tapButtons(/222 888 9999/);
    await page.route('**/status-check', (route) => {
      system.gateway.setReplies('2228889999', { status: 'CONFIRMED' });
      return route.continue();
    });
    await app.tapButtons('Check status');
    await app.expectStatus('Confirmed');
  });

  test('Report a problem opens support with the details of the sale', async ({
    app,
    page,
    store,
  }) => {
    const [sale] = await store.listSales({ type: 'payment' });
    await app.tapButtons('History', /0099 8877 66/, 'Report a problem', 'Open support chat');
    const link = new URL(await page.getByRole('link').getAttribute('href'));
    expect(link.searchParams.get('text')).toContain(`Transaction ID: ${sale.id}`);
  });
});

test.describe('with more than one page', () => {
  test.use({ storeOptions: { balance: '5000.00' } });

  test.beforeEach(async ({ store }) => {
    await store.completeSale({ target: '2221110001' });
    await Promise.all(Array.from({ length: 70 }, () => store.completeSale()));
  });

  test('scrolling reaches the oldest sale', async ({ app, page }) => {
    await app.tapButtons('History');
    await getRows(app).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(app.getButton(/222 111 0001/)).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});
