import type { RecordChange } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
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

test('acceptance 2: butter is marked as milk and gets a substitute with a quantity', async ({
  app,
}) => {
  await swapForMilkAllergy(app, '100 g butter');

  await expect(app.getText('milk')).toBeVisible();
  await expect(app.getRadio(/^Option 1/)).toContainText(/\d+ (g|ml)/);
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
