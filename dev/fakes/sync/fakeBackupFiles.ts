import { concatenateBytes } from '@/adapters/sync/concatenateBytes';
import type { BackupFiles, ReadableFile } from '@/services/sync';

export interface FakeBackupFiles extends BackupFiles {
  /** The last shared file, which is also what the picker returns. It starts empty. */
  file: { name: string; bytes: Uint8Array };
}

export function createReadableFile(bytes: Uint8Array): ReadableFile {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    file: { name: 'empty.txt', bytes: new Uint8Array() },
    shareFile: async (name, writeContent) => {
      const chunks: Uint8Array[] = [];
      await writeContent(async bytes => void chunks.push(bytes));
      backupFiles.file = { name, bytes: concatenateBytes(chunks) };
    },
    pickFile: async () => createReadableFile(backupFiles.file.bytes),
  };
  return backupFiles;
}
