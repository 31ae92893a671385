import { z } from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Preferences of this device. They are not synced. */
export const settingsSchema = z.object({
  hasAcceptedDisclaimer: z.boolean().default(false),
  activeChildId: z.string().nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;
