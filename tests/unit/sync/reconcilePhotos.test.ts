import { selectSyncCounts } from '@/database/sync/syncState';

import type { FakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import { buildChild } from '../../../dev/fixtures/children';
import {
  createSyncedDevices,
  listFileNames,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

const PHOTO_NAME = 'ada.portrait.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4, 0xff, 0xd9);

async function createUnsyncedPhoto() {
  const devices = await createSyncedDevices([buildChild('Ada')]);
  await devices.phone.setPhoto('ada', 'portrait');
  await devices.phone.services.photoStorage.writeBytes(PHOTO_NAME, JPEG_BYTES);
  return devices;
}

function findPhotoFile(account: FakeCloudAccount) {
  return [...account.files.values()].find(file => file.name === PHOTO_NAME)!;
}

async function countMissingPhotos({ database }: SyncDevice) {
  return (await database.runExclusive(selectSyncCounts)).missingPhotoCount;
}

describe.each([0, 1, 6, JPEG_BYTES.length - 1])('a cloud photo truncated to %d bytes', length => {
  async function createTruncatedPhoto() {
    const devices = await createUnsyncedPhoto();
    const { account, phone } = devices;
    await phone.runSync();
    account.writeFile(PHOTO_NAME, JPEG_BYTES.slice(0, length), findPhotoFile(account).id);
    return devices;
  }

  test('is reported as missing instead of being copied', async () => {
    const { tablet } = await createTruncatedPhoto();

    await tablet.runSync();

    expect(await tablet.services.photoStorage.listPhotoNames()).toEqual([]);
    expect(await countMissingPhotos(tablet)).toBe(1);
  });

  test('is repaired from a complete copy, and then reaches the other device', async () => {
    const { phone, tablet } = await createTruncatedPhoto();

    await syncDevices(tablet, phone);

    expect(await tablet.services.photoStorage.readBytes(PHOTO_NAME)).toEqual(JPEG_BYTES);
    expect(await countMissingPhotos(tablet)).toBe(0);
  });
});

test('a truncated upload is repeated', async () => {
  const { account, phone } = await createUnsyncedPhoto();
  phone.cloud.store.createFile = async (name, bytes) => account.writeFile(name, bytes.slice(0, 6));
  expect(await phone.runSync()).toBe('failed');

  await phone.runSync();

  expect(findPhotoFile(account).bytes).toEqual(JPEG_BYTES);
});

test('a truncated download is repeated', async () => {
  const { phone, tablet } = await createUnsyncedPhoto();
  await phone.runSync();
  const { store } = tablet.cloud;
  const readFile: typeof store.readFile = async file =>
    file.name === PHOTO_NAME ? JPEG_BYTES.slice(0, 6) : store.readFile(file);
  expect(await tablet.runSync({ cloudStore: { ...store, readFile } })).toBe('waiting');

  await tablet.runSync();

  expect(await tablet.services.photoStorage.readBytes(PHOTO_NAME)).toEqual(JPEG_BYTES);
});

test('a complete duplicate is downloaded when the first copy is empty', async () => {
  const { account, phone, tablet } = await createUnsyncedPhoto();
  await phone.runSync();
  account.writeFile(PHOTO_NAME, new Uint8Array(), findPhotoFile(account).id);
  account.writeFile(PHOTO_NAME, JPEG_BYTES);

  await tablet.runSync();

  expect(await tablet.services.photoStorage.readBytes(PHOTO_NAME)).toEqual(JPEG_BYTES);
});

test('a truncated copy on the device is not uploaded', async () => {
  const { account, phone } = await createUnsyncedPhoto();
  await phone.services.photoStorage.writeBytes(PHOTO_NAME, JPEG_BYTES.slice(0, 6));

  await phone.runSync();

  expect(listFileNames(account)).not.toContain(PHOTO_NAME);
  expect(await countMissingPhotos(phone)).toBe(1);
});

test('a missing photo is no longer reported once its record drops it', async () => {
  const { phone } = await createUnsyncedPhoto();
  await phone.services.photoStorage.deletePhoto(PHOTO_NAME);
  await phone.runSync();
  expect(await countMissingPhotos(phone)).toBe(1);

  await phone.updateRecord('ada', { photoNames: [] });

  expect(await countMissingPhotos(phone)).toBe(0);
});

test('a photo that is removed after an interrupted upload leaves the cloud', async () => {
  const { account, phone } = await createUnsyncedPhoto();
  const isCancelled = () => listFileNames(account).includes(PHOTO_NAME);
  expect(await phone.runSync({ isCancelled })).toBe('cancelled');

  await phone.updateRecord('ada', { photoNames: [] });
  await phone.runSync();

  expect(listFileNames(account)).not.toContain(PHOTO_NAME);
});
