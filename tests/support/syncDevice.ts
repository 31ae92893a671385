import { strFromU8, strToU8 } from 'fflate';

import { concatenateBytes } from '@/adapters/sync/concatenateBytes';
import { listChildProfiles } from '@/database/queries/childProfiles';
import { selectDisputedRecords } from '@/database/queries/disputedRecords';
import { selectStoredRecordsAfter } from '@/database/recordRows';
import { resolveConflict } from '@/database/writes/conflicts';
import { selectDeletedItems } from '@/database/writes/recentlyDeleted';
import { restoreDeletedItem } from '@/database/writes/restoreRecords';
import { runWriteTransactions, type Write, type WriteResult } from '@/database/writes/writeContext';
import type { RecordChange } from '@/domain/records/recordChanges';
import { mergeBackup } from '@/sync/backup/mergeBackup';
import { previewImport } from '@/sync/backup/previewImport';
import { verifyBackup } from '@/sync/backup/verifyBackup';
import { writeBackup } from '@/sync/backup/writeBackup';
import { runSync } from '@/sync/runSync';
import type { SyncContext, TransferContext } from '@/sync/syncRun';

import { createTestRepository } from './testRepository';
import { createReadableFile } from '../../dev/fakes/sync/fakeBackupFiles';
import {
  createFakeCloudAccount,
  type FakeCloudAccount,
} from '../../dev/fakes/sync/fakeCloudAccount';
import { createFakeCloudProvider } from '../../dev/fakes/sync/fakeCloudProvider';

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Creates a device with a database, photos and the sync engine, but no store or screens. */
export async function createSyncDevice(
  account = createFakeCloudAccount(),
  changes: RecordChange[] = []
) {
  const testRepository = await createTestRepository(changes);
  const { device, services, database, repository } = testRepository;
  const cloud = Object.assign(createFakeCloudProvider(device), { account });

  async function deleteRemovedPhotos({ removedPhotoNames }: WriteResult) {
    const photoNames = await repository.filterUnreferencedPhotoNames(removedPhotoNames);
    await Promise.all(photoNames.map(services.photoStorage.deletePhoto));
  }

  const context: TransferContext = {
    database,
    services,
    onRecordsMerged: deleteRemovedPhotos,
    onPhotoStored: () => undefined,
    onProgress: () => undefined,
  };
  const listDisputes = () => database.runExclusive(selectDisputedRecords);
  const runWrite = (write: Write) => runWriteTransactions(context, write, deleteRemovedPhotos);
  const writeRecords = (...recordChanges: RecordChange[]) =>
    repository.writeRecords(recordChanges).then(deleteRemovedPhotos);
  const updateRecord = (id: string, fields: object) => writeRecords({ kind: 'update', id, fields });

  async function openBackup(archive: Uint8Array) {
    const backup = await verifyBackup(createReadableFile(archive), context.onProgress);
    return { backup, preview: await previewImport(context, backup) };
  }

  return {
    ...testRepository,
    cloud,
    context,
    listDisputes,
    runWrite,
    writeRecords,
    updateRecord,
    listProfiles: () => listChildProfiles(repository),
    listStoredRecords: async () => {
      const records = await database.runExclusive(connection =>
        selectStoredRecordsAfter(connection, null, -1)
      );
      return records.toSorted((first, second) => first.id.localeCompare(second.id));
    },
    /** Replaces the photos of `recordId` with one whose content is its name. */
    setPhoto: async (recordId: string, photoId: string) => {
      const photoName = `${recordId}.${photoId}.jpg`;
      await services.photoStorage.writeBytes(photoName, strToU8(photoName));
      await updateRecord(recordId, { photoNames: [photoName] });
      return photoName;
    },
    runSync: async (overrides: Partial<SyncContext> = {}) => {
      const result = await runSync({
        ...context,
        cloudStore: cloud.store,
        isCancelled: () => false,
        onIncompleteListsChanged: () => undefined,
        ...overrides,
      });
      return result.outcome;
    },
    /** Option 0 is the value that the record shows. */
    resolveFirstConflict: async (optionIndex: number) => {
      const { recordIds, conflicts } = (await listDisputes())[0]!;
      const { unitKey, options } = conflicts[0]!;
      const resolution = { recordIds, unitKey, fields: options[optionIndex]!.fields };
      await runWrite(writeContext => resolveConflict(writeContext, resolution));
    },
    listDeletedItems: (filter?: { hasNotice: boolean }) =>
      database.runExclusive(connection => selectDeletedItems(connection, filter)),
    restoreItem: (id: string) => runWrite(writeContext => restoreDeletedItem(writeContext, id)),
    exportBackup: async () => {
      const chunks: Uint8Array[] = [];
      await writeBackup(context, async chunk => void chunks.push(chunk));
      return concatenateBytes(chunks);
    },
    previewBackup: async (archive: Uint8Array) => (await openBackup(archive)).preview,
    /** `keptIds` are the deleted records that the user keeps or restores. */
    importBackup: async (archive: Uint8Array, keptIds: string[] = []) =>
      mergeBackup(context, await openBackup(archive), new Set(keptIds)),
  };
}

/** Syncs each of `devices` twice, so that each one's changes reach all the others. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of [...devices, ...devices]) {
    await device.runSync();
  }
}

/** Creates two synced devices that hold `changes`. The tablet's clock is a minute ahead. */
export async function createSyncedDevices(changes: RecordChange[]) {
  const account = createFakeCloudAccount();
  const phone = await createSyncDevice(account, changes);
  const tablet = await createSyncDevice(account);
  tablet.device.setState({ clockOffsetMs: 60_000 });
  await syncDevices(phone, tablet);
  return { account, phone, tablet };
}

export function listFileNames(account: FakeCloudAccount) {
  return [...account.files.values()].map(file => file.name);
}

export function findRecordFile(account: FakeCloudAccount, recordId: string) {
  return [...account.files.values()].find(file => file.name.endsWith(`.${recordId}.json`))!;
}

export function readCloudRecord(account: FakeCloudAccount, recordId: string) {
  return JSON.parse(strFromU8(findRecordFile(account, recordId).bytes));
}

export function overwriteRecordFile(account: FakeCloudAccount, recordId: string, text: string) {
  const { name, id } = findRecordFile(account, recordId);
  account.writeFile(name, strToU8(text), id);
}

export async function isListIncomplete(device: SyncDevice) {
  const [profile] = await device.listProfiles();
  return profile!.isAllergyListIncomplete;
}
