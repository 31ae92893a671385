import {
  getPrescriptionAt,
  getPreviousPrescriptions,
  hasUnprescribedAmount,
} from '@/domain/oit/prescriptions';

import { buildOitPlan } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';

const NOW = new Date('2027-03-01T10:00:00.000Z');
const PLAN = createRecord<'oitPlan'>(
  buildOitPlan(
    { id: 'plan', childId: 'theo' },
    {
      previousPrescriptions: [
        { doseMg: 40, dailyDoseCount: 1, replacedAt: '2027-01-01T10:00:00.000Z' },
        { doseMg: 80, dailyDoseCount: 1, replacedAt: '2027-02-01T10:00:00.000Z' },
      ],
    }
  )
);

test.each([
  ['2026-12-31T17:00:00.000Z', 40],
  ['2027-01-01T10:00:00.000Z', 80],
  ['2027-02-01T17:00:00.000Z', 120],
])('the prescription at %s is %d mg', (instant, doseMg) => {
  expect(getPrescriptionAt(PLAN, instant).doseMg).toBe(doseMg);
});

test.each([
  ['given', 120, false],
  ['given', 80, true],
  ['given', 240, true],
  ['partial', 60, false],
  ['partial', 240, true],
  ['skipped', 0, false],
] as const)('a %s dose of %d mg differs from 120 mg: %s', (status, doseMg, expected) => {
  expect(hasUnprescribedAmount({ status, doseMg }, PLAN)).toBe(expected);
});

test.each([
  { doseMg: 160, dailyDoseCount: 1 },
  { doseMg: 120, dailyDoseCount: 2 },
])('a change to %o appends the replaced prescription', prescription => {
  expect(getPreviousPrescriptions(PLAN, prescription, NOW)).toEqual([
    ...PLAN.previousPrescriptions,
    { doseMg: 120, dailyDoseCount: 1, replacedAt: NOW.toISOString() },
  ]);
});

test('an unchanged prescription appends nothing', () => {
  expect(getPreviousPrescriptions(PLAN, PLAN, NOW)).toEqual(PLAN.previousPrescriptions);
});
