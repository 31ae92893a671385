import type { RecordChange } from '@/domain/records/recordChanges';

import { createSyncedDevices, syncDevices } from '../../support/syncDevice';

export async function addConcurrently(
  phoneChanges: RecordChange[],
  tabletChanges: RecordChange[],
  family: RecordChange[] = []
) {
  const devices = await createSyncedDevices(family);
  await devices.phone.writeRecords(...phoneChanges);
  await devices.tablet.writeRecords(...tabletChanges);
  await syncDevices(devices.phone, devices.tablet);
  return devices;
}
