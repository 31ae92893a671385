import { z } from 'zod';

import { calendarDateSchema, timeOfDaySchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const TEST_KINDS = ['skinPrick', 'specificIge', 'foodChallenge'] as const;

export const CHALLENGE_OUTCOMES = ['reacted', 'noReaction', 'inconclusive'] as const;

export const APPOINTMENT_REMINDER_DAYS = [1, 3, 7];

export const APPOINTMENT_REMINDER_TIME = '18:00';

export const appointmentSchema = baseRecordSchema.extend({
  recordType: z.literal('appointment'),
  date: calendarDateSchema,
  time: timeOfDaySchema.nullable(),
  /** The clinic or clinician. It can be empty. */
  clinic: z.string(),
  /** Null for no reminder. */
  remindDaysBefore: z.int().positive().nullable(),
});

const measurementSchema = z.object({
  comparator: z.enum(['<', '≤', '=', '≥', '>']),
  /** Millimetres for a skin prick test, and kU/L for specific IgE. */
  value: z.number().nonnegative(),
});

export const testResultSchema = baseRecordSchema.extend({
  recordType: z.literal('testResult'),
  date: calendarDateSchema,
  food: z.string().min(1),
  kind: z.enum(TEST_KINDS),
  /** The protein of a component test, such as "Ara h 2". Empty for the whole food. */
  component: z.string(),
  /** As typed. Empty for a food challenge. */
  resultText: z.string(),
  /** Null when `resultText` does not parse. */
  measurement: measurementSchema.nullable(),
  challengeOutcome: z.enum(CHALLENGE_OUTCOMES).nullable(),
  notes: z.string(),
});

export const clinicQuestionSchema = baseRecordSchema.extend({
  recordType: z.literal('clinicQuestion'),
  question: z.string().min(1),
  isAsked: z.boolean(),
  answer: z.string(),
});

export type Appointment = z.infer<typeof appointmentSchema>;

export type Measurement = z.infer<typeof measurementSchema>;

export type TestResult = z.infer<typeof testResultSchema>;

export type ClinicQuestion = z.infer<typeof clinicQuestionSchema>;
