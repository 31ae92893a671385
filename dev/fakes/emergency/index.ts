import type { EmergencyServices } from '@/services/emergency';

import type { FakeDevice } from '../fakeDevice';

export type EmergencyFakes = EmergencyServices;

export function createEmergencyFakes(_device: FakeDevice): EmergencyFakes {
  return {};
}
