import { toCalendarDate } from '@/domain/dates/calendarDate';
import {
  listAffectedChildNames,
  mergeBackup,
  type AffectedChildNames,
  type ImportOptions,
} from '@/sync/backup/mergeBackup';
import { verifyBackup, type VerifiedBackup } from '@/sync/backup/verifyBackup';
import { writeBackup } from '@/sync/backup/writeBackup';
import type { TransferContext } from '@/sync/syncRun';

import type { AppThunk } from '../types';
import { syncStatusChanged, type BackupTask } from './syncSlice';
import { createTransferContext } from './transferContext';

export interface PickedBackup {
  backup: VerifiedBackup;
  affectedChildNames: AffectedChildNames;
}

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

/** Picks and verifies a file without changing anything. Returns null when the user cancels. */
export function pickBackup(): AppThunk<PickedBackup | null> {
  return async (dispatch, _getState, { services, database }) => {
    const file = await services.backupFiles.pickFile();
    if (!file) {
      return null;
    }
    const backup = await dispatch(
      runBackupTask('verify', context => verifyBackup(file, context.onProgress))
    );
    return { backup, affectedChildNames: await listAffectedChildNames(database, backup) };
  };
}

/** Returns false when `backup` held nothing new. */
export function importBackup(backup: VerifiedBackup, options: ImportOptions): AppThunk<boolean> {
  return runBackupTask('import', context => mergeBackup(context, backup, options));
}
