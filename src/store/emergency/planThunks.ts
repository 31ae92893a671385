import { getPlanQuery } from '@/database/queries/planQuery';
import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import { getCustomText, rebaseSteps } from '@/domain/emergency/planSteps';
import { buildInsert, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import { STEP_LIST_NAMES } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';

import { writeRecords } from '../recordThunks';
import { relocateDraft } from '../sync/draftRelocation';
import type { AppThunk } from '../types';

/**
 * Stores the `changes` that differ from `initialPlan`. Another device's record or edit can arrive
 * while the editor is open, and its other fields and steps are kept.
 */
export function savePlanChanges(
  childId: string,
  initialPlan: PlanFields,
  changes: Partial<PlanFields>
): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const id = getPlanId(childId);
    const target = { id, recordType: 'actionPlan', relocatedPhotoNames: initialPlan.photoNames };
    const basePlan = await dispatch(relocateDraft(initialPlan, target));
    const fields = await dispatch(relocateDraft(changes, target));
    const [storedPlan] = await recordRepository.listRecords(getPlanQuery(childId));
    if (!storedPlan) {
      return dispatch(
        writeRecords([buildInsert('actionPlan', { id, childId }, { ...basePlan, ...fields })])
      );
    }
    for (const listName of STEP_LIST_NAMES) {
      const editedSteps = changes[listName];
      if (editedSteps !== undefined) {
        fields[listName] = rebaseSteps(listName, editedSteps, initialPlan, storedPlan);
      }
    }
    return dispatch(
      writeRecords([buildUpdate({ ...basePlan, recordType: 'actionPlan', id }, fields)])
    );
  };
}

/**
 * Returns the update that puts `newName` into the steps that name `child`. A step that a format 1
 * release wrote has no `childName`, so only the rename itself can tell which word to replace.
 */
export function buildStepRenames(child: Child, newName: string): AppThunk<RecordChange[]> {
  return async (_dispatch, _getState, { recordRepository }) => {
    if (newName === child.name) {
      return [];
    }
    const plans = await recordRepository.listRecords(getPlanQuery(child.id));
    return plans.flatMap(plan =>
      STEP_LIST_NAMES.map(listName => {
        const steps = plan[listName]?.map(step => {
          const text = getCustomText({ childName: child.name, ...step }, newName);
          return step.text === null || step.text === text
            ? step
            : { ...step, text, childName: newName };
        });
        return buildUpdate(plan, { [listName]: steps ?? null });
      })
    );
  };
}
