import { matchFoods } from '@/domain/foods/matchFoods';

import { getAllergens } from './getAllergens';

function getLevel(text, key) {
  const { contains, possible } = getAllergens(text);
  if (contains.includes(key)) {
    return 'contains';
  }
  return possible.includes(key) ? 'possible' : 'none';
}

test.each([
  ['dairy-free butter', 'milk'],
  ['egg free mayonnaise', 'egg'],
  ['GF plain flour', 'gluten'],
  ['gluten-free soy sauce', 'gluten'],
  ['egg- and dairy-free cake', 'egg'],
  ['gluten and dairy free biscuits', 'gluten'],
  ['nut-free, dairy-free pesto', 'treeNuts'],
  ['dairy-free, soy-free, and nut-free chocolate', 'milk'],
  ['dairy-, soya- and nut-free chocolate', 'milk'],
  ['milk (dairy-free)', 'milk'],
  ['a dairy-free alternative to yoghurt', 'milk'],
])('the claim in %s clears %s', (text, key) => {
  expect(getLevel(text, key)).toBe('none');
});

test.each([
  ['gluten-free soy sauce', 'soy'],
  ['lactose-free milk', 'milk'],
  ['sugar-free yogurt', 'milk'],
  ['nut-free peanut butter', 'peanut'],
  ['vegetarian Parmesan', 'milk'],
  ['soya alternative to yoghurt', 'soy'],
  ['almond milk alternative', 'treeNuts'],
])('the qualifier in %s does not apply to %s', (text, key) => {
  expect(getLevel(text, key)).toBe('contains');
});

test.each(['ghee', 'dairy-free ghee', "goat's milk", 'animal-free whey', "cow's milk free cheese"])(
  '%s is milk',
  text => {
    expect(getLevel(text, 'milk')).toBe('contains');
  }
);

test.each([
  ['gluten-free wheat starch', 'gluten'],
  ['gluten-free whole wheat flour', 'gluten'],
  ['nut-free almond butter', 'treeNuts'],
  ['dairy-free whey', 'milk'],
  ['vegan casein', 'milk'],
])('the qualifier in %s does not clear a named source of %s', (text, key) => {
  expect(getLevel(text, key)).toBe('contains');
});

test.each([
  ['dairy-free chocolate, butter', 'milk'],
  ['dairy-free yogurt with cream', 'milk'],
  ['dairy-free chocolate200ml milk', 'milk'],
  ['eggs and dairy-free milk', 'egg'],
  ['pasta (gluten-free if needed)', 'gluten'],
  ['butter (or dairy-free)', 'milk'],
  ['dairy-free or whole milk', 'milk'],
  ['not gluten-free flour', 'gluten'],
  ['non-vegan butter', 'milk'],
  ['add the butter substitute to eggs', 'egg'],
])('the qualifier in %s is out of scope for the %s', (text, key) => {
  expect(getLevel(text, key)).toBe('contains');
});

test.each([
  ['vegan butter', 'milk'],
  ['non-dairy creamer', 'milk'],
  ['plant-based mayonnaise', 'egg'],
  ['vegan tuna', 'fish'],
  ['egg substitute', 'egg'],
  ['soya alternative to yoghurt', 'milk'],
  ['peanut butter alternative', 'peanut'],
  ['vegan or dairy-free butter', 'milk'],
  ['wheat-free bread', 'gluten'],
])('%s lowers %s to possible', (text, key) => {
  expect(getLevel(text, key)).toBe('possible');
});

test.each(['soy', 'treeNuts', 'oats', 'coconut', 'pea'])(
  'an unnamed imitation may contain %s',
  key => {
    expect(matchFoods('vegan cheese').matches[0].contents.get(key)).toBe('imitation');
  }
);

test.each([
  ['an egg-sized piece of ginger', 'egg'],
  ['ginger, the size of a walnut', 'treeNuts'],
  ['rice (no butter)', 'milk'],
  ['rice, free from milk, egg and soy', 'egg'],
])('%s mentions %s but does not contain it', (text, key) => {
  expect(getLevel(text, key)).toBe('none');
});

test.each([
  ['2 eggs free range', 'egg'],
  ['a walnut size of butter', 'milk'],
  ['2 eggs size M', 'egg'],
  ['2 eggs- size large', 'egg'],
  ['2 no eggs', 'egg'],
  ['no-boil lasagna', 'gluten'],
  ['rice, with or without butter', 'milk'],
  ['oil if not butter', 'milk'],
  ['Free from gluten, milk, sugar', 'milk'],
])('%s is not parsed as a claim about %s', (text, key) => {
  expect(getLevel(text, key)).toBe('contains');
});

test.each([
  ['almond milk (whole works too)', 'milk'],
  ['oat milk, or any kind', 'milk'],
  ['coconut cream (you can use heavy)', 'milk'],
  ['gluten-free pasta (regular is fine)', 'gluten'],
])('the alternative clause in %s makes %s possible', (text, key) => {
  expect(getLevel(text, key)).toBe('possible');
});

test.each(['coconut milk (full fat)', 'coconut milk (1 whole can)'])(
  'the description in %s implies no milk',
  text => {
    expect(getLevel(text, 'milk')).toBe('none');
  }
);

test.each([
  ['2 tbsp soy', 'contains'],
  ['2 tbsp gluten-free soy', 'none'],
  ['2 tbsp soy or almond milk', 'none'],
])('the gluten level of %s is %s', (text, expected) => {
  expect(getLevel(text, 'gluten')).toBe(expected);
});

test.each([
  ['2 cherry Danish', 'contains'],
  ['4 rashers Danish bacon', 'none'],
])('the milk level of %s is %s', (text, expected) => {
  expect(getLevel(text, 'milk')).toBe(expected);
});
