import { eraseDeletedItem } from '@/database/writes/recentlyDeleted';
import { buildDelete } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { createSyncDevice, type SyncDevice } from '../../../support/syncDevice';

/** Creates a phone and its backup, a co-parent's phone that has imported it, and an empty phone. */
export async function createBackupDevices() {
  const phone = await createSyncDevice(undefined, [
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    buildReaction('ada', { id: 'rash', food: 'Cake' }),
  ]);
  await phone.setPhoto('rash', 'arm');
  const archive = await phone.exportBackup();
  const otherPhone = await createSyncDevice(phone.cloud.account);
  await otherPhone.importBackup(archive);
  return { phone, archive, otherPhone, newPhone: await createSyncDevice(phone.cloud.account) };
}

export const WHOLE_FAMILY = { names: ['Ada'], allergens: ['milk'], foods: ['Cake'], photoCount: 1 };

/** Returns what a parent sees on `device`, without ids. */
export async function readFamily({ repository, services }: SyncDevice) {
  const children = await repository.listRecords({ recordType: 'child' });
  const allergies = await repository.listRecords({ recordType: 'allergy' });
  const reactions = await repository.listRecords({ recordType: 'reaction' });
  const storedNames = await services.photoStorage.listPhotoNames();
  const photoNames = reactions.flatMap(reaction => reaction.photoNames);
  return {
    names: children.map(child => child.name),
    allergens: allergies.map(allergy => allergy.allergenKey),
    foods: reactions.map(reaction => reaction.food).sort(),
    photoCount: photoNames.filter(name => storedNames.includes(name)).length,
  };
}

/** Also erases the retained content, so that only a backup can restore it. */
export async function eraseRecord(device: SyncDevice, id: string) {
  await device.writeRecords(buildDelete(id));
  await device.runWrite(({ connection }) => eraseDeletedItem(connection, id));
}
