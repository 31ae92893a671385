import { distance } from 'fastest-levenshtein';

import { getFoodName, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';

import { mergeCompounds, type CompoundMatch } from './lineParts';
import {
  CLAUSE_START_PATTERN,
  COMPARISON_PATTERN,
  CONTAINER_NOUNS,
  CREAMING_WORDS,
  DISH_NOUNS,
  EQUIPMENT_NOUNS,
  FOOD_VERBS,
  HOMOGRAPHS,
  MIXING_VERBS,
  SERVING_VERBS,
  USAGE_BY_WORD,
  type Usage,
} from './vocabulary/mentionWords';
import { getHeadNoun, splitWords, toSingular } from './vocabulary/wordLists';

/** A food that a step, a heading or a purpose names. */
export interface Mention {
  match: CompoundMatch;
  /** As written, in lower case. */
  name: string;
  usage: Usage;
  /** True in a serving suggestion: "serve with cream". */
  isServed: boolean;
}

interface Context {
  /** The sentence up to the food, in lower case. */
  textBefore: string;
  previousWord: string;
  /** Empty when punctuation follows the food. */
  nextWord: string;
  /** True when the food continues a list of foods. */
  isAfterFood: boolean;
}

const CONTEXT_LENGTH = 60;
const MIN_TWO_ERROR_LENGTH = 8;
const MIN_ONE_ERROR_LENGTH = 5;

function readUsage(words: string[]): Pick<Mention, 'usage' | 'isServed'> {
  const index = words.findLastIndex(word => USAGE_BY_WORD.has(word));
  const isMixedIn = words[index] === 'in' && MIXING_VERBS.has(words[index - 1] ?? '');
  return {
    usage: isMixedIn ? 'addition' : (USAGE_BY_WORD.get(words[index] ?? '') ?? 'plain'),
    isServed: words.some((word, wordIndex) => wordIndex < index && SERVING_VERBS.has(word)),
  };
}

/** The vocabulary lacks most English words, so in prose only a close misspelling counts. */
function isMisspelling({ name, match, usage }: Mention): boolean {
  const foodName = getFoodName(match.key).toLowerCase();
  const maxErrorCount = Number(name.length >= MIN_TWO_ERROR_LENGTH) + Number(usage !== 'plain');
  const isAnagram = [...name].sort().join() === [...foodName].sort().join();
  const errorCount = isAnagram ? 1 : distance(name.replace(/s$/, ''), foodName);
  return (isAnagram || foodName.length >= MIN_ONE_ERROR_LENGTH) && errorCount <= maxErrorCount;
}

function isVerb({ name, isServed }: Mention, context: Context): boolean {
  const { textBefore, previousWord, nextWord, isAfterFood } = context;
  const isClauseStart =
    CLAUSE_START_PATTERN.test(textBefore) ||
    CONTAINER_NOUNS.has(previousWord) ||
    EQUIPMENT_NOUNS.has(previousWord);
  if (name === 'cream') {
    return (
      isClauseStart &&
      (isAfterFood ? nextWord === 'the' : CREAMING_WORDS.has(nextWord) || /^\d/.test(nextWord))
    );
  }
  // A roll or a wrap is counted, so as a noun it has a determiner.
  return isClauseStart || /^(?:the|them|it)$/.test(nextWord)
    ? !(isServed && isAfterFood)
    : /^(?:roll|wrap)$/.test(name) && !/\b(?:an?|each|the|one)(?: [a-z]+)? $/.test(textBefore);
}

/** Returns false for a verb, equipment, a comparison and a word that only resembles a food. */
function isFood(mention: Mention, context: Context, listedText: string): boolean {
  const { name, match } = mention;
  const { textBefore, previousWord, nextWord } = context;
  const nextNoun = toSingular(nextWord);
  // A plural or a longer name is no verb, so it is the food when the list has it.
  const isListed = /s$| /.test(name) && listedText.includes(name);
  return !(
    (match.certainty === 'nearMiss' && !isMisspelling(mention)) ||
    (HOMOGRAPHS.has(name) && !isListed) ||
    HOMOGRAPHS.has(`${name} ${nextWord}`) ||
    HOMOGRAPHS.has(`${previousWord} ${name}`) ||
    EQUIPMENT_NOUNS.has(nextNoun) ||
    /^-(?:like|thin)$/.test(nextWord) ||
    (CONTAINER_NOUNS.has(nextNoun) && DISH_NOUNS.has(getHeadNoun(name))) ||
    (name.endsWith('ing') && /^(?:before|after|when)$/.test(previousWord)) ||
    (/y$|^tart$/.test(name) && /^(?:tastes?|too)$/.test(previousWord)) ||
    (`${name} ${nextWord}` === 'bread the' && /crumb|panko|flour/.test(listedText)) ||
    (FOOD_VERBS.has(name) && isVerb(mention, context)) ||
    COMPARISON_PATTERN.test(textBefore)
  );
}

/**
 * Returns the `matches` that `isRelevant` accepts and that name a food in `text`. Two foods are one
 * name if `listedText` also joins them.
 */
export function findMentions(
  text: string,
  matches: FoodMatch[],
  listedText: string,
  isRelevant: (match: CompoundMatch) => boolean
): Mention[] {
  const isCompound = (first: FoodMatch, second: FoodMatch): boolean =>
    first.certainty !== 'nearMiss' &&
    second.certainty !== 'nearMiss' &&
    (isKindOf(first.key, second.key) ||
      listedText.includes(text.slice(first.span.start, second.span.end).toLowerCase()));
  return mergeCompounds(matches, text, isCompound).flatMap((match, index, heads) => {
    if (!isRelevant(match)) {
      return [];
    }
    const { start, end } = match.span;
    const window = text.slice(Math.max(0, start - CONTEXT_LENGTH), start).toLowerCase();
    const textBefore = window.split(/[.;:!?](?: |$)/).pop() ?? '';
    const words = splitWords(textBefore);
    const mention = { match, name: text.slice(start, end).toLowerCase(), ...readUsage(words) };
    const context = {
      textBefore,
      previousWord: words.at(-1) ?? '',
      nextWord:
        /^(?: |-(?!like|thin)|(?=-))(-?\w+)/.exec(
          text.slice(end, end + CONTEXT_LENGTH).toLowerCase()
        )?.[1] ?? '',
      isAfterFood: /^(?: \w+)?(?:,|,? (?:and|or)) $/.test(
        text.slice(heads[index - 1]?.span.end ?? start, start)
      ),
    };
    return isFood(mention, context, listedText) ? mention : [];
  });
}
