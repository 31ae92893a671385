import { BAKED_FORM, buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildFoodTrial, buildTrialEntry } from '../../../dev/fixtures/trials';
import { openScanner } from '../scanner/scannerActions';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const LONG_FOOD_NAME =
  'The chocolate and hazelnut birthday cake from the bakery beside the swimming pool';

const SOYA_REACTION = {
  changes: [
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    buildAllergy('ada', 'egg', { toleratedForms: [BAKED_FORM] }),
    buildReaction('ada', { food: 'soya yogurt' }),
  ],
};

const TRIAL = { id: 'trial', childId: 'ada' };

const SOYA_NOTE = 'Ada reacted to soya yogurt on 14 Mar 2020';

function pressInDiary(...buttonNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of [/^Reaction diary/, ...buttonNames]) {
      await app.pressButton(name);
    }
  };
}

function openDiaryWithStorage(storageMode: 'stalled' | 'failingReads') {
  return async (app: AppDriver) => {
    await app.setDeviceState({ storageMode });
    await app.pressButton(/^Reaction diary/);
  };
}

defineScenes('diary', [
  {
    name: 'list',
    navigate: async app => {
      await app.pressButton(/^Reaction diary/);
      await app.selectRadio('Everyone');
    },
    expectedText: 'Tahini',
    isFilled: true,
  },
  {
    name: 'list-empty',
    dataSet: 'childrenOnly',
    navigate: pressInDiary(),
    expectedText: 'No reactions recorded',
  },
  { name: 'list-loading', navigate: openDiaryWithStorage('stalled'), expectedText: 'Loading…' },
  {
    name: 'list-error',
    navigate: openDiaryWithStorage('failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'entry',
    navigate: pressInDiary(/^Birthday cake/),
    expectedText: /^Auto-injector/,
    isFilled: true,
  },
  { name: 'photo', navigate: pressInDiary(/^Birthday cake/, 'Photo 1'), expectedText: 'Zoom in' },
  {
    name: 'photo-zoomed',
    navigate: pressInDiary(/^Birthday cake/, 'Photo 1', 'Zoom in'),
    expectedText: 'Zoom out',
  },
  {
    name: 'entry-long-text',
    dataSet: { changes: [buildChild('Ada'), buildReaction('ada', { food: LONG_FOOD_NAME })] },
    navigate: pressInDiary(/^The chocolate/),
    expectedText: 'No dose recorded.',
  },
  {
    name: 'entry-from-trial',
    navigate: pressInDiary(/^Tahini/),
    expectedText: 'Could it be sesame?',
    isFilled: true,
  },
  {
    name: 'move-dose',
    navigate: pressInDiary(/^Birthday cake/, 'Move this dose'),
    expectedText: 'Which reaction was it for?',
  },
  {
    name: 'move-entry-device',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildChild('Theo'),
        buildReaction('ada', { id: 'entry', food: 'Cake' }),
        buildMedicine('ada', { id: 'pen', location: 'Nursery bag' }),
        buildDoseLog('ada', new Date('2020-03-14T12:40Z'), {
          reactionId: 'entry',
          medicineId: 'pen',
          drug: 'Auto-injector',
          amount: '0.15 mg',
          isAdrenaline: true,
          deviceIndex: 0,
        }),
      ],
    },
    navigate: pressInDiary(/^Cake/, 'Move to another child', 'Theo'),
    expectedText: 'Was Ada’s device used?',
    isFilled: true,
  },
  {
    name: 'possible-reaction',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildFoodTrial(TRIAL, 'Zorblat and yogurt'),
        buildTrialEntry(TRIAL, '2020-03-14', { outcome: 'unsure', notes: 'Red cheeks' }),
      ],
    },
    navigate: pressInDiary(/^Zorblat/),
    expectedText: 'Could it be zorblat?',
  },
  {
    name: 'backdated-dose',
    navigate: async app => {
      await pressInDiary(
        /^Birthday cake/,
        'Edit entry',
        /^When and how much/,
        'Clear the time eaten'
      )(app);
      await app.pickDate(/^Started/, '01/02/2024');
      await app.pressButton('Save to Ada’s diary');
    },
    expectedText: 'Move the dose too?',
  },
  {
    name: 'recent-foods',
    navigate: pressInDiary('Log a reaction', 'Recent scans and recipes'),
    expectedText: 'Party biscuits',
  },
  {
    name: 'kept-draft',
    navigate: async app => {
      await pressInDiary('Log a reaction')(app);
      await app.toggleCheckbox('A few hives');
      // This query is queued behind the draft's write.
      await app.pressButton('Recent scans and recipes');
      await app.getText('Party biscuits').waitFor();
      await app.page.evaluate(() => pipkinPreview.restartApp());
    },
    expectedText: 'Ada’s diary entry isn’t saved yet',
  },
  {
    name: 'note-on-swap',
    dataSet: SOYA_REACTION,
    navigate: async app => {
      await app.pressButton(/^Swap a recipe/);
      await app.fillField('Recipe', '200 g yogurt\n2 eggs');
      await app.pressButton('Find swaps');
    },
    expectedText: SOYA_NOTE,
    isFilled: true,
  },
  {
    name: 'note-on-scan',
    dataSet: SOYA_REACTION,
    navigate: async app => {
      await openScanner(app, 'Check the pack');
      await app.fillField('Ingredients', 'Rice flour, soya flour, sugar, egg, salt.');
      await app.pressButton('Check the ingredients');
    },
    expectedText: SOYA_NOTE,
  },
  {
    name: 'note-on-trial',
    dataSet: SOYA_REACTION,
    navigate: async app => {
      await app.pressButton(/^Food trials/);
      await app.pressButton('Add a first taste');
      await app.fillField('Food', 'Tofu');
    },
    expectedText: SOYA_NOTE,
  },
  {
    name: 'form-expanded',
    navigate: pressInDiary(
      'Log a reaction',
      'More symptoms',
      'Tummy and stools',
      'When and how much'
    ),
    expectedText: 'Through breast milk',
    isFilled: true,
  },
  {
    name: 'form-empty',
    navigate: pressInDiary('Log a reaction'),
    expectedText: 'Give auto-injector',
    isFilled: true,
  },
  {
    name: 'form',
    navigate: pressInDiary(/^Birthday cake/, 'Edit entry'),
    expectedText: 'Add medication',
    isFilled: true,
  },
  {
    name: 'medication',
    navigate: pressInDiary('Log a reaction', 'Add medication'),
    expectedText: /^Last recorded dose/,
  },
]);
