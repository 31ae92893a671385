import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { getRecordRules } from '@/schemas/records';

import {
  appForegrounded,
  firstScreenLoaded,
  recordsChanged,
  remindersInvalidated,
} from '../events';
import type { StoreContext } from '../storeContext';
import type { AppDispatch, RootState, StartListening } from '../types';
import { reconcileReminders } from './reconcileReminders';
import {
  exactAlarmPermissionRequested,
  reminderPermissionRequested,
  remindersSlice,
} from './remindersSlice';
import type { ScheduleCache } from './scheduleNotifications';

interface ListenerApi {
  dispatch: AppDispatch;
  getState: () => RootState;
  extra: StoreContext;
}

function isScheduleAffected(action: UnknownAction): boolean {
  return recordsChanged.match(action)
    ? action.payload.recordTypes.some(recordType => getRecordRules(recordType).affectsReminders)
    : isAnyOf(firstScreenLoaded, appForegrounded, remindersInvalidated)(action);
}

async function requestPermission({ dispatch, extra }: ListenerApi): Promise<void> {
  const { notificationScheduler } = extra.services;
  if ((await notificationScheduler.getPermission()) === 'requestable') {
    await notificationScheduler.requestPermission();
  }
  const isGranted = (await notificationScheduler.getPermission()) === 'granted';
  if (isGranted && !(await notificationScheduler.hasExactAlarmPermission())) {
    dispatch(remindersSlice.actions.exactAlarmDialogToggled(true));
  }
}

export function registerReminderListeners(startListening: StartListening): void {
  const mutex = new Mutex();
  const scheduleCache: ScheduleCache = new Map();

  async function runReconciliation({ dispatch, getState, extra }: ListenerApi): Promise<void> {
    const failure = await mutex
      .runExclusive(() => reconcileReminders(extra, getState(), scheduleCache))
      .catch((error: unknown) => {
        extra.services.logger.logError('reconcileReminders', error);
        return 'error' as const;
      });
    dispatch(remindersSlice.actions.reconciliationFinished(failure));
  }

  startListening({
    predicate: isScheduleAffected,
    effect: (_action, api) => runReconciliation(api),
  });

  startListening({
    actionCreator: reminderPermissionRequested,
    effect: async (_action, api) => {
      await requestPermission(api).catch((error: unknown) =>
        api.extra.services.logger.logError('requestPermission', error)
      );
      await runReconciliation(api);
    },
  });

  startListening({
    actionCreator: exactAlarmPermissionRequested,
    effect: async (_action, api) => {
      const { notificationScheduler, logger } = api.extra.services;
      await notificationScheduler
        .requestExactAlarmPermission()
        .catch((error: unknown) => logger.logError('requestExactAlarmPermission', error));
      await runReconciliation(api);
    },
  });
}
