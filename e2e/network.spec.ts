import pg from 'pg';
import { PIN, WRONG_PIN } from '../server/test/api-client';
import { API_REQUESTS, expect, test } from './fixtures';

const SEND_REQUEST = '**/v1/transactions';

test('acceptance 8: offline, the banner shows and Send is disabled', async ({ app, context }) => {
  await expect.poll(app.readStorage).toContain('Aura');
  await context.setOffline(true);
  await app.enterTopUp();
  await app.expectScreen('Confirm');
  await app.expectText('Offline');
  await expect(app.getButton('Send')).toBeDisabled();
});

test('after a cold start with no network, the cache shows until the server answers', async ({
  app,
  page,
}) => {
  await app.sellTopUp({ phone: '222 123 4567' });
  await expect.poll(app.readStorage).toContain('80.00');
  await page.route(API_REQUESTS, (route) => route.abort());
  await app.restartApp();

  await app.expectText('$80.00');
  await app.expectText('stale');
  await app.tapButtons('History', /222 123 4567.*Confirmed/, 'Sell again');
  await app.expectDetail('Commission', '$1.10');

  await page.unroute(API_REQUESTS);
  await expect(app.getText('Offline')).toBeHidden();
});

test('Send works while the system wrongly says offline', async ({ app, page }) => {
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
  await app.sellTopUp();
  await app.expectStatus('Confirmed');
});

test('a captive portal counts as offline', async ({ app, page }) => {
  await page.route(API_REQUESTS, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await app.tapButtons('Refresh');
  await app.expectText('Offline');
});

/** Sends a top-up that reaches the server, and then loses the response and the network. */
async function loseAnswer(app, page) {
  await app.enterTopUp();
  await page.route(SEND_REQUEST, async (route) => {
    await route.fetch();
    await page.route(API_REQUESTS, (laterRoute) => laterRoute.abort());
    await route.abort();
  });
  await app.sendSale();
  await app.expectStatus('Outcome unknown');
}

test('"Sell anyway" makes a second sale beside one whose answer was lost', async ({
  app,
  page,
  store,
}) => {
  await loseAnswer(app, page);
  await app.tapButtons('New sale');
  await app.enterTopUp();
  await app.expectScreen('Confirm');
  await page.unrouteAll();
  await app.tapButtons('Sell anyway');
  await app.sendSale();
  await app.expectStatus('Confirmed');
  expect(await store.listSales()).toHaveLength(2);
});

test('lost answer: after the app is killed, the one sale is found and shown', async ({
  app,
  page,
  store,
}) => {
  await loseAnswer(app, page);
  expect(await app.readStorage()).not.toContain(`\\"${PIN}\\"`);

  await page.goto('about:blank');
  await page.unrouteAll();
  await app.restartApp();
  await app.expectStatus('Confirmed');
  expect(await store.listSales()).toHaveLength(1);
});

test.describe('a Send that has not reached the server', () => {
  async function loseSend(app, page) {
    await page.route(SEND_REQUEST, (route) => route.abort());
    const request = page.waitForRequest(SEND_REQUEST);
    await app.sellTopUp();
    await app.expectText('The sale has not arrived so far');
    await page.unroute(SEND_REQUEST);
    return (await request).postDataJSON();
  }

  test('keeps its reference when it is keyed again, also past a wrong PIN', async ({
    app,
    page,
    store,
  }) => {
    const lostRequest = await loseSend(app, page);
    await app.tapButtons('Send again');
    await app.sendSale(WRONG_PIN);
    await app.expectText('Wrong PIN');

    await app.restartApp();
    await app.tapButtons('New sale');
    await app.sellTopUp();
    await app.expectStatus('Confirmed');
    expect(await store.listSales()).toMatchObject([{ client_ref: lostRequest.client_ref }]);
  });

  test('is found if it arrives late', async ({ app, page, store }) => {
    await store.sendSale(await loseSend(app, page));
    await app.expectStatus('Confirmed');
  });

  test('is never resent, and is reported as not sent after 10 minutes', async ({
    app,
    page,
    store,
  }) => {
    await page.clock.install();
    await app.restartApp();
    await loseSend(app, page);
    await page.clock.fastForward('10:30');
    await app.expectText('It never arrived, and nothing was charged');
    expect(await store.listSales()).toEqual([]);
  });
});

test('a slow database gives the retry toast', async ({ app, system }) => {
  const lockHolder = new pg.Client(system.database.url);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table balances');
  await app.tapButtons('Refresh');
  await app.expectText('Service unavailable, retry');
  await app.expectText('stale');

  await lockHolder.end();
  await app.getText(/^Retry$/).click();
  await expect(app.getText('stale')).toBeHidden();
});
