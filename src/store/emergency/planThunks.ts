import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { writeRecords } from '@/store/recordThunks';
import type { AppThunk } from '@/store/types';

/**
 * Stores the `changes` that differ from `initialPlan`. The editor may have opened on the default
 * plan before another device's record arrived, and an insert would then reset that record's fields.
 */
export function savePlanChanges(
  childId: string,
  initialPlan: PlanFields,
  changes: Partial<PlanFields>
): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const id = getPlanId(childId);
    const isStored = (await recordRepository.countRecords({ recordType: 'actionPlan', id })) > 0;
    const change = isStored
      ? buildUpdate({ ...initialPlan, recordType: 'actionPlan', id }, changes)
      : buildInsert('actionPlan', { id, childId }, { ...initialPlan, ...changes });
    await dispatch(writeRecords([change]));
  };
}
