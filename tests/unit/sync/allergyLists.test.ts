import { selectSyncCounts } from '@/database/sync/syncState';
import { acceptMissingRecords } from '@/database/writes/allergyIds';
import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDelete } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import {
  createSyncDevice,
  createSyncedDevices,
  findRecordFile,
  isListIncomplete,
  overwriteRecordFile,
  readCloudRecord,
  syncDevices,
} from '../../support/syncDevice';

const FAMILY = [buildChild('Ada'), buildAllergy('ada', 'milk'), buildAllergy('ada', 'egg')];

/** Restores a new phone from a cloud that lists the child, but not her milk allergy. */
async function restoreWithoutMilk() {
  const { account, phone } = await createSyncedDevices(FAMILY);
  const milkFile = findRecordFile(account, 'ada-milk');
  account.deleteFile(milkFile.id);
  const newPhone = await createSyncDevice(account);
  await newPhone.runSync();
  expect(await isListIncomplete(newPhone)).toBe(true);
  return { account, phone, newPhone, milkFile };
}

describe('a child who is listed before an allergy file', () => {
  test('has a complete list once the file is listed', async () => {
    const { account, newPhone, milkFile } = await restoreWithoutMilk();
    account.writeFile(milkFile.name, milkFile.bytes);

    await newPhone.runSync();

    expect(await isListIncomplete(newPhone)).toBe(false);
  });

  test('has a complete list once the allergy’s tombstone arrives', async () => {
    const { phone, newPhone } = await restoreWithoutMilk();
    await phone.writeRecords(buildDelete('ada-milk'));

    await syncDevices(phone, newPhone);

    expect(await isListIncomplete(newPhone)).toBe(false);
  });

  test('has an incomplete list on a phone that imports a backup of her', async () => {
    const { newPhone } = await restoreWithoutMilk();
    const otherPhone = await createSyncDevice();

    await otherPhone.importBackup(await newPhone.exportBackup());

    expect(await isListIncomplete(otherPhone)).toBe(true);
  });
});

describe('an unread allergy file that its child does not name', () => {
  async function listUnreadFile(childId: string, changes = FAMILY) {
    const { account, phone } = await createSyncedDevices(changes);
    account.writeFile(`allergy.${childId}.soy.json`, new Uint8Array());
    phone.cloud.unavailableNamePattern = /soy/;
    await phone.runSync();
    return phone;
  }

  test('leaves the list incomplete on a phone that imports a backup', async () => {
    const phone = await listUnreadFile('ada');
    const otherPhone = await createSyncDevice();

    await otherPhone.importBackup(await phone.exportBackup());

    expect(await isListIncomplete(otherPhone)).toBe(true);
  });

  test('leaves the survivor’s list incomplete after the child is merged', async () => {
    const phone = await listUnreadFile('ada2', [...FAMILY, buildChild('Ada2', { name: 'Ada' })]);

    await phone.runWrite(context => mergeChildren(context, ['ada', 'ada2']));

    expect(await isListIncomplete(phone)).toBe(true);
  });
});

test('a child without allergies from this release has a complete list', async () => {
  const { tablet } = await createSyncedDevices([buildChild('Ada')]);

  expect(await isListIncomplete(tablet)).toBe(false);
});

describe('an acknowledged list', () => {
  test('is complete on a later device too', async () => {
    const { account, newPhone } = await restoreWithoutMilk();
    const laterPhone = await createSyncDevice(account);

    await newPhone.runWrite(acceptMissingRecords);
    await syncDevices(newPhone, laterPhone);

    expect(await isListIncomplete(laterPhone)).toBe(false);
  });

  test('names the allergy again when a device that holds it syncs', async () => {
    const { account, phone, newPhone } = await restoreWithoutMilk();
    await newPhone.runWrite(acceptMissingRecords);

    await syncDevices(newPhone, phone);

    expect(readCloudRecord(account, 'ada').allergyIds).toContain('ada-milk');
    expect((await newPhone.listProfiles())[0]!.allergies).toHaveLength(2);
  });
});

describe('a cloud that is emptied during a restore', () => {
  async function emptyCloudDuringRestore() {
    const phone = await createSyncDevice(undefined, [...FAMILY, buildReaction('ada')]);
    const { account } = phone.cloud;
    // As a format 1 release writes her, without `allergyIds`.
    const child = await phone.readStoredRecord('ada');
    await phone.runSync();
    overwriteRecordFile(account, 'ada', JSON.stringify(child));
    const newPhone = await createSyncDevice(account);
    newPhone.cloud.unavailableNamePattern = /milk|^reaction/;
    await newPhone.runSync();
    [...account.files.keys()].forEach(account.deleteFile);
    newPhone.cloud.unavailableNamePattern = null;
    await newPhone.runSync();
    return { phone, newPhone };
  }

  test('leaves the list incomplete and counts the missing records', async () => {
    const { newPhone } = await emptyCloudDuringRestore();

    expect(await isListIncomplete(newPhone)).toBe(true);
    expect(await newPhone.database.runExclusive(selectSyncCounts)).toMatchObject({
      missingAllergyCount: 1,
      missingRecordCount: 2,
    });
  });

  test('leaves the list incomplete on a device that restores afterwards', async () => {
    const { newPhone } = await emptyCloudDuringRestore();
    const laterPhone = await createSyncDevice(newPhone.cloud.account);

    await laterPhone.runSync();

    expect(await isListIncomplete(laterPhone)).toBe(true);
  });

  test('leaves a complete list on both devices once the other one acknowledges it', async () => {
    const { newPhone } = await emptyCloudDuringRestore();
    const laterPhone = await createSyncDevice(newPhone.cloud.account);
    await laterPhone.runSync();

    await laterPhone.runWrite(acceptMissingRecords);
    await syncDevices(laterPhone, newPhone);

    expect(await isListIncomplete(laterPhone)).toBe(false);
    expect(await isListIncomplete(newPhone)).toBe(false);
  });

  test('is repaired by a device that holds the records', async () => {
    const { phone, newPhone } = await emptyCloudDuringRestore();

    await syncDevices(phone, newPhone);

    expect(await isListIncomplete(newPhone)).toBe(false);
    expect((await newPhone.database.runExclusive(selectSyncCounts)).missingRecordCount).toBe(0);
  });
});

test('allergies added on two devices are both named, without a conflict', async () => {
  const { account, phone, tablet } = await createSyncedDevices([buildChild('Ada')]);
  await phone.writeRecords(buildAllergy('ada', 'milk'));
  await tablet.writeRecords(buildAllergy('ada', 'egg'));

  await syncDevices(phone, tablet);

  expect(readCloudRecord(account, 'ada').allergyIds.toSorted()).toEqual(['ada-egg', 'ada-milk']);
  expect(await phone.listDisputes()).toEqual([]);
});

test('naming an allergy does not revive a child whose tombstone it overwrites', async () => {
  const { account, phone, tablet } = await createSyncedDevices(FAMILY);
  const staleListing = account.listFiles(null);
  await phone.writeRecords(buildDelete('ada'));
  await phone.runSync();
  await tablet.writeRecords(buildAllergy('ada', 'soy'));
  await tablet.runSync({
    cloudStore: { ...tablet.cloud.store, listFiles: async () => staleListing },
  });
  expect(readCloudRecord(account, 'ada').allergyIds).toContain('ada-soy');

  await syncDevices(phone, tablet);

  expect(await phone.listProfiles()).toEqual([]);
  expect(await tablet.listProfiles()).toEqual([]);
});

test('naming the allergies does not outrank an edit that a format 1 device has yet to upload', async () => {
  const phone = await createSyncDevice(undefined, FAMILY);
  const { updatedAt } = await phone.readStoredRecord('ada');
  phone.device.setState({ clockOffsetMs: 60_000 });

  await phone.runSync();

  const child = readCloudRecord(phone.cloud.account, 'ada');
  expect(Date.parse(child.updatedAt)).toBe(Date.parse(updatedAt) + 1);
});
