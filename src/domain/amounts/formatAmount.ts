import type { Amount } from './parseAmount';
import { type Measure, type Unit, UNITS } from './units';

const FRACTION_GLYPHS: [number, string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];

const DECIMAL_UNITS = new Set<Unit | null>(['g', 'kg', 'ml', 'cl', 'dl', 'l']);

function findFractionGlyph(quantity: number): string | undefined {
  return FRACTION_GLYPHS.find(([fraction]) => Math.abs(fraction - (quantity % 1)) < 0.004)?.[1];
}

/** Returns false for a decimal in a unit that is measured in fractions, such as "0.38 cup". */
export function isMeasurable({ quantity, unit }: Measure): boolean {
  return (
    DECIMAL_UNITS.has(unit) ||
    Number.isInteger(quantity) ||
    findFractionGlyph(quantity) !== undefined
  );
}

function formatQuantity(quantity: number, unit: Unit | null): string {
  if (Number.isInteger(quantity)) {
    return String(quantity);
  }
  const glyph = DECIMAL_UNITS.has(unit) ? undefined : findFractionGlyph(quantity);
  return glyph ? `${Math.floor(quantity) || ''}${glyph}` : String(Number(quantity.toFixed(3)));
}

function formatRange({ quantity, quantityMax, unit }: Measure): string {
  const lower = formatQuantity(quantity, unit);
  return quantityMax === null ? lower : `${lower}–${formatQuantity(quantityMax, unit)}`;
}

function formatUnitSuffix({ quantity, quantityMax, unit }: Measure): string {
  if (unit === null) {
    return '';
  }
  const isPlural = (quantityMax ?? quantity) > 1;
  // The symbol "l" is confusable with the digit 1.
  if (unit === 'l') {
    return isPlural ? ' litres' : ' litre';
  }
  return ` ${isPlural ? (UNITS[unit].plural ?? unit) : unit}`;
}

export function formatMeasure(measure: Measure): string {
  return formatRange(measure) + formatUnitSuffix(measure);
}

export function formatAmount(amount: Amount): string {
  const { secondaryAmount, packageSize, expression } = amount;
  if (expression) {
    const { first, operator, second } = expression;
    return `${formatAmount(first)} ${operator} ${formatAmount(second)}`;
  }
  if (packageSize) {
    return `${formatRange(amount)} × ${formatMeasure(packageSize)}${formatUnitSuffix(amount)}`;
  }
  return secondaryAmount
    ? `${formatMeasure(amount)} (${formatMeasure(secondaryAmount)})`
    : formatMeasure(amount);
}

/** Describes `ratio` in words, for a line whose amount is unknown. */
export function formatRatio(ratio: number): string {
  if (ratio === 1) {
    return 'Same amount';
  }
  if (ratio === 0.5) {
    return 'Half the amount';
  }
  if (ratio === 2) {
    return 'Twice the amount';
  }
  if (ratio > 1) {
    return `${formatQuantity(ratio, null)} times the amount`;
  }
  return `${findFractionGlyph(ratio) ?? `${Math.round(ratio * 100)}%`} of the amount`;
}
