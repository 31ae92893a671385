import type { SyncServices } from '@/services/sync';

export function createSyncAdapters(): SyncServices {
  return {};
}
