/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { createDoseChart, MAX_BUCKET_COUNT } from '@/domain/oit/doseChart';
import type { OitDose } from '@/schemas/oit';

import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';

const PLAN = createRecord<'oitPlan'>(
  buildOitPlan({ id: 'plan', childId: 'theo' }, { dailyDoseCount: 3 })
);
const SKIPPED = { status: 'skipped', doseMg: 0 } as const;

function getDate(dayIndex: number, hour = 17) {
  return new Date(2027, 2, 10 + dayIndex, hour, 30);
}

function createDose(dayIndex: number, fields: Partial<OitDose> = {}, hour?: number) {
  const takenAt = getDate(dayIndex, hour).toISOString();
  return createRecord<'oitDose'>(buildOitDose({ id: 'plan', childId: 'theo' }, takenAt, fields));
}

/** The time axis has ten days, so one day is 0.1 wide. */
function createTenDayChart(doses: OitDose[]) {
  return createDoseChart(PLAN, doses, getDate(9))!;
}

test('returns null without doses', () => {
  expect(createDoseChart(PLAN, [])).toBeNull();
});

test('draws a single dose as a point on the last day of a week', () => {
  const chart = createDoseChart(PLAN, [createDose(0)]);

  expect(chart).toMatchObject({
    segments: [],
    markers: [{ kind: 'isolated', position: 13 / 14, doseMg: 120 }],
    axisDates: ['2027-03-04', '2027-03-07', '2027-03-10'],
  });
});

test('starts a new segment when the dose changes', () => {
  const doses = [createDose(0, { doseMg: 80 }), createDose(1, { doseMg: 80 }), createDose(2)];

  expect(createTenDayChart(doses).segments).toEqual([
    { start: 0, end: 0.2, doseMg: 80 },
    { start: 0.2, end: 0.3, doseMg: 120 },
  ]);
});

test('leaves days without a dose empty', () => {
  const doses = [0, 1, 7, 8].map(dayIndex => createDose(dayIndex));

  expect(createTenDayChart(doses).segments).toEqual([
    { start: 0, end: 0.2, doseMg: 120 },
    { start: 0.7, end: 0.9, doseMg: 120 },
  ]);
});

test('draws a skipped dose as a marker and not as a dose of zero', () => {
  expect(createTenDayChart([createDose(0, SKIPPED)])).toMatchObject({
    segments: [],
    markers: [{ kind: 'skipped', position: 0.05 }],
  });
});

test('marks a reaction at its own dose when the day has a higher one', () => {
  const doses = [createDose(0, { doseMg: 60, reaction: 'Hives' }, 8), createDose(0)];

  expect(createTenDayChart(doses).markers).toContainEqual({
    kind: 'reaction',
    position: 0.05,
    doseMg: 60,
  });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'keeps late daily doses contiguous over a daylight saving change in %s',
  timeZone => {
    setTimeZone(timeZone);
    const doses = Array.from({ length: 40 }, (_, dayIndex) => createDose(dayIndex, {}, 23));

    expect(createDoseChart(PLAN, doses)!.segments).toEqual([{ start: 0, end: 1, doseMg: 120 }]);
  }
);

describe('with up to three years of doses', () => {
  const propertyOptions = { seed: 1, numRuns: 25 };
  const dosesArbitrary = fc
    .array(
      fc.record({
        dayIndex: fc.nat(1095),
        doseMg: fc.constantFrom(0.1, 3, 120, 4000),
        reaction: fc.constantFrom(null, null, null, 'Hives'),
      }),
      { maxLength: 1000, size: 'max' }
    )
    .map(items => [
      { dayIndex: 0, doseMg: 1, reaction: null },
      ...items.toSorted((first, second) => first.dayIndex - second.dayIndex),
    ]);

  function createChart(items: ({ dayIndex: number } & Partial<OitDose>)[]) {
    const doses = items.map(({ dayIndex, ...fields }) => createDose(dayIndex, fields));
    return createDoseChart(PLAN, doses, getDate(1095))!;
  }

  test('has at most one segment for each bucket', async () => {
    const property = fc.property(dosesArbitrary, items => {
      expect(createChart(items).segments.length).toBeLessThanOrEqual(MAX_BUCKET_COUNT);
    });

    await fc.assert(property, propertyOptions);
  });

  test('marks every reaction at its dose and within a bucket of its day', async () => {
    const property = fc.property(dosesArbitrary, items => {
      const { markers } = createChart(items);
      const unmarkedItems = items.filter(
        ({ dayIndex, doseMg, reaction }) =>
          reaction !== null &&
          !markers.some(
            marker =>
              marker.doseMg === doseMg &&
              Math.abs(marker.position - dayIndex / 1096) < 1 / MAX_BUCKET_COUNT
          )
      );
      expect(unmarkedItems).toEqual([]);
    });

    await fc.assert(property, propertyOptions);
  });
});

test('marks a second dose on a once-daily plan', () => {
  const doses = [createDose(0, {}, 8), createDose(0), createDose(1)];

  const chart = createDoseChart({ ...PLAN, dailyDoseCount: 1 }, doses, getDate(9));

  expect(chart!.markers).toEqual([{ kind: 'extra', position: 0.05, doseMg: 120 }]);
});

test('marks a prescription that has no dose yet within the dose axis', () => {
  const previousPrescriptions = [
    { doseMg: 120, dailyDoseCount: 1, replacedAt: getDate(4).toISOString() },
  ];
  const plan = { ...PLAN, doseMg: 300, previousPrescriptions };

  const chart = createDoseChart(plan, [createDose(0), createDose(1)], getDate(9))!;

  expect(chart.markers).toEqual([{ kind: 'prescription', position: 0.45, doseMg: 300 }]);
  expect(chart.scale.ticks.at(-1)).toBe(300);
});
