import { z } from 'zod';

import { calendarDateSchema, idSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;

/** Repeats `weightKg`, because a format 1 release changes the weight and leaves this field. */
const weightEntrySchema = z.object({
  weightKg: z.number().positive(),
  unit: z.enum(WEIGHT_UNITS),
  date: calendarDateSchema.nullable(),
});

export const childSchema = baseRecordSchema.extend({
  recordType: z.literal('child'),
  name: z.string().min(1),
  dob: calendarDateSchema.nullable(),
  weightKg: z.number().positive().nullable(),
  /** The unit in which, and the date on which, the weight was entered. */
  weightEntry: weightEntrySchema.nullable().default(null),
  hasAsthma: z.boolean(),
  /** Tells another device which allergies to expect. It never filters them. */
  allergyIds: z.array(idSchema).optional(),
  /** The child that this duplicate was merged into. */
  mergedIntoId: idSchema.optional(),
  /** Children of the same name that a parent has confirmed as different. */
  distinctChildIds: z.array(idSchema).optional(),
});

export type Child = z.infer<typeof childSchema>;
