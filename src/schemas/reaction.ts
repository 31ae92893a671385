import { z } from 'zod';

import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const REACTION_SEVERITIES = ['mild', 'moderate', 'severe', 'anaphylaxis'] as const;

/** The medication given is not stored here: it is the dose logs that have this `reactionId`. */
export const reactionSchema = baseRecordSchema.extend({
  recordType: z.literal('reaction'),
  occurredAt: instantSchema,
  food: z.string(),
  /** Symptom keys. They are plain strings so that a key from a later release stays readable. */
  symptoms: z.array(z.string()),
  /** Chosen by the parent, and never derived from `symptoms`. */
  severity: z.enum(REACTION_SEVERITIES).nullable(),
  outcome: z.string(),
});

export type Reaction = z.infer<typeof reactionSchema>;
