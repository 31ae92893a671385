import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { findWholeWords } from '@/domain/foods/findWholeWords';
import { buildUpdate, type UpdateChange } from '@/domain/records/recordChanges';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { Reaction, ReactionSource } from '@/schemas/reaction';

import { isReactionBlank, ONGOING_REACTION_HOURS } from './reaction';

const TEXT_FIELDS = ['food', 'amountEaten', 'notes'] as const;
const DETAIL_FIELDS = ['occurredAt', ...TEXT_FIELDS] as const;

export const MAX_COPY_DELAY_DAYS = 14;
/** An entry that is saved this soon after its `occurredAt` has the form's default time. */
const MAX_FORM_DURATION_MINUTES = 30;

function getMinutesBetween(first: string, second: string): number {
  return Math.abs(differenceInMinutes(first, second));
}

/** A copy of a ladder pause names the step, which is the source's `amountEaten`. */
function getSourceNames({ recordType, details }: ReactionSource): string[] {
  const names = recordType === 'ladderStep' ? [details.food, details.amountEaten] : [details.food];
  return names.map(normalizeSearchText);
}

/** True for an entry of the same day that names the same food, or of the same hours with no food. */
export function isSameReaction({ occurredAt, food }: Reaction, source: ReactionSource): boolean {
  if (food === '') {
    return getMinutesBetween(occurredAt, source.details.occurredAt) < ONGOING_REACTION_HOURS * 60;
  }
  return (
    isSameDay(occurredAt, source.details.occurredAt) &&
    getSourceNames(source).some(name => findWholeWords(food, name).length > 0)
  );
}

/** A format 1 release started a copy with only the food, at the time of copying. */
export function isFormat1Copy(
  { occurredAt, createdAt, food }: Reaction,
  source: ReactionSource
): boolean {
  return (
    occurredAt > source.details.occurredAt &&
    differenceInDays(occurredAt, source.details.occurredAt) < MAX_COPY_DELAY_DAYS &&
    getMinutesBetween(createdAt, occurredAt) < MAX_FORM_DURATION_MINUTES &&
    getSourceNames(source).some(name => [name, `${name} oit`].includes(normalizeSearchText(food)))
  );
}

/** Links an existing entry to `source`. Only its empty fields take the source's values. */
export function buildLink(reaction: Reaction, source: ReactionSource): UpdateChange {
  const entries = TEXT_FIELDS.map(name => [name, reaction[name] || source.details[name]] as const);
  return buildUpdate(reaction, { ...Object.fromEntries(entries), source });
}

/** Copies a correction of `source` to the fields of `reaction` that the parent has not edited. */
export function buildCorrections(reaction: Reaction, source: ReactionSource): UpdateChange[] {
  const previousSource = reaction.source;
  // Sync can deliver an entry before the version of its source from which it was copied.
  if (previousSource === null || source.updatedAt <= previousSource.updatedAt) {
    return [];
  }
  const changedNames = DETAIL_FIELDS.filter(
    name => source.details[name] !== previousSource.details[name]
  );
  const entries = changedNames
    .filter(name => reaction[name] === previousSource.details[name])
    .map(name => [name, source.details[name]] as const);
  return changedNames.length > 0
    ? [buildUpdate(reaction, { ...Object.fromEntries(entries), source })]
    : [];
}

/** True when `reaction` holds nothing except what was copied from its source. */
export function isUneditedCopy(reaction: Reaction): boolean {
  return (
    DETAIL_FIELDS.every(name => reaction[name] === reaction.source?.details[name]) &&
    isReactionBlank({ ...reaction, food: '', amountEaten: '', notes: '' })
  );
}
