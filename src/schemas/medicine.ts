import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema, timeOfDaySchema } from './primitives';
import { baseRecordSchema, mergeableRecordSchema } from './recordEnvelope';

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

/** One physical device or pack at a time: a replacement reuses the record. */
export const medicineSchema = mergeableRecordSchema.extend({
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
  /** Stored when the parent chooses "Finished". `readMedicinePage` also derives it from doses. */
  usedAt: instantSchema.nullable(),
  /**
   * Equals the stored `usedAt` when that only mirrors a dose for a format 1 release, which does not
   * derive stock. This release then ignores the stored value.
   */
  mirroredUsedAt: instantSchema.nullable().default(null),
  /** Identifies the current physical device. Each replacement increments it. */
  deviceIndex: z.int().nonnegative().default(0),
  replacedAt: instantSchema.nullable().default(null),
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
  /** The name of the phone that recorded the dose, or empty. */
  givenBy: z.string().default(''),
  /** The medicine's `deviceIndex` when this dose used up its device, otherwise null. */
  deviceIndex: z.int().nonnegative().nullable().default(null),
  /** True once the parent has said that this is not a duplicate of the adrenaline dose before it. */
  isConfirmedSeparate: z.boolean().default(false),
});

export type Medicine = z.infer<typeof medicineSchema>;

export type StockFields = Pick<
  Medicine,
  'usedAt' | 'mirroredUsedAt' | 'deviceIndex' | 'replacedAt'
>;

/** Returns the stock fields of `medicine`, or those of a new one. */
export function getStockFields(medicine?: StockFields): StockFields {
  const {
    usedAt = null,
    mirroredUsedAt = null,
    deviceIndex = 0,
    replacedAt = null,
  } = medicine ?? {};
  return { usedAt, mirroredUsedAt, deviceIndex, replacedAt };
}

export type MedicineKind = Medicine['kind'];

export type DoseLog = z.infer<typeof doseLogSchema>;
