import { hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  findAllergenListEnd,
  findAllergenListStart,
  findClaimEnd,
  findSuitabilityEnd,
} from './findClaimEnd';
import { hasAnyType, type Statement } from './labelTerms';

const CROSS_MARKS = ['✗', '✘', '✕', '✖', '❌', '☒'];
const QUESTION_MARKS = ['?', ':'];
const MAX_MARK_COUNT = 3;

function isAnswerMark(term: Term | undefined): boolean {
  return hasAnyType(term, ['delimiter', 'openBracket']);
}

/** Returns the end of the "? No" that follows a claim at `index`, or null when there is none. */
function findNegativeAnswerEnd(
  terms: Term[],
  index: number,
  vocabulary: Vocabulary
): number | null {
  let markIndex = index;
  while (hasType(terms[markIndex], 'condition')) {
    markIndex++;
  }
  // A noun can complete a question: "Suitable for a dairy free diet? No".
  if (
    hasType(terms[markIndex], 'neutral') &&
    QUESTION_MARKS.includes(terms[markIndex + 1]?.value ?? '')
  ) {
    markIndex++;
  }
  const mark = terms[markIndex];
  const crossIndex = markIndex + Number(QUESTION_MARKS.includes(mark?.value ?? ''));
  if (CROSS_MARKS.includes(terms[crossIndex]?.value ?? '')) {
    return crossIndex + 1;
  }
  let answerIndex = markIndex;
  while (answerIndex < markIndex + MAX_MARK_COUNT && isAnswerMark(terms[answerIndex])) {
    answerIndex++;
  }
  if (mark?.value === '?') {
    // A question is not a claim until it is answered with "yes".
    const answer = terms[answerIndex];
    return isCue(answer, 'positiveAnswer', vocabulary)
      ? null
      : answerIndex + Number(isCue(answer, 'negativeAnswer', vocabulary));
  }
  // Without a colon, "no" can start the next claim: "Nut free. No added sugar".
  const isAnswer =
    isCue(terms[answerIndex], 'negativeAnswer', vocabulary) &&
    (mark?.value === ':' || isPhraseBoundary(terms[answerIndex + 1]));
  return isAnswer ? answerIndex + 1 : null;
}

/** Returns the terms of the free-from claim whose keyword is at `index`, in any of its forms. */
function findClaimRange(
  terms: Term[],
  index: number,
  vocabulary: Vocabulary
): [number, number] | null {
  switch (terms[index]?.meaning.type) {
    case 'freeSuffix':
      return [findAllergenListStart(terms, index), index + 1];
    case 'qualifier':
    case 'postfixQualifier':
      return [index, index + 1];
    case 'negation':
      return [index, findAllergenListEnd(terms, index + 1)];
    case 'claimPrefix':
      return [index, findClaimEnd(terms, index, vocabulary)];
    case 'suitability':
      return [index, findSuitabilityEnd(terms, index)];
    default:
      return null;
  }
}

/** Reads "Dairy free? No", which is a warning. */
export function readAnsweredClaim(
  terms: Term[],
  index: number,
  vocabulary: Vocabulary
): Statement | null {
  const range = findClaimRange(terms, index, vocabulary);
  const endIndex = range && findNegativeAnswerEnd(terms, range[1], vocabulary);
  return range && endIndex ? { type: 'warning', startIndex: range[0], endIndex } : null;
}
