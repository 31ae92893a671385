import type { SyncServices } from '@/services/sync';

import type { FakeDevice } from '../fakeDevice';

export type SyncFakes = SyncServices;

export function createSyncFakes(_device: FakeDevice): SyncFakes {
  return {};
}
