import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { AccessibilityInfo, Vibration } from 'react-native';

import type { EmergencyServices } from '@/services/emergency';

import { createDocumentExporter } from './documentExporter';

/** Android alternates pauses and vibrations. iOS reads each value as a pause between vibrations. */
const VIBRATION_PATTERN_MS = [0, 700, 500, 700, 500, 700];

export function createEmergencyAdapters(): EmergencyServices {
  return {
    alarm: {
      signalAlarm: text => {
        Vibration.vibrate(VIBRATION_PATTERN_MS);
        AccessibilityInfo.announceForAccessibility(text);
      },
    },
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
