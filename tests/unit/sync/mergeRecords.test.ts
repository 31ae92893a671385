import { strFromU8 } from 'fflate';

import { buildDelete } from '@/domain/records/recordChanges';
import { envelopeSchema } from '@/schemas/recordEnvelope';
import { encodeJson } from '@/sync/recordFiles';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { editInFormat1 } from '../../support/format1Phone';
import {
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
const LATER_STAMP = { updatedAt: '2100-01-01T00:00:00.000Z', changeTag: 'later' };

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
    const newerRecord = editInFormat1(readCloudRecord(account, 'ada'), {}, LATER_STAMP);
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
    const record = editInFormat1(readCloudRecord(account, 'ada'), { heightCm: 104 }, LATER_STAMP);
    overwriteRecordFile(account, 'ada', JSON.stringify(record));
    await phone.runSync();

    await phone.updateRecord('ada', { weightKg: 17 });
    await phone.runSync();

    expect(readCloudRecord(account, 'ada')).toMatchObject({ weightKg: 17, heightCm: 104 });
  });

  test('has its record of a newer schema uploaded again unchanged', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const fields = { schemaVersion: 99, severity: 5 };
    const record = editInFormat1(readCloudRecord(account, 'ada-milk'), fields, LATER_STAMP);
    overwriteRecordFile(account, 'ada-milk', JSON.stringify(record));
    await phone.runSync();

    account.deleteFile(findRecordFile(account, 'ada-milk').id);
    await phone.runSync();

    expect(readCloudRecord(account, 'ada-milk')).toEqual(record);
  });
});
