import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordChange } from '@/domain/records/recordChanges';
import { setDeletionStaged, UNDO_TIMEOUT_MS, writeRecords } from '@/store/recordThunks';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const undoDeletion = useAsyncAction((id: string) => dispatch(setDeletionStaged(id, false)));

  return async (id, text) => {
    await dispatch(setDeletionStaged(id, true));
    showSnackbar({
      text,
      durationMs: UNDO_TIMEOUT_MS,
      action: { label: t('common.undo'), onPress: () => undoDeletion.run(id) },
    });
  };
}
