import { hasType, type Term } from '@/domain/foods/findTerms';
import { getDefiniteContents, getFoodContents, replaceReasons } from '@/domain/foods/foodContents';
import { isBaseFood } from '@/domain/foods/foodGraph';
import type { FoodContents, FoodKey, FoodMatch } from '@/domain/foods/types';

import { getFoodKey } from './labelTerms';
import { SOURCE_DEPENDENT_KEYS } from './resolveLabelTerms';

interface Bracket {
  /** The terms of the ingredient that the bracket follows. */
  headTerms: Term[];
  foodKeys: FoodKey[];
  /** False for "(contains milk)", "(including almonds)" and a list with an unknown word. */
  isComplete: boolean;
}

const WHEAT_BY_DEFAULT_KEYS: readonly FoodKey[] = [
  'flour',
  'pasta',
  'noodles',
  'breadcrumbs',
  'sourdoughStarter',
];
const MAX_BRACKET_DEPTH = 6;
const MAX_HEAD_TERM_COUNT = 4;
/** A shorter list can be a note on allergens: "chocolate (milk, soya)". */
const MIN_RECIPE_FOOD_COUNT = 3;

/** Returns the foods in the complete bracketed list after an ingredient, by its terms' offsets. */
export function findSublists(terms: Term[]): Map<number, FoodKey[]> {
  const sublists = new Map<number, FoodKey[]>();
  let openBrackets: Bracket[] = [];
  let headTerms: Term[] = [];
  terms.forEach((term, index) => {
    const { type } = term.meaning;
    const key = getFoodKey(term);
    for (const bracket of openBrackets) {
      if (key) {
        bracket.foodKeys.push(key);
      }
      bracket.isComplete &&= type !== 'unknown';
    }

    if (key || type === 'product' || type === 'shape') {
      headTerms = [...headTerms, term].slice(-MAX_HEAD_TERM_COUNT);
    } else if (type === 'openBracket') {
      const isComplete = !hasType(terms[index + 1], 'delimiter');
      const bracket = { headTerms, foodKeys: [], isComplete };
      openBrackets = [...openBrackets, bracket].slice(-MAX_BRACKET_DEPTH);
      headTerms = [];
    } else if (type === 'closeBracket') {
      const bracket = openBrackets.pop();
      // The ingredient continues after a bracket without foods: "chocolate (20%) (sugar, cocoa)".
      headTerms = bracket?.foodKeys.length === 0 ? bracket.headTerms : [];
      if (!bracket?.isComplete || bracket.foodKeys.length === 0) {
        return;
      }
      for (const headTerm of bracket.headTerms) {
        sublists.set(headTerm.start, bracket.foodKeys);
      }
    } else if (type !== 'neutral' && type !== 'number') {
      headTerms = [];
    }
  });
  return sublists;
}

/** Returns true for "pasta (maize flour, water)", but not for "flour (calcium, niacin)". */
function isMadeWithoutWheat(key: FoodKey, listedKeys: FoodKey[]): boolean {
  const hasListedSource = (sourceKey: FoodKey): boolean =>
    listedKeys.some(listedKey => getFoodContents(listedKey).get(sourceKey) === 'ingredient');
  return (
    WHEAT_BY_DEFAULT_KEYS.includes(key) && hasListedSource('grain') && !hasListedSource('wheat')
  );
}

/**
 * Returns the contents of `match` without the inferred entries that `listedKeys` replace: "lecithin
 * (sunflower)" is not possible soy. A definite allergen is never removed.
 */
export function applySublist({ key, contents }: FoodMatch, listedKeys: FoodKey[]): FoodContents {
  const isGeneralTerm = isBaseFood(key) || key === 'nuts' || SOURCE_DEPENDENT_KEYS.includes(key);
  const hasNamedMember =
    isGeneralTerm &&
    listedKeys.some(listedKey => (contents.get(listedKey) ?? 'ingredient') !== 'ingredient');
  const isRecipe = listedKeys.length >= MIN_RECIPE_FOOD_COUNT && !listedKeys.every(isBaseFood);
  const hasOtherGrain = isMadeWithoutWheat(key, listedKeys);
  if (!hasNamedMember && !isRecipe && !hasOtherGrain) {
    return contents;
  }

  const definiteContents = getDefiniteContents(contents);
  return hasOtherGrain ? replaceReasons(definiteContents, 'brandDependent') : definiteContents;
}
