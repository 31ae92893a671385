import { useEffect } from 'react';

import { appForegrounded, appStarted, connectionLost, connectionRestored } from '@/store/events';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Dispatches the launch, foreground and connectivity events that store listeners act on. */
export function useAppEvents(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, connectivity } = useServices();

  useEffect(() => {
    dispatch(appStarted());
  }, [dispatch]);

  useEffect(
    () =>
      appLifecycle.subscribe(isInForeground => {
        if (isInForeground) {
          dispatch(appForegrounded());
        }
      }),
    [appLifecycle, dispatch]
  );

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        dispatch(isOnline ? connectionRestored() : connectionLost());
      }),
    [connectivity, dispatch]
  );
}
