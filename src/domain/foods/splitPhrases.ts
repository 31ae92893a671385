import { isPhraseBoundary, type Term } from './findTerms';
import type { Meaning } from './vocabulary/vocabulary';

/** The terms between two delimiters. */
export interface Phrase {
  terms: Term[];
  /** The type of the delimiter before the phrase, or null at the start of the text. */
  delimiterType: Meaning['type'] | null;
  delimiter?: Term;
  hasFood: boolean;
  /** True when each term is a food, a number or a neutral word, so that none needs its context. */
  isPlain: boolean;
}

export function splitPhrases(terms: Term[]): Phrase[] {
  let phrase: Phrase = {
    terms: [],
    delimiterType: null,
    delimiter: undefined,
    hasFood: false,
    isPlain: true,
  };
  const phrases = [phrase];
  terms.forEach(term => {
    const { type } = term.meaning;
    const isPlain = type === 'food' || type === 'neutral' || type === 'number';
    if (!isPlain && isPhraseBoundary(term)) {
      phrase = { terms: [], delimiterType: type, delimiter: term, hasFood: false, isPlain: true };
      phrases.push(phrase);
    } else {
      phrase.terms.push(term);
      phrase.hasFood ||= type === 'food';
      phrase.isPlain &&= isPlain;
    }
  });
  return phrases;
}
