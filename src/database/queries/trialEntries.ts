import type { TrialEntry } from '@/schemas/foodTrial';
import type { SqlConnection } from '@/services/core';

import { QUERY_COLUMNS, toRecordPage, type RecordPage } from '../recordQueries';
import type { RecordRow } from '../recordRows';

/** The filter index of `trialEntry` holds each outcome, so a skipped row is never read. */
const INDEXED_ENTRIES = 'records INDEXED BY filter_parent_id_outcome';

const ENTRY_CONDITION = `deleted = 0 AND deletion_staged = 0 AND parent_id = trial_id
  AND record_type = 'trialEntry' AND payload ->> 'outcome' IS NOT NULL`;

/**
 * Returns, newest first, the latest entry without a reaction in each of the child's trials, and every
 * entry with a reaction, a possible one or an unknown outcome, however old it is.
 */
export async function selectSignificantEntries(
  connection: SqlConnection,
  childId: string
): Promise<RecordPage<TrialEntry>> {
  const rows = await connection.selectRows<RecordRow>(
    `WITH trials AS (
       SELECT id AS trial_id FROM records
       WHERE deleted = 0 AND deletion_staged = 0 AND child_id = ? AND record_type = 'foodTrial')
     SELECT ${QUERY_COLUMNS} FROM records WHERE rowid IN (
       SELECT (
         SELECT rowid FROM ${INDEXED_ENTRIES}
         WHERE ${ENTRY_CONDITION} AND payload ->> 'outcome' = 'noReaction'
         ORDER BY sort_key DESC, rowid DESC LIMIT 1) FROM trials
       UNION ALL
       SELECT records.rowid FROM trials CROSS JOIN ${INDEXED_ENTRIES}
       WHERE ${ENTRY_CONDITION} AND payload ->> 'outcome' NOT IN ('noReaction', 'refused'))
     ORDER BY sort_key DESC, rowid DESC`,
    [childId]
  );
  return toRecordPage<'trialEntry'>(rows);
}
