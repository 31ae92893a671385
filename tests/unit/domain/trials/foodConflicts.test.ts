import { checkFood, excludeLadderAllergies } from '@/domain/trials/foodConflicts';

import { buildAllergy } from '../../../../dev/fixtures/children';
import { createRecord } from '../../../support/recordFactory';

function createAllergy(allergen: string) {
  return createRecord<'allergy'>(buildAllergy('ada', allergen, { confirmed: false }));
}

test.each([
  ['Greek YOGHURT ', 'milk', 'contains'],
  ['kiwi fruit', 'Kiwi', 'contains'],
  ['hummus', 'sesame', 'contains'],
  ['bread', 'milk', 'possible'],
  ['mozarella', 'milk', 'possible'],
  ['pistachio', 'Cashew', 'related'],
])('"%s" conflicts with an unconfirmed %s allergy as %s', (food, allergen, level) => {
  const allergies = [createAllergy(allergen)];

  expect(checkFood(food, allergies).conflicts).toEqual([{ level, allergies }]);
});

test.each(['coconut milk', 'salmon', ''])('"%s" has no notice for a milk allergy', food => {
  expect(checkFood(food, [createAllergy('milk')])).toEqual({
    conflicts: [],
    uncheckedAllergies: [],
  });
});

test.each(['Zumbly', 'Zumbly salmon', '牛奶', '🥛'])('"%s" is reported as unchecked', food => {
  const allergies = [createAllergy('milk')];

  expect(checkFood(food, allergies).uncheckedAllergies).toEqual(allergies);
});

test('a ladder excludes only the allergy that it reintroduces', () => {
  const eggAllergy = createAllergy('egg');

  expect(excludeLadderAllergies('Dairy', [createAllergy('milk'), eggAllergy])).toEqual([
    eggAllergy,
  ]);
});
