import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import {
  filterContents,
  getDefiniteContents,
  getFoodContents,
  replaceReasons,
} from '@/domain/foods/foodContents';
import { getSelfAndAncestorKeys, isBaseFood, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodContents, FoodKey } from '@/domain/foods/types';

import type { LabelFood } from './labelFood';
import { hasAnyType, isCommonAllergenFood } from './labelTerms';
import { SOURCE_DEPENDENT_KEYS } from './resolveLabelTerms';
import type { Sublist } from './sublists';

const WHEAT_BY_DEFAULT_KEYS: readonly FoodKey[] = [
  'flour',
  'pasta',
  'noodles',
  'breadcrumbs',
  'sourdoughStarter',
];
/** Single ingredients, whose label must name a gluten or egg source in the rare case of one. */
const DECLARED_SOURCE_KEYS: readonly FoodKey[] = ['starch', 'lecithin', 'yeastExtract'];
/** One food in brackets is a note, such as a flavour or a source. */
const MIN_RECIPE_FOOD_COUNT = 2;

function isGroup(key: FoodKey): boolean {
  return isBaseFood(key) || key === 'nuts';
}

/** A list of allergens alone is a note: "chocolate (milk, soya)". */
function isRecipe(sublist: Sublist | undefined): boolean {
  return (
    sublist !== undefined &&
    sublist.isExhaustive &&
    sublist.foodKeys.length >= MIN_RECIPE_FOOD_COUNT &&
    !sublist.foodKeys.every(isCommonAllergenFood)
  );
}

/** Returns true for "pasta (maize flour, water)", but not for "flour (calcium, niacin)". */
function isMadeWithoutWheat(
  key: FoodKey,
  { foodKeys, isExhaustive, hasUnknownPart }: Sublist
): boolean {
  const hasListedSource = (sourceKey: FoodKey): boolean =>
    foodKeys.some(listedKey => getFoodContents(listedKey).get(sourceKey) === 'ingredient');
  return (
    WHEAT_BY_DEFAULT_KEYS.includes(key) &&
    isExhaustive &&
    !hasUnknownPart &&
    hasListedSource('grain') &&
    !hasListedSource('wheat')
  );
}

/** Keeps the inferences about foods that a maker need not declare. */
function removeCommonInferences(contents: FoodContents): FoodContents {
  return filterContents(
    contents,
    (key, reason) =>
      reason === 'ingredient' || !isCommonAllergenFood(key) || isUnnamedMember(key, contents)
  );
}

function removeRareSources(contents: FoodContents): FoodContents {
  return filterContents(contents, key => !isKindOf(key, 'gluten') && !isKindOf(key, 'egg'));
}

/** Returns true for the cashew of "baklava (wheat)", which certainly has some tree nut. */
function isUnnamedMember(key: FoodKey, contents: FoodContents): boolean {
  return (
    contents.get(key) === 'generalTerm' &&
    getSelfAndAncestorKeys(key).some(
      groupKey => isCommonAllergenFood(groupKey) && contents.get(groupKey) === 'ingredient'
    )
  );
}

function isInferred(key: FoodKey | null, contents: FoodContents): boolean {
  return key !== null && (contents.get(key) ?? 'ingredient') !== 'ingredient';
}

function applySublist(key: FoodKey, contents: FoodContents, sublist: Sublist): FoodContents {
  if (isMadeWithoutWheat(key, sublist)) {
    // With water it is the whole recipe. Otherwise it can list only what was added to wheat.
    return sublist.foodKeys.includes('water')
      ? filterContents(getDefiniteContents(contents), listedKey => !isKindOf(listedKey, 'gluten'))
      : replaceReasons(getDefiniteContents(contents), 'brandDependent');
  }
  const hasNamedMember =
    sublist.isExhaustive &&
    !sublist.hasUnknownPart &&
    sublist.foodKeys.some(listedKey => isInferred(listedKey, contents));
  if (isGroup(key)) {
    const hasOtherIngredients = isRecipe(sublist) && !sublist.foodKeys.every(isGroup);
    const isSpelledOut = hasNamedMember || (hasOtherIngredients && !isCommonAllergenFood(key));
    return isSpelledOut ? getDefiniteContents(contents) : contents;
  }
  if (isRecipe(sublist) || (hasNamedMember && SOURCE_DEPENDENT_KEYS.includes(key))) {
    return getDefiniteContents(contents);
  }
  // A maker who notes one allergen of an ingredient notes them all: "rusk (wheat)".
  return sublist.foodKeys.some(isCommonAllergenFood) ? removeCommonInferences(contents) : contents;
}

/** Returns true for a group word whose member is beside it: "almonds (nuts)", "pine seeds". */
function hasAdjacentMember({ key, contents }: LabelFood, terms: Term[], index: number): boolean {
  if (key === 'seed') {
    const hasSourceAfter =
      hasType(terms[index + 1], 'neutral') && hasType(terms[index + 2], 'food');
    return hasSourceAfter || hasAnyType(terms[index - 1], ['food', 'unknown', 'closeBracket']);
  }
  return (
    hasType(terms[index - 1], 'openBracket') &&
    hasType(terms[index + 1], 'closeBracket') &&
    isGroup(key) &&
    contents.get(getFoodKey(terms[index - 2]) ?? key) === 'generalTerm'
  );
}

/**
 * Removes what the catalog infers about an ingredient when the label itself says what is in it. A
 * definite allergen is never removed.
 */
export function removeInferences(
  foods: LabelFood[],
  terms: Term[],
  sublists: Map<number, Sublist>
): LabelFood[] {
  const termIndexes = new Map<number, number>();
  terms.forEach((term, index) => termIndexes.set(term.start, index));
  // A later sentence can refer to the ingredient: "The chocolate contains 50% cocoa solids".
  const listedKeys = new Set(
    foods
      .filter(({ key, span }) => isRecipe(sublists.get(span.start)) && !isGroup(key))
      .flatMap(({ key }) => getSelfAndAncestorKeys(key))
  );

  function getContents(food: LabelFood): FoodContents {
    const { key, span } = food;
    const contents = DECLARED_SOURCE_KEYS.includes(key)
      ? removeRareSources(food.contents)
      : food.contents;
    const sublist = sublists.get(span.start);
    if (sublist) {
      return applySublist(key, contents, sublist);
    }
    if (listedKeys.has(key) || hasAdjacentMember(food, terms, termIndexes.get(span.start) ?? 0)) {
      return getDefiniteContents(contents);
    }
    return contents;
  }

  return foods.map(food => (food.warningSpan ? food : { ...food, contents: getContents(food) }));
}
