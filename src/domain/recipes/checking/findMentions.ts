import { distance } from 'fastest-levenshtein';

import { getFoodName, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findFoodWarnings } from './findWarnings';
import type { RecipeScope } from './recipeScope';
import { mergeCompounds, type CompoundMatch } from '../parsing/foodMatches';
import { MIXING_VERBS, SERVING_VERBS, USAGE_BY_WORD, type Usage } from '../vocabulary/mentionWords';
import { NON_FOOD_SENSES, type NonFoodSense } from '../vocabulary/nonFoodSenses';
import { LIST_GAP_PATTERN, SENTENCE_END_PATTERN } from '../vocabulary/sentencePatterns';
import { splitWords } from '../vocabulary/wordLists';

/** A food that a step, a heading or a purpose names. Its texts are in lower case. */
export interface Mention {
  match: CompoundMatch;
  name: string;
  textBefore: string;
  textAfter: string;
  usage: Usage;
  /** True in a serving suggestion: "serve with cream". */
  isServed: boolean;
  /** True when the food continues a list of foods. */
  isAfterFood: boolean;
  /** The warnings for the food as it is named. They apply unless a `Reference` accounts for it. */
  warnings: LineWarning[];
}

const CONTEXT_LENGTH = 60;
const MIN_TWO_ERROR_LENGTH = 8;
const MIN_ONE_ERROR_LENGTH = 5;

/** The vocabulary lacks most English words, so in prose only a close misspelling counts. */
function isMisspelling({ name, match, usage }: Mention): boolean {
  const foodName = getFoodName(match.key).toLowerCase();
  const maxErrorCount = Number(name.length >= MIN_TWO_ERROR_LENGTH) + Number(usage !== 'plain');
  const isAnagram = [...name].sort().join() === [...foodName].sort().join();
  const errorCount = isAnagram ? 1 : distance(name.replace(/s$/, ''), foodName);
  return (isAnagram || foodName.length >= MIN_ONE_ERROR_LENGTH) && errorCount <= maxErrorCount;
}

function hasSense(mention: Mention, sense: NonFoodSense, listedText: string): boolean {
  return (
    sense.names?.has(mention.name) !== false &&
    sense.after?.test(mention.textAfter) !== false &&
    sense.ending?.test(mention.name) !== false &&
    sense.before?.test(mention.textBefore) !== false &&
    sense.listed?.test(listedText) !== false &&
    !sense.exceptWhen?.every(flag =>
      flag === 'isListed' ? listedText.includes(mention.name) : mention[flag]
    )
  );
}

/** Returns the foods among `matches` that have warnings, or all of them with `includesAll`. */
export function findMentions(
  text: string,
  matches: FoodMatch[],
  { listedText, profiles }: RecipeScope,
  includesAll: boolean
): Mention[] {
  // Two foods are one name if the list also joins them.
  const isCompound = (first: FoodMatch, second: FoodMatch): boolean =>
    first.certainty !== 'nearMiss' &&
    second.certainty !== 'nearMiss' &&
    (isKindOf(first.key, second.key) ||
      listedText.includes(text.slice(first.span.start, second.span.end).toLowerCase()));
  return mergeCompounds(matches, text, isCompound).flatMap((match, index, heads) => {
    const warnings = findFoodWarnings(match.members ?? [match], profiles);
    if (warnings.length === 0 && !includesAll) {
      return [];
    }
    const { start, end } = match.span;
    const window = text.slice(Math.max(0, start - CONTEXT_LENGTH), start).toLowerCase();
    const textBefore = window.split(SENTENCE_END_PATTERN).pop() ?? '';
    const words = splitWords(textBefore);
    const usageIndex = words.findLastIndex(word => USAGE_BY_WORD.has(word));
    const isMixedIn = words[usageIndex] === 'in' && MIXING_VERBS.has(words[usageIndex - 1] ?? '');
    const mention: Mention = {
      match,
      name: text.slice(start, end).toLowerCase(),
      textBefore,
      textAfter: text.slice(end, end + CONTEXT_LENGTH).toLowerCase(),
      usage: isMixedIn ? 'addition' : (USAGE_BY_WORD.get(words[usageIndex] ?? '') ?? 'plain'),
      isServed: words.some((word, wordIndex) => wordIndex < usageIndex && SERVING_VERBS.has(word)),
      isAfterFood: LIST_GAP_PATTERN.test(text.slice(heads[index - 1]?.span.end ?? start, start)),
      warnings,
    };
    const isOtherWord = match.certainty === 'nearMiss' && !isMisspelling(mention);
    const hasOtherSense = NON_FOOD_SENSES.some(sense => hasSense(mention, sense, listedText));
    return isOtherWord || hasOtherSense ? [] : mention;
  });
}
