import { capitalizeText } from '@/domain/foods/capitalizeText';
import { hasType, type Term } from '@/domain/foods/findTerms';
import { getFoodContents } from '@/domain/foods/foodContents';
import { getFoodName } from '@/domain/foods/foodGraph';
import { matchFoods, readTerms } from '@/domain/foods/matchFoods';
import { memoize } from '@/domain/foods/memoize';
import { collectCommonAllergens } from '@/domain/foods/screenFoods';
import { splitPhrases } from '@/domain/foods/splitPhrases';
import type { FoodContents, FoodKey, FoodMatch, TextSpan } from '@/domain/foods/types';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import type { Allergen } from '@/schemas/allergenKeys';

import { NON_FOOD_PATTERNS, UNSPECIFIC_FOOD_KEYS } from './unspecificFoods';

/** A possible cause of a reaction. */
export interface Candidate {
  allergen: Allergen;
  /** The contents of the food in which `allergen` was found. Null when only its words are known. */
  contents: FoodContents | null;
  /** The food of which `allergen` is a free-from version: cheese, for "dairy-free cheese". */
  freeFromKey?: FoodKey;
}

const EDGE_PUNCTUATION_PATTERN = /^[\s,;.?!-]+|[\s,;.?!-]+$/g;

function createCustomCandidate(name: string, contents: FoodContents | null): Candidate {
  return { allergen: { allergenKey: 'custom', customName: capitalizeText(name) }, contents };
}

function isInSpan(term: Term, { start, end }: TextSpan): boolean {
  return term.start >= start && term.end <= end;
}

/** Returns the food at `span` with its qualifier, because "cheese" alone would resolve to milk. */
function getQualifiedName(text: string, span: TextSpan): string {
  const phrase = splitPhrases(readTerms(text, ENGLISH_VOCABULARY)).find(({ terms }) =>
    terms.some(term => isInSpan(term, span))
  );
  const firstTerm = phrase?.terms.find(
    ({ meaning }) => !['neutral', 'number', 'unknown'].includes(meaning.type)
  );
  return firstTerm && firstTerm.start < span.start ? text.slice(firstTerm.start, span.end) : text;
}

/** Returns the definite common allergens of a food in `text`, or the food itself if it has none. */
function toCandidates(match: FoodMatch, text: string): Candidate[] {
  const { key, certainty, span } = match;
  const contents = certainty === 'nearMiss' ? getFoodContents(key) : match.contents;
  const allergenKeys = collectCommonAllergens([contents]).contains;
  if (allergenKeys.length > 0) {
    return allergenKeys.map(allergenKey => ({
      allergen: { allergenKey, customName: null },
      contents,
    }));
  }
  return certainty === 'qualified'
    ? [{ ...createCustomCandidate(getQualifiedName(text, span), null), freeFromKey: key }]
    : [createCustomCandidate(getFoodName(key), contents)];
}

function removeNonFoodText(text: string): string {
  return NON_FOOD_PATTERNS.reduce((result, pattern) => result.replace(pattern, ','), text);
}

/** False also for a non-food word, such as "ladder", that is a near miss of a food. */
function isSpecificFood({ key, certainty, span }: FoodMatch, text: string): boolean {
  const isNonFoodWord =
    certainty === 'nearMiss' && removeNonFoodText(text.slice(span.start, span.end)) === ',';
  return certainty !== 'implied' && !UNSPECIFIC_FOOD_KEYS.includes(key) && !isNonFoodWord;
}

/**
 * Returns the names in `text` that are not in the catalog. With `hasKnownFood`, a general word such
 * as the "sauce" of "pasta with sauce" is no name.
 */
function findUnknownNames(text: string, hasKnownFood: boolean): string[] {
  const foodText = removeNonFoodText(text);
  const unknownTerms = readTerms(foodText, ENGLISH_VOCABULARY).filter(term =>
    hasType(term, 'unknown')
  );
  return matchFoods(foodText)
    .unrecognizedSpans.filter(
      span => !hasKnownFood || unknownTerms.some(term => isInSpan(term, span))
    )
    .map(span => foodText.slice(span.start, span.end).replace(EDGE_PUNCTUATION_PATTERN, ''))
    .filter(name => name !== '' && text.includes(name));
}

/** Returns the possible causes that the food `text` of a diary entry names. */
export const findCandidates = memoize((text: string): Candidate[] => {
  const { matches, isRecognized } = matchFoods(text);
  const candidates = matches
    .filter(match => isSpecificFood(match, text))
    .flatMap(match => toCandidates(match, text));
  // A near miss is also an unknown name, because the correction can be wrong.
  const unknownNames = isRecognized ? [] : findUnknownNames(text, candidates.length > 0);
  return [...candidates, ...unknownNames.map(name => createCustomCandidate(name, null))];
});
