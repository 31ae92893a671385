import { hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  findAllergenListEnd,
  findAllergenListStart,
  findClaimEnd,
  findSuitabilityEnd,
} from './findClaimEnd';
import { findRetractionEnd } from './findRetractionEnd';
import { hasAnyType, isSentenceBoundary, type Statement } from '../labelTerms';

/** Crosses and empty boxes. */
const NEGATIVE_MARKS = new Set<string | undefined>('✗✘✕✖❌❎☒☐□⬜');
const TICK_MARKS = new Set<string | undefined>('✓✔✅☑');
const QUESTION_MARKS = ['?', ':'];
const MARK_SEPARATORS = new Set<string | undefined>('?:-|\t');
const MAX_SEPARATOR_COUNT = 3;

function isAnswerSeparator(term: Term | undefined): boolean {
  return hasAnyType(term, ['delimiter', 'openBracket']);
}

function isCheckMark({ value }: Term): boolean {
  return NEGATIVE_MARKS.has(value) || TICK_MARKS.has(value);
}

/** Returns `index`, or the next one in `direction` when it is the dash of "Egg free - ☐". */
function skipSeparator(terms: Term[], index: number, direction: 1 | -1): number {
  return MARK_SEPARATORS.has(terms[index]?.value) ? index + direction : index;
}

/** Returns the side of its claims on which a checklist has its marks, or null when it is ambiguous. */
function findMarkSide(terms: Term[]): 'before' | 'after' | null {
  const startsWithMark = isPhraseBoundary(
    terms[skipSeparator(terms, terms.findIndex(isCheckMark) - 1, -1)]
  );
  const endsWithMark = isSentenceBoundary(terms[terms.findLastIndex(isCheckMark) + 1]);
  if (startsWithMark === endsWithMark) {
    return null;
  }
  return startsWithMark ? 'before' : 'after';
}

/** Returns true for "gluten free" in "☑ Gluten free ☐ Egg free", where the next mark is not its own. */
function isTicked(terms: Term[], [startIndex, endIndex]: [number, number]): boolean {
  const previousMark = terms[startIndex - 1]?.value;
  const nextMark = terms[skipSeparator(terms, endIndex, 1)]?.value;
  return (
    (TICK_MARKS.has(previousMark) &&
      NEGATIVE_MARKS.has(nextMark) &&
      findMarkSide(terms) === 'before') ||
    (NEGATIVE_MARKS.has(previousMark) &&
      TICK_MARKS.has(nextMark) &&
      findMarkSide(terms) === 'after')
  );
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
  const crossIndex = skipSeparator(terms, markIndex, 1);
  if (NEGATIVE_MARKS.has(terms[crossIndex]?.value)) {
    return crossIndex + 1;
  }
  let answerIndex = markIndex;
  while (answerIndex < markIndex + MAX_SEPARATOR_COUNT && isAnswerSeparator(terms[answerIndex])) {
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

function isClaimedFood({ meaning }: Term): boolean {
  return meaning.type === 'food' || ('clearedKeys' in meaning && meaning.clearedKeys.length > 0);
}

/** Reads the warnings "Dairy free? No", "☐ Dairy free" and "Dairy free, but traces are possible". */
export function readAnsweredClaim(
  terms: Term[],
  index: number,
  vocabulary: Vocabulary
): Statement | null {
  const range = findClaimRange(terms, index, vocabulary);
  if (!range || isTicked(terms, range)) {
    return null;
  }
  const [startIndex, claimEndIndex] = range;
  const endIndex =
    findNegativeAnswerEnd(terms, claimEndIndex, vocabulary) ??
    (NEGATIVE_MARKS.has(terms[startIndex - 1]?.value) ? claimEndIndex : null) ??
    (terms.slice(...range).some(isClaimedFood)
      ? findRetractionEnd(terms, claimEndIndex, vocabulary)
      : null);
  return endIndex ? { type: 'warning', startIndex, endIndex } : null;
}
