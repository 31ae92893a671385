import { Zip, ZipPassThrough } from 'fflate';

import type { AppendBytes } from '@/services/sync';

import { BackupError, MAX_BACKUP_SIZE } from './backupFormat';

/** More entries would need the ZIP64 extension, which fflate does not write. */
const MAX_ENTRY_COUNT = 65_534;

interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  finishArchive(): Promise<void>;
}

/** Writes an uncompressed ZIP archive, holding one entry in memory at a time. */
export function createZipWriter(appendBytes: AppendBytes): ZipWriter {
  const outputs: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, chunk) => outputs.push(error ?? chunk));
  let size = 0;
  let entryCount = 0;

  async function flushOutputs(): Promise<void> {
    for (const output of outputs.splice(0)) {
      if (output instanceof Error) {
        throw output;
      }
      size += output.length;
      if (size > MAX_BACKUP_SIZE || entryCount > MAX_ENTRY_COUNT) {
        throw new BackupError('tooLarge', `size=${size} entryCount=${entryCount}`);
      }
      await appendBytes(output);
    }
  }

  return {
    addEntry: (path, bytes) => {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
      entryCount += 1;
      return flushOutputs();
    },
    finishArchive: () => {
      zip.end();
      return flushOutputs();
    },
  };
}
