import '@/translations/i18n';

import { FOOD_KEYS } from '@/domain/foods/catalog';
import { getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { RULE_SETS } from '@/domain/substitutes/rules';
import {
  formatAllergenDescription,
  formatCatalogText,
  formatCustomName,
} from '@/presenters/catalogText';
import { setEnglishVariant } from '@/translations/englishVariant';

import { findBritishWords } from '../translations/britishWords';

function findBritishTexts(texts: string[]) {
  return [...new Set(texts.map(formatCatalogText))].filter(
    text => findBritishWords(text).length > 0
  );
}

function resolveName(customName: string) {
  return resolveAllergen({ allergenKey: 'custom', customName });
}

beforeEach(() => setEnglishVariant('en-US'));

test('no catalog name has a British word in US English', () => {
  expect(findBritishTexts(FOOD_KEYS.map(getFoodName))).toEqual([]);
});

test('no substitute or note has a British word in US English', () => {
  const texts = RULE_SETS.flatMap(ruleSet => ruleSet.rules).flatMap(
    ({ product, taste, texture }) => [
      product.name,
      product.singularName ?? '',
      product.instruction ?? '',
      ...(product.components ?? []).map(component => component.name),
      taste[1],
      texture[1],
    ]
  );

  expect(findBritishTexts(texts)).toEqual([]);
});

test('the US name of each base food resolves to the same allergen', () => {
  const names = FOOD_KEYS.filter(isBaseFood)
    .map(getFoodName)
    .filter(name => formatCatalogText(name) !== name);

  expect(names).toContain('courgette');
  expect(names.map(formatCatalogText).map(resolveName)).toEqual(names.map(resolveName));
});

test.each([
  ['Prawn', 'Shrimp'],
  ['Gran’s prawn curry', 'Gran’s prawn curry'],
  ['Biscuits', 'Biscuits'],
])('the stored allergen "%s" is shown as "%s"', (customName, expected) => {
  expect(formatCustomName(customName)).toBe(expected);
});

test('the other names of an allergen start with the US name and end with the British one', () => {
  const { otherNames } = formatAllergenDescription({
    allergenKey: 'crustaceans',
    customName: null,
  });

  expect([otherNames[0], otherNames.at(-1)]).toEqual(['shrimp', 'prawn']);
});

test('British English keeps the catalog name', () => {
  setEnglishVariant('en-GB');

  expect(formatCustomName('Prawn')).toBe('Prawn');
});
