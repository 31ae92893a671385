import { getCheckCoverage, listCheckLimitations } from '@/domain/recipes/checking/checkCoverage';
import { swapForFamily } from '@/domain/recipes/checking/swapForFamily';

import { createAllergy, checkText } from '../swapFixtures';

const MILK = createAllergy('milk');
const UNCONFIRMED_EGG = createAllergy('egg', { confirmed: false });

describe('listCheckLimitations', () => {
  test.each([
    ['no confirmed allergy', '2 leeks', [], { kind: 'uncheckedChildren', childId: 'ada' }],
    [
      'an unconfirmed allergy',
      '2 leeks',
      [MILK, UNCONFIRMED_EGG],
      { kind: 'uncheckedAllergies', childId: 'ada' },
    ],
    ['an allergy outside the catalog', '2 leeks', ['zorblax'], { kind: 'unresolvedTerms' }],
    ['no ingredient list', 'Fry the leeks.', [MILK], { kind: 'noIngredients' }],
    [
      'two unrecognized lines of three',
      '2 leeks\n1 zorblax\n1 frobnitz',
      [MILK],
      { kind: 'mostlyUnrecognized' },
    ],
  ])('reports %s', (_, text, allergies, expected) => {
    expect(listCheckLimitations(checkText(text, allergies))).toEqual([expected]);
  });

  test('is empty when exactly half of the lines are unrecognized', () => {
    expect(listCheckLimitations(checkText('2 leeks\n1 zorblax', [MILK]))).toEqual([]);
  });
});

describe('getCheckCoverage', () => {
  function createChildProfile(id, allergies, isAllergyListIncomplete = false) {
    return { child: { id, dob: null }, allergies, isAllergyListIncomplete };
  }

  test.each([
    ['complete', 'a confirmed allergy', [createChildProfile('ada', [MILK])]],
    ['none', 'no confirmed allergy', [createChildProfile('ada', [UNCONFIRMED_EGG])]],
    ['partial', 'an incomplete allergy list', [createChildProfile('ada', [MILK], true)]],
    [
      'partial',
      'one unchecked child of two',
      [createChildProfile('ada', [MILK]), createChildProfile('theo', [])],
    ],
  ])('is %s with %s', (expected, _, profiles) => {
    const inputs = { rawText: '2 leeks', childId: 'ada', siblingIds: ['theo'] };

    expect(getCheckCoverage(swapForFamily(inputs, profiles, new Date()))).toBe(expected);
  });
});
