import type { Services } from '@/services';

import { createCoreFakes, type CoreFakes, type OpenConnection } from './core';
import { FakeDateTimePicker } from './core/FakeDateTimePicker';
import { createEmergencyFakes, type EmergencyFakes } from './emergency';
import type { FakeDevice } from './fakeDevice';
import { createRecipeFakes, type RecipeFakes } from './recipes';
import { createReminderFakes, type ReminderFakes } from './reminders';
import { createScannerFakes, type ScannerFakes } from './scanner';
import { createSyncFakes, type SyncFakes } from './sync';

export type FakeServices = Services &
  CoreFakes &
  RecipeFakes &
  ScannerFakes &
  ReminderFakes &
  EmergencyFakes &
  SyncFakes & { device: FakeDevice };

export function createFakeServices(
  device: FakeDevice,
  openConnection: OpenConnection
): FakeServices {
  return {
    device,
    DateTimePicker: FakeDateTimePicker,
    ...createCoreFakes(device, openConnection),
    ...createRecipeFakes(device),
    ...createScannerFakes(device),
    ...createReminderFakes(device),
    ...createEmergencyFakes(device),
    ...createSyncFakes(device),
  };
}
