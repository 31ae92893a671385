import { capitalizeText } from './capitalizeText';
import { FOOD_KEYS } from './catalog';
import { getFoodAliases, getFoodName, isBaseFood, sortByDisplayPriority } from './foodGraph';
import { findNearMissKeys } from './matcher/findSimilarFoods';
import { memoize } from './memoize';
import { normalizeText } from './tokenizeText';
import type { FoodKey } from './types';
import { ENGLISH_VOCABULARY } from './vocabulary/english';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

interface Suggestion {
  key: FoodKey;
  name: string;
  searchText: string;
  isAlias: boolean;
}

function getSearchText(text: string): string {
  return normalizeText(text)
    .value.replace(/'/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

const getSuggestedKeys = memoize<void, FoodKey[]>(() =>
  sortByDisplayPriority([...FOOD_KEYS.filter(isBaseFood), 'nuts'])
);

const getFoodSuggestions = memoize((key: FoodKey): Suggestion[] =>
  [getFoodName(key), ...getFoodAliases(key)].map((name, index) => ({
    key,
    name,
    searchText: getSearchText(name),
    isAlias: index > 0,
  }))
);

export function* prepareSuggestions(): Generator<void> {
  for (const key of getSuggestedKeys()) {
    getFoodSuggestions(key);
    yield;
  }
}

/** Returns the sort order of `suggestion`, lowest first, or null when it does not match. */
function getRank(
  { searchText, isAlias }: Suggestion,
  query: string,
  queryStem: string
): number | null {
  if (searchText[0] === query[0] && ENGLISH_VOCABULARY.stemWord(searchText) === queryStem) {
    return 0;
  }
  if (searchText.startsWith(query)) {
    return isAlias ? 3 : 1;
  }
  return !isAlias && searchText.includes(` ${query}`) ? 2 : null;
}

/** Returns up to `limit` sentence-case names of base foods for `query`, one name for each food. */
export function suggestFoodNames(query: string, limit: number): string[] {
  const searchText = getSearchText(query);
  if (searchText === '' || limit <= 0) {
    return [];
  }
  const queryStem = ENGLISH_VOCABULARY.stemWord(searchText);

  const rankedSuggestions: { suggestion: Suggestion; rank: number }[] = [];
  for (const suggestion of getSuggestedKeys().flatMap(getFoodSuggestions)) {
    const rank = getRank(suggestion, searchText, queryStem);
    if (rank !== null) {
      rankedSuggestions.push({ suggestion, rank });
    }
  }
  rankedSuggestions.sort((first, second) => first.rank - second.rank);

  const namesByKey = new Map<FoodKey, string>();
  for (const { suggestion } of rankedSuggestions) {
    if (!namesByKey.has(suggestion.key)) {
      namesByKey.set(suggestion.key, suggestion.name);
    }
  }
  const names =
    namesByKey.size > 0
      ? [...namesByKey.values()]
      : findNearMissKeys(queryStem, getVocabularyIndex(ENGLISH_VOCABULARY))
          .filter(isBaseFood)
          .map(getFoodName);
  return names.slice(0, limit).map(capitalizeText);
}
