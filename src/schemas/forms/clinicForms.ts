import { t } from 'i18next';
import { z } from 'zod';

import { appointmentSchema, testResultSchema } from '../clinic';
import type { RecordFields } from '../records';
import {
  createPastDateSchema,
  createRequiredLineSchema,
  lineSchema,
  notesSchema,
  requireValue,
} from './fields';
import { parseMeasurement } from './measurement';

type AppointmentFields = RecordFields<'appointment'>;

type AppointmentFormValues = Omit<AppointmentFields, 'date' | 'photoNames'> & {
  date: string | null;
};

/** A date before `today` is valid only if it is the appointment's `storedDate`. */
export function createAppointmentFormSchema(
  today: string,
  storedDate?: string
): z.ZodType<AppointmentFields, AppointmentFormValues> {
  const dateSchema = appointmentSchema.shape.date.refine(
    date => date >= today || date === storedDate,
    {
      error: () => t('clinic.errors.pastDate'),
    }
  );
  return appointmentSchema.pick({ time: true, remindDaysBefore: true }).extend({
    date: requireValue(dateSchema.nullable(), () => t('clinic.errors.date')),
    clinic: lineSchema,
  });
}

export const questionFormSchema = z.object({
  question: notesSchema.min(1, { error: () => t('clinic.errors.question') }),
  isAsked: z.boolean(),
  answer: notesSchema,
});

type TestResultFields = RecordFields<'testResult'>;

type TestResultFormValues = Omit<TestResultFields, 'measurement' | 'photoNames'>;

/** The output keeps only the fields that apply to the selected kind of test. */
export function createTestResultFormSchema(
  today: string
): z.ZodType<TestResultFields, TestResultFormValues> {
  return testResultSchema
    .pick({ kind: true, challengeOutcome: true })
    .extend({
      date: createPastDateSchema(today),
      food: createRequiredLineSchema(() => t('allergies.errors.customName')),
      component: lineSchema,
      resultText: lineSchema,
      notes: notesSchema,
    })
    .refine(values => values.kind === 'foodChallenge' || values.resultText !== '', {
      path: ['resultText'],
      error: () => t('clinic.errors.result'),
    })
    .refine(values => values.kind !== 'foodChallenge' || values.challengeOutcome !== null, {
      path: ['challengeOutcome'],
      error: () => t('clinic.errors.outcome'),
    })
    .transform(({ kind, component, resultText, challengeOutcome, ...values }) => ({
      ...values,
      kind,
      component: kind === 'specificIge' ? component : '',
      resultText: kind === 'foodChallenge' ? '' : resultText,
      measurement: parseMeasurement(resultText, kind),
      challengeOutcome: kind === 'foodChallenge' ? challengeOutcome : null,
    }));
}
