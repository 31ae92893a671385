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
import { createTestRepository } from '../../../support/testRepository';

export const injector = buildMedicine('ada', {
  id: 'injector',
  expiry: '2027-03',
  location: 'Red bag',
});
export const inhaler = buildMedicine('ada', {
  name: 'Inhaler',
  kind: 'inhaler',
  expiry: null,
  dailyTimes: ['08:00'],
});

export async function createReconciler(changes: RecordChange[]) {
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
