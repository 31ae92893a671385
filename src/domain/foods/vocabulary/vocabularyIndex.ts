import { memoize } from '../memoize';
import { tokenizeText, type WordRules } from '../tokenizeText';
import type { Meaning, Vocabulary } from './vocabulary';

export interface VocabularyIndex {
  /** Keyed by token values joined with a space. */
  meanings: Map<string, Meaning>;
  /**
   * Every proper prefix of a phrase, so that a lookup stops at the first token that cannot match.
   */
  prefixes: Set<string>;
}

const ASCII_PHRASE_PATTERN = /^[A-Za-z ]+$/;

/** Returns the token values of `phrase`. Most phrases skip the tokenizer, to shorten indexing. */
export function getPhraseValues(phrase: string, rules: WordRules): string[] {
  return ASCII_PHRASE_PATTERN.test(phrase)
    ? phrase.toLowerCase().split(' ').map(rules.stemWord)
    : tokenizeText(phrase, rules).map(token => token.value);
}

export const getVocabularyIndex = memoize((vocabulary: Vocabulary): VocabularyIndex => {
  const baseIndex = vocabulary.baseVocabulary && getVocabularyIndex(vocabulary.baseVocabulary);
  const meanings = new Map(baseIndex?.meanings);
  const prefixes = new Set(baseIndex?.prefixes);
  // In reverse order, an entry overwrites the later entries and those of `baseIndex`.
  for (const { phrases, meaning } of vocabulary.getEntries().reverse()) {
    for (const phrase of phrases) {
      let lookupKey = '';
      for (const value of getPhraseValues(phrase, vocabulary)) {
        if (lookupKey) {
          prefixes.add(lookupKey);
        }
        lookupKey = lookupKey ? `${lookupKey} ${value}` : value;
      }
      meanings.set(lookupKey, meaning);
    }
  }
  return { meanings, prefixes };
});
