import { distance } from 'fastest-levenshtein';

import { filterByLetterMask, getLetterMask } from '@/domain/foods/matcher/letterMask';
import { memoize } from '@/domain/foods/memoize';
import { normalizeText, splitWords } from '@/domain/foods/tokenizeText';
import type { FoodKey } from '@/domain/foods/types';
import { getPhraseValues, getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import { isAllergenicFood, isCommonAllergenFood } from '../labelTerms';
import type { LabelVocabulary } from '../vocabulary/labelVocabulary';

export interface AllergenName {
  /** The name as it is written or as it is stemmed, without spaces. */
  spelling: string;
  /** The name's key in the vocabulary index. */
  value: string;
  key: FoodKey;
  letterMask: number;
}

interface AllergenNameIndex {
  bySpelling: Map<string, AllergenName>;
  byShape: Map<string, AllergenName>;
  /** Indexed by the length of `spelling`. */
  byLength: AllergenName[][];
  /** The stem of each word of each name. */
  stems: Set<string>;
}

const WORD_GAP_PATTERN = /[\s'.-]/g;
const SHORT_NAME_KEYS: readonly FoodKey[] = ['egg', 'soy', 'wheat', 'rye', 'oats', 'nuts'];
const MIN_NAME_LENGTH = 4;
/** From this length, a second edit is allowed when it only replaces a letter with a similar one. */
const MIN_LENGTH_FOR_SIMILAR_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** Letters and pairs that text recognition confuses. The first of each group stands for the rest. */
const SIMILAR_LETTERS = [
  'm rn nn rr',
  'd cl',
  'w vv',
  'o a c e 0 3 4',
  'l f i j t 1 7 ! | /',
  'u n v y',
  'b h k 6',
  's z 5 8 $',
  'g q 9',
];
const SHAPES = new Map(
  SIMILAR_LETTERS.flatMap(group => group.split(' ').map(letter => [letter, group.charAt(0)]))
);
const SHAPE_PATTERN = /rn|nn|rr|cl|vv|./g;

export function getSpelling(text: string): string {
  return normalizeText(text).value.replace(WORD_GAP_PATTERN, '');
}

/** Returns one string for words that look alike in print: "peanut" and "pcanul". */
function getShape(spelling: string): string {
  return (spelling.match(SHAPE_PATTERN) ?? []).map(letter => SHAPES.get(letter) ?? letter).join('');
}

/** Many words are one edit from a short name, so only those of the main allergens are indexed. */
function isDistinctName({ length }: string, key: FoodKey): boolean {
  if (length === MIN_NAME_LENGTH) {
    return isCommonAllergenFood(key) || key === 'cream';
  }
  return length > MIN_NAME_LENGTH || SHORT_NAME_KEYS.includes(key);
}

/** A marker word is frequent on labels, so that even a short one is worth comparing: "Käse". */
function isMarkerWord(phrase: string, { markerWords }: LabelVocabulary): boolean {
  return phrase.length === MIN_NAME_LENGTH && splitWords(markerWords).includes(phrase);
}

function addName(index: AllergenNameIndex, phrase: string, vocabulary: LabelVocabulary): void {
  const stems = getPhraseValues(phrase, vocabulary);
  const value = stems.join(' ');
  const key = getVocabularyIndex(vocabulary).getFoodKey(value);
  if (!key || !isAllergenicFood(key)) {
    return;
  }
  for (const spelling of new Set([getSpelling(phrase), stems.join('')])) {
    // An additive code is one edit from the codes of other additives.
    if (
      /\d/.test(spelling) ||
      !(isDistinctName(spelling, key) || isMarkerWord(phrase, vocabulary))
    ) {
      continue;
    }
    const name = { spelling, value, key, letterMask: getLetterMask(spelling) };
    index.bySpelling.set(spelling, name);
    index.byShape.set(getShape(spelling), name);
    (index.byLength[spelling.length] ??= []).push(name);
    stems.forEach(stem => index.stems.add(stem));
  }
}

/** The index is complete when `pendingPhrases` is empty. */
const getIndexState = memoize((vocabulary: LabelVocabulary) => {
  const index: AllergenNameIndex = {
    bySpelling: new Map(),
    byShape: new Map(),
    byLength: [],
    stems: new Set(),
  };
  return { index, pendingPhrases: vocabulary.getFoodNames() };
});

function addPendingNames(vocabulary: LabelVocabulary, maxCount: number): AllergenNameIndex {
  const { index, pendingPhrases } = getIndexState(vocabulary);
  if (pendingPhrases.length > 0) {
    pendingPhrases.splice(0, maxCount).forEach(phrase => addName(index, phrase, vocabulary));
  }
  return index;
}

export function* prepareAllergenNameIndex(vocabulary: LabelVocabulary): Generator<void> {
  while (getIndexState(vocabulary).pendingPhrases.length > 0) {
    addPendingNames(vocabulary, 1);
    yield;
  }
}

export function getAllergenNameIndex(vocabulary: LabelVocabulary): AllergenNameIndex {
  return addPendingNames(vocabulary, Infinity);
}

/** Returns the names within `maxEditCount` edits of `spelling`. */
export function findNamesByDistance(
  spelling: string,
  maxEditCount: 1 | 2,
  vocabulary: LabelVocabulary
): AllergenName[] {
  const letterMask = getLetterMask(spelling);
  // The only second edit of a short word is a transposition, which keeps its letters.
  const maskEditCount = spelling.length < MIN_LENGTH_FOR_SIMILAR_EDIT ? 1 : maxEditCount;
  const { byLength } = getAllergenNameIndex(vocabulary);
  const names: AllergenName[] = [];
  for (let offset = -maskEditCount; offset <= maskEditCount; offset++) {
    const bucket = byLength[spelling.length + offset];
    const candidates = bucket && filterByLetterMask(bucket, letterMask, maskEditCount, offset);
    if (candidates?.length) {
      names.push(...candidates);
    }
  }
  return names.filter(name => distance(spelling, name.spelling) <= maxEditCount);
}

export function findNameBySpelling(spelling: string, vocabulary: LabelVocabulary): AllergenName[] {
  const name = getAllergenNameIndex(vocabulary).bySpelling.get(spelling);
  return name ? [name] : [];
}

export function findNameByShape(spelling: string, vocabulary: LabelVocabulary): AllergenName[] {
  const name = getAllergenNameIndex(vocabulary).byShape.get(getShape(spelling));
  return name ? [name] : [];
}

function isTransposition(first: string, second: string): boolean {
  const index = [...first].findIndex((letter, offset) => letter !== second[offset]);
  return (
    second === first.slice(0, index) + first[index + 1] + first[index] + first.slice(index + 2)
  );
}

/** Returns true when the one or two edits between `spelling` and `name` are a likely error. */
function isLikelyError(spelling: string, name: string): boolean {
  const length = Math.min(spelling.length, name.length);
  return (
    length >= MIN_LENGTH_FOR_TWO_EDITS ||
    distance(spelling, name) <= 1 ||
    isTransposition(spelling, name) ||
    (length >= MIN_LENGTH_FOR_SIMILAR_EDIT && distance(getShape(spelling), getShape(name)) <= 1)
  );
}

/** Returns the names that text recognition or a typist can have turned into `spelling`. */
export function findSimilarNames(spelling: string, vocabulary: LabelVocabulary): AllergenName[] {
  return findNamesByDistance(spelling, 2, vocabulary).filter(name =>
    isLikelyError(spelling, name.spelling)
  );
}

/** Returns true when `word` contains `name` with one edit, which leaves one half of it intact. */
export function containsWithOneEdit(word: string, name: string): boolean {
  const halfLength = name.length >> 1;
  const headOffset = word.indexOf(name.slice(0, halfLength));
  const tailOffset = word.indexOf(name.slice(halfLength));
  const tailEnd = tailOffset + name.length - halfLength;
  return (
    (headOffset >= 0 || tailOffset >= 0) &&
    [name.length - 1, name.length, name.length + 1].some(
      length =>
        (headOffset >= 0 && distance(word.slice(headOffset, headOffset + length), name) <= 1) ||
        (tailOffset >= 0 && distance(word.slice(Math.max(tailEnd - length, 0), tailEnd), name) <= 1)
    )
  );
}
