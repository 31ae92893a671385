import type { Settings } from '@/schemas/settings';
import type {
  Clipboard,
  CoreServices,
  Logger,
  PhotoPicker,
  SqlConnection,
  SystemUi,
} from '@/services/core';

import { SAMPLE_PHOTO_URIS } from '../../fixtures/photos';
import type { FakeDevice } from '../fakeDevice';
import { createFakePhotoStorage } from './fakePhotoStorage';
import { addStorageFaults } from './faultySqlConnection';
import { serializeTransactions } from './serializeTransactions';

export type OpenConnection = (databaseName: string) => Promise<SqlConnection>;

interface FakeLogger extends Logger {
  entries: { operation: string; error: unknown }[];
}

interface FakeSystemUi extends SystemUi {
  isSplashScreenVisible: boolean;
  appearance: Settings['appearance'];
  openedUrls: string[];
  sharedTexts: string[];
}

/** Excludes components, so that unit tests and benchmarks can load these without React Native. */
export interface CoreFakes extends Omit<CoreServices, 'DateTimePicker'> {
  openConnections: Set<SqlConnection>;
  logger: FakeLogger;
  systemUi: FakeSystemUi;
}

function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return { entries, logError: (operation, error) => void entries.push({ operation, error }) };
}

function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    isSplashScreenVisible: true,
    appearance: 'system',
    openedUrls: [],
    sharedTexts: [],
    hideSplashScreen: () => {
      systemUi.isSplashScreenVisible = false;
    },
    setAppearance: appearance => {
      systemUi.appearance = appearance;
    },
    setRootBackgroundColor: async () => undefined,
    openAppSettings: () => systemUi.openUrl('app-settings:'),
    openUrl: async url => void systemUi.openedUrls.push(url),
    shareText: async text => void systemUi.sharedTexts.push(text),
  };
  return systemUi;
}

function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    readText: async () => content,
    writeText: async text => {
      content = text;
    },
  };
}

function createFakePhotoPicker(device: FakeDevice): PhotoPicker {
  return {
    pickPhoto: async ({ crop }) =>
      device.getState().arePermissionsDenied
        ? { status: 'denied' }
        : { status: 'picked', uri: SAMPLE_PHOTO_URIS[crop === 'square' ? 'portrait' : 'rash'] },
  };
}

export function createCoreFakes(device: FakeDevice, openConnection: OpenConnection): CoreFakes {
  // Opened once, so that an in-memory database survives a simulated restart.
  const recordConnection = openConnection('pipkin-dev.db').then(serializeTransactions);
  const photoConnection = recordConnection.then(() => openConnection('pipkin-dev-photos.db'));
  const openConnections = new Set<SqlConnection>();

  return {
    openConnections,
    openSqlConnection: async () => {
      const connection: SqlConnection = {
        ...addStorageFaults(await recordConnection, device),
        close: async () => void openConnections.delete(connection),
      };
      openConnections.add(connection);
      return connection;
    },
    deleteTemporaryFiles: async () => undefined,
    clock: { getNow: device.getNow },
    idGenerator: { createId: () => Math.random().toString(36).slice(2) },
    logger: createFakeLogger(),
    deviceInfo: device.info,
    appLifecycle: {
      isInForeground: () => device.getState().isInForeground,
      subscribe: listener => device.subscribe('isInForeground', listener),
    },
    connectivity: {
      isOnline: async () => device.getState().isOnline,
      subscribe: listener => device.subscribe('isOnline', listener),
    },
    systemUi: createFakeSystemUi(),
    clipboard: createFakeClipboard(),
    photoPicker: createFakePhotoPicker(device),
    photoStorage: createFakePhotoStorage(photoConnection),
  };
}
