import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import type { LadderStep, TrialEntry } from '@/schemas/foodTrial';
import type { OitDose } from '@/schemas/oit';
import type { Reaction, ReactionSource } from '@/schemas/reaction';

/** Midday keeps the date in most other time zones. */
const UNKNOWN_TIME_OF_DAY = '12:00';

export type SourceRecord = TrialEntry | LadderStep | OitDose;

type SourceEvent = Pick<ReactionSource, 'pausedAt' | 'hasTime'> &
  Omit<ReactionSource['details'], 'food' | 'amountEaten'>;

function listEntryEvents({ outcome, date, createdAt, notes }: TrialEntry): SourceEvent[] {
  // The time of entry lets a dose that is given soon afterwards join the diary entry.
  const occurredAt =
    toCalendarDate(new Date(createdAt)) === date
      ? createdAt
      : parseCalendarDate(date, UNKNOWN_TIME_OF_DAY).toISOString();
  return outcome === 'reaction' ? [{ pausedAt: null, hasTime: false, occurredAt, notes }] : [];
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
): ReactionSource[] {
  const { recordType, id: recordId, parentId, updatedAt } = record;
  return listEvents(record).map(({ pausedAt, hasTime, ...details }) => ({
    recordType,
    recordId,
    parentId,
    pausedAt,
    updatedAt,
    hasTime,
    details: { ...details, ...exposure },
  }));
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
