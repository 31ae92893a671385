import { PRODUCTS } from '@/domain/substitutes/products';
import { rankRules } from '@/domain/substitutes/rankRules';

function createRule(tasteScore, textureScore, roles) {
  return { product: PRODUCTS.water, taste: [tasteScore, ''], texture: [textureScore, ''], roles };
}

test('ranks by the mean of the taste and texture scores', () => {
  const [lower, higher] = [createRule(10, 6), createRule(8, 9)];

  expect(rankRules([lower, higher], undefined)).toEqual([higher, lower]);
});

test('ranks a role match above a higher score', () => {
  const [general, binder] = [createRule(9, 9), createRule(7, 7, ['binder'])];

  expect(rankRules([general, binder], 'binder')).toEqual([binder, general]);
});

test('omits a rule for another role', () => {
  expect(rankRules([createRule(9, 9, ['binder'])], 'foam')).toEqual([]);
});

test('keeps a second option with 80% of the best score', () => {
  expect(rankRules([createRule(10, 10), createRule(8, 8)], undefined)).toHaveLength(2);
});

test('omits a second option below 80% of the best score', () => {
  expect(rankRules([createRule(10, 10), createRule(8, 7)], undefined)).toHaveLength(1);
});
