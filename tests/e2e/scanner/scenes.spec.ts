import { openScanner } from './scannerActions';
import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildScan } from '../../../dev/fixtures/scanner';
import { EARLIER_CHOCOLATE_CREAMS, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const RESCAN_DATA_SET = {
  changes: [
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    buildAllergy('ada', 'egg'),
    buildChild('Theo'),
    buildAllergy('theo', 'sesame'),
    buildScan('ada', {
      barcode: SAMPLE_BARCODES.changed,
      listedProduct: EARLIER_CHOCOLATE_CREAMS,
      scannedAt: new Date(2026, 0, 2, 12),
    }),
  ],
};

async function typeIngredients(app: AppDriver, text: string, ...buttonNames: string[]) {
  await openScanner(app, ...buttonNames);
  await app.fillField('Ingredients', text);
  await app.pressButton('Check the ingredients');
}

async function openHistory(app: AppDriver, storageMode: FakeDeviceState['storageMode'] = 'normal') {
  await app.setDeviceState({ storageMode });
  await app.pressButton(/^Scan history/);
}

async function openSavedScan(app: AppDriver, name: RegExp) {
  await openHistory(app);
  await app.pressButton(name);
}

defineScenes('scanner', [
  {
    name: 'camera-permission',
    navigate: app => app.pressButton(/^Scan a label/),
    expectedText: 'Scan a barcode',
    isFilled: true,
  },
  {
    name: 'camera-denied',
    deviceState: { arePermissionsDenied: true },
    navigate: openScanner,
    expectedText: 'The camera isn’t allowed',
  },
  {
    name: 'camera-blocked',
    deviceState: { arePermissionsDenied: true },
    navigate: app => openScanner(app, 'Allow the camera'),
    expectedText: 'Open Settings',
  },
  {
    name: 'camera-failed',
    navigate: async app => {
      await openScanner(app, 'Turn the torch on');
      await app.page.evaluate(() => pipkinPreview.services.camera.props?.onError());
    },
    expectedText: 'The camera didn’t start',
  },
  {
    name: 'camera',
    navigate: openScanner,
    expectedText: 'Line up the barcode in the frame',
    isFilled: true,
  },
  {
    name: 'barcode-invalid',
    navigate: async app => {
      await openScanner(app, 'Type the barcode');
      await app.fillField('Barcode number', '2000000001013');
      await app.pressButton('Check this product');
    },
    expectedText: /^One of these digits/,
  },
  {
    name: 'result-contains',
    dataSet: 'childrenOnly',
    navigate: app => openScanner(app, 'Oat bars'),
    expectedText: 'Contains egg',
    isFilled: true,
  },
  {
    name: 'result-french',
    dataSet: 'childrenOnly',
    navigate: app => openScanner(app, 'Galettes'),
    expectedText: 'Contains milk',
  },
  {
    name: 'result-no-match',
    navigate: async app => {
      await openSavedScan(app, /^Sesame rice cakes/);
      // The sample trial gets its diary entry after launch.
      await app.getText(/^This has sesame/).waitFor();
    },
    expectedText: 'None of Ada’s allergens are listed',
  },
  {
    name: 'result-insufficient',
    navigate: app => openSavedScan(app, /^Fruit chews/),
    expectedText: /^There’s no ingredient list/,
  },
  {
    name: 'result-no-allergies',
    dataSet: { changes: [buildChild('Ada')] },
    navigate: app => openScanner(app, 'Oat bars'),
    expectedText: /^There is nothing to check/,
  },
  {
    name: 'result-changed',
    navigate: app => openSavedScan(app, /^Sea salt crisps/),
    expectedText: 'This result has changed',
  },
  {
    name: 'result-earlier-data',
    deviceState: { isOnline: false },
    navigate: app => openScanner(app, 'Rice cakes'),
    expectedText: /^Includes details saved/,
  },
  {
    name: 'result-long-text',
    dataSet: 'largeFamily',
    navigate: app => openSavedScan(app, /^Party biscuits/),
    expectedText: 'Rest of the family',
    isFilled: true,
  },
  {
    name: 'result-label-changed',
    dataSet: RESCAN_DATA_SET,
    navigate: app => openScanner(app, 'Creams'),
    expectedText: 'Added: whey powder',
    isFilled: true,
  },
  {
    name: 'result-superseded',
    dataSet: RESCAN_DATA_SET,
    navigate: async app => {
      await openScanner(app, 'Creams');
      await app.getText('Added: whey powder').waitFor();
      await openSavedScan(app, /Superseded/);
    },
    expectedText: /^Superseded by/,
  },
  {
    name: 'result-possible',
    navigate: app =>
      typeIngredients(
        app,
        'Rice, tomato, mozarela, onion, pasta, olive oil, basil, salt.',
        'Check the pack'
      ),
    expectedText: 'This may say milk',
  },
  {
    name: 'result-store-code',
    navigate: app => openScanner(app, 'Own brand'),
    expectedText: 'Is this Corn thins?',
    isFilled: true,
  },
  {
    name: 'result-reject-dialog',
    navigate: app => openScanner(app, 'Crisps', 'Not this product?'),
    expectedText: 'Is the pack a different product?',
  },
  {
    name: 'result-rejected',
    navigate: app => openScanner(app, 'Own brand', 'No, it isn’t'),
    expectedText: /^This barcode belongs to/,
  },
  {
    name: 'pack-saved-text',
    navigate: async app => {
      await typeIngredients(app, 'Sugar, milk.', 'Unknown', 'Type the ingredients');
      for (const name of ['Scan history', /Superseded/, 'Check the pack']) {
        await app.pressButton(name);
      }
    },
    expectedText: /^These are the ingredients saved/,
  },
  {
    name: 'history-menu',
    navigate: app => openSavedScan(app, /^More for Oat and honey bars/),
    expectedText: 'Delete scan',
  },
  {
    name: 'lookup-loading',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await app.page.evaluate(() => (pipkinPreview.services.productLookup.latencyMs = 600_000));
      await openScanner(app, 'Crisps');
    },
    expectedText: 'Looking this up for Ada…',
  },
  {
    name: 'lookup-offline',
    dataSet: 'childrenOnly',
    deviceState: { isOnline: false },
    navigate: app => openScanner(app, 'Crisps'),
    expectedText: 'Not checked yet',
  },
  {
    name: 'lookup-not-found',
    navigate: app => openScanner(app, 'Unknown'),
    expectedText: 'Product not found',
    isFilled: true,
  },
  {
    name: 'pack-empty',
    navigate: app => openScanner(app, 'Check the pack'),
    expectedText: 'Language on the pack',
  },
  {
    name: 'pack-photographed',
    navigate: app => openScanner(app, 'Unknown', 'Photograph the ingredients'),
    expectedText: 'Compare this with the original',
    isFilled: true,
  },
  {
    name: 'pack-recognizer-not-ready',
    navigate: async app => {
      await app.page.evaluate(() => (pipkinPreview.services.textRecognizer.lines = null));
      await openScanner(app, 'Check the pack', 'Take a photo');
    },
    expectedText: 'This phone can’t read photos yet',
  },
  {
    name: 'home-banner',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'egg'),
        buildScan('ada', { barcode: SAMPLE_BARCODES.containsEgg, status: 'pending' }),
      ],
    },
    expectedText: 'Oat and honey bars, scanned earlier',
  },
  { name: 'history', navigate: openHistory, expectedText: 'Oat and honey bars', isFilled: true },
  {
    name: 'history-empty',
    dataSet: 'childrenOnly',
    navigate: openHistory,
    expectedText: /^Every label you check/,
  },
  {
    name: 'result-unreadable-record',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'milk'),
        buildScan('ada', { id: 'unreadable', barcode: SAMPLE_BARCODES.oatDrink }),
        buildScan('ada', { barcode: SAMPLE_BARCODES.oatDrink }),
      ],
    },
    navigate: async app => {
      await app.page.evaluate(async () =>
        (await pipkinPreview.services.openSqlConnection()).runStatement(
          "UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99) WHERE id = ?",
          ['unreadable']
        )
      );
      await openSavedScan(app, /^Oat drink/);
    },
    expectedText: /needs a newer Pipkin or is damaged/,
    isFilled: true,
  },
  {
    name: 'history-no-results',
    navigate: async app => {
      await openHistory(app);
      await app.page.getByRole('searchbox').fill('lasagne');
    },
    expectedText: 'No scans match',
  },
  {
    name: 'history-loading',
    navigate: app => openHistory(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'history-error',
    navigate: app => openHistory(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
]);
