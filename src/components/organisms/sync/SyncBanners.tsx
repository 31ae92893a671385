import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useAppStore';

import { BackupProgressCard } from './BackupProgressCard';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

function OverdueSyncCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone='warning'
      icon='cloud-alert-outline'
      title={t('sync.overdue.title')}
      description={t('sync.overdue.description')}
      onPress={onPress}
    />
  );
}

function SyncStatusBanner(): ReactNode {
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const hasTransferProgress = useAppSelector(({ sync }) => sync.syncPercent !== null);
  const hasSynced = useAppSelector(({ sync }) => sync.lastSyncedAt !== null);
  const isRestoreUnfinished = useAppSelector(({ sync }) => !hasSynced && sync.unreadFileCount > 0);
  const isOverdue = useAppSelector(({ sync }) => sync.isOverdue);
  const openSync = (): void => navigation.navigate('Sync');

  if (state === 'off' || (state === 'signedOut' && !hasSynced)) {
    return null;
  }
  if (['accountChanged', 'storageFull', 'signedOut', 'signInRequired'].includes(state)) {
    return <SyncStatusCard onPress={openSync} />;
  }
  if (isOverdue) {
    return <OverdueSyncCard onPress={openSync} />;
  }
  return (hasTransferProgress || isRestoreUnfinished) && <SyncStatusCard onPress={openSync} />;
}

/** Home's cards for a long transfer, and for sync errors that persist or require user action. */
export function SyncBanners(): ReactNode {
  return (
    <>
      <SyncStatusBanner />
      <BackupProgressCard />
      <SyncNotices />
    </>
  );
}
