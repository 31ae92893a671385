import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { findLadderKey } from '@/domain/recipes/adaptation/keptFoods';
import { createKeepChoice, ORIGINAL_CHOICE } from '@/domain/recipes/adaptation/swapChoices';
import { swapRecipe } from '@/domain/recipes/checking/swapRecipe';
import { remapChoices } from '@/domain/recipes/saved/remapChoices';
import { getSavedChoices } from '@/domain/recipes/saved/savedResult';

import { checkText, createAllergy, createProfile } from '../swapFixtures';

/** As format 1 stores it. */
const SOYA_CHOICE = { '1:200 ml milk': 'milk:unsweetened soya drink' };
const SOYA = 'Unsweetened soya drink';

function resolveSwaps(check, inputs) {
  return adaptRecipe(check, inputs).lines.flatMap(line => line.swaps);
}

function getSelections(text, allergies, inputs) {
  return resolveSwaps(checkText(text, allergies), inputs).map(
    ({ selection }) => selection.option?.name ?? selection.kind
  );
}

describe('stored choices', () => {
  test('keeps a choice when a line is inserted above it', () => {
    expect(getSelections('2 leeks\n200 ml milk', ['milk'], { choices: SOYA_CHOICE })).toEqual([
      SOYA,
    ]);
  });

  test('applies a choice to one of two identical lines', () => {
    expect(getSelections('200 ml milk\n200 ml milk', ['milk'], { choices: SOYA_CHOICE })).toEqual([
      SOYA,
      'Oat drink',
    ]);
  });

  test('falls back to Option 1 when the choice is no longer offered', () => {
    expect(
      resolveSwaps(checkText('200 ml milk', ['milk', 'soy']), { choices: SOYA_CHOICE })
    ).toMatchObject([{ hasLapsedChoice: true, selection: { option: { name: 'Oat drink' } } }]);
  });

  test('applies a format 1 choice to what is now a part of a line', () => {
    expect(
      getSelections('2 leeks\n1 egg plus 200 ml milk', ['milk'], { choices: SOYA_CHOICE })
    ).toEqual([SOYA]);
  });

  test('keeps a choice that was made for another role', () => {
    const choices = { '1:20 g butter': 'butter:pastry:lard' };

    expect(getSelections('20 g butter', ['milk'], { choices })).toEqual(['Lard']);
  });

  test('keeps the default that a recipe was saved with', () => {
    expect(getSelections('200 ml milk', ['milk'], { savedDefaults: SOYA_CHOICE })).toEqual([SOYA]);
  });

  test('ignores a choice of the original once the line is a clash', () => {
    expect(
      getSelections('200 ml milk', ['milk'], { choices: { '1:200 ml milk': ORIGINAL_CHOICE } })
    ).toEqual(['Oat drink']);
  });
});

describe('remapChoices', () => {
  test.each([
    ['a new amount', '200 ml milk', '250 ml milk', [SOYA]],
    [
      'the second of two lines',
      '50 ml milk\n200 ml milk',
      '50 ml milk\n1 cup milk',
      ['Oat drink', SOYA],
    ],
    ['a line added above', '200 ml milk', '50 ml milk\n200 ml milk', ['Oat drink', SOYA]],
    ['a new order', '50 ml milk\n200 ml milk', '200 ml milk\n50 ml milk', [SOYA, 'Oat drink']],
    ['a deleted line', '50 ml milk\n200 ml milk', '50 ml milk', ['Oat drink']],
  ])('follows %s', (_, rawText, newText, expected) => {
    const choices = remapChoices({ rawText, choices: SOYA_CHOICE, lineClasses: {} }, newText);

    expect(getSelections(newText, ['milk'], { choices })).toEqual(expected);
  });
});

describe('preselection', () => {
  const OAT_SUSPECTS = [{ allergen: createAllergy('oats'), reaction: { id: 'reaction' } }];
  const OAT_PREFERENCE = { foodId: 'milk', role: null, productId: 'oat drink' };

  test('skips an option that does not suit a sibling who is not eating', () => {
    const check = swapRecipe(
      '200 ml milk',
      [createProfile(['milk'])],
      [createProfile(['oats'], { childId: 'theo' })]
    );

    expect(resolveSwaps(check, {})[0].selection.option.name).toBe(SOYA);
  });

  test('ignores the age of a sibling who has no solid food yet', () => {
    const check = swapRecipe(
      '200 ml milk',
      [createProfile(['milk'])],
      [createProfile([], { childId: 'isla', ageInMonths: 2 })]
    );

    expect(resolveSwaps(check, {})[0].selection.option.name).toBe('Oat drink');
  });

  test('skips a suspected food, even if it is preferred', () => {
    expect(
      getSelections('200 ml milk', ['milk'], {
        suspects: OAT_SUSPECTS,
        preferences: [OAT_PREFERENCE],
      })
    ).toEqual([SOYA]);
  });

  test('applies a preference only in its role', () => {
    const preferences = [{ foodId: 'butter', role: 'frying', productId: 'rapeseed oil' }];

    expect(
      getSelections('20 g butter, for frying\n200 g butter', ['milk'], { preferences })
    ).toEqual(['Rapeseed oil', 'Dairy-free sunflower spread']);
  });

  test('saves a preferred option as a choice', () => {
    const preferences = [{ ...OAT_PREFERENCE, productId: 'unsweetened soya drink' }];

    expect(
      getSavedChoices(adaptRecipe(checkText('200 ml milk', ['milk']), { preferences }), {})
    ).toEqual(SOYA_CHOICE);
  });
});

describe('Keep', () => {
  const BAKED = { formKey: 'baked', customName: '' };
  const KEEP_CHOICE = { '1:200 ml custard': createKeepChoice([BAKED]) };
  const createToleratedAllergy = (name, toleratedForms = [BAKED], options = {}) => ({
    ...createAllergy(name, options),
    toleratedForms,
  });

  function getSelectionKind(allergyLists, choices) {
    const profiles = allergyLists.map((allergies, index) =>
      createProfile(allergies, { childId: `child-${index}` })
    );
    return resolveSwaps(swapRecipe('200 ml custard', profiles, []), { profiles, choices })[0]
      .selection.kind;
  }

  test('applies when each allergen has a tolerated form', () => {
    expect(
      getSelectionKind(
        [[createToleratedAllergy('milk'), createToleratedAllergy('egg')]],
        KEEP_CHOICE
      )
    ).toBe('keep');
  });

  test('is never preselected', () => {
    expect(getSelectionKind([[createToleratedAllergy('milk')]], {})).toBe('option');
  });

  test.each([
    ['the form is removed', [[createToleratedAllergy('milk', [])]]],
    [
      'another form replaces it',
      [[createToleratedAllergy('milk', [{ formKey: 'custom', customName: 'hard cheese' }])]],
    ],
    [
      'a second allergen has no form',
      [[createToleratedAllergy('milk'), createToleratedAllergy('egg', [])]],
    ],
    [
      'an unconfirmed allergen has no form',
      [[createToleratedAllergy('milk'), createToleratedAllergy('egg', [], { confirmed: false })]],
    ],
    [
      'a second child has no form',
      [[createToleratedAllergy('milk')], [createToleratedAllergy('milk', [])]],
    ],
  ])('lapses when %s', (_, allergyLists) => {
    expect(getSelectionKind(allergyLists, KEEP_CHOICE)).toBe('option');
  });
});

describe('a ladder’s food', () => {
  test.each([
    ['Baked milk', '50 g butter\n1 egg', ['milk', 'egg'], ['ladder', 'Ground flaxseed']],
    ['Almond', '50 g almonds\n50 g walnuts', ['treeNuts'], ['ladder', 'Sunflower seeds']],
    ['Milk', '50 g lemon curd', ['milk', 'egg'], ['Thickened lemon juice with sugar']],
    ['Pancakes', '200 ml milk', ['milk'], ['Oat drink']],
  ])('%s in %j with %j gives %j', (food, text, allergies, expected) => {
    expect(getSelections(text, allergies, { ladderKey: findLadderKey(food) })).toEqual(expected);
  });
});
