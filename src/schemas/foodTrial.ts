import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const TRIAL_STATUSES = ['active', 'paused', 'complete'] as const;

export const TRIAL_OUTCOMES = ['noReaction', 'refused', 'unsure', 'reaction'] as const;

export const PAUSE_REASONS = ['reaction', 'illness', 'refused', 'clinicAdvice', 'other'] as const;

export const foodTrialSchema = baseRecordSchema.extend({
  recordType: z.literal('foodTrial'),
  kind: z.enum(['intro', 'ladder']),
  food: z.string().min(1),
  status: z.enum(TRIAL_STATUSES),
  /** The day on which the allergist set a ladder. Null for an introduction. */
  prescribedDate: calendarDateSchema.nullable(),
  notes: z.string(),
  /** The parent's own interval, after which Today lists the food. */
  offerIntervalDays: z.int().positive().nullable().default(null),
  /** True when `offerIntervalDays` is set. Queries filter by equality only. */
  isRecurring: z.boolean().default(false),
});

/** One offer of an introduction's food or of a ladder step. `parentId` is the trial. */
export const trialEntrySchema = baseRecordSchema.extend({
  recordType: z.literal('trialEntry'),
  parentId: idSchema,
  date: calendarDateSchema,
  amount: z.string(),
  outcome: z.enum(TRIAL_OUTCOMES),
  notes: z.string(),
  /** Null for an introduction. A reference, so that deleting a step keeps its reactions. */
  stepId: idSchema.nullable().default(null),
});

export const stepPauseSchema = z.looseObject({
  reason: z.enum(PAUSE_REASONS),
  notes: z.string(),
  pausedAt: instantSchema,
  resumedAt: instantSchema.nullable(),
});

/** `parentId` is the trial. */
export const ladderStepSchema = baseRecordSchema.extend({
  recordType: z.literal('ladderStep'),
  parentId: idSchema,
  order: z.number(),
  description: z.string().min(1),
  targetDate: calendarDateSchema.nullable(),
  doneAt: instantSchema.nullable(),
  /** Oldest first. Resumed pauses are kept, so that a reaction stays visible. */
  pauses: z.array(stepPauseSchema),
  recipeId: idSchema.nullable().default(null),
});

export type FoodTrial = z.infer<typeof foodTrialSchema>;

export type TrialEntry = z.infer<typeof trialEntrySchema>;

export type StepPause = z.infer<typeof stepPauseSchema>;

export type LadderStep = z.infer<typeof ladderStepSchema>;
