import { getFoodContents } from '@/domain/foods/foodContents';
import { isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { PRODUCTS } from '@/domain/substitutes/products';
import { RULE_SETS } from '@/domain/substitutes/rules';
import { getProductTexts } from '@/domain/substitutes/screenProduct';

const MAX_NOTE_LENGTH = 28;

function findUndeclaredFoods(product) {
  const declaredKeys = [...product.ingredientKeys, ...(product.possibleKeys ?? [])];
  // A home-baked bread has no brand: its instruction lists every ingredient.
  const reasons = product.name.startsWith('home-baked')
    ? ['ingredient']
    : ['ingredient', 'brandDependent'];
  return getProductTexts(product)
    .flatMap(text => matchFoods(text).matches)
    .flatMap(match => [...match.contents])
    .filter(([key, reason]) => isBaseFood(key) && reasons.includes(reason))
    .filter(([key]) => !declaredKeys.some(declaredKey => getFoodContents(declaredKey).has(key)))
    .map(([key]) => `${product.name}: ${key}`);
}

test('every food in the name and components of a product is among its declared keys', () => {
  const screenedProducts = Object.values(PRODUCTS).filter(product => !product.isUsualFeed);

  expect(screenedProducts.flatMap(findUndeclaredFoods)).toEqual([]);
});

test('every product names its base', () => {
  const names = Object.values(PRODUCTS).map(product => product.name);

  expect(names.filter(name => /plant|vegan|margarine|non-dairy/.test(name))).toEqual([]);
});

test('rule set ids are unique', () => {
  expect(new Set(RULE_SETS.map(ruleSet => ruleSet.id)).size).toBe(RULE_SETS.length);
});

test('no note exceeds MAX_NOTE_LENGTH', () => {
  const notes = RULE_SETS.flatMap(ruleSet => ruleSet.rules).flatMap(rule => [
    rule.taste[1],
    rule.texture[1],
  ]);

  expect(notes.filter(note => note.length > MAX_NOTE_LENGTH)).toEqual([]);
});
