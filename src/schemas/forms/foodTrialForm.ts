import { t } from 'i18next';

import { foodTrialSchema, type FoodTrial } from '../foodTrial';
import type { RecordFields } from '../records';
import { createRequiredLineSchema, notesSchema } from './fields';

export type FoodTrialFields = Omit<RecordFields<'foodTrial'>, 'kind'>;

export const foodTrialFormSchema = foodTrialSchema
  .pick({ status: true, prescribedDate: true })
  .extend({ food: createRequiredLineSchema(() => t('trials.errors.food')), notes: notesSchema });

export function getFoodTrialFormValues(trial: FoodTrial | null): FoodTrialFields {
  return {
    food: trial?.food ?? '',
    status: trial?.status ?? 'active',
    prescribedDate: trial?.prescribedDate ?? null,
    notes: trial?.notes ?? '',
  };
}
