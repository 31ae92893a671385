import { findLastDoses, findOverdueTime, toDoseSource } from '@/domain/medicines/doses';

import { createDailyMedicine, createDose, createMedicine } from './medicineRecords';

const twiceDaily = createDailyMedicine(['08:00', '20:00']);
const morning = new Date('2027-01-09T09:00');
const evening = new Date('2027-01-09T21:00');
const morningDueAt = new Date('2027-01-09T08:00').toISOString();
const eveningDueAt = new Date('2027-01-09T20:00').toISOString();

describe('findOverdueTime', () => {
  test('returns null before the first daily time', () => {
    expect(findOverdueTime(twiceDaily, [], new Date('2027-01-09T07:59'))).toBeNull();
  });

  test('returns only the latest elapsed time', () => {
    expect(findOverdueTime(twiceDaily, [], evening)).toBe(eveningDueAt);
  });

  test('counts a dose given early', () => {
    expect(findOverdueTime(twiceDaily, [createDose('2027-01-09T18:30')], evening)).toBeNull();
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

    expect(findOverdueTime(medicine, [createDose('2027-01-08T23:55')], morning)).toBeNull();
  });

  test.each([
    ['another pack of the drug', { medicineId: 'other-pack', drug: 'cetirizine SYRUP' }],
    ['the medicine under its former name', { medicineId: twiceDaily.id, drug: 'Allergy syrup' }],
  ])('counts a dose of %s', (_description, fields) => {
    expect(
      findOverdueTime(twiceDaily, [createDose('2027-01-09T08:05', fields)], morning)
    ).toBeNull();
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
    expect(findOverdueTime(createMedicine({ dailyTimes: ['08:00'] }), [], morning)).toBeNull();
  });
});

describe('findLastDoses', () => {
  test('matches adrenaline under any name', () => {
    const dose = createDose('2027-01-09T08:55', { drug: 'Epinephrine', isAdrenaline: true });

    expect(findLastDoses([dose], toDoseSource(createMedicine()), morning).lastDose).toBe(dose);
  });

  test('lists the last dose of each other drug within 24 hours', () => {
    const doses = [
      createDose('2027-01-09T08:00', { id: 'last-inhaler', drug: 'Inhaler' }),
      createDose('2027-01-09T07:00', { id: 'same-drug' }),
      createDose('2027-01-08T20:00', { id: 'earlier-inhaler', drug: 'Inhaler' }),
      createDose('2027-01-08T09:30', { id: 'brand-name', drug: 'Allergy syrup' }),
      createDose('2027-01-08T08:30', { id: 'out-of-range', drug: 'Paracetamol' }),
    ];

    const { otherDoses } = findLastDoses(doses, toDoseSource(twiceDaily), morning);

    expect(otherDoses.map(dose => dose.id)).toEqual(['last-inhaler', 'brand-name']);
  });
});
