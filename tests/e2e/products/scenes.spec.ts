import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { EARLIER_CHOCOLATE_CREAMS, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { openScanner } from '../scanner/scannerActions';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

async function openOurFoods(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  for (const name of ['Our foods', ...buttonNames]) {
    await app.pressButton(name);
  }
}

async function openWithStorageMode(app: AppDriver, storageMode: FakeDeviceState['storageMode']) {
  await app.setDeviceState({ storageMode });
  await openOurFoods(app);
}

defineScenes('products', [
  {
    name: 'add',
    dataSet: { changes: [buildChild('Ada'), buildAllergy('ada', 'milk')] },
    navigate: app => openOurFoods(app, 'Add a food', 'Use the camera', 'Rice cakes'),
    expectedText: 'Add to Our foods',
    isFilled: true,
  },
  { name: 'list', navigate: openOurFoods, expectedText: 'Changed', isFilled: true },
  {
    name: 'list-large-family',
    dataSet: 'largeFamily',
    navigate: openOurFoods,
    expectedText: 'Changed',
  },
  {
    name: 'list-empty',
    dataSet: 'childrenOnly',
    navigate: openOurFoods,
    expectedText: 'No foods yet',
  },
  {
    name: 'list-no-results',
    navigate: async app => {
      await openOurFoods(app);
      await app.page.getByRole('searchbox').fill('lasagne');
    },
    expectedText: 'No foods match',
  },
  {
    name: 'list-waiting',
    deviceState: { isOnline: false },
    navigate: app => openOurFoods(app, 'Look for label changes'),
    expectedText: /waiting to be looked up$/,
  },
  {
    name: 'list-loading',
    navigate: app => openWithStorageMode(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'list-error',
    navigate: app => openWithStorageMode(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'product-changed',
    navigate: app => openOurFoods(app, /^Chocolate creams/),
    expectedText: 'Added: whey powder',
    isFilled: true,
  },
  {
    name: 'product-form',
    navigate: app => openOurFoods(app, /^Houmous/, /^Pack checked/),
    expectedText: 'Save food',
  },
  {
    name: 'scan-starred',
    navigate: app => openScanner(app, 'Houmous'),
    expectedText: /^Ada reacted to/,
  },
  {
    name: 'home-banner',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'milk'),
        ...buildStarredProduct(SAMPLE_BARCODES.changed, {
          listedProduct: EARLIER_CHOCOLATE_CREAMS,
        }),
      ],
    },
    navigate: app => openOurFoods(app, 'Look for label changes', 'Back'),
    expectedText: /one of your foods, has a new label$/,
  },
]);
