import { getFoodKey, isPhraseBoundary, type Term } from '../findTerms';
import { isKindOf } from '../foodGraph';
import { isCue, type Vocabulary } from '../vocabulary/vocabulary';

/** The distance from "scallops" to "roe" in "scallops, cleaned, with the roe attached". */
const MAX_SHELLFISH_DISTANCE = 6;

function isShellfishPart(terms: Term[], index: number, vocabulary: Vocabulary): boolean {
  if (
    !isCue(terms[index], 'shellfishPart', vocabulary) ||
    !isCue(terms[index + 1], 'attachment', vocabulary) ||
    !isPhraseBoundary(terms[index + 2])
  ) {
    return false;
  }
  const precedingTerms = terms.slice(Math.max(index - MAX_SHELLFISH_DISTANCE, 0), index);
  // A conjunction starts another ingredient: "sear the scallops and spoon the roe on".
  const key = getFoodKey(
    precedingTerms.findLast(({ meaning }) => meaning.type === 'food' || meaning.type === 'and')
  );
  return key !== null && isKindOf(key, 'shellfish');
}

/** Makes the roe of "scallops, roe on" neutral, since it is part of the shellfish and is not fish. */
export function resolveShellfishParts(terms: Term[], vocabulary: Vocabulary): Term[] {
  return terms.map((term, index) =>
    term.meaning.type === 'food' && isShellfishPart(terms, index, vocabulary)
      ? { ...term, meaning: { type: 'neutral' } }
      : term
  );
}
