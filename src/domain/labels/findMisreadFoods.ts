import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { getDefiniteAllergens } from '@/domain/foods/foodContents';
import { isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey } from '@/domain/foods/types';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import {
  containsWithOneEdit,
  findNameByShape,
  findNamesByDistance,
  findSimilarNames,
  getAllergenNameIndex,
  getSpelling,
  type AllergenName,
} from './allergenNameIndex';
import { createUncertainFood, type LabelFood } from './labelFood';
import { hasAnyType, isCommonAllergenFood, type MeaningType } from './labelTerms';
import type { LabelVocabulary } from './vocabulary/labelVocabulary';

interface Context {
  terms: Term[];
  text: string;
  vocabulary: LabelVocabulary;
}

/** The first and last term of each run of two to four terms, relative to a term inside it. */
const WINDOW_OFFSETS = [
  [-1, 0],
  [0, 1],
  [-2, 0],
  [-1, 1],
  [0, 2],
  [-1, 2],
  [0, 3],
] as const;
/** A mark or a number beside a space is real, and is not a misread letter. */
const PUNCTUATION_PATTERN = /[,;:.()[\]*%](?:\s|$)|(?:^|\s)[,;:.()[\]]|\s\d+$|^\d+\s|\d\d/;
/** One word in which a digit or a symbol stands for a letter. */
const BROKEN_WORD_PATTERN = /^\S*[\d!$|/?]\S*$/;
const LETTER_PATTERN = /^[a-z]/;
const MAX_FRAGMENT_LENGTH = 2;
const MIN_AFFIX_LENGTH = 4;
const MAX_JOINED_LENGTH = 48;
const MIN_INEXACT_PART_LENGTH = 5;
/** A run of known words this long does not resemble a name by chance. */
const MIN_DISTINCT_LENGTH = 12;
const MAX_MODIFIER_COUNT = 2;
const PLAIN_WORD_TYPES: MeaningType[] = ['neutral', 'shape', 'form', 'denial'];
const LIST_START_TYPES: MeaningType[] = ['warningPrefix', 'declaration'];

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
  return byLength
    .slice(MAX_FRAGMENT_LENGTH + 1, word.length)
    .flatMap(names => names.filter(({ spelling }) => word.includes(spelling)))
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
function findMisreadParts(word: string, vocabulary: LabelVocabulary): AllergenName[] {
  return getAllergenNameIndex(vocabulary)
    .byLength.slice(MIN_INEXACT_PART_LENGTH, word.length + 1)
    .flatMap(names =>
      names.filter(
        ({ key, spelling }) => isCommonPart(key, spelling) && containsWithOneEdit(word, spelling)
      )
    );
}

function readUnknownWord(term: Term, index: number, context: Context): AllergenName[] {
  const { terms, text, vocabulary } = context;
  const spelling = getSpelling(text.slice(term.start, term.end));
  if (spelling.length <= MAX_FRAGMENT_LENGTH) {
    // Two letters are evidence only as the start of a name or as the noun of an ingredient.
    const isNoun = isPhraseBoundary(terms[skipModifiers(terms, index, 1)]);
    return findNamesByDistance(spelling, 1, vocabulary).filter(
      name => isNoun || (spelling.length > 1 && name.spelling.startsWith(spelling))
    );
  }
  return [
    ...[...new Set([spelling, term.value])].flatMap(word => findSimilarNames(word, vocabulary)),
    ...(spelling.length >= MIN_AFFIX_LENGTH ? findNameByShape(spelling, vocabulary) : []),
    ...findJoinedNames(spelling, vocabulary),
    ...(vocabulary.compoundRules ? findMisreadParts(spelling, vocabulary) : []),
  ];
}

function findWindowNames(
  windowTerms: Term[],
  windowText: string,
  vocabulary: LabelVocabulary
): AllergenName[] {
  const spelling = getSpelling(windowText);
  const stem = windowTerms.map(term => term.value.replaceAll(' ', '')).join('');
  const isBrokenWord = BROKEN_WORD_PATTERN.test(windowText);
  const isFuzzy =
    spelling.length >= MIN_DISTINCT_LENGTH ||
    (spelling.length >= MIN_AFFIX_LENGTH &&
      (isBrokenWord || windowTerms.some(term => hasType(term, 'unknown'))));
  return [
    ...[...new Set([spelling, isBrokenWord ? vocabulary.stemWord(spelling) : stem])].flatMap(
      word =>
        isFuzzy
          ? findSimilarNames(word, vocabulary)
          : (getAllergenNameIndex(vocabulary).bySpelling.get(word) ?? [])
    ),
    ...(isBrokenWord ? findNameByShape(spelling, vocabulary) : []),
    ...(isBrokenWord && vocabulary.compoundRules ? findMisreadParts(spelling, vocabulary) : []),
  ];
}

/** Reads a name that spans several terms: "noi settes", "m!lk", "fruits à coaue". */
function readWindow(windowTerms: Term[], { text, vocabulary }: Context): LabelFood[] {
  const first = windowTerms[0];
  const last = windowTerms[windowTerms.length - 1];
  if (!first || !last || first.end > last.start) {
    return [];
  }
  const span = { start: first.start, end: last.end };
  const windowText = text.slice(span.start, span.end);
  if (PUNCTUATION_PATTERN.test(windowText)) {
    return [];
  }
  return findWindowNames(windowTerms, windowText, vocabulary)
    .filter(({ key }) => !windowTerms.some(term => getFoodKey(term) === key))
    .map(({ key }) => createUncertainFood(key, span, 'nearMiss'));
}

/** Returns true for a term that can be one piece of a misread name. */
function isFragment(term: Term, index: number, { terms }: Context): boolean {
  const nextTerm = terms[index + 1];
  const isBeforeDigit = nextTerm?.start === term.end && hasType(nextTerm, 'number');
  return (
    hasType(term, 'unknown') ||
    (LETTER_PATTERN.test(term.value) &&
      (isBeforeDigit ? nextTerm.value.length : term.value.length) === 1)
  );
}

/** The cache is bounded by the vocabulary, since only known words are looked up. */
const getNeighborLookup = memoize((vocabulary: LabelVocabulary) =>
  memoize((word: string) => findNamesByDistance(getSpelling(word), 1, vocabulary))
);

/** Returns the food that `name` makes with a term beside `index`: "skimmed mill". */
function completePhrase(name: AllergenName, index: number, context: Context): FoodKey | null {
  const { terms, vocabulary } = context;
  for (const offset of [-1, 1]) {
    const otherTerm = terms[index + offset];
    const otherKey = getFoodKey(otherTerm);
    // "Fat milk" is complete as it is, and is not "oat milk".
    if (!otherTerm || (otherKey && getDefiniteAllergens(otherKey).length > 0)) {
      continue;
    }
    const phrase =
      offset < 0 ? `${otherTerm.value} ${name.value}` : `${name.value} ${otherTerm.value}`;
    const meaning = getVocabularyIndex(vocabulary).getMeaning(phrase);
    if (meaning?.type === 'food') {
      return meaning.key;
    }
  }
  return null;
}

/** Returns the index of the first term beyond the modifiers of the word at `index`. */
function skipModifiers(terms: Term[], index: number, direction: 1 | -1): number {
  let distance = 1;
  while (
    distance <= MAX_MODIFIER_COUNT &&
    hasAnyType(
      terms[index + distance * direction],
      direction < 0 ? ['neutral'] : ['form', 'number']
    )
  ) {
    distance++;
  }
  return index + distance * direction;
}

/** Returns true for the noun of a list item that names no food: "salt, dried silk". */
function isNounOfEmptyItem(terms: Term[], index: number): boolean {
  const startIndex = skipModifiers(terms, index, -1);
  const endTerm = terms[skipModifiers(terms, index, 1)];
  const isAfterFood =
    hasAnyType(terms[startIndex], ['comma', 'and']) &&
    hasAnyType(terms[startIndex - 1], ['food', 'form', 'number', 'closeBracket']);
  return (
    !hasType(terms[index], 'form') &&
    (isAfterFood || hasAnyType(terms[startIndex], LIST_START_TYPES)) &&
    (!endTerm || hasType(endTerm, 'and') || !LETTER_PATTERN.test(endTerm.value))
  );
}

/** Reads a known word in a position where only an allergen makes sense. */
function readMisplacedWord({ start, end }: Term, index: number, context: Context): FoodKey[] {
  const { terms, text, vocabulary } = context;
  const names = getNeighborLookup(vocabulary)(text.slice(start, end).toLowerCase());
  return names.flatMap(name => {
    // Many plain foods are one edit from the name of some fish: French "pulpe" and "poulpe".
    const canStandAlone = isCommonAllergenFood(name.key) && !isKindOf(name.key, 'seafood');
    const isNoun = canStandAlone && isNounOfEmptyItem(terms, index);
    return completePhrase(name, index, context) ?? (isNoun ? name.key : []);
  });
}

function findWordKeys(term: Term, index: number, context: Context): FoodKey[] {
  if (term.meaning.type === 'unknown') {
    return readUnknownWord(term, index, context).map(name => name.key);
  }
  const { terms } = context;
  const isWholeWord =
    terms[index - 1]?.start !== term.start && terms[index + 1]?.start !== term.start;
  const isPlainWord = hasAnyType(term, PLAIN_WORD_TYPES) && term.value.length > 1;
  return isWholeWord && isPlainWord && !term.tokens ? readMisplacedWord(term, index, context) : [];
}

/** Returns the allergenic foods that `terms` may have named before a recognition or typing error. */
export function findMisreadFoods(
  terms: Term[],
  text: string,
  vocabulary: LabelVocabulary
): LabelFood[] {
  const context = { terms, text, vocabulary };
  const foods: LabelFood[] = [];
  terms.forEach((term, index) => {
    for (const key of findWordKeys(term, index, context)) {
      foods.push(createUncertainFood(key, term, 'nearMiss'));
    }
    if (!isFragment(term, index, context)) {
      return;
    }
    for (const [startOffset, endOffset] of WINDOW_OFFSETS) {
      const windowTerms = terms.slice(Math.max(index + startOffset, 0), index + endOffset + 1);
      foods.push(...readWindow(windowTerms, context));
    }
  });
  return foods;
}
