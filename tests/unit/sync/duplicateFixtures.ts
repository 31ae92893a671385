import { selectDuplicateRecordPairs } from '@/database/queries/duplicateRecords';
import { readMedicinePage } from '@/database/queries/medicineStock';
import { mergeChildren } from '@/database/writes/mergedChildren';
import { resolveDuplicateRecords } from '@/database/writes/mergedRecords';
import { type RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { createSyncedDevices, syncDevices, type SyncDevice } from '../../support/syncDevice';

export function buildSecondAda(fields: object = {}) {
  return buildChild('Ada2', { name: 'Ada', ...fields });
}

export function mergeAdas(device: SyncDevice) {
  return device.runWrite(context => mergeChildren(context, ['ada2', 'ada']));
}

/** Returns two synced devices on which the children who own `changes` have been merged. */
export async function mergeProfiles(changes: RecordChange[]) {
  const devices = await createSyncedDevices([buildChild('Ada'), buildSecondAda(), ...changes]);
  await mergeAdas(devices.phone);
  await syncDevices(devices.phone, devices.tablet);
  return devices;
}

export async function listPairIds({ database }: SyncDevice) {
  return (await database.runExclusive(selectDuplicateRecordPairs)).map(pair => pair.id);
}

export function answerPair(device: SyncDevice, isSame: boolean, pairId = 'a.b') {
  return device.runWrite(context => resolveDuplicateRecords(context, { pairId, isSame }));
}

export async function listMedicines({ repository }: SyncDevice) {
  return (await readMedicinePage(repository)).records;
}
