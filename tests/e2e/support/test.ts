import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from './appDriver';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Returns a list that receives each uncaught exception of `page` and each outside request. */
async function collectFailures(page: Page) {
  const failures: (Error | string)[] = [];
  page.on('pageerror', error => failures.push(error));
  await page.context().route(
    url => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
    route => {
      failures.push(route.request().url());
      return route.abort();
    }
  );
  return failures;
}

/** Every browser test also fails on an uncaught exception or a request to an outside host. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const failures = await collectFailures(page);

    await provideFixture(new AppDriver(page));

    expect(failures).toEqual([]);
  },
});

/**
 * Like `test`, but a worker loads the page once, and each test starts with the app unmounted on a
 * new simulated device. Loading and compiling the bundle costs more than a short test.
 */
export const sharedPageTest = baseTest.extend<
  { app: AppDriver },
  { sharedPage: { page: Page; failures: unknown[] } }
>({
  sharedPage: [
    async ({ browser }, provideFixture, { project }) => {
      const { actionTimeout, baseURL, contextOptions, permissions, viewport } = project.use;
      const context = await browser.newContext({
        ...contextOptions,
        baseURL,
        permissions,
        viewport,
      });
      context.setDefaultTimeout(actionTimeout!);
      const page = await context.newPage();
      const failures = await collectFailures(page);
      await new AppDriver(page).openApp('freshInstall');
      await provideFixture({ page, failures });
      await context.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ sharedPage: { page, failures }, viewport }, provideFixture) => {
    await page.evaluate(() => pipkinPreview.switchToTemporaryDevice());
    await page.setViewportSize(viewport!);

    await provideFixture(new AppDriver(page));

    expect(failures.splice(0)).toEqual([]);
  },
});

export { expect };
