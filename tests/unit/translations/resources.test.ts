import { FOOD_CATALOG, FOOD_KEYS } from '@/domain/foods/catalog';
import { isKindOf } from '@/domain/foods/foodGraph';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';
import { CHEF_CARD_LANGUAGES, PLAN_LANGUAGES } from '@/schemas/languages';
import { en } from '@/translations/en';
import { RESOURCES } from '@/translations/resources';

import { listStrings } from './listStrings';

/** Returns the path and placeholders of each non-empty phrase in `value`. */
function listPhrases(value: unknown) {
  return listStrings(value)
    .filter(([, text]) => text.trim() !== '')
    .map(([key, text]) => [key, text.match(/{{\w+}}/g)?.toSorted()]);
}

describe.each([
  ['chefCard', CHEF_CARD_LANGUAGES],
  ['plan', PLAN_LANGUAGES],
] as const)('%s', (groupName, languages) => {
  test.each(languages.slice(1))('has every phrase and placeholder in %s', language => {
    const translation: Record<string, unknown> = RESOURCES[language].translation;

    expect(listPhrases(translation[groupName])).toEqual(listPhrases(en[groupName]));
  });
});

describe('the chef card’s foods', () => {
  const keys = Object.keys(en.chefCard.foods);

  test('are catalog foods', () => {
    expect(FOOD_KEYS).toEqual(expect.arrayContaining(keys));
  });

  test('include the 14 allergens and each tree nut', () => {
    const nutKeys = FOOD_KEYS.filter(key => FOOD_CATALOG[key].parent === 'treeNuts');

    expect([...COMMON_ALLERGEN_KEYS, ...nutKeys].filter(key => !keys.includes(key))).toEqual([]);
  });

  test('include at least 30 foods outside the 14 allergens', () => {
    const otherKeys = FOOD_KEYS.filter(
      key => keys.includes(key) && !COMMON_ALLERGEN_KEYS.some(groupKey => isKindOf(key, groupKey))
    );

    expect(otherKeys.length).toBeGreaterThanOrEqual(30);
  });
});
