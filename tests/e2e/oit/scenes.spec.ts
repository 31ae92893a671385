import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { buildDailyOitDoses, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildDispute } from '../../support/disputes';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const PLAN = { id: 'plan', childId: 'theo' };
const NOW = new Date();
const WIDE_RANGE_DOSES_MG = [4000, 2000, 1000, 300, 120, 40, 12, 3, 1.5, 0.5, 0.1];
const LONG_HISTORY_DOSES_MG = [300, 300, 300, 300, 160, 300, 240, 160, 80, 40, 12];

function createDataSet(plan: Parameters<typeof buildOitPlan>[1], changes: RecordChange[] = []) {
  return { changes: [buildChild('Theo'), buildOitPlan(PLAN, plan), ...changes] };
}

const PRESCRIPTION_CONFLICT = createDataSet(
  { doseTimes: ['17:30'] },
  buildDispute(
    PLAN.id,
    { doseMg: 120, measuredAmount: '' },
    { doseMg: 40, measuredAmount: '⅛ teaspoon' },
    { doseMg: 160, measuredAmount: '½ teaspoon' }
  )
);

function pressTile(app: AppDriver) {
  return app.pressButton(/^OIT doses/);
}

async function openSamplePlan(app: AppDriver, ...buttonNames: string[]) {
  await app.selectRadio('Theo');
  await app.pressButton(/^OIT doses.*Peanut/);
  for (const buttonName of buttonNames) {
    await app.pressButton(buttonName);
  }
}

function openOnlyPlan(app: AppDriver) {
  return app.pressButton(/^OIT doses · /);
}

async function openChart(app: AppDriver) {
  await openOnlyPlan(app);
  await app.getText(/^(One dose|\d+ doses)/).waitFor();
  await app.getHeading('Dose over time').evaluate(heading => heading.scrollIntoView());
}

defineScenes('oit', [
  { name: 'plans-empty', navigate: pressTile, expectedText: 'No OIT plan yet' },
  {
    name: 'plans',
    dataSet: createDataSet({ doseTimes: ['17:30'] }, [
      buildOitPlan({ ...PLAN, id: 'egg' }, { food: 'Egg', doseMg: 1000, active: false }),
      buildOitPlan({ ...PLAN, id: 'cashew' }, { food: 'Cashew', doseMg: 0.5, dailyDoseCount: 2 }),
    ]),
    navigate: pressTile,
    expectedText: 'Cashew OIT',
    isFilled: true,
  },
  {
    name: 'plans-loading',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'stalled' });
      await pressTile(app);
    },
    expectedText: 'Loading…',
  },
  {
    name: 'plans-error',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'failingReads' });
      await pressTile(app);
    },
    expectedText: 'This didn’t load',
  },
  { name: 'plan', navigate: openSamplePlan, expectedText: /^67 doses/, isFilled: true },
  {
    name: 'plan-no-doses-reminders-denied',
    dataSet: createDataSet({ doseTimes: ['17:30'] }),
    deviceState: { arePermissionsDenied: true },
    navigate: openOnlyPlan,
    expectedText: 'No doses recorded',
  },
  {
    name: 'plan-ended-long-text',
    dataSet: createDataSet(
      {
        food: 'Lightly roasted, partially defatted peanut flour',
        measuredAmount: 'Two level clinic scoops stirred into a tablespoon of cold apple purée',
        schedule: 'With breakfast and dinner, at least nine hours apart, until the March visit',
        dailyDoseCount: 2,
        doseTimes: ['07:30', '17:30'],
        active: false,
      },
      buildDailyOitDoses(PLAN, NOW, 20, daysAgo => (daysAgo > 8 && daysAgo < 14 ? null : {}))
    ),
    navigate: async app => {
      await pressTile(app);
      await app.pressButton(/^Lightly/);
    },
    expectedText: /^15 doses/,
    isFilled: true,
  },
  {
    name: 'chart-one-dose',
    dataSet: createDataSet(
      { doseMg: 0.5 },
      buildDailyOitDoses(PLAN, NOW, 1, () => ({ doseMg: 0.5 }))
    ),
    navigate: openChart,
    expectedText: /^One dose/,
    isFilled: true,
  },
  {
    name: 'chart-wide-range',
    dataSet: createDataSet(
      { doseMg: 4000 },
      buildDailyOitDoses(PLAN, NOW, 76, daysAgo => ({
        doseMg: WIDE_RANGE_DOSES_MG[Math.floor(daysAgo / 7)],
        reaction: daysAgo % 33 === 0 ? 'Itchy mouth' : null,
      }))
    ),
    navigate: openChart,
    expectedText: /^Each grid line/,
    isFilled: true,
  },
  {
    name: 'chart-thousand-doses',
    dataSet: createDataSet(
      { doseMg: 300 },
      buildDailyOitDoses(PLAN, NOW, 1060, daysAgo =>
        daysAgo >= 470 && daysAgo < 530
          ? null
          : {
              doseMg: LONG_HISTORY_DOSES_MG[Math.floor(daysAgo / 100)],
              reaction: daysAgo % 177 === 0 ? 'Hives' : null,
            }
      )
    ),
    navigate: async app => {
      await openChart(app);
      await app.selectRadio('From the start');
    },
    expectedText: /^1000 doses/,
    isFilled: true,
  },
  {
    name: 'plan-editor',
    navigate: app => openSamplePlan(app, 'Edit plan'),
    expectedText: 'Dose times',
    isFilled: true,
  },
  {
    name: 'plan-extra-dose',
    navigate: app =>
      openSamplePlan(app, 'Log today’s dose', 'Save dose', 'Add to the log', 'Save dose'),
    expectedText: /One extra dose/,
    isFilled: true,
  },
  {
    name: 'prescription-new',
    navigate: app => openSamplePlan(app, 'New prescription'),
    expectedText: 'Save prescription',
    isFilled: true,
  },
  {
    name: 'prescription-correction',
    navigate: async app => {
      await openSamplePlan(app, 'Correct this prescription');
      await app.fillField('Dose in mg of protein', '160');
    },
    expectedText: /^The dose has changed/,
    isFilled: true,
  },
  {
    name: 'prescription-conflict',
    dataSet: PRESCRIPTION_CONFLICT,
    navigate: openOnlyPlan,
    expectedText: '40 or 160 mg protein',
    isFilled: true,
  },
  {
    name: 'dose-prescription-conflict',
    dataSet: PRESCRIPTION_CONFLICT,
    navigate: app => app.pressButton('Log Theo’s peanut dose'),
    expectedText: 'Two phones have different prescriptions',
    isFilled: true,
  },
  {
    name: 'dose',
    navigate: app => openSamplePlan(app, 'Log today’s dose'),
    expectedText: 'The clinic’s rules',
    isFilled: true,
  },
  {
    name: 'dose-warnings',
    navigate: async app => {
      await openSamplePlan(app, 'Log today’s dose', 'Save dose', 'Add to the log');
      await app.fillField('Amount in mg of protein', '240');
    },
    expectedText: 'A dose is already recorded for this day',
    isFilled: true,
  },
  {
    name: 'dose-reaction',
    navigate: async app => {
      await openSamplePlan(app);
      await app.pressButton(/^Yesterday/);
      await app.toggleCheckbox(/^There was a reaction/);
    },
    expectedText: 'Open emergency plan',
    isFilled: true,
  },
]);
