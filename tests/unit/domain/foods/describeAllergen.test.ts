import { describeAllergen } from '@/domain/foods/describeAllergen';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

import { createCommonAllergen, createCustomAllergen } from './createAllergen';

test('lists the label names of milk first', () => {
  expect(describeAllergen(createCommonAllergen('milk')).otherNames.slice(0, 2)).toEqual([
    'whey',
    'casein',
  ]);
});

test('lists pesto as a hidden source of cashew', () => {
  expect(describeAllergen(createCustomAllergen('Cashews')).hiddenSources).toContain('pesto');
});

test('omits a source whose name includes the allergen', () => {
  expect(describeAllergen(createCommonAllergen('peanut')).hiddenSources).not.toContain(
    'peanut butter'
  );
});

test('separates the resolved and the unresolved parts of free text', () => {
  expect(describeAllergen(createCustomAllergen('kiwis and latex'))).toMatchObject({
    foodNames: ['kiwi'],
    unresolvedTerms: ['latex'],
  });
});

describe.each(['otherNames', 'hiddenSources'])('%s', field => {
  test.each(COMMON_ALLERGEN_KEYS)('has 1 to 16 entries for %s', key => {
    const { length } = describeAllergen(createCommonAllergen(key))[field];

    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThanOrEqual(16);
  });
});
