import type { Amount } from '@/domain/amounts/parseAmount';
import { readUnit } from '@/domain/amounts/readMeasure';
import { scaleServings, type MeasureConventions } from '@/domain/amounts/scaleAmount';
import { isBaseFood, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';
import type { FamilyRule } from '@/domain/substitutes/familyRule';
import { findRuleSet } from '@/domain/substitutes/findRuleSet';
import { inferRole, type RecipeRoles } from '@/domain/substitutes/inferRole';
import { getMeasureSize, resolveAmount } from '@/domain/substitutes/measureSubstitute';
import type { DietaryProfile, Role, RuleSet } from '@/domain/substitutes/types';

import { findFoodWarnings, getAllergyId, isDefinite } from './findWarnings';
import type { ListedPart } from './listedParts';
import {
  CHOICE_PATTERN,
  DESCRIPTOR_GAP_PATTERN,
  EXAMPLE_PATTERN,
  FORM_PATTERN,
  PER_SERVING_PATTERN,
} from '../vocabulary/lineWords';

export interface SwapContext {
  selectedProfiles: DietaryProfile[];
  siblingProfiles: DietaryProfile[];
  recipeRoles: RecipeRoles;
  measures: MeasureConventions;
  /** The chosen servings divided by the recipe's own. */
  scale: number;
  familyRules: FamilyRule[];
}

/** The food of a part that a substitute replaces. */
export interface SwapTarget {
  part: ListedPart;
  food: FoodMatch;
  /** Has no rules for a food that only the recipe or the family has a substitute for. */
  ruleSet: RuleSet;
  role: Role | undefined;
  /** The part's amount at the context's scale. */
  amount: Amount | null;
  /** The recipe's own amount in grams or millilitres, so that scaling changes no option. */
  size: number | null;
}

/** Returns true when the words after `food` make it a product that its rules are not for. */
function isOtherProduct(food: FoodMatch, ruleSet: RuleSet, { analysis }: ListedPart): boolean {
  const { text, matches, unrecognizedSpans } = analysis;
  const { end } = food.span;
  const unknownSpan = unrecognizedSpans.find(span => span.start === end + 1 && text[end] === ' ');
  // The name continues through the unknown word in "Cheddar truckle cheese".
  const isSameFood = matches.some(
    ({ key, span }) =>
      unknownSpan &&
      span.start > end &&
      span.start <= unknownSpan.end + 1 &&
      isKindOf(food.key, key)
  );
  return (
    (unknownSpan !== undefined &&
      !isSameFood &&
      !ruleSet.textPattern?.test(text.slice(end, unknownSpan.end))) ||
    (!ruleSet.textPattern && isBaseFood(food.key) && FORM_PATTERN.test(text.slice(end)))
  );
}

/** Returns false for a food that only an example names: the peanut of "oil (such as peanut)". */
function isIngredientOfPart(food: FoodMatch, { foods, lineText }: ListedPart): boolean {
  const [firstFood = food] = foods;
  if (food === firstFood || food.span.start < firstFood.span.end) {
    return true;
  }
  const gap = lineText.slice(firstFood.span.end, food.span.start);
  // In "vanilla low-fat yogurt" the first food only describes the second.
  const isDescribed = DESCRIPTOR_GAP_PATTERN.test(gap);
  return (
    (isDescribed || CHOICE_PATTERN.test(gap)) &&
    !(EXAMPLE_PATTERN.test(gap) && isBaseFood(food.key))
  );
}

/** Returns true when replacing `part` would drop a second ingredient: "100 g butter 2 eggs". */
function hasSecondClash(food: FoodMatch, part: ListedPart, profiles: DietaryProfile[]): boolean {
  if (part.analysis.matches.length < 2) {
    return false;
  }
  const choiceIndex = part.lineText.slice(food.span.end, part.end).search(CHOICE_PATTERN);
  const end = choiceIndex < 0 ? part.end : food.span.end + choiceIndex;
  const matches = part.analysis.matches.filter(({ span }) => span.end <= end);
  const allergyIds = findFoodWarnings([food], profiles).map(getAllergyId);
  return findFoodWarnings(matches, profiles).some(
    warning => isDefinite(warning) && !allergyIds.includes(getAllergyId(warning))
  );
}

/** Returns the amount of `part`, with a unit that follows `food`: "2 cheese slices". */
function getTargetAmount(
  { amount, lineText }: ListedPart,
  food: FoodMatch,
  ruleSet: RuleSet
): Amount | null {
  if (amount?.unit !== null || ruleSet.isCountable || ruleSet.unitMeasures?.item) {
    return amount;
  }
  // The catalog's name for the food can include the unit.
  const lastWordStart = lineText.lastIndexOf(' ', food.span.end - 1) + 1;
  const unit = (readUnit(lineText, food.span.end) ?? readUnit(lineText, lastWordStart))?.value;
  // After a food, other units have no standard size: "20 mozzarella balls".
  const isStandard = unit === 'slice' || unit === 'stick';
  return isStandard && (ruleSet.unitMeasures?.[unit] ?? (unit === 'slice' && ruleSet.isSliceable))
    ? { ...amount, unit }
    : amount;
}

/** Returns the scale of `part`, which is 1 for "50 ml milk per person". */
export function getPartScale(
  { lineText, amountSpan, end }: ListedPart,
  { scale }: SwapContext
): number {
  const isPerServing = scale !== 1 && PER_SERVING_PATTERN.test(lineText.slice(amountSpan.end, end));
  return isPerServing ? 1 : scale;
}

/** A formula that a clinician chose is never swapped. */
export function isPrescribedFormula({ foods }: ListedPart): boolean {
  return foods.some(({ key }) => isKindOf(key, 'prescribedFormula'));
}

/** Finds the first food of `part` that has a warning, provided that replacing it clears the part. */
export function findSwapTarget(part: ListedPart, context: SwapContext): SwapTarget | null {
  const { selectedProfiles, recipeRoles, measures } = context;
  const { name, heading } = part;
  const foods = part.foods.filter(food => isIngredientOfPart(food, part));
  const warningLists = foods.map(food =>
    part.analysis.matches.length === 1 ? part.warnings : findFoodWarnings([food], selectedProfiles)
  );
  const food =
    foods.find((_, index) => warningLists[index]?.some(isDefinite)) ??
    foods.find((_, index) => warningLists[index]?.length);
  if (!food || isPrescribedFormula(part) || hasSecondClash(food, part, selectedProfiles)) {
    return null;
  }
  // A near miss inside a longer name is too uncertain to select a rule set.
  const isUncertain = food.certainty === 'nearMiss' && name.includes(' ');
  const lineText = part.eggComponent ? part.lineText : part.lineText.slice(part.start, part.end);
  const ruleSet = findRuleSet(food.key, [part.lineText.slice(part.start), name]) ?? {
    id: food.key,
    foodKeys: [food.key],
    rules: [],
  };
  if (isUncertain || isOtherProduct(food, ruleSet, part)) {
    return null;
  }

  const amount = getTargetAmount(part, food, ruleSet);
  const listedAmount = amount && resolveAmount(amount, ruleSet, { ...measures, kitchen: 'us' });
  const size = listedAmount && getMeasureSize(listedAmount);
  return {
    part,
    food,
    ruleSet,
    role: part.role ?? inferRole(ruleSet, { lineText, heading, size, recipeRoles }),
    amount: amount && scaleServings(amount, getPartScale(part, context), measures),
    size,
  };
}
