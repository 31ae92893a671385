import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import { memoize } from '@/domain/foods/memoize';
import { normalizeText } from '@/domain/foods/tokenizeText';
import { isCue } from '@/domain/foods/vocabulary/vocabulary';

import { getLastSentence, hasAnyType, isAllergenicFood, type MeaningType } from '../labelTerms';
import type { LabelVocabulary } from '../vocabulary/labelVocabulary';

const STATEMENT_TYPES: MeaningType[] = [
  'warningPrefix',
  'warningContext',
  'disclaimer',
  'declaration',
];
const FINAL_KEYWORD_TYPES: MeaningType[] = ['warningContext', 'warningSuffix', 'statementEnd'];
const WORD_END_PATTERN = /[a-zß-ÿœ\u0300-\u036f]['’]?$/i;
/** The length of "have been in cont". */
const MAX_PHRASE_TERM_COUNT = 4;

/** Joins `phrases` so that the result includes a line break followed by any proper prefix of one. */
function joinPrefixes(phrases: readonly string[]): string {
  return normalizeText(phrases.map(phrase => `\n${phrase.slice(0, -1)}`).join('')).value;
}

export const getPhrasePrefixes = memoize((vocabulary: LabelVocabulary) => ({
  openingPrefixes: joinPrefixes(vocabulary.getOpeningPhrases()),
  foodPrefixes: joinPrefixes(vocabulary.getFoodNames()),
}));

/** Returns true for "milk traces", "Soja verarbeitet", "vitamin C" and "E160c". */
function hasCompleteEnding(sentence: Term[], vocabulary: LabelVocabulary): boolean {
  const lastTerm = sentence.at(-1);
  const lastKey = getFoodKey(sentence.findLast(getFoodKey));
  return (
    hasAnyType(lastTerm, FINAL_KEYWORD_TYPES) ||
    (lastKey !== null && isCue(lastTerm, 'finalVerb', vocabulary)) ||
    (lastTerm?.value.length === 1 && (hasType(sentence.at(-2), 'number') || lastKey === 'vitamins'))
  );
}

/**
 * Returns true when `text` ends part of the way through a phrase that leads to an allergen ("Made in
 * a fact", "It can"), or through a food's name in a statement ("may contain egg and must").
 */
export function endsInsidePhrase(
  terms: Term[],
  text: string,
  vocabulary: LabelVocabulary
): boolean {
  if (!WORD_END_PATTERN.test(text.slice(-2))) {
    return false;
  }
  const sentence = getLastSentence(terms);
  const endings = sentence
    .slice(-MAX_PHRASE_TERM_COUNT)
    .map(term => `\n${normalizeText(text.slice(term.start)).value.replace(/\s+/g, ' ')}`);
  const { openingPrefixes, foodPrefixes } = getPhrasePrefixes(vocabulary);
  const openings = endings.filter(ending => openingPrefixes.includes(ending));
  const lastKey = getFoodKey(sentence.at(-1));
  const isStatement = sentence.some(term => hasAnyType(term, STATEMENT_TYPES));
  // The first letters of a word can spell a food: "cannot guar", "hergestellt in ei".
  if (lastKey && (!isStatement || isAllergenicFood(lastKey))) {
    return openings.some(opening => opening.includes(' '));
  }
  return (
    !hasCompleteEnding(sentence, vocabulary) &&
    (openings.length > 0 || (isStatement && endings.some(ending => foodPrefixes.includes(ending))))
  );
}
