import { readdirSync } from 'node:fs';
import path from 'node:path';

import { FOOD_CATALOG, FOOD_KEYS } from '@/domain/foods/catalog';
import { getFoodContents } from '@/domain/foods/foodContents';
import { getFoodAliases, getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import { getPhraseValues } from '@/domain/foods/vocabulary/vocabularyIndex';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

function getEdgeKeys(key) {
  const { parent, contains = [], mayContain = [] } = FOOD_CATALOG[key];
  return [...(parent ? [parent] : []), ...contains, ...mayContain];
}

/** Returns the effective `mayContain` list of the group of `key`. */
function getInheritedKeys(key) {
  const { parent } = FOOD_CATALOG[key];
  if (!parent) {
    return [];
  }
  const { mayContain = [], excludesInherited = [] } = FOOD_CATALOG[parent];
  return getInheritedKeys(parent)
    .filter(inheritedKey => !excludesInherited.includes(inheritedKey))
    .concat(mayContain);
}

/** Returns "food: ingredient" for each key that `selectKeys` returns for a food. */
function collectEdges(selectKeys) {
  return FOOD_KEYS.flatMap(key =>
    selectKeys(key, FOOD_CATALOG[key]).map(edgeKey => `${key}: ${edgeKey}`)
  );
}

function hasCycle(key, pathKeys = []) {
  return (
    pathKeys.includes(key) ||
    getEdgeKeys(key).some(edgeKey => hasCycle(edgeKey, [...pathKeys, key]))
  );
}

function findDuplicates(values) {
  const sortedValues = [...values].sort();
  return sortedValues.filter((value, index) => value === sortedValues[index - 1]);
}

function readFoodTables() {
  const directory = path.dirname(require.resolve('@/domain/foods/catalog'));
  return readdirSync(directory)
    .filter(fileName => !['index.ts', 'allergyRelations.ts'].includes(fileName))
    .flatMap(fileName => Object.values(jest.requireActual(path.join(directory, fileName))))
    .filter(value => typeof value === 'object' && !Array.isArray(value));
}

test('has no edge to an undefined key', () => {
  expect(FOOD_KEYS.flatMap(getEdgeKeys).filter(key => !(key in FOOD_CATALOG))).toEqual([]);
});

test('has no cycle', () => {
  expect(FOOD_KEYS.filter(key => hasCycle(key))).toEqual([]);
});

test('gives a member each possible ingredient of its group that it does not exclude', () => {
  const lostEdges = collectEdges((key, { excludesInherited = [] }) =>
    getInheritedKeys(key).filter(
      edgeKey => !excludesInherited.includes(edgeKey) && !getFoodContents(key).has(edgeKey)
    )
  );

  expect(lostEdges).toEqual([]);
});

test('has only inherited keys in excludesInherited', () => {
  const staleEdges = collectEdges((key, { excludesInherited = [] }) =>
    excludesInherited.filter(edgeKey => !getInheritedKeys(key).includes(edgeKey))
  );

  expect(staleEdges).toEqual([]);
});

test('removes the warning for each key in excludesInherited', () => {
  const remainingEdges = collectEdges((key, { excludesInherited = [] }) =>
    excludesInherited.filter(edgeKey => getFoodContents(key).get(edgeKey) === 'brandDependent')
  );

  expect(remainingEdges).toEqual([]);
});

test('repeats no inherited key in mayContain', () => {
  const repeatedEdges = collectEdges((key, { mayContain = [] }) =>
    mayContain.filter(edgeKey => getInheritedKeys(key).includes(edgeKey))
  );

  expect(repeatedEdges).toEqual([]);
});

test('includes the keys of every data file exactly once', () => {
  const keys = readFoodTables().flatMap(table => Object.keys(table));

  expect(keys.sort()).toEqual([...FOOD_KEYS].sort());
});

test('gives each normalized phrase one meaning', () => {
  const phrases = [...ENGLISH_VOCABULARY.getEntries()].flatMap(entry => entry.phrases);

  const values = phrases.map(phrase => getPhraseValues(phrase, ENGLISH_VOCABULARY).join(' '));

  expect(findDuplicates(values)).toEqual([]);
});

test('matches every alias to its own food', () => {
  const mismatches = FOOD_KEYS.flatMap(key =>
    getFoodAliases(key).filter(
      alias => matchFoods(alias).matches.find(match => match.certainty !== 'implied')?.key !== key
    )
  );

  expect(mismatches).toEqual([]);
});

test('recognizes every display name', () => {
  expect(FOOD_KEYS.map(getFoodName).filter(name => !matchFoods(name).isRecognized)).toEqual([]);
});

test.each(COMMON_ALLERGEN_KEYS)('defines %s as a base food', key => {
  expect(isBaseFood(key)).toBe(true);
});
