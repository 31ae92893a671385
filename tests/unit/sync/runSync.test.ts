import { buildDelete } from '@/domain/records/recordChanges';
import { encodeJson } from '@/sync/recordFiles';
import { BATCH_SIZE } from '@/sync/syncRun';

import { createFakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import {
  createSyncDevice,
  createSyncedDevices,
  listFileNames,
  overwriteRecordFile,
  readCloudRecord,
  syncDevices,
} from '../../support/syncDevice';

const FAMILY = [buildChild('Ada'), buildAllergy('ada', 'milk'), buildAllergy('ada', 'egg')];
const REACTIONS = Array.from({ length: 3 * BATCH_SIZE }, () => buildReaction('ada'));

describe('the cloud copy', () => {
  test('is uploaded again, with photos, after the cloud is emptied', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    await phone.setPhoto('ada', 'portrait');
    await phone.runSync();
    const expectedNames = listFileNames(account).sort();

    [...account.files.keys()].forEach(account.deleteFile);
    await phone.runSync();

    expect(listFileNames(account).sort()).toEqual(expectedNames);
  });

  test.each([
    ['truncated', (text: string) => text.slice(0, 40)],
    ['empty', () => ''],
    ['invalid for its type', (text: string) => text.replace('"severe"', '7')],
    ['named for another record', (text: string) => text.replace('"ada-milk"', '"ada-egg"')],
    [
      'listing an invalid photo name',
      (text: string) => text.replace('"photoNames":[]', '"photoNames":["../a.jpg"]'),
    ],
  ])('is repaired when it is %s', async (_description, corruptText) => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    const record = readCloudRecord(account, 'ada-milk');
    overwriteRecordFile(account, 'ada-milk', corruptText(JSON.stringify(record)));

    await phone.runSync();

    expect(readCloudRecord(account, 'ada-milk')).toEqual(record);
  });

  test('is not overwritten before it has been read', async () => {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.updateRecord('ada', { weightKg: 17 });
    await phone.runSync();
    await tablet.updateRecord('ada', { weightKg: 18 });
    tablet.cloud.unavailableNamePattern = /^child/;

    expect(await tablet.runSync()).toBe('waiting');
    expect(readCloudRecord(account, 'ada').weightKg).toBe(17);
  });

  test('receives an edit that is made during the upload', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    await phone.updateRecord('ada', { weightKg: 17 });
    jest.spyOn(phone.cloud.store, 'updateFile').mockImplementationOnce(async (file, bytes) => {
      await phone.updateRecord('ada', { weightKg: 18 });
      return account.writeFile(file.name, bytes, file.id);
    });

    await phone.runSync();

    expect(readCloudRecord(account, 'ada').weightKg).toBe(18);
  });

  test('stays live while a deletion can still be undone', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    await phone.repository.setDeletionStaged('ada-milk', true);

    await phone.runSync();

    expect(readCloudRecord(account, 'ada-milk').deleted).toBe(false);
  });

  test('is not read when its name is invalid', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    ['../child.a.a.json', 'child.a.b/c.json', 'notes.txt'].forEach(name =>
      account.writeFile(name, encodeJson({}))
    );
    const readFile = jest.spyOn(phone.cloud.store, 'readFile');

    expect(await phone.runSync()).toBe('synced');
    expect(readFile).not.toHaveBeenCalled();
  });
});

describe('allergies', () => {
  test('a corrupt file does not stop the rest, and marks only its child', async () => {
    const { account } = await createSyncedDevices([...FAMILY, buildChild('Theo')]);
    overwriteRecordFile(account, 'ada-milk', '{"id":');
    const newPhone = await createSyncDevice(account);

    await newPhone.runSync();

    expect(await newPhone.listProfiles()).toMatchObject([
      { allergies: [{ allergenKey: 'egg' }], isAllergyListIncomplete: true },
      { child: { name: 'Theo' }, isAllergyListIncomplete: false },
    ]);
  });

  test('a child is not uploaded while one of the allergies has failed to upload', async () => {
    const phone = await createSyncDevice(undefined, FAMILY);
    const { account, store } = phone.cloud;
    store.createFile = async (name, bytes) =>
      name.includes('egg')
        ? Promise.reject(new Error('Simulated timeout'))
        : account.writeFile(name, bytes);

    expect(await phone.runSync()).toBe('failed');
    expect(listFileNames(account)).toEqual(['allergy.ada.ada-milk.json']);
  });
});

describe('photos', () => {
  test('a replaced photo is removed from the cloud and the other device', async () => {
    const { account, phone, tablet } = await createSyncedDevices([buildChild('Ada')]);
    await phone.setPhoto('ada', 'first');
    await syncDevices(phone, tablet);

    await phone.setPhoto('ada', 'second');
    await syncDevices(phone, tablet);

    expect(listFileNames(account)).toEqual(['child.ada.ada.json', 'ada.second.jpg']);
    expect(await tablet.services.photoStorage.listPhotoNames()).toEqual(['ada.second.jpg']);
  });

  test('a photo is kept when one batch removes it and the next lists it again', async () => {
    const { account, phone } = await createSyncedDevices([
      buildChild('Ada'),
      buildReaction('ada', { id: 'rash' }),
    ]);
    const photoName = await phone.setPhoto('rash', 'arm');
    const record = await phone.readStoredRecord('rash');
    const writeVersion = (fields: object) =>
      account.writeFile('reaction.ada.rash.json', encodeJson({ ...record, ...fields }));
    const descendant = { ancestorTags: [record.changeTag], updatedAt: '2100-01-01T00:00:00.000Z' };
    for (let index = 0; index < BATCH_SIZE; index += 1) {
      writeVersion({ ...descendant, changeTag: 'a', photoNames: [] });
    }
    writeVersion({ ...descendant, changeTag: 'b', ancestorTags: ['a'], versions: undefined });
    jest.spyOn(phone.services.clock, 'getNow').mockReturnValue(new Date());

    await phone.runSync();

    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([photoName]);
  });

  test('a photo that is listed before its version of the record is kept', async () => {
    const { account, phone } = await createSyncedDevices(FAMILY);
    account.writeFile('ada.early.jpg', Uint8Array.of(1));

    await phone.runSync();

    expect(listFileNames(account)).toContain('ada.early.jpg');
  });
});

describe('the account', () => {
  test('receives nothing when it differs from the bound account', async () => {
    const { phone } = await createSyncedDevices(FAMILY);
    phone.cloud.account = createFakeCloudAccount('other-account');
    await phone.writeRecords(buildAllergy('ada', 'soy'));

    expect(await phone.runSync()).toBe('accountChanged');
    expect(phone.cloud.account.files.size).toBe(0);
  });

  test('can change without confirmation while the device has no records', async () => {
    const { account } = await createSyncedDevices(FAMILY);
    const newPhone = await createSyncDevice(createFakeCloudAccount('empty-account'));
    await newPhone.runSync();
    newPhone.cloud.account = account;

    await newPhone.runSync();

    expect(await newPhone.listProfiles()).toHaveLength(1);
  });
});

describe('full cloud storage', () => {
  async function createBlockedUpload() {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    const photoName = await tablet.setPhoto('ada', 'portrait');
    await tablet.runSync();
    await phone.writeRecords(buildAllergy('ada', 'soy'));
    account.isStorageFull = true;
    return { account, phone, photoName };
  }

  test('is the outcome of the run', async () => {
    const { phone } = await createBlockedUpload();

    expect(await phone.runSync()).toBe('storageFull');
  });

  test('does not prevent a photo download', async () => {
    const { phone, photoName } = await createBlockedUpload();

    await phone.runSync();

    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([photoName]);
  });

  test('does not prevent the upload of a tombstone', async () => {
    const { account, phone } = await createBlockedUpload();
    await phone.writeRecords(buildDelete('ada-egg'));

    await phone.runSync();

    expect(readCloudRecord(account, 'ada-egg').deleted).toBe(true);
  });
});

describe('a large restore', () => {
  async function createNewPhone() {
    const { account, phone } = await createSyncedDevices([buildChild('Ada'), ...REACTIONS]);
    await phone.writeRecords(buildAllergy('ada', 'milk'));
    await phone.runSync();
    const newPhone = await createSyncDevice(account);
    return { account, newPhone, readFile: jest.spyOn(newPhone.cloud.store, 'readFile') };
  }

  test('reads allergies and children first', async () => {
    const { newPhone, readFile } = await createNewPhone();

    await newPhone.runSync();

    const firstNames = readFile.mock.calls.slice(0, 2).map(([file]) => file.name);
    expect(firstNames).toEqual(['allergy.ada.ada-milk.json', 'child.ada.ada.json']);
  });

  test('continues after an interruption without reading a file twice', async () => {
    const { account, newPhone, readFile } = await createNewPhone();
    const onProgress = jest.fn();
    const isCancelled = () => onProgress.mock.calls.length > 0;
    expect(await newPhone.runSync({ onProgress, isCancelled })).toBe('cancelled');

    expect(await newPhone.runSync()).toBe('synced');
    expect(readFile).toHaveBeenCalledTimes(account.files.size);
  });

  test('indexes the remaining files after an interrupted listing', async () => {
    const { account, newPhone, readFile } = await createNewPhone();
    for (let index = 0; index < 300; index += 1) {
      account.writeFile(`reaction.ada.extra-${index}.json`, encodeJson({}));
    }
    const isCancelled = jest.fn(() => true);
    isCancelled.mockReturnValueOnce(false).mockReturnValueOnce(false);
    await newPhone.runSync({ isCancelled });

    await newPhone.runSync();

    expect(readFile).toHaveBeenCalledTimes(account.files.size);
  });

  test('refreshes screens for the high-priority records and then at intervals', async () => {
    const { newPhone } = await createNewPhone();
    jest.spyOn(newPhone.services.clock, 'getNow').mockReturnValue(new Date());
    const onRecordsMerged = jest.fn();

    await newPhone.runSync({ onRecordsMerged });

    expect(onRecordsMerged).toHaveBeenCalledTimes(2);
  });

  test('stops early when every read fails', async () => {
    const { newPhone, readFile } = await createNewPhone();
    readFile.mockRejectedValue(new Error('Simulated network failure'));

    expect(await newPhone.runSync()).toBe('failed');
    expect(readFile.mock.calls.length).toBeLessThan(BATCH_SIZE);
  });
});
