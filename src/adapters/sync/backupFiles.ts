import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles, ReadableFile } from '@/services/sync';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'backups');
}

function getTemporaryFile(name: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** An Android document provider can return a stream that cannot seek, so reads use a copy. */
function toReadableFile(pickedFile: File): ReadableFile {
  const localFile = getTemporaryFile('import.zip');
  let copyOperation: Promise<void> | undefined;
  return {
    size: pickedFile.size,
    readBytes: async (offset, length) => {
      // Deferred, so that an oversized file is refused without being copied.
      copyOperation ??= pickedFile.copy(localFile, { overwrite: true });
      await copyOperation;
      const handle = localFile.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function createBackupFiles(): BackupFiles {
  return {
    shareFile: async (name, writeContent) => {
      const file = getTemporaryFile(name);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      try {
        await writeContent(bytes => handle.writeBytes(bytes));
      } finally {
        handle.close();
      }
      // The file is kept, because on Android the receiving app reads it after this resolves.
      await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },
    pickFile: async () => {
      // No type filter: messaging apps and cloud drives report ZIP files under various types.
      const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return pickedFile && toReadableFile(pickedFile);
    },
    deleteTemporaryFiles: async () => {
      const directory = getTemporaryDirectory();
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
