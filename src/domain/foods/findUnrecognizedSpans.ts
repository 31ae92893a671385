import { getFoodKey, hasType, type Term } from './findTerms';
import { isKindOf } from './foodGraph';
import type { Phrase } from './splitPhrases';
import type { FoodKey, FoodMatch, TextSpan } from './types';
import { isCue, type Vocabulary } from './vocabulary/vocabulary';

interface Context {
  text: string;
  vocabulary: Vocabulary;
  /** The offsets of unknown words that resemble a food. */
  nearMissOffsets: ReadonlySet<number>;
  /** The last food of the earlier phrases. */
  precedingFood: Term | undefined;
}

/** Foods whose allergens are the same for every brand and variety. */
const STAPLE_KEYS: readonly FoodKey[] = [
  'salt',
  'sugar',
  'sweetener',
  'honey',
  'mapleSyrup',
  'yeast',
  'gelatine',
  'foodColouring',
  'cocoa',
  'vanilla',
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
  'citrus',
  'grape',
  'chilli',
  'blackPepper',
  'lettuce',
  'squash',
  'pumpkin',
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
const PROPER_NAME_PATTERN = /^[A-Z].*[a-z]/;

function isStaple(term: Term | undefined): boolean {
  const key = getFoodKey(term);
  return key !== null && STAPLE_KEYS.some(stapleKey => isKindOf(key, stapleKey));
}

/** Returns true for the names in "Cascade hops" and "salt, such as Zorba". */
function isStapleName(term: Term, phrase: Phrase, context: Context): boolean {
  const { text, vocabulary, nearMissOffsets, precedingFood } = context;
  const isProperName = PROPER_NAME_PATTERN.test(text.slice(term.start, term.end));
  if (!isProperName || nearMissOffsets.has(term.start)) {
    return false;
  }
  const food = phrase.terms.find(getFoodKey);
  if (food) {
    return food.start > term.start && isStaple(food);
  }
  const isExample = [phrase.delimiter, ...phrase.terms.slice(0, 2)].some(cueTerm =>
    isCue(cueTerm, 'example', vocabulary)
  );
  return isExample && isStaple(precedingFood);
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
    case 'unknown':
      return isStapleName(term, phrase, context);
    case 'product':
      return isPurpose(phrase, context);
    case 'form': {
      const isOtherForm = index === 0 && phrase.delimiterType === 'or' && !!context.precedingFood;
      return phrase.hasFood || isOtherForm || isPurpose(phrase, context);
    }
    case 'shape':
      return !hasType(phrase.terms[index - 1], 'food');
    default:
      return true;
  }
}

/** Returns one span for each run of unrecognized terms in `phrases`. */
export function findUnrecognizedSpans(
  phrases: Phrase[],
  matches: FoodMatch[],
  text: string,
  vocabulary: Vocabulary
): TextSpan[] {
  const nearMisses = matches.filter(match => match.certainty === 'nearMiss');
  const nearMissOffsets = new Set(nearMisses.map(match => match.span.start));
  const context: Context = { text, vocabulary, nearMissOffsets, precedingFood: undefined };
  const spans: TextSpan[] = [];
  for (const phrase of phrases) {
    let currentSpan: TextSpan | null = null;
    let lastFood = context.precedingFood;
    phrase.terms.forEach((term, index) => {
      if (term.meaning.type === 'food') {
        lastFood = term;
      }
      if (isRecognizedTerm(term, index, phrase, context)) {
        currentSpan = null;
      } else if (currentSpan) {
        currentSpan.end = term.end;
      } else {
        currentSpan = { start: term.start, end: term.end };
        spans.push(currentSpan);
      }
    });
    context.precedingFood = lastFood;
  }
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
  // After a number, "in" is a unit.
  const lastTerm = terms.find(
    (term, index) =>
      !hasType(term, 'number') && isCue(terms[index + 1], 'accompaniment', vocabulary)
  );
  const subject = firstMatch?.span ?? terms.find(term => isCue(term, 'equipment', vocabulary));
  if (!subject) {
    return terms.some(term => !hasType(term, 'delimiter')) ? { start: 0, end: text.length } : null;
  }
  return lastTerm && lastTerm.end < subject.start ? { start: 0, end: lastTerm.end } : null;
}
