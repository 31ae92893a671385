import { SAUCES } from '../catalog/sauces';
import { getFoodKey, hasType, type Term } from '../findTerms';
import { isBaseFood, isKindOf, isKindOfAny } from '../foodGraph';
import type { Phrase } from '../splitPhrases';
import type { FoodKey, FoodMatch, TextSpan } from '../types';
import { isCue, type Vocabulary } from '../vocabulary/vocabulary';

interface Context {
  text: string;
  vocabulary: Vocabulary;
  /** The food that an unknown word resembles, by the word's offset. */
  nearMissKeys: ReadonlyMap<number, FoodKey>;
  /** The last food of the earlier phrases. */
  precedingFood?: Term;
  /** The first food of the current phrase. */
  firstFood?: Term;
  previousPhrase?: Phrase;
}

/** Foods whose allergens are the same for every brand, and which name no flavour of a product. */
const STAPLE_KEYS: readonly FoodKey[] = [
  'salt',
  'sugar',
  'sweetener',
  'mapleSyrup',
  'yeast',
  'gelatine',
  'foodColouring',
  'oliveOil',
  'plainFlour',
  'breadFlour',
  'cakeFlour',
  'selfRaisingFlour',
  'wholemealFlour',
  'wine',
  'hops',
  'apple',
  'pear',
  'blackPepper',
  'lettuce',
  'squash',
  'beetroot',
  'cheddar',
  'parmesan',
  'mozzarella',
  'blueCheese',
  'feta',
  'ricotta',
  'cottageCheese',
  'sourCream',
  'condensedMilk',
  'evaporatedMilk',
  'coconutMilk',
  'peanutButter',
  'tahini',
  'soySauce',
  'fishSauce',
  'dijonMustard',
  'ketchup',
];
/** A brand of one of these is often a different food, with allergens of its own. */
const OPEN_ENDED_KEYS: readonly FoodKey[] = [
  'biscuits',
  'crackers',
  'cake',
  'pastry',
  'candy',
  'chocolateBar',
  'chocolateSpread',
  'iceCream',
  'breakfastCereal',
  'granola',
  'crisps',
  'liqueur',
  'proteinPowder',
  'dressing',
  'oil',
  'milk',
  'flour',
];
/** Sold in many shapes, so that a shape does not name another product: "pasta twists". */
const SHAPED_FOOD_KEYS: readonly FoodKey[] = ['pasta', 'noodles', 'puffPastry', 'breakfastCereal'];
const PROPER_NAME_PATTERN = /^[A-Z].*[a-z]/;
/** Up to three capitalized words that end in a possessive or a trademark sign. */
const BRAND_PATTERN = /(?:[A-Z][\w'’.-]{0,20} ){0,2}[A-Z][\w'’-]{0,20}(?:['’]s\b|[®™])/y;

function isStaple(key: FoodKey | null): boolean {
  return key !== null && isKindOfAny(key, STAPLE_KEYS);
}

/** The `mayContain` list of such a food already covers the differences between its brands. */
function isSpecificFood(key: FoodKey | null): boolean {
  return key !== null && !OPEN_ENDED_KEYS.includes(key);
}

/** Returns true for the names in "Zorba apples", "Zorba's ham" and "ham (I use Zorba or Quorba)". */
function isBrandOrVariety(term: Term, phrase: Phrase, context: Context): boolean {
  const { text, vocabulary, previousPhrase, precedingFood, firstFood: food } = context;
  const isProperName = PROPER_NAME_PATTERN.test(text.slice(term.start, term.end));
  if (!food) {
    const phrases =
      phrase.delimiterType === 'or' && previousPhrase ? [previousPhrase, phrase] : [phrase];
    const isExample = phrases
      .flatMap(({ delimiter, terms }) => [delimiter, ...terms.slice(0, 2)])
      .some(cueTerm => isCue(cueTerm, 'example', vocabulary));
    return isProperName && isExample && isSpecificFood(getFoodKey(precedingFood));
  }
  const key = food.start > term.start ? getFoodKey(food) : null;
  // A name before a base food can make a dish or a product of it: "Hunter's chicken".
  const isProduct = key !== null && isSpecificFood(key) && !isBaseFood(key);
  BRAND_PATTERN.lastIndex = term.start;
  return (isProperName && isStaple(key)) || (isProduct && BRAND_PATTERN.test(text));
}

/** Returns true for a misspelling that only repeats the food beside it: "Kalmatta olives". */
function repeatsAdjacentFood(key: FoodKey, index: number, { terms }: Phrase): boolean {
  return [terms[index - 1], terms[index + 1]]
    .map(getFoodKey)
    .some(otherKey => otherKey !== null && isKindOf(otherKey, key));
}

/** Returns true for the last word of "hoisin glaze" and "taco seasoning mix". */
function followsNamedProduct(index: number, { terms }: Phrase): boolean {
  const key = getFoodKey(terms[index - 1]);
  return (
    key !== null && (isKindOf(key, 'seasoning') || (key in SAUCES && !isKindOf(key, 'vinegar')))
  );
}

/** Returns true for "for the dipping sauce" after a food, which names no further ingredient. */
function isPurpose(
  { delimiter, hasFood }: Phrase,
  { vocabulary, precedingFood }: Context
): boolean {
  return !hasFood && precedingFood !== undefined && isCue(delimiter, 'purpose', vocabulary);
}

function isRecognizedTerm(term: Term, index: number, phrase: Phrase, context: Context): boolean {
  switch (term.meaning.type) {
    case 'unknown': {
      const key = context.nearMissKeys.get(term.start);
      return key
        ? repeatsAdjacentFood(key, index, phrase)
        : isBrandOrVariety(term, phrase, context);
    }
    case 'product': {
      const isListHeading = phrase.terms.length === 1 && context.text[term.end] === ':';
      return isListHeading || followsNamedProduct(index, phrase) || isPurpose(phrase, context);
    }
    case 'form': {
      // "Vanilla extract or paste" and "flour (11% protein)" still describe the preceding food.
      const isBackReference =
        index === 0
          ? phrase.delimiterType === 'or'
          : context.text[phrase.terms[index - 1]?.end ?? 0] === '%';
      return (
        phrase.hasFood || (isBackReference && !!context.precedingFood) || isPurpose(phrase, context)
      );
    }
    case 'shape': {
      const key = getFoodKey(phrase.terms[index - 1]);
      return !key || isKindOfAny(key, SHAPED_FOOD_KEYS);
    }
    default:
      return true;
  }
}

function findPhraseSpans(phrase: Phrase, context: Context): TextSpan[] {
  const spans: TextSpan[] = [];
  let currentSpan: TextSpan | null = null;
  phrase.terms.forEach((term, index) => {
    if (isRecognizedTerm(term, index, phrase, context)) {
      currentSpan = null;
    } else if (currentSpan) {
      currentSpan.end = term.end;
    } else {
      currentSpan = { start: term.start, end: term.end };
      spans.push(currentSpan);
    }
  });
  return spans;
}

/** Returns one span for each run of unrecognized terms in `phrases`. */
export function findUnrecognizedSpans(
  phrases: Phrase[],
  matches: FoodMatch[],
  text: string,
  vocabulary: Vocabulary
): TextSpan[] {
  if (phrases.every(phrase => phrase.isPlain)) {
    return [];
  }
  const nearMisses = matches.filter(match => match.certainty === 'nearMiss');
  const nearMissKeys = new Map(nearMisses.map(match => [match.span.start, match.key]));
  const context: Context = { text, vocabulary, nearMissKeys };
  const spans: TextSpan[] = [];
  let lastFoodPhrase: Phrase | undefined;
  phrases.forEach((phrase, phraseIndex) => {
    if (!phrase.isPlain) {
      context.firstFood = phrase.terms.find(getFoodKey);
      context.precedingFood = lastFoodPhrase?.terms.findLast(getFoodKey);
      context.previousPhrase = phrases[phraseIndex - 1];
      findPhraseSpans(phrase, context).forEach(span => spans.push(span));
    }
    if (phrase.hasFood) {
      lastFoodPhrase = phrase;
    }
  });
  return spans;
}

/**
 * Returns the span of an ingredient that is named only by neutral words: "1 cup Half Baked", or the
 * start of "2 whites, whisked with sugar".
 */
export function findUnnamedIngredient(
  terms: Term[],
  [firstMatch]: FoodMatch[],
  text: string,
  vocabulary: Vocabulary
): TextSpan | null {
  const subject = firstMatch?.span ?? terms.find(term => isCue(term, 'equipment', vocabulary));
  if (!subject) {
    return terms.some(term => !hasType(term, 'delimiter')) ? { start: 0, end: text.length } : null;
  }
  // After a number, "in" is a unit.
  const lastTerm = terms.find(
    (term, index) =>
      term.end < subject.start &&
      term.meaning.type !== 'number' &&
      isCue(terms[index + 1], 'accompaniment', vocabulary)
  );
  return lastTerm ? { start: 0, end: lastTerm.end } : null;
}
