import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],
  page: async ({ page, baseURL, safeAreaInsets }, runTest) => {
    const errorMessages = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== new URL(baseURL).origin) {
        externalUrls.push(url.href);
      }
    });
    // Against the dev server, this keeps an edit from reloading the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await runTest(page);

    expect(errorMessages).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
