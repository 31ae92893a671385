import { hasType, type Term } from '@/domain/foods/findTerms';
import { getFoodName, isBaseFood, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodKey } from '@/domain/foods/types';
import type { Meaning } from '@/domain/foods/vocabulary/vocabulary';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

export type MeaningType = Meaning['type'];

const ALLERGEN_GROUP_KEYS: readonly FoodKey[] = [
  ...COMMON_ALLERGEN_KEYS,
  'seafood',
  'nuts',
  'oats',
];
const SENTENCE_END_VALUES = ['.', '!', '?', '\n'];
export const STATEMENT_START_TYPES: MeaningType[] = [
  'warningPrefix',
  'disclaimer',
  'claimPrefix',
  'suitability',
  'declaration',
  'statementEnd',
];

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

/** A statement lists base foods, or the oils that a manufacturer alternates between. */
export function isStatementListItem(key: FoodKey): boolean {
  return isBaseFood(key) || isCommonAllergenFood(key) || getFoodName(key).endsWith('oil');
}
