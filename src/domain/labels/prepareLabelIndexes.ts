import { prepareNearMissIndex } from '@/domain/foods/matcher/findSimilarFoods';
import { prepareFoodIndexes } from '@/domain/foods/prepareFoodIndexes';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import { getPhrasePrefixes } from './defects/endsInsidePhrase';
import { prepareAllergenNameIndex } from './misreadings/allergenNameIndex';
import { LABEL_LANGUAGES, LABEL_VOCABULARIES } from './vocabulary';

/** Builds the catalog's indexes and then those of the label languages, in small steps. */
export function* prepareLabelIndexes(): Generator<void> {
  yield* prepareFoodIndexes();
  for (const language of LABEL_LANGUAGES) {
    const vocabulary = LABEL_VOCABULARIES[language];
    const index = getVocabularyIndex(vocabulary);
    yield* index.prepare();
    yield* prepareNearMissIndex(index);
    yield* prepareAllergenNameIndex(vocabulary);
    getPhrasePrefixes(vocabulary);
    yield;
  }
}
