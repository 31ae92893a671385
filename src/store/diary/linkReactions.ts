import { selectUnlinkedReactions } from '@/database/queries/diaryQueries';
import { selectStoredRecord } from '@/database/recordRows';
import { applyChanges } from '@/database/writes/recordWrites';
import { writeEach, type WriteContext, type WriteResult } from '@/database/writes/writeContext';
import { createBlankReaction } from '@/domain/diary/reaction';
import {
  buildCorrections,
  buildLink,
  COPY_RULES,
  isUneditedCopy,
} from '@/domain/diary/reactionLinks';
import { getSourceKey, type SourceReaction } from '@/domain/diary/reactionSources';
import { listPreviousIds } from '@/domain/records/derivedIds';
import { parseRecord } from '@/domain/records/parseRecord';
import { buildDelete, buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import { findConflicts } from '@/domain/sync/conflicts';
import type { LinkedReaction, Reaction } from '@/schemas/reaction';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { readSourceLinks, type DiaryContext, type SourceLink } from './sourceLinks';

function readStoredRecord({ database }: DiaryContext, id: string): Promise<StoredRecord | null> {
  return database.runExclusive(connection => selectStoredRecord(connection, id));
}

/**
 * True when the parent corrected or deleted the source of an entry, and has not restored the entry
 * since. An unreadable, disputed or unsynced source is not revoked, nor is a deleted ladder step.
 */
async function isSourceRevoked(
  context: DiaryContext,
  { id, source }: LinkedReaction
): Promise<boolean> {
  const record = await readStoredRecord(context, source.recordId);
  const previousId = listPreviousIds(id).at(-1);
  const tombstone = previousId ? await readStoredRecord(context, previousId) : null;
  if (
    !record ||
    record.updatedAt <= source.updatedAt ||
    record.updatedAt <= (tombstone?.updatedAt ?? '')
  ) {
    return false;
  }
  return record.deleted
    ? source.recordType !== 'ladderStep'
    : parseRecord(record) !== null && findConflicts(record).length === 0;
}

/** Returns the `reactions` to which the parent added anything, including a dose. */
async function filterEditedEntries(
  { recordRepository }: DiaryContext,
  reactions: Reaction[]
): Promise<Reaction[]> {
  const doseCounts = await Promise.all(
    reactions.map(({ id: reactionId, childId }) =>
      recordRepository.countRecords({ recordType: 'doseLog', childId, fieldValues: { reactionId } })
    )
  );
  return reactions.filter(
    (reaction, index) => doseCounts[index] !== 0 || !isUneditedCopy(reaction)
  );
}

function buildDeletions(reactions: Reaction[], keptReactions: Reaction[] = []): RecordChange[] {
  return reactions
    .filter(reaction => !keptReactions.includes(reaction))
    .map(({ id }) => buildDelete(id));
}

/**
 * Inserts the entry of `source` under its first unused derived id. Unless `isForced`, it inserts
 * nothing if the entry was deleted after the last edit of `source`.
 */
export async function buildDerivedEntry(
  context: DiaryContext,
  { childId, source }: SourceReaction,
  { isForced = false } = {}
): Promise<RecordChange[]> {
  for (let generation = 0; ; generation += 1) {
    const id = `reaction-${getSourceKey(source)}-${generation}`;
    const record = await readStoredRecord(context, id);
    if (record === null) {
      const fields = {
        ...createBlankReaction(source.details.occurredAt),
        ...source.details,
        source,
      };
      return [buildInsert('reaction', { id, childId }, fields)];
    }
    const entry = parseRecord(record) as Reaction | null;
    const isIdConsumed = record.deleted
      ? isForced || record.updatedAt < source.updatedAt
      : entry !== null && entry.source?.recordId !== source.recordId;
    if (!isIdConsumed) {
      return [];
    }
  }
}

/** Creates or corrects the entry of `link`, and deletes its unedited duplicates. */
async function buildEntryChanges(context: DiaryContext, link: SourceLink): Promise<RecordChange[]> {
  const { source, reactions } = link;
  if (reactions.length === 0) {
    return buildDerivedEntry(context, link);
  }
  const editedReactions = reactions.length > 1 ? await filterEditedEntries(context, reactions) : [];
  const keptReactions = editedReactions.length > 0 ? editedReactions : reactions.slice(0, 1);
  return [
    ...keptReactions.flatMap(reaction => buildCorrections(reaction, source)),
    ...buildDeletions(reactions, keptReactions),
  ];
}

/**
 * Returns the entry that the parent wrote for each of `links`, where there is one. It can be among
 * `orphans`, when a source was deleted and entered again.
 */
async function findCopies(
  context: DiaryContext,
  links: SourceLink[],
  orphans: Reaction[]
): Promise<Map<SourceLink, Reaction>> {
  const copies = new Map<SourceLink, Reaction>();
  const usedIds = new Set<string>();
  for (const { isFormat1Only, getRange, isCopy } of COPY_RULES) {
    const openLinks = links.filter(
      link => !copies.has(link) && link.reactions.every(isUneditedCopy)
    );
    const ranges = openLinks.map(({ childId, source }) => ({
      childId,
      ...getRange(source.details.occurredAt),
    }));
    const reactionLists = await context.database.runExclusive(connection =>
      selectUnlinkedReactions(connection, ranges, { isFormat1Only })
    );
    for (const [index, link] of openLinks.entries()) {
      const copy = [...reactionLists[index]!, ...(isFormat1Only ? [] : orphans)].find(
        reaction =>
          !usedIds.has(reaction.id) &&
          reaction.childId === link.childId &&
          // An entry without a food can be one that the parent separated from the linked entry.
          (reaction.food !== '' || link.reactions.length === 0) &&
          isCopy(reaction, link.source)
      );
      if (copy && (await filterEditedEntries(context, link.reactions)).length === 0) {
        copies.set(link, copy);
        usedIds.add(copy.id);
      }
    }
  }
  return copies;
}

/**
 * Returns the changes after which each reaction in a trial, ladder or OIT plan has one diary entry.
 * It never deletes an entry to which the parent added anything, or whose whole trial was deleted.
 */
export async function buildReactionLinks(context: DiaryContext): Promise<RecordChange[]> {
  const { links, orphans } = await readSourceLinks(context);
  const revocationFlags = await Promise.all(
    orphans.map(orphan => isSourceRevoked(context, orphan))
  );
  const revokedOrphans = orphans.filter((_, index) => revocationFlags[index]);
  const editedOrphans = await filterEditedEntries(context, revokedOrphans);
  const copies = await findCopies(context, links, editedOrphans);

  const changes = buildDeletions(revokedOrphans, editedOrphans);
  for (const link of links) {
    const copy = copies.get(link);
    if (copy) {
      changes.push(buildLink(copy, link.source), ...buildDeletions(link.reactions));
    } else {
      changes.push(...(await buildEntryChanges(context, link)));
    }
  }
  return changes;
}

/** Skips the insert of an entry that sync has delivered meanwhile, which would erase its edits. */
export function applyLinkChanges(
  context: WriteContext,
  changes: RecordChange[]
): Promise<WriteResult> {
  return writeEach(changes, async change => {
    const isStored =
      change.kind === 'insert' &&
      (await selectStoredRecord(context.connection, change.id!)) !== null;
    return applyChanges(context, isStored ? [] : [change]);
  });
}
