import { z } from 'zod';

import { CHEF_CARD_LANGUAGES } from './languages';
import type { StoredDraft } from './reaction';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Preferences of this device. They are not synced. */
export const settingsSchema = z.object({
  hasAcceptedDisclaimer: z.boolean().default(false),
  activeChildId: z.string().nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
  chefCardLanguage: z.enum(CHEF_CARD_LANGUAGES).default('en'),
  /** Null until the parent confirms or changes the region's default. */
  emergencyNumber: z.string().nullable().default(null),
  /** Who uses this device, such as "Dad". It is copied to each dose. Empty when unset. */
  caregiverName: z.string().default(''),
  dismissedSetupChildIds: z.array(z.string()).default([]),
  /** When this device last set each daily reminder that has an inexact alarm, by its id. */
  inexactReminderTimes: z.record(z.string(), z.string()).default({}),
  /** The siblings who ate with each child in the last swap, by child id. */
  swapSiblingIds: z.record(z.string(), z.array(z.string())).default({}),
  /** When this device last retried each unresolved scan, by scan id. */
  scanRetryTimes: z.record(z.string(), z.string()).default({}),
  /** When this device last looked up each starred product, by product id. */
  productRefreshTimes: z.record(z.string(), z.string()).default({}),
  /** The diary forms that are open, or were open when the app ended, by entry id. */
  reactionDrafts: z.record(z.string(), z.custom<StoredDraft>()).default({}),
});

export type Settings = z.infer<typeof settingsSchema>;
