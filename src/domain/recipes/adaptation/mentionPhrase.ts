import { readAmount, SINGLE_ITEM, type Amount } from '@/domain/amounts/parseAmount';
import type { TextSpan } from '@/domain/foods/types';

import { findSpans } from '../parsing/textSpans';
import {
  COUNTABLE_EGG_PATTERN,
  MODIFIERS,
  PARTITIVE_WORDS,
  VERB_MODIFIER_PATTERN,
} from '../vocabulary/methodWords';
import { CLAUSE_OPENER_PATTERN, INDEFINITE_ARTICLE_PATTERN } from '../vocabulary/sentencePatterns';

/** The words before a food that belong to it, as in "2 tbsp of the melted butter". */
export interface MentionPhrase {
  /** The index of the first modifier, or else of the food. */
  start: number;
  modifiers: string[];
  /** The index of "the", or else `start`. */
  articleStart: number;
  /** The amount that the step itself gives, and its range. */
  amount: (TextSpan & { value: Amount }) | null;
  /** True when the step uses only a part of the listed amount. */
  isPartial: boolean;
}

const MAX_AMOUNT_LENGTH = 48;
const MAX_WORD_LENGTH = 16;
const AMOUNT_START_PATTERN = /(?<![\w/.–-])(?:[\d¼-¾⅐-⅞]|(?:one|two|three|four|five|six) )/gi;
const AMOUNT_LINK_PATTERN = /^\.? (?:of )?(?:the )?(?:(?:remaining|reserved|more|extra) )?$/i;

function readPreviousWord(text: string, index: number): string {
  if (text[index - 1] !== ' ') {
    return '';
  }
  return /[a-z-]*$/i.exec(text.slice(Math.max(0, index - MAX_WORD_LENGTH), index - 1))?.[0] ?? '';
}

function readAmountBefore(text: string, end: number): MentionPhrase['amount'] {
  const offset = Math.max(0, end - MAX_AMOUNT_LENGTH);
  for (const { start: index } of findSpans(AMOUNT_START_PATTERN, text.slice(offset, end))) {
    const amount = readAmount(text, offset + index);
    if (amount && AMOUNT_LINK_PATTERN.test(text.slice(amount.end, end))) {
      return { start: offset + index, end: amount.end, value: amount.value };
    }
  }
  return null;
}

/** `listedWords` are the words that the ingredient list puts before the same food. */
export function readMentionPhrase(
  text: string,
  foodStart: number,
  listedWords: string[]
): MentionPhrase {
  const modifiers: string[] = [];
  let start = foodStart;
  let word = readPreviousWord(text, start);
  while (MODIFIERS.has(word) || listedWords.includes(word.toLowerCase())) {
    const wordStart = start - word.length - 1;
    const previousWord = readPreviousWord(text, wordStart);
    // At the start of a clause, "warm" and "brown" are verbs.
    if (VERB_MODIFIER_PATTERN.test(word) && CLAUSE_OPENER_PATTERN.test(previousWord)) {
      break;
    }
    modifiers.unshift(word);
    start = wordStart;
    word = previousWord;
  }
  const articleStart = word.toLowerCase() === 'the' ? start - word.length - 1 : start;
  const isSingleEgg =
    INDEFINITE_ARTICLE_PATTERN.test(word) &&
    COUNTABLE_EGG_PATTERN.test(text.slice(foodStart, foodStart + MAX_WORD_LENGTH));
  const amount = isSingleEgg
    ? { start: start - word.length - 1, end: start - 1, value: SINGLE_ITEM }
    : readAmountBefore(text, start);
  const isPartial =
    amount !== null || PARTITIVE_WORDS.has(readPreviousWord(text, articleStart).toLowerCase());
  return { start, modifiers, articleStart, amount, isPartial };
}
