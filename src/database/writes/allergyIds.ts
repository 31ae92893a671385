import { parseRecord } from '@/domain/records/parseRecord';
import { buildUpdate } from '@/domain/records/recordChanges';
import type { Clock } from '@/services/core';

import { toStoredRecord, type RecordRow } from '../recordRows';
import { applyChanges } from './recordWrites';
import type { WriteContext, WriteResult } from './writeContext';
import { dismissCorruptFiles } from '../sync/cloudFileIndex';
import {
  buildNamedAllergyCondition,
  dismissMissingRecords,
  SELECT_MISSING_RECORDS,
  SELECT_UNVERIFIED_CHILD_IDS,
} from '../sync/missingRecords';

/**
 * Dates a write 1 ms after the version that it replaces. A format 1 device merges whole records, so
 * a later date would replace an edit that its user has not uploaded yet.
 */
const EPOCH_CLOCK: Clock = { getNow: () => new Date(0) };

/**
 * A child with an unread file is skipped, because that version probably names the allergy. So is
 * an unverified list, which the ids would make look complete on every device.
 */
const SELECT_UNNAMED_ALLERGIES = `
  SELECT id, child_id FROM (
    SELECT id, child_id FROM records WHERE deleted = 0 AND record_type = 'allergy'
    UNION SELECT id, child_id FROM missing_records WHERE record_type = 'allergy'
  ) AS allergy
  WHERE NOT ${buildNamedAllergyCondition('allergy')}
    AND child_id NOT IN (${SELECT_UNVERIFIED_CHILD_IDS})
    AND NOT EXISTS (SELECT 1 FROM cloud_files INDEXED BY cloud_files_by_record
      WHERE record_id = allergy.child_id AND status = 'unread')`;

/** Adds or removes the allergies that `allergyQuery` selects in each one's child, and its merged duplicates. */
async function updateAllergyIds(
  context: WriteContext,
  operation: 'union' | 'difference',
  allergyQuery: string
): Promise<WriteResult> {
  const rows = await context.connection.selectRows<RecordRow & { allergy_ids: string }>(
    `SELECT records.*, json_group_array(selected.id) AS allergy_ids FROM (${allergyQuery}) AS selected
     CROSS JOIN records ON records.child_id = selected.child_id
     WHERE records.deleted = 0 AND records.record_type = 'child' GROUP BY records.id`,
    []
  );
  const changes = rows.flatMap(row => {
    const child = parseRecord(toStoredRecord(row));
    const selectedIds = new Set(JSON.parse(row.allergy_ids) as string[]);
    return child?.recordType === 'child'
      ? buildUpdate(child, { allergyIds: [...new Set(child.allergyIds)[operation](selectedIds)] })
      : [];
  });
  return applyChanges({ ...context, clock: EPOCH_CLOCK }, changes);
}

/** Adds every allergy id stored on this device to its child's `allergyIds`. */
export function addAllergyIds(context: WriteContext): Promise<WriteResult> {
  return updateAllergyIds(context, 'union', SELECT_UNNAMED_ALLERGIES);
}

/** Stops expecting the corrupt and missing records. The allergies are dropped on every device. */
export async function acceptMissingRecords(context: WriteContext): Promise<WriteResult> {
  await dismissCorruptFiles(context.connection);
  await dismissMissingRecords(context.connection);
  return updateAllergyIds(context, 'difference', SELECT_MISSING_RECORDS);
}
