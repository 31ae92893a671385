import { t } from 'i18next';
import { z } from 'zod';

import { WEIGHT_UNITS, type Child } from '../child';
import type { RecordFields } from '../records';
import {
  fromKilograms,
  getWeightEntry,
  toKilograms,
  type WeightFields,
  type WeightUnit,
} from '../weight';
import { createDecimalSchema, formatDecimalInput } from './decimal';
import { createPastDateSchema, createRequiredLineSchema } from './fields';

const WEIGHT_RANGES = { kg: { min: 0.5, max: 200 }, lb: { min: 1, max: 440 } };
const OUNCES_PER_POUND = 16;

const KILOGRAMS_PATTERN = /(?:kgs?|kilos?|kilograms?)\.?$/i;
/** The group is the ounces of "18 lb 4 oz". */
const POUNDS_PATTERN = /(?:lbs?|pounds?)\.?,?\s*(?:(1[0-5]|\d)\s*(?:oz|ounces?)?\.?)?$/i;

const NO_WEIGHT: WeightFields = { weightKg: null, weightEntry: null };

interface WeightInput {
  text: string;
  unit: WeightUnit;
}

export type ChildFormValues = Pick<Child, 'name' | 'dob' | 'hasAsthma' | 'photoNames'> & {
  weight: WeightInput;
};

export function formatWeightInput(weightKg: number | null, unit: WeightUnit): string {
  return formatDecimalInput(weightKg && fromKilograms(weightKg, unit));
}

/** A typed unit overrides the selected one. */
function splitWeightInput({ text, unit }: WeightInput): WeightInput & { ounces: number } {
  const poundsMatch = POUNDS_PATTERN.exec(text);
  if (poundsMatch) {
    return {
      text: text.slice(0, poundsMatch.index) || text,
      unit: 'lb',
      ounces: Number(poundsMatch[1] ?? 0),
    };
  }
  return {
    text: text.replace(KILOGRAMS_PATTERN, '') || text,
    unit: KILOGRAMS_PATTERN.test(text) ? 'kg' : unit,
    ounces: 0,
  };
}

/** A weight that equals `previous`, in either unit, keeps its date. */
function createWeightSchema(
  previous: WeightFields,
  today: string
): z.ZodType<WeightFields, WeightInput> {
  return z
    .object({ text: z.string().trim(), unit: z.enum(WEIGHT_UNITS) })
    .transform((input, context) => {
      const { text, unit, ounces } = splitWeightInput(input);
      const { data: weight, error } = createDecimalSchema({
        ...WEIGHT_RANGES[unit],
        unit,
      }).safeParse(text);
      error?.issues.forEach(({ message }) =>
        context.addIssue({ code: 'custom', path: ['text'], message })
      );
      if (!weight) {
        return NO_WEIGHT;
      }
      if (previous.weightKg !== null && input.text === formatWeightInput(previous.weightKg, unit)) {
        const { weightKg } = previous;
        const entry = getWeightEntry(previous);
        const isSameUnit = unit === (entry?.unit ?? 'kg');
        return {
          weightKg,
          weightEntry: isSameUnit
            ? previous.weightEntry
            : { weightKg, unit, date: entry?.date ?? null },
        };
      }
      const weightKg = toKilograms(weight + ounces / OUNCES_PER_POUND, unit);
      return { weightKg, weightEntry: { weightKg, unit, date: today } };
    });
}

export function createChildFormSchema(
  today: string,
  child?: Child
): z.ZodType<RecordFields<'child'>, ChildFormValues> {
  return z
    .object({
      name: createRequiredLineSchema(() => t('children.errors.nameRequired')),
      dob: createPastDateSchema(today, () => t('children.errors.futureBirthDate')).nullable(),
      weight: createWeightSchema(child ?? NO_WEIGHT, today),
      hasAsthma: z.boolean(),
      photoNames: z.array(z.string()),
    })
    .transform(({ weight, ...fields }) => ({ ...fields, ...weight }));
}

export function getChildFormValues(regionCode: string | null, child?: Child): ChildFormValues {
  const weight = child ?? NO_WEIGHT;
  const defaultUnit = weight.weightKg === null && regionCode === 'US' ? 'lb' : 'kg';
  const unit = getWeightEntry(weight)?.unit ?? defaultUnit;
  return {
    name: child?.name ?? '',
    dob: child?.dob ?? null,
    weight: { text: formatWeightInput(weight.weightKg, unit), unit },
    hasAsthma: child?.hasAsthma ?? false,
    photoNames: child?.photoNames ?? [],
  };
}
