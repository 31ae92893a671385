import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { endsInsidePhrase } from './endsInsidePhrase';
import {
  getLastSentence,
  hasAnyType,
  hasCueWord,
  hasNearbyFood,
  isConjunction,
  MAX_STATEMENT_TERM_COUNT,
  type MeaningType,
} from '../labelTerms';
import type { Section } from '../splitSections';
import { LABEL_VOCABULARIES } from '../vocabulary';

const ELLIPSIS_PATTERN = /(?:\.{3}|…)$/;
const FINAL_SEPARATOR_PATTERN = /[,;+-]$/;
const FULL_STOP_PATTERN = /\.\s/;
const TRAILING_PUNCTUATION_PATTERN = /^[^a-z\d:&/)\]}]+$/;
const CLOSED_SENTENCE_PATTERN = /[)\]}]\s?\.$/;
const UNFINISHED_TYPES: MeaningType[] = ['sourceConnector', 'disclaimer', 'declaration'];

/** Text that ends in a closing bracket and a full stop is whole, even if one bracket is unpaired. */
function endsInsideBracket(text: string): boolean {
  const depth = (text.match(/[()[\]{}]/g) ?? []).reduce(
    (openCount, bracket) => Math.max(openCount + ('([{'.includes(bracket) ? 1 : -1), 0),
    0
  );
  return depth > 0 && !CLOSED_SENTENCE_PATTERN.test(text);
}

/** Returns true for "Made in a factory", where the rest of the sentence can name an allergen. */
function endsInWarningContext(terms: Term[], vocabulary: Vocabulary): boolean {
  const sentence = getLastSentence(terms);
  const announcesAllergens =
    sentence.some(term => hasType(term, 'declaration')) &&
    isCue(sentence.at(-1), 'allergens', vocabulary);
  return (
    (announcesAllergens || sentence.some(term => hasType(term, 'warningContext'))) &&
    !sentence.some(getFoodKey)
  );
}

/** Returns true for "Kann Spuren von Soja", whose list can continue until its verb. */
function lacksFinalVerb(terms: Term[], vocabulary: Vocabulary): boolean {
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
function endsMidSentence(terms: Term[], vocabulary: Vocabulary): boolean {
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

function hasUnfinishedEnding({ terms, language }: Section, text: string): boolean {
  const vocabulary = LABEL_VOCABULARIES[language];
  return endsMidSentence(terms, vocabulary) || endsInsidePhrase(terms, text, vocabulary);
}

export function isTruncatedText(text: string, sections: Section[]): boolean {
  const lastSection = sections.at(-1);
  return (
    ELLIPSIS_PATTERN.test(text) ||
    // Many database records end every sentence with a comma, and have no full stop at all.
    (FINAL_SEPARATOR_PATTERN.test(text) && FULL_STOP_PATTERN.test(text)) ||
    endsInsideBracket(text) ||
    sections.some(({ terms, language }) => lacksFinalVerb(terms, LABEL_VOCABULARIES[language])) ||
    (lastSection !== undefined && hasUnfinishedEnding(lastSection, text))
  );
}
