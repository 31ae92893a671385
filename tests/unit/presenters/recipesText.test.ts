import '@/translations/i18n';

import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { swapForFamily } from '@/domain/recipes/checking/swapForFamily';
import { formatAdaptedRecipe } from '@/presenters/recipesClipboardText';
import { formatSwapSummary } from '@/presenters/recipesText';

import { createAllergy, createProfile } from '../domain/recipes/swapFixtures';

const UNCONFIRMED_EGG_ALLERGY = createAllergy('egg', { confirmed: false });

function swapForAda(rawText, allergyNames) {
  const profile = {
    child: { id: 'ada', name: 'Ada', dob: null },
    allergies: createProfile(allergyNames).allergies,
    isAllergyListIncomplete: false,
  };
  const swap = swapForFamily({ rawText, childId: 'ada', siblingIds: [] }, [profile], new Date());
  return [swap, adaptRecipe(swap.check)] as const;
}

function formatCopy(rawText, allergyNames) {
  return formatAdaptedRecipe(
    { title: '', sourceUrl: null, notes: '' },
    ...swapForAda(rawText, allergyNames)
  );
}

describe('summary', () => {
  test.each([
    ['a clash', '2 leeks\n50 g butter', ['milk'], '1 of 2 ingredients swapped'],
    ['a clash without a substitute', '2 leeks\n1 tbsp whey', ['milk'], '1 warning'],
    ['a warning in the method', '2 leeks\nFry in butter.', ['milk'], '1 warning'],
    ['an unknown food', '2 leeks\n1 zorblax', ['milk'], '1 warning'],
    [
      'several findings',
      '50 g butter\n1 tbsp whey\n1 zorblax',
      ['milk'],
      '1 of 3 ingredients swapped · 2 warnings',
    ],
    ['no match', '2 leeks', ['milk'], 'No confirmed allergen found'],
    ['no confirmed allergy', '2 eggs', [UNCONFIRMED_EGG_ALLERGY], 'Not checked'],
    ['an allergy outside the catalog', '2 leeks', ['zorblax'], 'Only partly checked'],
    ['no ingredient list', 'Fry the leeks.', ['milk'], 'Only partly checked'],
  ])('reports %s', (_, text, allergies, expected) => {
    expect(formatSwapSummary(...swapForAda(text, allergies))).toBe(expected);
  });
});

describe('copied recipe', () => {
  test.each([
    ['50 g dark chocolate', 'milk', 'Some brands contain milk. Check the label.'],
    ['50 g pistachios', 'cashew', 'Closely related to cashew. Ask your doctor first.'],
    ['50 g nuts', 'cashew', 'A general term that can include cashew. Check which kind.'],
    ['50 g mozarela', 'milk', 'Spelt like a food with milk. Check the spelling.'],
    ['1 tbsp egg powder', 'egg', 'Contains egg. · No safe swap found — consider omitting'],
    ['1 zorblax', 'milk', 'Not recognised'],
  ])('keeps "%s" with its warning for %s', (line, allergy, expected) => {
    expect(formatCopy(line, [allergy])).toContain(`${line} [${expected}`);
  });

  test('keeps a warning in the method', () => {
    expect(formatCopy('2 leeks\nFry in butter.', ['milk'])).toContain(
      'Fry in butter. [Contains milk.]'
    );
  });

  test('refers a step to the warning of a possible match', () => {
    expect(formatCopy('50 g dark chocolate\nMelt the chocolate.', ['milk'])).toContain(
      'Melt the chocolate. [See the warning above: chocolate.]'
    );
  });

  test('has the numbered, adapted steps', () => {
    expect(formatCopy('200 ml milk\nHeat the milk.', ['milk'])).toContain(
      '1. Heat 200 ml oat drink.'
    );
  });

  test('names a recipe that the page left out', () => {
    expect(
      formatCopy('Soup\nNot checked, also on this page: Aioli\nIngredients\n1 leek', ['egg'])
    ).toContain('Not checked: Aioli.');
  });

  test('joins the label reminders in one line', () => {
    expect(formatCopy('200 ml milk\n100 ml cream\n50 ml milk', ['milk'])).toContain(
      'Check these packs: oat drink; oat cream.'
    );
  });

  test('tells the cook to use a prescribed formula, and not to omit it', () => {
    expect(formatCopy('100 ml Nutramigen', ['milk'])).toContain(
      '[Contains milk. · Use your child’s prescribed formula]'
    );
  });

  test('names an allergy that was not checked', () => {
    expect(formatCopy('2 eggs', ['milk', UNCONFIRMED_EGG_ALLERGY])).toContain(
      'Not checked for egg.'
    );
  });

  test('keeps the common allergen label of a substitute', () => {
    expect(formatCopy('200 g cream cheese', ['milk'])).toContain('[Common allergen: tree nuts');
  });
});
