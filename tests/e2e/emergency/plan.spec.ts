import { expect, test } from '../support/test';

test('acceptance 12: tapping a contact opens the dialler with that number', async ({
  app,
  page,
}) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');

  await app.pressButton(/^Call Tom Okafor/);

  expect(await page.evaluate(() => pipkinPreview.services.dialer.dialedNumbers)).toEqual([
    '07700900456',
  ]);
});

test('the adrenaline step and the call are visible without scrolling', async ({ app }) => {
  await app.openApp('sampleFamily');

  await app.pressButton('Ada’s emergency plan');

  await expect(app.getText('Give the adrenaline auto-injector now')).toBeInViewport();
  await expect(app.getButton('Call 999')).toBeInViewport();
});

test('full screen shows the allergens without scrolling', async ({ app }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');

  await app.pressButton('Show full screen');

  await expect(app.getText('Milk')).toBeInViewport();
});

test('the timer shows the parents’ call buttons without scrolling', async ({ app }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');

  await app.pressButton('Adrenaline given');

  await app.getText('Adrenaline · Saved').waitFor();
  await expect(app.getButton('Phone Mum').first()).toBeInViewport({ ratio: 1 });
});

test('the timer shows a failed save without scrolling', async ({ app }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');
  await app.setDeviceState({ storageMode: 'failingWrites' });

  await app.pressButton('Adrenaline given');

  await expect(app.getText(/^Not saved/)).toBeInViewport();
});

test.describe('a timer that is scrolled to its end', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('sampleFamily');
    await app.pressButton('Ada’s emergency plan');
    await app.pressButton('Adrenaline given');
    await app.getButton('Add details to the diary').scrollIntoViewIfNeeded();
  });

  test('scrolls to the prompt when it is due', async ({ app, page }) => {
    await app.setDeviceState({ clockOffsetMs: 302_000 });

    await expect(page.getByRole('timer')).toBeInViewport();
  });

  test('scrolls to the question after a possibly duplicate dose', async ({ app }) => {
    await app.setDeviceState({ clockOffsetMs: 70_000 });

    await app.pressButton('Second dose given');

    await expect(app.getText('One injection or two?')).toBeInViewport();
  });
});

test('the adrenaline timer persists across a reload', async ({ app, page }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');
  await app.pressButton('Adrenaline given');
  await app.getText('Adrenaline · Saved').waitFor();

  await page.reload();
  await app.pressButton(/^Ada had adrenaline/);

  await expect(page.getByRole('timer')).toBeVisible();
});

test('the preview shows the shared plan', async ({ app, page }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');

  await app.pressButton('Share as PDF');

  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Ada' })).toBeVisible();
});
