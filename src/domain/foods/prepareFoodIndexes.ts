import { PRIORITY_FOOD_KEYS } from './catalog/priorityFoods';
import { getDefiniteAllergens } from './foodContents';
import { prepareNearMissIndex } from './matcher/findSimilarFoods';
import { prepareSuggestions } from './suggestFoods';
import { ENGLISH_VOCABULARY } from './vocabulary/english';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

/** Builds the matcher's indexes ahead of their first use, yielding after each small step. */
export function* prepareFoodIndexes(): Generator<void> {
  const index = getVocabularyIndex(ENGLISH_VOCABULARY);
  yield* index.prepare();
  yield* prepareNearMissIndex(index);
  yield* prepareSuggestions();
  for (const key of PRIORITY_FOOD_KEYS) {
    getDefiniteAllergens(key);
    yield;
  }
}
