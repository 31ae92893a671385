import type { Locator } from '@playwright/test';

import { openScanner } from './scannerActions';
import { expect, test } from '../support/test';

const AMBER_TEXT_COLOR = 'rgb(79, 51, 0)';

async function swipeLeft(row: Locator, distance: number) {
  const { mouse } = row.page();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 10;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('acceptance 7: traces of milk give an amber card and a history entry', async ({ app }) => {
  await app.openApp('childrenOnly');

  await openScanner(app, 'Crisps');

  await expect(app.getText('May contain milk')).toHaveCSS('color', AMBER_TEXT_COLOR);
  await app.pressButton('Scan history');
  await expect(app.getButton(/^Sea salt crisps/)).toContainText('May contain milk');
});

test('acceptance 8: an unknown product is saved as unresolved and offers manual entry', async ({
  app,
}) => {
  await app.openApp('childrenOnly');

  await openScanner(app, 'Unknown');

  await expect(app.getHeading('Product not found')).toBeVisible();
  await expect(app.getButton('Type the ingredients')).toBeVisible();
  await app.pressButton('Scan history');
  await expect(app.getButton(/^Barcode \d+/)).toContainText('Product not found');
});

test('a scan made offline resolves on reconnection', async ({ app }) => {
  await app.openApp('childrenOnly', { isOnline: false });
  await openScanner(app, 'Oat bars');
  await expect(app.getHeading('Not checked yet')).toBeVisible();

  await app.setDeviceState({ isOnline: true });

  await expect(app.getText('Contains egg')).toBeVisible({ timeout: 15_000 });
});

test('a swipe deletes one history row, and Undo restores it', async ({ app }) => {
  await app.openApp('sampleFamily');
  await app.pressButton(/^Scan history/);
  const row = app.getButton(/^Oat and honey bars/);

  await swipeLeft(row, 250);

  await expect(row).toBeHidden();
  await expect(app.getButton(/^Sesame rice cakes/)).toBeInViewport({ ratio: 0.99 });
  await app.pressButton('Undo');
  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test('a short swipe returns the history row to its position', async ({ app }) => {
  await app.openApp('sampleFamily');
  await app.pressButton(/^Scan history/);
  const row = app.getButton(/^Oat and honey bars/);

  await swipeLeft(row, 80);

  await expect(row).toBeInViewport({ ratio: 0.99 });
});
