import type { Allergen } from '@/schemas/allergenKeys';

import { FOOD_KEYS } from './catalog';
import { ALLERGY_EXPANSIONS } from './catalog/allergyRelations';
import { findTerms, hasType, isPhraseBoundary, type Term } from './findTerms';
import { getCloseRelativeKeys, getSourceKeys, isBaseFood } from './foodGraph';
import { findAffixKeys, findNearMissKeys } from './matcher/findSimilarFoods';
import { memoize } from './memoize';
import { tokenizeText } from './tokenizeText';
import type { FoodKey, ResolvedAllergen, TextSpan } from './types';
import { ALLERGY_VOCABULARY } from './vocabulary/allergyVocabulary';
import { ENGLISH_VOCABULARY } from './vocabulary/english';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

/** Milk soy protein intolerance. A vocabulary entry maps to only one food. */
const MSPI_PATTERN = /\bMSPI\b/gi;

/** Finds food names first, then reads the remaining words with the allergy vocabulary. */
function findAllergyTerms(text: string): Term[] {
  const tokens = tokenizeText(text, ENGLISH_VOCABULARY);
  const foodTerms = findTerms(tokens, ENGLISH_VOCABULARY).filter(term => hasType(term, 'food'));
  const otherTokens = tokens.filter(
    token => !foodTerms.some(term => token.start >= term.start && token.end <= term.end)
  );
  const otherTerms = findTerms(otherTokens, ALLERGY_VOCABULARY);
  return [...foodTerms, ...otherTerms].sort((first, second) => first.start - second.start);
}

function getTermKeys({ meaning, value }: Term): FoodKey[] {
  if (meaning.type === 'food') {
    return [meaning.key];
  }
  const index = getVocabularyIndex(ENGLISH_VOCABULARY);
  if (meaning.type !== 'unknown' || index.getMeaning(value)) {
    return [];
  }
  const nearMissKeys = findNearMissKeys(value, index);
  const keys = nearMissKeys.length > 0 ? nearMissKeys : findAffixKeys(value, ENGLISH_VOCABULARY);
  return keys.some(isBaseFood) ? keys.filter(isBaseFood) : keys;
}

function findBaseFoodKeys(value: string): FoodKey[] {
  const key = getVocabularyIndex(ENGLISH_VOCABULARY).getFoodKey(value);
  return key && isBaseFood(key) ? [key] : [];
}

/** Reads each word by itself in a list without commas, where "egg soy milk" is three foods. */
function getUndelimitedListKeys(terms: Term[]): FoodKey[] {
  return terms
    .filter((_, index) => hasType(terms[index - 1], 'food') || hasType(terms[index + 1], 'food'))
    .filter(({ meaning }) => meaning.type === 'food' && !isBaseFood(meaning.key))
    .flatMap(term => term.value.split(' '))
    .flatMap(findBaseFoodKeys);
}

/** Reads the noun that two names share, as in "cow's and soy milk". */
function getSharedNounKeys(terms: Term[]): FoodKey[] {
  return terms.flatMap((nounTerm, index) => {
    const separatorIndex = nounTerm.value.lastIndexOf(' ');
    if (separatorIndex < 0) {
      return [];
    }
    return terms
      .slice(0, index)
      .flatMap(term => findBaseFoodKeys(term.value + nounTerm.value.slice(separatorIndex)));
  });
}

/** An allergy to a product of one food, such as tahini, is an allergy to that food. */
function expandAllergyKey(key: FoodKey): readonly FoodKey[] {
  const sourceKeys = getSourceKeys(key);
  return ALLERGY_EXPANSIONS[key] ?? (sourceKeys.length === 1 ? [...sourceKeys, key] : [key]);
}

/**
 * The catalog has no edges to additives such as lecithin, so the foods that contain them are
 * unknown.
 */
function isUntrackedFood({ meaning }: Term): boolean {
  return (
    meaning.type === 'food' && expandAllergyKey(meaning.key).flatMap(getSourceKeys).length === 0
  );
}

function findUnresolvedSpans(terms: Term[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let currentSpan: TextSpan | null = null;
  for (const term of terms) {
    if (hasType(term, 'food') || isPhraseBoundary(term)) {
      currentSpan = null;
    } else if (currentSpan) {
      currentSpan.end = term.end;
    } else if (!hasType(term, 'number')) {
      currentSpan = { start: term.start, end: term.end };
      spans.push(currentSpan);
    }
  }
  return spans;
}

function createResolvedAllergen(keys: FoodKey[], unresolvedTerms: string[]): ResolvedAllergen {
  const foodKeys = [...new Set(keys)];
  // Any ingredient of a dish can be the cause of an allergy to that dish.
  const relatedKeys = foodKeys.flatMap(key => [
    ...getCloseRelativeKeys(key),
    ...getSourceKeys(key),
  ]);
  const relativeKeys = [...new Set(relatedKeys)].filter(key => !foodKeys.includes(key));
  return { foodKeys, relativeKeys, unresolvedTerms };
}

const resolveFoodKey = memoize((key: FoodKey) => createResolvedAllergen([key], []));

/** Returns the base food whose key `text` spells: "Brazil nuts". It needs no vocabulary index. */
function findKeyByName(text: string): FoodKey | undefined {
  const name = text.toLowerCase().replace(/ ./g, match => match.trim().toUpperCase());
  return [name, ENGLISH_VOCABULARY.stemWord(name)]
    .flatMap(candidate => FOOD_KEYS.find(key => key === candidate) ?? [])
    .find(isBaseFood);
}

const resolveFreeText = memoize((text: string): ResolvedAllergen => {
  // The first screen resolves each allergy for its picture, before the index has been prepared.
  const namedKey = findKeyByName(text);
  if (namedKey) {
    return createResolvedAllergen([...expandAllergyKey(namedKey)], []);
  }
  const terms = findAllergyTerms(text);
  const foodKeys = [
    ...terms.flatMap(getTermKeys),
    ...getUndelimitedListKeys(terms),
    ...getSharedNounKeys(terms),
  ].flatMap(expandAllergyKey);
  const unresolvedTerms = [...findUnresolvedSpans(terms), ...terms.filter(isUntrackedFood)].map(
    span => text.slice(span.start, span.end)
  );
  const hasNoResult = text !== '' && foodKeys.length === 0 && unresolvedTerms.length === 0;
  return createResolvedAllergen(foodKeys, hasNoResult ? [text] : unresolvedTerms);
});

/**
 * Returns the catalog foods that `allergen` maps to. A misspelled word resolves to its nearest
 * foods and also stays in `unresolvedTerms`, because the correction can be wrong.
 */
export function resolveAllergen({ allergenKey, customName }: Allergen): ResolvedAllergen {
  return allergenKey === 'custom'
    ? resolveFreeText(customName?.trim().replace(MSPI_PATTERN, 'milk, soy') ?? '')
    : resolveFoodKey(allergenKey);
}
