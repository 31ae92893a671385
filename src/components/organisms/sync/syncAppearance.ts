import type { IconName } from '@/components/atomic/AppIcon';
import type { SyncDisplayState } from '@/hooks/sync/useSyncSummary';
import type { Tone } from '@/styles/theme';

export const SYNC_APPEARANCES: Record<SyncDisplayState, { icon: IconName; tone: Tone }> = {
  off: { icon: 'cloud-off-outline', tone: 'neutral' },
  signedOut: { icon: 'cloud-off-outline', tone: 'neutral' },
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  synced: { icon: 'cloud-check-outline', tone: 'primary' },
  waiting: { icon: 'cloud-clock-outline', tone: 'info' },
  offline: { icon: 'cloud-clock-outline', tone: 'info' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'neutral' },
  photosMissing: { icon: 'cloud-alert-outline', tone: 'neutral' },
  signInRequired: { icon: 'account-alert-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
  storageFull: { icon: 'cloud-alert-outline', tone: 'warning' },
  accountChanged: { icon: 'account-alert-outline', tone: 'warning' },
};
