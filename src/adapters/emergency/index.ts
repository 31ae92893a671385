import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';

import type { EmergencyServices } from '@/services/emergency';

import { createDocumentExporter } from './documentExporter';

export function createEmergencyAdapters(): EmergencyServices {
  return {
    dialer: {
      // `canOpenURL` is not consulted: a false negative would block an emergency call.
      dialNumber: async dialString => {
        await openURL(`tel:${dialString}`);
      },
    },
    wakeLock: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
    documentExporter: createDocumentExporter(),
  };
}
