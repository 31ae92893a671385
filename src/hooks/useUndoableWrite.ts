import type { RecordChange } from '@/domain/records/recordChanges';

import { useAsyncAction } from './useAsyncAction';
import { useWriteRecords } from './useRecordWrites';
import { useUndoSnackbar } from './useUndoSnackbar';

interface UndoableWrite {
  changes: RecordChange[];
  undoChanges: RecordChange[];
  text: string;
}

/** The returned function writes `changes` and shows `text` with Undo. It rejects on failure. */
export function useWriteWithUndo(): (write: UndoableWrite) => Promise<void> {
  const writeRecords = useWriteRecords();
  const showUndoSnackbar = useUndoSnackbar();

  return async ({ changes, undoChanges, text }) => {
    await writeRecords(changes);
    showUndoSnackbar(text, () => writeRecords(undoChanges));
  };
}

/** `useWriteWithUndo` for a button: it ignores a double tap and shows a failure. */
export function useUndoableWrite(): (write: UndoableWrite) => void {
  return useAsyncAction(useWriteWithUndo()).run;
}
