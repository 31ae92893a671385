import { t } from 'i18next';
import type { z } from 'zod';

import { foodTrialSchema, type FoodTrial } from '../foodTrial';
import type { RecordFields } from '../records';
import { createDecimalSchema, formatDecimalInput } from './decimal';
import { createRequiredLineSchema, notesSchema } from './fields';

const MAX_OFFER_INTERVAL_DAYS = 90;

export type FoodTrialFields = Omit<RecordFields<'foodTrial'>, 'kind'>;

type FoodTrialFormValues = Omit<FoodTrialFields, 'isRecurring' | 'offerIntervalDays'> & {
  offerIntervalDays: string;
};

export const DEFAULT_TRIAL_FIELDS: FoodTrialFields = {
  food: '',
  status: 'active',
  prescribedDate: null,
  notes: '',
  offerIntervalDays: null,
  isRecurring: false,
};

export function createFoodTrialFormSchema(): z.ZodType<FoodTrialFields, FoodTrialFormValues> {
  return foodTrialSchema
    .pick({ status: true, prescribedDate: true })
    .extend({
      food: createRequiredLineSchema(() => t('trials.errors.food')),
      notes: notesSchema,
      offerIntervalDays: createDecimalSchema({
        min: 1,
        max: MAX_OFFER_INTERVAL_DAYS,
        unit: t('medicines.fields.dayUnit'),
      }).refine(value => value === null || Number.isInteger(value), {
        error: () => t('trials.errors.interval'),
      }),
    })
    .transform(fields => ({ ...fields, isRecurring: fields.offerIntervalDays !== null }));
}

export function getFoodTrialFormValues(trial: FoodTrial | null): FoodTrialFormValues {
  const { food, status, prescribedDate, notes, offerIntervalDays } = trial ?? DEFAULT_TRIAL_FIELDS;
  return {
    food,
    status,
    prescribedDate,
    notes,
    offerIntervalDays: formatDecimalInput(offerIntervalDays),
  };
}
