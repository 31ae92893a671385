import { CloudError, type CloudFile, type CloudStore } from '@/services/sync';

/** A file id is the file's name, followed by this separator and a key for a conflict version. */
const VERSION_SEPARATOR = '#';

/** `<seconds>-<size>`. The revision of a conflict version or an outdated copy does not match. */
const REVISION_PATTERN = /^\d+-(\d+)$/;

interface NativeListing {
  isComplete: boolean;
  /** The revisions of the changed files, by file id. */
  revisions: Record<string, string>;
  removedFileIds: string[];
  cursor: string;
  pendingUploadCount: number;
  isStorageFull: boolean;
}

/** The functions of modules/icloud-drive. Each rejects unless `accountId` is still signed in. */
export interface ICloudDriveModule {
  getAccountId(knownAccountId: string | null): Promise<string | null>;
  listFiles(accountId: string, cursor: string | null): Promise<NativeListing>;
  readFile(accountId: string, fileId: string): Promise<Uint8Array | null>;
  /** Returns the new revision. Rejects if a file exists with other than `expectedRevision`. */
  writeFile(
    accountId: string,
    name: string,
    bytes: Uint8Array,
    expectedRevision: string | null
  ): Promise<string>;
  deleteFile(accountId: string, fileId: string): Promise<void>;
}

function toCloudFile(id: string, revision: string): CloudFile {
  const [name = id] = id.split(VERSION_SEPARATOR);
  const size = REVISION_PATTERN.exec(revision)?.[1];
  return { id, name, revision, size: size === undefined ? null : Number(size) };
}

export function createICloudStore(nativeModule: ICloudDriveModule): CloudStore {
  let accountId: string | null = null;

  function requireAccountId(): string {
    if (accountId === null) {
      throw new CloudError('signedOut');
    }
    return accountId;
  }

  async function writeFile(
    name: string,
    bytes: Uint8Array,
    expectedRevision: string | null
  ): Promise<CloudFile> {
    const revision = await nativeModule.writeFile(
      requireAccountId(),
      name,
      bytes,
      expectedRevision
    );
    return toCloudFile(name, revision);
  }

  return {
    getAccountId: async knownAccountId => {
      accountId = await nativeModule.getAccountId(knownAccountId);
      return accountId;
    },
    listFiles: async cursor => {
      const { revisions, pendingUploadCount, isStorageFull, ...listing } =
        await nativeModule.listFiles(requireAccountId(), cursor);
      return {
        ...listing,
        files: Object.entries(revisions).map(([id, revision]) => toCloudFile(id, revision)),
        uploadBacklog: { fileCount: pendingUploadCount, isStorageFull },
      };
    },
    readFile: async file => nativeModule.readFile(requireAccountId(), file.id),
    createFile: (name, bytes) => writeFile(name, bytes, null),
    updateFile: (file, bytes) => writeFile(file.name, bytes, file.revision),
    deleteFile: async file => nativeModule.deleteFile(requireAccountId(), file.id),
  };
}
