import { isPhraseBoundary, type Term } from './findTerms';
import type { Meaning } from './vocabulary/vocabulary';

/** The terms between two delimiters. */
export interface Phrase {
  terms: Term[];
  /** The type of the delimiter before the phrase, or null at the start of the text. */
  delimiterType: Meaning['type'] | null;
  delimiter?: Term;
  hasFood: boolean;
}

export function splitPhrases(terms: Term[]): Phrase[] {
  let phrase: Phrase = { terms: [], delimiterType: null, hasFood: false };
  const phrases = [phrase];
  for (const term of terms) {
    if (isPhraseBoundary(term)) {
      phrase = { terms: [], delimiterType: term.meaning.type, delimiter: term, hasFood: false };
      phrases.push(phrase);
    } else {
      phrase.terms.push(term);
      phrase.hasFood ||= term.meaning.type === 'food';
    }
  }
  return phrases;
}
