import { test as base, expect } from '@playwright/test';
import { serveBrowserApp } from '../dev/browser-export';
import { startTestSystem } from '../server/test/system';
import { createAppDriver } from './app-driver';

export { expect };

export const API_REQUESTS = /\/(v1\/|health)/;

/** `app` is open at Sign in, against a real server. `store` is registered, with `storeOptions`. */
export const signedOutTest = base.extend({
  system: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const system = await startTestSystem({ extendServer: serveBrowserApp });
      await use(system);
      await system.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ system }, use) => use(system.url),
  storeOptions: [{ balance: '100.00' }, { option: true }],
  store: async ({ system, storeOptions }, use) => use(await system.createStore(storeOptions)),

  async app({ page, system }, use) {
    await system.database.query('delete from notifications');
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto('/');
    await use(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

/** `app` is at Home, signed in as `store`. */
export const test = signedOutTest.extend({
  async app({ app, store, page }, use) {
    const pushChannelReady = page
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived'));
    await app.submitSignIn(store.terminalId);
    await app.expectText('Updated');
    await pushChannelReady;
    await use(app);
  },
});
