import { z } from 'zod';

import { idSchema, instantSchema, timeOfDaySchema } from './primitives';
import { baseRecordSchema, mergeableRecordSchema } from './recordEnvelope';

export const OIT_DOSE_STATUSES = ['given', 'partial', 'skipped'] as const;

export const COFACTORS = ['illness', 'asthma', 'exercise', 'poorSleep'] as const;

/** One merge unit, so that concurrent prescriptions conflict instead of mixing. */
export const PRESCRIPTION_FIELDS = [
  'doseMg',
  'measuredAmount',
  'dailyDoseCount',
  'previousPrescriptions',
] as const;

const prescriptionSchema = z.object({
  /** Milligrams of protein. */
  doseMg: z.number().positive(),
  dailyDoseCount: z.int().positive(),
});

export const oitPlanSchema = mergeableRecordSchema.extend({
  recordType: z.literal('oitPlan'),
  food: z.string().min(1),
  ...prescriptionSchema.shape,
  /** The measured amount, in the clinic's words. */
  measuredAmount: z.string(),
  schedule: z.string(),
  doseTimes: z.array(timeOfDaySchema),
  clinicRules: z.string(),
  /** The clinic's rest period after each dose. */
  restHours: z.number().positive().nullable().default(null),
  active: z.boolean(),
  /** Oldest first. `replacedAt` is the start of the next prescription. */
  previousPrescriptions: z.array(
    prescriptionSchema
      .extend({ measuredAmount: z.string().optional(), replacedAt: instantSchema })
      .loose()
  ),
});

/** `parentId` is the plan. */
export const oitDoseSchema = baseRecordSchema.extend({
  recordType: z.literal('oitDose'),
  parentId: idSchema,
  takenAt: instantSchema,
  status: z.enum(OIT_DOSE_STATUSES),
  /** The milligrams of protein that were taken. 0 for a skipped dose. */
  doseMg: z.number().nonnegative(),
  /** Null when no reaction is recorded. */
  reaction: z.string().min(1).nullable(),
  cofactors: z.array(z.enum(COFACTORS)),
  notes: z.string(),
  /** The name of the phone that recorded the dose, or empty. */
  givenBy: z.string().default(''),
});

export interface Prescription extends z.infer<typeof prescriptionSchema> {
  measuredAmount: string;
  /** Unique within a plan. Null for the first prescription, which covers every earlier dose. */
  startedAt: string | null;
}

export type OitPlan = z.infer<typeof oitPlanSchema>;

export type PrescriptionFields = Pick<OitPlan, (typeof PRESCRIPTION_FIELDS)[number]>;

export type OitDose = z.infer<typeof oitDoseSchema>;
