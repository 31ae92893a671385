import { splitUnits } from '@/domain/records/mergeUnits';

import { requireLiveRecord, writeUnitValues } from './recordWrites';
import { updateReferences } from './relocateRecords';
import { writeEach, type WriteContext, type WriteResult } from './writeContext';

export interface ConflictResolution {
  recordIds: string[];
  unitKey: string;
  /** The fields of the chosen option. */
  fields: object;
}

/** Writes the chosen value of one unit, even if it is the value that a record already shows. */
export function resolveConflict(
  context: WriteContext,
  { recordIds, unitKey, fields }: ConflictResolution
): Promise<WriteResult> {
  return writeEach(recordIds, async id => {
    const record = await requireLiveRecord(context.connection, id);
    const value = splitUnits({ ...record, ...fields }).get(unitKey);
    const result = await writeUnitValues(context, record, new Map([[unitKey, value]]));
    // Only the shown value of a disputed reference has followed its restored record.
    await updateReferences(context, [await requireLiveRecord(context.connection, id)]);
    return result;
  });
}
