import { isMeasurable } from './formatAmount';
import type { Kitchen } from './kitchen';
import { createAmount, evaluateExpression, type Amount } from './parseAmount';
import { getUnitSize, type Measure, type Unit } from './units';

export interface MeasureConventions {
  /** The system of most of the recipe's amounts. */
  unitSystem: 'metric' | 'imperial';
  kitchen: Kitchen;
}

/** The largest relative error that rounding may add before a smaller unit is used. */
const ROUNDING_TOLERANCE = 0.07;

const QUARTERS = [0, 1 / 4, 1 / 2, 3 / 4, 1];
const HALVES = [0, 1 / 2, 1];

/** The fractions that kitchen tools measure. Other non-metric units use quarters. */
const MEASURABLE_FRACTIONS: Partial<Record<Unit, number[]>> = {
  cup: [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1],
  tbsp: HALVES,
  dsp: HALVES,
  tsp: [0, 1 / 8, 1 / 4, 1 / 2, 3 / 4, 1],
  'fl oz': HALVES,
};

/** For each unit, the smallest quantity that it expresses and the unit to use below that. */
const SMALLER_UNITS: Partial<Record<Unit, { minimum: number; unit: Unit }>> = {
  kg: { minimum: 1, unit: 'g' },
  l: { minimum: 1, unit: 'ml' },
  dl: { minimum: 1, unit: 'ml' },
  cl: { minimum: 1, unit: 'ml' },
  lb: { minimum: 1 / 2, unit: 'oz' },
  gallon: { minimum: 1 / 2, unit: 'cup' },
  quart: { minimum: 1 / 2, unit: 'cup' },
  pint: { minimum: 1 / 4, unit: 'fl oz' },
  'fl oz': { minimum: 1, unit: 'tbsp' },
  cup: { minimum: 1 / 4, unit: 'tbsp' },
  tbsp: { minimum: 1, unit: 'tsp' },
  dsp: { minimum: 1, unit: 'tsp' },
};

/** For each unit, a larger unit and the quantity of it from which it is easier to measure. */
const LARGER_UNITS: Partial<Record<Unit, { threshold: number; unit: Unit }>> = {
  tsp: { threshold: 1, unit: 'tbsp' },
  tbsp: { threshold: 0.48, unit: 'cup' },
};

/** Units without a defined size, whose quantities are rounded to integers. */
const IMPRECISE_UNITS = new Set<Unit | null>([
  'dash',
  'dollop',
  'drizzle',
  'drop',
  'handful',
  'knob',
  'pinch',
  'splash',
]);

function roundToStep(quantity: number, step: number): number {
  return Number((Math.max(1, Math.round(quantity / step)) * step).toFixed(2));
}

function roundQuantity(quantity: number, unit: Unit | null): number {
  if (unit === 'g' || unit === 'ml') {
    return roundToStep(quantity, quantity < 30 ? 1 : 5);
  }
  if (unit === 'kg' || unit === 'l') {
    return roundToStep(quantity, 0.05);
  }
  if (quantity >= 10 || IMPRECISE_UNITS.has(unit)) {
    return roundToStep(quantity, 1);
  }

  if (unit === 'tsp' && quantity >= 1) {
    return roundToStep(quantity, quantity < 2 ? 0.25 : 0.5);
  }

  const integerPart = Math.floor(quantity);
  if (quantity === integerPart && quantity > 0) {
    return quantity;
  }
  return ((unit && MEASURABLE_FRACTIONS[unit]) ?? QUARTERS)
    .map(fraction => integerPart + fraction)
    .filter(candidate => candidate > 0)
    .reduce((nearest, candidate) =>
      Math.abs(candidate - quantity) < Math.abs(nearest - quantity) ? candidate : nearest
    );
}

export function multiplyMeasure(measure: Measure, factor: number): Measure {
  return {
    quantity: measure.quantity * factor,
    quantityMax: measure.quantityMax === null ? null : measure.quantityMax * factor,
    unit: measure.unit,
  };
}

export function convertMeasure(measure: Measure, unit: Unit, kitchen?: Kitchen): Measure {
  const factor = getUnitSize(measure.unit, kitchen) / getUnitSize(unit, kitchen);
  return { ...multiplyMeasure(measure, factor), unit };
}

function roundInUnit({ quantity, quantityMax, unit }: Measure): Measure {
  const rounded = roundQuantity(quantity, unit);
  const roundedMax = quantityMax === null ? null : roundQuantity(quantityMax, unit);
  return { quantity: rounded, quantityMax: roundedMax === rounded ? null : roundedMax, unit };
}

function roundInLargestUnit(measure: Measure, kitchen?: Kitchen): Measure {
  const { quantity, unit } = measure;
  const rounded = roundInUnit(measure);
  const smaller = unit && SMALLER_UNITS[unit];
  // A large `quantity` keeps its unit, because the smaller unit would need a high count.
  const isLarge = quantity >= (unit === 'cup' ? 1 : 2);
  const isAccurate = Math.abs(rounded.quantity - quantity) <= quantity * ROUNDING_TOLERANCE;
  return smaller && (rounded.quantity < smaller.minimum || !(isAccurate || isLarge))
    ? roundInLargestUnit(convertMeasure(measure, smaller.unit, kitchen), kitchen)
    : rounded;
}

function findLargerUnit(measure: Measure, kitchen?: Kitchen): Unit | null {
  const larger = measure.unit && LARGER_UNITS[measure.unit];
  return larger && convertMeasure(measure, larger.unit, kitchen).quantity >= larger.threshold
    ? larger.unit
    : null;
}

/** Rounds to a quantity that a cook can measure, in a unit of the same system. */
export function roundMeasure(measure: Measure, kitchen?: Kitchen): Measure {
  const largerUnit = findLargerUnit(measure, kitchen);
  return largerUnit
    ? roundMeasure(convertMeasure(measure, largerUnit, kitchen), kitchen)
    : roundInLargestUnit(measure, kitchen);
}

/** Rounds like `roundMeasure`, but takes the nearest tablespoons over a more exact count of teaspoons. */
export function roundSpoons(measure: Measure, kitchen: Kitchen): Measure {
  const tablespoons = convertMeasure(measure, 'tbsp', kitchen);
  return roundMeasure(tablespoons.quantity >= 1 ? roundInUnit(tablespoons) : measure, kitchen);
}

/** Returns the total of an amount: 800 g for "2 x 400 g tins". */
export function getTotalMeasure(amount: Amount): Measure {
  const { packageSize } = amount;
  return packageSize
    ? { ...multiplyMeasure(amount, packageSize.quantity), unit: packageSize.unit }
    : multiplyMeasure(amount, 1);
}

/** Scales every part of `amount`. Packages become their total, since pack sizes differ. */
export function scaleAmount(amount: Amount, ratio: number, kitchen?: Kitchen): Amount {
  const { secondaryAmount, packageSize, expression } = amount;
  if (expression) {
    return evaluateExpression({
      ...expression,
      first: scaleAmount(expression.first, ratio, kitchen),
      second: scaleAmount(expression.second, ratio, kitchen),
    });
  }
  if (ratio === 1 && isMeasurable(amount) && !packageSize && !findLargerUnit(amount, kitchen)) {
    return amount;
  }
  const total = createAmount(
    roundMeasure(multiplyMeasure(getTotalMeasure(amount), ratio), kitchen)
  );
  return secondaryAmount
    ? { ...total, secondaryAmount: roundMeasure(multiplyMeasure(secondaryAmount, ratio), kitchen) }
    : total;
}

/** Scaling turns many tablespoons into cups, for which a metric recipe uses millilitres. */
export function scaleInSystem(amount: Amount, ratio: number, measures: MeasureConventions): Amount {
  const { unitSystem, kitchen } = measures;
  const scaled = scaleAmount(amount, ratio, kitchen);
  const hasNewCups = scaled.unit === 'cup' && amount.unit !== 'cup' && !amount.expression;
  return hasNewCups && unitSystem === 'metric'
    ? { ...scaled, ...roundMeasure(convertMeasure(multiplyMeasure(amount, ratio), 'ml', kitchen)) }
    : scaled;
}

/** Scales an amount of the recipe's own food, whose packages keep their size. */
export function scaleServings(amount: Amount, scale: number, measures: MeasureConventions): Amount {
  if (scale === 1) {
    return amount;
  }
  const { packageSize } = amount;
  return { ...scaleInSystem({ ...amount, packageSize: null }, scale, measures), packageSize };
}
