import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';

import {
  getLastSentence,
  hasAnyType,
  isAllergenName,
  startsClause,
  type MeaningType,
  type Statement,
} from '../labelTerms';

const MAX_DENIAL_DISTANCE = 12;
const MAX_DENIAL_LENGTH = 3;
const PARTIAL_PERCENTAGE_PATTERN = /^9\d(?:[.,]\d+)?$/;
const DENIAL_SCOPE_TYPES: MeaningType[] = [
  'neutral',
  'unknown',
  'number',
  'delimiter',
  'or',
  'qualifier',
  'freeSuffix',
  'warningContext',
];

/** Returns true for the terms after "not" in "not vegan or egg free, nut free". */
function isInDenialScope(term: Term, previousTerm: Term | undefined): boolean {
  return (
    hasAnyType(term, DENIAL_SCOPE_TYPES) ||
    isAllergenName(getFoodKey(term)) ||
    (hasType(term, 'comma') && hasType(previousTerm, 'freeSuffix'))
  );
}

/** Returns true for the claims in "not quite nut free" and "cannot say our jam is nut free". */
export function hasPrecedingDenial(terms: Term[], index: number): boolean {
  const previousTerm = terms[index - 1];
  // A short unknown word can be a misread denial: "Nol suitable for".
  if (previousTerm?.meaning.type === 'unknown' && previousTerm.value.length <= MAX_DENIAL_LENGTH) {
    return true;
  }
  const nearbyTerms = terms.slice(Math.max(index - MAX_DENIAL_DISTANCE, 0), index);
  const sentence = getLastSentence(nearbyTerms);
  const scopeStart = sentence.findLast(
    (term, offset) => !isInDenialScope(term, sentence[offset - 1])
  );
  const clauseStart = sentence.findLast(term =>
    hasAnyType(term, ['disclaimer', 'comma', 'statementEnd'])
  );
  return hasType(scopeStart, 'denial') || hasType(clauseStart, 'disclaimer');
}

/** Returns true when the claim at `index` is the rest of the sentence "99% dairy free". */
export function isPartialClaim(terms: Term[], index: number): boolean {
  return (
    PARTIAL_PERCENTAGE_PATTERN.test(terms[index - 1]?.value ?? '') && startsClause(terms, index - 1)
  );
}

/** Reads "nicht ganz glutenfrei". */
export function readDeniedQualifier(terms: Term[], startIndex: number): Statement | null {
  const offset = terms
    .slice(startIndex + 1, startIndex + MAX_DENIAL_DISTANCE)
    .findIndex(term => !hasAnyType(term, ['neutral', 'number']));
  const qualifierIndex = startIndex + 1 + offset;
  return hasType(terms[qualifierIndex], 'qualifier')
    ? { type: 'warning', startIndex, endIndex: qualifierIndex + 1 }
    : null;
}
