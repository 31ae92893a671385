import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createSyncedDevices, syncDevices, type SyncDevice } from '../../support/syncDevice';

export const OIT_PLAN = { id: 'oit', childId: 'ada' };
export const FAMILY = [
  buildChild('Ada', { weightKg: 15 }),
  buildAllergy('ada', 'milk', { severity: 'moderate' }),
  buildAllergy('ada', 'egg', { confirmed: false }),
  buildOitPlan(OIT_PLAN, { doseMg: 120 }),
  buildReaction('ada', { id: 'rash' }),
];
/** The tablet's edit is the later one. */
export async function editConcurrently(
  id: string,
  phoneFields: object,
  tabletFields: object,
  exchangeEdits: (phone: SyncDevice, tablet: SyncDevice) => Promise<void> = syncDevices
) {
  const devices = await createSyncedDevices(FAMILY);
  await devices.phone.updateRecord(id, phoneFields);
  await devices.tablet.updateRecord(id, tabletFields);
  await exchangeEdits(devices.phone, devices.tablet);
  return devices;
}
