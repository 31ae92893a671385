import { hasDuplicateName } from '@/domain/medicines/groupMedicines';

import { createMedicine } from './medicineRecords';

test.each([
  ['Inhaler', true],
  ['Syrup', false],
])('hasDuplicateName of "Inhaler" with another medicine named %j is %s', (name, expected) => {
  const inhaler = createMedicine({ name: 'Inhaler' });

  expect(hasDuplicateName(inhaler, [inhaler, createMedicine({ name })])).toBe(expected);
});
