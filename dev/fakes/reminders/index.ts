import type { ReminderServices } from '@/services/reminders';

import type { FakeDevice } from '../fakeDevice';

export type ReminderFakes = ReminderServices;

export function createReminderFakes(_device: FakeDevice): ReminderFakes {
  return {};
}
