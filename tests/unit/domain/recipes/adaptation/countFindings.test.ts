import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { countFindings } from '@/domain/recipes/adaptation/countFindings';

import { checkText } from '../swapFixtures';

test.each([
  ['nothing else', '1 egg', 0],
  ['an unswapped allergen', '1 egg + 1 tbsp whey', 1],
  ['an unrecognized food', '1 egg + 1 tbsp zorblax', 1],
])('counts the warnings of a line with a kept part and %s', (_, line, unresolvedCount) => {
  const check = checkText(`${line}\n1 leek`, ['milk', 'egg']);

  const findings = countFindings(check, adaptRecipe(check, { ladderKey: 'egg' }));

  expect(findings).toMatchObject({ keptCount: 1, unresolvedCount });
});
