import { CloudError, type CloudFile, type CloudListing } from '@/services/sync';

interface FakeCloudFile extends CloudFile {
  bytes: Uint8Array;
}

/** The files and change feed of one account, in memory. Devices that share it sync together. */
export interface FakeCloudAccount {
  id: string;
  isStorageFull: boolean;
  files: ReadonlyMap<string, FakeCloudFile>;
  listFiles(cursor: string | null): CloudListing;
  /** Creates a file unless `fileId` is given, even when another file has `name`. */
  writeFile(name: string, bytes: Uint8Array, fileId?: string): CloudFile;
  deleteFile(fileId: string): void;
}

/** Like Drive's checksum, the revision repeats when the content does. */
export function computeRevision(bytes: Uint8Array): string {
  return `${bytes.length}:${bytes.reduce((hash, byte) => (hash * 31 + byte) % 0x7fffffff, 0)}`;
}

export function createFakeCloudAccount(id = 'test-account'): FakeCloudAccount {
  const files = new Map<string, FakeCloudFile>();
  const changedFileIds: string[] = [];
  // A reload of the preview empties the account, so earlier cursors have to expire.
  const cursorPrefix = `${Math.random()}:`;

  const account: FakeCloudAccount = {
    id,
    isStorageFull: false,
    files,
    listFiles: previousCursor => {
      const cursor = cursorPrefix + changedFileIds.length;
      if (!previousCursor?.startsWith(cursorPrefix)) {
        return { isComplete: true, files: [...files.values()], removedFileIds: [], cursor };
      }
      const offset = Number(previousCursor.slice(cursorPrefix.length));
      const fileIds = [...new Set(changedFileIds.slice(offset))];
      return {
        isComplete: false,
        files: fileIds.flatMap(fileId => files.get(fileId) ?? []),
        removedFileIds: fileIds.filter(fileId => !files.has(fileId)),
        cursor,
      };
    },
    writeFile: (name, bytes, fileId) => {
      const previousFile = files.get(fileId ?? '');
      if (fileId && !previousFile) {
        throw new Error(`No file has fileId=${fileId}`);
      }
      if (account.isStorageFull && bytes.length > (previousFile?.bytes.length ?? 0)) {
        throw new CloudError('storageFull');
      }
      const file = {
        id: fileId ?? `file-${changedFileIds.length}`,
        name,
        revision: computeRevision(bytes),
        size: bytes.length,
      };
      files.set(file.id, { ...file, bytes });
      changedFileIds.push(file.id);
      return file;
    },
    deleteFile: fileId => {
      files.delete(fileId);
      changedFileIds.push(fileId);
    },
  };
  return account;
}
