import { t } from 'i18next';
import { z } from 'zod';

import { actionPlanSchema, stepKeySchema, stepMetadataShape } from '../actionPlan';
import { medicineSchema } from '../medicine';
import { lineSchema, notesSchema } from './fields';

export const planDetailsFormSchema = actionPlanSchema
  .pick({ template: true, reviewDate: true, photoNames: true })
  .extend({ prescriber: lineSchema, homeAddress: lineSchema, doctorInstructions: notesSchema });

export const deviceInstructionsFormSchema = medicineSchema.pick({ photoNames: true });

export const planStepsFormSchema = z.object({
  steps: z.array(
    z.looseObject({
      key: stepKeySchema.nullable(),
      text: notesSchema.min(1, { error: () => t('emergency.errors.step') }),
      ...stepMetadataShape,
    })
  ),
});

export type PlanStepsFormValues = z.infer<typeof planStepsFormSchema>;
