import { formatAmount } from '@/domain/amounts/formatAmount';
import type { Amount } from '@/domain/amounts/parseAmount';
import type { MeasureConventions } from '@/domain/amounts/scaleAmount';
import {
  isMeasuredByComponents,
  measureSubstitute,
  resolveAmount,
  type SubstituteAmount,
} from '@/domain/substitutes/measureSubstitute';
import { localizeFoodNames } from '@/domain/substitutes/regionalWords';
import type { RuleSet, SubstituteRule } from '@/domain/substitutes/types';

export interface SubstituteText extends Pick<SubstituteAmount, 'measure' | 'amountText'> {
  /** As written inside a sentence. */
  productName: string;
  /** The scaled components of a home-made substitute, or how to use the substitute. */
  preparation: string;
  /** The whole entry for an ingredient list. */
  listText: string;
  /** The amount and name for a step, or null when there is no amount. */
  stepText: string | null;
  /** The name for a step. */
  stepName: string;
}

function measureRule(
  rule: SubstituteRule,
  ruleSet: RuleSet,
  amount: Amount | null,
  measures: MeasureConventions
): SubstituteAmount {
  if (rule.amount === 'pack') {
    const item =
      amount?.unit === null && ruleSet.itemName
        ? ` ${ruleSet.itemName}${amount.quantity > 1 ? 's' : ''}`
        : '';
    const original = amount ? `, for ${formatAmount(amount)}${item}` : '';
    return { measure: null, amountText: `As the pack says${original}`, componentTexts: [] };
  }
  const fixedAmount = rule.amount === 'listed' ? amount : rule.amount;
  return fixedAmount
    ? { measure: fixedAmount, amountText: formatAmount(fixedAmount), componentTexts: [] }
    : measureSubstitute(
        rule,
        ruleSet,
        amount && resolveAmount(amount, ruleSet, measures),
        measures
      );
}

/** Words and measures the substitute of `rule` for `amount` of the original food. */
export function describeSubstitute(
  rule: SubstituteRule,
  ruleSet: RuleSet,
  amount: Amount | null,
  measures: MeasureConventions
): SubstituteText {
  const { product } = rule;
  const { measure, componentTexts, ...measured } = measureRule(rule, ruleSet, amount, measures);
  const amountText = localizeFoodNames(measured.amountText, measures.kitchen);
  // A product with its own id is named by the recipe or the family, so its words are not replaced.
  const kitchen = product.id ? 'uk' : measures.kitchen;
  const hasOwnMeasures = isMeasuredByComponents(product);
  const isSingleItem = measure?.unit === null && measure.quantity <= 1;
  const productName = localizeFoodNames(product.name, kitchen);
  const name =
    isSingleItem && product.singularName
      ? localizeFoodNames(product.singularName, kitchen)
      : productName;
  const isMixture = hasOwnMeasures && componentTexts.length > 1;
  const components = localizeFoodNames(componentTexts.join(' + '), kitchen);
  // Without a total, the components are measured for a reference batch.
  const isRatio = !measure && components !== '' && !hasOwnMeasures;
  const preparation = [
    (isRatio ? 'in the ratio ' : '') + components,
    localizeFoodNames(product.instruction ?? '', kitchen),
  ]
    .filter(Boolean)
    .join(', ');
  const shortName = name.replace(/ \(.*/, '');
  const stepName = isMixture ? `${shortName} mixture` : shortName;
  let listText = `${amountText} ${name}${preparation && ` (${preparation})`}`;
  let stepText: string | null = `${amountText} ${shortName}`;

  if (!measure) {
    // The cook view does not show the original line, which the ratio refers to.
    const original =
      amount &&
      rule.amount !== 'pack' &&
      `the recipe has ${localizeFoodNames(formatAmount(amount), measures.kitchen)}`;
    const details = [amountText.toLowerCase(), original, preparation].filter(Boolean).join('; ');
    const isPerItem = ruleSet.itemName && hasOwnMeasures;
    listText = isPerItem ? `${preparation} per ${ruleSet.itemName}` : `${name} (${details})`;
    stepText = null;
  } else if (hasOwnMeasures) {
    listText = preparation;
    stepText = components;
  }
  return { measure, amountText, productName, preparation, listText, stepText, stepName };
}
