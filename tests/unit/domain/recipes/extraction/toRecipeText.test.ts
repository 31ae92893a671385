import { toRecipeText } from '@/domain/recipes/extraction/toRecipeText';

import { buildScript, extractWithProperties, RECIPE } from './pageFixtures';

test('writes the details, a sub-recipe and the unchecked recipes under their markers', () => {
  const otherRecipes = [
    {
      ...RECIPE,
      name: 'Salsa',
      recipeIngredient: ['2 tomatoes', '1 lime'],
      recipeInstructions: 'Chop.',
    },
    { ...RECIPE, name: 'Flapjacks', recipeIngredient: ['oats', 'syrup'] },
  ];
  const recipe = extractWithProperties(
    { recipeYield: 2, totalTime: 'PT10M', recipeInstructions: 'Fry, and top with salsa.' },
    buildScript(otherRecipes)
  );

  expect(toRecipeText(recipe!)).toBe(`Omelette
Serves 2
Total time: 10 minutes
Not checked, also on this page: Flapjacks

Ingredients
3 eggs
10 g butter
Salsa:
2 tomatoes
1 lime

Method
Fry, and top with salsa.
Salsa:
Chop.`);
});
