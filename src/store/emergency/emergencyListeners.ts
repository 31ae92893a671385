import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { appForegrounded, appStarted, recordsChanged, remindersInvalidated } from '../events';
import type { StartListening } from '../types';
import { saveAdrenalineDose } from './adrenalineThunks';
import { listTimerReminders, type TimerReminder } from './timerReminders';
import { unsavedDosesSlice } from './unsavedDosesSlice';

/** The clock is polled, because a long timeout drifts when the app is suspended or the clock is set. */
export const PROMPT_POLL_INTERVAL_MS = 1000;

function isTimerAffected(action: UnknownAction): boolean {
  return recordsChanged.match(action)
    ? action.payload.recordTypes.some(type => ['doseLog', 'actionPlan', 'child'].includes(type))
    : isAnyOf(appStarted, appForegrounded, remindersInvalidated)(action);
}

/** Vibrates and announces each prompt that falls due while the app is open. */
function registerPromptListener(startListening: StartListening): void {
  /** A prompt up to this instant was signalled, or was left to its notification. */
  let checkedUntil: Date | undefined;
  let reminders: TimerReminder[] = [];

  startListening({
    predicate: isTimerAffected,
    effect: async (action, { cancelActiveListeners, delay, pause, extra, getState }) => {
      cancelActiveListeners();
      const { alarm, clock, logger } = extra.services;
      if (checkedUntil === undefined || appForegrounded.match(action)) {
        checkedUntil = clock.getNow();
      }
      reminders = await pause(
        listTimerReminders({ ...extra, state: getState(), now: clock.getNow() }).catch(
          (error: unknown) => {
            logger.logError('listTimerReminders', error);
            return reminders;
          }
        )
      );

      const minDate = checkedUntil;
      const pendingReminders = reminders
        .filter(({ trigger }) => trigger.date > minDate)
        .sort((first, second) => first.trigger.date.getTime() - second.trigger.date.getTime());
      for (const { trigger, title, body } of pendingReminders) {
        while (clock.getNow() < trigger.date) {
          await delay(PROMPT_POLL_INTERVAL_MS);
        }
        checkedUntil = trigger.date;
        alarm.signalAlarm(`${title}. ${body}`);
      }
    },
  });
}

export function registerEmergencyListeners(startListening: StartListening): void {
  registerPromptListener(startListening);

  startListening({
    matcher: isAnyOf(unsavedDosesSlice.actions.doseUpserted, unsavedDosesSlice.actions.doseRemoved),
    effect: (_action, { dispatch }) => void dispatch(remindersInvalidated()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      for (const dose of getState().unsavedDoses.filter(({ status }) => status === 'failed')) {
        await dispatch(saveAdrenalineDose(dose));
      }
    },
  });
}
