import { adaptText, checkText } from './swapFixtures';

const MILK_AND_EGG = ['milk', 'egg'];
const PLAIN_LIST = 'Ingredients\n90 g rice flour\n5 g basil\n';

test.each([
  ['a label in brackets', '[Sauce] 90 ml milk', '[Sauce] 90 ml oat drink'],
  ['a label before a comma', 'To finish, 90 ml milk', 'To finish, 90 ml oat drink'],
  ['a label before a fraction', 'Glaze – ½ cup milk', 'Glaze – ½ cup oat drink'],
  ['a label with a number', 'For layer 2: 90 ml milk', 'For layer 2: 90 ml oat drink'],
  [
    'an article for a count',
    '90 ml milk and an egg',
    '90 ml oat drink and 1 tbsp ground flaxseed + 3 tbsp water',
  ],
  ['a shortfall', '1 tbsp shy of a cup of milk', '1 cup minus 1 tbsp oat drink'],
  [
    'a further amount for the top',
    '90 ml milk, with 40 ml extra on top',
    '90 ml oat drink, with 40 ml oat drink',
  ],
  ['a purpose after a comma', '90 ml milk, so it pours', '90 ml oat drink, so it pours'],
  [
    'two amounts with purposes',
    '90 ml milk for the base and 40 ml for the top',
    '90 ml oat drink, for the base and 40 ml oat drink, for the top',
  ],
  [
    'two amounts around a comma',
    '90 ml milk for the base, 40 ml for the top',
    '90 ml oat drink, for the base, 40 ml oat drink, for the top',
  ],
  ['a pack of unknown size', '2 cartons milk', 'Oat drink (same amount; the recipe has 2 cartons)'],
])('adapts %s', (_, line, expected) => {
  expect(adaptText(PLAIN_LIST + line, MILK_AND_EGG).lines.at(-1)).toBe(expected);
});

test.each([
  ['a glug of soy', 'gluten'],
  ['1 tsp each honey and soy', 'gluten'],
  ['90 ml oat milk (whole works too)', 'milk'],
  ['3 squares of date slice', 'gluten'],
  ['soy, to serve', 'gluten'],
  ['sugar and the whites of three', 'egg'],
])('warns about the omitted noun of "%s" for %s', (line, allergy) => {
  expect(checkText(PLAIN_LIST + line, [allergy]).lines.at(-1).state).toBe('possible');
});

test.each(['1 batch fried onions', '90 g lentils (see above)'])(
  'marks "%s" as a separate recipe',
  line => {
    expect(checkText(PLAIN_LIST + line, []).lines.at(-1).uncheckedReason).toBe('separateRecipe');
  }
);

test.each([
  ['Prepare the rice with pesto.', 'treeNuts', 1],
  ['Serve in waffle bowls.', 'gluten', 1],
  ['Serve in tartlet cases.', 'gluten', 1],
  ['Keep some sugar for the crust.', 'gluten', 0],
  ['Serve in muffin cases.', 'gluten', 0],
  ['Thin it to a cream like consistency.', 'milk', 0],
  ['Make each one as big as a walnut.', 'treeNuts', 0],
])('"%s" has this many warnings for %s: %i', (step, allergy, expectedCount) => {
  const { steps } = checkText(`${PLAIN_LIST}Method\n${step}`, [allergy]);

  expect(steps[0].warnings).toHaveLength(expectedCount);
});

test.each([
  ['4 Quick Cheese Twists', 'Makes 4\n90 g flour\n40 g butter\n40 g Cheddar'],
  ['3-egg frittata', '3 eggs\n1 leek\n1 tsp oil'],
  ['Peanut butter', '250 g peanuts\n1 pinch salt'],
])('reads "%s" as a title', (title, body) => {
  expect(checkText(`${title}\n${body}`, []).title?.text).toBe(title);
});

test.each([
  ['Crack the eggs into the skillet.', 'friedEgg'],
  ['Simmer the eggs for 9 minutes.', 'boiledEgg'],
  ['Tip the eggs into the hot wok.', 'eggDish'],
])('"%s" gives the eggs the role %s', (step, expectedRole) => {
  const { lines } = checkText(`${PLAIN_LIST}2 eggs\nMethod\n${step}`, ['egg']);

  expect(lines.at(-1).swaps[0].target.role).toBe(expectedRole);
});
