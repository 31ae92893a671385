import { DRINKS } from '../catalog/drinks';
import { HERBS_AND_SPICES } from '../catalog/herbsAndSpices';
import { getFoodKey, hasType, isPhraseBoundary, type Term } from '../findTerms';
import { getSourceKeys, isBaseFood, isKindOf, isKindOfAny } from '../foodGraph';
import { memoize } from '../memoize';
import type { FoodKey, TextSpan } from '../types';
import { isCue, isPlural, type Cue, type Vocabulary } from '../vocabulary/vocabulary';

interface Context {
  terms: Term[];
  text: string;
  vocabulary: Vocabulary;
}

/** Their recipes differ by cuisine more than their `mayContain` lists cover: "Thai dressing". */
const REGIONAL_KEYS: readonly FoodKey[] = ['dressing', 'salad', 'soup', 'stew', 'noodles'];
/** A style before one of these names a side dish more often than a variety: "Korean cauliflower". */
const SIDE_DISH_KEYS: readonly FoodKey[] = [
  'cauliflower',
  'broccoli',
  'brusselsSprouts',
  'cabbage',
  'potato',
  'aubergine',
  'mushroom',
  'carrot',
  'greenBean',
  'spinach',
  'okra',
  'corn',
  'chickpea',
  'lentil',
];
/** Plain meat and fish are sold in these: "tuna in oil". */
const PACKING_KEYS: readonly FoodKey[] = ['oil', 'water', 'salt', 'vinegar', 'tomatoSauce'];
/** Meat names their varieties: "beef tomato". */
const VARIETY_KEYS: readonly FoodKey[] = ['vegetable', 'egg', 'milk', 'gelatine', 'spice'];
/** The length of "red" in "braised red snapper". */
const MAX_MODIFIER_COUNT = 1;
const DISH_CUES: readonly Cue[] = [
  'dishAdjective',
  'coating',
  'dishNoun',
  'singularDishNoun',
  'pluralDishNoun',
  'dishConnector',
];

const getDishWords = memoize(
  ({ cueWords }: Vocabulary) =>
    new Set<string | undefined>(DISH_CUES.flatMap(cue => cueWords[cue] ?? []))
);

function isMainProtein(key: FoodKey | null): boolean {
  return key !== null && (isKindOf(key, 'meat') || isKindOf(key, 'seafood') || key === 'tofu');
}

/** Returns the adjective of "sticky ribs" or "fried green tomatoes", whose food is at `index`. */
function findDishAdjective(
  key: FoodKey,
  index: number,
  { terms, vocabulary }: Context
): Term | undefined {
  for (let distance = 1; distance <= MAX_MODIFIER_COUNT + 1; distance++) {
    const term = terms[index - distance];
    if (!hasType(term, 'neutral')) {
      break;
    }
    if (
      (isCue(term, 'dishAdjective', vocabulary) &&
        (isMainProtein(key) || REGIONAL_KEYS.includes(key) || SIDE_DISH_KEYS.includes(key))) ||
      (isCue(term, 'coating', vocabulary) &&
        (isMainProtein(key) || isKindOf(key, 'vegetable') || isKindOf(key, 'fruit')))
    ) {
      return term;
    }
  }
  return undefined;
}

/** Returns true for "garlic prawns" and "beef olives", but not "tuna steak" or "beef tomato". */
function isDishPair(firstKey: FoodKey, secondKey: FoodKey): boolean {
  // Words for unspecified meat also name parts of plants: "celery ribs", "walnut meats".
  if (secondKey === 'meat') {
    return false;
  }
  if (isMainProtein(secondKey)) {
    const sourceKeys = getSourceKeys(firstKey);
    return (
      !sourceKeys.some(isMainProtein) &&
      (isBaseFood(firstKey) || firstKey in HERBS_AND_SPICES || firstKey in DRINKS)
    );
  }
  return (
    isMainProtein(firstKey) &&
    (isBaseFood(secondKey) || secondKey in DRINKS) &&
    !isKindOfAny(secondKey, VARIETY_KEYS)
  );
}

/** Returns the second food of "steak and kidney", "beef in ale" or "1 carton leek and potato". */
function findConnectedFood(
  term: Term,
  key: FoodKey,
  index: number,
  { terms, text, vocabulary }: Context
): Term | undefined {
  const otherTerm = terms[index + 2];
  const otherKey = getFoodKey(otherTerm);
  const isPair =
    isCue(terms[index + 1], 'dishConnector', vocabulary) && isPhraseBoundary(terms[index + 3]);
  if (!isPair || !otherTerm || !otherKey || terms.find(getFoodKey) !== term) {
    return undefined;
  }
  const hasCue = (cue: Cue): boolean => terms.some(word => isCue(word, cue, vocabulary));
  const isConjunction = hasType(terms[index + 1], 'and');
  const isPacked = !isConjunction && isKindOfAny(otherKey, PACKING_KEYS);
  if (
    isPacked ||
    hasCue('rawState') ||
    [key, otherKey].every(foodKey => isKindOf(foodKey, 'seafood'))
  ) {
    return undefined;
  }
  // The name of a flavour is singular, unlike "1 bag peas and carrots".
  const isFlavour =
    isConjunction &&
    hasCue('container') &&
    ![term, otherTerm].some(food => isPlural(food, text, vocabulary));
  return isMainProtein(key) || isFlavour ? otherTerm : undefined;
}

/** Returns true for the last word of "lemon pots" and "apricot slice", which follows `key`. */
function isDishNoun(index: number, key: FoodKey, { terms, text, vocabulary }: Context): boolean {
  const noun = terms[index];
  if (!noun || !isPhraseBoundary(terms[index + 1])) {
    return false;
  }
  if (isCue(noun, 'dishNoun', vocabulary)) {
    return (isBaseFood(key) || key in DRINKS) && !isKindOf(key, 'lettuce');
  }
  if (!isCue(noun, 'singularDishNoun', vocabulary) || !isBaseFood(key)) {
    return false;
  }
  // One slice of citrus fruit is a usual garnish.
  const isGarnish =
    isKindOf(key, 'citrus') && !terms.some(term => isCue(term, 'portion', vocabulary));
  return !isGarnish && !isPlural(noun, text, vocabulary);
}

/** Returns true for "coconut creams", which are biscuits. */
function isPluralDishName(term: Term, text: string, vocabulary: Vocabulary): boolean {
  return (
    isCue(term.tokens?.at(-1) ?? term, 'pluralDishNoun', vocabulary) &&
    isPlural(term, text, vocabulary)
  );
}

function findDishSpan(term: Term, key: FoodKey, index: number, context: Context): TextSpan | null {
  const { terms, text, vocabulary } = context;
  if (isPluralDishName(term, text, vocabulary)) {
    return { start: term.start, end: term.end };
  }
  const connectedFood = findConnectedFood(term, key, index, context);
  if (connectedFood) {
    return { start: term.start, end: connectedFood.end };
  }
  const nextTerm = terms[index + 1];
  const nextKey = getFoodKey(nextTerm);
  if (nextTerm && !isPhraseBoundary(nextTerm) && !hasType(terms[index + 2], 'food')) {
    if ((nextKey && isDishPair(key, nextKey)) || isDishNoun(index + 1, key, context)) {
      return { start: term.start, end: nextTerm.end };
    }
  }
  if (nextKey && !REGIONAL_KEYS.includes(nextKey)) {
    return null;
  }
  const adjective = findDishAdjective(key, index, context);
  return adjective ? { start: adjective.start, end: term.end } : null;
}

/**
 * Returns the span of known words that have the form of a dish's name. The catalog has no entry for
 * that dish, so its other ingredients are unknown.
 */
export function findDishName(terms: Term[], text: string, vocabulary: Vocabulary): TextSpan | null {
  const context = { terms, text, vocabulary };
  const dishWords = getDishWords(vocabulary);
  let span: TextSpan | null = null;
  terms.forEach((term, index) => {
    if (term.meaning.type !== 'food') {
      return;
    }
    const nextTerm = terms[index + 1];
    // Most foods have neither a cue nor another food beside them.
    const canBeDish =
      nextTerm?.meaning.type === 'food' ||
      [terms[index - 2], terms[index - 1], term.tokens?.at(-1) ?? term, nextTerm].some(word =>
        dishWords.has(word?.value)
      );
    if (canBeDish) {
      span ??= findDishSpan(term, term.meaning.key, index, context);
    }
  });
  return span;
}
