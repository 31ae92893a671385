import { t } from 'i18next';
import { numericQuantity } from 'numeric-quantity';
import { z } from 'zod';

/** Matches "1,000" and "1.250", where the separator is either decimal or thousands. */
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface DecimalOptions {
  min: number;
  max: number;
  /** The unit that the field displays. It is accepted after the number. */
  unit: string;
}

/** Returns the field text that `createDecimalSchema` parses back to `value`. */
export function formatDecimalInput(value: number | null): string {
  const text = value === null ? '' : String(value);
  return AMBIGUOUS_SEPARATOR_PATTERN.test(text) ? `${text}0` : text;
}

function removeUnit(text: string, unit: string): string {
  const hasUnit = text.toLowerCase().endsWith(unit.toLowerCase());
  return hasUnit ? text.slice(0, text.length - unit.length).trim() : text;
}

/** Parses a typed number with a decimal point or comma. Empty text parses to null. */
export function createDecimalSchema(options: DecimalOptions): z.ZodType<number | null, string> {
  const { min, max, unit } = options;

  return z
    .string()
    .trim()
    .transform((input, context) => {
      if (input === '') {
        return null;
      }
      const text = removeUnit(input, unit);
      const value = numericQuantity(text.replaceAll(',', '.'), { round: false });
      if (Number.isNaN(value)) {
        context.addIssue(t('validation.notANumber'));
      } else if (value < min || value > max) {
        context.addIssue(t('validation.outOfRange', { min, max, unit }));
      } else if (AMBIGUOUS_SEPARATOR_PATTERN.test(text) && value * 1000 <= max) {
        const integer = text.replace(/[.,]/, '');
        context.addIssue(
          t('validation.ambiguous', { integer, decimal: formatDecimalInput(value) })
        );
      }
      return value;
    });
}
