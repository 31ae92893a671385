import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

async function openCommonAllergens(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton(/^Common allergens/);
}

async function openCredits(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton(/^Sources and credits/);
}

async function searchLibraries(app: AppDriver, searchText: string) {
  await openCredits(app);
  await app.pressButton(/^Software licences/);
  await app.page.getByRole('searchbox').fill(searchText);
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
  {
    name: 'privacy-policy',
    dataSet: 'freshInstall',
    navigate: app => app.pressButton(/Privacy policy$/),
    expectedText: 'What stays on your phone',
    isFilled: true,
  },
  { name: 'credits', navigate: openCredits, expectedText: 'BSACI', isFilled: true },
  {
    name: 'licenses',
    navigate: app => searchLibraries(app, ''),
    expectedText: 'AndroidX',
    isFilled: true,
  },
  {
    name: 'licenses-no-results',
    navigate: app => searchLibraries(app, 'haggis'),
    expectedText: 'No software matches',
  },
  {
    name: 'license',
    navigate: async app => {
      await searchLibraries(app, 'vector-icons material');
      await app.pressButton(/^@react-native-vector-icons.material/);
    },
    expectedText: /Permission is hereby granted/,
    isFilled: true,
  },
]);
