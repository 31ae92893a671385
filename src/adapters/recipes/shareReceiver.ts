import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import type { ShareReceiver } from '@/services/recipes';

/** expo-sharing's `useIncomingShare` is not used, because it requests a shared URL by itself. */
export function createShareReceiver(): ShareReceiver {
  return {
    takeSharedText: () => {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) {
        return null;
      }
      clearSharedPayloads();
      const payload =
        payloads.find(({ shareType }) => shareType === 'url') ??
        payloads.find(({ shareType }) => shareType === 'text');
      return payload?.value ?? null;
    },
    subscribe: listener => {
      // A share opens the app's URL scheme. In split screen, that is the only event.
      const subscriptions = [
        Linking.addEventListener('url', listener),
        AppState.addEventListener('change', state => state === 'active' && listener()),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
