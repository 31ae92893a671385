import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { countUnrestoredRecords, isImportInterrupted } from '@/store/sync/syncSlice';
import { acknowledgeUnfinishedImport } from '@/store/sync/syncThunks';

export function UnfinishedCloudRestoreNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(({ sync }) => countUnrestoredRecords(sync));
  const isSyncOn = useAppSelector(({ sync }) => sync.providerId !== null);

  return (
    count > 0 && (
      <StatusCard
        tone='warning'
        icon='cloud-download-outline'
        title={t('sync.restore.unfinishedTitle')}
        description={t('sync.restore.unfinishedDescription', {
          count,
          nextStep: isSyncOn ? t('sync.restore.stayOnline') : t('sync.restore.enableSync'),
        })}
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
