import type { Page } from '@playwright/test';

import { CHILD_RECORD_TYPES, createCompleteFamily } from '../../support/completeFamily';
import { expect, test } from '../support/test';

const LISTS = [
  { tileName: /^Reaction diary/, deletedTitle: 'Birthday cake', remainingTitle: 'Hummus' },
  {
    tileName: /^Scan history/,
    deletedTitle: 'Party biscuits',
    remainingTitle: 'Galettes au beurre',
  },
];

function readStorageOfAda(page: Page) {
  return page.evaluate(async () => {
    const { openSqlConnection, photoStorage } = pipkinPreview.services;
    const connection = await openSqlConnection();
    const rows = await connection.selectRows<{ record_type: string }>(
      "SELECT DISTINCT record_type FROM records WHERE child_id = 'ada' AND payload != '{}'",
      []
    );
    // A recipe that Ada shared passes to Theo with its photo.
    const siblingRows = await connection.selectRows<{ id: string }>(
      "SELECT id FROM records WHERE child_id != 'ada' AND deleted = 0",
      []
    );
    const photoNames = await photoStorage.listPhotoNames();
    return {
      recordTypes: rows.map(row => row.record_type).sort(),
      photoNames: photoNames.filter(
        name => !siblingRows.some(({ id }) => name.startsWith(`${id}.`))
      ),
    };
  });
}

test('acceptance 10: deleting a child removes every record and photo', async ({ app, page }) => {
  await app.openApp(createCompleteFamily(new Date()));
  const initialStorage = await readStorageOfAda(page);
  expect(initialStorage.recordTypes).toEqual(CHILD_RECORD_TYPES.toSorted());
  expect(initialStorage.photoNames).toContain('ada-cake.arm.jpg');

  await app.pressButton('Edit Ada');
  await app.pressButton('Delete Ada');
  await app.pressButton('Delete');
  await app.getHeading('Theo').waitFor();
  for (const name of ['Settings', /^Recently deleted/, 'Erase now: Ada', 'Erase', 'Back', 'Back']) {
    await app.pressButton(name);
  }

  await expect.poll(() => readStorageOfAda(page)).toEqual({ recordTypes: [], photoNames: [] });
  for (const { tileName, deletedTitle, remainingTitle } of LISTS) {
    await app.pressButton(tileName);
    await expect(app.getText(remainingTitle)).toBeVisible();
    await expect(app.getText(deletedTitle)).toHaveCount(0);
    await app.pressButton('Back');
  }
});
