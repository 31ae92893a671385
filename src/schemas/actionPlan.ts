import { z } from 'zod';

import { calendarDateSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const PLAN_TEMPLATES = ['international', 'northAmerica'] as const;

export const stepKeySchema = z.enum([
  'position',
  'adrenaline',
  'emergencyCall',
  'secondDose',
  'cpr',
  'hospital',
  'stay',
  'findAdrenaline',
  'antihistamine',
  'parentCall',
  'watch',
]);

/** A standard step, whose `text` is null until it is reworded, or a step that the parent added. */
const planStepSchema = z.union([
  z.looseObject({ key: stepKeySchema, text: z.string().nullable() }),
  z.looseObject({ key: z.null(), text: z.string() }),
]);

/** `photoNames` holds the pages of the signed original. */
export const actionPlanSchema = baseRecordSchema.extend({
  recordType: z.literal('actionPlan'),
  template: z.enum(PLAN_TEMPLATES),
  /** Null until the default steps are edited. */
  mildSteps: z.array(planStepSchema).nullable(),
  severeSteps: z.array(planStepSchema).nullable(),
  prescriber: z.string(),
  reviewDate: calendarDateSchema.nullable(),
});

export const contactSchema = baseRecordSchema.extend({
  recordType: z.literal('contact'),
  name: z.string().min(1),
  role: z.string(),
  /** As the parent typed it. */
  phone: z.string().min(1),
  order: z.number(),
});

export type PlanTemplate = (typeof PLAN_TEMPLATES)[number];

export type StepKey = z.infer<typeof stepKeySchema>;

export type PlanStep = z.infer<typeof planStepSchema>;

export type StepListName = 'severeSteps' | 'mildSteps';

export type ActionPlan = z.infer<typeof actionPlanSchema>;

export type Contact = z.infer<typeof contactSchema>;
