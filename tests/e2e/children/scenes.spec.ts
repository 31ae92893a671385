import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

async function pressInChildEditor(app: AppDriver, buttonName: string | RegExp) {
  await app.pressButton('Edit Ada');
  await app.pressButton(buttonName);
}

defineScenes('children', [
  {
    name: 'editor',
    navigate: app => app.pressButton('Edit Ada'),
    expectedText: /^Allowed: baked egg/,
    isFilled: true,
  },
  {
    name: 'editor-invalid',
    navigate: async app => {
      await app.pressButton('Add a child');
      await app.fillField('Weight in kg', '900');
      await app.pressButton('Save child');
    },
    expectedText: 'Enter your child’s name.',
  },
  {
    name: 'delete-confirmation',
    navigate: app => pressInChildEditor(app, 'Delete Ada'),
    expectedText: 'Delete Ada?',
    isFilled: true,
  },
  {
    name: 'photo-source',
    navigate: app => pressInChildEditor(app, 'Change photo'),
    expectedText: 'Take a photo',
  },
  {
    name: 'photo-denied',
    deviceState: { arePermissionsDenied: true },
    navigate: async app => {
      await pressInChildEditor(app, 'Change photo');
      await app.pressButton('Take a photo');
    },
    expectedText: 'Pipkin isn’t allowed to use the camera.',
  },
  {
    name: 'allergy',
    navigate: app => pressInChildEditor(app, /^Milk/),
    expectedText: 'Which food?',
    isFilled: true,
  },
  {
    name: 'allergy-free-text',
    navigate: async app => {
      await pressInChildEditor(app, 'Add allergy');
      await app.toggleCheckbox('Other food');
      await app.fillField('Food name', 'pea');
    },
    expectedText: 'We’ll look for pea',
  },
  {
    name: 'allergy-several',
    navigate: async app => {
      await pressInChildEditor(app, 'Add allergy');
      for (const name of ['Tree nuts', 'Cashew', 'Pistachio']) {
        await app.toggleCheckbox(name);
      }
    },
    expectedText: 'Save 2 allergies',
    isFilled: true,
  },
  {
    name: 'allergy-tolerated',
    navigate: async app => {
      await pressInChildEditor(app, /^Egg/);
      await app.pressButton(/^Kind/);
      await app.pressButton('Another form');
    },
    expectedText: 'Baked egg',
    isFilled: true,
  },
  {
    name: 'outgrown-confirmation',
    navigate: async app => {
      await pressInChildEditor(app, /^Egg/);
      await app.pressButton('Mark as outgrown');
    },
    expectedText: 'Stop checking for egg?',
  },
  {
    name: 'outgrown',
    navigate: async app => {
      await app.selectRadio('Theo');
      await app.pressButton('Edit Theo');
    },
    expectedText: /^Outgrown on/,
  },
]);
