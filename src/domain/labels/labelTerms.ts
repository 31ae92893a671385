import { hasType, type Term } from '@/domain/foods/findTerms';
import { getDefiniteAllergens } from '@/domain/foods/foodContents';
import { getDescendantKeys, isBaseFood } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey } from '@/domain/foods/types';
import {
  isCue,
  type Cue,
  type Meaning,
  type Vocabulary,
} from '@/domain/foods/vocabulary/vocabulary';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

export type MeaningType = Meaning['type'];

/** A run of terms that is not part of the ingredient list. `endIndex` is exclusive. */
export interface Statement {
  type: 'warning' | 'claim' | 'declaration' | 'nutrition';
  startIndex: number;
  endIndex: number;
}

const ALLERGEN_GROUP_KEYS: readonly FoodKey[] = [
  ...COMMON_ALLERGEN_KEYS,
  'seafood',
  'nuts',
  'oats',
];
/** Bounds the search for a statement's food in text without full stops. */
export const MAX_STATEMENT_TERM_COUNT = 40;
const OIL_KEY_PATTERN = /^oil$|Oil$/;
const SENTENCE_END_VALUES = ['.', '!', '?', '\n'];
export const STATEMENT_START_TYPES: MeaningType[] = [
  'warningPrefix',
  'warningContext',
  'disclaimer',
  'claimPrefix',
  'suitability',
  'declaration',
  'statementEnd',
];
export const CLAIM_TYPES: MeaningType[] = [
  'claimPrefix',
  'freeSuffix',
  'negation',
  'qualifier',
  'postfixQualifier',
];

const getAllergenFoodKeys = memoize<void, Set<FoodKey>>(
  () => new Set(ALLERGEN_GROUP_KEYS.flatMap(key => [key, ...getDescendantKeys(key)]))
);

/** Returns true for one of the 14 common allergens, a member of one, or a group of them. */
export function isCommonAllergenFood(key: FoodKey | null): boolean {
  return key !== null && getAllergenFoodKeys().has(key);
}

/** Returns true for a common allergen, and for a product that always contains one. */
export function isAllergenicFood(key: FoodKey | null): boolean {
  return key !== null && (isCommonAllergenFood(key) || getDefiniteAllergens(key).length > 0);
}

/** Returns true for a food that a statement lists by name. US labels list coconut. */
export function isAllergenName(key: FoodKey | null): boolean {
  return key === 'coconut' || isCommonAllergenFood(key);
}

/** `undefined` is the start or the end of the text. */
export function isSentenceBoundary(term: Term | undefined): boolean {
  return term === undefined || SENTENCE_END_VALUES.includes(term.value);
}

export function getLastSentence(terms: Term[]): Term[] {
  return terms.slice(terms.findLastIndex(isSentenceBoundary) + 1);
}

/** Returns true when only neutral words precede `index` in its sentence or bracket. */
export function startsClause(terms: Term[], index: number): boolean {
  let previousIndex = index - 1;
  while (hasType(terms[previousIndex], 'neutral')) {
    previousIndex--;
  }
  return isSentenceBoundary(terms[previousIndex]) || hasType(terms[previousIndex], 'openBracket');
}

export function isConjunction(term: Term | undefined): boolean {
  return hasType(term, 'and') || hasType(term, 'or');
}

export function hasAnyType(term: Term | undefined, types: MeaningType[]): boolean {
  return term !== undefined && types.includes(term.meaning.type);
}

export function isListEnd(term: Term | undefined): boolean {
  return (
    isSentenceBoundary(term) ||
    hasType(term, 'closeBracket') ||
    hasAnyType(term, STATEMENT_START_TYPES)
  );
}

/** Returns true when the sentence has a food within `maxDistance` terms on one side of `index`. */
export function hasNearbyFood(
  terms: Term[],
  index: number,
  direction: 1 | -1,
  maxDistance: number
): boolean {
  for (let distance = 1; distance <= maxDistance; distance++) {
    const term = terms[index + distance * direction];
    if (isSentenceBoundary(term) || hasType(term, 'food')) {
      return hasType(term, 'food');
    }
  }
  return false;
}

/** A statement lists base foods, or the oils that a manufacturer alternates between. */
export function isStatementListItem(key: FoodKey): boolean {
  return isBaseFood(key) || isCommonAllergenFood(key) || OIL_KEY_PATTERN.test(key);
}

/** Returns true when any word of the phrase `term` is a `cue`. */
export function hasCueWord(term: Term, cue: Cue, vocabulary: Vocabulary): boolean {
  return term.value.split(' ').some(word => isCue({ value: word }, cue, vocabulary));
}
