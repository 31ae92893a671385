import { STEP_KEYS } from '@/schemas/actionPlan';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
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

const DOSE_DISPUTE = {
  changes: [
    ...ADA,
    buildOitPlan(OIT_PLAN, { active: false }),
    ...[1, 2, 3, 4, 5, 6, 7].map(day => ({
      ...buildOitDose(OIT_PLAN, `2026-05-0${day}T17:30:00.000Z`),
      id: `dose${day}`,
    })),
    ...buildDispute('dose5', { doseMg: 120 }, { doseMg: 160 }, { doseMg: 60 }),
  ],
};

function openConflicts(app: AppDriver) {
  return app.pressButton(/^\d changes? to check/);
}

/** Home loads the conflicts too, so their screen has no data only after that query has failed. */
async function openUnloadedConflicts(app: AppDriver, storageMode: 'stalled' | 'failingReads') {
  await app.page.evaluate(async () => {
    const { services } = pipkinPreview;
    const connection = await services.openSqlConnection();
    services.openSqlConnection = async () => ({
      ...connection,
      selectRows: (sql, parameters) =>
        sql.includes('disputed_records')
          ? Promise.reject(new Error('Simulated read failure'))
          : connection.selectRows(sql, parameters),
    });
    await pipkinPreview.restartApp();
  });
  await app.pressButton('Edit Ada');
  const notice = app.getButton(/^Two devices disagree about this/).first();
  await notice.waitFor();
  await app.setDeviceState({ storageMode });
  await app.clickControl(notice);
}

defineScenes('sync', [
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
    name: 'conflicts-loading',
    dataSet: DISPUTES,
    navigate: app => openUnloadedConflicts(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'conflicts-error',
    dataSet: DISPUTES,
    navigate: app => openUnloadedConflicts(app, 'failingReads'),
    expectedText: 'This didn’t load',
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
    name: 'disputed-chart',
    dataSet: DOSE_DISPUTE,
    navigate: async app => {
      await app.pressButton(/^OIT doses/);
      await app.pressButton(/^Peanut OIT/);
      await app.getText('Dose over time').scrollIntoViewIfNeeded();
    },
    expectedText: 'Two versions',
    isFilled: true,
  },
]);
