import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../useServices';

/** Returns true while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  return isFocused && isInForeground;
}
