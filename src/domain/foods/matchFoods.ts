import type { Term } from './findTerms';
import {
  getDefiniteContents,
  getFoodContents,
  getQualifiedContents,
  replaceReasons,
} from './foodContents';
import { isBaseFood } from './foodGraph';
import { assignQualifiers } from './matcher/assignQualifiers';
import { findDishName } from './matcher/findDishName';
import { findImpliedFoods, type ImpliedFood } from './matcher/findImpliedFoods';
import { findAffixKeys, findEmbeddedKeys, findNearMissKeys } from './matcher/findSimilarFoods';
import { findUnnamedIngredient, findUnrecognizedSpans } from './matcher/findUnrecognizedSpans';
import { repairTokens } from './matcher/repairTokens';
import { resolveClaims } from './matcher/resolveClaims';
import { resolveJoins } from './matcher/resolveJoins';
import { resolveShellfishParts } from './matcher/resolveShellfishParts';
import { memoize } from './memoize';
import { splitPhrases } from './splitPhrases';
import { tokenizeText } from './tokenizeText';
import type {
  FoodContents,
  FoodKey,
  FoodMatch,
  Qualifiers,
  TextAnalysis,
  TextSource,
  TextSpan,
} from './types';
import { ENGLISH_VOCABULARY } from './vocabulary/english';
import type { Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

interface MatchOptions {
  source: TextSource;
  vocabulary: Vocabulary;
  /** True for text in another language, whose words resemble food names only by chance. */
  shouldSkipNearMisses?: boolean;
}

/** Omits `brandDependent` contents, since `key` is only a fuzzy match. */
const getNearMissContents = memoize((key: FoodKey): FoodContents => {
  const contents =
    key === 'nuts' || isBaseFood(key)
      ? getFoodContents(key)
      : getDefiniteContents(getFoodContents(key));
  return replaceReasons(contents, 'nearMiss');
});

const getImpliedContents = memoize((key: FoodKey) =>
  replaceReasons(getFoodContents(key), 'generalTerm')
);

function copySpan({ start, end }: TextSpan): TextSpan {
  return { start, end };
}

function createMatch(
  key: FoodKey,
  term: Term,
  source: TextSource,
  qualifiers?: Qualifiers
): FoodMatch {
  let contents = qualifiers ? getQualifiedContents(key, qualifiers) : getFoodContents(key);
  // Labelling law counts oats as a gluten cereal. A gluten-free claim has removed the entry.
  if (source === 'label' && contents.get('oats') === 'ingredient' && contents.has('gluten')) {
    contents = new Map(contents).set('gluten', 'ingredient');
  }
  return { key, span: copySpan(term), certainty: qualifiers ? 'qualified' : 'exact', contents };
}

function matchUnknownTerm(
  term: Term,
  { source, vocabulary, shouldSkipNearMisses }: MatchOptions
): FoodMatch[] {
  const index = getVocabularyIndex(vocabulary);
  const embeddedKeys = vocabulary.compoundRules ? findEmbeddedKeys(term.value, index) : [];
  if (embeddedKeys.length > 0 || shouldSkipNearMisses) {
    return embeddedKeys.map(key => createMatch(key, term, source));
  }
  const similarKeys = [
    ...findNearMissKeys(term.value, index),
    ...findAffixKeys(term.value, vocabulary),
  ];
  return [...new Set(similarKeys)].map(key => ({
    key,
    span: copySpan(term),
    certainty: 'nearMiss',
    contents: getNearMissContents(key),
  }));
}

function createImpliedMatch(
  { key, isCertain }: ImpliedFood,
  term: Term,
  source: TextSource
): FoodMatch {
  return isCertain
    ? createMatch(key, term, source)
    : { key, span: copySpan(term), certainty: 'implied', contents: getImpliedContents(key) };
}

/**
 * Returns true when `impliedFood` replaces the match for `key`: the soy of "soy or oat milk", but
 * not the butter of "butter or black beans".
 */
function isInImpliedFood(key: FoodKey, impliedFood: ImpliedFood): boolean {
  return impliedFood.isCertain && getFoodContents(impliedFood.key).get(key) === 'ingredient';
}

export function readTerms(text: string, vocabulary: Vocabulary): Term[] {
  const tokens = repairTokens(tokenizeText(text, vocabulary), text, vocabulary);
  return resolveJoins(tokens, text, vocabulary);
}

/** Finds the foods among `terms`, which `readTerms` returned for `text`. */
export function matchTerms(
  terms: Term[],
  text: string,
  options: MatchOptions
): Pick<TextAnalysis, 'matches' | 'unrecognizedSpans'> {
  const { source, vocabulary } = options;
  const index = getVocabularyIndex(vocabulary);
  const resolvedTerms = resolveClaims(terms, text, vocabulary);
  const phrases = splitPhrases(resolvedTerms);
  const qualifiersByTerm = assignQualifiers(phrases, index);
  const impliedFoods = findImpliedFoods(phrases, { text, source, vocabulary, qualifiersByTerm });

  const matches: FoodMatch[] = [];
  resolvedTerms.forEach(term => {
    const { meaning } = term;
    const impliedFood = impliedFoods.get(term);
    if (impliedFood) {
      matches.push(createImpliedMatch(impliedFood, term, source));
    }
    if (meaning.type === 'food' && !(impliedFood && isInImpliedFood(meaning.key, impliedFood))) {
      matches.push(createMatch(meaning.key, term, source, qualifiersByTerm.get(term)));
    } else if (meaning.type === 'unknown') {
      matches.push(...matchUnknownTerm(term, options));
    }
  });

  return { matches, unrecognizedSpans: findUnrecognizedSpans(phrases, matches, text, vocabulary) };
}

/** Finds the foods that English `text` names. A near miss is a match and an unrecognized span. */
export function matchFoods(text: string): TextAnalysis {
  const vocabulary = ENGLISH_VOCABULARY;
  const terms = resolveShellfishParts(readTerms(text, vocabulary), vocabulary);
  const { matches, unrecognizedSpans } = matchTerms(terms, text, { source: 'recipe', vocabulary });
  const unnamedSpan =
    unrecognizedSpans.length === 0 &&
    (findUnnamedIngredient(terms, matches, text, vocabulary) ??
      findDishName(terms, text, vocabulary));
  if (unnamedSpan) {
    unrecognizedSpans.push(unnamedSpan);
  }
  const isRecognized =
    unrecognizedSpans.length === 0 && terms.some(term => term.meaning.type !== 'delimiter');
  return { text, matches, unrecognizedSpans, isRecognized };
}
