import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const REACTION_SEVERITIES = ['mild', 'moderate', 'severe', 'anaphylaxis'] as const;

export const SOURCE_RECORD_TYPES = ['trialEntry', 'ladderStep', 'oitDose'] as const;

/** The trial entry, ladder pause or OIT dose in which a reaction was first recorded. */
const reactionSourceSchema = z.object({
  recordType: z.enum(SOURCE_RECORD_TYPES),
  recordId: idSchema,
  /** The trial or OIT plan. */
  parentId: idSchema,
  /** Identifies one pause of a ladder step. Null for the other types. */
  pausedAt: instantSchema.nullable(),
  /** The version of the source record from which `details` were copied. */
  updatedAt: instantSchema,
  /** False when the source has only a date, so that the time of `details.occurredAt` is arbitrary. */
  hasTime: z.boolean(),
  /** True for a trial entry whose outcome is "Possible reaction". */
  isUncertain: z.boolean(),
  /** The values last copied from the source. A field of the entry that differs was edited. */
  details: z.object({
    occurredAt: instantSchema,
    food: z.string(),
    amountEaten: z.string(),
    notes: z.string(),
  }),
});

/** The medication given is not stored here: it is the dose logs that have this `reactionId`. */
export const reactionSchema = baseRecordSchema.extend({
  recordType: z.literal('reaction'),
  occurredAt: instantSchema,
  food: z.string(),
  eatenAt: instantSchema.nullable().default(null),
  amountEaten: z.string().default(''),
  isThroughBreastMilk: z.boolean().default(false),
  /** The `getAllergenId` of each suspect in `food` that the parent marked as not the cause. */
  ruledOutAllergenIds: z.array(z.string()).default([]),
  /** Symptom keys. They are plain strings so that a key from a later release stays readable. */
  symptoms: z.array(z.string()),
  /** Other symptoms and details, in the parent's words. */
  notes: z.string().default(''),
  /** Chosen by the parent, and never derived from `symptoms`. */
  severity: z.enum(REACTION_SEVERITIES).nullable(),
  outcome: z.string(),
  source: reactionSourceSchema.nullable().default(null),
});

export type Reaction = z.infer<typeof reactionSchema>;

export type ReactionSource = z.infer<typeof reactionSourceSchema>;

export type LinkedReaction = Reaction & { source: ReactionSource };

/** The unsaved input of a diary form. For a stored entry, `fields` holds only the changed fields. */
export interface StoredDraft {
  childId: string;
  fields: Partial<Reaction>;
}
