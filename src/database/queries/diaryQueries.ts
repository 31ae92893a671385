import { getJoinablePeriod, isReactionBlank, type SortKeyRange } from '@/domain/diary/reaction';
import type { SourceRecord } from '@/domain/diary/reactionSources';
import type { ReactionFood } from '@/domain/diary/suspectedFoods';
import { parseRecord } from '@/domain/records/parseRecord';
import type { DoseLog } from '@/schemas/medicine';
import type { LinkedReaction, Reaction } from '@/schemas/reaction';
import type { RecordOf, RecordType } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import type { RecordRepository } from '../recordRepository';
import { toStoredRecord, type RecordRow } from '../recordRows';

interface ReactionFoodRow {
  id: string;
  occurred_at: string;
  food: string;
  ruled_out_ids: string;
  is_uncertain: number;
}

/**
 * Returns the latest diary entry for each suspected food: definite reactions first, then the newest.
 * It skips schema parsing, so it is fast and includes entries that only a later release can read.
 */
export async function selectReactionFoods(
  connection: SqlConnection,
  childId: string
): Promise<ReactionFood[]> {
  const rows = await connection.selectRows<ReactionFoodRow>(
    // SQLite takes `id` from the row that has the maximum.
    `SELECT id, max(sort_key) AS occurred_at, payload ->> 'food' AS food,
       ifnull(payload -> 'ruledOutAllergenIds', '[]') AS ruled_out_ids,
       (payload ->> '$.source.isUncertain' IS 1 AND payload ->> 'severity' IS NULL) AS is_uncertain
     FROM records INDEXED BY reaction_foods
     WHERE deleted = 0 AND deletion_staged = 0 AND record_type = 'reaction' AND child_id = ?
       AND typeof(food) = 'text' AND food <> '' AND datetime(sort_key) IS NOT NULL
     GROUP BY food, ruled_out_ids, is_uncertain ORDER BY is_uncertain, occurred_at DESC`,
    [childId]
  );
  return rows.map(row => ({
    id: row.id,
    childId,
    occurredAt: row.occurred_at,
    food: row.food,
    ruledOutAllergenIds: JSON.parse(row.ruled_out_ids) as string[],
    isUncertain: row.is_uncertain === 1,
  }));
}

/** Returns the allergens that a parent ruled out in a linked diary entry, by the id of its source. */
export async function selectRuledOutIdsBySourceId(
  connection: SqlConnection,
  childId: string
): Promise<Record<string, string[]>> {
  const rows = await connection.selectRows<{ source_id: string; ruled_out_ids: string }>(
    `SELECT payload ->> '$.source.recordId' AS source_id,
       ifnull(payload -> 'ruledOutAllergenIds', '[]') AS ruled_out_ids
     FROM records INDEXED BY reaction_foods
     WHERE deleted = 0 AND deletion_staged = 0 AND record_type = 'reaction' AND child_id = ?
       AND ruled_out_ids <> '[]' AND source_id IS NOT NULL`,
    [childId]
  );
  return Object.fromEntries(rows.map(row => [row.source_id, JSON.parse(row.ruled_out_ids)]));
}

/** Includes staged deletions, which Undo can still reverse. `condition` is never user input. */
async function selectMatchingRecords<T extends RecordType>(
  connection: SqlConnection,
  recordType: T,
  condition: string
): Promise<RecordOf<T>[]> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT * FROM records WHERE deleted = 0 AND record_type = ? AND ${condition}
     ORDER BY sort_key, id`,
    [recordType]
  );
  return rows.flatMap(row => parseRecord(toStoredRecord(row)) ?? []) as RecordOf<T>[];
}

/** Returns the trial entries, ladder steps and OIT doses that record a reaction. */
export async function selectSourceRecords(connection: SqlConnection): Promise<SourceRecord[]> {
  return [
    ...(await selectMatchingRecords(
      connection,
      'trialEntry',
      "payload ->> 'outcome' IN ('reaction', 'unsure')"
    )),
    ...(await selectMatchingRecords(
      connection,
      'ladderStep',
      `instr(payload -> 'pauses', '"reaction"')`
    )),
    ...(await selectMatchingRecords(connection, 'oitDose', "payload ->> 'reaction' IS NOT NULL")),
  ];
}

export async function selectLinkedReactions(connection: SqlConnection): Promise<LinkedReaction[]> {
  const condition = "payload ->> 'source' IS NOT NULL";
  return (await selectMatchingRecords(connection, 'reaction', condition)) as LinkedReaction[];
}

/** Returns the entries without a source in each of `ranges`. A format 1 entry lacks that field. */
export async function selectUnlinkedReactions(
  connection: SqlConnection,
  ranges: (SortKeyRange & { childId: string })[],
  { isFormat1Only }: { isFormat1Only: boolean }
): Promise<Reaction[][]> {
  const rows = await connection.selectRows<RecordRow & { range_index: number }>(
    `SELECT bounds.key AS range_index, records.* FROM json_each(?) AS bounds CROSS JOIN records
     WHERE deleted = 0 AND deletion_staged = 0 AND record_type = 'reaction'
       AND child_id = bounds.value ->> 'childId'
       AND sort_key BETWEEN bounds.value ->> 'minSortKey' AND bounds.value ->> 'maxSortKey'
       AND payload ->> 'source' IS NULL AND (NOT ? OR json_type(payload, '$.source') IS NULL)
     ORDER BY sort_key, records.id`,
    [JSON.stringify(ranges), Number(isFormat1Only)]
  );
  const reactionLists = ranges.map((): Reaction[] => []);
  for (const row of rows) {
    const record = parseRecord(toStoredRecord(row));
    if (record?.recordType === 'reaction') {
      reactionLists[row.range_index]?.push(record);
    }
  }
  return reactionLists;
}

/** Returns the diary entry that a new dose joins: the latest one that can still be in progress. */
export async function findReactionForDose(
  repository: RecordRepository,
  { childId, givenAt }: Pick<DoseLog, 'childId' | 'givenAt'>
): Promise<Reaction | undefined> {
  const [reaction] = await repository.listRecords({
    recordType: 'reaction',
    childId,
    ...getJoinablePeriod(givenAt),
    order: 'descending',
    limit: 1,
  });
  return reaction;
}

/** Returns the diary entry of `dose` if it holds nothing but that dose. */
export async function findReactionWithOnlyDose(
  repository: RecordRepository,
  { childId, reactionId }: Pick<DoseLog, 'childId' | 'reactionId'>
): Promise<Reaction | undefined> {
  if (reactionId === null) {
    return undefined;
  }
  const [reaction] = await repository.listRecords({ recordType: 'reaction', id: reactionId });
  const doseCount = await repository.countRecords({
    recordType: 'doseLog',
    childId,
    fieldValues: { reactionId },
  });
  return reaction && isReactionBlank(reaction) && doseCount === 1 ? reaction : undefined;
}
