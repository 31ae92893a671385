import { getFoodContents } from '@/domain/foods/foodContents';
import { matchFoods } from '@/domain/foods/matchFoods';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { tokenizeText } from '@/domain/foods/tokenizeText';
import type { FoodContents, FoodKey, TextAnalysis } from '@/domain/foods/types';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import type { LabelReading } from '@/domain/labels/readLabel';

import type { SuspectedFood } from './suspectedFoods';

/** Makes the cost of a lookup independent of the number of suspects. */
interface SuspectIndex {
  byFoodKey: Map<FoodKey, SuspectedFood[]>;
  byFreeFromKey: Map<FoodKey, SuspectedFood[]>;
  /** By the normalized words of a name that is not in the catalog. Each prefix also has an entry. */
  byPhrase: Map<string, SuspectedFood[]>;
  /** Results by a product's name or ingredient list. With many suspects, a swap tests every product. */
  productResults: Map<string | readonly FoodKey[], SuspectedFood[]>;
}

const indexCache = new WeakMap<SuspectedFood[], SuspectIndex>();

function splitWords(text: string): string[] {
  return tokenizeText(text, ENGLISH_VOCABULARY).map(token => token.value);
}

function getBucket<TKey>(
  map: Map<TKey, SuspectedFood[]>,
  key: TKey,
  createBucket: () => SuspectedFood[] = () => []
): SuspectedFood[] {
  const bucket = map.get(key) ?? createBucket();
  map.set(key, bucket);
  return bucket;
}

function createIndex(suspects: SuspectedFood[]): SuspectIndex {
  const index: SuspectIndex = {
    byFoodKey: new Map(),
    byFreeFromKey: new Map(),
    byPhrase: new Map(),
    productResults: new Map(),
  };
  for (const suspect of suspects) {
    const { foodKeys, unresolvedTerms } = suspect.isLiteral
      ? { foodKeys: [], unresolvedTerms: [suspect.allergen.customName ?? ''] }
      : resolveAllergen(suspect.allergen);
    foodKeys.forEach(key => getBucket(index.byFoodKey, key).push(suspect));
    if (suspect.freeFromKey) {
      getBucket(index.byFreeFromKey, suspect.freeFromKey).push(suspect);
    }
    for (const words of unresolvedTerms.map(splitWords)) {
      const prefixes = words.map((_, wordIndex) => words.slice(0, wordIndex + 1).join(' '));
      const buckets = prefixes.map(prefix => getBucket(index.byPhrase, prefix));
      buckets.at(-1)?.push(suspect);
    }
  }
  return index;
}

function getIndex(suspects: SuspectedFood[]): SuspectIndex {
  const index = indexCache.get(suspects) ?? createIndex(suspects);
  indexCache.set(suspects, index);
  return index;
}

function findByPhrase({ byPhrase }: SuspectIndex, text: string): SuspectedFood[] {
  const words = byPhrase.size > 0 ? splitWords(text) : [];
  const suspects: SuspectedFood[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const bucket = byPhrase.get(words.slice(start, end).join(' '));
      if (!bucket) {
        break;
      }
      suspects.push(...bucket);
    }
  }
  return suspects;
}

function findSuspects(
  suspects: SuspectedFood[],
  contentsList: FoodContents[],
  texts: string[],
  freeFromKeys: FoodKey[] = []
): SuspectedFood[] {
  const index = getIndex(suspects);
  const matches = new Set([
    ...texts.flatMap(text => findByPhrase(index, text)),
    ...freeFromKeys.flatMap(key => index.byFreeFromKey.get(key) ?? []),
  ]);
  for (const contents of contentsList) {
    contents.forEach((reason, key) => {
      if (reason === 'ingredient') {
        index.byFoodKey.get(key)?.forEach(suspect => matches.add(suspect));
      }
    });
  }
  return [...matches];
}

function findByAnalysis(
  suspects: SuspectedFood[],
  { text, matches }: TextAnalysis
): SuspectedFood[] {
  return findSuspects(
    suspects,
    matches.map(match => match.contents),
    [text],
    matches.filter(match => match.certainty === 'qualified').map(match => match.key)
  );
}

/** Returns the `suspects` that English `text`, such as a recipe line, definitely contains. */
export function findSuspectsInText(suspects: SuspectedFood[], text: string): SuspectedFood[] {
  return suspects.length > 0 ? findByAnalysis(suspects, matchFoods(text)) : [];
}

/**
 * Returns the `suspects` that are the product called `name`. Common allergens are left to its
 * ingredients, because a "cake" can be made without egg.
 */
export function findSuspectsInName(suspects: SuspectedFood[], name: string): SuspectedFood[] {
  return getBucket(getIndex(suspects).productResults, name, () =>
    findSuspectsInText(suspects, name).filter(({ allergen }) => allergen.allergenKey === 'custom')
  );
}

/** Returns the `suspects` that any of `foodKeys`, such as a substitute's ingredients, contains. */
export function findSuspectsInFoods(
  suspects: SuspectedFood[],
  foodKeys: readonly FoodKey[]
): SuspectedFood[] {
  return getBucket(getIndex(suspects).productResults, foodKeys, () =>
    findSuspects(suspects, foodKeys.map(getFoodContents), [])
  );
}

/** Returns the `suspects` that any of `readings` lists as an ingredient or in an allergen tag. */
export function findSuspectsInLabels(
  suspects: SuspectedFood[],
  readings: LabelReading[]
): SuspectedFood[] {
  const texts = readings.flatMap(reading => reading.texts);
  const ingredients = texts.flatMap(text => text.foods).filter(food => !food.warningSpan);
  const tags = readings.flatMap(reading => reading.contentTags);
  return findSuspects(
    suspects,
    [...ingredients.map(food => food.contents), ...tags.flatMap(tag => tag.contentsList)],
    texts.map(({ text }) => text)
  );
}
