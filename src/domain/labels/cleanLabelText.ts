import { decodeHTMLStrict } from 'entities/decode';

import { hasType } from '@/domain/foods/findTerms';
import { readTerms } from '@/domain/foods/matchFoods';
import { normalizeText } from '@/domain/foods/tokenizeText';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

const MARKUP_PATTERN = /<\/?(?:span|b|strong|em|i|u)\b[^<>]{0,40}>/g;
/** An accented letter whose UTF-8 bytes a contributor's software read as Latin-1: "Ã©". */
const MOJIBAKE_PATTERN = /Ã([\u00a1-\u00bf])/g;
const INNER_UNDERSCORE_PATTERN = /([a-z])_+(?=[a-z])/gi;
const LINE_END_HYPHEN_PATTERN = /([a-zß-ÿ]{1,30})[-\u00ad\u2010]\n([a-zß-ÿ]+)/gi;
const WORD_PATTERN = /[a-zß-ÿœ\d|?\ufffd]+/gi;
const ASCII_WORD_PATTERN = /^\w+$/;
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
  // A character that was lost in a conversion is one with an accent or a ligature.
  ['?', 'é'],
  ['?', 'œ'],
  ['?', 'ü'],
];
const MAX_CORRECTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 13;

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
    const lowercase = ASCII_WORD_PATTERN.test(word)
      ? word.toLowerCase()
      : normalizeText(word).value;
    const stem = vocabulary.stemWord(lowercase);
    return index.getEntry(stem) !== undefined;
  }

  return text.replace(WORD_PATTERN, word => {
    if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return word;
    }
    if (CAPITALS_WITH_L_PATTERN.test(word) && isKnownWord(word.replace('l', 'I'))) {
      return word.replace('l', 'I');
    }
    if (
      isKnownWord(word.endsWith('?') ? word.slice(0, -1) : word) ||
      !TWO_LETTERS_PATTERN.test(word)
    ) {
      return word;
    }
    let candidates = [word.replaceAll('\ufffd', '?')];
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
    .replace(MOJIBAKE_PATTERN, (_, byte: string) => String.fromCharCode(byte.charCodeAt(0) + 0x40))
    .replace(MARKUP_PATTERN, '')
    .replace(INNER_UNDERSCORE_PATTERN, vocabulary.compoundRules ? '$1' : '$1 ')
    .replace(/_/g, '')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n\ufeff]+/g, spaces => (spaces.includes('\t') ? '\t' : ' '))
    .replace(/[ \t]?\n[ \t]?/g, '\n');
  const joinedText = joinHyphenatedLines(text, vocabulary);
  return correctConfusableCharacters(joinedText, vocabulary).trim();
}
