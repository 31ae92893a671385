import { useTranslation } from 'react-i18next';

import type { CloudProvider } from '@/services/sync';
import type { SyncStatus } from '@/store/sync/syncSlice';

import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

export type SyncDisplayState =
  | NonNullable<SyncStatus['outcome']>
  | 'off'
  | 'offline'
  | 'syncing'
  | 'signInRequired'
  | 'incomplete'
  | 'photosMissing';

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

function getDisplayState(
  status: SyncStatus,
  provider: CloudProvider | undefined
): SyncDisplayState {
  const { outcome, isRunning } = status;
  if (!provider) {
    return 'off';
  }
  // These states persist during a retry, so that Home's banner does not flicker after each edit.
  if (outcome === 'accountChanged' || outcome === 'storageFull' || outcome === 'signedOut') {
    const state = outcome === 'signedOut' && provider.signIn ? 'signInRequired' : outcome;
    return status.syncPercent === null ? state : 'syncing';
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (isRunning || outcome === null) {
    return 'syncing';
  }
  if (outcome !== 'synced') {
    return outcome;
  }
  if (status.corruptFileCount + status.incompatibleFileCount + status.missingRecordCount > 0) {
    return 'incomplete';
  }
  if (countPendingChanges(status) > 0) {
    return 'waiting';
  }
  return status.missingPhotoCount > 0 ? 'photosMissing' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { cloudProviders } = useServices();
  const count = useAppSelector(({ sync }) => countPendingChanges(sync));
  const providerId = useAppSelector(({ sync }) => sync.providerId);
  const provider = cloudProviders.find(({ id }) => id === providerId);
  const state = useAppSelector(({ sync }) => getDisplayState(sync, provider));
  const values = { count, provider: providerId ? t(`sync.providers.${providerId}`) : '' };

  return {
    state,
    provider,
    title: t(`sync.states.${state}.title`, values),
    description:
      cloudProviders.length > 0
        ? t(`sync.states.${state}.description`, values)
        : t('sync.unavailable'),
  };
}
