import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { appForegrounded, appStarted, connectionRestored, recordsChanged } from '../events';
import type { StartListening } from '../types';
import { syncRequested, syncStatusChanged } from './syncSlice';
import { loadSyncStatus, syncWithCloud } from './syncThunks';

export const CHANGE_DEBOUNCE_MS = 2000;
export const MIN_RETRY_DELAY_MS = 5000;
export const POLL_INTERVAL_MS = 60_000;

const syncFinished = createAction('sync/finished');

/** One run at a time. Any number of requests during a run cause one more run. */
function registerRunListener(startListening: StartListening): void {
  const runMutex = new Mutex();
  let isRunQueued = false;

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, syncRequested),
    effect: async (_action, { dispatch, signal, extra }) => {
      if (isRunQueued) {
        return;
      }
      isRunQueued = true;
      try {
        await runMutex.runExclusive(() => {
          isRunQueued = false;
          return dispatch(syncWithCloud(signal));
        });
      } catch (error) {
        extra.services.logger.logError('syncWithCloud', error);
        dispatch(syncStatusChanged({ outcome: 'failed' }));
      }
      dispatch(syncFinished());
    },
  });
}

/** Polls because neither cloud pushes changes, and iCloud can list a new phone's files late. */
function registerNextRunListener(startListening: StartListening): void {
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  startListening({
    actionCreator: syncFinished,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const { outcome, isOnline } = getState().sync;
      if (!isOnline) {
        return;
      }
      if (outcome === 'failed' || outcome === 'waiting') {
        await delay(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, POLL_INTERVAL_MS);
        dispatch(syncRequested());
      } else if (outcome === 'synced') {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        await delay(POLL_INTERVAL_MS);
        dispatch(syncRequested());
      }
    },
  });
}

export function registerSyncListeners(startListening: StartListening): void {
  registerRunListener(startListening);
  registerNextRunListener(startListening);

  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.hasAcceptedDisclaimer && !previousState.settings.hasAcceptedDisclaimer,
    effect: (_action, { dispatch }) => void dispatch(syncRequested()),
  });

  startListening({
    actionCreator: recordsChanged,
    effect: (_action, { dispatch }) => dispatch(loadSyncStatus()),
  });

  startListening({
    predicate: action => recordsChanged.match(action) && action.payload.origin === 'local',
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(CHANGE_DEBOUNCE_MS);
      dispatch(syncRequested());
    },
  });
}
