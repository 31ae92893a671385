import { distance } from 'fastest-levenshtein';

import { getFoodName, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';

import { mergeCompounds } from './lineParts';
import {
  ADDITION_WORDS,
  BOUGHT_WORDS,
  CLAUSE_WORDS,
  COMPARISON_PATTERN,
  DEFINITE_WORDS,
  EQUIPMENT_NOUNS,
  FREQUENT_VERBS,
  HOMOGRAPHS,
  MATERIAL_WORDS,
  MIXING_VERBS,
  NOUN_FOLLOWERS,
  OCCASIONAL_VERBS,
  POSITION_WORDS,
} from './vocabulary/methodWords';
import { splitWords, toSingular } from './vocabulary/wordLists';

/** A food that a step, a heading or a purpose names. */
export interface Mention {
  match: FoodMatch;
  /** As written, in lower case. */
  name: string;
  /** How the sentence introduces the food: "the cream", "add cream", "serve with cream", "bought pesto". */
  usage: 'definite' | 'plain' | 'addition' | 'serving' | 'bought';
}

interface Context {
  /** The sentence up to the food. */
  textBefore: string;
  wordsBefore: string[];
  /** Empty when punctuation follows the food. */
  nextWord: string;
}

const CONTEXT_LENGTH = 60;
const MIN_TWO_ERROR_LENGTH = 8;
const MIN_ONE_ERROR_LENGTH = 5;
const SERVING_PATTERN = /\b(?:serv(?:e|ed|ing)|enjoy|eat)\b/;

function readContext(text: string, { span }: FoodMatch): Context {
  const window = text.slice(Math.max(0, span.start - CONTEXT_LENGTH), span.start);
  const textBefore = (window.split(/[.;:!?] /).pop() ?? '').toLowerCase();
  const nextWord = /^[ -](\w+)/.exec(text.slice(span.end, span.end + CONTEXT_LENGTH))?.[1] ?? '';
  return { textBefore, wordsBefore: splitWords(textBefore), nextWord: nextWord.toLowerCase() };
}

function getUsage({ textBefore, wordsBefore }: Context): Mention['usage'] {
  for (let index = wordsBefore.length - 1; index >= 0; index--) {
    const word = wordsBefore[index] ?? '';
    if (BOUGHT_WORDS.has(word)) {
      return 'bought';
    }
    if (DEFINITE_WORDS.has(word)) {
      return 'definite';
    }
    const isAddition =
      ADDITION_WORDS.has(word) || (word === 'in' && MIXING_VERBS.has(wordsBefore[index - 1] ?? ''));
    if (isAddition || POSITION_WORDS.has(word)) {
      const otherUsage = isAddition ? 'addition' : 'plain';
      return SERVING_PATTERN.test(textBefore) ? 'serving' : otherUsage;
    }
  }
  return 'plain';
}

/** The vocabulary lacks most English words, so in prose only a close misspelling counts. */
function isMisspelling(word: string, { key }: FoodMatch, usage: Mention['usage']): boolean {
  const foodName = getFoodName(key).toLowerCase();
  const maxErrorCount = word.length >= MIN_TWO_ERROR_LENGTH ? 2 : 1;
  const isAnagram = [...word].sort().join() === [...foodName].sort().join();
  return (
    usage !== 'plain' &&
    (isAnagram ||
      (foodName.length >= MIN_ONE_ERROR_LENGTH &&
        distance(word.replace(/s$/, ''), foodName) <= maxErrorCount))
  );
}

function isVerb(name: string, context: Context, isAfterFood: boolean): boolean {
  const { textBefore, wordsBefore, nextWord } = context;
  const previousWord = wordsBefore.at(-1) ?? '';
  const isClauseStart = /^$|[,(] ?$|ly $/.test(textBefore) || CLAUSE_WORDS.has(previousWord);
  if (
    /^(?:the|together|well)$/.test(nextWord) &&
    !isAfterFood &&
    (isClauseStart || EQUIPMENT_NOUNS.has(previousWord))
  ) {
    return true;
  }
  if (!isClauseStart) {
    // A roll or a wrap is counted, so as a noun it has a determiner.
    return /^(?:roll|wrap)$/.test(name) && !/\b(?:an?|each|the|one)(?: [a-z]+)? $/.test(textBefore);
  }
  if (FREQUENT_VERBS.has(name)) {
    return !SERVING_PATTERN.test(textBefore) || !isAfterFood;
  }
  // "Pour the milk and cream into a pan" continues a list of foods.
  const isListItem = (isAfterFood || previousWord === 'to') && nextWord !== 'the';
  return !isListItem && nextWord !== '' && !NOUN_FOLLOWERS.has(nextWord);
}

function isEquipment(name: string, { wordsBefore, nextWord }: Context): boolean {
  // In "Butter pan" and "flour board" the food goes onto the equipment.
  const isCoating =
    /^(?:butter|flour)/.test(name) && nextWord !== 'knife' && wordsBefore.at(-1) !== 'a';
  return (
    (EQUIPMENT_NOUNS.has(toSingular(nextWord)) && !isCoating) ||
    (FREQUENT_VERBS.has(name) && MATERIAL_WORDS.has(wordsBefore.at(-1) ?? ''))
  );
}

/**
 * Returns the `matches` that `isRelevant` accepts and that name a food in `text`, as opposed to a
 * verb, equipment or a comparison. Two foods are one name if `listedText` also joins them.
 */
export function findMentions(
  text: string,
  matches: FoodMatch[],
  listedText: string,
  isRelevant: (match: FoodMatch) => boolean
): Mention[] {
  const heads = mergeCompounds(
    matches,
    text,
    (first, second) =>
      first.certainty !== 'nearMiss' &&
      second.certainty !== 'nearMiss' &&
      (isKindOf(first.key, second.key) ||
        listedText.includes(text.slice(first.span.start, second.span.end).toLowerCase()))
  );
  return heads.flatMap((match, index) => {
    if (!isRelevant(match)) {
      return [];
    }
    const name = text.slice(match.span.start, match.span.end).toLowerCase();
    const context = readContext(text, match);
    const usage = getUsage(context);
    const gap = text.slice(heads[index - 1]?.span.end ?? match.span.start, match.span.start);
    const isAfterFood = /^(?: \w+)?(?:,|,? (?:and|or)) $/.test(gap);
    const isOtherUse =
      (match.certainty === 'nearMiss' && !isMisspelling(name, match, usage)) ||
      HOMOGRAPHS.has(name) ||
      (name.endsWith('ing') && /\b(?:before|after|when) $/.test(context.textBefore)) ||
      ((FREQUENT_VERBS.has(name) || OCCASIONAL_VERBS.has(name)) &&
        isVerb(name, context, isAfterFood)) ||
      isEquipment(name, context) ||
      COMPARISON_PATTERN.test(context.textBefore);
    return isOtherUse ? [] : { match, name, usage };
  });
}
