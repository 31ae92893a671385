import { hasType, type Term } from '@/domain/foods/findTerms';
import { memoize } from '@/domain/foods/memoize';
import { normalizeText, splitWords } from '@/domain/foods/tokenizeText';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';

import { KNOWN_LANGUAGES, LABEL_VOCABULARIES, type KnownLanguage } from './vocabulary';

export function getEnglishStem(word: string): string {
  return ENGLISH_VOCABULARY.stemWord(normalizeText(word).value.replace("'", ''));
}

/** One stemmer serves every language, so that a word needs only one lookup. */
const getLanguagesByMarker = memoize<void, Map<string, KnownLanguage>>(
  () =>
    new Map(
      KNOWN_LANGUAGES.flatMap(language =>
        splitWords(LABEL_VOCABULARIES[language].markerWords).map(
          word => [getEnglishStem(word), language] as const
        )
      )
    )
);

/** Returns the language that has the unknown `term` among its `markerWords`. */
export function findForeignLanguage(term: Term, text: string): KnownLanguage | undefined {
  return hasType(term, 'unknown')
    ? getLanguagesByMarker().get(getEnglishStem(text.slice(term.start, term.end)))
    : undefined;
}
