import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '@/services/sync';

import { BackupError } from './backupFormat';

// architecture/backups.md compares this reader with those of fflate and zip.js.

const LOCAL_HEADER_SIZE = 30;
const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_LOCATOR_SIGNATURE = 'PK\x06\x07';
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const MAX_READ_SIZE = 32_000_000;

export interface ZipEntry {
  /** Decoded as Latin-1. Only the ASCII part of a path matters to a backup. */
  path: string;
  crc32: number;
  size: number;
  compressedSize: number;
  isDeflated: boolean;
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

/** Reads a little-endian unsigned integer of `length` bytes. */
function readUint(bytes: Uint8Array, offset: number, length: number): number {
  return bytes
    .subarray(offset, offset + length)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** fflate exposes its CRC-32 only through an archive entry. */
function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

async function readDirectory(
  file: ReadableFile
): Promise<{ entryCount: number; bytes: Uint8Array }> {
  if (
    strFromU8(await file.readBytes(0, LOCAL_HEADER_SIGNATURE.length), true) !==
    LOCAL_HEADER_SIGNATURE
  ) {
    throw new BackupError('unknownFormat', 'no local header at offset=0');
  }
  const tailSize = Math.min(file.size, ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE);
  const tail = await readExactBytes(file, file.size - tailSize, tailSize);
  const tailText = strFromU8(tail, true);
  const endIndex = tailText.lastIndexOf(END_RECORD_SIGNATURE, tailSize - END_RECORD_SIZE);
  if (endIndex < 0) {
    throw new BackupError('corrupt', `no end record in the last ${tailSize} bytes`);
  }

  const locatorIndex = endIndex - ZIP64_LOCATOR_SIZE;
  if (tailText.startsWith(ZIP64_LOCATOR_SIGNATURE, locatorIndex)) {
    const record = await readExactBytes(
      file,
      readUint(tail, locatorIndex + 8, 8),
      ZIP64_END_RECORD_SIZE
    );
    return {
      entryCount: readUint(record, 32, 8),
      bytes: await readExactBytes(file, readUint(record, 48, 8), readUint(record, 40, 8)),
    };
  }
  const record = tail.subarray(endIndex);
  return {
    entryCount: readUint(record, 10, 2),
    bytes: await readExactBytes(file, readUint(record, 16, 4), readUint(record, 12, 4)),
  };
}

/** Returns the values of the ZIP64 extra field: one for each placeholder in the header, in order. */
function readZip64Values(extraFields: Uint8Array): number[] {
  let offset = 0;
  while (offset < extraFields.length && readUint(extraFields, offset, 2) !== ZIP64_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  return [4, 12, 20].map(valueOffset => readUint(extraFields, offset + valueOffset, 8));
}

function parseDirectoryHeader(header: Uint8Array): ZipEntry {
  const extraOffset = DIRECTORY_HEADER_SIZE + readUint(header, 28, 2);
  const path = strFromU8(header.subarray(DIRECTORY_HEADER_SIZE, extraOffset), true);
  const flags = readUint(header, 8, 2);
  const method = readUint(header, 10, 2);
  if (flags & ENCRYPTED_FLAG || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new BackupError('unsupportedArchive', `flags=${flags} method=${method}`);
  }
  const zip64Values = readZip64Values(header.subarray(extraOffset));
  const [size = 0, compressedSize = 0, headerOffset = 0] = [24, 20, 42]
    .map(offset => readUint(header, offset, 4))
    .map(value => (value === ZIP64_PLACEHOLDER ? zip64Values.shift() : value));
  const crc32 = readUint(header, 16, 4);
  return { path, crc32, size, compressedSize, isDeflated: method === DEFLATE_METHOD, headerOffset };
}

export async function readZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const { entryCount, bytes } = await readDirectory(file);
  const entries: ZipEntry[] = [];
  let remainingBytes = bytes;
  while (remainingBytes.length >= DIRECTORY_HEADER_SIZE) {
    // The path, the extra fields and the comment follow the fixed part.
    const headerSize = [28, 30, 32].reduce(
      (size, offset) => size + readUint(remainingBytes, offset, 2),
      DIRECTORY_HEADER_SIZE
    );
    entries.push(parseDirectoryHeader(remainingBytes.subarray(0, headerSize)));
    remainingBytes = remainingBytes.subarray(headerSize);
  }
  if (entries.length !== entryCount) {
    throw new BackupError('corrupt', `entryCount=${entries.length} expected=${entryCount}`);
  }
  return entries;
}

/** Verifies the path in the local header of `entry`, and returns the offset of its content. */
export async function readContentOffset(file: ReadableFile, entry: ZipEntry): Promise<number> {
  const { path, headerOffset } = entry;
  const header = await readExactBytes(file, headerOffset, LOCAL_HEADER_SIZE + path.length);
  const localPath = strFromU8(header.subarray(LOCAL_HEADER_SIZE), true);
  if (localPath !== path || readUint(header, 26, 2) !== path.length) {
    throw new BackupError('corrupt', `path mismatch at headerOffset=${headerOffset}`);
  }
  return headerOffset + header.length + readUint(header, 28, 2);
}

function inflateContent(bytes: Uint8Array, { size, headerOffset }: ZipEntry): Uint8Array {
  if (size > MAX_READ_SIZE) {
    throw new BackupError('corrupt', `size=${size} at headerOffset=${headerOffset}`);
  }
  try {
    // A fixed `out` bounds the memory, whatever the data expands to.
    return inflateSync(bytes, { out: new Uint8Array(size) });
  } catch {
    throw new BackupError('corrupt', `invalid deflate data at headerOffset=${headerOffset}`);
  }
}

/** Returns the content of `entry` after verifying its path and checksum. */
export async function readZipEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const storedBytes = await readExactBytes(
    file,
    await readContentOffset(file, entry),
    entry.compressedSize
  );
  const bytes = entry.isDeflated ? inflateContent(storedBytes, entry) : storedBytes;
  if (computeCrc32(bytes) !== entry.crc32) {
    throw new BackupError('corrupt', `checksum mismatch at headerOffset=${entry.headerOffset}`);
  }
  return bytes;
}
