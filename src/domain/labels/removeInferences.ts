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
import { hasAnyType, isCommonAllergenFood, isSentenceBoundary } from './labelTerms';
import type { SequenceReading } from './readTermSequence';
import { SOURCE_DEPENDENT_KEYS } from './resolveLabelTerms';
import { HEADING_PATTERN } from './splitSections';
import type { Sublist } from './sublists';

const WHEAT_BY_DEFAULT_KEYS: readonly FoodKey[] = [
  'flour',
  'pasta',
  'noodles',
  'breadcrumbs',
  'sourdoughStarter',
];
/** Common single ingredients, whose label must name a gluten source in the rare case of one. */
const DECLARED_SOURCE_KEYS: readonly FoodKey[] = ['starch', 'yeastExtract'];
/** One food in brackets is a note, such as a flavour or a source. */
const MIN_INGREDIENT_COUNT = 2;
const MAX_TITLE_TERM_COUNT = 10;
const TITLE_TERM_PATTERN = /^[a-z\d.\n]/;

function isGroup(key: FoodKey): boolean {
  return isBaseFood(key) || key === 'nuts';
}

/** A list of allergens alone is a note: "chocolate (milk, soya)". */
function isFullIngredientList(sublist: Sublist | undefined): boolean {
  return (
    sublist !== undefined &&
    sublist.isExhaustive &&
    sublist.foodKeys.length >= MIN_INGREDIENT_COUNT &&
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

function removeGluten(contents: FoodContents): FoodContents {
  return filterContents(contents, key => !isKindOf(key, 'gluten'));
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

/** US labels count coconut as a member: "tree nuts (coconut)". */
function isLabelledNut(key: FoodKey, contents: FoodContents): boolean {
  return key === 'coconut' && contents.get('treeNuts') === 'ingredient';
}

/** Returns true for "nuts (almonds)", but not for "nuts (including almonds)". */
function hasNamedMember(contents: FoodContents, sublist: Sublist | undefined): boolean {
  return (
    sublist !== undefined &&
    sublist.isExhaustive &&
    !sublist.hasUnknownPart &&
    sublist.foodKeys.some(
      listedKey => isInferred(listedKey, contents) || isLabelledNut(listedKey, contents)
    )
  );
}

function applySublist(key: FoodKey, contents: FoodContents, sublist: Sublist): FoodContents {
  if (isMadeWithoutWheat(key, sublist)) {
    // With water it is the whole recipe. Otherwise it can list only what was added to wheat.
    return sublist.isBracket && sublist.foodKeys.includes('water')
      ? removeGluten(getDefiniteContents(contents))
      : replaceReasons(getDefiniteContents(contents), 'brandDependent');
  }
  const isMemberNamed = hasNamedMember(contents, sublist);
  if (isGroup(key)) {
    const hasOtherIngredients = isFullIngredientList(sublist) && !sublist.foodKeys.every(isGroup);
    const isEnumerated = isMemberNamed || (hasOtherIngredients && !isCommonAllergenFood(key));
    return isEnumerated ? getDefiniteContents(contents) : contents;
  }
  if (isFullIngredientList(sublist) || (isMemberNamed && SOURCE_DEPENDENT_KEYS.includes(key))) {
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
    return hasSourceAfter || hasAnyType(terms[index - 1], ['food', 'closeBracket']);
  }
  return (
    terms[index - 1]?.meaning.type === 'openBracket' &&
    hasType(terms[index + 1], 'closeBracket') &&
    isGroup(key) &&
    contents.get(getFoodKey(terms[index - 2]) ?? key) === 'generalTerm'
  );
}

/** Returns true when the maker's own list of allergens has soy: "Contains: wheat, soy". */
function declaresSoy({ terms, statements }: SequenceReading): boolean {
  return statements.some(
    ({ type, startIndex, endIndex }) =>
      type === 'declaration' &&
      (isSentenceBoundary(terms[startIndex - 1]) || terms[startIndex + 1]?.value === ':') &&
      !hasType(terms[startIndex - 1], 'openBracket') &&
      terms.slice(startIndex, endIndex).some(term => getFoodKey(term) === 'soy')
  );
}

/** Returns the end offset of the product name in "Dark chocolate. Ingredients: …", or else 0. */
function findTitleEnd(terms: Term[]): number {
  const index = terms
    .slice(0, MAX_TITLE_TERM_COUNT)
    .findIndex(({ value }) => !TITLE_TERM_PATTERN.test(value));
  const heading = terms[index - 1];
  return terms[index]?.value === ':' && heading && HEADING_PATTERN.test(heading.value)
    ? heading.start
    : 0;
}

/**
 * Removes what the catalog infers about an ingredient when the label itself says what is in it. A
 * definite allergen is never removed.
 */
export function removeInferences(
  foods: LabelFood[],
  reading: SequenceReading,
  sublists: Map<number, Sublist>
): LabelFood[] {
  const { terms } = reading;
  const titleEnd = findTitleEnd(terms);
  const isSoyDeclared = declaresSoy(reading);
  const termIndexes = new Map<number, number>();
  terms.forEach((term, index) => termIndexes.set(term.start, index));
  // A later sentence can refer to the ingredient: "The chocolate contains 50% cocoa solids".
  const listedKeys = new Set(
    foods
      .filter(({ key, span }) => isFullIngredientList(sublists.get(span.start)) && !isGroup(key))
      .flatMap(({ key }) => getSelfAndAncestorKeys(key))
  );

  function getContents(food: LabelFood): FoodContents {
    const { key, span } = food;
    const sublist = sublists.get(span.start);
    const contents = DECLARED_SOURCE_KEYS.includes(key)
      ? removeGluten(food.contents)
      : food.contents;
    if (sublist) {
      return applySublist(key, contents, sublist);
    }
    const index = termIndexes.get(span.start) ?? 0;
    const isAccountedFor =
      (span.end <= titleEnd && !isGroup(key) && !food.uncertainty) ||
      listedKeys.has(key) ||
      (key === 'lecithin' && isSoyDeclared) ||
      hasAdjacentMember(food, terms, index);
    if (isAccountedFor) {
      return getDefiniteContents(contents);
    }
    // The maker named the member in "zorbo seeds", so any match is an inference.
    return key === 'seed' && hasType(terms[index - 1], 'unknown')
      ? new Map([...replaceReasons(contents, 'brandDependent'), ...getDefiniteContents(contents)])
      : contents;
  }

  return foods.map(food => {
    const contents = food.warningSpan ? food.contents : getContents(food);
    return contents === food.contents ? food : { ...food, contents };
  });
}
