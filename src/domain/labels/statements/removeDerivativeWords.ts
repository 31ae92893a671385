import type { Term } from '@/domain/foods/findTerms';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import type { MeaningType } from '../labelTerms';

const CLAIM_LIST_TYPES: MeaningType[] = ['food', 'comma', 'and', 'or', 'sourceConnector'];

/** Reduces "senza derivati del latte" to "senza latte", so that a claim lists only allergens. */
export function removeDerivativeWords(terms: Term[], vocabulary: Vocabulary): Term[] {
  let isInClaim = false;
  let isRemoved = false;
  return terms.filter(term => {
    const { type } = term.meaning;
    isRemoved =
      isInClaim &&
      (isCue(term, 'derivative', vocabulary) || (isRemoved && type === 'sourceConnector'));
    isInClaim =
      type === 'negation' ||
      type === 'claimPrefix' ||
      type === 'postfixQualifier' ||
      (isInClaim && (isRemoved || CLAIM_LIST_TYPES.includes(type)));
    return !isRemoved;
  });
}
