import { hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  hasAnyType,
  isSentenceBoundary,
  MAX_STATEMENT_TERM_COUNT,
  type MeaningType,
  type Statement,
} from '../labelTerms';

export type TextDefect = 'truncatedText' | 'unreadableText';

interface Context {
  terms: Term[];
  vocabulary: Vocabulary;
  /** The offsets at which a food was found, near misses included. */
  foodOffsets: ReadonlySet<number>;
}

const LIST_END_TYPES: MeaningType[] = ['statementEnd', 'nutritionHeading', 'claimPrefix'];

function isNamedItem(term: Term, { vocabulary, foodOffsets }: Context): boolean {
  return hasType(term, 'food') || foodOffsets.has(term.start) || isCue(term, 'nonFood', vocabulary);
}

/** Returns true when the sentence names something after `index`. */
function hasItemAfter(index: number, context: Context): boolean {
  const nextTerm = context.terms
    .slice(index + 1, index + MAX_STATEMENT_TERM_COUNT)
    .find(
      term =>
        isNamedItem(term, context) || isSentenceBoundary(term) || hasAnyType(term, LIST_END_TYPES)
    );
  return nextTerm !== undefined && isNamedItem(nextTerm, context);
}

/** Returns true for an unknown word that is a whole item of a list: "may contain nuts, mxlq". */
function isUnknownItem(term: Term, index: number, context: Context): boolean {
  const { terms } = context;
  return (
    hasType(term, 'unknown') &&
    !isNamedItem(term, context) &&
    !hasType(terms[index - 1], 'food') &&
    isPhraseBoundary(terms[index + 1])
  );
}

function findTermDefect(
  term: Term,
  index: number,
  statement: Statement,
  context: Context
): TextDefect | null {
  const { terms, vocabulary } = context;
  // "Contains" also starts sentences that list no food, but not when punctuation follows it.
  const isListStart =
    hasType(term, 'warningPrefix') ||
    (hasType(term, 'declaration') &&
      (hasType(terms[index + 1], 'delimiter') || isCue(terms[index + 1], 'allergens', vocabulary)));
  if (isListStart && !hasItemAfter(index, context)) {
    return 'truncatedText';
  }
  const isUnspecific =
    statement.type === 'warning' &&
    isCue(term, 'allergens', vocabulary) &&
    !hasItemAfter(index, context);
  return isUnspecific || isUnknownItem(term, index, context) ? 'unreadableText' : null;
}

/** Returns false for a sentence that only resembles a warning: "Made in our bakery in Zennor". */
function isAllergenStatement(statementTerms: Term[], vocabulary: Vocabulary): boolean {
  return statementTerms.some(
    term =>
      hasAnyType(term, ['food', 'warningPrefix', 'declaration']) ||
      isCue(term, 'allergens', vocabulary)
  );
}

/** Returns why the warnings and "contains" statements of a label cannot be taken as complete. */
export function findStatementDefect(statements: Statement[], context: Context): TextDefect | null {
  const defects = statements
    .filter(({ type }) => type === 'warning' || type === 'declaration')
    .flatMap((statement): TextDefect | TextDefect[] => {
      const { startIndex, endIndex } = statement;
      const terms = context.terms.slice(startIndex, endIndex);
      const namesNoAllergy =
        terms.some(term => hasType(term, 'condition')) &&
        !terms.some(term => isNamedItem(term, context));
      if (namesNoAllergy) {
        return 'unreadableText';
      }
      return isAllergenStatement(terms, context.vocabulary)
        ? terms.flatMap(
            (term, offset) => findTermDefect(term, startIndex + offset, statement, context) ?? []
          )
        : [];
    });
  return defects.includes('unreadableText') ? 'unreadableText' : (defects[0] ?? null);
}
