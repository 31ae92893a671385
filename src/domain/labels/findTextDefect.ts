import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isCue, type Cue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  hasAnyType,
  hasNearbyFood,
  isConjunction,
  isSentenceBoundary,
  type MeaningType,
  type Statement,
} from './labelTerms';

export type TextDefect = 'truncatedText' | 'unreadableText';

interface Context {
  terms: Term[];
  vocabulary: Vocabulary;
  /** The offsets at which a food was found, near misses included. */
  foodOffsets: ReadonlySet<number>;
}

const TRAILING_PUNCTUATION_PATTERN = /^[^a-z\d:&/)\]}]+$/;
const CLOSED_SENTENCE_PATTERN = /[)\]}]\s?\.$/;
const LIST_END_TYPES: MeaningType[] = ['statementEnd', 'nutritionHeading', 'claimPrefix'];
const UNFINISHED_TYPES: MeaningType[] = ['sourceConnector', 'disclaimer', 'declaration'];
/** Bounds the search for a statement's food in text without full stops. */
const MAX_STATEMENT_TERM_COUNT = 40;

/** Text that ends in a closing bracket and a full stop is whole, even if one bracket is unpaired. */
export function endsInsideBracket(text: string): boolean {
  const depth = (text.match(/[()[\]{}]/g) ?? []).reduce(
    (openCount, bracket) => Math.max(openCount + ('([{'.includes(bracket) ? 1 : -1), 0),
    0
  );
  return depth > 0 && !CLOSED_SENTENCE_PATTERN.test(text);
}

/** Returns true for "Made in a factory", where the rest of the sentence can name an allergen. */
function endsInWarningContext(terms: Term[], vocabulary: Vocabulary): boolean {
  const sentence = terms.slice(terms.findLastIndex(isSentenceBoundary) + 1);
  const announcesAllergens =
    sentence.some(term => hasType(term, 'declaration')) &&
    isCue(sentence.at(-1), 'allergens', vocabulary);
  return (
    (announcesAllergens || sentence.some(term => hasType(term, 'warningContext'))) &&
    !sentence.some(getFoodKey)
  );
}

function hasCueWord({ value }: Term, cue: Cue, vocabulary: Vocabulary): boolean {
  return value.split(' ').some(word => isCue({ value: word }, cue, vocabulary));
}

/** Returns true for "Kann Spuren von Soja", whose list can continue until its verb. */
export function lacksFinalVerb(terms: Term[], vocabulary: Vocabulary): boolean {
  const { verbFinalStart: startWords } = vocabulary.cueWords;
  const startIndex = startWords ? terms.findLastIndex(term => startWords.includes(term.value)) : -1;
  if (startIndex < 0) {
    return false;
  }
  const clause = terms.slice(startIndex + 1);
  return (
    hasNearbyFood(terms, startIndex, 1, MAX_STATEMENT_TERM_COUNT) &&
    !clause.some(term => hasCueWord(term, 'finalVerb', vocabulary))
  );
}

/** Returns true when `terms` end in a word that needs another after it: "milk and". */
export function endsMidSentence(terms: Term[], vocabulary: Vocabulary): boolean {
  const lastIndex = terms.findLastIndex(term => !TRAILING_PUNCTUATION_PATTERN.test(term.value));
  const lastTerm = terms[lastIndex];
  const isVitaminLetter =
    /^[a-z]$/.test(lastTerm?.value ?? '') && getFoodKey(terms.findLast(getFoodKey)) === 'vitamins';
  const isUnfinished =
    lastTerm?.value.endsWith(':') ||
    isConjunction(lastTerm) ||
    hasAnyType(lastTerm, UNFINISHED_TYPES) ||
    isCue(lastTerm, 'continuation', vocabulary) ||
    (isCue(terms[lastIndex - 1], 'modal', vocabulary) && hasType(lastTerm, 'unknown'));
  return (isUnfinished && !isVitaminLetter) || endsInWarningContext(terms, vocabulary);
}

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
