import { useTranslation } from 'react-i18next';

import type { CloudProvider } from '@/services/sync';
import type { SyncStatus } from '@/store/sync/syncSlice';

import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

export type SyncDisplayState =
  NonNullable<SyncStatus['outcome']> | 'off' | 'syncing' | 'incomplete';

interface SyncSummary {
  state: SyncDisplayState;
  /** Undefined when sync is off. */
  provider: CloudProvider | undefined;
  title: string;
  description: string;
}

function countPendingChanges(status: SyncStatus): number {
  return status.providerId === null ? 0 : status.queuedRecordCount + status.uploadBacklogCount;
}

function getDisplayState(status: SyncStatus): SyncDisplayState {
  const { providerId, outcome, isRunning } = status;
  if (providerId === null) {
    return 'off';
  }
  // These states persist during a retry, so that Home's banner does not flicker after each edit.
  if (outcome === 'accountChanged' || outcome === 'storageFull' || outcome === 'signedOut') {
    return status.syncPercent === null ? outcome : 'syncing';
  }
  if (isRunning || outcome === null) {
    return 'syncing';
  }
  if (outcome !== 'synced') {
    return outcome;
  }
  if (status.corruptFileCount + status.incompatibleFileCount > 0) {
    return 'incomplete';
  }
  return countPendingChanges(status) > 0 ? 'waiting' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { cloudProviders } = useServices();
  const state = useAppSelector(({ sync }) => getDisplayState(sync));
  const count = useAppSelector(({ sync }) => countPendingChanges(sync));
  const providerId = useAppSelector(({ sync }) => sync.providerId);
  const values = { count, provider: providerId ? t(`sync.providers.${providerId}`) : '' };

  return {
    state,
    provider: cloudProviders.find(({ id }) => id === providerId),
    title: t(`sync.states.${state}.title`, values),
    description:
      cloudProviders.length > 0
        ? t(`sync.states.${state}.description`, values)
        : t('sync.unavailable'),
  };
}
