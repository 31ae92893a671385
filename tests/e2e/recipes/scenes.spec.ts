import { defineScenes } from '../support/scenes';

const RECIPE_TEXT = `Lemon cheesecake
75 g caster sugar
200 g cream cheese
2 lemons, zest and juice
50 g dark chocolate
2 eggs`;

defineScenes('recipes', [
  { name: 'input', navigate: app => app.pressButton(/^Swap a recipe/), expectedText: 'Find swaps' },
  {
    name: 'result',
    navigate: async app => {
      await app.pressButton(/^Swap a recipe/);
      await app.fillField('Recipe', RECIPE_TEXT);
      await app.pressButton('Find swaps');
    },
    expectedText: 'Option 1',
    isFilled: true,
  },
]);
