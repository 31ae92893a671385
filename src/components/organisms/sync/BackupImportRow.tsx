import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListRow } from '@/components/molecules/ListRow';
import type { BackupImport } from '@/hooks/sync/useBackupImport';
import { useAppSelector } from '@/hooks/useAppStore';
import { MAX_BACKUP_GIGABYTES } from '@/sync/backup/backupFormat';

/** A `ListGroup` row that picks a backup file, and explains a refusal. */
export function BackupImportRow({ backupImport }: { backupImport: BackupImport }): ReactNode {
  const { t } = useTranslation();
  const { pickFile, failure, dismissFailure } = backupImport;
  const isBackupRunning = useAppSelector(({ sync }) => sync.backupTask !== null);

  return (
    <>
      <ListRow
        title={t('backup.import')}
        description={t('backup.importHint', { maxGigabytes: MAX_BACKUP_GIGABYTES })}
        leading={<IconBadge icon='archive-arrow-down-outline' />}
        onPress={isBackupRunning ? undefined : pickFile}
      />
      {failure && (
        <AppDialog
          title={t(`backup.failures.${failure}.title`)}
          description={t(`backup.failures.${failure}.description`, {
            maxGigabytes: MAX_BACKUP_GIGABYTES,
          })}
          dismissLabel={t('common.close')}
          onDismiss={dismissFailure}
        />
      )}
    </>
  );
}
