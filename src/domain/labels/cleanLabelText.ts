import { decodeHTMLStrict } from 'entities/decode';

import { hasType } from '@/domain/foods/findTerms';
import { readTerms } from '@/domain/foods/matchFoods';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

const MARKUP_PATTERN = /<\/?(?:span|b|strong|em|i|u)\b[^<>]{0,40}>/g;
const INNER_UNDERSCORE_PATTERN = /([a-z])_+(?=[a-z])/gi;
const LINE_END_HYPHEN_PATTERN = /([a-zß-ÿ]{1,30})[-\u00ad\u2010]\n([a-zß-ÿ]+)/gi;
const WORD_PATTERN = /[a-zß-ÿ\d|]+/gi;
const TWO_LETTERS_PATTERN = /[a-z].*[a-z]/i;
const TWO_CAPITALS_PATTERN = /[A-HJ-Z].*[A-HJ-Z]/;
const LIST_SEPARATOR_PATTERN = /[,;]/;
const LOWERCASE_LAST_WORD_PATTERN = /(?:^| )[a-z]+$/;
const FREE_START_PATTERN = /^free\b/i;
const CLAIM_END_PATTERN = /(?:gluten|dairy|,)$/i;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]/;

/** Pairs of the OCR output and the printed letter. */
const CONFUSABLE_CHARACTERS: [string, string][] = [
  ['l', 'i'],
  ['I', 'l'],
  ['1', 'i'],
  ['1', 'l'],
  ['|', 'i'],
  ['|', 'l'],
  ['0', 'o'],
  ['5', 's'],
  ['8', 'b'],
  ['6', 'g'],
  ['rn', 'm'],
];
const MAX_CORRECTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 20;

function isRecognizedWord(word: string, vocabulary: Vocabulary): boolean {
  return !readTerms(word, vocabulary).some(term => hasType(term, 'unknown'));
}

/** Joins "coco-" and "nut", but keeps the hyphen of "milk-" and "based". */
function joinHyphenatedLines(text: string, vocabulary: Vocabulary): string {
  if (!text.includes('\n')) {
    return text;
  }
  return text.replace(LINE_END_HYPHEN_PATTERN, (_, head: string, tail: string) => {
    const isTwoWords =
      !isRecognizedWord(head + tail, vocabulary) && isRecognizedWord(`${head} ${tail}`, vocabulary);
    return isTwoWords ? `${head}-${tail}` : head + tail;
  });
}

/**
 * Returns true when `line` is wrapped text. In a list with one ingredient on each line, "coconut"
 * and "milk" must stay two ingredients.
 */
function isWrappedLine(line: string, nextLine: string): boolean {
  if (nextLine === '') {
    return false;
  }
  // Joined, "contains milk" and "free delivery" would be a claim.
  if (FREE_START_PATTERN.test(nextLine) && !CLAIM_END_PATTERN.test(line)) {
    return false;
  }
  if (CAPITALIZED_WORD_PATTERN.test(nextLine) && LOWERCASE_LAST_WORD_PATTERN.test(line)) {
    return false;
  }
  return (
    LIST_SEPARATOR_PATTERN.test(line) ||
    (line.includes(' ') && LIST_SEPARATOR_PATTERN.test(nextLine.split('(')[0] ?? ''))
  );
}

function joinWrappedLines(text: string): string {
  const lines = text.split('\n');
  return lines
    .map((line, index) => line + (isWrappedLine(line, lines[index + 1] ?? '') ? ' ' : '\n'))
    .join('');
}

function getCorrections(word: string): string[] {
  const corrections: string[] = [];
  for (const [recognized, printed] of CONFUSABLE_CHARACTERS) {
    let offset = word.indexOf(recognized);
    while (offset >= 0) {
      corrections.push(word.slice(0, offset) + printed + word.slice(offset + recognized.length));
      offset = word.indexOf(recognized, offset + 1);
    }
  }
  return corrections;
}

/** Corrects each unknown word that is a known word with confusable characters: "MlLK", "s0ya". */
function correctConfusableCharacters(text: string, vocabulary: Vocabulary): string {
  const index = getVocabularyIndex(vocabulary);

  function isKnownWord(word: string): boolean {
    const stem = vocabulary.stemWord(word.toLowerCase());
    return index.getEntry(stem) !== undefined;
  }

  return text.replace(WORD_PATTERN, word => {
    if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return word;
    }
    if (isKnownWord(word) || !TWO_LETTERS_PATTERN.test(word)) {
      return word;
    }
    let candidates = [word];
    for (let correctionCount = 0; correctionCount < MAX_CORRECTION_COUNT; correctionCount++) {
      candidates = candidates.slice(0, MAX_CANDIDATE_COUNT).flatMap(getCorrections);
      const correction = candidates.find(isKnownWord);
      if (correction) {
        return TWO_CAPITALS_PATTERN.test(word) ? correction.toUpperCase() : correction;
      }
    }
    return word;
  });
}

/**
 * Removes emphasis marks and the artifacts of text recognition. The result is shown to the user.
 */
export function cleanLabelText(rawText: string, vocabulary: Vocabulary): string {
  const text = decodeHTMLStrict(rawText)
    .replace(MARKUP_PATTERN, '')
    .replace(INNER_UNDERSCORE_PATTERN, vocabulary.compoundRules ? '$1' : '$1 ')
    .replace(/_/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n\ufeff]+/g, ' ')
    .replace(/ ?\n ?/g, '\n');
  const joinedText = joinWrappedLines(joinHyphenatedLines(text, vocabulary));
  return correctConfusableCharacters(joinedText, vocabulary).trim();
}
