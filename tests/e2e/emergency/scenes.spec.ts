import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

function pressInPlan(...buttonNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of [/^Ada.*emergency plan$/, ...buttonNames]) {
      await app.pressButton(name);
    }
  };
}

function openPlanWithStorage(storageMode: 'stalled' | 'failingReads') {
  return async (app: AppDriver) => {
    await app.setDeviceState({ storageMode });
    await app.pressButton('Theo’s emergency plan');
  };
}

defineScenes('emergency', [
  { name: 'plan', navigate: pressInPlan(), expectedText: 'Nina Okafor', isFilled: true },
  {
    name: 'plan-unedited-offline',
    dataSet: 'childrenOnly',
    deviceState: { isOnline: false },
    navigate: pressInPlan(),
    expectedText: 'Add a contact',
    isFilled: true,
  },
  {
    name: 'plan-long-text',
    dataSet: 'largeFamily',
    navigate: pressInPlan(),
    expectedText: 'Nina Okafor',
  },
  {
    name: 'plan-north-america',
    navigate: async app => {
      await pressInPlan(/^Format and prescriber/)(app);
      await app.selectRadio(/^North America/);
      await app.pressButton('Save details');
      await app.getHeading('Ada').scrollIntoViewIfNeeded();
    },
    expectedText: 'Epinephrine given',
  },
  {
    name: 'plan-loading',
    navigate: openPlanWithStorage('stalled'),
    expectedText: /^Loading Theo’s/,
  },
  {
    name: 'plan-error',
    navigate: openPlanWithStorage('failingReads'),
    expectedText: 'Part of Theo’s plan didn’t load',
  },
  {
    name: 'full-screen',
    navigate: pressInPlan('Show full screen'),
    expectedText: 'Ada’s emergency plan',
    isFilled: true,
  },
  {
    name: 'no-dialler',
    deviceState: { arePermissionsDenied: true },
    navigate: pressInPlan(/^Call Nina/),
    expectedText: 'The call didn’t start',
    isFilled: true,
  },
  {
    name: 'timer',
    navigate: pressInPlan('Adrenaline given'),
    expectedText: 'Which device was used?',
    isFilled: true,
  },
  {
    name: 'timer-second-dose',
    navigate: async app => {
      await pressInPlan('Adrenaline given', /^Auto-injector Nursery/)(app);
      await app.setDeviceState({ clockOffsetMs: 320_000 });
      await app.pressButton('Second dose given');
      await app.setDeviceState({ clockOffsetMs: 398_000 });
    },
    expectedText: /^1:\d\d$/,
  },
  {
    name: 'timer-unsaved',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'failingWrites' });
      await pressInPlan('Adrenaline given')(app);
    },
    expectedText: /^Not saved/,
  },
  {
    name: 'home-after-adrenaline',
    navigate: pressInPlan('Adrenaline given', 'Back', 'Back'),
    expectedText: 'Swap a recipe',
    isFilled: true,
  },
  {
    name: 'steps-editor',
    navigate: pressInPlan(/^Severe steps/),
    expectedText: 'Save steps',
    isFilled: true,
  },
  {
    name: 'steps-editor-added',
    navigate: pressInPlan(/^Mild steps/, 'Add a step'),
    expectedText: 'Save steps',
  },
  {
    name: 'details-editor',
    navigate: pressInPlan(/^Format and prescriber/),
    expectedText: 'Save details',
    isFilled: true,
  },
  { name: 'number-editor', navigate: pressInPlan('Change number'), expectedText: 'Save number' },
  {
    name: 'contacts',
    navigate: pressInPlan('Edit contacts'),
    expectedText: 'Ada’s contacts',
    isFilled: true,
  },
  {
    name: 'contacts-empty',
    dataSet: 'childrenOnly',
    navigate: pressInPlan('Edit contacts'),
    expectedText: 'No contacts yet',
  },
  {
    name: 'contact-editor-invalid',
    navigate: async app => {
      await pressInPlan('Edit contacts', /^Nina/)(app);
      await app.fillField('Phone number', 'ask at reception');
      await app.pressButton('Save contact');
    },
    expectedText: /^Use digits only/,
  },
  {
    name: 'crash',
    navigate: async app => {
      await app.page.evaluate(() => {
        pipkinPreview.services.DateTimePicker = () => {
          throw new Error('Simulated render failure');
        };
      });
      await pressInPlan(/^Format and prescriber/, /^Review date/)(app);
    },
    expectedText: 'Something went wrong',
    isFilled: true,
  },
]);
