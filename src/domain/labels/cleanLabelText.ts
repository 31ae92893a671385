import { decodeHTMLStrict } from 'entities/decode';

import { getFoodKey, hasType } from '@/domain/foods/findTerms';
import { readTerms } from '@/domain/foods/matchFoods';
import { removeNulPadding } from '@/domain/foods/removeNulPadding';
import { normalizeText } from '@/domain/foods/tokenizeText';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import { getAllergenNameIndex } from './misreadings/allergenNameIndex';
import { removeMarkup } from './removeMarkup';
import type { LabelVocabulary } from './vocabulary/labelVocabulary';

/** An accented letter whose UTF-8 bytes a contributor's software read as Latin-1: "Ã©". */
const MOJIBAKE_PATTERN = /Ã([\u00a1-\u00bf])/g;
const EMPTY_BOX_PATTERN = /\[\s{0,3}\]|\(\s\)/g;
const TICKED_BOX_PATTERN = /\[\s?[x✓✔]\s?\]/gi;
const IRREGULAR_SPACE_PATTERN = /[^\S\ufeff]{2,}|[^\S \ufeff]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\n\v\f\u2028\u2029]/g;
const LINE_END_HYPHEN_PATTERN = /[-\u00ad\u2010]\n/;
const HYPHENATED_WORD_PATTERN = /([a-zß-ÿ]{1,30})[-\u00ad\u2010]\n([a-zß-ÿ]+)/gi;
const WORD_CHARACTER = '[a-zA-Zß-ÿÀ-ÖØ-ÞŸœŒ\\d|?\\ufffd]';
const TWO_LETTERS_PATTERN = /[a-zß-ÿ].*[a-zß-ÿ]/i;
const CAPITALS_WITH_L_PATTERN = /^[A-Z]{2,}l[A-Z]+$/;
const TWO_CAPITALS_PATTERN = /[A-HJ-Z].*[A-HJ-Z]/;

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
  ['6', 'b'],
  ['rn', 'm'],
];
/** Matches a word with the OCR output of any pair, or with a mark for a lost character. */
const CONFUSABLE_WORD_PATTERN = new RegExp(
  `(?<!${WORD_CHARACTER})${WORD_CHARACTER}*?(?:[lI1|0586?\\ufffd]|rn)${WORD_CHARACTER}*`,
  'g'
);
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;
const MAX_CORRECTED_LENGTH = 13;
const MIN_COLUMN_GAP_LENGTH = 3;
/** Without commas, a double space can be the list's separator. */
const MIN_UNPUNCTUATED_GAP_LENGTH = 2;

/** A wide gap can separate two columns, so it becomes a line break and is read both ways. */
function normalizeWhitespace(whitespace: string, minGapLength: number): string {
  const breakCount = whitespace.match(LINE_BREAK_PATTERN)?.length ?? 0;
  if (breakCount > 0) {
    return '\n'.repeat(breakCount);
  }
  if (whitespace.includes('\t')) {
    return '\t';
  }
  return whitespace.length >= minGapLength ? '\n' : ' ';
}

function isRecognizedWord(word: string, vocabulary: LabelVocabulary): boolean {
  return !readTerms(word, vocabulary).some(term => hasType(term, 'unknown'));
}

/** Joins "coco-" and "nut", but keeps the hyphen between "egg-" and any other word. */
function joinHyphenatedLines(text: string, vocabulary: LabelVocabulary): string {
  if (!LINE_END_HYPHEN_PATTERN.test(text)) {
    return text;
  }
  return text.replace(HYPHENATED_WORD_PATTERN, (_, head: string, tail: string) => {
    const words = `${head} ${tail}`;
    const isTwoWords =
      !isRecognizedWord(head + tail, vocabulary) &&
      (isRecognizedWord(words, vocabulary) || readTerms(words, vocabulary).some(getFoodKey));
    return isTwoWords ? `${head}-\n${tail}` : head + tail;
  });
}

function getCorrections(word: string, { accentedLetters = '' }: LabelVocabulary): string[] {
  // A character that was lost in a conversion is one with an accent or a ligature.
  const corrections = word.includes('?')
    ? [...accentedLetters].map(letter => word.replace('?', letter))
    : [];
  for (const [recognized, printed] of CONFUSABLE_CHARACTERS.filter(pair =>
    word.includes(pair[0])
  )) {
    let offset = word.indexOf(recognized);
    while (offset >= 0) {
      corrections.push(word.slice(0, offset) + printed + word.slice(offset + recognized.length));
      offset = word.indexOf(recognized, offset + 1);
    }
  }
  return corrections;
}

function isKnownWord(word: string, vocabulary: LabelVocabulary): boolean {
  const index = getVocabularyIndex(vocabulary);
  const stem = vocabulary.stemWord(normalizeText(word).value);
  return index.getEntry(stem) !== undefined || getAllergenNameIndex(vocabulary).stems.has(stem);
}

/** Corrects each unknown word that is a known word with confusable characters: "MlLK", "s0ya". */
function correctConfusableCharacters(text: string, vocabulary: LabelVocabulary): string {
  return text.replace(CONFUSABLE_WORD_PATTERN, word => {
    if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return word;
    }
    if (CAPITALS_WITH_L_PATTERN.test(word) && isKnownWord(word.replace('l', 'I'), vocabulary)) {
      return word.replace('l', 'I');
    }
    if (
      isKnownWord(word.endsWith('?') ? word.slice(0, -1) : word, vocabulary) ||
      !TWO_LETTERS_PATTERN.test(word)
    ) {
      return word;
    }
    let candidates = [word.replaceAll('\ufffd', '?')];
    for (let correctionCount = 0; correctionCount < MAX_CORRECTION_COUNT; correctionCount++) {
      candidates = candidates
        .slice(0, MAX_CANDIDATE_COUNT)
        .flatMap(candidate => getCorrections(candidate, vocabulary));
      const correction = candidates.find(candidate => isKnownWord(candidate, vocabulary));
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
export function cleanLabelText(rawText: string, vocabulary: LabelVocabulary): string {
  const decodedText = decodeHTMLStrict(removeNulPadding(rawText)).replace(
    MOJIBAKE_PATTERN,
    (_, byte: string) => String.fromCharCode(byte.charCodeAt(0) + 0x40)
  );
  const minGapLength = rawText.includes(',') ? MIN_COLUMN_GAP_LENGTH : MIN_UNPUNCTUATED_GAP_LENGTH;
  const text = removeMarkup(decodedText, vocabulary)
    .replace(EMPTY_BOX_PATTERN, '☐')
    .replace(TICKED_BOX_PATTERN, '☑')
    .replaceAll('\u0085', '\n')
    .replace(IRREGULAR_SPACE_PATTERN, whitespace => normalizeWhitespace(whitespace, minGapLength));
  const joinedText = joinHyphenatedLines(text, vocabulary);
  return correctConfusableCharacters(joinedText, vocabulary).trim();
}
