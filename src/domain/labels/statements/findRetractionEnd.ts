import { hasType, type Term } from '@/domain/foods/findTerms';
import { isListSeparator } from '@/domain/foods/matcher/resolveClaims';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  CLAIM_TYPES,
  hasAnyType,
  hasCueWord,
  isConjunction,
  isSentenceBoundary,
  MAX_STATEMENT_TERM_COUNT,
  type MeaningType,
} from '../labelTerms';

const WARNING_TYPES: MeaningType[] = [
  'warningPrefix',
  'warningContext',
  'warningSuffix',
  'disclaimer',
];
/** A clause with one of these has a subject of its own. */
const SUBJECT_TYPES: MeaningType[] = [...CLAIM_TYPES, 'food', 'form', 'nutritionHeading'];
const SUBCLAUSE_END_MARKS = new Set<string | undefined>(';-');

function isSubject(term: Term, vocabulary: Vocabulary): boolean {
  return hasAnyType(term, SUBJECT_TYPES) || isCue(term, 'nonFood', vocabulary);
}

/** Returns true for "but we cannot guarantee it", but not for the end of "free from nuts or traces". */
function isRetraction(clause: Term[], vocabulary: Vocabulary): boolean {
  if (clause.some(term => isSubject(term, vocabulary))) {
    return false;
  }
  const keywords = clause.filter(term => hasAnyType(term, WARNING_TYPES));
  if (keywords.some(term => hasCueWord(term, 'retraction', vocabulary))) {
    return !isConjunction(clause.at(-2));
  }
  // Any other disclaimer is about something else: "but not suitable for children".
  const hasWarning = keywords.some(term => !hasType(term, 'disclaimer'));
  return (
    clause.some(term => isCue(term, 'contrast', vocabulary)) &&
    (hasWarning || isCue(clause.at(-1), 'backReference', vocabulary))
  );
}

/** Returns true when a list item or a subclause ends before `term`. */
function isItemBoundary(term: Term | undefined, vocabulary: Vocabulary): boolean {
  return (
    isSentenceBoundary(term) ||
    isListSeparator(term) ||
    SUBCLAUSE_END_MARKS.has(term?.value) ||
    isCue(term, 'clauseConnector', vocabulary)
  );
}

/** Returns true for the pronoun at `index` of "handles them" and "they are used". */
function isHandledPronoun(clause: Term[], index: number, vocabulary: Vocabulary): boolean {
  // In "handles these allergens: egg" the pronoun refers to the list after it.
  if (clause.slice(index).some(term => term.value === ':')) {
    return false;
  }
  return (
    hasType(clause[index - 1], 'warningPrefix') ||
    hasType(clause[index + 1], 'warningSuffix') ||
    [clause[index - 1], clause[index + 2]].some(term => isCue(term, 'handling', vocabulary))
  );
}

/**
 * Returns true when `clause` refers to the claim and also has a subject of its own: "handles them
 * and milk". After that subject, a pronoun refers to the claim only as a whole list item.
 */
function isSharedRetraction(clause: Term[], vocabulary: Vocabulary): boolean {
  const subjectIndex = clause.findIndex(term => isSubject(term, vocabulary));
  const contrastIndex = clause.findIndex(term => isCue(term, 'contrast', vocabulary));
  const hasWarning = clause.some(term => hasAnyType(term, WARNING_TYPES));
  if (subjectIndex < 0 || (contrastIndex < 0 && !hasWarning)) {
    return false;
  }
  return clause.some((term, index) => {
    const isInContrast = contrastIndex >= 0 && contrastIndex < index && index < subjectIndex;
    const endsWarningItem = hasWarning && isItemBoundary(clause[index + 1], vocabulary);
    if (isCue(term, 'pronoun', vocabulary)) {
      return (
        (isInContrast && isHandledPronoun(clause, index, vocabulary)) ||
        (endsWarningItem && (index < subjectIndex || isItemBoundary(clause[index - 1], vocabulary)))
      );
    }
    // "But traces are possible," is a complete retraction. "But made in a factory," is not.
    return (
      isInContrast &&
      endsWarningItem &&
      !hasType(term, 'warningPrefix') &&
      (isCue(term, 'backReference', vocabulary) ||
        clause.slice(0, index + 1).some(word => hasCueWord(word, 'retraction', vocabulary)))
    );
  });
}

/** Returns the terms from `startIndex` to the end of their sentence. */
function getRemainingSentence(terms: Term[], startIndex: number): Term[] {
  const nextTerms = terms.slice(startIndex, startIndex + MAX_STATEMENT_TERM_COUNT);
  const endOffset = nextTerms.findIndex(isSentenceBoundary);
  return endOffset < 0 ? nextTerms : nextTerms.slice(0, endOffset);
}

/** Returns the index after the further claims of "egg free, nut free and no sesame". */
function skipAdjacentClaims(terms: Term[], startIndex: number): number {
  let index = startIndex;
  while (
    index < startIndex + MAX_STATEMENT_TERM_COUNT &&
    hasAnyType(terms[index], ['comma', 'and', 'delimiter']) &&
    ((hasType(terms[index + 1], 'food') && hasType(terms[index + 2], 'freeSuffix')) ||
      (hasType(terms[index + 1], 'negation') && hasType(terms[index + 2], 'food')))
  ) {
    index += 3;
  }
  return index;
}

/**
 * Returns the end of a claim that the rest of its sentence, or the next one, turns into a warning
 * without naming its food again: "No nuts, but traces may be present". Otherwise returns null.
 */
export function findRetractionEnd(
  terms: Term[],
  claimEndIndex: number,
  vocabulary: Vocabulary
): number | null {
  const clauseIndex = skipAdjacentClaims(terms, claimEndIndex);
  const clause = getRemainingSentence(terms, clauseIndex);
  let endIndex = clauseIndex + clause.length;
  if (!isRetraction(clause, vocabulary)) {
    const nextSentence = getRemainingSentence(terms, endIndex + 1);
    if (!isRetraction([...clause, ...nextSentence], vocabulary)) {
      // The other food's warning is a statement of its own.
      const sentences = terms.slice(clauseIndex, endIndex + 1 + nextSentence.length);
      return isSharedRetraction(sentences, vocabulary) ? claimEndIndex : null;
    }
    endIndex += nextSentence.length + 1;
  }
  const isTruncated =
    !terms[endIndex] && hasAnyType(terms.at(-1), ['warningPrefix', 'sourceConnector']);
  // The warning's own food can be on the next line, or truncated.
  if (terms[endIndex]?.value === '\n' || isTruncated) {
    return null;
  }
  // Each adjacent claim becomes a statement of its own.
  return clauseIndex === claimEndIndex ? endIndex : claimEndIndex;
}
