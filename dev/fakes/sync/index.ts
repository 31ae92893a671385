import type { SyncServices } from '@/services/sync';

import type { FakeDevice } from '../fakeDevice';
import { createFakeBackupFiles, type FakeBackupFiles } from './fakeBackupFiles';
import { createFakeCloudProvider, type FakeCloudProvider } from './fakeCloudProvider';

export interface SyncFakes extends SyncServices {
  /** The only element of `cloudProviders`. */
  cloud: FakeCloudProvider;
  backupFiles: FakeBackupFiles;
}

export function createSyncFakes(device: FakeDevice): SyncFakes {
  const cloud = createFakeCloudProvider(device);
  return { cloud, cloudProviders: [cloud], backupFiles: createFakeBackupFiles() };
}
