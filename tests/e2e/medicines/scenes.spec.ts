import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import { createSampleChildren } from '../../../dev/fixtures/children';
import { createMedicinesWithAlerts } from '../../../dev/fixtures/medicines';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const now = new Date();
const children = createSampleChildren(now);
const alertDataSet = {
  ...children,
  changes: [...children.changes, ...createMedicinesWithAlerts(now).changes],
};

async function pressInMedicines(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  for (const buttonName of [/^Medicines/, ...buttonNames]) {
    await app.pressButton(buttonName);
  }
}

async function openDoseLog(app: AppDriver) {
  await pressInMedicines(app);
  await app.pressButton('Dose log');
}

async function openInStorageMode(app: AppDriver, storageMode: FakeDeviceState['storageMode']) {
  await app.getText(/expires in 10 days/).waitFor();
  await app.setDeviceState({ storageMode });
  await pressInMedicines(app);
}

defineScenes('medicines', [
  { name: 'banners-collapsed', dataSet: alertDataSet, expectedText: 'Show 4 more' },
  {
    name: 'banners-expanded',
    dataSet: alertDataSet,
    navigate: app => app.pressButton('Show 4 more'),
    expectedText: 'Show fewer',
    isFilled: true,
  },
  {
    name: 'expiry-backup',
    navigate: async app => {
      await pressInMedicines(app, 'Add medicine');
      await app.selectRadio('Auto-injector');
      await app.fillField('Name', 'Auto-injector');
      await app.fillField('Where it’s kept', 'Nursery bag');
      await app.fillField('Expiry month', `12/${new Date().getFullYear() + 1}`);
      await app.pressButton('Save medicine');
    },
    expectedText: 'Add to calendar',
    isFilled: true,
  },
  {
    name: 'exact-alarm-dialog',
    navigate: async app => {
      await app.page.evaluate(() => {
        pipkinPreview.services.notificationScheduler.isExactAlarmGranted = false;
      });
      await pressInMedicines(app, 'Add medicine');
      await app.selectRadio('Auto-injector');
      await app.fillField('Name', 'Junior pen');
      await app.pressButton('Save medicine');
    },
    expectedText: 'Get reminders on time?',
  },
  {
    name: 'caregiver-name',
    navigate: async app => {
      await app.pressButton('Settings');
      await app.pressButton(/^Who uses this phone/);
    },
    expectedText: 'Save name',
  },
  {
    name: 'banners-error',
    navigate: async app => {
      await app.getText(/expires in 10 days/).waitFor();
      await app.setDeviceState({ storageMode: 'failingReads', clockOffsetMs: 24 * 60 * 60 * 1000 });
      await app.setDeviceState({ isInForeground: false });
      await app.setDeviceState({ isInForeground: true });
    },
    expectedText: 'Medicine warnings may be missing',
  },
  {
    name: 'list',
    navigate: app => pressInMedicines(app),
    expectedText: 'Auto-injectors',
    isFilled: true,
  },
  {
    name: 'list-alerts',
    dataSet: alertDataSet,
    navigate: app => pressInMedicines(app),
    expectedText: 'No expiry date recorded',
    isFilled: true,
  },
  {
    name: 'list-empty',
    dataSet: 'childrenOnly',
    navigate: app => pressInMedicines(app),
    expectedText: 'No medicines yet',
  },
  {
    name: 'list-loading',
    navigate: app => openInStorageMode(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'list-error',
    navigate: app => openInStorageMode(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'list-denied',
    deviceState: { arePermissionsDenied: true },
    navigate: app => pressInMedicines(app),
    expectedText: 'Reminders are off on this phone',
  },
  {
    name: 'details',
    navigate: app => pressInMedicines(app, /^Cetirizine/),
    expectedText: 'Prescribed dose',
    isFilled: true,
  },
  {
    name: 'details-expired',
    dataSet: alertDataSet,
    navigate: app => app.pressButton(/has expired/),
    expectedText: /use it if no in-date one is at hand/,
  },
  {
    name: 'details-used',
    navigate: app => pressInMedicines(app, /^Auto-injector.*Nursery bag/, 'Mark as used'),
    expectedText: 'Mark as not used',
  },
  {
    name: 'details-no-expiry',
    dataSet: alertDataSet,
    navigate: app => pressInMedicines(app, /^Adrenaline nasal spray/),
    expectedText: 'Add expiry date',
  },
  {
    name: 'editor',
    dataSet: alertDataSet,
    navigate: app => pressInMedicines(app, /^Preventer/, 'Edit medicine'),
    expectedText: 'What is it?',
    isFilled: true,
  },
  {
    name: 'editor-new',
    navigate: app => pressInMedicines(app, 'Add medicine'),
    expectedText: /^Another Auto-injector/,
  },
  {
    name: 'editor-invalid',
    navigate: async app => {
      await pressInMedicines(app, 'Add medicine');
      await app.fillField('Prescribed dose', '-5 ml');
      await app.fillField('Expiry month', '13/27');
      await app.pressButton('Save medicine');
    },
    expectedText: 'Enter the medicine’s name.',
  },
  {
    name: 'replace',
    navigate: async app => {
      await pressInMedicines(app, /^Auto-injector.*Nursery bag/, 'Replace');
      await app.fillField('Expiry month', `MAR ${now.getFullYear() + 1}`);
    },
    expectedText: /^In date until the end of March/,
    isFilled: true,
  },
  {
    name: 'dose-log',
    navigate: openDoseLog,
    expectedText: 'Cetirizine syrup · 2.5 ml',
    isFilled: true,
  },
  {
    name: 'dose-log-empty',
    dataSet: 'childrenOnly',
    navigate: openDoseLog,
    expectedText: 'No doses recorded',
  },
  {
    name: 'dose-editor',
    navigate: app => pressInMedicines(app, /^Salbutamol/, 'Log a dose'),
    expectedText: 'Which medicine?',
    isFilled: true,
  },
  {
    name: 'dose-editor-adrenaline',
    navigate: app => pressInMedicines(app, /^Auto-injector.*Nursery bag/, 'Log a dose'),
    expectedText: 'Mark this device as used',
  },
  {
    name: 'dose-editor-invalid',
    navigate: async app => {
      await openDoseLog(app);
      await app.pressButton('Log a dose');
      await app.fillField('Amount', 'ml');
      await app.pressButton('Save dose');
    },
    expectedText: 'Choose a medicine or enter its name.',
  },
]);
