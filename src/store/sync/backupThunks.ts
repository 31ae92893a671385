import { toCalendarDate } from '@/domain/dates/calendarDate';
import { mergeBackup, type PreviewedBackup } from '@/sync/backup/mergeBackup';
import { previewImport } from '@/sync/backup/previewImport';
import { verifyBackup } from '@/sync/backup/verifyBackup';
import { writeBackup } from '@/sync/backup/writeBackup';
import type { TransferContext } from '@/sync/syncRun';

import type { AppThunk } from '../types';
import { syncStatusChanged, type BackupTask } from './syncSlice';
import { loadSyncStatus } from './syncThunks';
import { createTransferContext } from './transferContext';

function runBackupTask<TResult>(
  backupTask: BackupTask,
  operation: (context: TransferContext) => Promise<TResult>
): AppThunk<TResult> {
  return async (dispatch, _getState, context) => {
    dispatch(syncStatusChanged({ backupTask, backupPercent: 0 }));
    try {
      return await operation(createTransferContext(dispatch, context, 'local'));
    } finally {
      dispatch(syncStatusChanged({ backupTask: null }));
    }
  };
}

/** Returns the number of photos that the backup lacks because this device does. */
export function exportBackup(): AppThunk<number> {
  return async (dispatch, _getState, { services }) => {
    let missingPhotoCount = 0;
    await services.backupFiles.shareFile(
      `pipkin-backup-${toCalendarDate(services.clock.getNow())}.zip`,
      async appendBytes => {
        ({ missingPhotoCount } = await dispatch(
          runBackupTask('export', context => writeBackup(context, appendBytes))
        ));
      }
    );
    return missingPhotoCount;
  };
}

/** Picks, verifies and previews a file without changing anything. Null means cancelled. */
export function pickBackup(): AppThunk<PreviewedBackup | null> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.backupFiles.pickFile();
    if (!file) {
      return null;
    }
    return dispatch(
      runBackupTask('verify', async context => {
        const backup = await verifyBackup(file, fraction => context.onProgress(fraction / 2));
        const onProgress = (fraction: number): void => context.onProgress((1 + fraction) / 2);
        return { backup, preview: await previewImport({ ...context, onProgress }, backup) };
      })
    );
  };
}

export function importBackup(backup: PreviewedBackup, keptIds: ReadonlySet<string>): AppThunk {
  return dispatch =>
    dispatch(
      runBackupTask('import', context =>
        mergeBackup(context, backup, keptIds).finally(() => dispatch(loadSyncStatus()))
      )
    );
}
