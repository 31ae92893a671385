import { findLastDoses, toDoseSource } from '@/domain/medicines/doses';

import { createDailyMedicine, createDose, createMedicine } from './medicineRecords';

const twiceDaily = createDailyMedicine(['08:00', '20:00']);
const morning = new Date('2027-01-09T09:00');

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
