import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isEmptyPreview, type ImportPreview } from '@/domain/sync/importPreview';
import { formatImportResult } from '@/presenters/importText';
import { importBackup, pickBackup } from '@/store/sync/backupThunks';
import { BackupError, type BackupFailure } from '@/sync/backup/backupFormat';
import type { PreviewedBackup } from '@/sync/backup/mergeBackup';

import { useAppDispatch } from '../useAppStore';
import { useAsyncAction } from '../useAsyncAction';
import { useShowSnackbar } from '../useSnackbar';

export interface ImportReview {
  preview: ImportPreview;
  onConfirm: (keptIds: ReadonlySet<string>) => void;
  onCancel: () => void;
}

export interface BackupImport {
  pickFile: () => void;
  /** The reason why the picked file was refused. */
  failure: BackupFailure | null;
  dismissFailure: () => void;
  /** Set while a verified backup waits for the user's confirmation. */
  review: ImportReview | null;
}

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [pendingBackup, setPendingBackup] = useState<PreviewedBackup | null>(null);

  const importAction = useAsyncAction(
    'importBackup',
    async (backup: PreviewedBackup, keptIds: ReadonlySet<string>) => {
      setPendingBackup(null);
      await dispatch(importBackup(backup, keptIds));
      showSnackbar({ text: formatImportResult(backup.preview, keptIds) });
    },
    t('backup.importFailed')
  );

  const pickAction = useAsyncAction(
    'pickBackup',
    async () => {
      const backup = await dispatch(pickBackup()).catch((error: unknown) =>
        error instanceof BackupError ? setFailure(error.reason) : Promise.reject(error)
      );
      if (backup && isEmptyPreview(backup.preview)) {
        // It can still hold tombstones, lack photos, or finish an interrupted import.
        importAction.run(backup, new Set());
      } else if (backup) {
        setPendingBackup(backup);
      }
    },
    t('backup.importFailed')
  );

  return {
    pickFile: pickAction.run,
    failure,
    dismissFailure: () => setFailure(null),
    review: pendingBackup && {
      preview: pendingBackup.preview,
      onConfirm: keptIds => importAction.run(pendingBackup, keptIds),
      onCancel: () => setPendingBackup(null),
    },
  };
}
