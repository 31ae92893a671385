import { useAppDispatch } from '@/hooks/useAppStore';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import type { DoseLog } from '@/schemas/medicine';
import { stageDoseDeletion } from '@/store/diary/doseThunks';
import { releaseDoseDevice } from '@/store/emergency/adrenalineThunks';
import { setDeletionStaged, writeRecords } from '@/store/recordThunks';

/** Like `useDeleteWithUndo`, but also deletes a diary entry that holds nothing except `dose`. */
export function useDeleteDose(): (dose: DoseLog, text: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const showUndoSnackbar = useUndoSnackbar();

  return async (dose, text) => {
    const undoChanges = await dispatch(releaseDoseDevice(dose));
    const stagedIds = await dispatch(stageDoseDeletion(dose));
    showUndoSnackbar(text, async () => {
      await Promise.all(stagedIds.map(id => dispatch(setDeletionStaged(id, false))));
      await dispatch(writeRecords(undoChanges));
    });
  };
}
