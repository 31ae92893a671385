import { t } from 'i18next';
import { z } from 'zod';

import { TRIAL_OUTCOMES, type TrialEntry } from '../foodTrial';
import type { RecordFields } from '../records';
import {
  createPastDateSchema,
  createRequiredLineSchema,
  lineSchema,
  notesSchema,
  requireValue,
} from './fields';

export type TrialEntryFormFields = Omit<RecordFields<'trialEntry'>, 'stepId'>;

type TrialEntryFormValues = Omit<TrialEntryFormFields, 'outcome'> & {
  outcome: TrialEntry['outcome'] | null;
};

/** `notOffered` adds the food without an entry. */
export const FIRST_TASTE_OUTCOMES = [...TRIAL_OUTCOMES, 'notOffered'] as const;

export type FirstTasteOutcome = (typeof FIRST_TASTE_OUTCOMES)[number];

export type FirstTasteFormValues = Omit<TrialEntryFormFields, 'outcome'> & {
  food: string;
  outcome: FirstTasteOutcome | null;
};

export type FirstTasteFields = FirstTasteFormValues & { outcome: FirstTasteOutcome };

const entryTextSchema = z.object({ amount: lineSchema, notes: notesSchema });

export function createTrialEntryFormSchema(
  today: string
): z.ZodType<TrialEntryFormFields, TrialEntryFormValues> {
  return entryTextSchema.extend({
    date: createPastDateSchema(today),
    outcome: requireValue(z.enum(TRIAL_OUTCOMES).nullable(), () => t('trials.errors.outcome')),
  });
}

export function createFirstTasteFormSchema(
  today: string
): z.ZodType<FirstTasteFields, FirstTasteFormValues> {
  return entryTextSchema.extend({
    food: createRequiredLineSchema(() => t('trials.errors.food')),
    date: createPastDateSchema(today),
    outcome: requireValue(z.enum(FIRST_TASTE_OUTCOMES).nullable(), () =>
      t('trials.errors.outcome')
    ),
  });
}

/** `outcome` has no default, so that an entry is never recorded as reaction-free by omission. */
export function getTrialEntryFormValues(
  entry: TrialEntry | null,
  today: string
): TrialEntryFormValues {
  return {
    date: entry?.date ?? today,
    amount: entry?.amount ?? '',
    outcome: entry?.outcome ?? null,
    notes: entry?.notes ?? '',
  };
}
