import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isImportInterrupted, isRestoreStalled } from '@/store/sync/syncSlice';
import { acknowledgeUnfinishedImport } from '@/store/sync/syncThunks';

export function UnfinishedCloudRestoreNotice(): ReactNode {
  const { t } = useTranslation();
  const isStalled = useAppSelector(({ sync }) => isRestoreStalled(sync));
  const recordCount = useAppSelector(({ sync }) => sync.unreadFileCount);
  const photoCount = useAppSelector(({ sync }) => sync.unrestoredPhotoCount);
  const isSyncOn = useAppSelector(({ sync }) => sync.providerId !== null);

  return (
    isStalled && (
      <StatusCard
        tone='warning'
        icon='cloud-download-outline'
        title={t('sync.restore.unfinishedTitle')}
        description={t(
          recordCount > 0 ? 'sync.restore.remainingRecords' : 'sync.restore.remainingPhotos',
          {
            count: recordCount || photoCount,
            nextStep: isSyncOn ? t('sync.restore.stayOnline') : t('sync.restore.enableSync'),
          }
        )}
      />
    )
  );
}

export function InterruptedImportNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasImportRow = ['Backup', 'Restore'].includes(useRoute().name);
  const isInterrupted = useAppSelector(({ sync }) => isImportInterrupted(sync));
  const acknowledgeAction = useAsyncAction('acknowledgeUnfinishedImport', () =>
    dispatch(acknowledgeUnfinishedImport())
  );

  return (
    isInterrupted && (
      <StatusCard
        tone='warning'
        icon='archive-alert-outline'
        title={t('backup.interrupted.title')}
        description={t('backup.interrupted.description')}
      >
        <ButtonRow>
          {!hasImportRow && (
            <ActionButton
              variant='outlined'
              label={t('backup.interrupted.retry')}
              onPress={() => navigation.navigate('Backup')}
            />
          )}
          <ActionButton
            variant='text'
            label={t('backup.interrupted.acknowledge')}
            onPress={acknowledgeAction.run}
          />
        </ButtonRow>
      </StatusCard>
    )
  );
}
