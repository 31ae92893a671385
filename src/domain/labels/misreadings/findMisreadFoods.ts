import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey } from '@/domain/foods/types';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import {
  findNameByShape,
  findNameBySpelling,
  findNamesByDistance,
  findSimilarNames,
  getSpelling,
  type AllergenName,
} from './allergenNameIndex';
import { findMisreadParts, findMisspelledKeys } from './findMisspelledKeys';
import { createUncertainFood, type LabelFood } from '../labelFood';
import {
  hasAnyType,
  hasNearbyFood,
  isAllergenicFood,
  isCommonAllergenFood,
  type MeaningType,
} from '../labelTerms';
import type { LabelVocabulary } from '../vocabulary/labelVocabulary';

interface Context {
  terms: Term[];
  text: string;
  vocabulary: LabelVocabulary;
}

/** The first and last term of each run of two to four terms, relative to a term inside it. */
const WINDOW_OFFSETS = [
  { startOffset: -1, endOffset: 0 },
  { startOffset: 0, endOffset: 1 },
  { startOffset: -2, endOffset: 0 },
  { startOffset: -1, endOffset: 1 },
  { startOffset: 0, endOffset: 2 },
  { startOffset: -1, endOffset: 2 },
  { startOffset: 0, endOffset: 3 },
];
const MAX_WINDOW_OFFSET = 3;
/** A mark or a number beside a space is not a misread letter. */
const PUNCTUATION_PATTERN = /[,;:.()[\]*%](?:\s|$)|(?:^|\s)[,;:.()[\]]|\s\d+$|^\d+\s|\d\d/;
/** One word in which a digit or a symbol stands for a letter. */
const BROKEN_WORD_PATTERN = /^\S*[\d!$|/?]\S*$/;
const LETTER_PATTERN = /^[a-z]/;
const MAX_FRAGMENT_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
/** A run of known words this long does not resemble a name by chance. */
const MIN_DISTINCT_LENGTH = 12;
const MAX_MODIFIER_COUNT = 2;
/** The distance between the foods of "corn powder*, dried milk". */
const MAX_ITEM_DISTANCE = 5;
const PLAIN_WORD_TYPES: MeaningType[] = ['neutral', 'shape', 'form', 'denial'];
const ITEM_CONTENT_TYPES: MeaningType[] = ['food', 'form', 'unknown', 'number', 'negation'];
const LIST_START_TYPES: MeaningType[] = ['warningPrefix', 'declaration'];
const PUNCTUATION_VALUES = new Set(',;:.()[]');

function readUnknownWord(term: Term, index: number, context: Context): FoodKey[] {
  const { terms, text, vocabulary } = context;
  const spelling = getSpelling(text.slice(term.start, term.end));
  if (spelling.length > MAX_FRAGMENT_LENGTH) {
    return findMisspelledKeys(spelling, term.value, vocabulary);
  }
  // Two letters are evidence only as the start of a name or as the noun of an ingredient.
  const isNoun =
    isPhraseBoundary(terms[skipModifiers(terms, index, 1)]) ||
    hasType(terms[index - 1], 'sourceConnector') ||
    (spelling.length > 1 &&
      hasType(terms[index - 1], 'comma') &&
      hasType(terms[index + 1], 'neutral'));
  return findNamesByDistance(spelling, 1, vocabulary)
    .filter(name => isNoun || (spelling.length > 1 && name.spelling.startsWith(spelling)))
    .map(name => name.key);
}

function findWindowNames(
  windowTerms: Term[],
  windowText: string,
  vocabulary: LabelVocabulary
): AllergenName[] {
  const spelling = getSpelling(windowText);
  const isBrokenWord = BROKEN_WORD_PATTERN.test(windowText);
  const stem = isBrokenWord
    ? vocabulary.stemWord(spelling)
    : windowTerms.reduce((letters, term) => letters + term.value, '').replaceAll(' ', '');
  const isFuzzy =
    spelling.length >= MIN_DISTINCT_LENGTH ||
    (spelling.length >= MIN_FUZZY_LENGTH &&
      (isBrokenWord || windowTerms.some(term => hasType(term, 'unknown'))));
  const findNames = isFuzzy ? findSimilarNames : findNameBySpelling;
  const names = findNames(spelling, vocabulary);
  if (stem.length !== spelling.length) {
    names.push(...findNames(stem, vocabulary));
  }
  if (isBrokenWord) {
    names.push(...findNameByShape(spelling, vocabulary));
  }
  const isOneWord = isBrokenWord || windowTerms.every(term => hasType(term, 'unknown'));
  if (isOneWord && vocabulary.compoundRules) {
    names.push(...findMisreadParts(spelling, vocabulary));
  }
  return names;
}

/** Reads a name that spans several terms: "noi settes", "m!lk", "fruits à coaue". */
function readWindow(
  firstIndex: number,
  lastIndex: number,
  { terms, text, vocabulary }: Context
): LabelFood[] {
  const first = terms[firstIndex];
  const last = terms[lastIndex];
  if (!first || !last || first.end > last.start) {
    return [];
  }
  const span = { start: first.start, end: last.end };
  const windowText = text.slice(span.start, span.end);
  if (PUNCTUATION_PATTERN.test(windowText)) {
    return [];
  }
  const windowTerms = terms.slice(firstIndex, lastIndex + 1);
  return findWindowNames(windowTerms, windowText, vocabulary)
    .filter(({ key }) => !windowTerms.some(term => getFoodKey(term) === key))
    .map(({ key }) => createUncertainFood(key, span, 'nearMiss'));
}

/** Returns true for a term that makes `PUNCTUATION_PATTERN` match every window that has it. */
function isWindowBoundary({ value, meaning, start, end }: Term, text: string): boolean {
  return meaning.type === 'number'
    ? /\d\d/.test(value)
    : PUNCTUATION_VALUES.has(value) && (text[end] === ' ' || text[start - 1] === ' ');
}

/** Returns how many terms on one side of `index` can be in a window with it. */
function countAdjacentTerms({ terms, text }: Context, index: number, direction: 1 | -1): number {
  let termCount = 0;
  for (; termCount < MAX_WINDOW_OFFSET; termCount++) {
    const termIndex = index + (termCount + 1) * direction;
    const term = terms[termIndex];
    if (!term || isWindowBoundary(term, text)) {
      break;
    }
  }
  return termCount;
}

/** Returns true for a term that can be one piece of a misread name. */
function isFragment(term: Term, index: number, { terms }: Context): boolean {
  if (term.meaning.type === 'unknown') {
    return true;
  }
  const nextTerm = terms[index + 1];
  const isBeforeDigit = nextTerm?.start === term.end && nextTerm.meaning.type === 'number';
  return (isBeforeDigit ? nextTerm : term).value.length === 1 && LETTER_PATTERN.test(term.value);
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
    // "Fat milk" is complete as it is, and is not "oat milk". Flour usually follows its source.
    const isComplete = otherKey !== 'flour' && isAllergenicFood(otherKey);
    if (!otherTerm || isComplete) {
      continue;
    }
    const phrase =
      offset < 0 ? `${otherTerm.value} ${name.value}` : `${name.value} ${otherTerm.value}`;
    const key = getVocabularyIndex(vocabulary).getFoodKey(phrase);
    if (key) {
      return key;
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
  const startTerm = terms[skipModifiers(terms, index, -1)];
  const endTerm = terms[skipModifiers(terms, index, 1)];
  // Two letters in brackets are usually an origin: "(UE)".
  const isAbbreviation =
    hasType(startTerm, 'openBracket') && terms[index]?.value.length === MAX_FRAGMENT_LENGTH;
  const isLastWord = !endTerm || hasType(endTerm, 'and') || !LETTER_PATTERN.test(endTerm.value);
  return (
    isLastWord &&
    !isAbbreviation &&
    !hasAnyType(terms[index], ['food', 'form']) &&
    !hasAnyType(startTerm, ITEM_CONTENT_TYPES) &&
    (hasAnyType(startTerm, LIST_START_TYPES) ||
      hasNearbyFood(terms, index, -1, MAX_ITEM_DISTANCE) ||
      hasNearbyFood(terms, index, 1, MAX_ITEM_DISTANCE))
  );
}

/** Reads a known word in a position where only an allergen makes sense. */
function readMisplacedWord(
  { start, end, value, meaning }: Term,
  index: number,
  context: Context
): FoodKey[] {
  const { terms, text, vocabulary } = context;
  const names = getNeighborLookup(vocabulary)(text.slice(start, end).toLowerCase());
  // An allergen's own name is not a misreading of another.
  if (
    names.length === 0 ||
    (meaning.type === 'food' && findNameBySpelling(value, vocabulary).length > 0)
  ) {
    return [];
  }
  return names.flatMap(name => {
    // Many non-allergenic foods are one edit from the name of some fish: French "pulpe" and "poulpe".
    const canBeNoun =
      !isKindOf(name.key, 'seafood') &&
      (isCommonAllergenFood(name.key) ||
        name.key === 'flour' ||
        hasType(terms[index - 1], 'neutral'));
    const isNoun = canBeNoun && isNounOfEmptyItem(terms, index);
    return completePhrase(name, index, context) ?? (isNoun ? name.key : []);
  });
}

function findWordKeys(term: Term, index: number, context: Context): FoodKey[] {
  if (term.meaning.type === 'unknown') {
    return readUnknownWord(term, index, context);
  }
  const { terms } = context;
  const { meaning } = term;
  // A known food is checked only when it is a modifier: "soda flour".
  const isPlainWord =
    meaning.type === 'food'
      ? !isPhraseBoundary(terms[index + 1])
      : PLAIN_WORD_TYPES.includes(meaning.type);
  if (!isPlainWord || term.tokens || term.value.length === 1) {
    return [];
  }
  const isWholeWord =
    terms[index - 1]?.start !== term.start && terms[index + 1]?.start !== term.start;
  return isWholeWord ? readMisplacedWord(term, index, context) : [];
}

/** Returns the allergenic foods that `terms` may have named before a recognition or typing error. */
export function findMisreadFoods(
  terms: Term[],
  text: string,
  vocabulary: LabelVocabulary
): LabelFood[] {
  const context = { terms, text, vocabulary };
  const foods: LabelFood[] = [];
  let lastFragmentIndex = -1;
  terms.forEach((term, index) => {
    if (PUNCTUATION_VALUES.has(term.value)) {
      return;
    }
    const keys = findWordKeys(term, index, context);
    if (keys.length > 0) {
      foods.push(...keys.map(key => createUncertainFood(key, term, 'nearMiss')));
    }
    if (!isFragment(term, index, context)) {
      return;
    }
    const minOffset = -countAdjacentTerms(context, index, -1);
    const maxOffset = countAdjacentTerms(context, index, 1);
    for (const { startOffset, endOffset } of WINDOW_OFFSETS) {
      // Every window that starts at the last fragment has been read.
      if (
        startOffset >= minOffset &&
        endOffset <= maxOffset &&
        index + startOffset !== lastFragmentIndex
      ) {
        foods.push(...readWindow(index + startOffset, index + endOffset, context));
      }
    }
    lastFragmentIndex = index;
  });
  return foods;
}
