import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles, ReadableFile } from '@/services/sync';

import { getTemporaryFile } from '../core/temporaryFiles';

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Reads from a local copy, because an Android document provider's stream may be unable to seek. */
async function openPickedFile(pickedFile: File): Promise<ReadableFile> {
  const localFile = getTemporaryFile('import.zip');
  let transfer: Promise<void> | undefined;
  if (Platform.OS === 'ios') {
    // The picker returns a copy that nothing else deletes.
    transfer = pickedFile.move(localFile, { overwrite: true });
  } else if (pickedFile.size === 0) {
    // This is also the size of a document whose provider reports none.
    transfer = pickedFile.copy(localFile, { overwrite: true });
  }
  await transfer;

  return {
    size: transfer ? localFile.size : pickedFile.size,
    readBytes: async (offset, length) => {
      // Deferred, so that an oversized file is refused without being copied.
      transfer ??= pickedFile.copy(localFile, { overwrite: true });
      await transfer;
      return readRange(localFile, offset, length);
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
      } catch (error) {
        // The partial file may have filled the storage, and no record could then be saved.
        file.delete();
        throw error;
      } finally {
        handle.close();
      }
      // The file is kept, because on Android the receiving app reads it after this resolves.
      await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },
    pickFile: async () => {
      // No type filter: messaging apps and cloud drives report ZIP files under various types.
      const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return pickedFile && openPickedFile(pickedFile);
    },
  };
}
