import {
  getPrescriptionAt,
  hasUnprescribedAmount,
  listPrescriptions,
  toPrescriptionFields,
} from '@/domain/oit/prescriptions';

import { buildOitPlan } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';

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
  expect(hasUnprescribedAmount({ status, doseMg, takenAt: '2027-03-01T10:00:00.000Z' }, PLAN)).toBe(
    expected
  );
});

function addPrescription(doseMg: number, startedAt: string) {
  return toPrescriptionFields([
    ...listPrescriptions(PLAN),
    { doseMg, dailyDoseCount: 2, measuredAmount: '2 ml', startedAt },
  ]);
}

test('the latest prescription is stored in the fields that a format 1 release shows', () => {
  expect(addPrescription(40, '2027-03-01T10:00:00.000Z')).toMatchObject({
    doseMg: 40,
    dailyDoseCount: 2,
    measuredAmount: '2 ml',
    previousPrescriptions: [
      ...PLAN.previousPrescriptions,
      { doseMg: 120, dailyDoseCount: 1, replacedAt: '2027-03-01T10:00:00.000Z' },
    ],
  });
});

test('a backdated prescription is inserted in order of start time', () => {
  const prescriptions = listPrescriptions(addPrescription(60, '2027-01-15T10:00:00.000Z'));

  expect(prescriptions.map(({ doseMg }) => doseMg)).toEqual([40, 80, 60, 120]);
});
