import { OMIT_CHOICE } from '@/domain/recipes/adaptation/swapChoices';
import { listCookedAllergens } from '@/domain/recipes/saved/cookedAllergens';

import { swapText } from '../swapFixtures';

test.each([
  ['a line without a warning', '50 g butter', {}, ['milk']],
  ['a substitute', '1 egg, to glaze', {}, ['milk']],
  ['the other part of a swapped line', '1 egg + 1 tbsp tahini', {}, ['sesame']],
  ['an omitted line', '1 egg', { '1:1 egg': OMIT_CHOICE }, []],
])('lists the allergens of %s', (_, line, choices, expected) => {
  expect(listCookedAllergens({ result: swapText(line, ['egg']), choices })).toEqual(expected);
});
