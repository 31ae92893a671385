import { waitFor } from '@testing-library/react-native';

import type { ReminderTarget } from '@/schemas/reminderTarget';

import type { FakeServices } from '../../../dev/fakes';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../dev/fixtures/oit';

export const theoInjector = buildMedicine('theo', {
  id: 'theo-injector',
  location: 'School office',
});
export const theoTarget: ReminderTarget = {
  recordType: 'medicine',
  recordId: 'theo-injector',
  childId: 'theo',
};
export const oitPlan = buildOitPlan(
  { id: 'plan', childId: 'ada' },
  { food: 'Peanut', doseTimes: ['17:30'] }
);

export async function waitForNotifications(
  { notificationScheduler }: FakeServices,
  expectedCount: number
) {
  await waitFor(() =>
    expect(notificationScheduler.scheduledNotifications.size).toBe(expectedCount)
  );
  return [...notificationScheduler.scheduledNotifications.values()];
}
