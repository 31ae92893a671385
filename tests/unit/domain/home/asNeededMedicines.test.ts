import { listAsNeededAntihistamines, listAsNeededItems } from '@/domain/home/asNeededMedicines';

import { createDailyMedicine, createDose, createMedicine } from '../medicines/medicineRecords';

const now = new Date('2027-01-09T19:30');
const syrup = createDailyMedicine([], { id: 'syrup' });

describe('listAsNeededItems', () => {
  test('has one item for each child and drug', () => {
    const doses = [
      createDose('2027-01-08T21:00'),
      createDose('2027-01-09T08:00', { childId: 'theo' }),
      createDose('2027-01-09T09:00', { drug: 'Piriton' }),
      createDose('2027-01-09T14:00', { drug: 'cetirizine SYRUP' }),
    ];

    expect(listAsNeededItems([syrup], doses, now)).toMatchObject([
      { lastDose: doses[1], pastDoseCount: 1, medicine: undefined },
      { lastDose: doses[2], pastDoseCount: 1, medicine: undefined },
      { lastDose: doses[3], pastDoseCount: 2, medicine: syrup },
    ]);
  });

  test('a future-dated dose does not replace the last dose', () => {
    const doses = [createDose('2027-01-09T14:00'), createDose('2027-01-09T23:00')];

    expect(listAsNeededItems([syrup], doses, now)).toMatchObject([
      { lastDose: doses[0], pastDoseCount: 1, futureDoses: [doses[1]] },
    ]);
  });

  test.each([
    ['older than 24 hours', syrup, createDose('2027-01-08T19:29')],
    ['of adrenaline', syrup, createDose('2027-01-09T14:00', { isAdrenaline: true })],
    ['of a daily medicine', createDailyMedicine(['08:00']), createDose('2027-01-09T14:00')],
  ])('omits a dose %s', (_name, medicine, dose) => {
    expect(listAsNeededItems([medicine], [dose], now)).toEqual([]);
  });
});

describe('listAsNeededAntihistamines', () => {
  const expiredSyrup = createDailyMedicine([], { id: 'expired', expiry: '2026-01' });

  test.each([
    ['first', [syrup, expiredSyrup]],
    ['last', [expiredSyrup, syrup]],
  ])('selects the unexpired pack when it is %s', (_name, medicines) => {
    expect(listAsNeededAntihistamines(medicines, now)).toEqual([syrup]);
  });

  test.each([
    ['a finished pack', [{ ...syrup, usedAt: now.toISOString() }]],
    ['the spare pack of a daily drug', [syrup, createDailyMedicine(['08:00'])]],
    ['another kind', [createMedicine()]],
  ])('omits %s', (_name, medicines) => {
    expect(listAsNeededAntihistamines(medicines, now)).toEqual([]);
  });
});
