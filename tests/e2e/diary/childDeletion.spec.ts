import type { Page } from '@playwright/test';

import { createCompleteFamily, RECORD_TYPES } from '../../support/completeFamily';
import { expect, test } from '../support/test';

function readStorageOfAda(page: Page) {
  return page.evaluate(async () => {
    const { openSqlConnection, photoStorage } = pipkinPreview.services;
    const connection = await openSqlConnection();
    const rows = await connection.selectRows<{ record_type: string }>(
      "SELECT DISTINCT record_type FROM records WHERE child_id = 'ada' AND payload != '{}'",
      []
    );
    return {
      recordTypes: rows.map(row => row.record_type).sort(),
      photoNames: await photoStorage.listPhotoNames(),
    };
  });
}

test('acceptance 10: deleting a child removes every record and photo', async ({ app, page }) => {
  await app.openApp(createCompleteFamily(new Date()));
  const initialStorage = await readStorageOfAda(page);
  expect(initialStorage.recordTypes).toEqual(RECORD_TYPES.toSorted());
  expect(initialStorage.photoNames).toContain('ada-cake.arm.jpg');

  await app.pressButton('Edit Ada');
  await app.pressButton('Delete Ada');
  await app.pressButton('Delete');

  await expect.poll(() => readStorageOfAda(page)).toEqual({ recordTypes: [], photoNames: [] });
  for (const tileName of [/^Reaction diary/, /^Scan history/]) {
    await app.pressButton(tileName);
    await app.selectRadio('Everyone');
    await expect(app.getButton(/Theo/).first()).toBeVisible();
    await expect(app.getButton(/Birthday cake|Party biscuits/)).toHaveCount(0);
    await app.pressButton('Back');
  }
});
