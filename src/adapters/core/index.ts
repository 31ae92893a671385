import { randomUUID } from 'expo-crypto';

import type { CoreServices } from '@/services/core';

import { createAppLifecycle } from './appLifecycle';
import { createClipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { getDeviceInfo } from './deviceInfo';
import { createLogger } from './logger';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { openSqliteConnection } from './sqliteConnection';
import { createSystemUi } from './systemUi';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createCoreAdapters(): CoreServices {
  const logger = createLogger();
  return {
    openSqlConnection: () => openSqliteConnection('pipkin.db'),
    deleteTemporaryFiles,
    clock: { getNow: () => new Date() },
    idGenerator: { createId: randomUUID },
    logger,
    deviceInfo: getDeviceInfo(),
    appLifecycle: createAppLifecycle(),
    connectivity: createConnectivity(),
    systemUi: createSystemUi(),
    clipboard: createClipboard(),
    photoPicker: createPhotoPicker(logger),
    photoStorage: createPhotoStorage(),
    DateTimePicker: NativeDateTimePicker,
  };
}
