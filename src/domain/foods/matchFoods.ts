import { assignQualifiers } from './assignQualifiers';
import { findEmbeddedKeys, findNearMissKeys } from './findSimilarFoods';
import { expandSharedNouns, findTerms, type Term } from './findTerms';
import { getFoodContents, getQualifiedContents } from './foodContents';
import { memoize } from './memoize';
import { resolveClaims } from './resolveClaims';
import { splitPhrases, type Phrase } from './splitPhrases';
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

export interface MatchOptions {
  /** The default is `recipe`. */
  source?: TextSource;
  /** The default is English. */
  vocabulary?: Vocabulary;
}

const getNearMissContents = memoize(
  (key: FoodKey): FoodContents =>
    new Map([...getFoodContents(key).keys()].map(contentKey => [contentKey, 'nearMiss']))
);

function getSpan({ start, end }: TextSpan): TextSpan {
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
  return { key, span: getSpan(term), certainty: qualifiers ? 'qualified' : 'exact', contents };
}

function matchUnknownTerm(term: Term, source: TextSource, vocabulary: Vocabulary): FoodMatch[] {
  const index = getVocabularyIndex(vocabulary);
  const embeddedKeys = findEmbeddedKeys(term.value, index);
  if (vocabulary.hasCompoundWords && embeddedKeys.length > 0) {
    return embeddedKeys.map(key => createMatch(key, term, source));
  }
  return [...new Set([...findNearMissKeys(term.value, index), ...embeddedKeys])].map(key => ({
    key,
    span: getSpan(term),
    certainty: 'nearMiss',
    contents: getNearMissContents(key),
  }));
}

/** Returns one span for each run of unrecognized terms in `phrase`. */
function findUnrecognizedSpans(phrase: Phrase): TextSpan[] {
  const spans: TextSpan[] = [];
  let currentSpan: TextSpan | null = null;
  for (const term of phrase.terms) {
    const { type } = term.meaning;
    const isUnrecognized =
      type === 'unknown' || type === 'product' || (type === 'form' && !phrase.hasFood);
    if (!isUnrecognized) {
      currentSpan = null;
    } else if (currentSpan) {
      currentSpan.end = term.end;
    } else {
      currentSpan = getSpan(term);
      spans.push(currentSpan);
    }
  }
  return spans;
}

/** Finds the foods that `text` names. A near miss is both a match and an unrecognized span. */
export function matchFoods(text: string, options: MatchOptions = {}): TextAnalysis {
  const { source = 'recipe', vocabulary = ENGLISH_VOCABULARY } = options;
  const index = getVocabularyIndex(vocabulary);
  const terms = findTerms(tokenizeText(text, vocabulary), index);
  const phrases = splitPhrases(expandSharedNouns(resolveClaims(terms, text, vocabulary), index));
  const qualifiersByTerm = assignQualifiers(phrases, index);

  const matches: FoodMatch[] = [];
  for (const term of phrases.flatMap(phrase => phrase.terms)) {
    if (term.meaning.type === 'food') {
      matches.push(createMatch(term.meaning.key, term, source, qualifiersByTerm.get(term)));
    } else if (term.meaning.type === 'unknown') {
      matches.push(...matchUnknownTerm(term, source, vocabulary));
    }
  }

  const unrecognizedSpans = phrases.flatMap(findUnrecognizedSpans);
  // Neutral words alone can spell a product that the catalog lacks: "1 cup Half Baked".
  if (matches.length === 0 && unrecognizedSpans.length === 0 && terms.length > 0) {
    unrecognizedSpans.push({ start: 0, end: text.length });
  }
  const isRecognized = matches.length > 0 && unrecognizedSpans.length === 0;
  return { text, matches, unrecognizedSpans, isRecognized };
}
