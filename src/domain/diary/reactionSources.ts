import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getMiddayInstant, toCalendarDate } from '@/domain/dates/calendarDate';
import type { LadderStep, TrialEntry } from '@/schemas/foodTrial';
import type { OitDose } from '@/schemas/oit';
import type { Reaction, ReactionSource } from '@/schemas/reaction';

/** A parent who deals with an evening's reaction first pauses the ladder the next morning. */
const MAX_PAUSE_DELAY_DAYS = 1;

export type SourceRecord = TrialEntry | LadderStep | OitDose;

/** One reaction in a trial, ladder or OIT plan. */
export interface SourceReaction {
  childId: string;
  source: ReactionSource;
  /** The `getSourceKey` of `source`, and of each pause that records the same reaction. */
  sourceKeys: string[];
}

type SourceEvent = Pick<ReactionSource, 'pausedAt' | 'hasTime'> &
  Omit<ReactionSource['details'], 'food' | 'amountEaten'>;

function listEntryEvents({
  outcome,
  date,
  createdAt,
  updatedAt,
  notes,
}: TrialEntry): SourceEvent[] {
  // The time of recording lets a dose that is given soon afterwards join the diary entry.
  const occurredAt =
    [updatedAt, createdAt].find(instant => toCalendarDate(new Date(instant)) === date) ??
    getMiddayInstant(date);
  return outcome === 'reaction' || outcome === 'unsure'
    ? [{ pausedAt: null, hasTime: false, occurredAt, notes }]
    : [];
}

function listPauseEvents({ pauses }: LadderStep): SourceEvent[] {
  return pauses
    .filter(pause => pause.reason === 'reaction')
    .map(({ pausedAt, notes }) => ({
      pausedAt,
      hasTime: false,
      occurredAt: pausedAt,
      notes,
    }));
}

function listDoseEvents({ reaction, takenAt }: OitDose): SourceEvent[] {
  return reaction === null
    ? []
    : [{ pausedAt: null, hasTime: true, occurredAt: takenAt, notes: reaction }];
}

function listEvents(record: SourceRecord): SourceEvent[] {
  switch (record.recordType) {
    case 'trialEntry':
      return listEntryEvents(record);
    case 'ladderStep':
      return listPauseEvents(record);
    case 'oitDose':
      return listDoseEvents(record);
  }
}

/** Returns the reactions that `record` holds. */
export function listReactionSources(
  record: SourceRecord,
  exposure: Pick<Reaction, 'food' | 'amountEaten'>
): SourceReaction[] {
  const { recordType, id: recordId, childId, parentId, updatedAt } = record;
  const isUncertain = recordType === 'trialEntry' && record.outcome === 'unsure';
  return listEvents(record).map(({ pausedAt, hasTime, ...details }) => ({
    childId,
    source: {
      recordType,
      recordId,
      parentId,
      pausedAt,
      updatedAt,
      hasTime,
      isUncertain,
      details: { ...details, ...exposure },
    },
    sourceKeys: [getSourceKey({ recordId, pausedAt })],
  }));
}

/** True if a pause at `pausedAt` can record the same reaction as a trial entry at `entryAt`. */
export function isWithinPauseDelay(entryAt: Date | string, pausedAt: Date | string): boolean {
  const dayCount = differenceInCalendarDays(pausedAt, entryAt);
  return dayCount >= 0 && dayCount <= MAX_PAUSE_DELAY_DAYS;
}

function isPauseForEntry(
  pause: ReactionSource,
  { pausedAt, parentId, details }: ReactionSource
): boolean {
  return (
    pausedAt === null &&
    parentId === pause.parentId &&
    isWithinPauseDelay(details.occurredAt, pause.details.occurredAt)
  );
}

function addPause(item: SourceReaction, pause: SourceReaction): SourceReaction {
  const { details } = item.source;
  const notes = [...new Set([details.notes, pause.source.details.notes])]
    .filter(Boolean)
    .join('\n');
  return {
    ...item,
    source: { ...item.source, isUncertain: false, details: { ...details, notes } },
    sourceKeys: [...item.sourceKeys, ...pause.sourceKeys],
  };
}

/** Merges each ladder pause in `items` (oldest first) into the trial entry that caused it. */
export function mergeRepeatedPauses(items: SourceReaction[]): SourceReaction[] {
  const mergedItems = items.filter(item => item.source.pausedAt === null);
  for (const pause of items.filter(item => item.source.pausedAt !== null)) {
    const index = mergedItems.findLastIndex(item => isPauseForEntry(pause.source, item.source));
    if (index < 0) {
      mergedItems.push(pause);
    } else {
      mergedItems[index] = addPause(mergedItems[index]!, pause);
    }
  }
  return mergedItems;
}

/** Returns a string that identifies one reaction of a source record, and is valid inside an id. */
export function getSourceKey({
  recordId,
  pausedAt,
}: Pick<ReactionSource, 'recordId' | 'pausedAt'>): string {
  return pausedAt === null ? recordId : `${recordId}-${Date.parse(pausedAt).toString(36)}`;
}

/** False while `occurredAt` is copied from a source that records only a date. */
export function hasKnownTime({ occurredAt, source }: Reaction): boolean {
  return source === null || source.hasTime || source.details.occurredAt !== occurredAt;
}

/** True for the entry of a "Possible reaction", until the parent gives it a severity. */
export function isReactionUncertain({ source, severity }: Reaction): boolean {
  return source !== null && source.isUncertain && severity === null;
}
