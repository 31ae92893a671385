import { useNavigation, useRoute } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

/** Returns true when the stack has no screen below this one. */
export function useIsRootScreen(): boolean {
  const navigation = useNavigation();
  const { key } = useRoute();
  // `useNavigationState` does not update when the navigator drops routes whose screens are removed.
  return useSyncExternalStore(
    listener => navigation.addListener('state', listener),
    () => navigation.getState()?.routes[0]?.key === key
  );
}
