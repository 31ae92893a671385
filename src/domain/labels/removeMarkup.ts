import { isJoinedName } from '@/domain/foods/matcher/resolveJoins';
import { normalizeText } from '@/domain/foods/tokenizeText';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import type { MeaningType } from './labelTerms';

const EMPHASIS_TAG_PATTERN = /<\/?(?:span|b|strong|em|i|u)\b[^<>]{0,40}>/g;
/** Emphasis marks that precede a word, which is captured with its first closing mark. */
const MARKS_PATTERN = /_[ _]{0,8}(?=([a-zß-ÿœ]+)(_?))/gi;
/** Captures the word before `lastIndex`, with its opening marks and the space after it. */
const PRECEDING_WORD_PATTERN = /(?<=(?<![a-zß-ÿœ])(_{0,2})([a-zß-ÿœ]{1,30})( ?))/iy;
/** The types of word that can change the contents of the food after them. */
const MODIFIER_TYPES: (MeaningType | undefined)[] = ['food', 'qualifier', 'freeSuffix'];

function getStem(word: string, vocabulary: Vocabulary): string {
  return vocabulary.stemWord(normalizeText(word).value);
}

/** Returns true when a space in place of `gap` could remove an allergen of one of the words. */
function isItemGap(
  firstWord: string,
  gap: string,
  secondWord: string,
  vocabulary: Vocabulary
): boolean {
  const first = getStem(firstWord, vocabulary);
  const second = getStem(secondWord, vocabulary);
  if (isJoinedName(`${first} ${second}`, vocabulary)) {
    return true;
  }
  // An emphasis starts after a space, or inside a compound: "wheat _gluten_", "Hart_weizen_".
  const isOpening = gap.includes(' ') ? gap.endsWith('_') : vocabulary.compoundRules !== undefined;
  const index = getVocabularyIndex(vocabulary);
  return (
    !isOpening &&
    MODIFIER_TYPES.includes(index.getMeaning(first)?.type) &&
    index.getMeaning(second)?.type === 'food'
  );
}

/** Returns true when an emphasis can cover part of `letters`: "<b>soy</b>beans". */
function isOneWord(letters: string, vocabulary: Vocabulary): boolean {
  return (
    vocabulary.compoundRules !== undefined ||
    getVocabularyIndex(vocabulary).getMeaning(getStem(letters, vocabulary)) !== undefined
  );
}

/**
 * Removes the tags and underscores that emphasize allergens. Where they are all that separates two
 * items, as in "rice_milk_sugar" and "<b>soya</b> <b>milk</b>", a comma replaces them.
 */
export function removeMarkup(rawText: string, vocabulary: Vocabulary): string {
  const text = rawText.replace(EMPHASIS_TAG_PATTERN, '_');

  function replaceMarks(marks: string, nextWord: string, nextMark: string, offset: number): string {
    PRECEDING_WORD_PATTERN.lastIndex = offset;
    const match = PRECEDING_WORD_PATTERN.exec(text);
    if (!match) {
      return marks;
    }
    const [, openingMarks, word = '', space] = match;
    const gap = space + marks;
    const isClosing = gap.trimEnd() === openingMarks && nextMark === '';
    if (!isClosing && isItemGap(word, gap, nextWord, vocabulary)) {
      return ', ';
    }
    return gap.includes(' ') || isOneWord(word + nextWord, vocabulary) ? marks : ' ';
  }

  return text.replace(MARKS_PATTERN, replaceMarks).replaceAll('_', '');
}
