import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { getRecordRules } from '@/schemas/records';
import type { Services } from '@/services';

import { appForegrounded, appStarted, recordsChanged } from '../events';
import type { StoreContext } from '../storeContext';
import type { AppDispatch, StartListening } from '../types';
import { reconcileReminders, type ScheduleCache } from './reconcileReminders';
import { reminderPermissionRequested, remindersSlice } from './remindersSlice';

function isScheduleAffected(action: UnknownAction): boolean {
  return recordsChanged.match(action)
    ? action.payload.recordTypes.some(recordType => getRecordRules(recordType).affectsReminders)
    : isAnyOf(appStarted, appForegrounded)(action);
}

async function requestPermission({ notificationScheduler, logger }: Services): Promise<void> {
  try {
    if ((await notificationScheduler.getPermission()) === 'requestable') {
      await notificationScheduler.requestPermission();
    }
  } catch (error) {
    logger.logError('requestPermission', error);
  }
}

export function registerReminderListeners(startListening: StartListening): void {
  const mutex = new Mutex();
  const scheduleCache: ScheduleCache = new Map();

  async function runReconciliation(dispatch: AppDispatch, context: StoreContext): Promise<void> {
    const failure = await mutex
      .runExclusive(() => reconcileReminders(context, scheduleCache))
      .catch((error: unknown) => {
        context.services.logger.logError('reconcileReminders', error);
        return 'error' as const;
      });
    dispatch(remindersSlice.actions.reconciliationFinished(failure));
  }

  startListening({
    predicate: isScheduleAffected,
    effect: (_action, { dispatch, extra }) => runReconciliation(dispatch, extra),
  });

  startListening({
    actionCreator: reminderPermissionRequested,
    effect: async (_action, { dispatch, extra }) => {
      await requestPermission(extra.services);
      await runReconciliation(dispatch, extra);
    },
  });
}
