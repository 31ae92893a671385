import { z } from 'zod';

import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const reactionSchema = baseRecordSchema.extend({
  recordType: z.literal('reaction'),
  occurredAt: instantSchema,
  food: z.string(),
  symptoms: z.array(z.string()),
  severity: z.enum(['mild', 'moderate', 'severe', 'anaphylaxis']).nullable(),
  medsGiven: z.string(),
  outcome: z.string(),
});

export type Reaction = z.infer<typeof reactionSchema>;
