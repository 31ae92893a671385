import { differenceInHours } from 'date-fns/differenceInHours';

import type { ReactionFields } from '@/schemas/forms/reactionForm';

const MAX_REACTION_DURATION_HOURS = 24;
const ONGOING_REACTION_HOURS = 4;

/** An entry that is open in the diary form, and may not be stored yet. */
export interface ReactionDraft {
  id: string;
  fields: ReactionFields;
}

export function createBlankReaction(occurredAt: string): ReactionFields {
  return { occurredAt, food: '', symptoms: [], severity: null, outcome: '', photoNames: [] };
}

/** A dose given at `now` can belong only to a recent reaction. */
export function isReactionRecent({ occurredAt }: ReactionFields, now: Date): boolean {
  return differenceInHours(now, occurredAt) < MAX_REACTION_DURATION_HOURS;
}

export function isReactionBlank(reaction: ReactionFields): boolean {
  const { food, symptoms, severity, outcome, photoNames } = reaction;
  return !food && !severity && !outcome && symptoms.length === 0 && photoNames.length === 0;
}

/** The suspected food is not required, because it is often unknown. */
export function isReactionIncomplete({ symptoms, severity, outcome }: ReactionFields): boolean {
  return symptoms.length === 0 || !severity || !outcome;
}

/**
 * Returns `now` for a reaction in progress, and `occurredAt` for one that is entered
 * retrospectively.
 */
export function getInitialDoseTime({ occurredAt }: ReactionFields, now: Date): string {
  return differenceInHours(now, occurredAt) < ONGOING_REACTION_HOURS
    ? now.toISOString()
    : occurredAt;
}
