import { strToU8 } from 'fflate';

import { selectSyncCounts } from '@/database/sync/syncState';
import { buildDelete } from '@/domain/records/recordChanges';
import { isEmptyPreview } from '@/domain/sync/importPreview';
import { mergeBackup } from '@/sync/backup/mergeBackup';
import { verifyBackup } from '@/sync/backup/verifyBackup';

import { createBackupDevices, eraseRecord, readFamily, WHOLE_FAMILY } from './backupDevices';
import { createReadableFile } from '../../../../dev/fakes/sync/fakeBackupFiles';
import { createSampleFamily } from '../../../../dev/fixtures/sampleFamily';
import { createSyncDevice, syncDevices, type SyncDevice } from '../../../support/syncDevice';

/** Stops the import after its first batch of records. */
async function interruptImport(device: SyncDevice, archive: Uint8Array, keptIds: string[] = []) {
  const backup = await verifyBackup(createReadableFile(archive), device.context.onProgress);
  const preview = await device.previewBackup(archive);
  const onProgress = () => {
    throw new Error('Simulated interruption');
  };
  await expect(
    mergeBackup({ ...device.context, onProgress }, { backup, preview }, new Set(keptIds))
  ).rejects.toThrow('interruption');
}

describe('an import', () => {
  test('restores every record and photo on a new phone', async () => {
    const { phone, otherPhone } = await createBackupDevices();

    expect(await otherPhone.listStoredRecords()).toEqual(await phone.listStoredRecords());
    expect(await readFamily(otherPhone)).toEqual(WHOLE_FAMILY);
  });

  test('restores a photo that contains ZIP signatures', async () => {
    const { phone, newPhone } = await createBackupDevices();
    const bytes = strToU8('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
    await phone.services.photoStorage.writeBytes('rash.arm.jpg', bytes);

    await newPhone.importBackup(await phone.exportBackup());

    expect(await newPhone.services.photoStorage.readBytes('rash.arm.jpg')).toEqual(bytes);
  });

  test('keeps the edits of both phones when they exchange backups', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await phone.updateRecord('ada-milk', { severity: 'anaphylaxisRisk' });
    await otherPhone.updateRecord('ada-milk', { notes: 'Hives' });
    const [archive, otherArchive] = [await phone.exportBackup(), await otherPhone.exportBackup()];

    await phone.importBackup(otherArchive);
    await otherPhone.importBackup(archive);

    const expected = { severity: 'anaphylaxisRisk', notes: 'Hives' };
    expect(await phone.readStoredRecord('ada-milk')).toMatchObject(expected);
    expect(await otherPhone.readStoredRecord('ada-milk')).toMatchObject(expected);
  });

  test('does not restore a photo that was replaced after the export', async () => {
    const { phone, archive } = await createBackupDevices();
    await phone.setPhoto('rash', 'newer');

    await phone.importBackup(archive);

    expect(await phone.services.photoStorage.listPhotoNames()).toEqual(['rash.newer.jpg']);
  });

  test('reports a photo that the backup lacks until another backup supplies it', async () => {
    const { phone, archive, newPhone } = await createBackupDevices();
    const readCounts = () => newPhone.database.runExclusive(selectSyncCounts);
    await phone.services.photoStorage.writeBytes('rash.arm.jpg', new Uint8Array());
    await newPhone.importBackup(await phone.exportBackup());
    expect(await readCounts()).toMatchObject({ missingPhotoCount: 1 });

    await newPhone.importBackup(archive);

    expect(await readCounts()).toMatchObject({ missingPhotoCount: 0 });
  });

  test('shows no child when it is interrupted, and finishes when it is repeated', async () => {
    const { phone, archive } = await createBackupDevices();
    await eraseRecord(phone, 'ada');
    await interruptImport(phone, archive, ['ada']);
    expect(await phone.listProfiles()).toEqual([]);

    await phone.importBackup(archive, ['ada']);

    expect(await readFamily(phone)).toEqual(WHOLE_FAMILY);
  });
});

describe('an interrupted import from a phone that deleted and restored a child', () => {
  async function interruptRelocation() {
    const { phone, otherPhone } = await createBackupDevices();
    await phone.writeRecords(buildDelete('ada'));
    await phone.restoreItem('ada');
    const archive = await phone.exportBackup();
    await interruptImport(otherPhone, archive);
    return { otherPhone, archive };
  }

  test('still shows the child and her allergies', async () => {
    const { otherPhone } = await interruptRelocation();

    expect(await otherPhone.listProfiles()).toMatchObject([
      { child: { name: 'Ada' }, allergies: [{ allergenKey: 'milk' }] },
    ]);
  });

  test('finishes when it is repeated', async () => {
    const { otherPhone, archive } = await interruptRelocation();

    await otherPhone.importBackup(archive);

    expect(await readFamily(otherPhone)).toEqual(WHOLE_FAMILY);
    expect(await otherPhone.listDeletedItems()).toEqual([]);
  });
});

describe.each(['ada', 'ada-milk', 'rash'])('the record %s', id => {
  test('stays deleted on this phone unless the user brings it back', async () => {
    const { phone, archive } = await createBackupDevices();
    await eraseRecord(phone, id);
    const expected = await phone.listStoredRecords();

    await phone.importBackup(archive);

    expect(await phone.listStoredRecords()).toEqual(expected);
    expect(await phone.listDeletedItems()).toEqual([]);
  });

  test('is brought back once, on every device', async () => {
    const { phone, archive, newPhone } = await createBackupDevices();
    await syncDevices(phone, newPhone);
    await eraseRecord(phone, id);
    await syncDevices(phone, newPhone);

    await phone.importBackup(archive, [id]);
    await syncDevices(phone, newPhone);

    expect(await readFamily(newPhone)).toEqual(WHOLE_FAMILY);
    expect(isEmptyPreview(await phone.previewBackup(archive))).toBe(true);
  });

  test('is kept against a backup’s deletion, also through a later sync', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await eraseRecord(phone, id);
    const archive = await phone.exportBackup();

    await otherPhone.importBackup(archive, [id]);
    await syncDevices(phone, otherPhone);

    expect(await readFamily(otherPhone)).toEqual(WHOLE_FAMILY);
    expect(await otherPhone.listDeletedItems()).toEqual([]);
    expect(await otherPhone.listDisputes()).toEqual([]);
    expect(isEmptyPreview(await otherPhone.previewBackup(archive))).toBe(true);
  });

  test('goes to Recently deleted, without a notice, when the user removes it', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await eraseRecord(phone, id);

    await otherPhone.importBackup(await phone.exportBackup());

    expect(await otherPhone.listDeletedItems()).toMatchObject([{ id }]);
    expect(await otherPhone.listDeletedItems({ hasNotice: true })).toEqual([]);
  });
});

describe('a deleted child', () => {
  test('is kept with an allergy that the backup had deleted separately', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await eraseRecord(phone, 'ada-milk');
    await eraseRecord(phone, 'ada');

    await otherPhone.importBackup(await phone.exportBackup(), ['ada']);

    expect(await readFamily(otherPhone)).toEqual(WHOLE_FAMILY);
  });

  test('is kept when the backup’s phone has deleted her twice', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await phone.writeRecords(buildDelete('ada'));
    await phone.restoreItem('ada');
    await eraseRecord(phone, 'ada-r1');

    await otherPhone.importBackup(await phone.exportBackup(), ['ada']);

    expect(await readFamily(otherPhone)).toEqual(WHOLE_FAMILY);
  });

  test('is brought back with one copy of an entry that the backup’s phone had restored', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await otherPhone.writeRecords(buildDelete('rash'));
    await otherPhone.restoreItem('rash');
    await phone.writeRecords(buildDelete('ada'));

    await phone.importBackup(await otherPhone.exportBackup(), ['ada']);

    expect(await readFamily(phone)).toEqual(WHOLE_FAMILY);
  });

  test('is brought back after a second deletion', async () => {
    const { phone, archive } = await createBackupDevices();
    await eraseRecord(phone, 'ada');
    await phone.importBackup(archive, ['ada']);
    await eraseRecord(phone, 'ada-r1');

    await phone.importBackup(archive, ['ada']);

    expect(await readFamily(phone)).toEqual(WHOLE_FAMILY);
  });

  test('is brought back with a complete allergy list', async () => {
    const { phone } = await createBackupDevices();
    await phone.runSync();
    const archive = await phone.exportBackup();
    await eraseRecord(phone, 'ada');

    await phone.importBackup(archive, ['ada']);

    expect(await phone.listProfiles()).toMatchObject([
      { child: { allergyIds: ['ada-milk-r1'] }, isAllergyListIncomplete: false },
    ]);
  });

  test.each(['ada', 'theo'])('%s is brought back into every shared recipe', async id => {
    const changes = createSampleFamily(new Date()).flatMap(sample => sample.changes);
    const phone = await createSyncDevice(undefined, changes);
    const listTitles = async (childId: string) =>
      (await phone.repository.listRecords({ recordType: 'recipe' }))
        .filter(
          recipe =>
            recipe.siblingIds.length > 0 && [recipe.childId, ...recipe.siblingIds].includes(childId)
        )
        .map(recipe => recipe.title);
    const expected = await listTitles(id);
    const archive = await phone.exportBackup();
    await eraseRecord(phone, id);

    await phone.importBackup(archive, [id]);

    expect(expected).not.toEqual([]);
    expect(await listTitles(`${id}-r1`)).toEqual(expected);
  });
});
