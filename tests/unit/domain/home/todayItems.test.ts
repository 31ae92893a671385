/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { listDoseItems, listRestPeriods } from '@/domain/home/todayItems';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { buildOitDose } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';
import { createDailyMedicine, createDose, createOitPlan } from '../medicines/medicineRecords';

function createRecords(
  planFields: Partial<OitPlan>,
  doseTimes: string[],
  doseFields: Partial<OitDose> = {}
) {
  const plan = createOitPlan(planFields);
  const oitDoses = doseTimes.map(time =>
    createRecord<'oitDose'>(buildOitDose(plan, new Date(time).toISOString(), doseFields))
  );
  return { plans: [plan], oitDoses, medicines: [], doseLogs: [] };
}

const evening = new Date('2027-01-09T19:30Z');

beforeEach(() => setTimeZone('Europe/London'));

describe('listDoseItems', () => {
  test('omits an empty slot once the day’s doses are all taken', () => {
    const records = createRecords({ dailyDoseCount: 2, doseTimes: ['08:00', '19:00'] }, [
      '2027-01-09T08:00',
      '2027-01-09T15:00',
    ]);

    expect(listDoseItems(records, evening).map(item => item.doses.length)).toEqual([2]);
  });

  test('marks a second dose on a once-daily plan', () => {
    const records = createRecords({ doseTimes: ['17:30'] }, [
      '2027-01-09T08:00',
      '2027-01-09T17:30',
    ]);

    expect(listDoseItems(records, evening)).toMatchObject([{ hasExtraDose: true }]);
  });

  test.each([
    [['2027-01-09T08:00'], true],
    [['2027-01-09T08:00', '2027-01-09T18:00'], false],
  ])('after %j, a twice-daily plan without times has isLoggable=%s', (doseTimes, isLoggable) => {
    const records = createRecords({ dailyDoseCount: 2, doseTimes: [] }, doseTimes);

    expect(listDoseItems(records, evening)).toMatchObject([{ isLoggable }]);
  });

  test('lists two packs of one drug once for each time, of which one is current', () => {
    const medicines = ['home', 'bag'].map(id => createDailyMedicine(['08:00', '20:00'], { id }));

    const items = listDoseItems({ plans: [], oitDoses: [], medicines, doseLogs: [] }, evening);

    expect(items).toMatchObject([{ isCurrent: false }, { isCurrent: true }]);
  });

  test('a morning dose does not count for the midday time of another pack', () => {
    const medicines = [createDailyMedicine(['08:00']), createDailyMedicine(['13:00'])];
    const doseLogs = [createDose('2027-01-09T08:05')];

    expect(listDoseItems({ plans: [], oitDoses: [], medicines, doseLogs }, evening)).toMatchObject([
      { source: medicines[0], doses: doseLogs },
      { source: medicines[1], doses: [], isLoggable: true },
    ]);
  });
});

describe('listRestPeriods', () => {
  test('uses the highest value of a disputed restHours', () => {
    const records = createRecords({ restHours: null }, ['2027-01-09T19:00']);
    Object.assign(records.plans[0]!, { conflicts: [{ options: [{ fields: { restHours: 2 } }] }] });

    expect(listRestPeriods(records, evening)).toMatchObject([
      { endsAt: '2027-01-09T21:00:00.000Z' },
    ]);
  });

  test('continues past midnight', () => {
    const records = createRecords({ restHours: 4 }, ['2027-01-09T21:00']);
    const now = new Date('2027-01-10T00:30');

    expect(getDoseRangeStart(now) < records.oitDoses[0]!.takenAt).toBe(true);
    expect(listRestPeriods(records, now)).toMatchObject([{ endsAt: '2027-01-10T01:00:00.000Z' }]);
  });

  test.each(['Europe/London', 'Asia/Tokyo'])(
    'keeps its length over a clock change in %s',
    timeZone => {
      const records = createRecords({ restHours: 1.5 }, ['2027-03-28T00:30Z']);
      setTimeZone(timeZone);

      expect(listRestPeriods(records, new Date('2027-03-28T01:45Z'))).toMatchObject([
        { endsAt: '2027-03-28T02:00:00.000Z' },
      ]);
    }
  );

  test('ignores a skipped dose', () => {
    const records = createRecords({ restHours: 2 }, ['2027-01-09T19:00'], { status: 'skipped' });

    expect(listRestPeriods(records, evening)).toEqual([]);
  });
});

describe('two active plans for one food', () => {
  function createTwoPlans(doseTimes: string[], fields: Partial<OitPlan> = {}) {
    const records = createRecords({ dailyDoseCount: 1, doseTimes: ['19:00'] }, doseTimes);
    return {
      ...records,
      plans: [...records.plans, { ...records.plans[0]!, id: 'other', ...fields }],
    };
  }

  test('share one rest period', () => {
    const records = createTwoPlans(['2027-01-09T19:00'], { restHours: 2 });
    records.plans[0]!.restHours = 2;

    expect(listRestPeriods(records, evening)).toHaveLength(1);
  });

  test('share one item', () => {
    expect(listDoseItems(createTwoPlans([]), evening)).toMatchObject([{ isLoggable: true }]);
  });

  test('with different amounts are not loggable once either has a dose', () => {
    const records = createTwoPlans(['2027-01-09T19:00'], { doseMg: 7 });

    expect(listDoseItems(records, evening)).toMatchObject([
      { isLoggable: false },
      { isLoggable: false },
    ]);
  });

  test('in distinctIds do not share their doses', () => {
    const records = createTwoPlans(['2027-01-09T19:00']);
    records.plans[0]!.distinctIds = ['other'];

    expect(listDoseItems(records, evening)).toMatchObject([
      { isLoggable: false },
      { isLoggable: true },
    ]);
  });
});
