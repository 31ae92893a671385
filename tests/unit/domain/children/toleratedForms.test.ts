import { toConservativeAllergies } from '@/domain/children/conservativeAllergies';
import { findToleratedForms } from '@/domain/children/toleratedForms';

import { BAKED_FORM, buildAllergy } from '../../../../dev/fixtures/children';
import { createRecord } from '../../../support/recordFactory';

function createAllergy(name, toleratedForms = [BAKED_FORM]) {
  return createRecord(buildAllergy('ada', name, { toleratedForms }));
}

test.each([
  ['milk', [BAKED_FORM]],
  ['Dairy', [BAKED_FORM]],
  ['peanut', []],
  ['egg and peanut', []],
])('a baked form stored on "%s" is read as %j', (name, expected) => {
  expect(toConservativeAllergies([createAllergy(name)])[0].toleratedForms).toEqual(expected);
});

test('a form does not apply to the child’s other allergies', () => {
  const milk = createAllergy('milk', []);

  expect(findToleratedForms({ allergies: [createAllergy('egg'), milk] }, milk)).toEqual([]);
});
