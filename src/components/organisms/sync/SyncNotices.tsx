import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppSelector } from '@/hooks/useAppStore';

import { MissingPhotosNotice, MissingRecordsNotice } from './MissingDataNotices';
import { InterruptedImportNotice, UnfinishedCloudRestoreNotice } from './UnfinishedRestoreNotices';
import { ConflictNotice } from '../conflicts/ConflictNotice';
import { DuplicateRecordNotice } from '../conflicts/DuplicateRecordNotice';
import { DeletionNotice } from '../deletions/DeletionNotice';

/** One card for each kind of data that this device lacks or cannot display. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const hasIncompatibleFiles = useAppSelector(({ sync }) => sync.incompatibleFileCount > 0);

  return (
    <>
      <DuplicateRecordNotice />
      <ConflictNotice />
      <DeletionNotice />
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
