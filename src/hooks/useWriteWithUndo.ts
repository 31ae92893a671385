import type { RecordChange } from '@/domain/records/recordChanges';

import { useWriteRecords } from './useRecordWrites';
import { useUndoSnackbar } from './useUndoSnackbar';

interface UndoableWrite {
  changes: RecordChange[];
  undoChanges: RecordChange[];
  text: string;
}

/**
 * The returned function writes `changes` and shows `text` with an Undo button. It rejects on
 * failure, so call it from a form's `onSubmit` or `useAsyncAction`.
 */
export function useWriteWithUndo(): (write: UndoableWrite) => Promise<void> {
  const writeRecords = useWriteRecords();
  const showUndoSnackbar = useUndoSnackbar();

  return async ({ changes, undoChanges, text }) => {
    await writeRecords(changes);
    showUndoSnackbar(text, () => writeRecords(undoChanges));
  };
}
