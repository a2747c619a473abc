import { test as baseTest, expect } from '@playwright/test';

import { registerAccount } from './accounts';
import { startApiServer } from './apiServer';

const SERVER_START_TIMEOUT_MS = 300_000;

export const test = baseTest.extend({
  isSeeded: [false, { scope: 'worker', option: true }],

  apiServer: [
    async ({ isSeeded }, provide) => {
      const apiServer = await startApiServer({ isSeeded });
      await provide(apiServer);
      await apiServer.stopServer();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** `createAccount({ roles, displayName })` returns the user with `tokens` and an `api` client. */
  async createAccount({ apiServer }, provide) {
    await provide((options) => registerAccount(apiServer, options));
  },

  /**
   * `openApp(account, contextOptions)` opens the app as a new device, signed out without `account`.
   * An uncaught error in the app fails the test.
   */
  async openApp({ apiServer, browser, baseURL }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account, contextOptions = {}) => {
      const localStorage = account
        ? [{ name: 'auth-tokens', value: JSON.stringify(account.tokens) }]
        : [];
      const storageState = { cookies: [], origins: [{ origin: baseURL, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await context.addInitScript(
        (testApiUrl) => Object.assign(globalThis, { testApiUrl }),
        apiServer.url,
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
