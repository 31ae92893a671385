import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const foodTrialSchema = baseRecordSchema.extend({
  recordType: z.literal('foodTrial'),
  kind: z.enum(['intro', 'ladder']),
  food: z.string().min(1),
  status: z.enum(['active', 'paused', 'complete']),
});

/** One try of an introduction. `parentId` is the trial. */
export const trialEntrySchema = baseRecordSchema.extend({
  recordType: z.literal('trialEntry'),
  parentId: idSchema,
  date: calendarDateSchema,
  amount: z.string(),
  outcome: z.enum(['noReaction', 'reaction', 'unsure', 'refused']),
  notes: z.string(),
});

/** `parentId` is the trial. */
export const ladderStepSchema = baseRecordSchema.extend({
  recordType: z.literal('ladderStep'),
  parentId: idSchema,
  order: z.number(),
  description: z.string().min(1),
  targetDate: calendarDateSchema.nullable(),
  doneAt: instantSchema.nullable(),
  /** Null unless the step is paused. */
  pauseReason: z.string().nullable(),
});

export type FoodTrial = z.infer<typeof foodTrialSchema>;

export type TrialEntry = z.infer<typeof trialEntrySchema>;

export type LadderStep = z.infer<typeof ladderStepSchema>;
