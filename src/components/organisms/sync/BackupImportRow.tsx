import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { importBackup, pickBackup, type PickedBackup } from '@/store/sync/backupThunks';
import { BackupError, MAX_BACKUP_GIGABYTES, type BackupFailure } from '@/sync/backup/backupFormat';
import { formatList } from '@/translations/formatters';

interface DeletedChildrenDialogProps {
  childNames: string[];
  onChoose: (restoresDeletedChildren: boolean) => void;
  onDismiss: () => void;
}

function DeletedChildrenDialog({
  childNames,
  onChoose,
  onDismiss,
}: DeletedChildrenDialogProps): ReactNode {
  const { t } = useTranslation();
  const names = formatList(childNames);
  return (
    <AppDialog
      title={t('backup.deletedChildren.title', { names })}
      description={t('backup.deletedChildren.description', { names, count: childNames.length })}
      onDismiss={onDismiss}
    >
      <ActionButton
        label={t('backup.deletedChildren.restore', { names })}
        onPress={() => onChoose(true)}
      />
      <ActionButton
        variant='outlined'
        label={t('backup.deletedChildren.skip', { names })}
        onPress={() => onChoose(false)}
      />
    </AppDialog>
  );
}

/** A `ListGroup` row that picks, verifies and imports a backup file. */
export function BackupImportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const isBusy = useAppSelector(({ sync }) => sync.backupTask !== null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [unconfirmedBackup, setUnconfirmedBackup] = useState<PickedBackup | null>(null);

  const importAction = useAsyncAction(
    async ({ backup }: PickedBackup, restoresDeletedChildren: boolean) => {
      setUnconfirmedBackup(null);
      const hasChanges = await dispatch(importBackup(backup, restoresDeletedChildren));
      showSnackbar({ text: hasChanges ? t('backup.imported') : t('backup.unchanged') });
    },
    t('backup.importFailed')
  );

  const pickAction = useAsyncAction(async () => {
    const pickedBackup = await dispatch(pickBackup()).catch((error: unknown) =>
      error instanceof BackupError ? setFailure(error.reason) : Promise.reject(error)
    );
    if (pickedBackup?.deletedChildNames.length) {
      setUnconfirmedBackup(pickedBackup);
    } else if (pickedBackup) {
      importAction.run(pickedBackup, false);
    }
  }, t('backup.importFailed'));

  return (
    <>
      <ListRow
        title={t('backup.import')}
        description={t('backup.importHint', { maxGigabytes: MAX_BACKUP_GIGABYTES })}
        leading={<IconBadge icon='archive-arrow-down-outline' />}
        onPress={isBusy ? undefined : pickAction.run}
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
      {unconfirmedBackup && (
        <DeletedChildrenDialog
          childNames={unconfirmedBackup.deletedChildNames}
          onChoose={restoresDeletedChildren =>
            importAction.run(unconfirmedBackup, restoresDeletedChildren)
          }
          onDismiss={() => setUnconfirmedBackup(null)}
        />
      )}
    </>
  );
}
