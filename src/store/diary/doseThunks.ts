import { findReactionForDose, findReactionWithOnlyDose } from '@/database/queries/diaryQueries';
import { createBlankReaction } from '@/domain/diary/reaction';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { DoseLog } from '@/schemas/medicine';

import { setDeletionStaged, writeRecords } from '../recordThunks';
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

export type DoseDestination = Pick<DoseLog, 'reactionId'> | 'newEntry';

/** Moves `dose` to `destination`, and deletes its previous entry if that holds nothing else. */
export function moveDose(
  dose: DoseLog,
  destination: DoseDestination
): AppThunk<{ isEntryDeleted: boolean }> {
  return async (dispatch, _getState, { recordRepository, services }) => {
    const blankReaction = await findReactionWithOnlyDose(recordRepository, dose);
    const id = services.idGenerator.createId();
    const changes =
      destination === 'newEntry'
        ? [
            buildInsert(
              'reaction',
              { id, childId: dose.childId },
              createBlankReaction(dose.givenAt)
            ),
            buildUpdate(dose, { reactionId: id }),
          ]
        : [buildUpdate(dose, destination)];
    await dispatch(
      writeRecords(blankReaction ? [...changes, buildDelete(blankReaction.id)] : changes)
    );
    return { isEntryDeleted: blankReaction !== undefined };
  };
}
