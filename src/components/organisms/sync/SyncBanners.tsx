import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useAppStore';

import { BackupProgressCard } from './BackupProgressCard';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

/** Home's cards for a long transfer, and for sync errors that require user action. */
export function SyncBanners(): ReactNode {
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const hasTransferProgress = useAppSelector(({ sync }) => sync.syncPercent !== null);
  const hasSynced = useAppSelector(({ sync }) => sync.lastSyncedAt !== null);
  const isRestoreUnfinished = useAppSelector(({ sync }) => !hasSynced && sync.unreadFileCount > 0);
  const requiresUserAction =
    state === 'accountChanged' || state === 'storageFull' || (state === 'signedOut' && hasSynced);

  return (
    <>
      {state !== 'off' && (hasTransferProgress || isRestoreUnfinished || requiresUserAction) && (
        <SyncStatusCard onPress={() => navigation.navigate('Sync')} />
      )}
      <BackupProgressCard />
      <SyncNotices />
    </>
  );
}
