import { getStepMedicines } from '@/domain/emergency/planMedicines';

import { createMedicine } from '../medicines/medicineRecords';

const NOW = new Date('2027-01-09T12:00');
const device = createMedicine();
const usedDevice = createMedicine({ usedAt: NOW.toISOString() });
const antihistamine = createMedicine({ kind: 'antihistamine' });

test.each([
  ['adrenaline', device],
  ['findAdrenaline', device],
  ['antihistamine', antihistamine],
] as const)('the %s step lists only the unused medicines of its kind', (key, expected) => {
  expect(getStepMedicines(key, [usedDevice, antihistamine, device], NOW)).toEqual({
    status: 'available',
    medicines: [expected],
  });
});

test.each([
  ['adrenaline', 'noDevice', antihistamine],
  ['adrenaline', 'allDevicesUsed', usedDevice],
  ['antihistamine', 'noAntihistamine', device],
] as const)('an empty %s step has the status %s', (key, status, medicine) => {
  expect(getStepMedicines(key, [medicine], NOW)).toEqual({ status });
});
