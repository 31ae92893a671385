import { createICloudStore, type ICloudDriveModule } from '@/adapters/sync/iCloudStore';
import { decodeJson, encodeJson } from '@/sync/recordFiles';

import { computeRevision } from '../../../../dev/fakes/sync/fakeCloudAccount';
import { buildChild } from '../../../../dev/fixtures/children';
import { createSyncDevice } from '../../../support/syncDevice';

const ADA_FILE_NAME = 'child.ada.ada.json';

/** Runs the engine and the adapter on a fake of the Swift module. */
async function createICloudPhone() {
  const files = new Map<string, Uint8Array>();
  const uploadState = { pendingUploadCount: 0, isStorageFull: false };
  const nativeModule: ICloudDriveModule = {
    getAccountId: async () => 'identity-token',
    listFiles: async () => ({
      ...uploadState,
      isComplete: true,
      revisions: Object.fromEntries([...files].map(([id, bytes]) => [id, computeRevision(bytes)])),
      removedFileIds: [],
      cursor: 'cursor',
    }),
    readFile: async (_accountId, fileId) => files.get(fileId) ?? null,
    writeFile: async (_accountId, name, bytes, expectedRevision) => {
      if (files.has(name) && computeRevision(files.get(name)!) !== expectedRevision) {
        throw new Error(`Revision differs from expectedRevision=${expectedRevision}`);
      }
      files.set(name, bytes);
      return computeRevision(bytes);
    },
    deleteFile: async (_accountId, fileId) => void files.delete(fileId),
  };
  const phone = await createSyncDevice(undefined, [buildChild('Ada')]);
  phone.cloud.store = createICloudStore(nativeModule);
  await phone.runSync();
  return { phone, files, uploadState, nativeModule };
}

test('merges a newer conflict version into the current file', async () => {
  const { phone, files } = await createICloudPhone();
  const record = await phone.readStoredRecord('ada');
  const version = {
    ...record,
    weightKg: 17,
    updatedAt: '2100-01-01T00:00:00.000Z',
    changeTag: 'b',
    ancestorTags: [record.changeTag],
  };
  files.set(`${ADA_FILE_NAME}#1`, encodeJson(version));

  await phone.runSync();

  expect([...files].map(([id, bytes]) => [id, decodeJson(bytes)])).toEqual([
    [ADA_FILE_NAME, version],
  ]);
});

test.each([
  ['a current file', ADA_FILE_NAME, '1700000000-512', 512],
  ['an outdated copy', ADA_FILE_NAME, '1700000000-512-outdated', null],
  ['a conflict version', `${ADA_FILE_NAME}#1-2`, `${ADA_FILE_NAME}#1-2`, null],
])('lists the name and size of %s', async (_, id, revision, size) => {
  const store = createICloudStore({
    getAccountId: async () => 'identity-token',
    listFiles: async () => ({ revisions: { [id]: revision } }),
  });
  await store.getAccountId(null);

  const { files } = await store.listFiles(null);

  expect(files).toEqual([{ id, name: ADA_FILE_NAME, revision, size }]);
});

test('returns waiting while an upload is pending', async () => {
  const { phone, uploadState } = await createICloudPhone();
  uploadState.pendingUploadCount = 1;

  expect(await phone.runSync()).toBe('waiting');
});

test('reports the quota error of a background upload', async () => {
  const { phone, uploadState } = await createICloudPhone();
  uploadState.isStorageFull = true;

  expect(await phone.runSync()).toBe('storageFull');
});

test('is signed out without an identity token', async () => {
  const { phone, nativeModule } = await createICloudPhone();
  nativeModule.getAccountId = async () => null;

  expect(await phone.runSync()).toBe('signedOut');
});
