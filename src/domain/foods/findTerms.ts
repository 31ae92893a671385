import type { FoodKey, TextSpan, Token } from './types';
import type { KeywordType, Meaning, Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

/** One or more consecutive tokens with one meaning. */
export interface Term extends TextSpan {
  /** The token values joined with a space. */
  value: string;
  meaning: Meaning;
  /** Set when the term has more than one token. */
  tokens?: Token[];
}

const PUNCTUATION_TYPES: Record<string, KeywordType> = {
  ',': 'comma',
  '&': 'and',
  '/': 'or',
  '(': 'openBracket',
  '[': 'openBracket',
  '{': 'openBracket',
  '}': 'closeBracket',
  ')': 'closeBracket',
  ']': 'closeBracket',
};

const DELIMITER_TYPES = new Set<Meaning['type']>([
  'and',
  'or',
  'comma',
  'openBracket',
  'closeBracket',
  'delimiter',
]);

export function hasType(term: Term | undefined, type: Meaning['type']): boolean {
  return term?.meaning.type === type;
}

export function getFoodKey(term: Term | undefined): FoodKey | null {
  return term?.meaning.type === 'food' ? term.meaning.key : null;
}

/** Returns true when `term` ends a phrase. `undefined` is the start or the end of the text. */
export function isPhraseBoundary(term: Term | undefined): boolean {
  return term === undefined || DELIMITER_TYPES.has(term.meaning.type);
}

function getDefaultMeaning(token: Token, vocabulary: Vocabulary): Meaning {
  if (token.type === 'punctuation' || token.type === 'symbol') {
    return { type: PUNCTUATION_TYPES[token.value] ?? 'delimiter' };
  }
  if (token.type === 'number') {
    return { type: 'number' };
  }
  const index = getVocabularyIndex(vocabulary);
  const isNeutral = vocabulary
    .getBaseForms(token.value)
    .map(baseForm => index.getMeaning(baseForm)?.type)
    .some(type => type === 'neutral' || type === 'shape');
  return { type: isNeutral ? 'neutral' : 'unknown' };
}

/** Groups `tokens` into terms, taking the longest phrase of `vocabulary` at each token. */
export function findTerms(tokens: Token[], vocabulary: Vocabulary): Term[] {
  const index = getVocabularyIndex(vocabulary);
  const terms: Term[] = [];
  let nextIndex = 0;
  tokens.forEach((token, startIndex) => {
    if (startIndex < nextIndex) {
      return;
    }
    const { start } = token;
    let { value } = token;
    let entry = index.getEntry(value);
    const meaning = entry?.meaning ?? getDefaultMeaning(token, vocabulary);
    let term: Term = { start, end: token.end, value, meaning };

    for (let endIndex = startIndex + 1; entry?.isPrefix; endIndex++) {
      const endToken = tokens[endIndex];
      if (!endToken) {
        break;
      }
      value = `${value} ${endToken.value}`;
      entry = index.getEntry(value);
      if (entry?.meaning) {
        nextIndex = endIndex + 1;
        const termTokens = tokens.slice(startIndex, nextIndex);
        term = { start, end: endToken.end, value, meaning: entry.meaning, tokens: termTokens };
      }
    }
    terms.push(term);
  });
  return terms;
}
