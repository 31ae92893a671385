import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles, ReadableFile } from '@/services/sync';

import { getTemporaryFile } from '../core/temporaryFiles';

/**
 * The iOS picker returns a copy that nothing else deletes. An Android document provider returns
 * the original, possibly as a stream that cannot seek.
 */
function transferPickedFile(pickedFile: File, destination: File): Promise<void> {
  return Platform.OS === 'ios'
    ? pickedFile.move(destination, { overwrite: true })
    : pickedFile.copy(destination, { overwrite: true });
}

function toReadableFile(pickedFile: File): ReadableFile {
  const localFile = getTemporaryFile('import.zip');
  let transfer: Promise<void> | undefined;
  return {
    size: pickedFile.size,
    readBytes: async (offset, length) => {
      // Deferred, so that an oversized file is refused without being copied.
      transfer ??= transferPickedFile(pickedFile, localFile);
      await transfer;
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
  };
}
