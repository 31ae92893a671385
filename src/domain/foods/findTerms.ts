import { getFoodContents } from './foodContents';
import { getSourceKeys } from './foodGraph';
import type { TextSpan, Token } from './types';
import type { KeywordType, Meaning } from './vocabulary/vocabulary';
import type { VocabularyIndex } from './vocabulary/vocabularyIndex';

/** One or more consecutive tokens with one meaning. */
export interface Term extends TextSpan {
  /** The token values joined with a space. */
  value: string;
  meaning: Meaning;
}

const PUNCTUATION_TYPES: Record<string, KeywordType> = {
  ',': 'comma',
  '&': 'and',
  '/': 'or',
  '(': 'openBracket',
  '[': 'openBracket',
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

/** Returns true when `term` ends a phrase. `undefined` is the start or the end of the text. */
export function isPhraseBoundary(term: Term | undefined): boolean {
  return term === undefined || DELIMITER_TYPES.has(term.meaning.type);
}

function getDefaultMeaning(token: Token): Meaning {
  if (token.type === 'punctuation') return { type: PUNCTUATION_TYPES[token.value] ?? 'delimiter' };
  return { type: token.type === 'number' ? 'number' : 'unknown' };
}

/** Groups `tokens` into terms, taking the longest phrase of `index` at each token. */
export function findTerms(tokens: Token[], index: VocabularyIndex): Term[] {
  const terms: Term[] = [];
  let nextIndex = 0;
  tokens.forEach((token, startIndex) => {
    if (startIndex < nextIndex) return;
    const { start } = token;
    let { value } = token;
    const tokenMeaning = index.meanings.get(value) ?? getDefaultMeaning(token);
    let term: Term = { start, end: token.end, value, meaning: tokenMeaning };

    for (let endIndex = startIndex + 1; index.prefixes.has(value); endIndex++) {
      const endToken = tokens[endIndex];
      if (!endToken) break;
      value = `${value} ${endToken.value}`;
      const meaning = index.meanings.get(value);
      if (meaning) {
        term = { start, end: endToken.end, value, meaning };
        nextIndex = endIndex + 1;
      }
    }
    terms.push(term);
  });
  return terms;
}

/** Restores a noun that two foods share: "whole or oat milk" also names whole milk. */
export function expandSharedNouns(terms: Term[], index: VocabularyIndex): Term[] {
  return terms.map((term, termIndex) => {
    const alternative = terms[termIndex + 2];
    if (!hasType(terms[termIndex + 1], 'or') || alternative?.meaning.type !== 'food') return term;
    const separatorIndex = alternative.value.lastIndexOf(' ');
    if (separatorIndex < 0) return term;
    const meaning = index.meanings.get(term.value + alternative.value.slice(separatorIndex));
    if (meaning?.type !== 'food') return term;
    // "Butter or black beans" must keep its butter: an expansion can only add contents.
    const isLossless =
      term.meaning.type !== 'food' ||
      getSourceKeys(term.meaning.key).every(
        key => getFoodContents(meaning.key).get(key) === 'ingredient'
      );
    return isLossless ? { ...term, meaning } : term;
  });
}
