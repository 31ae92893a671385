/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { listDoseItems, listRestPeriods } from '@/domain/home/todayItems';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { buildOitDose } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';
import { createDailyMedicine, createOitPlan } from '../medicines/medicineRecords';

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
});

describe('listRestPeriods', () => {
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

  test('ask for one dose', () => {
    expect(listDoseItems(createTwoPlans([]), evening)).toMatchObject([{ isLoggable: true }]);
  });

  test('with different amounts ask for no dose once either has one', () => {
    const records = createTwoPlans(['2027-01-09T19:00'], { doseMg: 7 });

    expect(listDoseItems(records, evening)).toMatchObject([
      { isLoggable: false },
      { isLoggable: false },
    ]);
  });

  test('that a parent has called different ask for a dose each', () => {
    const records = createTwoPlans(['2027-01-09T19:00']);
    records.plans[0]!.distinctIds = ['other'];

    expect(listDoseItems(records, evening)).toMatchObject([
      { isLoggable: false },
      { isLoggable: true },
    ]);
  });
});
