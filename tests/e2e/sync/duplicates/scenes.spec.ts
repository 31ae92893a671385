import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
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

function openDuplicates(app: AppDriver) {
  return app.pressButton(/^This allergy list may be incomplete/);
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
    navigate: async app => {
      await openDuplicates(app);
      await app.pressButton('Same child: join them');
    },
    expectedText: 'Each child has one profile',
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
