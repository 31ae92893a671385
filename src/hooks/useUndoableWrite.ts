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

/** The returned function writes `changes` and shows `text` with an Undo button. */
export function useUndoableWrite(): (write: UndoableWrite) => void {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const undoAction = useAsyncAction(writeRecords);

  return useAsyncAction(async ({ changes, undoChanges, text }: UndoableWrite) => {
    await writeRecords(changes);
    showSnackbar({
      text,
      durationMs: UNDO_TIMEOUT_MS,
      action: { label: t('common.undo'), onPress: () => undoAction.run(undoChanges) },
    });
  }).run;
}
