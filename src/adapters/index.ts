import type { Services } from '@/services';

import { createCoreAdapters } from './core';
import { createEmergencyAdapters } from './emergency';
import { createRecipeAdapters } from './recipes';
import { createReminderAdapters } from './reminders';
import { createScannerAdapters } from './scanner';
import { createSyncAdapters } from './sync';

export function createDeviceServices(): Services {
  return {
    ...createCoreAdapters(),
    ...createRecipeAdapters(),
    ...createScannerAdapters(),
    ...createReminderAdapters(),
    ...createEmergencyAdapters(),
    ...createSyncAdapters(),
  };
}
