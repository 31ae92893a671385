import { addDays } from 'date-fns/addDays';

import { buildClinicReport } from '@/documents/clinicReport';

import { BAKED_FORM, buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildClinicQuestion, buildTestResult } from '../../../dev/fixtures/clinic';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { createDocumentSource, NOW } from '../../support/documentSources';

const PARENT = { id: 'parent', childId: 'ada' };
const LADDER = [
  buildFoodTrial(PARENT, 'Milk', { kind: 'ladder', prescribedDate: '2026-02-01' }),
  buildLadderStep(PARENT, 0, 'Biscuit', { doneAt: '2026-06-15T12:00:00.000Z' }),
];

function getReportText(changes, overrides = {}) {
  const source = createDocumentSource([...changes, buildChild('Ada')]);
  return buildClinicReport({ ...source, ...overrides }).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

test.each([
  [
    '16.5 kg · Entered on 1 Jun 2026',
    buildChild('Ada', {
      weightKg: 16.5,
      weightEntry: { weightKg: 16.5, unit: 'kg', date: '2026-06-01' },
    }),
  ],
  ['Milk FPIES', buildAllergy('ada', 'milk', { subtype: 'fpies' })],
  ['baked egg (Dr Rao, 3 Nov 2025)', buildAllergy('ada', 'egg', { toleratedForms: [BAKED_FORM] })],
  ['Soy · Outgrown on 1 Jun 2026', buildAllergy('ada', 'soy', { outgrownDate: '2026-06-01' })],
  ['150 micrograms', buildMedicine('ada', { prescribedDose: '150 micrograms' })],
  ['&lt;0.1 kU/L', buildTestResult('ada', '2026-06-01', { resultText: '<0.1' })],
  ['1. Test for &lt;b&gt;kiwi?', buildClinicQuestion('ada', 'Test for <b>kiwi?')],
  [
    'A glass · Through breast milk',
    buildReaction('ada', { amountEaten: 'A glass', isThroughBreastMilk: true }),
  ],
])('prints "%s"', (expected, change) => {
  expect(getReportText([change])).toContain(expected);
});

test.each([
  ['a finished medicine', buildMedicine('ada', { name: 'Omitted', usedAt: NOW.toISOString() })],
  ['an asked question', buildClinicQuestion('ada', 'Omitted', { isAsked: true })],
])('omits %s', (_name, change) => {
  expect(getReportText([change])).not.toContain('Omitted');
});

test.each([
  ['Milk ladder', LADDER],
  ['Peanut OIT', [buildOitPlan(PARENT)]],
])('a report for January 2024 omits the %s of 2026', (title, changes) => {
  const period = { startDate: '2024-01-01', endDate: '2024-01-31' };

  expect(getReportText(changes)).toContain(title);
  expect(getReportText(changes, { period })).not.toContain(title);
});

test('a ladder omits progress from after the period', () => {
  const text = getReportText(LADDER, {
    period: { startDate: '2026-03-01', endDate: '2026-03-31' },
  });

  expect(text).toContain('Biscuit');
  expect(text).not.toContain('15 Jun 2026');
});

test.each([
  ['given', true],
  ['skipped', false],
])('for a %s OIT dose, printing "No reaction recorded" is %s', (status, expected) => {
  const text = getReportText([
    buildOitPlan(PARENT),
    buildOitDose(PARENT, NOW.toISOString(), { status }),
  ]);

  expect(text.includes('No reaction recorded')).toBe(expected);
});

test('an OIT dose with a reaction splits a run of merged doses', () => {
  const doses = [null, null, null, 'Itchy mouth', null, null].map((reaction, index) =>
    buildOitDose(PARENT, addDays(NOW, index - 6).toISOString(), { doseMg: 3, reaction })
  );

  expect(getReportText([buildOitPlan(PARENT), ...doses])).toMatch(
    /3 mg · 3 doses.*Itchy mouth.*3 mg · 2 doses/
  );
});
