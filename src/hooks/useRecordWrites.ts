import { useState } from 'react';

import type { RecordChange } from '@/domain/records/recordChanges';
import { setDeletionStaged, writeRecords } from '@/store/recordThunks';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';
import { useUndoSnackbar } from './useUndoSnackbar';

/** The returned function rejects on failure. Call it from a form's `onSubmit` or `useAsyncAction`. */
export function useWriteRecords(): (changes: RecordChange[]) => Promise<void> {
  const dispatch = useAppDispatch();
  return changes => dispatch(writeRecords(changes));
}

/** Returns `existingId`, or a new id that is stable for the lifetime of the component. */
export function useRecordId(existingId?: string): string {
  const { idGenerator } = useServices();
  const [id] = useState(() => existingId ?? idGenerator.createId());
  return id;
}

/** The returned function deletes the record with `id` and shows `text` with an Undo button. */
export function useDeleteWithUndo(): (id: string, text: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const showUndoSnackbar = useUndoSnackbar();

  return async (id, text) => {
    await dispatch(setDeletionStaged(id, true));
    showUndoSnackbar(text, () => dispatch(setDeletionStaged(id, false)));
  };
}
