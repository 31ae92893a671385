import { getDefiniteAllergens } from '@/domain/foods/foodContents';
import { isKindOf } from '@/domain/foods/foodGraph';
import { getLetterMask } from '@/domain/foods/matcher/letterMask';
import { splitCompoundWord } from '@/domain/foods/matcher/splitCompoundWord';
import type { FoodKey } from '@/domain/foods/types';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import {
  containsWithOneEdit,
  findNameByShape,
  findNamesByDistance,
  findSimilarNames,
  getAllergenNameIndex,
  type AllergenName,
} from './allergenNameIndex';
import { isAllergenicFood, isCommonAllergenFood } from '../labelTerms';
import type { LabelVocabulary } from '../vocabulary/labelVocabulary';

const MIN_NAME_LENGTH = 3;
const MIN_AFFIX_LENGTH = 4;
const MAX_JOINED_LENGTH = 48;
const MIN_INEXACT_PART_LENGTH = 5;
/** Pairs of the OCR output and the printed letters, where one error takes two edits. */
const MISREAD_STROKES: [string, string][] = [
  ['rn', 'm'],
  ['in', 'm'],
  ['cl', 'd'],
  ['w', 'ur'],
];

function isKnownWord(word: string, vocabulary: LabelVocabulary): boolean {
  const meaning = getVocabularyIndex(vocabulary).getMeaning(vocabulary.stemWord(word));
  return meaning !== undefined && (word.length > 1 || meaning.type !== 'neutral');
}

/** Returns true when `letters` is empty, or is one or two known words without their space. */
function isKnownText(letters: string, vocabulary: LabelVocabulary): boolean {
  return (
    letters === '' ||
    [...letters].some(
      (_, index) =>
        isKnownWord(letters.slice(index), vocabulary) &&
        (index === 0 || isKnownWord(letters.slice(0, index), vocabulary))
    )
  );
}

/** Reads "wholemilkpowder". The shorter a name is, the more of the word must be accounted for. */
function findJoinedNames(word: string, vocabulary: LabelVocabulary): AllergenName[] {
  const { byLength } = getAllergenNameIndex(vocabulary);
  const absentMask = ~getLetterMask(word);
  const candidates: AllergenName[] = [];
  byLength.slice(MIN_NAME_LENGTH, word.length).forEach(names => {
    candidates.push(...names.filter(name => (name.letterMask & absentMask) === 0));
  });
  return candidates
    .filter(({ spelling }) => word.includes(spelling))
    .filter(({ spelling }) => {
      const remainders = word.split(spelling);
      const minLength = MIN_AFFIX_LENGTH + (remainders.includes('') ? 0 : 1);
      return (
        spelling.length >= minLength ||
        (word.length <= MAX_JOINED_LENGTH &&
          remainders.every(remainder => isKnownText(remainder, vocabulary)))
      );
    });
}

/** With one edit, a name of five letters is inside too many words, unless it is that of milk. */
function isCommonPart(key: FoodKey, { length }: string): boolean {
  return length > MIN_INEXACT_PART_LENGTH
    ? isCommonAllergenFood(key) || key === 'butter'
    : key === 'milk';
}

/** Reads "Weizlnstärke", a compound with an error in one part. */
export function findMisreadParts(word: string, vocabulary: LabelVocabulary): AllergenName[] {
  return getAllergenNameIndex(vocabulary)
    .byLength.slice(MIN_INEXACT_PART_LENGTH, word.length + 1)
    .flatMap(names =>
      names.filter(
        ({ key, spelling }) => isCommonPart(key, spelling) && containsWithOneEdit(word, spelling)
      )
    );
}

function findPartKeys(part: string, vocabulary: LabelVocabulary): FoodKey[] {
  const meaning = getVocabularyIndex(vocabulary).getMeaning(vocabulary.stemWord(part));
  if (!meaning) {
    return findNamesByDistance(part, 1, vocabulary).map(name => name.key);
  }
  return meaning.type === 'food' && isAllergenicFood(meaning.key) ? [meaning.key] : [];
}

/** Reads the rest of a word that starts or ends with a known one: "whitewine", "mllkpowder". */
function findRemainderKeys(word: string, vocabulary: LabelVocabulary): FoodKey[] {
  const keys: FoodKey[] = [];
  const maxOffset = Math.min(word.length, MAX_JOINED_LENGTH) - MIN_AFFIX_LENGTH;
  for (let offset = MIN_AFFIX_LENGTH; offset <= maxOffset; offset++) {
    const head = word.slice(0, offset);
    const tail = word.slice(offset);
    if (isKnownWord(head, vocabulary)) {
      keys.push(...findPartKeys(tail, vocabulary));
    }
    if (isKnownWord(tail, vocabulary)) {
      keys.push(...findPartKeys(head, vocabulary));
    }
  }
  return keys;
}

/** Short names, and the many names of fish and dishes, resemble some part of most compounds. */
function isLikelyPart({ key, spelling }: AllergenName, part: string): boolean {
  const isDistinct =
    spelling.length > MIN_NAME_LENGTH && (part.length > MIN_NAME_LENGTH || spelling[0] === part[0]);
  return isDistinct && getDefiniteAllergens(key).length <= 1 && !isKindOf(key, 'seafood');
}

/** Reads the one unknown part of a compound: "Vollkornhaterflocken", "Solaöl". */
function findUnknownPartKeys(word: string, vocabulary: LabelVocabulary): FoodKey[] {
  const { compoundRules } = vocabulary;
  if (!compoundRules || word.length > MAX_JOINED_LENGTH) {
    return [];
  }
  const index = getVocabularyIndex(vocabulary);
  const offsets = Array.from({ length: word.length + 1 }, (_, offset) => offset);
  const starts = offsets.filter(start =>
    splitCompoundWord(word.slice(0, start), index, compoundRules)
  );
  const ends = offsets.filter(end => splitCompoundWord(word.slice(end), index, compoundRules));
  const parts = starts
    .flatMap(start => ends.map(end => word.slice(start, end)))
    .filter(part => part.length >= MIN_NAME_LENGTH && part !== word);
  return parts.flatMap(part =>
    findSimilarNames(part, vocabulary)
      .filter(name => isLikelyPart(name, part))
      .map(name => name.key)
  );
}

/** Returns the allergenic foods that one unknown word, with this `spelling` and `stem`, can name. */
export function findMisspelledKeys(
  spelling: string,
  stem: string,
  vocabulary: LabelVocabulary
): FoodKey[] {
  const names = [
    ...findSimilarNames(spelling, vocabulary),
    ...(stem === spelling ? [] : findSimilarNames(stem, vocabulary)),
    ...(spelling.length >= MIN_AFFIX_LENGTH ? findNameByShape(spelling, vocabulary) : []),
    ...MISREAD_STROKES.filter(pair => spelling.includes(pair[0])).flatMap(([recognized, printed]) =>
      findNamesByDistance(spelling.replace(recognized, printed), 1, vocabulary)
    ),
    ...findJoinedNames(spelling, vocabulary),
    ...(vocabulary.compoundRules ? findMisreadParts(spelling, vocabulary) : []),
  ];
  const keys = [
    ...names.map(name => name.key),
    ...findRemainderKeys(spelling, vocabulary),
    ...findUnknownPartKeys(stem, vocabulary),
  ];
  // Text recognition reads the dots of "ü" as those of two letters.
  if (spelling.includes('ii')) {
    keys.push(
      ...findMisspelledKeys(spelling.replaceAll('ii', 'u'), stem.replaceAll('ii', 'u'), vocabulary)
    );
  }
  return [...new Set(keys)];
}
