import { isAnyOf, type ForkedTask, type UnknownAction } from '@reduxjs/toolkit';

import { computeReminderSchedule } from '@/domain/reminders/reminderSchedule';
import type { DoseLog } from '@/schemas/medicine';
import type { Services } from '@/services';

import { appForegrounded, appStarted, recordsChanged, remindersInvalidated } from '../events';
import type { StartListening } from '../types';
import {
  buildTimerReminders,
  readTimerRecords,
  selectCachedTimerRecords,
  type TimerRecords,
  type TimerReminder,
} from './timerReminders';

/** The clock is polled, because a long timeout drifts when the app is suspended or the clock is set. */
export const PROMPT_POLL_INTERVAL_MS = 1000;

/** Short, because the emergency call that follows a dose suspends the app. */
export const DATABASE_TIMEOUT_MS = 500;

function isTimerAffected(action: UnknownAction): boolean {
  return recordsChanged.match(action)
    ? action.payload.recordTypes.some(type => ['doseLog', 'actionPlan', 'child'].includes(type))
    : isAnyOf(appStarted, appForegrounded, remindersInvalidated)(action);
}

/** Replaces `reconcileReminders`, which needs the database, for the timer's reminders. */
async function replaceNotifications(
  { notificationScheduler, clock, logger }: Services,
  previousReminders: TimerReminder[],
  reminders: TimerReminder[]
): Promise<void> {
  const { notifications } = computeReminderSchedule(reminders, clock.getNow());
  const previousSchedule = computeReminderSchedule(previousReminders, clock.getNow());
  const staleIds = previousSchedule.notifications
    .map(({ id }) => id)
    .filter(id => !notifications.some(notification => notification.id === id));
  await Promise.all([
    ...staleIds.map(id => notificationScheduler.cancelNotification(id)),
    ...notifications.map(notification => notificationScheduler.scheduleNotification(notification)),
  ]).catch((error: unknown) => logger.logError('replaceNotifications', error));
}

/**
 * Vibrates and announces each prompt that falls due while the app is open. While the database
 * stalls or fails, it also schedules their notifications.
 */
export function registerPromptListener(startListening: StartListening): void {
  /** A prompt up to this instant was signalled, or was left to its notification. */
  let checkedUntil: Date | undefined;
  let doseLogs: DoseLog[] = [];
  let reminders: TimerReminder[] = [];

  async function signalPrompts(
    { alarm, clock }: Services,
    delay: (timeoutMs: number) => Promise<void>
  ): Promise<void> {
    const pendingReminders = reminders
      .filter(({ trigger }) => trigger.date > checkedUntil!)
      .sort((first, second) => first.trigger.date.getTime() - second.trigger.date.getTime());
    for (const { trigger, title, body } of pendingReminders) {
      while (clock.getNow() < trigger.date) {
        await delay(PROMPT_POLL_INTERVAL_MS);
      }
      checkedUntil = trigger.date;
      alarm.signalAlarm(`${title}. ${body}`);
    }
  }

  startListening({
    predicate: isTimerAffected,
    effect: async (action, { cancelActiveListeners, delay, fork, pause, extra, getState }) => {
      cancelActiveListeners();
      const { services } = extra;
      const context = { ...extra, state: getState(), now: services.clock.getNow() };
      if (checkedUntil === undefined || appForegrounded.match(action)) {
        checkedUntil = context.now;
      }
      let signalTask: ForkedTask<void> | undefined;

      function applyRecords(records: TimerRecords): void {
        doseLogs = records.doseLogs;
        reminders = buildTimerReminders(records, context);
        signalTask?.cancel();
        signalTask = fork(task => signalPrompts(services, task.delay), { autoJoin: true });
      }

      function applyAndSchedule(records: TimerRecords): Promise<void> {
        const previousReminders = reminders;
        applyRecords(records);
        return replaceNotifications(services, previousReminders, reminders);
      }

      const pendingRead = readTimerRecords(context).catch((error: unknown) =>
        services.logger.logError('readTimerRecords', error)
      );
      const records = await Promise.race([pause(pendingRead), delay(DATABASE_TIMEOUT_MS)]);
      if (records) {
        return applyRecords(records);
      }
      await applyAndSchedule(selectCachedTimerRecords(context.state, doseLogs));
      const lateRecords = await pause(pendingRead);
      if (lateRecords) {
        await applyAndSchedule(lateRecords);
      }
    },
  });
}
