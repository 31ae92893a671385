import { findReactionForDose, findReactionWithOnlyDose } from '@/database/diaryQueries';
import type { DoseLog } from '@/schemas/medicine';

import { setDeletionStaged } from '../recordThunks';
import type { AppThunk } from '../types';

/** Returns the `reactionId` for a new dose that was not started from a diary entry. */
export function findReactionIdForDose(
  dose: Pick<DoseLog, 'childId' | 'givenAt'>
): AppThunk<string | null> {
  return async (_dispatch, _getState, { recordRepository }) =>
    (await findReactionForDose(recordRepository, dose))?.id ?? null;
}

/** Stages the deletion of `dose`, and of a diary entry that holds nothing else. Returns their ids. */
export function stageDoseDeletion(dose: DoseLog): AppThunk<string[]> {
  return async (dispatch, _getState, { recordRepository }) => {
    const blankReaction = await findReactionWithOnlyDose(recordRepository, dose);
    const ids = blankReaction ? [dose.id, blankReaction.id] : [dose.id];
    await Promise.all(ids.map(id => dispatch(setDeletionStaged(id, true))));
    return ids;
  };
}
