import { createAction } from '@reduxjs/toolkit';

import { runWriteTransactions, type Write, type WriteResult } from '@/database/writes/writeContext';
import type { RecordChange } from '@/domain/records/recordChanges';

import { recordsChanged, type ChangeOrigin } from './events';
import { deleteUnreferencedPhotos } from './photoThunks';
import { getRecordTag, recordsApi } from './recordsApi';
import type { AppThunk } from './types';

export const UNDO_TIMEOUT_MS = 7000;

export const deletionStaged = createAction('records/deletionStaged');

/** Refreshes queries, notifies listeners and deletes removed photos after a committed write. */
export function publishWriteResult(result: WriteResult, origin: ChangeOrigin): AppThunk {
  return async dispatch => {
    const { recordTypes, removedPhotoNames, copiedPhotoNames = [] } = result;
    if (copiedPhotoNames.length > 0) {
      dispatch(recordsApi.util.invalidateTags(copiedPhotoNames.map(id => ({ type: 'Photo', id }))));
    }
    if (recordTypes.length > 0) {
      dispatch(recordsApi.util.invalidateTags(recordTypes.map(getRecordTag)));
      dispatch(recordsChanged({ recordTypes, origin }));
    }
    await dispatch(deleteUnreferencedPhotos(removedPhotoNames));
  };
}

export function writeRecords(changes: RecordChange[]): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    await dispatch(publishWriteResult(await recordRepository.writeRecords(changes), 'local'));
  };
}

/** A staged record is hidden at once, and deleted after `UNDO_TIMEOUT_MS` or at the next launch. */
export function setDeletionStaged(id: string, isStaged: boolean): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const result = await recordRepository.setDeletionStaged(id, isStaged);
    await dispatch(publishWriteResult(result, 'local'));
    if (isStaged) {
      dispatch(deletionStaged());
    }
  };
}

export function commitStagedDeletions(): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    await dispatch(publishWriteResult(await recordRepository.commitStagedDeletions(), 'local'));
  };
}

/** Runs a `write` that is not a list of record changes. */
export function runLocalWrite(write: Write): AppThunk {
  return (dispatch, _getState, context) =>
    runWriteTransactions(context, write, result => dispatch(publishWriteResult(result, 'local')));
}
