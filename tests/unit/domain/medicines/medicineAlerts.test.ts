import { listMedicineAlerts } from '@/domain/medicines/medicineAlerts';

import { createDailyMedicine, createMedicine } from './medicineRecords';

const now = new Date('2027-01-09T12:00');

const FIELDS_BY_STATUS = {
  used: { usedAt: now.toISOString() },
  expired: { expiry: '2027-01-08' },
  expiring: { expiry: '2027-01-19' },
  inDate: { expiry: '2028-01' },
  noExpiry: { expiry: null },
};

test.each([
  ['autoInjector', 'used', 'danger'],
  ['autoInjector', 'expired', 'danger'],
  ['autoInjector', 'expiring', 'warning'],
  ['autoInjector', 'noExpiry', 'warning'],
  ['autoInjector', 'inDate', undefined],
  ['nasalSpray', 'expired', 'danger'],
  ['inhaler', 'expired', 'warning'],
  ['inhaler', 'expiring', 'info'],
  ['inhaler', 'used', 'info'],
  ['inhaler', 'noExpiry', undefined],
] as const)('kind %s with status %s has severity %s', (kind, status, expectedSeverity) => {
  const [alert] = listMedicineAlerts(
    [createMedicine({ kind, ...FIELDS_BY_STATUS[status] })],
    [],
    now
  );

  expect(alert?.severity).toBe(expectedSeverity);
});

test('sorts by severity, then adrenaline, then overdue doses, then expiry', () => {
  const medicines = [
    createMedicine({ id: 'expiring-inhaler', kind: 'inhaler', expiry: '2027-01-10' }),
    createDailyMedicine(['08:00'], { id: 'overdue-syrup', expiry: '2028-01' }),
    createMedicine({ id: 'expired-inhaler', kind: 'inhaler', expiry: '2025-01' }),
    createMedicine({ id: 'later-injector', expiry: '2027-01' }),
    createMedicine({ id: 'earlier-injector', expiry: '2027-01-19' }),
    createMedicine({ id: 'expired-injector', expiry: '2027-01-08' }),
  ];

  const ids = listMedicineAlerts(medicines, [], now).map(alert => alert.medicine.id);

  expect(ids).toEqual(medicines.map(medicine => medicine.id).reverse());
});

test('reports no overdue dose while doses is undefined', () => {
  expect(listMedicineAlerts([createDailyMedicine(['08:00'])], undefined, now)).toEqual([]);
});

test('two packs of one drug with one daily time have one overdue alert', () => {
  const packs = [createDailyMedicine(['08:00']), createDailyMedicine(['08:00'])];

  expect(listMedicineAlerts(packs, [], now)).toMatchObject([{ kind: 'overdue' }]);
});
