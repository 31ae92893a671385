import { parseAmount } from '@/domain/amounts/parseAmount';
import { scaleServings } from '@/domain/amounts/scaleAmount';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { MIN_PLANT_DRINK_AGE_IN_MONTHS } from '@/domain/substitutes/ageLimits';
import { createFreeFromRule } from '@/domain/substitutes/freeFromRule';
import { rankRules, sortRules, UNRATED } from '@/domain/substitutes/rankRules';
import { getProductAllergens, isProductSuitable } from '@/domain/substitutes/screenProduct';
import type { DietaryProfile, Product, SubstituteRule } from '@/domain/substitutes/types';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';

import { describeSubstitute, type SubstituteText } from './describeSubstitute';
import { getPartScale, type SwapContext, type SwapTarget } from './swapTarget';

export interface SwapOption extends SubstituteText {
  /** The value in `SwapChoices`. */
  ruleId: string;
  rule: SubstituteRule;
  /** Who proposes the option. */
  source: 'app' | 'recipe' | 'family';
  name: string;
  containsCommonAllergens: CommonAllergenKey[];
  /** The siblings who are not eating and whom the substitute does not suit. */
  unsuitableChildIds: string[];
}

const ALTERNATIVE_TEXT_PATTERN = /(?:^|\bor |\/(?!\d))(?:use )?((?:(?! or\b)[^,;()/]|\/(?=\d))+)/gi;

function isUsable(
  rule: SubstituteRule,
  { size }: SwapTarget,
  { selectedProfiles }: SwapContext
): boolean {
  const { product, maxQuantity = Infinity } = rule;
  return (
    (size ?? 0) <= maxQuantity &&
    // One baby's formula need not suit another.
    !(product.isUsualFeed && selectedProfiles.length > 1) &&
    selectedProfiles.every(profile => isProductSuitable(product, profile))
  );
}

/** A sibling who has no solid food yet cannot take a bite, so only that sibling's allergies count. */
function isSuitableForSibling(product: Product, profile: DietaryProfile): boolean {
  const isWeaned = (profile.ageInMonths ?? Infinity) >= MIN_PLANT_DRINK_AGE_IN_MONTHS;
  return (
    product.isUsualFeed ??
    isProductSuitable(product, isWeaned ? profile : { ...profile, ageInMonths: null })
  );
}

function createOption(
  rule: SubstituteRule,
  source: SwapOption['source'],
  target: SwapTarget,
  context: SwapContext
): SwapOption {
  const { product } = rule;
  const text = describeSubstitute(rule, target.ruleSet, target.amount, context.measures);
  return {
    ruleId:
      [target.ruleSet.id, ...(rule.roles ?? []), product.name].join(':') +
      (product.id ? `#${product.id}` : ''),
    rule,
    source,
    name: capitalizeText(text.productName),
    containsCommonAllergens: getProductAllergens(product),
    unsuitableChildIds: context.siblingProfiles
      .filter(profile => !isSuitableForSibling(product, profile))
      .map(profile => profile.childId),
    ...text,
  };
}

/** Adds the shop's free-from version of the food, unless a rule already names a usable one. */
function listRules(target: SwapTarget, context: SwapContext): readonly SubstituteRule[] {
  const { part, food, ruleSet } = target;
  const headSpan = part.analysis.matches.find(match => match.key === food.key)?.span;
  const name = part.lineText.slice(headSpan?.start, food.span.end).toLowerCase();
  const freeFromRule =
    food.certainty === 'exact' && createFreeFromRule(food.key, name, context.selectedProfiles);
  return freeFromRule &&
    !ruleSet.rules.some(
      rule => /^\w+-free /.test(rule.product.name) && isUsable(rule, target, context)
    )
    ? [freeFromRule, ...ruleSet.rules]
    : ruleSet.rules;
}

/** Returns a rule for each alternative that the line itself names: the oil of "butter or olive oil". */
function listAlternativeRules({ part }: SwapTarget, context: SwapContext): SubstituteRule[] {
  const text = part.lineText.slice(
    part.start,
    part.purposes.find(span => span.start >= (part.foods.at(-1)?.span.end ?? 0))?.start ?? part.end
  );
  const alternatives = [...text.matchAll(ALTERNATIVE_TEXT_PATTERN)];
  if (alternatives.length < 2) {
    return [];
  }
  return alternatives.flatMap(({ 0: source, 1: alternativeText = '', index }) => {
    const start = part.start + index;
    const food = part.foods.find(
      ({ span }) => span.start >= start && span.start < start + source.length
    );
    const { amount, name: writtenName } = parseAmount(alternativeText);
    const { matches, isRecognized } = matchFoods(writtenName);
    if (!food || !isRecognized) {
      return [];
    }
    // The "oat" of "oat or whole milk" needs the noun that the two share.
    const name = matches.some(match => match.key === food.key)
      ? writtenName
      : getFoodName(food.key);
    return {
      product: {
        id: `recipe-${food.key}`,
        name,
        ingredientKeys: [food, ...matches]
          .filter(match => match.certainty === 'exact')
          .map(match => match.key),
        possibleKeys: matches
          .filter(match => match.key !== food.key && match.certainty !== 'exact')
          .flatMap(match => [...match.contents.keys()].filter(isBaseFood)),
        contents: food.contents,
        isShopBought: !isBaseFood(food.key),
      },
      ...UNRATED,
      amount: amount
        ? scaleServings(amount, getPartScale(part, context), context.measures)
        : undefined,
    };
  });
}

/** Returns Option 1 and any Option 2. Each clears every warning on the target's part. */
export function suggestSubstitutes(target: SwapTarget, context: SwapContext): SwapOption[] {
  return rankRules(listRules(target, context), target.role, rule =>
    isUsable(rule, target, context)
  ).map(rule => createOption(rule, 'app', target, context));
}

/** Returns the usable options other than `suggestions`: the family's, the recipe's, then the rest. */
export function listOtherOptions(
  target: SwapTarget,
  suggestions: SwapOption[],
  context: SwapContext,
  isRuleIncluded: (rule: SubstituteRule) => boolean = () => true
): SwapOption[] {
  const createOptions = (rules: SubstituteRule[], source: SwapOption['source']): SwapOption[] =>
    rules
      .filter(rule => isRuleIncluded(rule) && isUsable(rule, target, context))
      .map(rule => createOption(rule, source, target, context));
  const options = [
    ...suggestions,
    ...createOptions(listAlternativeRules(target, context), 'recipe'),
    ...createOptions(sortRules(listRules(target, context), target.role), 'app'),
  ];
  return [
    ...createOptions(
      context.familyRules.filter(rule => rule.foodId === target.ruleSet.id),
      'family'
    ),
    ...options
      .filter((option, index) => options.findIndex(other => other.name === option.name) === index)
      .slice(suggestions.length),
  ];
}

/** Returns the usable option with `ruleId` whatever its role, because the parent's choice outranks an inferred role. */
export function findStoredOption(
  ruleId: string,
  target: SwapTarget,
  context: SwapContext
): SwapOption | undefined {
  return target.ruleSet.rules
    .filter(rule => ruleId.endsWith(rule.product.name) && isUsable(rule, target, context))
    .map(rule => createOption(rule, 'app', target, context))
    .find(option => option.ruleId === ruleId);
}
