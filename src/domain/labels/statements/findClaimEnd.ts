import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isListSeparator } from '@/domain/foods/matcher/resolveClaims';
import type { FoodKey } from '@/domain/foods/types';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  hasAnyType,
  isCommonAllergenFood,
  isConjunction,
  isListEnd,
  isStatementListItem,
  startsClause,
} from '../labelTerms';

/** Foods that a claim lists beside allergens: "free from artificial flavouring, milk and egg". */
const ADDITIVE_KEYS: readonly FoodKey[] = ['flavouring', 'foodColouring', 'sweetener', 'msg'];
/** The length of "people who suffer from a". */
const MAX_LOOKAHEAD_TERM_COUNT = 6;

/** Returns the end of the list "milk, egg or soy" that starts at `startIndex`. */
export function findAllergenListEnd(
  terms: Term[],
  startIndex: number,
  isSeparator: (term: Term | undefined) => boolean = isListSeparator
): number {
  let endIndex = startIndex;
  let index = startIndex;
  while (isCommonAllergenFood(getFoodKey(terms[index]))) {
    endIndex = ++index;
    while (isSeparator(terms[index])) {
      index++;
    }
    if (index === endIndex) {
      break;
    }
    if (hasType(terms[index], 'sourceConnector')) {
      index++;
    }
  }
  return endIndex;
}

/** Returns the start of the list "milk, egg or soy" that ends before `endIndex`. */
export function findAllergenListStart(terms: Term[], endIndex: number): number {
  let startIndex = endIndex;
  let index = endIndex - 1;
  while (isCommonAllergenFood(getFoodKey(terms[index]))) {
    startIndex = index--;
    if (!isListSeparator(terms[index])) {
      break;
    }
    while (isListSeparator(terms[index])) {
      index--;
    }
  }
  return startIndex;
}

function isAdditiveListTerm(term: Term | undefined, vocabulary: Vocabulary): boolean {
  const key = getFoodKey(term);
  if (key) {
    return ADDITIVE_KEYS.includes(key);
  }
  return (
    isListSeparator(term) || hasType(term, 'additiveClass') || isCue(term, 'additive', vocabulary)
  );
}

/**
 * Reads "free from milk, egg and soy". A claim excludes its foods from matching, so it extends past
 * a comma only when it is a whole sentence.
 */
export function findClaimEnd(terms: Term[], startIndex: number, vocabulary: Vocabulary): number {
  const hasConnector =
    terms[startIndex + 1]?.value === ':' || hasType(terms[startIndex + 1], 'sourceConnector');
  const firstIndex = startIndex + (hasConnector ? 2 : 1);

  let listIndex = firstIndex;
  while (isAdditiveListTerm(terms[listIndex], vocabulary)) {
    listIndex++;
  }
  const isOneList = listIndex === firstIndex || isListSeparator(terms[listIndex - 1]);
  let endIndex = findAllergenListEnd(terms, listIndex);
  while (isAdditiveListTerm(terms[endIndex], vocabulary)) {
    endIndex++;
  }
  if (isOneList && isListEnd(terms[endIndex]) && startsClause(terms, startIndex)) {
    return endIndex;
  }

  const firstKey = getFoodKey(terms[firstIndex]);
  const itemEndIndex =
    firstKey && isStatementListItem(firstKey)
      ? Math.max(firstIndex + 1, findAllergenListEnd(terms, firstIndex, isConjunction))
      : firstIndex;
  // "Free From" is also a product range: "Free From almond bar".
  const isWholeItem = isPhraseBoundary(terms[itemEndIndex]) || isListEnd(terms[itemEndIndex]);
  return isWholeItem ? itemEndIndex : firstIndex;
}

/** Reads "suitable for people with a milk allergy" and "suitable for those allergic to milk". */
export function findSuitabilityEnd(terms: Term[], startIndex: number): number {
  for (let index = startIndex + 1; index <= startIndex + MAX_LOOKAHEAD_TERM_COUNT; index++) {
    if (isListEnd(terms[index]) || hasAnyType(terms[index], ['comma', 'negation', 'denial'])) {
      break;
    }
    if (!getFoodKey(terms[index])) {
      continue;
    }
    const endIndex = findAllergenListEnd(terms, index);
    const hasCondition =
      hasType(terms[endIndex], 'condition') ||
      (hasType(terms[index - 1], 'condition') && isListEnd(terms[endIndex]));
    return hasCondition ? endIndex : startIndex + 1;
  }
  return startIndex + 1;
}
