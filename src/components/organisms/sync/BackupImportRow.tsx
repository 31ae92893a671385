import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatList } from '@/presenters/formatters';
import { importBackup, pickBackup, type PickedBackup } from '@/store/sync/backupThunks';
import { BackupError, MAX_BACKUP_GIGABYTES, type BackupFailure } from '@/sync/backup/backupFormat';
import type { ImportOptions } from '@/sync/backup/mergeBackup';

/** The choice that can delete a child comes first, so that a double tap cannot reach it. */
const OPTION_NAMES = ['keepsLocalChildren', 'restoresDeletedChildren'] as const;

/** An import that waits for the user's choice of `optionName`. */
interface PendingImport {
  pickedBackup: PickedBackup;
  options: ImportOptions;
  optionName: keyof ImportOptions;
}

interface ImportOptionDialogProps extends PendingImport {
  onChoose: (pickedBackup: PickedBackup, options: ImportOptions) => void;
  onDismiss: () => void;
}

function ImportOptionDialog({
  pickedBackup,
  options,
  optionName,
  onChoose,
  onDismiss,
}: ImportOptionDialogProps): ReactNode {
  const { t } = useTranslation();
  const childNames = pickedBackup.affectedChildNames[optionName];
  const names = formatList(childNames);
  return (
    <AppDialog
      title={t(`backup.${optionName}.title`, { names })}
      description={t(`backup.${optionName}.description`, { names, count: childNames.length })}
      onDismiss={onDismiss}
    >
      <ActionButton
        label={t(`backup.${optionName}.accept`, { names })}
        onPress={() => onChoose(pickedBackup, { ...options, [optionName]: true })}
      />
      <ActionButton
        variant={optionName === 'keepsLocalChildren' ? 'destructive' : 'outlined'}
        label={t(`backup.${optionName}.decline`, { names })}
        onPress={() => onChoose(pickedBackup, { ...options, [optionName]: false })}
      />
    </AppDialog>
  );
}

/** A `ListGroup` row that picks, verifies and imports a backup file. */
export function BackupImportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const isBackupRunning = useAppSelector(({ sync }) => sync.backupTask !== null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  const importAction = useAsyncAction(
    'importBackup',
    async ({ backup }: PickedBackup, options: ImportOptions) => {
      const hasChanges = await dispatch(importBackup(backup, options));
      showSnackbar({ text: hasChanges ? t('backup.imported') : t('backup.unchanged') });
    },
    t('backup.importFailed')
  );

  function continueImport(pickedBackup: PickedBackup, options: ImportOptions): void {
    const optionName = OPTION_NAMES.find(
      name => options[name] === undefined && pickedBackup.affectedChildNames[name].length > 0
    );
    setPendingImport(optionName ? { pickedBackup, options, optionName } : null);
    if (!optionName) {
      importAction.run(pickedBackup, options);
    }
  }

  const pickAction = useAsyncAction(
    'pickBackup',
    async () => {
      const pickedBackup = await dispatch(pickBackup()).catch((error: unknown) =>
        error instanceof BackupError ? setFailure(error.reason) : Promise.reject(error)
      );
      if (pickedBackup) {
        continueImport(pickedBackup, {});
      }
    },
    t('backup.importFailed')
  );

  return (
    <>
      <ListRow
        title={t('backup.import')}
        description={t('backup.importHint', { maxGigabytes: MAX_BACKUP_GIGABYTES })}
        leading={<IconBadge icon='archive-arrow-down-outline' />}
        onPress={isBackupRunning ? undefined : pickAction.run}
      />
      {failure && (
        <AppDialog
          title={t(`backup.failures.${failure}.title`)}
          description={t(`backup.failures.${failure}.description`, {
            maxGigabytes: MAX_BACKUP_GIGABYTES,
          })}
          dismissLabel={t('common.close')}
          onDismiss={() => setFailure(null)}
        />
      )}
      {pendingImport && (
        <ImportOptionDialog
          {...pendingImport}
          onChoose={continueImport}
          onDismiss={() => setPendingImport(null)}
        />
      )}
    </>
  );
}
