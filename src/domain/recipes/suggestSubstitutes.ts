import { capitalizeText } from '@/domain/foods/capitalizeText';
import { getCommonAllergens } from '@/domain/foods/screenFoods';
import type { TextAnalysis } from '@/domain/foods/types';
import { inferRole, type RecipeRoles } from '@/domain/substitutes/inferRole';
import {
  getMeasureSize,
  isMeasuredByComponents,
  measureSubstitute,
  resolveAmount,
  type SubstituteAmount,
  type UnitSystem,
} from '@/domain/substitutes/measureSubstitute';
import { rankRules } from '@/domain/substitutes/rankRules';
import { isProductSuitable } from '@/domain/substitutes/screenProduct';
import type { DietaryProfile, Product, SubstituteRule } from '@/domain/substitutes/types';
import type { Suggestion } from '@/schemas/swapResult';

import { findSwapTarget, hasRecordedAllergen, type SwapTarget } from './findSwapTarget';

export interface SwapContext {
  selectedProfiles: DietaryProfile[];
  siblingProfiles: DietaryProfile[];
  recipeRoles: RecipeRoles;
  unitSystem: UnitSystem;
}

/** A clause that says what an ingredient is for, and so also applies to its substitute. */
const PURPOSE_PATTERN =
  /\b(?:plus [^,;()]{1,60}|for (?:the |garnish|\w+ing\b)[^,;()]{0,60}|to (?:serve|taste|glaze|thicken|decorate|garnish|finish|grease|dust|coat|bind)\b|to (?:soft|stiff) peaks|optional|divided)/gi;

const THINNING_PATTERN = /^,? (?:lightly )?(?:beaten|whisked|mixed|thinned) with /i;

function formatPreparation(
  product: Product,
  { measure, componentTexts }: SubstituteAmount
): string {
  // Without a total, the components are measured for a reference batch.
  const isRatio = !measure && componentTexts.length > 0 && !isMeasuredByComponents(product);
  const components = (isRatio ? 'in the ratio ' : '') + componentTexts.join(' + ');
  return [components, product.instruction].filter(Boolean).join(', ');
}

function formatReplacement(product: Product, amount: SubstituteAmount, itemName?: string): string {
  const preparation = formatPreparation(product, amount);
  if (!amount.measure) {
    if (itemName && isMeasuredByComponents(product)) {
      return `${preparation} per ${itemName}`;
    }
    const details = [amount.amountText.toLowerCase(), preparation].filter(Boolean).join('; ');
    return `${product.name} (${details})`;
  }
  if (isMeasuredByComponents(product)) {
    return preparation;
  }
  const isSingleItem = amount.measure.unit === null && amount.measure.quantity <= 1;
  const name = isSingleItem ? (product.singularName ?? product.name) : product.name;
  return `${amount.amountText} ${name}${preparation && ` (${preparation})`}`;
}

function formatAdaptedText(
  product: Product,
  amount: SubstituteAmount,
  target: SwapTarget,
  profiles: DietaryProfile[]
): string {
  const words = target.text.toLowerCase().split(/\W+/);
  const preparationWords = product.preparationWords?.filter(word => words.includes(word)) ?? [];
  const purposes = (target.text.match(PURPOSE_PATTERN) ?? [])
    .map(purpose => purpose.trim())
    .filter(purpose => !hasRecordedAllergen(purpose, profiles));
  const replacement = [
    formatReplacement(product, amount, target.ruleSet.itemName),
    ...preparationWords,
    ...purposes,
  ].join(', ');
  return capitalizeText(target.prefix + replacement + target.suffix);
}

/** Returns up to two substitutes, each of which clears every warning on the analysed line. */
export function suggestSubstitutes(
  analysis: TextAnalysis,
  heading: string,
  context: SwapContext
): Suggestion[] {
  const { selectedProfiles, siblingProfiles, recipeRoles, unitSystem } = context;
  const foodTarget = findSwapTarget(analysis, selectedProfiles);
  if (!foodTarget) {
    return [];
  }

  const { ruleSet } = foodTarget;
  const amount = foodTarget.amount && resolveAmount(foodTarget.amount, ruleSet, unitSystem);
  const size = amount && getMeasureSize(amount);
  const role = inferRole(ruleSet, { lineText: analysis.text, heading, size, recipeRoles });
  // A glaze replaces the whole of "1 egg beaten with milk".
  const target =
    role === 'glaze' && THINNING_PATTERN.test(foodTarget.suffix)
      ? { ...foodTarget, prefix: '', text: analysis.text, suffix: '' }
      : foodTarget;
  if ([target.prefix, target.suffix].some(text => hasRecordedAllergen(text, selectedProfiles))) {
    return [];
  }

  const isUsable = ({ product, maxQuantity = Infinity }: SubstituteRule): boolean =>
    (size ?? 0) <= maxQuantity &&
    selectedProfiles.every(profile => isProductSuitable(product, profile));
  return rankRules(ruleSet.rules, role, isUsable).map((rule, index) => {
    const { product } = rule;
    const substituteAmount = measureSubstitute(rule, ruleSet, amount, unitSystem);
    return {
      ruleId: [ruleSet.id, ...(rule.roles ?? []), product.name].join(':'),
      rank: index === 0 ? 1 : 2,
      name: capitalizeText(product.name),
      qty: substituteAmount.measure?.quantity ?? null,
      unit: substituteAmount.measure?.unit ?? null,
      amountText: substituteAmount.amountText,
      preparation: capitalizeText(formatPreparation(product, substituteAmount)) || null,
      adaptedText: formatAdaptedText(product, substituteAmount, target, selectedProfiles),
      tasteNote: rule.taste[1],
      textureNote: rule.texture[1],
      containsCommonAllergens: getCommonAllergens(product.ingredientKeys).contains,
      isShopBought: product.isShopBought ?? false,
      unsuitableChildIds: siblingProfiles
        .filter(profile => !isProductSuitable(product, profile))
        .map(profile => profile.childId),
    };
  });
}
