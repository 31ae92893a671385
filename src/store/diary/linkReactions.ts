import { addDays } from 'date-fns/addDays';

import { selectLinkedReactions, selectSourceRecords } from '@/database/diaryQueries';
import { selectStoredRecord } from '@/database/recordRows';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { createBlankReaction } from '@/domain/diary/reaction';
import {
  buildCorrections,
  buildLink,
  isFormat1Copy,
  isSameReaction,
  isUneditedCopy,
  MAX_COPY_DELAY_DAYS,
} from '@/domain/diary/reactionLinks';
import { getSourceKey, listReactionSources } from '@/domain/diary/reactionSources';
import { parseRecord } from '@/domain/records/parseRecord';
import { buildDelete, buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import { formatSourceAmount } from '@/presenters/diaryText';
import type { Reaction, ReactionSource } from '@/schemas/reaction';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import type { StoreContext } from '../storeContext';

type LinkContext = Pick<StoreContext, 'database' | 'recordRepository'>;

interface ChildSource {
  childId: string;
  source: ReactionSource;
}

function readStoredRecord({ database }: LinkContext, id: string): Promise<StoredRecord | null> {
  return database.runExclusive(connection => selectStoredRecord(connection, id));
}

async function readFoodsByParentId({
  recordRepository,
}: LinkContext): Promise<Map<string, string>> {
  const trials = await recordRepository.listRecords({ recordType: 'foodTrial' });
  const plans = await recordRepository.listRecords({ recordType: 'oitPlan' });
  return new Map([...trials, ...plans].map(({ id, food }) => [id, food]));
}

async function readSourcesByKey(
  { database, recordRepository }: LinkContext,
  foodsByParentId: Map<string, string>
): Promise<Map<string, ChildSource>> {
  const records = await database.runExclusive(selectSourceRecords);
  const steps = await recordRepository.listRecords({ recordType: 'ladderStep' });
  const items = records.flatMap(record => {
    const food = foodsByParentId.get(record.parentId);
    const amountEaten = formatSourceAmount(record, steps);
    const sources = food === undefined ? [] : listReactionSources(record, { food, amountEaten });
    return sources.map(source => ({ childId: record.childId, source }));
  });
  return new Map(excludeRepeatedPauses(items).map(item => [getSourceKey(item.source), item]));
}

/** A pause on the day of a try that had a reaction records that same reaction. */
function excludeRepeatedPauses(items: ChildSource[]): ChildSource[] {
  const getDayKey = ({ source }: ChildSource): string =>
    source.parentId + toCalendarDate(new Date(source.details.occurredAt));
  const entryDayKeys = new Set(items.filter(item => item.source.pausedAt === null).map(getDayKey));
  return items.filter(item => item.source.pausedAt === null || !entryDayKeys.has(getDayKey(item)));
}

/** True when the source was corrected or deleted, as opposed to unreadable or not yet synced. */
async function isSourceWithdrawn(context: LinkContext, source: ReactionSource): Promise<boolean> {
  const record = await readStoredRecord(context, source.recordId);
  return (
    record !== null &&
    record.updatedAt > source.updatedAt &&
    (record.deleted || parseRecord(record) !== null)
  );
}

async function isRemovable(
  { recordRepository }: LinkContext,
  reaction: Reaction
): Promise<boolean> {
  const { id: reactionId, childId } = reaction;
  const doseQuery = { recordType: 'doseLog', childId, fieldValues: { reactionId } } as const;
  return isUneditedCopy(reaction) && (await recordRepository.countRecords(doseQuery)) === 0;
}

/** Returns nothing when the entry was deleted after the reaction was last recorded. */
async function buildDerivedEntry(
  context: LinkContext,
  { childId, source }: ChildSource,
  generation = 0
): Promise<RecordChange[]> {
  const id = `reaction-${getSourceKey(source)}-${generation}`;
  const storedRecord = await readStoredRecord(context, id);
  if (storedRecord === null) {
    const fields = { ...createBlankReaction(source.details.occurredAt), ...source.details, source };
    return [buildInsert('reaction', { id, childId }, fields)];
  }
  const isRecordedAgain =
    storedRecord.deleted && storedRecord.updatedAt < (source.pausedAt ?? source.updatedAt);
  return isRecordedAgain ? buildDerivedEntry(context, { childId, source }, generation + 1) : [];
}

type CopyTest = (reaction: Reaction, source: ReactionSource) => Promise<boolean> | boolean;

/** Links each of `items` to the entry that the parent wrote for it, or else to a new entry. */
async function buildMissingLinks(
  context: LinkContext,
  items: ChildSource[],
  excludedIds: Set<string>
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  const remainingItems = new Set(items);
  const isOldCopy: CopyTest = async (reaction, source) =>
    isFormat1Copy(reaction, source) &&
    (await readStoredRecord(context, reaction.id))?.source === undefined;

  // Every source is tried with the stronger test before any is tried with the weaker one.
  for (const isCopy of [isSameReaction, isOldCopy]) {
    for (const item of remainingItems) {
      const { occurredAt } = item.source.details;
      const reactions = await context.recordRepository.listRecords({
        recordType: 'reaction',
        childId: item.childId,
        minSortKey: addDays(occurredAt, -1).toISOString(),
        maxSortKey: addDays(occurredAt, MAX_COPY_DELAY_DAYS).toISOString(),
      });
      for (const reaction of reactions.filter(({ id }) => !excludedIds.has(id))) {
        if (await isCopy(reaction, item.source)) {
          changes.push(buildLink(reaction, item.source));
          excludedIds.add(reaction.id);
          remainingItems.delete(item);
          break;
        }
      }
    }
  }
  for (const item of remainingItems) {
    changes.push(...(await buildDerivedEntry(context, item)));
  }
  return changes;
}

/**
 * Returns the changes after which each reaction in a trial, ladder or OIT plan has one diary entry.
 * It never deletes an entry to which the parent added anything, or whose whole trial was deleted.
 */
export async function buildReactionLinks(context: LinkContext): Promise<RecordChange[]> {
  const foodsByParentId = await readFoodsByParentId(context);
  if (foodsByParentId.size === 0) {
    return [];
  }
  const sourcesByKey = await readSourcesByKey(context, foodsByParentId);
  const reactions = await context.database.runExclusive(selectLinkedReactions);
  // Two phones can link different entries to one source. The edited one is kept.
  reactions.sort((first, second) => Number(isUneditedCopy(first)) - Number(isUneditedCopy(second)));

  const changes: RecordChange[] = [];
  const unlinkedSources = new Map(sourcesByKey);
  const excludedIds = new Set<string>();
  for (const reaction of reactions) {
    const { id, source } = reaction;
    if (source === null || !foodsByParentId.has(source.parentId)) {
      continue;
    }
    const key = getSourceKey(source);
    const item = unlinkedSources.get(key);
    if (item) {
      changes.push(...buildCorrections(reaction, item.source));
      unlinkedSources.delete(key);
      excludedIds.add(id);
    } else if (
      (await isRemovable(context, reaction)) &&
      (sourcesByKey.has(key) || (await isSourceWithdrawn(context, source)))
    ) {
      changes.push(buildDelete(id));
      excludedIds.add(id);
    }
  }
  return [
    ...changes,
    ...(await buildMissingLinks(context, [...unlinkedSources.values()], excludedIds)),
  ];
}
