import { buildScript, readPage, RECIPE } from './pageFixtures';

const SAUCE = {
  ...RECIPE,
  name: 'Smoky satay sauce',
  recipeIngredient: ['peanuts', '1 tsp chilli paste'],
};
const PASTE = { ...RECIPE, name: 'Chilli paste', recipeIngredient: ['chillies', 'dried shrimp'] };

function readRecipes(ingredient: string, ...otherRecipes: object[]) {
  const mainRecipe = { ...RECIPE, recipeIngredient: ['3 eggs', ingredient] };
  return readPage([mainRecipe, ...otherRecipes].map(recipe => buildScript(recipe)).join(''));
}

test.each(['2 tbsp smoky satay sauce', 'Sauce (recipe below)'])(
  'includes the recipe that "%s" refers to',
  ingredient => {
    expect(readRecipes(ingredient, SAUCE)).toMatchObject({
      subrecipes: [{ title: SAUCE.name }],
      otherTitles: [],
    });
  }
);

test('includes a recipe that only a sub-recipe refers to', () => {
  expect(readRecipes('Smoky satay sauce', PASTE, SAUCE)?.subrecipes).toMatchObject([
    { title: SAUCE.name },
    { title: PASTE.name },
  ]);
});

test('names a recipe that nothing refers to', () => {
  expect(readRecipes('1 tsp soy sauce', SAUCE)).toMatchObject({
    subrecipes: [],
    otherTitles: [SAUCE.name],
  });
});

test('ignores a second copy of the main recipe', () => {
  expect(readRecipes('10g butter', RECIPE)).toMatchObject({ subrecipes: [], otherTitles: [] });
});

test('includes a recipe with the same title and other foods', () => {
  expect(readRecipes('1 leek', { ...SAUCE, name: RECIPE.name })?.subrecipes).toHaveLength(1);
});
