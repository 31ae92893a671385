import { requireOptionalNativeModule } from 'expo';

import type { CloudProvider, SyncServices } from '@/services/sync';

import { createBackupFiles } from './backupFiles';
import { createGoogleDriveProvider } from './googleDriveProvider';
import { createICloudStore, type ICloudDriveModule } from './iCloudStore';

/** Returns null on Android, and in a build that leaves iCloud out. */
function createICloudProvider(): CloudProvider | null {
  const nativeModule = requireOptionalNativeModule<ICloudDriveModule>('ICloudDrive');
  return nativeModule && process.env.EXPO_PUBLIC_DISABLE_ICLOUD !== 'true'
    ? { id: 'iCloud', store: createICloudStore(nativeModule) }
    : null;
}

export function createSyncAdapters(): SyncServices {
  const providers = [createICloudProvider(), createGoogleDriveProvider()];
  return {
    cloudProviders: providers.filter(provider => provider !== null),
    backupFiles: createBackupFiles(),
  };
}
