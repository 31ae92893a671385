import { t } from 'i18next';
import { z } from 'zod';

import { ladderStepSchema, stepPauseSchema, type LadderStep } from '../foodTrial';
import { createPastDateSchema, createRequiredLineSchema, lineSchema, requireValue } from './fields';

export type LadderStepFormValues = Pick<
  LadderStep,
  'description' | 'targetDate' | 'pauses' | 'recipeId'
> & {
  doneDate: string | null;
};

export function createLadderStepFormSchema(
  today: string
): z.ZodType<LadderStepFormValues, LadderStepFormValues> {
  return ladderStepSchema.pick({ targetDate: true, pauses: true }).extend({
    recipeId: z.string().nullable(),
    description: createRequiredLineSchema(() => t('trials.errors.description')),
    doneDate: createPastDateSchema(today).nullable(),
  });
}

export const stepPauseFormSchema = z.object({
  reason: requireValue(stepPauseSchema.shape.reason.nullable(), () => t('trials.errors.reason')),
  notes: lineSchema,
});

export type StepPauseFields = z.output<typeof stepPauseFormSchema>;
