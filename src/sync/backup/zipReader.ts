import { strFromU8, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '@/services/sync';

import { BackupError } from './backupFormat';

// fflate's streaming reader verifies no checksums, and finds the end of an entry by scanning for a
// signature that JPEG data can contain. This reader follows the central directory instead.

const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_READ_SIZE = 32_000_000;

export interface ZipEntry {
  path: string;
  crc32: number;
  size: number;
  headerOffset: number;
}

async function readExactBytes(
  file: ReadableFile,
  offset: number,
  length: number
): Promise<Uint8Array> {
  if (offset < 0 || offset + length > file.size || length > MAX_READ_SIZE) {
    throw new BackupError('corrupt', `offset=${offset} length=${length} size=${file.size}`);
  }
  return file.readBytes(offset, length);
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** fflate exposes its CRC-32 only through an archive entry. */
function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** True when the local header at `headerOffset` names `path`, which must be ASCII. */
export async function hasEntryAt(
  file: ReadableFile,
  headerOffset: number,
  path: string
): Promise<boolean> {
  const bytes = await file.readBytes(headerOffset + LOCAL_HEADER_SIZE, path.length);
  return strFromU8(bytes, true) === path;
}

/** Lists an archive from `createZipWriter`: uncompressed, with no comments or extra fields. */
export async function readZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const endOffset = file.size - END_RECORD_SIZE;
  const endRecord = createDataView(await readExactBytes(file, endOffset, END_RECORD_SIZE));
  if (endRecord.getUint32(0, true) !== END_RECORD_SIGNATURE) {
    throw new BackupError('corrupt', `no end record at offset=${endOffset}`);
  }
  const entryCount = endRecord.getUint16(10, true);
  const directorySize = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  const directory = await readExactBytes(file, directoryOffset, directorySize);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + DIRECTORY_HEADER_SIZE <= directory.length) {
    const header = createDataView(directory.subarray(offset));
    const pathOffset = offset + DIRECTORY_HEADER_SIZE;
    const pathLength = header.getUint16(28, true);
    offset = pathOffset + pathLength;
    entries.push({
      path: strFromU8(directory.subarray(pathOffset, offset), true),
      crc32: header.getUint32(16, true),
      size: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
  }
  if (entries.length !== entryCount) {
    throw new BackupError('corrupt', `entryCount=${entries.length} expected=${entryCount}`);
  }
  return entries;
}

/** Returns the content of `entry` after verifying its path and checksum. */
export async function readZipEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const { path, crc32, size, headerOffset } = entry;
  const bytes = await readExactBytes(file, headerOffset + LOCAL_HEADER_SIZE + path.length, size);
  if (computeCrc32(bytes) !== crc32 || !(await hasEntryAt(file, headerOffset, path))) {
    throw new BackupError('corrupt', `path or checksum mismatch at headerOffset=${headerOffset}`);
  }
  return bytes;
}
