import type { Services } from '@/services';

import { createCoreFakes, type CoreFakes, type OpenConnection } from './core';
import { FakeDateTimePicker } from './core/FakeDateTimePicker';
import type { FakeDevice } from './fakeDevice';

export type FakeServices = Services & CoreFakes & { device: FakeDevice };

export function createFakeServices(
  device: FakeDevice,
  openConnection: OpenConnection
): FakeServices {
  return {
    device,
    DateTimePicker: FakeDateTimePicker,
    ...createCoreFakes(device, openConnection),
  };
}
