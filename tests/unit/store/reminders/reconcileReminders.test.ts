/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import '@/translations/i18n';

import { createSettingsRepository } from '@/database/settingsRepository';
import type { RecordChange } from '@/domain/records/recordChanges';
import { reconcileReminders } from '@/store/reminders/reconcileReminders';
import type { ScheduleCache } from '@/store/reminders/scheduleNotifications';
import { rootReducer } from '@/store/rootReducer';
import type { StoreContext } from '@/store/storeContext';

import { createReminderFakes } from '../../../../dev/fakes/reminders';
import { buildChild } from '../../../../dev/fixtures/children';
import { buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../../dev/fixtures/oit';
import { createTestRepository } from '../../../support/testRepository';

const injector = buildMedicine('ada', { id: 'injector', expiry: '2027-03', location: 'Red bag' });
const inhaler = buildMedicine('ada', {
  name: 'Inhaler',
  kind: 'inhaler',
  expiry: null,
  dailyTimes: ['08:00'],
});

async function createReconciler(changes: RecordChange[]) {
  const { device, services, database, repository } = await createTestRepository([
    buildChild('Ada'),
    ...changes,
  ]);
  device.setNow('2027-01-09T12:00:00Z');
  const { notificationScheduler } = createReminderFakes(device);
  const context: unknown = {
    services: { ...services, notificationScheduler },
    recordRepository: repository,
    settingsRepository: createSettingsRepository(database),
  };
  const scheduleCache: ScheduleCache = new Map();

  return {
    device,
    repository,
    scheduleCache,
    notificationScheduler,
    scheduleSpy: jest.spyOn(notificationScheduler, 'scheduleNotification'),
    runReconciliation: () =>
      reconcileReminders(
        context as StoreContext,
        rootReducer(undefined, { type: 'init' }),
        scheduleCache
      ),
    listNotifications: () => [...notificationScheduler.scheduledNotifications.values()],
  };
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

test('an expiry notification names the child, the medicine and its location', async () => {
  const { runReconciliation, listNotifications } = await createReconciler([injector]);

  await runReconciliation();

  expect(listNotifications()).toMatchObject([
    {
      title: 'Ada: Auto-injector expires in 30 days',
      body: 'Red bag · Time to arrange a replacement.',
    },
    { title: 'Ada: Auto-injector expires today' },
  ]);
});

test('a second run schedules nothing', async () => {
  const { runReconciliation, scheduleSpy } = await createReconciler([injector, inhaler]);
  await runReconciliation();
  scheduleSpy.mockClear();

  await runReconciliation();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a new process schedules a listed notification again', async () => {
  const { runReconciliation, scheduleCache, scheduleSpy } = await createReconciler([inhaler]);
  await runReconciliation();

  scheduleCache.clear();
  await runReconciliation();

  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('a change of time zone moves an expiry reminder to the new 09:00', async () => {
  const { runReconciliation, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  setTimeZone('Pacific/Auckland');
  await runReconciliation();

  expect(listNotifications()[1]?.trigger).toEqual({
    type: 'date',
    date: new Date('2027-03-31T09:00+13:00'),
  });
});

test('a change of time zone that skips 09:00 keeps the unfired reminder', async () => {
  const { device, runReconciliation, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  setTimeZone('Europe/London');
  device.setNow('2027-03-01T12:00Z');
  await runReconciliation();

  expect(listNotifications()[0]?.trigger).toMatchObject({ date: new Date('2027-03-01T17:00Z') });
});

test('a change of time zone schedules a daily reminder again', async () => {
  const { runReconciliation, scheduleSpy } = await createReconciler([inhaler]);
  await runReconciliation();

  setTimeZone('Pacific/Auckland');
  await runReconciliation();

  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('renaming a child updates the notification text', async () => {
  const { runReconciliation, repository, listNotifications } = await createReconciler([inhaler]);
  await runReconciliation();

  await repository.writeRecords([{ kind: 'update', id: 'ada', fields: { name: 'Addie' } }]);
  await runReconciliation();

  expect(listNotifications()).toMatchObject([{ title: 'Addie: Inhaler' }]);
});

test('one rejected notification is reported and does not block the others', async () => {
  const { runReconciliation, scheduleSpy, listNotifications } = await createReconciler([
    injector,
    inhaler,
  ]);
  scheduleSpy.mockRejectedValueOnce(new Error('Simulated scheduling failure'));

  expect(await runReconciliation()).toBe('error');
  expect(listNotifications()).toHaveLength(2);
});

test('a failed read cancels nothing', async () => {
  const { runReconciliation, device, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  device.setState({ storageMode: 'failingReads' });

  await expect(runReconciliation()).rejects.toThrow('Simulated SQLite failure');
  expect(listNotifications()).toHaveLength(2);
});

test('a denied permission is no failure while there is nothing to schedule', async () => {
  const { runReconciliation, device } = await createReconciler([]);
  device.setState({ arePermissionsDenied: true });

  expect(await runReconciliation()).toBeNull();
});

describe('triggers', () => {
  async function listTriggers(change: RecordChange) {
    const { runReconciliation, listNotifications } = await createReconciler([change]);
    await runReconciliation();
    return listNotifications().map(({ trigger }) =>
      trigger.type === 'date' ? trigger.date : trigger.timeOfDay
    );
  }

  test.each([
    [
      'an expiry month',
      { expiry: '2027-03' },
      ['2027-03-01T09:00-08:00', '2027-03-31T09:00-07:00'],
    ],
    ['a past warning date', { expiry: '2027-01-19' }, ['2027-01-19T09:00-08:00']],
    ['no advance warning', { expiry: '2027-02', remindDaysBefore: 0 }, ['2027-02-28T09:00-08:00']],
    ['an expired medicine', { expiry: '2027-01-08' }, []],
    ['a finished medicine', { dailyTimes: ['08:00'], usedAt: '2027-01-01T09:00:00.000Z' }, []],
  ])('of %s', async (_name, fields, expectedInstants) => {
    expect(await listTriggers(buildMedicine('ada', fields))).toEqual(
      expectedInstants.map(instant => new Date(instant))
    );
  });

  test.each([
    [true, ['08:00', '17:30']],
    [false, []],
  ])('of an OIT plan with active=%s', async (active, expectedTimes) => {
    const fields = { doseTimes: ['08:00', '17:30'], active };

    expect(await listTriggers(buildOitPlan({ id: 'plan', childId: 'ada' }, fields))).toEqual(
      expectedTimes
    );
  });
});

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
