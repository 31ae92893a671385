import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListGroup } from '@/components/molecules/ListRow';
import { StatusCard } from '@/components/molecules/StatusCard';
import { BackupImportRow } from '@/components/organisms/sync/BackupImportRow';
import { BackupProgressCard } from '@/components/organisms/sync/BackupProgressCard';
import { MissingPhotosNotice } from '@/components/organisms/sync/MissingDataNotices';
import { InterruptedImportNotice } from '@/components/organisms/sync/UnfinishedRestoreNotices';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useBackupImport } from '@/hooks/sync/useBackupImport';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { exportBackup } from '@/store/sync/backupThunks';
import { BackupError, MAX_BACKUP_GIGABYTES } from '@/sync/backup/backupFormat';

import { ImportReviewStep } from './ImportReviewStep';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const backupImport = useBackupImport();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const isBackupRunning = useAppSelector(({ sync }) => sync.backupTask !== null);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  const exportAction = useAsyncAction(
    'exportBackup',
    () =>
      dispatch(exportBackup()).then(
        count =>
          count > 0 ? setMissingPhotoCount(count) : showSnackbar({ text: t('backup.exported') }),
        (error: unknown) =>
          error instanceof BackupError
            ? showSnackbar({
                text: t('backup.exportTooLarge', { maxGigabytes: MAX_BACKUP_GIGABYTES }),
              })
            : Promise.reject(error)
      ),
    t('backup.exportFailed')
  );

  if (backupImport.review) {
    return <ImportReviewStep {...backupImport.review} />;
  }
  return (
    <ScreenTemplate
      title={t('backup.title')}
      footer={
        <ActionButton
          icon='export-variant'
          label={t('backup.export')}
          isPending={isBackupRunning || exportAction.isPending}
          onPress={exportAction.run}
        />
      }
    >
      <BackupProgressCard />
      <InterruptedImportNotice />
      <MissingPhotosNotice />
      <EmptyState
        picture={<IconBadge icon='archive-outline' size={128} />}
        title={t('backup.heading')}
        description={t('backup.description')}
      />
      <StatusCard tone='info' icon='lock-open-variant-outline' description={t('backup.privacy')} />
      <ListGroup>
        <BackupImportRow backupImport={backupImport} />
      </ListGroup>
      {missingPhotoCount > 0 && (
        <AppDialog
          title={t('backup.exportedWithoutPhotos.title', { count: missingPhotoCount })}
          description={t('backup.exportedWithoutPhotos.description', { count: missingPhotoCount })}
          dismissLabel={t('common.close')}
          onDismiss={() => setMissingPhotoCount(0)}
        />
      )}
    </ScreenTemplate>
  );
}
