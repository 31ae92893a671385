import { distance } from 'fastest-levenshtein';

import { isJoinedName } from './resolveJoins';
import { splitCompoundWord } from './splitCompoundWord';
import { normalizeText } from '../tokenizeText';
import type { Token } from '../types';
import type { CompoundRules, Vocabulary } from '../vocabulary/vocabulary';
import { getVocabularyIndex, type VocabularyIndex } from '../vocabulary/vocabularyIndex';

/** The replacement for `tokenCount` consecutive tokens. */
interface Repair {
  tokens: Token[];
  tokenCount: number;
}

const MIN_CORRECTED_UNIT_LENGTH = 8;
const HYPHENATED_WORD_PATTERN = /^([a-z]+)[-\u2010]\s*([a-z]+)$/;
/** Two word fragments and the CR and LF tokens between them. */
const MAX_HYPHENATED_TOKEN_COUNT = 4;

/** Splits the unit from the next word in "250mlcream" and "1 teaspoonbaking soda". */
function splitUnitPrefix(token: Token, vocabulary: Vocabulary): Repair | null {
  const index = getVocabularyIndex(vocabulary);
  const unit = vocabulary.cueWords.unit?.find(prefix => {
    const entry =
      token.value.startsWith(prefix) && index.getEntry(token.value.slice(prefix.length));
    // One letter starts too many words to be split from anything but a food.
    return entry && (prefix.length > 1 || entry.meaning?.type === 'food');
  });
  if (!unit) {
    return null;
  }
  const splitOffset = token.start + unit.length;
  const unitToken = { ...token, value: vocabulary.stemWord(unit), end: splitOffset };
  const foodToken = { ...token, value: token.value.slice(unit.length), start: splitOffset };
  return { tokens: [unitToken, foodToken], tokenCount: 1 };
}

/** Reads "2 tablespoos". Only a long unit is far enough from every food name. */
function correctUnit(token: Token, vocabulary: Vocabulary): Repair | null {
  const unit = vocabulary.cueWords.unit?.find(
    name => name.length >= MIN_CORRECTED_UNIT_LENGTH && distance(token.value, name) <= 2
  );
  return unit ? { tokens: [{ ...token, value: vocabulary.stemWord(unit) }], tokenCount: 1 } : null;
}

/** Joins the first of `tokens` to the rest of a food name that was hyphenated: "mus- tard". */
function joinHyphenatedWord(tokens: Token[], text: string, vocabulary: Vocabulary): Repair | null {
  const vocabularyIndex = getVocabularyIndex(vocabulary);
  const lastIndex = tokens.findIndex((token, index) => index > 0 && token.type === 'word');
  const [first, last] = [tokens[0], tokens[lastIndex]];
  // Two known words are a list, not a hyphenated word: "milk-fish" is not milkfish.
  if (
    !first ||
    !last ||
    (vocabularyIndex.getMeaning(first.value) && vocabularyIndex.getMeaning(last.value))
  ) {
    return null;
  }

  const halves = HYPHENATED_WORD_PATTERN.exec(
    normalizeText(text.slice(first.start, last.end)).value
  );
  if (!halves) {
    return null;
  }
  const value = vocabulary.stemWord(`${halves[1]}${halves[2]}`);
  if (!vocabularyIndex.getFoodKey(value)) {
    return null;
  }
  return { tokens: [{ ...first, value, end: last.end }], tokenCount: lastIndex + 1 };
}

/** Each part keeps the span of the whole word. */
function splitCompoundToken(
  { type, value: word, start, end }: Token,
  index: VocabularyIndex,
  rules: CompoundRules
): Repair | null {
  const parts = splitCompoundWord(word, index, rules);
  return parts && { tokens: parts.map(value => ({ type, value, start, end })), tokenCount: 1 };
}

/**
 * Removes the trademark sign of "Zorba® ham" and "Tabasco® sauce". After any other known word, it
 * separates two items like every symbol.
 */
function removeBrandSign(tokens: Token[], index: number, vocabulary: Vocabulary): Repair | null {
  const vocabularyIndex = getVocabularyIndex(vocabulary);
  const word = tokens[index - 1]?.value ?? '';
  const name = `${word} ${tokens[index + 1]?.value}`;
  const meaning = vocabularyIndex.getMeaning(word);
  const isBrand =
    !meaning || (meaning === vocabularyIndex.getMeaning(name) && !isJoinedName(name, vocabulary));
  return isBrand ? { tokens: [], tokenCount: 1 } : null;
}

/** Restores the word boundaries of food names that pasted or photographed text has lost. */
export function repairTokens(tokens: Token[], text: string, vocabulary: Vocabulary): Token[] {
  const vocabularyIndex = getVocabularyIndex(vocabulary);
  const repairedTokens: Token[] = [];
  const { compoundRules } = vocabulary;
  let index = 0;
  let isAfterNumber = false;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const nextCharacter = text[token.end];
    let repair: Repair | null = null;
    if (nextCharacter === '-' || nextCharacter === '\u2010') {
      repair = joinHyphenatedWord(
        tokens.slice(index, index + MAX_HYPHENATED_TOKEN_COUNT),
        text,
        vocabulary
      );
    }
    if (token.value === '®') {
      repair = removeBrandSign(tokens, index, vocabulary);
    }
    if (isAfterNumber && token.type === 'word' && !vocabularyIndex.getMeaning(token.value)) {
      repair ??= splitUnitPrefix(token, vocabulary) ?? correctUnit(token, vocabulary);
    }
    if (compoundRules && token.type === 'word' && !vocabularyIndex.getMeaning(token.value)) {
      repair ??= splitCompoundToken(token, vocabularyIndex, compoundRules);
    }
    if (repair) {
      repairedTokens.push(...repair.tokens);
      index += repair.tokenCount;
    } else {
      repairedTokens.push(token);
      index++;
    }
    isAfterNumber = token.type === 'number';
  }
  return repairedTokens;
}
