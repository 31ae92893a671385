import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const LADDER = { id: 'ladder', childId: 'ada' };

async function openTrials(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  for (const buttonName of [/^Food trials/, ...buttonNames]) {
    await app.pressButton(buttonName);
  }
}

async function typeTrialFood(app: AppDriver, buttonName: string, food: string) {
  await openTrials(app, buttonName);
  await app.fillField('Food', food);
}

async function choosePauseReason(app: AppDriver) {
  await openTrials(app, /^Milk ladder/, 'Pause');
  await app.selectRadio('Reaction');
  await app.fillField('Notes', 'Itchy rash on her chin');
}

defineScenes('trials', [
  { name: 'list', navigate: openTrials, expectedText: /^Reaction on/, isFilled: true },
  {
    name: 'list-empty',
    dataSet: 'childrenOnly',
    navigate: openTrials,
    expectedText: 'No food trials yet',
  },
  {
    name: 'list-loading',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'stalled' });
      await openTrials(app);
    },
    expectedText: 'Loading…',
  },
  {
    name: 'list-error',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'failingReads' });
      await openTrials(app);
    },
    expectedText: 'This didn’t load',
  },
  {
    name: 'first-taste',
    navigate: app => openTrials(app, 'Add a first taste'),
    expectedText: 'How did it go?',
    isFilled: true,
  },
  {
    name: 'allergen-history',
    navigate: app => openTrials(app, /^Common allergens/),
    expectedText: 'Reaction recorded',
    isFilled: true,
  },
  {
    name: 'editor-listed-food',
    navigate: app => typeTrialFood(app, 'Add a first taste', 'Zumbly kiwi yoghurt'),
    expectedText: /^Contains milk/,
    isFilled: true,
  },
  {
    name: 'introduction',
    navigate: app => openTrials(app, /^Tahini/),
    expectedText: /^Ada reacted to Tahini/,
    isFilled: true,
  },
  {
    name: 'introduction-recurring',
    navigate: app => openTrials(app, /^Salmon/),
    expectedText: 'Ate it again today',
    isFilled: true,
  },
  {
    name: 'introduction-empty',
    navigate: async app => {
      await typeTrialFood(app, 'Add a first taste', 'Almond butter');
      await app.selectRadio(/^Not offered/);
      await app.pressButton('Save food');
    },
    expectedText: 'Nothing recorded yet',
  },
  {
    name: 'entry-reaction',
    navigate: async app => {
      await openTrials(app, /^Salmon/, 'Record how it went');
      await app.selectRadio(/^Reaction/);
    },
    expectedText: 'Open emergency plan',
    isFilled: true,
  },
  {
    name: 'ladder',
    navigate: app => openTrials(app, /^Milk ladder/),
    expectedText: 'Step 3 of 6',
    isFilled: true,
  },
  {
    name: 'ladder-recipe',
    navigate: app => openTrials(app, /^Milk ladder/, /^Recipe: /),
    expectedText: /^For Ada’s ladder only/,
    isFilled: true,
  },
  {
    name: 'ladder-editor',
    navigate: app => openTrials(app, /^Milk ladder/, 'Edit ladder'),
    expectedText: 'Delete ladder',
  },
  {
    name: 'ladder-empty',
    navigate: async app => {
      await typeTrialFood(app, 'Add a ladder', 'Egg');
      await app.pressButton('Save ladder');
    },
    expectedText: 'Use the egg outline',
    isFilled: true,
  },
  {
    name: 'ladder-reorder',
    navigate: app => openTrials(app, /^Milk ladder/, 'Reorder'),
    expectedText: 'Done reordering',
    isFilled: true,
  },
  { name: 'ladder-pause', navigate: choosePauseReason, expectedText: 'Open emergency plan' },
  {
    name: 'ladder-paused',
    navigate: async app => {
      await choosePauseReason(app);
      await app.pressButton('Pause step');
    },
    expectedText: 'Resume',
  },
  {
    name: 'ladder-step-editor',
    navigate: async app => {
      await choosePauseReason(app);
      await app.pressButton('Pause step');
      await app.getButton('Resume').waitFor();
      await app.pressButton(/^Step 3/);
    },
    expectedText: 'Pauses',
    isFilled: true,
  },
  {
    name: 'ladder-done-long-text',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'milk'),
        buildFoodTrial(LADDER, 'Extensively heated cow’s milk protein', {
          kind: 'ladder',
          notes:
            'Stay on each step for at least two weeks, and never start one when she is unwell.',
        }),
        buildLadderStep(
          LADDER,
          0,
          'One eighth of a home-made biscuit baked for thirty minutes, building up to a whole one',
          { doneAt: '2026-03-02T12:00:00.000Z' }
        ),
      ],
    },
    navigate: app => openTrials(app, /^Extensively/),
    expectedText: 'Finish ladder',
    isFilled: true,
  },
]);
