import { useTranslation } from 'react-i18next';

import type { RecordChange } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

interface UndoableWrite {
  changes: RecordChange[];
  undoChanges: RecordChange[];
  text: string;
}

/** The returned function writes `changes` and shows `text` with Undo. It rejects on failure. */
export function useWriteWithUndo(): (write: UndoableWrite) => Promise<void> {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const undoAction = useAsyncAction(writeRecords);

  return async ({ changes, undoChanges, text }) => {
    await writeRecords(changes);
    showSnackbar({
      text,
      durationMs: UNDO_TIMEOUT_MS,
      action: { label: t('common.undo'), onPress: () => undoAction.run(undoChanges) },
    });
  };
}

/** `useWriteWithUndo` for a button: it ignores a double tap and shows a failure. */
export function useUndoableWrite(): (write: UndoableWrite) => void {
  return useAsyncAction(useWriteWithUndo()).run;
}
