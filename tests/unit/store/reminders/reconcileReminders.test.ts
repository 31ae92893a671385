/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import '@/translations/i18n';

import type { RecordChange } from '@/domain/records/recordChanges';
import { reconcileReminders, type ScheduleCache } from '@/store/reminders/reconcileReminders';
import type { StoreContext } from '@/store/storeContext';

import { createReminderFakes } from '../../../../dev/fakes/reminders';
import { buildChild } from '../../../../dev/fixtures/children';
import { buildMedicine } from '../../../../dev/fixtures/medicines';
import { createTestRepository } from '../../../support/testRepository';

const injector = buildMedicine('ada', { id: 'injector', expiry: '2027-03', location: 'Red bag' });
const inhaler = buildMedicine('ada', {
  name: 'Inhaler',
  kind: 'inhaler',
  expiry: null,
  dailyTimes: ['08:00'],
});

async function createReconciler(changes: RecordChange[]) {
  const { device, services, repository } = await createTestRepository([
    buildChild('Ada'),
    ...changes,
  ]);
  device.setNow('2027-01-09T12:00:00Z');
  const { notificationScheduler } = createReminderFakes(device);
  const context: unknown = {
    services: { ...services, notificationScheduler },
    recordRepository: repository,
  };
  const scheduleCache: ScheduleCache = new Map();

  return {
    device,
    repository,
    scheduleCache,
    scheduleSpy: jest.spyOn(notificationScheduler, 'scheduleNotification'),
    runReconciliation: () => reconcileReminders(context as StoreContext, scheduleCache),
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
