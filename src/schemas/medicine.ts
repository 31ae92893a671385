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

export const MAX_REMIND_DAYS_BEFORE = 365;

const CALENDAR_MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

export function isCalendarMonth(expiry: string): boolean {
  return CALENDAR_MONTH_PATTERN.test(expiry);
}

/** One physical device or pack. */
export const medicineSchema = baseRecordSchema.extend({
  recordType: z.literal('medicine'),
  name: z.string().min(1),
  kind: z.enum(MEDICINE_KINDS),
  /** Free text, as the parent copied it from the prescription. */
  prescribedDose: z.string(),
  location: z.string(),
  /** `YYYY-MM-DD`, or `YYYY-MM` for a pack that is in date through the end of that month. */
  expiry: z.union([calendarDateSchema, z.string().regex(CALENDAR_MONTH_PATTERN)]).nullable(),
  remindDaysBefore: z.int().nonnegative().max(MAX_REMIND_DAYS_BEFORE),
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

export type MedicineKind = Medicine['kind'];

export type DoseLog = z.infer<typeof doseLogSchema>;
