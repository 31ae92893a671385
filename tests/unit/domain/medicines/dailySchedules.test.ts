import { findOverdueSlot, listDailySchedules } from '@/domain/medicines/dailySchedules';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { createDailyMedicine, createDose, createMedicine } from './medicineRecords';

const twiceDaily = createDailyMedicine(['08:00', '20:00']);
const morning = new Date('2027-01-09T09:00');
const evening = new Date('2027-01-09T21:00');
const morningDueAt = new Date('2027-01-09T08:00').toISOString();
const eveningDueAt = new Date('2027-01-09T20:00').toISOString();

function findOverdueTime(medicine: Medicine, doses: DoseLog[], now: Date) {
  const [schedule] = listDailySchedules([medicine]);
  return schedule && findOverdueSlot(schedule, doses, now)?.dueAt;
}

describe('listDailySchedules', () => {
  test('merges the times of two packs of one drug in order', () => {
    const schoolPack = createDailyMedicine(['13:00'], { name: 'cetirizine SYRUP' });

    expect(listDailySchedules([twiceDaily, schoolPack])).toEqual([
      [
        { timeOfDay: '08:00', medicine: twiceDaily },
        { timeOfDay: '13:00', medicine: schoolPack },
        { timeOfDay: '20:00', medicine: twiceDaily },
      ],
    ]);
  });

  test.each([{ childId: 'theo' }, { name: 'Inhaler' }])('separates a pack with %j', fields => {
    expect(listDailySchedules([twiceDaily, { ...twiceDaily, ...fields }])).toHaveLength(2);
  });
});

describe('findOverdueSlot', () => {
  test('returns undefined before the first daily time', () => {
    expect(findOverdueTime(twiceDaily, [], new Date('2027-01-09T07:59'))).toBeUndefined();
  });

  test('returns only the latest elapsed time', () => {
    expect(findOverdueTime(twiceDaily, [], evening)).toBe(eveningDueAt);
  });

  test('counts a dose given early', () => {
    expect(findOverdueTime(twiceDaily, [createDose('2027-01-09T18:30')], evening)).toBeUndefined();
  });

  test('does not count a late morning dose for the evening', () => {
    expect(findOverdueTime(twiceDaily, [createDose('2027-01-09T10:00')], evening)).toBe(
      eveningDueAt
    );
  });

  test('does not count a late dose of the previous day', () => {
    expect(findOverdueTime(twiceDaily, [createDose('2027-01-08T23:30')], morning)).toBe(
      morningDueAt
    );
  });

  test('counts a dose just before midnight for a time just after it', () => {
    const medicine = createDailyMedicine(['00:15']);

    expect(findOverdueTime(medicine, [createDose('2027-01-08T23:55')], morning)).toBeUndefined();
  });

  test.each([
    ['another pack of the drug', { medicineId: 'other-pack', drug: 'cetirizine SYRUP' }],
    ['the medicine under its former name', { medicineId: twiceDaily.id, drug: 'Allergy syrup' }],
  ])('counts a dose of %s', (_description, fields) => {
    expect(
      findOverdueTime(twiceDaily, [createDose('2027-01-09T08:05', fields)], morning)
    ).toBeUndefined();
  });

  test.each([
    ['a sibling', { childId: 'theo' }],
    ['another drug', { drug: 'Paracetamol' }],
  ])('ignores a dose of %s', (_description, fields) => {
    const doses = [createDose('2027-01-09T08:05', fields)];

    expect(findOverdueTime(twiceDaily, doses, morning)).toBe(morningDueAt);
  });

  test.each([
    ['after midnight', ['20:00'], '2027-01-09T00:10'],
    ['in the early afternoon', ['08:00', '20:00'], '2027-01-09T14:30'],
    ['in the future', ['20:00'], '2027-01-09T23:00'],
  ])('does not count a dose %s for the evening', (_name, dailyTimes, givenAt) => {
    expect(findOverdueTime(createDailyMedicine(dailyTimes), [createDose(givenAt)], evening)).toBe(
      eveningDueAt
    );
  });

  test('never reports an adrenaline device', () => {
    expect(findOverdueTime(createMedicine({ dailyTimes: ['08:00'] }), [], morning)).toBeUndefined();
  });
});
