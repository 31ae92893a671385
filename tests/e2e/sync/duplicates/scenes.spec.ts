import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildContact } from '../../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../../dev/fixtures/oit';
import type { AppDriver } from '../../support/appDriver';
import { defineScenes } from '../../support/scenes';

const ADA = [buildChild('Ada', { dob: '2022-09-14', weightKg: 15 }), buildAllergy('ada', 'milk')];

const TWO_ADAS = {
  changes: [
    ...ADA,
    buildAllergy('ada', 'peanut'),
    buildChild('Ada2', { name: 'Ada' }),
    buildAllergy('ada2', 'milk'),
  ],
};

const DUPLICATE_RECORDS = {
  changes: [
    ...TWO_ADAS.changes,
    buildMedicine('ada', { location: 'Nursery bag' }),
    buildMedicine('ada2', { name: 'Adrenaline pen' }),
    buildOitPlan({ id: 'oit', childId: 'ada' }, { doseTimes: ['17:30'] }),
    buildOitPlan({ id: 'oit2', childId: 'ada2' }, { doseTimes: ['17:30'] }),
    buildContact('ada', 'Nina Okafor', { role: 'Mum' }),
    buildContact('ada2', 'Mum'),
  ],
};

function openDuplicates(app: AppDriver) {
  return app.pressButton(/^This allergy list may be incomplete/);
}

async function mergeChildren(app: AppDriver) {
  await openDuplicates(app);
  await app.pressButton('Same child: join them');
}

async function openMergedPlan(app: AppDriver) {
  await mergeChildren(app);
  await app.pressButton('Done');
  await app.pressButton(/emergency plan/i);
}

defineScenes('sync', [
  { name: 'duplicates-home', dataSet: TWO_ADAS, expectedText: /two profiles for Ada/ },
  {
    name: 'duplicates',
    dataSet: TWO_ADAS,
    navigate: openDuplicates,
    expectedText: 'Are these the same Ada?',
    isFilled: true,
  },
  {
    name: 'duplicates-empty',
    dataSet: TWO_ADAS,
    navigate: mergeChildren,
    expectedText: 'Each child has one profile',
  },
  {
    name: 'duplicate-records-notice',
    dataSet: DUPLICATE_RECORDS,
    navigate: mergeChildren,
    expectedText: '3 things may be listed twice',
  },
  {
    name: 'duplicate-records',
    dataSet: DUPLICATE_RECORDS,
    navigate: async app => {
      await mergeChildren(app);
      await app.pressButton(/^3 things may be listed twice/);
    },
    expectedText: 'One OIT plan or two?',
    isFilled: true,
  },
  {
    name: 'duplicate-records-plan',
    dataSet: DUPLICATE_RECORDS,
    navigate: async app => {
      await openMergedPlan(app);
      await app.getText('This may be listed twice').scrollIntoViewIfNeeded();
    },
    expectedText: 'This may be listed twice',
  },
  {
    name: 'duplicate-records-share',
    dataSet: DUPLICATE_RECORDS,
    navigate: async app => {
      await openMergedPlan(app);
      await app.getText('This may be listed twice').waitFor();
      await app.pressButton('Share as PDF');
    },
    expectedText: 'Share anyway',
    isFilled: true,
  },
  {
    name: 'existing-name',
    dataSet: { changes: ADA },
    navigate: async app => {
      await app.pressButton('Add a child');
      await app.fillField('Name', 'Ada');
      await app.pressButton(/^Save/);
    },
    expectedText: 'Ada is already here',
    isFilled: true,
  },
]);
