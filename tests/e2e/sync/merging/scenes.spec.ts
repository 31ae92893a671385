import { buildDelete } from '@/domain/records/recordChanges';
import { STEP_KEYS } from '@/schemas/actionPlan';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import { buildDispute } from '../../../support/disputes';
import type { AppDriver } from '../../support/appDriver';
import { defineScenes } from '../../support/scenes';
import { receiveVersions } from '../syncActions';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const ADA = [buildChild('Ada', { dob: '2022-09-14', weightKg: 15 }), buildAllergy('ada', 'milk')];

function rewordPosition(text: string) {
  const keys = STEP_KEYS.international.severeSteps;
  return { severeSteps: keys.map(key => ({ key, text: key === 'position' ? text : null })) };
}

const ALLERGY_DISPUTE = buildDispute(
  'ada-milk',
  { severity: 'severe' },
  { severity: 'anaphylaxisRisk' },
  { severity: 'moderate' }
);

const DISPUTES = {
  changes: [
    ...ADA,
    buildActionPlan('ada'),
    buildOitPlan(OIT_PLAN),
    { ...buildMedicine('ada', { prescribedDose: '' }), id: 'pen' },
    ...ALLERGY_DISPUTE,
    ...buildDispute(
      'plan-ada',
      { severeSteps: null },
      rewordPosition('Lie Ada flat with her legs raised'),
      rewordPosition('Lie Ada down, or sit her up if breathing is hard')
    ),
    ...buildDispute(
      'pen',
      { prescribedDose: '' },
      { prescribedDose: '0.15 mg' },
      { prescribedDose: '0.3 mg' }
    ),
    ...buildDispute('ada', { weightKg: 15 }, { weightKg: 26 }, { weightKg: 16 }),
    ...buildDispute(
      'oit',
      { doseMg: 120, measuredAmount: '' },
      { doseMg: 40, measuredAmount: '⅛ teaspoon' },
      { doseMg: 160, measuredAmount: '½ teaspoon' }
    ),
  ],
};

const DELETIONS = {
  changes: [
    ...ADA,
    buildReaction('ada', { id: 'cake', food: 'Birthday cake' }),
    buildOitPlan(OIT_PLAN),
    ...Array.from({ length: 12 }, () => buildOitDose(OIT_PLAN, '2026-05-01T17:30:00.000Z')),
    buildChild('Theo', { name: 'Theodore Alexander Okafor-Whitfield' }),
    buildAllergy('theo', 'egg'),
    buildAllergy('theo', 'sesame'),
    buildActionPlan('theo'),
    buildDelete('theo-sesame'),
    buildDelete('oit'),
    buildDelete('theo'),
  ],
};

const TWO_ADAS = {
  changes: [
    ...ADA,
    buildAllergy('ada', 'peanut'),
    buildChild('Ada2', { name: 'Ada' }),
    buildAllergy('ada2', 'milk'),
  ],
};

type StorageMode = 'normal' | 'stalled' | 'failingReads';

function openConflicts(app: AppDriver) {
  return app.pressButton(/^\d changes? to check/);
}

async function openRecentlyDeleted(app: AppDriver, storageMode: StorageMode) {
  await app.pressButton('Settings');
  await app.setDeviceState({ storageMode });
  await app.pressButton(/^Recently deleted/);
}

function receiveDeletions(app: AppDriver) {
  const tombstone = { deleted: true, updatedAt: new Date(Date.now() + 60_000).toISOString() };
  return receiveVersions(app, { reaction: { ...tombstone, ancestorTags: [] } });
}

function openDuplicates(app: AppDriver) {
  return app.pressButton(/^This allergy list may be incomplete/);
}

defineScenes('merge', [
  { name: 'conflicts-home', dataSet: DISPUTES, expectedText: '5 changes to check', isFilled: true },
  {
    name: 'conflicts',
    dataSet: DISPUTES,
    navigate: openConflicts,
    expectedText: 'Anaphylaxis risk',
    isFilled: true,
  },
  {
    name: 'conflicts-empty',
    dataSet: { changes: [...ADA, ...ALLERGY_DISPUTE] },
    navigate: async app => {
      await openConflicts(app);
      await app.pressButton(/^Keep this for Milk: .*Moderate/);
    },
    expectedText: 'Nothing to check',
  },
  {
    name: 'conflicts-deletion',
    dataSet: { changes: ADA },
    navigate: async app => {
      await receiveVersions(app, {
        allergy: { deleted: true, updatedAt: '2020-01-01T00:00:00.000Z' },
      });
      await openConflicts(app);
    },
    expectedText: 'Delete again',
  },
  {
    name: 'disputed-plan',
    dataSet: DISPUTES,
    navigate: app => app.pressButton(/emergency plan/i),
    expectedText: /16 kg or 26 kg/,
  },
  {
    name: 'disputed-child',
    dataSet: DISPUTES,
    navigate: app => app.pressButton('Edit Ada'),
    expectedText: 'Two devices disagree about this',
    isFilled: true,
  },
  {
    name: 'delete-child',
    navigate: async app => {
      await app.pressButton('Edit Ada');
      await app.pressButton('Delete Ada');
    },
    expectedText: /shared recipes? stays?/,
    isFilled: true,
  },
  {
    name: 'deletion-home',
    dataSet: DELETIONS,
    navigate: async app => {
      await receiveDeletions(app);
      await app.pressButton('Back');
    },
    expectedText: /^Deleted: Diary entry/,
  },
  {
    name: 'deleted',
    dataSet: DELETIONS,
    navigate: async app => {
      await receiveDeletions(app);
      await app.pressButton(/^Deleted: Diary entry/);
    },
    expectedText: /Erased in 30 days/,
    isFilled: true,
  },
  {
    name: 'deleted-erase',
    dataSet: DELETIONS,
    navigate: async app => {
      await openRecentlyDeleted(app, 'normal');
      await app.pressButton('Erase now: Peanut');
    },
    expectedText: 'Erase Peanut?',
  },
  {
    name: 'deleted-empty',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'normal'),
    expectedText: 'Nothing deleted lately',
  },
  {
    name: 'deleted-loading',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'deleted-error',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'deleted-only-child',
    dataSet: { changes: [...ADA, buildDelete('ada')] },
    expectedText: 'Deleted: Ada',
  },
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
