import type { RecordChange } from '@/domain/records/recordChanges';
import { formatChefCard, formatHiddenNames, formatPartyMessage } from '@/presenters/handoverText';
import { toKindFields } from '@/schemas/allergy';
import { CHEF_CARD_LANGUAGES, type ChefCardLanguage } from '@/schemas/languages';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { createDocumentSource } from '../../support/documentSources';

function createSource(...changes: RecordChange[]) {
  return createDocumentSource([buildChild('Ada'), ...changes]);
}

function listFoods(allergen: string, language: ChefCardLanguage) {
  return formatChefCard(createSource(buildAllergy('ada', allergen)).profile, language).groups[0]!
    .foods;
}

test.each([
  ['mustard', 'it', ['Senape']],
  ['Cashew', 'pt', ['Caju (castanha de caju)']],
  ['Goat milk', 'es', ['Leche y queso de cabra']],
  ['Shellfish', 'fr', ['Crustacés', 'Mollusques']],
  ['nuts', 'es', ['Frutos secos', 'Cacahuete (maní)']],
  ['Cashews and pistachio', 'de', ['Cashew', 'Pistazie']],
] as const)('names %s in %s as %j', (allergen, language, expectedNames) => {
  expect(listFoods(allergen, language).map(food => food.name)).toEqual(expectedNames);
});

test('tree nuts are named one by one', () => {
  expect(listFoods('treeNuts', 'fr')[0]!.note).toMatch(/Amande.*cajou.*Noisette.*Pistache/);
});

test.each(['Quinoa', 'Zorblax', 'Kiwi and zorblax'])('%s is marked as untranslated', name => {
  expect(listFoods(name, 'es').at(-1)).toEqual({
    key: null,
    name,
    note: 'Sin traducir: pregúntenos',
  });
});

test.each(CHEF_CARD_LANGUAGES)('a milk allergy is never called lactose in %s', language => {
  expect(JSON.stringify(listFoods('milk', language))).not.toMatch(/la[ckt]tos/i);
});

test('coeliac disease and an intolerance have their own sentences, after an allergy', () => {
  const { profile } = createSource(
    buildAllergy('ada', 'milk', toKindFields('intolerance')),
    buildAllergy('ada', 'gluten', toKindFields('coeliac')),
    buildAllergy('ada', 'egg', { severity: 'mild' })
  );

  expect(formatChefCard(profile, 'en').groups.map(group => group.headline)).toEqual([
    'Ada has a food allergy',
    'Ada has coeliac disease',
    'Ada has a food intolerance',
  ]);
});

test('coeliac disease that is recorded for wheat also lists gluten', () => {
  const { profile } = createSource(buildAllergy('ada', 'Wheat', toKindFields('coeliac')));

  expect(formatChefCard(profile, 'en').groups[0]!.foods).toMatchObject([
    { name: 'Gluten' },
    { name: 'Wheat' },
  ]);
});

test('the party message of a child with FPIES names its severe signs and no adrenaline', () => {
  const message = formatPartyMessage(
    createSource(buildAllergy('ada', 'Rice', toKindFields('fpies')))
  );

  expect(message).toMatch(/call 999 for three or more vomits/);
  expect(message).not.toMatch(/adrenaline/);
});

test.each([
  ['milk', /cream, yogurt.*chocolate/],
  ['Cashew', /pesto/],
])('the hidden names of %s include everyday foods', (name, expected) => {
  const [allergy] = createSource(buildAllergy('ada', name)).profile.allergies;

  expect(formatHiddenNames(allergy!, 4)).toMatch(expected);
});

test('the party message of a child with no recorded device advises adrenaline, as the plan does', () => {
  expect(formatPartyMessage(createSource(buildAllergy('ada', 'peanut')))).toMatch(
    /give adrenaline if it is at hand and call 999/
  );
});
