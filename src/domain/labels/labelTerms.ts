import { hasType, type Term } from '@/domain/foods/findTerms';
import { isKindOf } from '@/domain/foods/foodGraph';
import type { FoodKey } from '@/domain/foods/types';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

const ALLERGEN_GROUP_KEYS: readonly FoodKey[] = [
  ...COMMON_ALLERGEN_KEYS,
  'seafood',
  'nuts',
  'oats',
];
const SENTENCE_END_VALUES = ['.', '!', '?', '\n'];

export function getFoodKey(term: Term | undefined): FoodKey | null {
  return term?.meaning.type === 'food' ? term.meaning.key : null;
}

/** Returns true for one of the 14 common allergens, a member of one, or a group of them. */
export function isCommonAllergenFood(key: FoodKey | null): boolean {
  return key !== null && ALLERGEN_GROUP_KEYS.some(groupKey => isKindOf(key, groupKey));
}

/** `undefined` is the start or the end of the text. */
export function isSentenceBoundary(term: Term | undefined): boolean {
  return term === undefined || SENTENCE_END_VALUES.includes(term.value);
}

export function isConjunction(term: Term | undefined): boolean {
  return hasType(term, 'and') || hasType(term, 'or');
}

export function isPercentage(term: Term | undefined, text: string): boolean {
  return term?.meaning.type === 'number' && text.slice(term.end, term.end + 2).includes('%');
}
