import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useAppStore';

import { BackupProgressCard } from './BackupProgressCard';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

/** Home's cards for a long transfer, and for the problems that only the parent can resolve. */
export function SyncBanners(): ReactNode {
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const isLongRun = useAppSelector(({ sync }) => sync.syncPercent !== null);
  const hasSynced = useAppSelector(({ sync }) => sync.lastSyncedAt !== null);
  const isRestoreUnfinished = useAppSelector(({ sync }) => !hasSynced && sync.unreadFileCount > 0);
  const needsAction =
    state === 'accountChanged' || state === 'storageFull' || (state === 'signedOut' && hasSynced);

  return (
    <>
      {state !== 'off' && (isLongRun || isRestoreUnfinished || needsAction) && (
        <SyncStatusCard onPress={() => navigation.navigate('Sync')} />
      )}
      <BackupProgressCard />
      <SyncNotices />
    </>
  );
}
