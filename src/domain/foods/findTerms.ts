import type { FoodKey, TextSpan, Token } from './types';
import type { Meaning, Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

/** One or more consecutive tokens with one meaning. */
export interface Term extends TextSpan {
  /** The token values joined with a space. */
  value: string;
  meaning: Meaning;
  /** Set when the term has more than one token. */
  tokens?: Token[];
}

const DELIMITER: Meaning = { type: 'delimiter' };
const PUNCTUATION_MEANINGS = new Map<string, Meaning>([
  [',', { type: 'comma' }],
  ['&', { type: 'and' }],
  ['/', { type: 'or' }],
  ['(', { type: 'openBracket' }],
  ['[', { type: 'openBracket' }],
  ['{', { type: 'openBracket' }],
  ['}', { type: 'closeBracket' }],
  [')', { type: 'closeBracket' }],
  [']', { type: 'closeBracket' }],
]);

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

/** Returns the meaning of a word or a number that is not in the index of `vocabulary`. */
function getDefaultMeaning(token: Token, vocabulary: Vocabulary): Meaning {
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

/** Groups `tokens` into terms, taking the longest phrase of `vocabulary` at each word or number. */
export function findTerms(tokens: Token[], vocabulary: Vocabulary): Term[] {
  const index = getVocabularyIndex(vocabulary);
  const terms: Term[] = [];
  let nextIndex = 0;
  for (let token = tokens[0]; token; token = tokens[nextIndex]) {
    const startIndex = nextIndex++;
    const { type, start, end } = token;
    let { value } = token;
    if (type === 'punctuation' || type === 'symbol') {
      terms.push({ start, end, value, meaning: PUNCTUATION_MEANINGS.get(value) ?? DELIMITER });
      continue;
    }
    let entry = index.getEntry(value);
    const meaning = entry?.meaning ?? getDefaultMeaning(token, vocabulary);
    let term: Term = { start, end, value, meaning };

    for (let endIndex = nextIndex; entry?.isPrefix; endIndex++) {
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
  }
  return terms;
}
