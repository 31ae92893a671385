import { z } from 'zod';

import { calendarDateSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const childSchema = baseRecordSchema.extend({
  recordType: z.literal('child'),
  name: z.string().min(1),
  dob: calendarDateSchema.nullable(),
  weightKg: z.number().positive().nullable(),
  hasAsthma: z.boolean(),
});

export type Child = z.infer<typeof childSchema>;
