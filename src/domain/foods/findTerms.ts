import type { TextSpan, Token } from './types';
import type { KeywordType, Meaning, Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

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

function getDefaultMeaning(token: Token, vocabulary: Vocabulary): Meaning {
  if (token.type === 'punctuation') {
    return { type: PUNCTUATION_TYPES[token.value] ?? 'delimiter' };
  }
  if (token.type === 'number') {
    return { type: 'number' };
  }
  const { meanings } = getVocabularyIndex(vocabulary);
  const isNeutral = vocabulary
    .getBaseForms(token.value)
    .map(baseForm => meanings.get(baseForm)?.type)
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
    const tokenMeaning = index.meanings.get(value) ?? getDefaultMeaning(token, vocabulary);
    let term: Term = { start, end: token.end, value, meaning: tokenMeaning };

    for (let endIndex = startIndex + 1; index.prefixes.has(value); endIndex++) {
      const endToken = tokens[endIndex];
      if (!endToken) {
        break;
      }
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
