import type { RecordChange } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { SAMPLE_SITE_URL } from '../../../dev/fixtures/recipePages';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/test';

async function swapForMilkAllergy(
  app: AppDriver,
  text: string,
  otherAllergies: RecordChange[] = []
) {
  await app.openApp({
    changes: [buildChild('Ada'), buildAllergy('ada', 'milk'), ...otherAllergies],
  });
  await app.pressButton(/^Swap a recipe/);
  await app.fillField('Recipe', text);
  await app.pressButton('Find swaps');
  await expect(app.getText('Option 1')).toBeVisible();
}

async function submitPancakesLink(app: AppDriver) {
  await app.pressButton(/^Swap a recipe/);
  await app.fillField('Paste link', `${SAMPLE_SITE_URL}/banana-pancakes`);
  await app.pressButton('Find swaps');
}

async function saveRecipeAndReload(app: AppDriver) {
  await app.pressButton('Save recipe');
  await app.getButton('Delete recipe').waitFor();
  await app.page.reload();
  await app.getButton(/^Saved recipes/).waitFor();
}

test('acceptance 2: butter is marked as milk and gets a substitute with a quantity', async ({
  app,
}) => {
  await swapForMilkAllergy(app, '100 g butter');

  await expect(app.getText('milk')).toBeVisible();
  await expect(app.getRadio(/^Option 1/)).toContainText(/\d+\s(g|ml)/);
});

test('acceptance 3: an unconfirmed tree nut allergy removes the cashew option', async ({ app }) => {
  await swapForMilkAllergy(app, '200 g cream cheese', [
    buildAllergy('ada', 'treeNuts', { confirmed: false }),
  ]);

  await expect(app.getText(/cashew/i)).toHaveCount(0);
});

test('acceptance 4: the cashew option is labelled as a common allergen', async ({ app }) => {
  await swapForMilkAllergy(app, '200 g cream cheese');

  await expect(app.getRadio(/cashew/i)).toContainText('Common allergen: tree nuts');
});

test('acceptance 5: offline, a link gives the offline message and text still swaps', async ({
  app,
}) => {
  await app.openApp('childrenOnly', { isOnline: false });

  await submitPancakesLink(app);
  await expect(
    app.getText("Can't fetch link offline; paste the ingredients instead.")
  ).toBeVisible();

  await app.fillField('Recipe', '100 g butter');
  await app.pressButton('Find swaps');
  await expect(app.getText('Option 1')).toBeVisible();
});

test('every way to enter a recipe is in the initial viewport for one child', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.openApp({ changes: [buildChild('Ada'), buildAllergy('ada', 'milk')] });

  await app.pressButton(/^Swap a recipe/);

  await expect(app.getButton('Take a photo')).toBeInViewport({ ratio: 1 });
});

test('a link failure is scrolled into view on a small screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp('largeFamily', { isOnline: false });

  await submitPancakesLink(app);

  await expect(app.getText(/^Can't fetch link offline/)).toBeInViewport({ ratio: 1 });
});

test('the notices leave the first ingredient in view on a small screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await swapForMilkAllergy(app, 'Pound cake\nServes 8\n200 g sugar\n200 g butter\nSalt', [
    buildAllergy('ada', 'Zingo'),
    buildAllergy('ada', 'sesame', { confirmed: false }),
  ]);

  await expect(app.getText('Not checked for sesame')).toBeInViewport({ ratio: 1 });
  await expect(app.getText(/^200\sg sugar/)).toBeInViewport({ ratio: 1 });
});

test('acceptance 6: a recipe saved from a link shows its photo offline', async ({ app, page }) => {
  await app.openApp('childrenOnly');
  await submitPancakesLink(app);
  await saveRecipeAndReload(app);

  await app.setDeviceState({ isOnline: false });
  await app.pressButton(/^Saved recipes/);
  await app.pressButton(/^Banana pancakes/);
  await app.getHeading('Banana pancakes').waitFor();

  await expect(page.getByRole('img', { name: 'Photo of Banana pancakes' })).toHaveJSProperty(
    'naturalWidth',
    800
  );
});

test('a new soy allergy invalidates a saved soy option', async ({ app }) => {
  await swapForMilkAllergy(app, '200 ml milk');
  await app.selectRadio(/soya/i);
  await saveRecipeAndReload(app);

  await app.pressButton('Edit Ada');
  await app.pressButton('Add allergy');
  await app.toggleCheckbox(/^Soy/);
  await app.selectRadio(/^Mild/);
  await app.selectRadio(/^Confirmed/);
  await app.pressButton('Save allergy');
  await app.getHeading('Ada’s profile').waitFor();
  await app.pressButton('Back');
  await app.pressButton(/^Saved recipes/);
  await app.pressButton(/Changed$/);

  await expect(app.getText('Changed since you saved it')).toBeVisible();
  await expect(app.getRadio(/soya/i)).toHaveCount(0);
});
