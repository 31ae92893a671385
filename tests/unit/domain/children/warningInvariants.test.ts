import * as fc from 'fast-check';

import { partitionAllergies } from '@/domain/children/conservativeAllergies';
import { collectSuspectedFoods } from '@/domain/diary/suspectedFoods';
import { canContainAllergen } from '@/domain/foods/screenFoods';
import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { createKeepChoice, findOptionSuspects } from '@/domain/recipes/adaptation/swapChoices';
import { listOtherOptions } from '@/domain/recipes/checking/suggestSubstitutes';
import { swapForFamily } from '@/domain/recipes/checking/swapForFamily';
import { checkFamily } from '@/domain/scanner/checkFamily';
import { readScan } from '@/domain/scanner/readScan';
import { getAllergenId } from '@/schemas/allergenKeys';

import { BAKED_FORM, buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildScan } from '../../../../dev/fixtures/scanner';
import { createRecord } from '../../../support/recordFactory';

const ALLERGENS = [
  'milk',
  'egg',
  'soy',
  'peanut',
  'sesame',
  'treeNuts',
  'gluten',
  'Cashew',
  'Coconut',
  'Kiwi',
];
const FOODS = [
  'butter',
  'milk',
  'yogurt',
  'cream cheese',
  'eggs',
  'plain flour',
  'soy sauce',
  'soya lecithin',
  'soya yogurt',
  'refined peanut oil',
  'peanut butter',
  'sesame seeds',
  'cashews',
  'oat drink',
  'coconut oil',
  'kiwi',
  'dark chocolate',
  'pesto',
];
const FORMS = [
  ...['baked', 'lecithin', 'refinedOil', 'wholeSeeds'].map(formKey => ({ ...BAKED_FORM, formKey })),
  { ...BAKED_FORM, formKey: 'custom', customName: 'butter' },
];
const CHILDREN = [buildChild('Ada'), buildChild('Theo')].map(createRecord);
const SCAN = createRecord(buildScan('ada', { status: 'manual' }));

const childIdArbitrary = fc.constantFrom('ada', 'theo');
const familyArbitrary = fc.record({
  allergies: fc.uniqueArray(
    fc.record({
      childId: childIdArbitrary,
      name: fc.constantFrom(...ALLERGENS),
      confirmed: fc.constantFrom(true, true, false),
      toleratedForms: fc.subarray(FORMS),
    }),
    { minLength: 1, maxLength: 6, selector: ({ childId, name }) => childId + name }
  ),
  reactions: fc.array(
    fc.record({
      childId: childIdArbitrary,
      food: fc.constantFrom(...FOODS),
      ruledOutAllergenIds: fc.subarray(ALLERGENS),
    }),
    { maxLength: 4 }
  ),
  siblingIds: fc.subarray(['theo']),
  foods: fc.shuffledSubarray(FOODS, { minLength: 3, maxLength: 8 }),
});

/** Gives each allergy its forms, and gives the sibling the same allergy as outgrown. */
function buildFullHistory({ allergies, reactions }) {
  const unsharedAllergies = allergies.filter(allergy =>
    allergies.every(other => other === allergy || other.name !== allergy.name)
  );
  return [
    ...allergies.map(({ childId, name, ...fields }) => buildAllergy(childId, name, fields)),
    ...unsharedAllergies.map(({ childId, name }) =>
      buildAllergy(childId === 'ada' ? 'theo' : 'ada', name, { outgrownDate: '2025-01-01' })
    ),
    ...reactions.map(({ childId, ...fields }) => buildReaction(childId, fields)),
  ];
}

function formatWarning({ childId, allergen, level }) {
  return `${childId} ${getAllergenId(allergen)} ${level}`;
}

function checkFoods(inserts, { foods, siblingIds }) {
  const records = inserts.map(createRecord);
  const listRecords = (recordType, child) =>
    records.filter(record => record.recordType === recordType && record.childId === child.id);
  const profiles = CHILDREN.map(child => ({
    child,
    ...partitionAllergies(listRecords('allergy', child)),
    isAllergyListIncomplete: false,
  }));
  const suspects = profiles
    .filter(({ child }) => ['ada', ...siblingIds].includes(child.id))
    .flatMap(profile => collectSuspectedFoods(listRecords('reaction', profile.child), profile));
  const rawText = foods.map(food => (food === 'eggs' ? '2 eggs' : `100 g ${food}`)).join('\n');
  const { check, selectedProfiles } = swapForFamily(
    { rawText, childId: 'ada', siblingIds },
    profiles,
    new Date()
  );
  const inputs = { suspects, profiles: selectedProfiles };
  const { lines } = adaptRecipe(check, inputs);
  const swaps = lines.flatMap(line => line.swaps);
  const choices = Object.fromEntries(swaps.map(({ part }) => [part.key, createKeepChoice(FORMS)]));
  const reading = readScan({
    ...SCAN,
    packLabel: { ...SCAN.packLabel, ingredientsText: foods.join(', ') },
  });

  return {
    suspects,
    lines: [...lines, ...adaptRecipe(check, { ...inputs, choices }).lines],
    warnings: [
      ...check.lines.flatMap(line =>
        line.warnings.map(warning => `${line.text}: ${formatWarning(warning)}`)
      ),
      ...checkFamily(reading, profiles, suspects).flatMap(({ profile, result }) =>
        result.warnings.map(
          warning => `${warning.kind}: ${formatWarning({ ...warning, childId: profile.child.id })}`
        )
      ),
    ],
    offeredRuleIds: swaps
      .flatMap(({ target, suggestions }) =>
        target ? [...suggestions, ...listOtherOptions(target, suggestions, check.context)] : []
      )
      .map(option => option.ruleId),
    selectedOptions: swaps.flatMap(({ selection }) => selection.option ?? []),
  };
}

test('no tolerated form, reaction or outgrown allergy of a sibling removes a warning', async () => {
  const selectionKinds = new Set();

  await fc.assert(
    fc.asyncProperty(familyArbitrary, async family => {
      const allergyInserts = family.allergies.map(({ childId, name, confirmed }) =>
        buildAllergy(childId, name, { confirmed })
      );
      const baseline = checkFoods(allergyInserts, family);

      const actual = checkFoods(buildFullHistory(family), family);

      expect(actual.warnings).toEqual(expect.arrayContaining(baseline.warnings));
      expect(baseline.offeredRuleIds).toEqual(expect.arrayContaining(actual.offeredRuleIds));
      const selectedAllergies = allergyInserts.filter(({ childId }) =>
        ['ada', ...family.siblingIds].includes(childId)
      );
      for (const option of actual.selectedOptions) {
        const { ingredientKeys } = option.rule.product;
        expect(
          selectedAllergies.filter(({ fields }) => canContainAllergen(ingredientKeys, fields))
        ).toEqual([]);
        expect(findOptionSuspects(option, actual.suspects)).toEqual([]);
      }
      for (const line of actual.lines) {
        for (const { part, selection } of line.swaps) {
          selectionKinds.add(selection.kind);
          const expectedWarnings = selection.kind === 'option' ? [] : part.warnings;
          expect(line.warnings.map(formatWarning)).toEqual(
            expect.arrayContaining(expectedWarnings.map(formatWarning))
          );
        }
      }
    }),
    { seed: 1, numRuns: 300 }
  );

  expect(selectionKinds).toEqual(new Set(['option', 'original', 'keep']));
});
