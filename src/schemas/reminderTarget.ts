import { z } from 'zod';

import { idSchema } from './primitives';

/** The record that a tap on a notification opens. The operating system stores it. */
export const reminderTargetSchema = z.object({
  recordType: z.enum(['medicine', 'oitPlan', 'appointment', 'doseLog']),
  recordId: idSchema,
  childId: idSchema,
});

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
