import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Every browser test also fails on an uncaught exception or a request to an outside host. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, provideFixture) => {
    const outsideUrls: string[] = [];
    const exceptions: Error[] = [];
    page.on('pageerror', error => exceptions.push(error));
    await context.route(
      url => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
      route => {
        outsideUrls.push(route.request().url());
        return route.abort();
      }
    );

    await provideFixture(new AppDriver(page));

    expect(outsideUrls).toEqual([]);
    expect(exceptions).toEqual([]);
  },
});

export { expect };
