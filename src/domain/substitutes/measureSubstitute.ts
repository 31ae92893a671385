import { formatAmount, formatMeasure, formatRatio } from '@/domain/amounts/formatAmount';
import { createAmount, evaluateExpression, type Amount } from '@/domain/amounts/parseAmount';
import {
  convertMeasure,
  getTotalMeasure,
  multiplyMeasure,
  roundMeasure,
  roundSpoons,
  scaleInSystem,
  type MeasureConventions,
} from '@/domain/amounts/scaleAmount';
import { getDimension, getUnitSize, type Measure, type Unit } from '@/domain/amounts/units';

import type { Component, Product, RuleSet, SubstituteRule } from './types';

export interface SubstituteAmount {
  /** Null when the line has no usable amount, and `amountText` is the ratio in words. */
  measure: Measure | null;
  amountText: string;
  /** One entry for each component: "2 tbsp lemon juice". */
  componentTexts: string[];
}

/** A count of these units cannot be converted to an amount of another product. */
const PACKAGE_UNITS = new Set<Unit | null>([
  'bag',
  'ball',
  'bar',
  'batch',
  'block',
  'bottle',
  'box',
  'bunch',
  'can',
  'carton',
  'head',
  'jar',
  'loaf',
  'pack',
  'piece',
  'sachet',
  'sheet',
  'stalk',
  'stick',
  'tub',
]);

/** Shows the proportions of a home-made product when the line's amount is unknown. */
const REFERENCE_BATCH: Measure = { quantity: 6, quantityMax: null, unit: 'tbsp' };

/** Converts a measure of the rule data, which has 15 ml tablespoons, to the cook's units. */
function convertToSystem(measure: Measure, { unitSystem, kitchen }: MeasureConventions): Measure {
  const { unit } = measure;
  if (unit === 'tbsp') {
    return multiplyMeasure(measure, getUnitSize(unit) / getUnitSize(unit, kitchen));
  }
  return unitSystem === 'imperial' && (unit === 'g' || unit === 'ml')
    ? roundMeasure(convertMeasure(measure, unit === 'g' ? 'oz' : 'cup', kitchen), kitchen)
    : measure;
}

function roundInSystem(ruleMeasure: Measure, measures: MeasureConventions): Measure {
  const measure = convertToSystem(ruleMeasure, measures);
  const round = measure.unit === 'tbsp' || measure.unit === 'tsp' ? roundSpoons : roundMeasure;
  const rounded = round(measure, measures.kitchen);
  return rounded.unit === 'cup' ? scaleInSystem(createAmount(measure), 1, measures) : rounded;
}

/** Converts `amount` to a form that applies to a substitute, or returns null when there is none. */
export function resolveAmount(
  amount: Amount,
  ruleSet: RuleSet,
  measures: MeasureConventions
): Amount | null {
  if (amount.expression) {
    const first = resolveAmount(amount.expression.first, ruleSet, measures);
    return first && evaluateExpression({ ...amount.expression, first });
  }
  if (getDimension(amount.unit) !== 'count') {
    // The "1 stick" of "½ cup (1 stick)" measures only the original food.
    return getDimension(amount.secondaryAmount?.unit ?? null) === 'count'
      ? { ...amount, secondaryAmount: null }
      : amount;
  }
  if (ruleSet.isCountable) {
    return createAmount(multiplyMeasure(amount, 1));
  }
  if (amount.secondaryAmount) {
    return createAmount(amount.secondaryAmount);
  }

  const unitMeasure = ruleSet.unitMeasures?.[amount.unit ?? 'item'];
  // In "2 (100 g) eggs" the weight can be of each or of both, but the count is unambiguous.
  const isItemCount = amount.unit === null && ruleSet.itemName !== undefined;
  if (amount.packageSize && !isItemCount) {
    return createAmount(getTotalMeasure(amount));
  }
  if (unitMeasure) {
    const total = { ...multiplyMeasure(amount, unitMeasure.quantity), unit: unitMeasure.unit };
    return createAmount(convertToSystem(total, measures));
  }
  if (amount.unit === 'slice') {
    return ruleSet.isSliceable ? amount : null;
  }
  return amount.unit === null || PACKAGE_UNITS.has(amount.unit) ? null : amount;
}

/** Returns the upper bound of `measure` in grams or millilitres, or null for a count. */
export function getMeasureSize(measure: Measure): number | null {
  if (getDimension(measure.unit) === 'count') {
    return null;
  }
  return (measure.quantityMax ?? measure.quantity) * getUnitSize(measure.unit);
}

/** Returns true when every component has its own measure, so the first one is the product's amount. */
export function isMeasuredByComponents({ portionSize }: Product): boolean {
  return portionSize !== undefined;
}

function measureComponent(
  component: Component,
  product: Product,
  total: Measure,
  measures: MeasureConventions
): Measure {
  if ('fraction' in component) {
    return scaleInSystem(createAmount(total), component.fraction, measures);
  }
  const { portionSize = getUnitSize('cup') } = product;
  const factor = (component.quantity * getUnitSize(total.unit, measures.kitchen)) / portionSize;
  return roundInSystem({ ...multiplyMeasure(total, factor), unit: component.unit }, measures);
}

function measureKnownAmount(
  rule: SubstituteRule,
  amount: Amount,
  measures: MeasureConventions
): SubstituteAmount {
  const { product, ratio = 1, volumeRatio = ratio } = rule;
  const factor = getDimension(amount.unit) === 'mass' ? ratio : volumeRatio;
  const total = scaleInSystem(amount, factor, measures);
  // Components scale from the unrounded total, so that rounding errors do not add up.
  const batch = getMeasureSize(amount) === null ? REFERENCE_BATCH : multiplyMeasure(amount, factor);
  const components = (product.components ?? []).map(component => ({
    name: component.name,
    measure: measureComponent(component, product, batch, measures),
  }));
  const mainComponent = isMeasuredByComponents(product) ? components[0] : undefined;
  return {
    measure: mainComponent?.measure ?? total,
    amountText: mainComponent ? formatMeasure(mainComponent.measure) : formatAmount(total),
    componentTexts: components.map(({ name, measure }) => `${formatMeasure(measure)} ${name}`),
  };
}

/** Scales `amount`, a result of `resolveAmount`, to the substitute and its components. */
export function measureSubstitute(
  rule: SubstituteRule,
  ruleSet: RuleSet,
  amount: Amount | null,
  measures: MeasureConventions
): SubstituteAmount {
  if (amount) {
    return measureKnownAmount(rule, amount, measures);
  }

  const item = ruleSet.itemName === undefined ? undefined : ruleSet.unitMeasures?.item;
  const batch = item ? convertToSystem({ ...item, quantityMax: null }, measures) : REFERENCE_BATCH;
  const { amountText, componentTexts } = measureKnownAmount(rule, createAmount(batch), measures);
  return {
    measure: null,
    amountText: item
      ? `${amountText} per ${ruleSet.itemName}`
      : formatRatio(rule.volumeRatio ?? rule.ratio ?? 1),
    componentTexts,
  };
}
