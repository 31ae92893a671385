import { z } from 'zod';

import { calendarDateSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const actionPlanSchema = baseRecordSchema.extend({
  recordType: z.literal('actionPlan'),
  /** Null until the default steps are edited. */
  mildSteps: z.array(z.string()).nullable(),
  severeSteps: z.array(z.string()).nullable(),
  prescriber: z.string(),
  reviewDate: calendarDateSchema.nullable(),
});

export const contactSchema = baseRecordSchema.extend({
  recordType: z.literal('contact'),
  name: z.string().min(1),
  role: z.string(),
  phone: z.string().min(1),
  order: z.number(),
});

export type ActionPlan = z.infer<typeof actionPlanSchema>;

export type Contact = z.infer<typeof contactSchema>;
