import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema, timeOfDaySchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const MEDICINE_KINDS = [
  'autoInjector',
  'nasalSpray',
  'antihistamine',
  'inhaler',
  'other',
] as const;

const calendarMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** One physical device or pack. */
export const medicineSchema = baseRecordSchema.extend({
  recordType: z.literal('medicine'),
  name: z.string().min(1),
  kind: z.enum(MEDICINE_KINDS),
  /** Free text, as the parent copied it from the prescription. */
  prescribedDose: z.string(),
  location: z.string(),
  /** `YYYY-MM-DD`, or `YYYY-MM` for a pack that is in date through the end of that month. */
  expiry: z.union([calendarDateSchema, calendarMonthSchema]).nullable(),
  remindDaysBefore: z.int().nonnegative(),
  dailyTimes: z.array(timeOfDaySchema),
  usedAt: instantSchema.nullable(),
});

export const doseLogSchema = baseRecordSchema.extend({
  recordType: z.literal('doseLog'),
  /** A reference, not an owner: the dose is kept when its medicine is deleted. */
  medicineId: idSchema.nullable(),
  /** The diary entry during which the dose was given. Also a reference. */
  reactionId: idSchema.nullable(),
  drug: z.string().min(1),
  amount: z.string(),
  isAdrenaline: z.boolean(),
  givenAt: instantSchema,
});

export type Medicine = z.infer<typeof medicineSchema>;

export type DoseLog = z.infer<typeof doseLogSchema>;
