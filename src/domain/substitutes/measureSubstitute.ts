import { formatAmount, formatMeasure, formatRatio } from '@/domain/amounts/formatAmount';
import type { Amount } from '@/domain/amounts/parseAmount';
import {
  convertMeasure,
  getTotalMeasure,
  multiplyMeasure,
  roundMeasure,
  roundSpoons,
  scaleAmount,
} from '@/domain/amounts/scaleAmount';
import { getDimension, getUnitSize, type Measure, type Unit } from '@/domain/amounts/units';

import type { Component, Product, RuleSet, SubstituteRule } from './types';

export type UnitSystem = 'metric' | 'imperial';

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

function createAmount(measure: Measure): Amount {
  return { ...measure, secondaryAmount: null, packageSize: null };
}

/** Converts a measure that the engine introduced, such as the weight of a banana, to `unitSystem`. */
function convertToSystem(measure: Measure, unitSystem: UnitSystem): Measure {
  if (unitSystem === 'metric') {
    return measure;
  }
  if (measure.unit === 'g') {
    return roundMeasure(convertMeasure(measure, 'oz'));
  }
  return measure.unit === 'ml' ? roundMeasure(convertMeasure(measure, 'cup')) : measure;
}

function roundInSystem(measure: Measure, unitSystem: UnitSystem): Measure {
  const isSpoon = measure.unit === 'tbsp' || measure.unit === 'tsp';
  const rounded = isSpoon ? roundSpoons(measure) : roundMeasure(measure);
  return rounded.unit === 'cup'
    ? scaleInSystem(createAmount(measure), 1, unitSystem)
    : convertToSystem(rounded, unitSystem);
}

/** Converts `amount` to a form that applies to a substitute, or returns null when there is none. */
export function resolveAmount(
  amount: Amount,
  ruleSet: RuleSet,
  unitSystem: UnitSystem
): Amount | null {
  if (getDimension(amount.unit) !== 'count') {
    return amount;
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
    return createAmount(convertToSystem(total, unitSystem));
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

/** Scaling turns many tablespoons into cups, for which a metric recipe uses millilitres. */
function scaleInSystem(amount: Amount, ratio: number, unitSystem: UnitSystem): Amount {
  const scaled = scaleAmount(amount, ratio);
  const hasNewCups = scaled.unit === 'cup' && amount.unit !== 'cup';
  return hasNewCups && unitSystem === 'metric'
    ? { ...scaled, ...roundMeasure(convertMeasure(multiplyMeasure(amount, ratio), 'ml')) }
    : scaled;
}

function measureComponent(
  component: Component,
  product: Product,
  total: Measure,
  unitSystem: UnitSystem
): Measure {
  if ('fraction' in component) {
    return scaleInSystem(createAmount(total), component.fraction, unitSystem);
  }
  const { portionSize = getUnitSize('cup') } = product;
  const factor = (component.quantity * getUnitSize(total.unit)) / portionSize;
  return roundInSystem({ ...multiplyMeasure(total, factor), unit: component.unit }, unitSystem);
}

function measureKnownAmount(
  rule: SubstituteRule,
  amount: Amount,
  unitSystem: UnitSystem
): SubstituteAmount {
  const { product, ratio = 1, volumeRatio = ratio } = rule;
  const factor = getDimension(amount.unit) === 'mass' ? ratio : volumeRatio;
  const total = scaleInSystem(amount, factor, unitSystem);
  // Components scale from the unrounded total, so that rounding errors do not add up.
  const batch = getMeasureSize(amount) === null ? REFERENCE_BATCH : multiplyMeasure(amount, factor);
  const components = (product.components ?? []).map(component => ({
    name: component.name,
    measure: measureComponent(component, product, batch, unitSystem),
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
  unitSystem: UnitSystem
): SubstituteAmount {
  if (amount) {
    return measureKnownAmount(rule, amount, unitSystem);
  }

  const item = ruleSet.itemName === undefined ? undefined : ruleSet.unitMeasures?.item;
  const batch = item
    ? convertToSystem({ ...item, quantityMax: null }, unitSystem)
    : REFERENCE_BATCH;
  const { amountText, componentTexts } = measureKnownAmount(rule, createAmount(batch), unitSystem);
  return {
    measure: null,
    amountText: item
      ? `${amountText} per ${ruleSet.itemName}`
      : formatRatio(rule.volumeRatio ?? rule.ratio ?? 1),
    componentTexts,
  };
}
