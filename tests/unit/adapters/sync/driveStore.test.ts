import { createDriveStore } from '@/adapters/sync/driveStore';
import type { CloudStore } from '@/services/sync';

import { createFakeCloudAccount } from '../../../../dev/fakes/sync/fakeCloudAccount';
import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import {
  ACCESS_TOKEN,
  DriveFault,
  startDriveServer,
  type DriveServer,
} from '../../../support/driveServer';
import { createSyncDevice } from '../../../support/syncDevice';

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_value, index) => index);
const NAME = 'ada.1.jpg';

let server: DriveServer;
let store: CloudStore;
let getAccessToken: jest.Mock;

beforeEach(async () => {
  server = await startDriveServer();
  getAccessToken = jest.fn().mockResolvedValue(ACCESS_TOKEN);
  store = createDriveStore({ baseUrl: server.baseUrl, getAccessToken, retryDelayFactorMs: 1 });
  await store.getAccountId(null);
  server.requests.length = 0;
});

afterEach(() => server.stopServer());

function addFiles(fileCount: number) {
  return Array.from({ length: fileCount }, () => server.account.writeFile(NAME, ALL_BYTE_VALUES));
}

function expireToken(nextAccount = server.account) {
  server.accountsByToken = new Map([['new-token', nextAccount]]);
  getAccessToken.mockClear();
  getAccessToken.mockImplementation(async rejectedToken =>
    rejectedToken ? 'new-token' : ACCESS_TOKEN
  );
}

describe('transfers', () => {
  test('round-trips every byte value of a created file', async () => {
    const file = await store.createFile(NAME, ALL_BYTE_VALUES);

    expect(await store.readFile(file)).toEqual(ALL_BYTE_VALUES);
  });

  test('uploads only the bytes of a subarray', async () => {
    const file = await store.createFile(NAME, ALL_BYTE_VALUES);

    await store.updateFile(file, ALL_BYTE_VALUES.subarray(1, 3));

    expect(await store.readFile(file)).toEqual(Uint8Array.of(1, 2));
  });

  test('reads a deleted file as null', async () => {
    const file = await store.createFile(NAME, ALL_BYTE_VALUES);

    await store.deleteFile(file);

    expect(await store.readFile(file)).toBeNull();
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(
      store.deleteFile({ id: 'missing', name: NAME, revision: '' })
    ).resolves.toBeUndefined();
  });
});

describe('listing', () => {
  beforeEach(() => {
    server.maxPageSize = 2;
  });

  test('returns the files of every page, including duplicate names', async () => {
    const files = addFiles(5);

    expect(await store.listFiles(null)).toMatchObject({ isComplete: true, files });
  });

  test('returns the changes and removals since a cursor', async () => {
    const [removedFile] = addFiles(2);
    const { cursor } = await store.listFiles(null);
    server.account.deleteFile(removedFile!.id);
    const files = addFiles(3);

    expect(await store.listFiles(cursor)).toMatchObject({
      isComplete: false,
      files,
      removedFileIds: [removedFile!.id],
    });
  });

  test('lists every file when the cursor has expired', async () => {
    const files = addFiles(1);

    expect(await store.listFiles('expired')).toMatchObject({ isComplete: true, files });
  });

  test('rejects when a later page fails', async () => {
    addFiles(5);
    server.faults = [null, null, new DriveFault(400, 'invalid')];

    await expect(store.listFiles(null)).rejects.toThrow('400');
  });
});

describe('failures', () => {
  test.each([
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [503, 'backendError'],
  ])('retries an upload after %d %s', async (status, reason) => {
    server.faults = [new DriveFault(status, reason), new DriveFault(status, reason)];

    const file = await store.createFile(NAME, ALL_BYTE_VALUES);

    expect(await store.readFile(file)).toEqual(ALL_BYTE_VALUES);
  });

  test('rejects after four retries', async () => {
    server.faults = Array(5).fill(new DriveFault(500, 'backendError'));

    await expect(store.listFiles(null)).rejects.toThrow('500');
  });

  test('rejects an upload with storageFull when the quota is exceeded', async () => {
    server.account.isStorageFull = true;

    await expect(store.createFile(NAME, ALL_BYTE_VALUES)).rejects.toMatchObject({
      reason: 'storageFull',
    });
  });

  test('does not retry an upload when the quota is exceeded', async () => {
    server.account.isStorageFull = true;

    await Promise.allSettled([store.createFile(NAME, ALL_BYTE_VALUES)]);

    expect(server.requests).toHaveLength(1);
  });
});

describe('tokens', () => {
  test('has no account id when signed out', async () => {
    getAccessToken.mockResolvedValue(null);

    expect(await store.getAccountId(null)).toBeNull();
  });

  test('replaces a cached token that expired between runs', async () => {
    expireToken();

    expect(await store.getAccountId(null)).toBe(server.account.id);
  });

  test('refreshes an expired token once for concurrent requests', async () => {
    const files = addFiles(3);
    expireToken();

    await Promise.all(files.map(store.readFile));

    expect(getAccessToken.mock.calls).toEqual([[ACCESS_TOKEN]]);
  });

  test('reports a sign-out when the refreshed token is also rejected', async () => {
    server.accountsByToken.clear();

    await expect(store.listFiles(null)).rejects.toMatchObject({ reason: 'signedOut' });
  });

  test('uploads nothing when the refreshed token belongs to another account', async () => {
    const otherAccount = createFakeCloudAccount('other-account');
    expireToken(otherAccount);

    await expect(store.createFile(NAME, ALL_BYTE_VALUES)).rejects.toMatchObject({
      reason: 'signedOut',
    });
    expect(otherAccount.files.size).toBe(0);
  });
});

describe('request counts', () => {
  async function createSyncedPhone() {
    const phone = await createSyncDevice(server.account, [buildChild('Ada')]);
    phone.cloud.store = store;
    await phone.runSync();
    server.requests.length = 0;
    return phone;
  }

  test('an idle sync makes two requests', async () => {
    const phone = await createSyncedPhone();

    await phone.runSync();

    expect(server.requests).toEqual(['GET /drive/v3/about', 'GET /drive/v3/changes']);
  });

  test('a sync of one change makes four requests', async () => {
    const phone = await createSyncedPhone();
    await phone.updateRecord('ada', { weightKg: 17 });

    await phone.runSync();

    expect(server.requests).toHaveLength(4);
  });

  test('a sync of a new allergy, which also updates the child, makes five requests', async () => {
    const phone = await createSyncedPhone();
    await phone.writeRecords(buildAllergy('ada', 'milk'));

    await phone.runSync();

    expect(server.requests).toHaveLength(5);
  });
});
