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

async function recordDoseWithDevice(app: AppDriver) {
  await pressInPlan('Adrenaline given', /^Auto-injector.*Nursery/)(app);
  await app.getText('It was a different device').waitFor();
}

async function openDueTimer(app: AppDriver) {
  await recordDoseWithDevice(app);
  await app.pressButton('Back');
  await app.setDeviceState({ clockOffsetMs: 302_000 });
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
      await pressInPlan('Edit this plan', /^Format and prescriber/)(app);
      await app.selectRadio(/^North America/);
      await app.pressButton('Save details');
      await app.getHeading('Edit Ada’s plan').waitFor();
      await app.pressButton('Back');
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
      await recordDoseWithDevice(app);
      await app.setDeviceState({ clockOffsetMs: 320_000 });
      await app.pressButton('Second dose given');
      await app.getButton('Edit dose 2').waitFor();
      await app.setDeviceState({ clockOffsetMs: 398_000 });
    },
    expectedText: /^1:\d\d$/,
  },
  {
    name: 'timer-due',
    navigate: async app => {
      await openDueTimer(app);
      await app.getText('5 minutes have passed').waitFor();
      await app.pressButton(/^Ada had adrenaline/);
    },
    expectedText: /^5:\d\d$/,
    isFilled: true,
  },
  { name: 'plan-due', navigate: openDueTimer, expectedText: '5 minutes have passed' },
  {
    name: 'home-due',
    navigate: async app => {
      await openDueTimer(app);
      await app.pressButton('Back');
    },
    expectedText: '5 minutes have passed',
  },
  {
    name: 'timer-duplicate',
    navigate: async app => {
      await pressInPlan('Adrenaline given')(app);
      await app.setDeviceState({ clockOffsetMs: 70_000 });
      await app.pressButton('Second dose given');
    },
    expectedText: 'One injection or two?',
  },
  {
    name: 'plan-wrong-time',
    navigate: async app => {
      await app.setDeviceState({ clockOffsetMs: 7_200_000 });
      await pressInPlan('Adrenaline given', 'Back')(app);
      await app.setDeviceState({ clockOffsetMs: 0 });
    },
    expectedText: 'Time looks wrong',
  },
  {
    name: 'plan-editor',
    navigate: pressInPlan('Edit this plan'),
    expectedText: 'Edit contacts',
    isFilled: true,
  },
  {
    name: 'device-instructions',
    navigate: pressInPlan(
      'Edit this plan',
      /^Photo of the instructions.*Nursery/,
      'Add a photo',
      'Take a photo'
    ),
    expectedText: 'Save photos',
  },
  {
    name: 'plan-fpies',
    dataSet: 'largeFamily',
    navigate: app => app.pressButton('Sam’s emergency plan'),
    expectedText: 'FPIES: milder signs',
    isFilled: true,
  },
  {
    name: 'contacts-from-sibling',
    navigate: async app => {
      for (const name of ['Theo’s emergency plan', 'Edit this plan', 'Edit contacts']) {
        await app.pressButton(name);
      }
    },
    expectedText: 'Copy Ada’s contacts',
  },
  {
    name: 'contact-editor-warning',
    navigate: async app => {
      await pressInPlan('Edit this plan', 'Edit contacts', /^Nina/)(app);
      await app.fillField('Phone number', '07700 9');
    },
    expectedText: /^Pipkin will dial 077009/,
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
    expectedText: 'Food trials',
    isFilled: true,
  },
  {
    name: 'steps-editor',
    navigate: pressInPlan('Edit this plan', /^Severe steps/),
    expectedText: 'Save steps',
    isFilled: true,
  },
  {
    name: 'steps-editor-added',
    navigate: pressInPlan('Edit this plan', /^Mild steps/, 'Add a step'),
    expectedText: 'Save steps',
  },
  {
    name: 'details-editor',
    navigate: pressInPlan('Edit this plan', /^Format and prescriber/),
    expectedText: 'Save details',
    isFilled: true,
  },
  { name: 'number-editor', navigate: pressInPlan('Change number'), expectedText: 'Save number' },
  {
    name: 'contacts',
    navigate: pressInPlan('Edit this plan', 'Edit contacts'),
    expectedText: 'Ada’s contacts',
    isFilled: true,
  },
  {
    name: 'contacts-empty',
    dataSet: 'childrenOnly',
    navigate: pressInPlan('Edit this plan', 'Edit contacts'),
    expectedText: 'No contacts yet',
  },
  {
    name: 'contact-editor-invalid',
    navigate: async app => {
      await pressInPlan('Edit this plan', 'Edit contacts', /^Nina/)(app);
      await app.fillField('Phone number', 'ask at reception');
      await app.pressButton('Save contact');
    },
    expectedText: /^Enter the phone number/,
  },
  {
    name: 'crash',
    navigate: async app => {
      await app.page.evaluate(() => {
        pipkinPreview.services.DateTimePicker = () => {
          throw new Error('Simulated render failure');
        };
      });
      await pressInPlan('Edit this plan', /^Format and prescriber/, /^Review date/)(app);
    },
    expectedText: 'Something went wrong',
    isFilled: true,
  },
]);
