import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppSelector } from '@/hooks/useAppStore';

import { MissingPhotosNotice, MissingRecordsNotice } from './MissingDataNotices';
import { InterruptedImportNotice, UnfinishedCloudRestoreNotice } from './UnfinishedRestoreNotices';

/** One card for each kind of data that this device lacks or cannot display. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflictCount = useAppSelector(({ sync }) => sync.conflictCount);
  const hasIncompatibleFiles = useAppSelector(({ sync }) => sync.incompatibleFileCount > 0);

  return (
    <>
      {conflictCount > 0 && (
        <StatusCard
          tone='warning'
          icon='compare-horizontal'
          title={t('sync.conflicts.count', { count: conflictCount })}
          description={t('sync.conflicts.description')}
          onPress={() => navigation.navigate('Conflicts')}
        />
      )}
      <UnfinishedCloudRestoreNotice />
      <InterruptedImportNotice />
      <MissingRecordsNotice />
      <MissingPhotosNotice />
      {hasIncompatibleFiles && (
        <StatusCard
          tone='info'
          icon='update'
          title={t('sync.incompatible.title')}
          description={t('sync.incompatible.description')}
        />
      )}
    </>
  );
}
