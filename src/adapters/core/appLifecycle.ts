import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/core';

/** The iOS state `inactive` counts as foreground: a permission dialog also causes it. */
export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
