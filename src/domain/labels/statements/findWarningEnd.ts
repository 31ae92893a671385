import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import { isListSeparator } from '@/domain/foods/matcher/resolveClaims';
import { getCommonAllergens } from '@/domain/foods/screenFoods';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  hasAnyType,
  hasCueWord,
  hasNearbyFood,
  isAllergenicFood,
  isAllergenName,
  isConjunction,
  isListEnd,
  isSentenceBoundary,
  isStatementListItem,
  startsClause,
  type MeaningType,
} from '../labelTerms';

const WARNING_END_TYPES: MeaningType[] = ['declaration', 'statementEnd', 'nutritionHeading'];
const CLAIM_START_TYPES: MeaningType[] = [
  'claimPrefix',
  'suitability',
  'qualifier',
  'postfixQualifier',
  'negation',
  'denial',
];
const DESCRIPTION_TYPES: MeaningType[] = [
  'neutral',
  'product',
  'sourceConnector',
  'condition',
  'warningContext',
  'disclaimer',
];
const WORD_PATTERN = /^[a-z]/;

function isPercentage(term: Term | undefined, text: string): boolean {
  return term?.meaning.type === 'number' && text.slice(term.end, term.end + 2).includes('%');
}

function hasPercentage(terms: Term[], index: number, text: string): boolean {
  const amountIndex = hasType(terms[index + 1], 'openBracket') ? index + 2 : index + 1;
  return isPercentage(terms[amountIndex], text);
}

/** Returns true for the colon of "filling: milk", but not of "nuts: almond, cashew". */
function isHeadingEnd(terms: Term[], index: number): boolean {
  return (
    terms[index]?.value === ':' &&
    !hasAnyType(terms[index - 1], ['food', 'delimiter', 'warningPrefix', 'warningContext'])
  );
}

function isAllergenListTerm(term: Term | undefined): boolean {
  const key = getFoodKey(term);
  return isAllergenName(key) || isAllergenicFood(key) || isListSeparator(term);
}

/** Returns true for each term of "cheese and onion crisps on this line", but not a final "salt". */
function isProductDescriptionTerm(terms: Term[], index: number): boolean {
  const term = terms[index];
  const key = getFoodKey(term);
  if (key) {
    return hasType(terms[index + 1], 'food') || getCommonAllergens([key]).possible.length > 0;
  }
  return hasType(term, 'delimiter')
    ? WORD_PATTERN.test(term?.value ?? '')
    : hasAnyType(term, DESCRIPTION_TYPES);
}

/**
 * Returns the end of a sentence whose remainder is only "soy lecithin, egg and sesame". With
 * `isSharedUse`, it can also describe the maker's other products.
 */
function findClosedListEnd(terms: Term[], startIndex: number, isSharedUse: boolean): number | null {
  let index = startIndex;
  while (
    isAllergenListTerm(terms[index]) ||
    (isSharedUse && isProductDescriptionTerm(terms, index))
  ) {
    index++;
  }
  return isSentenceBoundary(terms[index]) ? index : null;
}

/**
 * Returns the end of the warning that starts at `startIndex`. When the ingredient list resumes
 * within the sentence ("may contain nuts, milk, sugar"), the ambiguous foods are ingredients.
 */
export function findWarningEnd(
  terms: Term[],
  startIndex: number,
  text: string,
  vocabulary: Vocabulary
): number {
  const canEndAtClaim = hasAnyType(terms[startIndex], ['warningPrefix', 'warningContext']);
  let certainEndIndex = startIndex + 1;
  let isFoodExpected = true;
  let bracketDepth = 0;
  for (let index = startIndex + 1; index < terms.length; index++) {
    const term = terms[index];
    const key = getFoodKey(term);
    const isClaim =
      hasAnyType(term, CLAIM_START_TYPES) ||
      (key !== null && hasType(terms[index + 1], 'freeSuffix'));
    if (hasType(term, 'openBracket')) {
      bracketDepth++;
    }
    if (hasType(term, 'closeBracket')) {
      bracketDepth--;
    }

    if (bracketDepth < 0 || hasAnyType(term, WARNING_END_TYPES)) {
      return index;
    }
    if (isSentenceBoundary(term) || (isClaim && canEndAtClaim)) {
      return index;
    }
    if (certainEndIndex > startIndex + 1 && isHeadingEnd(terms, index)) {
      return certainEndIndex;
    }
    if (isListSeparator(term)) {
      isFoodExpected = isConjunction(term);
    }
    if (!key) {
      continue;
    }
    if (!isStatementListItem(key) || hasPercentage(terms, index, text)) {
      if (isFoodExpected && isListEnd(terms[index + 1])) {
        return index + 1;
      }
      const canContinue =
        (isFoodExpected || isListSeparator(terms[index - 1])) &&
        (startsClause(terms, startIndex) || !hasNearbyFood(terms, startIndex, -1, terms.length));
      const isSharedUse = terms
        .slice(startIndex, index)
        .some(word => hasCueWord(word, 'sharedUse', vocabulary));
      return (canContinue ? findClosedListEnd(terms, index, isSharedUse) : null) ?? certainEndIndex;
    }
    if (isFoodExpected || bracketDepth > 0) {
      certainEndIndex = index + 1;
    }
    isFoodExpected = false;
  }
  return terms.length;
}
