import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import { rebaseSteps } from '@/domain/emergency/planSteps';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { STEP_LIST_NAMES } from '@/schemas/actionPlan';
import { writeRecords } from '@/store/recordThunks';
import type { AppThunk } from '@/store/types';

/**
 * Stores the `changes` that differ from `initialPlan`. Another device's record or edit can arrive
 * while the editor is open, and its other fields and steps are kept.
 */
export function savePlanChanges(childId: string, initialPlan: PlanFields, changes: Partial<PlanFields>): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const id = getPlanId(childId);
    const [storedPlan] = await recordRepository.listRecords({ recordType: 'actionPlan', id });
    if (!storedPlan) {
      return dispatch(writeRecords([buildInsert('actionPlan', { id, childId }, { ...initialPlan, ...changes })]));
    }
    const fields = { ...changes };
    for (const listName of STEP_LIST_NAMES) {
      const editedSteps = changes[listName];
      if (editedSteps !== undefined) {
        fields[listName] = rebaseSteps(listName, editedSteps, initialPlan, storedPlan);
      }
    }
    return dispatch(writeRecords([buildUpdate({ ...initialPlan, recordType: 'actionPlan', id }, fields)]));
  };
}
