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
  const { measure, amountText, componentTexts } = measureRule(rule, ruleSet, amount, measures);
  // A product with its own id is named by the recipe or the family.
  const localize = (text: string): string =>
    product.id ? text : localizeFoodNames(text, measures.kitchen);
  const isSingleItem = measure?.unit === null && measure.quantity <= 1;
  const productName = localize(product.name);
  const name = isSingleItem && product.singularName ? localize(product.singularName) : productName;
  const isMixture = isMeasuredByComponents(product) && componentTexts.length > 1;
  const components = localize(componentTexts.join(' + '));
  // Without a total, the components are measured for a reference batch.
  const isRatio = !measure && components !== '' && !isMeasuredByComponents(product);
  const preparation = [
    (isRatio ? 'in the ratio ' : '') + components,
    localize(product.instruction ?? ''),
  ]
    .filter(Boolean)
    .join(', ');
  const shortName = name.replace(/ \(.*/, '');
  const text = {
    measure,
    amountText,
    productName,
    preparation,
    stepName: isMixture ? `${shortName} mixture` : shortName,
  };

  if (!measure) {
    const details = [amountText.toLowerCase(), preparation].filter(Boolean).join('; ');
    const isPerItem = ruleSet.itemName && isMeasuredByComponents(product);
    const listText = isPerItem ? `${preparation} per ${ruleSet.itemName}` : `${name} (${details})`;
    return { ...text, listText, stepText: null };
  }
  if (isMeasuredByComponents(product)) {
    return { ...text, listText: preparation, stepText: components };
  }
  const listText = `${amountText} ${name}${preparation && ` (${preparation})`}`;
  return { ...text, listText, stepText: `${amountText} ${shortName}` };
}
