import { z } from 'zod';

import { idSchema, instantSchema, timeOfDaySchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const oitPlanSchema = baseRecordSchema.extend({
  recordType: z.literal('oitPlan'),
  food: z.string().min(1),
  /** Milligrams of protein. */
  doseMg: z.number().positive(),
  /** The measured amount, in the clinic's words. */
  measuredAmount: z.string(),
  schedule: z.string(),
  doseTimes: z.array(timeOfDaySchema),
  clinicRules: z.string(),
  active: z.boolean(),
});

/** `parentId` is the plan. */
export const oitDoseSchema = baseRecordSchema.extend({
  recordType: z.literal('oitDose'),
  parentId: idSchema,
  takenAt: instantSchema,
  status: z.enum(['given', 'partial', 'skipped']),
  doseMg: z.number().nonnegative(),
  reaction: z.string().nullable(),
  cofactors: z.array(z.string()),
});

export type OitPlan = z.infer<typeof oitPlanSchema>;

export type OitDose = z.infer<typeof oitDoseSchema>;
