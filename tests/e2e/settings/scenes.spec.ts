import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

async function openCommonAllergens(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton(/^Common allergens/);
}

defineScenes('settings', [
  {
    name: 'list',
    navigate: app => app.pressButton('Settings'),
    expectedText: 'Appearance',
    isFilled: true,
  },
  { name: 'common-allergens', navigate: openCommonAllergens, expectedText: 'Crustaceans' },
  {
    name: 'allergen-reference',
    navigate: async app => {
      await openCommonAllergens(app);
      await app.pressButton('Milk');
    },
    expectedText: 'Where it can hide',
    isFilled: true,
  },
]);
