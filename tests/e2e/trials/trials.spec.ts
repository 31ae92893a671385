import { buildChild } from '../../../dev/fixtures/children';
import { buildFoodTrial } from '../../../dev/fixtures/trials';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/test';

async function startTrial(app: AppDriver, buttonName: string, food: string) {
  await app.openApp('childrenOnly');
  await app.pressButton(/^Food trials/);
  await app.pressButton(buttonName);
  await app.fillField('Food', food);
}

test('an entry of a new food appears under its common allergen', async ({ app }) => {
  await startTrial(app, 'Add a first taste', 'Salmon');

  await app.selectRadio(/^No reaction seen/);
  await app.fillField('Amount', 'One flake');
  await app.pressButton('Save food');
  await expect(app.getText('One flake · No reaction seen')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Common allergens/);

  await expect(app.getButton(/^Fish.*Last tried today · Salmon/)).toBeVisible();
});

test.describe('a ladder from an outline', () => {
  async function pauseCurrentStep(app: AppDriver) {
    await app.pressButton('Pause');
    await app.selectRadio('Illness');
    await app.pressButton('Pause step');
  }

  test.beforeEach(async ({ app }) => {
    await startTrial(app, 'Add a ladder', 'Milk');
    await app.pressButton('Save ladder');
    await app.pressButton('Use the milk outline');
  });

  test('advances when a step is marked done', async ({ app }) => {
    await app.pressButton('Mark done');

    await expect(app.getHeading('Step 2 of 6')).toBeVisible();
  });

  test('shows "Mark done" again when a paused step is resumed', async ({ app }) => {
    await pauseCurrentStep(app);

    await app.pressButton('Resume');

    await expect(app.getButton('Mark done')).toBeVisible();
  });
});

test('the outline of an empty ladder is in the initial viewport', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.openApp({
    changes: [
      buildChild('Ada'),
      buildFoodTrial({ id: 'ladder', childId: 'ada' }, 'Egg', { kind: 'ladder' }),
    ],
  });

  await app.pressButton(/^Food trials/);
  await app.pressButton(/^Egg ladder/);

  await expect(app.getButton('Use the egg outline')).toBeInViewport({ ratio: 1 });
});
