/** @jest-environment ./tests/support/timeZoneEnvironment.js */

import type { RecordChange } from '@/domain/records/recordChanges';

import { createReconciler, inhaler, injector } from './testReconciler';

beforeEach(() => setTimeZone('America/Los_Angeles'));

describe('without the exact alarm permission', () => {
  async function scheduleInexactAlarms(changes: RecordChange[]) {
    const reconciler = await createReconciler(changes);
    reconciler.notificationScheduler.isExactAlarmGranted = false;
    await reconciler.runReconciliation();
    reconciler.scheduleSpy.mockClear();
    return reconciler;
  }

  test('the failure is inexact', async () => {
    const { runReconciliation } = await scheduleInexactAlarms([inhaler]);

    expect(await runReconciliation()).toBe('inexact');
  });

  test('a grant schedules every reminder again', async () => {
    const reconciler = await scheduleInexactAlarms([injector, inhaler]);

    reconciler.notificationScheduler.isExactAlarmGranted = true;
    await reconciler.runReconciliation();

    expect(reconciler.scheduleSpy).toHaveBeenCalledTimes(3);
  });

  test('an overdue expiry reminder is not cancelled', async () => {
    const { device, runReconciliation, listNotifications } = await scheduleInexactAlarms([
      injector,
    ]);

    device.setNow('2027-03-01T09:20-08:00');
    await runReconciliation();

    expect(listNotifications()).toHaveLength(2);
  });

  describe('20 minutes after a daily time', () => {
    async function createOverdueAlarm() {
      const reconciler = await scheduleInexactAlarms([inhaler]);
      reconciler.device.setNow('2027-01-09T08:20-08:00');
      return {
        ...reconciler,
        id: reconciler.listNotifications()[0]!.id,
        presentSpy: jest.spyOn(reconciler.notificationScheduler, 'presentNotification'),
        simulateLaunch: () => {
          reconciler.scheduleCache.clear();
          return reconciler.runReconciliation();
        },
      };
    }

    test('a return to the foreground leaves the alarm unchanged', async () => {
      const { runReconciliation, scheduleSpy } = await createOverdueAlarm();

      await runReconciliation();

      expect(scheduleSpy).not.toHaveBeenCalled();
    });

    test('a launch sets the alarm again, which a force stop may have removed', async () => {
      const { simulateLaunch, scheduleSpy } = await createOverdueAlarm();

      await simulateLaunch();

      expect(scheduleSpy).toHaveBeenCalledTimes(1);
    });

    test('two launches present the reminder once', async () => {
      const { simulateLaunch, presentSpy } = await createOverdueAlarm();
      presentSpy.mockResolvedValue();

      await simulateLaunch();
      await simulateLaunch();

      expect(presentSpy).toHaveBeenCalledTimes(1);
    });

    test('a grant presents the reminder', async () => {
      const { notificationScheduler, runReconciliation, presentSpy } = await createOverdueAlarm();

      notificationScheduler.isExactAlarmGranted = true;
      await runReconciliation();

      expect(presentSpy).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['2027-01-09T08:05-08:00', 0],
      ['2027-01-08T08:05-08:00', 1],
    ])('after a delivery at %s, a launch presents %d reminders', async (instant, expectedCount) => {
      const { id, notificationScheduler, simulateLaunch, presentSpy } = await createOverdueAlarm();
      notificationScheduler.deliveries.push({ id, deliveredAt: new Date(instant) });

      await simulateLaunch();

      expect(presentSpy).toHaveBeenCalledTimes(expectedCount);
    });
  });
});

test('a launch after an exact daily alarm presents nothing', async () => {
  const reconciler = await createReconciler([inhaler]);
  await reconciler.runReconciliation();

  reconciler.device.setNow('2027-01-09T08:20-08:00');
  reconciler.scheduleCache.clear();
  await reconciler.runReconciliation();

  expect(reconciler.notificationScheduler.deliveries).toEqual([]);
});
