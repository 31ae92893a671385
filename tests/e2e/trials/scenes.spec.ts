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

async function typeTrialFood(app: AppDriver, kind: RegExp, food: string) {
  await openTrials(app, 'Add a trial', kind);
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
    name: 'kind-dialog',
    navigate: app => openTrials(app, 'Add a trial'),
    expectedText: 'Food ladder',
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
    navigate: app => typeTrialFood(app, /^New food/, 'Zumbly kiwi yoghurt'),
    expectedText: /^Contains milk/,
    isFilled: true,
  },
  {
    name: 'introduction',
    navigate: app => openTrials(app, /^Tahini/),
    expectedText: /^Reaction on/,
    isFilled: true,
  },
  {
    name: 'introduction-empty',
    navigate: async app => {
      await typeTrialFood(app, /^New food/, 'Almond butter');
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
    name: 'ladder-editor',
    navigate: app => openTrials(app, /^Milk ladder/, 'Edit ladder'),
    expectedText: 'Delete ladder',
  },
  {
    name: 'ladder-empty',
    navigate: async app => {
      await typeTrialFood(app, /^Food ladder/, 'Egg');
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
