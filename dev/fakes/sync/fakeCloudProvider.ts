import { createDriveStore } from '@/adapters/sync/driveStore';
import { CloudError, type CloudProvider } from '@/services/sync';

import type { FakeDevice } from '../fakeDevice';
import { createFakeCloudAccount, type FakeCloudAccount } from './fakeCloudAccount';

export interface FakeCloudProvider extends CloudProvider {
  /** The signed-in account, or null when signed out. */
  account: FakeCloudAccount | null;
  /** Files whose names match are listed but cannot be read yet. */
  unavailableNamePattern: RegExp | null;
  /** Replaces the store with the real Drive adapter, for a test's loopback server. */
  connectToDriveServer(baseUrl: string, accessToken: string): void;
}

export function createFakeCloudProvider(device: FakeDevice): FakeCloudProvider {
  let selectedAccount: FakeCloudAccount | null = null;

  function requireAccount(): FakeCloudAccount {
    if (!device.getState().isOnline) {
      throw new Error('Simulated network failure: isOnline=false');
    }
    if (!selectedAccount || selectedAccount !== provider.account) {
      throw new CloudError('signedOut');
    }
    return selectedAccount;
  }

  const provider: FakeCloudProvider = {
    id: 'googleDrive',
    account: createFakeCloudAccount(),
    unavailableNamePattern: null,
    signIn: async () => {
      if (!device.getState().isOnline) {
        throw new Error('Simulated sign-in failure: isOnline=false');
      }
      return true;
    },
    store: {
      getAccountId: async () => {
        selectedAccount = provider.account;
        return selectedAccount?.id ?? null;
      },
      listFiles: async cursor => requireAccount().listFiles(cursor),
      readFile: async file => {
        const bytes = requireAccount().files.get(file.id)?.bytes ?? null;
        return provider.unavailableNamePattern?.test(file.name) ? null : bytes;
      },
      createFile: async (name, bytes) => requireAccount().writeFile(name, bytes),
      updateFile: async (file, bytes) => requireAccount().writeFile(file.name, bytes, file.id),
      deleteFile: async file => requireAccount().deleteFile(file.id),
    },
    connectToDriveServer: (baseUrl, accessToken) => {
      provider.store = createDriveStore({ baseUrl, getAccessToken: async () => accessToken });
    },
  };
  return provider;
}
