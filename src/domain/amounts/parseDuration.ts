import { numericQuantity } from 'numeric-quantity';

const MINUTES_BY_UNIT: Record<string, number> = { d: 24 * 60, h: 60, m: 1, s: 1 / 60 };
/** Captures the quantity, the unit's initial and the minutes of "1h30". */
const TERM_PATTERN =
  /((?:\d{1,2} ?)?[¼-¾]|(?:\d{1,2} )?\d\/\d|\d{1,6}(?:[.,]\d{1,9})?) ?([dhms])(?:(?<=h)(\d\d)\b(?! ?m))?/g;

/**
 * Returns the minutes of "PT1H30M", "1½ hours" or "1 hr 30 mins", or 0 when `duration` states none. A
 * range gives its upper bound.
 */
export function parseDuration(duration: string): number {
  // In ISO 8601, an "M" before the days or the "T" counts months.
  const text = duration.replace(/^P(?:\d+Y)?\d+M(?=\d+D|T)/, '').toLowerCase();
  const bounds = text
    .split(/(?:[-–]|\bto) ?(?=[\d¼-¾])/)
    .map(bound =>
      [...bound.matchAll(TERM_PATTERN)].reduce(
        (sum, [, quantity = '', unit = '', minutes = 0]) =>
          sum +
          numericQuantity(quantity.replace(',', '.')) * (MINUTES_BY_UNIT[unit] ?? 0) +
          Number(minutes),
        0
      )
    );
  return Math.round(Math.max(...bounds));
}
