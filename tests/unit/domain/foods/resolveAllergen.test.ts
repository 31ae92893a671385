import { resolveAllergen } from '@/domain/foods/resolveAllergen';

import { createCommonAllergen, createCustomAllergen } from './createAllergen';

const resolveText = text => resolveAllergen(createCustomAllergen(text));

test('resolves a common allergen to its own key', () => {
  expect(resolveAllergen(createCommonAllergen('milk')).foodKeys).toEqual(['milk']);
});

test.each([
  ['Cashews', ['cashew']],
  ['dairy', ['milk']],
  ['soya', ['soy']],
  ['shellfish', ['shellfish']],
  ['nuts', ['treeNuts', 'peanut']],
  ['legumes', ['legume']],
  ['coeliac disease', ['gluten']],
  ['lactose', ['milk']],
  ['kiwi and pea', ['kiwi', 'pea']],
  ["cow's milk protein allergy", ['milk']],
  ['CMPA', ['milk']],
  ['MSPI', ['milk', 'soy']],
  ['milk (baked is ok)', ['milk']],
  ['mammalian meat', ['redMeat']],
  ['raw egg white', ['egg']],
  ['alpha-gal', ['redMeat']],
  ['gluten free', ['gluten']],
])('resolves %s to %j', (text, foodKeys) => {
  expect(resolveText(text)).toMatchObject({ foodKeys, unresolvedTerms: [] });
});

test('resolves a product of one food to that food', () => {
  expect(resolveText('sunflower oil').foodKeys).toContain('sunflower');
});

test('makes the ingredients of a dish possible causes', () => {
  expect(resolveText('hummus').relativeKeys).toEqual(['chickpea', 'sesame']);
});

test('reads each word of a list without commas', () => {
  expect(resolveText('egg soy milk').foodKeys).toEqual(
    expect.arrayContaining(['egg', 'soy', 'milk'])
  );
});

test("resolves the shared noun in cow's and goat's milk", () => {
  expect(resolveText("cow's and goat's milk").foodKeys).toContain('milk');
});

test('resolves a misspelling to the nearest food', () => {
  expect(resolveText('penut').foodKeys).toEqual(['peanut']);
});

test('keeps a misspelling in unresolvedTerms', () => {
  expect(resolveText('penut').unresolvedTerms).toEqual(['penut']);
});

test('keeps the unknown part of a list', () => {
  expect(resolveText('kiwi, Birch pollen')).toMatchObject({
    foodKeys: ['kiwi'],
    unresolvedTerms: ['Birch pollen'],
  });
});

test('keeps text that has only stop words', () => {
  expect(resolveText('red food').unresolvedTerms).toEqual(['red food']);
});

test('returns the same object for the same text', () => {
  expect(resolveText('kiwi')).toBe(resolveText('kiwi'));
});
