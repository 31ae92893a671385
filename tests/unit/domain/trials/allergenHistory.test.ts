import { getAllergenHistories, isExposure } from '@/domain/trials/allergenHistory';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';
import type { TrialEntry } from '@/schemas/foodTrial';

import { buildAllergy } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildFoodTrial, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { createRecord } from '../../../support/recordFactory';

/** `outcomesByFood` lists the newest entry first. */
function getHistory(
  allergenKey: CommonAllergenKey,
  outcomesByFood: Record<string, TrialEntry['outcome']>,
  allergens: string[] = [],
  reactions: object[] = [],
  ruledOutIdsBySourceId = {}
) {
  const foods = Object.keys(outcomesByFood);
  const histories = getAllergenHistories(
    allergens.map(allergen => createRecord<'allergy'>(buildAllergy('ada', allergen))),
    {
      steps: [],
      diary: {
        reactions: reactions.map(fields => createRecord<'reaction'>(buildReaction('ada', fields))),
        ruledOutIdsBySourceId,
      },
      trials: foods.map(id =>
        createRecord<'foodTrial'>(buildFoodTrial({ id, childId: 'ada' }, id))
      ),
      entries: foods.map(id => ({
        ...createRecord<'trialEntry'>(
          buildTrialEntry({ id, childId: 'ada' }, '2027-01-01', { outcome: outcomesByFood[id] })
        ),
        id: `${id}-entry`,
      })),
    }
  );
  return histories.find(history => history.allergenKey === allergenKey)!;
}

test('lastExposure is the newest entry of all foods with the allergen', () => {
  const history = getHistory('fish', { cod: 'noReaction', salmon: 'noReaction' });

  expect(history).toMatchObject({ group: 'tried', lastExposure: { food: 'cod' } });
});

test('a refused food was not tried', () => {
  expect(getHistory('fish', { salmon: 'refused' }).group).toBe('untried');
});

test('a food that only may contain the allergen is not an exposure to it', () => {
  expect(getHistory('milk', { bread: 'noReaction' }).group).toBe('untried');
});

test('a reaction to a food that may contain the allergen is shown', () => {
  expect(getHistory('milk', { bread: 'reaction' }).group).toBe('reacted');
});

test.each(['reaction', 'unsure'] as const)(
  'the outcome %s is retained after a later entry',
  outcome => {
    const history = getHistory('fish', { cod: 'noReaction', salmon: outcome });

    expect(history).toMatchObject({ group: 'reacted', reaction: { food: 'salmon' } });
  }
);

test('a reaction takes precedence over a later possible reaction', () => {
  expect(getHistory('fish', { cod: 'unsure', salmon: 'reaction' }).reaction?.food).toBe('salmon');
});

test('an allergy to one nut takes precedence over an exposure to another', () => {
  expect(getHistory('treeNuts', { almond: 'noReaction' }, ['Cashew']).group).toBe('listed');
});

test.each([
  ['noReaction', true],
  ['unsure', true],
  ['reaction', true],
  ['refused', false],
] as const)('isExposure of the outcome %s is %s', (outcome, expected) => {
  expect(isExposure({ outcome })).toBe(expected);
});

test.each([
  [[], 'reacted'],
  [['fish'], 'tried'],
])(
  'a diary reaction to salmon with %j ruled out gives fish the group %s',
  (ruledOutAllergenIds, expected) => {
    const history = getHistory(
      'fish',
      { cod: 'noReaction' },
      [],
      [{ food: 'Salmon', ruledOutAllergenIds }]
    );

    expect(history.group).toBe(expected);
  }
);

test.each(['Shellfish', 'Seafood pasta'])(
  'a diary reaction to "%s" is shown for crustaceans',
  food => {
    expect(getHistory('crustaceans', { prawns: 'noReaction' }, [], [{ food }]).group).toBe(
      'reacted'
    );
  }
);

test('a trial reaction does not count for an allergen that its diary entry rules out', () => {
  const history = getHistory('fish', { cod: 'reaction' }, [], [], { 'cod-entry': ['fish'] });

  expect(history.group).toBe('tried');
});

test('a diary reaction to dairy-free cheese is not shown for milk', () => {
  expect(getHistory('milk', {}, [], [{ food: 'Dairy-free cheese' }]).group).toBe('untried');
});

test.each([
  ['Shellfish', 'molluscs'],
  ['Nuts', 'peanut'],
  ['Coeliac', 'gluten'],
  ['CMPA', 'milk'],
] as const)('an allergy typed as "%s" is listed under %s', (name, allergenKey) => {
  expect(getHistory(allergenKey, {}, [name]).group).toBe('listed');
});
