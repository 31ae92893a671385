export interface CloudFile {
  id: string;
  /** Not unique: two devices can each create a file for the same record. */
  name: string;
  /** Changes whenever the content changes. */
  revision: string;
  /** In bytes. Null when the store does not report it. */
  size: number | null;
}

export interface CloudListing {
  /** True when `files` is every file, false when it is the changes since the given cursor. */
  isComplete: boolean;
  files: CloudFile[];
  removedFileIds: string[];
  cursor: string;
  /** Set by a store whose writes the operating system uploads later. */
  uploadBacklog?: { fileCount: number; isStorageFull: boolean };
}

/** A failure that only the user can resolve. Any other error is treated as temporary. */
export class CloudError extends Error {
  constructor(readonly reason: 'signedOut' | 'storageFull') {
    super(`Cloud request refused: reason=${reason}`);
  }
}

export interface CloudStore {
  /**
   * Returns null when no account is signed in. The other methods act on the returned account or
   * reject. A store whose ids have several encodings returns `knownAccountId` if it is equivalent.
   */
  getAccountId(knownAccountId: string | null): Promise<string | null>;
  /** Returns a complete listing when `cursor` is null or has expired. Rejects on any failure. */
  listFiles(cursor: string | null): Promise<CloudListing>;
  /** Returns null when the content is not available yet, or the file no longer exists. */
  readFile(file: CloudFile): Promise<Uint8Array | null>;
  createFile(name: string, bytes: Uint8Array): Promise<CloudFile>;
  updateFile(file: CloudFile, bytes: Uint8Array): Promise<CloudFile>;
  /** Also resolves when the file no longer exists. */
  deleteFile(file: CloudFile): Promise<void>;
}

export type CloudProviderId = 'iCloud' | 'googleDrive';

export interface CloudProvider {
  id: CloudProviderId;
  store: CloudStore;
  /**
   * Asks for an account and consent, and resolves to false if the user cancels. A provider without
   * it uses the device's account, and is on unless the user declines it on the first run.
   */
  signIn?: () => Promise<boolean>;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface ReadableFile {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Creates a temporary file, fills it through `writeContent`, and opens the share sheet. */
  shareFile(name: string, writeContent: (appendBytes: AppendBytes) => Promise<void>): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
}

export interface SyncServices {
  /** The providers that this build and platform support. */
  cloudProviders: CloudProvider[];
  backupFiles: BackupFiles;
}
