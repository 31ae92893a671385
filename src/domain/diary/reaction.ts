import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import type { ReactionFields } from '@/schemas/forms/reactionForm';

const MAX_REACTION_DURATION_HOURS = 24;
export const ONGOING_REACTION_HOURS = 4;
/** A parent who treats first starts the entry, at its default time, after the dose. */
export const MAX_ENTRY_DELAY_MINUTES = 30;

export interface SortKeyRange {
  minSortKey: string;
  maxSortKey: string;
}

/** An entry that is open in the diary form, and may not be stored yet. */
export interface ReactionDraft {
  id: string;
  fields: ReactionFields;
}

export function createBlankReaction(occurredAt: string): ReactionFields {
  return {
    occurredAt,
    food: '',
    eatenAt: null,
    amountEaten: '',
    isThroughBreastMilk: false,
    ruledOutAllergenIds: [],
    symptoms: [],
    notes: '',
    severity: null,
    outcome: '',
    photoNames: [],
    source: null,
  };
}

/** A dose given at `now` can belong only to a recent reaction. */
export function isReactionRecent({ occurredAt }: ReactionFields, now: Date): boolean {
  return differenceInHours(now, occurredAt) < MAX_REACTION_DURATION_HOURS;
}

export function isReactionBlank(reaction: ReactionFields): boolean {
  const { food, eatenAt, amountEaten, isThroughBreastMilk, notes, severity, outcome } = reaction;
  const values = [food, eatenAt, amountEaten, isThroughBreastMilk, notes, severity, outcome];
  return ![...values, ...reaction.symptoms, ...reaction.photoNames].some(Boolean);
}

/** `food` is not required, because it is often unknown. `notes` holds unlisted symptoms. */
export function isReactionIncomplete(reaction: ReactionFields): boolean {
  const hasSymptoms = reaction.symptoms.length > 0 || reaction.notes !== '';
  return !hasSymptoms || !reaction.severity || !reaction.outcome;
}

/** Returns `now` for a reaction in progress, and `occurredAt` for a backdated one. */
export function getInitialDoseTime({ occurredAt }: ReactionFields, now: Date): string {
  return differenceInHours(now, occurredAt) < ONGOING_REACTION_HOURS
    ? now.toISOString()
    : occurredAt;
}

/** Returns the bounds on `occurredAt` of the entries that a dose given at `givenAt` can join. */
export function getJoinablePeriod(givenAt: string): SortKeyRange {
  return {
    minSortKey: subHours(givenAt, ONGOING_REACTION_HOURS).toISOString(),
    maxSortKey: addMinutes(givenAt, MAX_ENTRY_DELAY_MINUTES).toISOString(),
  };
}

/** Returns the latest instant at local `timeOfDay` that is not after `maxInstant`. */
export function getLatestInstantAt(timeOfDay: string, maxInstant: string): string {
  const maxDate = new Date(maxInstant);
  const sameDayDate = parseCalendarDate(toCalendarDate(maxDate), timeOfDay);
  return (sameDayDate > maxDate ? subDays(sameDayDate, 1) : sameDayDate).toISOString();
}
