import { strFromU8 } from 'fflate';

import { buildDelete } from '@/domain/records/recordChanges';
import { envelopeSchema } from '@/schemas/recordEnvelope';
import { encodeJson } from '@/sync/recordFiles';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import {
  createSyncDevice,
  createSyncedDevices,
  findRecordFile,
  listFileNames,
  overwriteRecordFile,
  readCloudRecord,
  syncDevices,
} from '../../support/syncDevice';

const FAMILY = [
  buildChild('Ada'),
  buildAllergy('ada', 'milk'),
  buildReaction('ada', { id: 'rash' }),
];
const LATER_VERSION = { updatedAt: '2100-01-01T00:00:00.000Z', changeTag: 'later' };

describe('version order', () => {
  test('the later of two concurrent edits wins', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.updateRecord('ada', { weightKg: 18 });
    await phone.updateRecord('ada', { weightKg: 17 });

    await syncDevices(tablet, phone);

    expect(await phone.readStoredRecord('ada')).toMatchObject({ weightKg: 18 });
  });

  test('an edit from a slow clock replaces the version that it descends from', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.updateRecord('ada', { weightKg: 18 });
    await syncDevices(tablet, phone);

    await phone.updateRecord('ada', { weightKg: 17 });
    await syncDevices(phone, tablet);

    expect(await tablet.readStoredRecord('ada')).toMatchObject({ weightKg: 17 });
  });

  test('a later edit does not revive a deleted child', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await tablet.updateRecord('ada', { weightKg: 18 });

    await syncDevices(tablet, phone);

    expect(await tablet.listProfiles()).toEqual([]);
  });

  test('a later edit revives a deleted allergy', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada-milk'));
    await tablet.updateRecord('ada-milk', { severity: 'anaphylaxisRisk' });

    await syncDevices(phone, tablet);

    expect(await phone.listProfiles()).toMatchObject([
      { allergies: [{ severity: 'anaphylaxisRisk' }] },
    ]);
  });

  test('the newest of duplicate files is kept as the only file', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const newerRecord = { ...readCloudRecord(account, 'ada'), ...LATER_VERSION };
    account.writeFile(findRecordFile(account, 'ada').name, encodeJson(newerRecord));

    await phone.runSync();

    expect(readCloudRecord(account, 'ada')).toEqual(newerRecord);
    expect(account.files.size).toBe(FAMILY.length);
  });
});

describe('a deleted child', () => {
  test('leaves no health data in the cloud, even after concurrent edits', async () => {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await tablet.writeRecords(buildAllergy('ada', 'egg'));
    await tablet.updateRecord('ada-milk', { notes: 'Hives' });
    await tablet.setPhoto('rash', 'arm');

    await syncDevices(tablet, phone);

    const fieldNames = [...account.files.values()].map(file =>
      Object.keys(JSON.parse(strFromU8(file.bytes)))
    );
    expect(fieldNames).toEqual(Array(4).fill(Object.keys(envelopeSchema.shape)));
  });

  test('leaves no corrupt file or photo of a record that was never read', async () => {
    const { account, phone } = await createSyncedDevices([buildChild('Ada')]);
    account.writeFile('reaction.ada.unread.json', encodeJson('Hives'));
    account.writeFile('unread.arm.jpg', Uint8Array.of(1));
    await phone.writeRecords(buildDelete('ada'));

    await phone.runSync();

    expect(listFileNames(account)).toEqual(['child.ada.ada.json']);
  });

  test('leaves no conflict copy or photo on another device', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.setPhoto('rash', 'arm');
    await tablet.updateRecord('rash', { food: 'Cake' });
    await syncDevices(phone, tablet);

    await tablet.writeRecords(buildDelete('ada'));
    await syncDevices(tablet, phone);

    expect(await phone.listConflicts()).toEqual([]);
    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([]);
  });

  test('loses its records of an unknown type', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const record = { ...readCloudRecord(account, 'rash'), id: 'test', recordType: 'skinTest' };
    account.writeFile('skinTest.ada.test.json', encodeJson(record));
    await phone.writeRecords(buildDelete('ada'));

    await phone.runSync();

    expect(readCloudRecord(account, 'test')).toMatchObject({ deleted: true });
  });
});

describe('a later release', () => {
  test('keeps its unknown field through an edit', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const record = { ...readCloudRecord(account, 'ada'), ...LATER_VERSION, heightCm: 104 };
    overwriteRecordFile(account, 'ada', JSON.stringify(record));
    await phone.runSync();

    await phone.updateRecord('ada', { weightKg: 17 });
    await phone.runSync();

    expect(readCloudRecord(account, 'ada')).toMatchObject({ weightKg: 17, heightCm: 104 });
  });

  test('has its record of a newer schema uploaded again unchanged', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const record = {
      ...readCloudRecord(account, 'ada-milk'),
      ...LATER_VERSION,
      schemaVersion: 2,
      severity: 5,
    };
    overwriteRecordFile(account, 'ada-milk', JSON.stringify(record));
    await phone.runSync();

    account.deleteFile(findRecordFile(account, 'ada-milk').id);
    await phone.runSync();

    expect(readCloudRecord(account, 'ada-milk')).toEqual(record);
  });
});

describe('a lost edit', () => {
  test('is kept only on the device that made it', async () => {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    const thirdDevice = await createSyncDevice(account);
    await phone.updateRecord('ada', { weightKg: 17 });
    await syncDevices(phone, thirdDevice);
    await tablet.updateRecord('ada', { weightKg: 18 });

    await syncDevices(tablet, phone, thirdDevice);

    expect(await phone.listConflicts()).toMatchObject([{ losingRecord: { weightKg: 17 } }]);
    expect(await thirdDevice.listConflicts()).toEqual([]);
  });

  test('is not reported when the winner descends from it', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.updateRecord('ada', { weightKg: 18 });

    await syncDevices(tablet, phone);

    expect(await phone.listConflicts()).toEqual([]);
  });

  test('is not reported when the winner has the same content', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.updateRecord('ada', { weightKg: 18 });
    await tablet.updateRecord('ada', { weightKg: 18 });

    await syncDevices(tablet, phone);

    expect(await phone.listConflicts()).toEqual([]);
  });

  test('is restored with its photo under a new id after a deletion', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    const photoContent = await tablet.setPhoto('rash', 'arm');
    await phone.writeRecords(buildDelete('rash'));
    await syncDevices(phone, tablet);

    await tablet.resolveFirstConflict('restoreEdit');
    await syncDevices(tablet, phone);

    const [reaction] = await phone.repository.listRecords({ recordType: 'reaction' });
    expect(reaction!.id).not.toBe('rash');
    expect(strFromU8(await phone.services.photoStorage.readBytes(reaction!.photoNames[0]!))).toBe(
      photoContent
    );
  });

  test('has its photo deleted when the current version is kept', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.setPhoto('rash', 'arm');
    const currentPhotoName = await tablet.setPhoto('rash', 'leg');
    await syncDevices(phone, tablet);

    await phone.resolveFirstConflict('keepCurrent');

    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([currentPhotoName]);
  });

  test('deletes the record again when it was a deletion', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada-milk'));
    await tablet.updateRecord('ada-milk', { notes: 'Hives' });
    await syncDevices(phone, tablet);

    await phone.resolveFirstConflict('restoreEdit');
    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([{ allergies: [] }]);
  });
});
