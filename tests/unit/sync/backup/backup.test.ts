import { strToU8 } from 'fflate';

import { getPlanId } from '@/domain/emergency/actionPlan';
import { buildDelete } from '@/domain/records/recordChanges';
import { getGenerationId } from '@/sync/backup/restoredIds';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { createSyncDevice } from '../../../support/syncDevice';

const RESTORE_DELETED = { restoresDeletedChildren: true };

async function createBackup() {
  const phone = await createSyncDevice(undefined, [buildChild('Ada'), buildAllergy('ada', 'milk')]);
  await phone.setPhoto('ada', 'portrait');
  return { phone, archive: await phone.exportBackup(), newPhone: await createSyncDevice() };
}

describe('import', () => {
  test('restores every record and photo on a new phone', async () => {
    const { phone, archive, newPhone } = await createBackup();

    await newPhone.importBackup(archive);

    expect(await newPhone.listStoredRecords()).toEqual(await phone.listStoredRecords());
    expect(await newPhone.services.photoStorage.listPhotoNames()).toEqual(['ada.portrait.jpg']);
  });

  test('restores a photo that contains ZIP signatures', async () => {
    const { phone, newPhone } = await createBackup();
    const bytes = strToU8('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
    await phone.services.photoStorage.writeBytes('ada.portrait.jpg', bytes);

    await newPhone.importBackup(await phone.exportBackup());

    expect(await newPhone.services.photoStorage.readBytes('ada.portrait.jpg')).toEqual(bytes);
  });

  test('changes nothing the second time', async () => {
    const { archive, newPhone } = await createBackup();
    await newPhone.importBackup(archive);

    expect(await newPhone.importBackup(archive)).toBe(false);
  });

  test('keeps an edit made after the export', async () => {
    const { phone, archive } = await createBackup();
    await phone.setPhoto('ada', 'newer');

    expect(await phone.importBackup(archive)).toBe(false);
    expect(await phone.services.photoStorage.listPhotoNames()).toEqual(['ada.newer.jpg']);
  });

  test('shows no child when it is interrupted', async () => {
    const { archive, newPhone } = await createBackup();
    newPhone.context.onRecordsMerged = () => Promise.reject(new Error('Simulated interruption'));

    await expect(newPhone.importBackup(archive)).rejects.toThrow('interruption');
    expect(await newPhone.listProfiles()).toEqual([]);
  });
});

describe('a child who was deleted after the export', () => {
  async function createBackupOfDeletedChild() {
    const backup = await createBackup();
    await backup.phone.writeRecords(buildDelete('ada'));
    return backup;
  }

  test('stays deleted unless the user asks', async () => {
    const { phone, archive } = await createBackupOfDeletedChild();

    expect(await phone.importBackup(archive)).toBe(false);
  });

  test('returns under new ids with allergies and photos', async () => {
    const { phone, archive } = await createBackupOfDeletedChild();

    await phone.importBackup(archive, RESTORE_DELETED);

    const photoNames = ['ada-r1.portrait.jpg'];
    expect(await phone.listProfiles()).toMatchObject([
      { child: { id: 'ada-r1', photoNames }, allergies: [{ id: 'ada-milk-r1' }] },
    ]);
    expect(await phone.services.photoStorage.listPhotoNames()).toEqual(photoNames);
  });

  test('returns only once', async () => {
    const { phone, archive } = await createBackupOfDeletedChild();
    await phone.importBackup(archive, RESTORE_DELETED);

    expect(await phone.importBackup(archive, RESTORE_DELETED)).toBe(false);
  });

  test('returns after a second deletion', async () => {
    const { phone, archive } = await createBackupOfDeletedChild();
    await phone.importBackup(archive, RESTORE_DELETED);
    await phone.writeRecords(buildDelete('ada-r1'));

    await phone.importBackup(archive, RESTORE_DELETED);

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ id: 'ada-milk-r2' }] }]);
  });

  test('keeps an action plan id that derives from the new child id', () => {
    expect(getGenerationId(getPlanId('ada'), 1)).toBe(getPlanId(getGenerationId('ada', 1)));
  });
});
