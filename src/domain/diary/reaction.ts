import type { ReactionFields } from '@/schemas/forms/reactionForm';

/** An entry that is open in the diary form, and may not be stored yet. */
export interface ReactionDraft {
  id: string;
  fields: ReactionFields;
}

export function createBlankReaction(occurredAt: string): ReactionFields {
  return { occurredAt, food: '', symptoms: [], severity: null, outcome: '', photoNames: [] };
}

export function isReactionBlank(reaction: ReactionFields): boolean {
  const { food, symptoms, severity, outcome, photoNames } = reaction;
  return !food && !severity && !outcome && symptoms.length === 0 && photoNames.length === 0;
}

/** The suspected food is not required, because it is often unknown. */
export function isReactionUnfinished({ symptoms, severity, outcome }: ReactionFields): boolean {
  return symptoms.length === 0 || !severity || !outcome;
}
