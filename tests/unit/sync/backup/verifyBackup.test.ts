import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { MANIFEST_PATH, MAX_BACKUP_SIZE } from '@/sync/backup/backupFormat';
import { verifyBackup } from '@/sync/backup/verifyBackup';
import { readZipEntry } from '@/sync/backup/zipReader';
import { encodeJson } from '@/sync/recordFiles';

import { createReadableFile } from '../../../../dev/fakes/sync/fakeBackupFiles';
import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { createSyncDevice } from '../../../support/syncDevice';

const END_RECORD_SIZE = 22;

async function createBackup() {
  const phone = await createSyncDevice(undefined, [buildChild('Ada'), buildAllergy('ada', 'milk')]);
  await phone.setPhoto('ada', 'portrait');
  return { phone, archive: await phone.exportBackup(), newPhone: await createSyncDevice() };
}

function buildArchive(values: Record<string, unknown>) {
  const entries = Object.entries({ [MANIFEST_PATH]: { formatVersion: 1 }, ...values });
  return zipSync(Object.fromEntries(entries.map(([path, value]) => [path, encodeJson(value)])));
}

function mapPaths(files: Unzipped, mapPath: (path: string) => string) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [mapPath(path), bytes]));
}

function appendComment(archive: Uint8Array, comment: string) {
  return Uint8Array.of(...archive.with(-2, comment.length), ...strToU8(comment));
}

/** Moves the directory's position into a ZIP64 end record, as streaming archivers do. */
function convertToZip64(archive: Uint8Array) {
  const body = archive.slice(0, -END_RECORD_SIZE);
  const endRecord = Buffer.from(archive.slice(-END_RECORD_SIZE));
  const zip64Records = Buffer.alloc(76);
  zip64Records.write('PK\x06\x06');
  endRecord.copy(zip64Records, 32, 10, 12);
  endRecord.copy(zip64Records, 40, 12, 16);
  endRecord.copy(zip64Records, 48, 16, 20);
  zip64Records.write('PK\x06\x07', 56);
  zip64Records.writeUInt32LE(body.length, 64);
  return Uint8Array.of(...body, ...zip64Records, ...endRecord.fill(0xff, 8, 20));
}

test('the archive opens in a general ZIP reader', async () => {
  const { archive } = await createBackup();

  expect(Object.keys(unzipSync(archive))).toEqual([
    MANIFEST_PATH,
    'records/0.json',
    'photos/ada.portrait.jpg',
  ]);
});

test.each<[string, (files: Unzipped) => Uint8Array]>([
  ['with compression', files => zipSync(files)],
  ['in another order', files => zipSync(Object.fromEntries(Object.entries(files).reverse()))],
  ['inside nested directories', files => zipSync({ Téléchargements: { 'pipkin backup': files } })],
  [
    'with the metadata files of macOS',
    files =>
      zipSync({
        backup: { ...files, '.DS_Store': strToU8('Bud1'), 'records/.DS_Store': strToU8('Bud1') },
        __MACOSX: { backup: mapPaths(files, path => path.replace(/[^/]+$/, '._$&')) },
      }),
  ],
  [
    'with backslashes',
    files => zipSync(mapPaths(files, path => `backup\\${path.replace('/', '\\')}`)),
  ],
  [
    'with extra fields and comments',
    files =>
      appendComment(
        zipSync(files, { extra: { 0x5455: new Uint8Array(5) }, comment: 'Entry' }),
        'Archive'
      ),
  ],
  ['as ZIP64', files => convertToZip64(zipSync(files))],
])('imports a backup that was unpacked and zipped again %s', async (_description, zipFiles) => {
  const { phone, archive, newPhone } = await createBackup();

  await newPhone.importBackup(zipFiles(unzipSync(archive)));

  expect(await newPhone.listStoredRecords()).toEqual(await phone.listStoredRecords());
  expect(await newPhone.services.photoStorage.listPhotoNames()).toEqual(['ada.portrait.jpg']);
});

test('ignores a photo whose path leaves its directory', async () => {
  const file = createReadableFile(buildArchive({ 'photos/../ada.1.jpg': 'content' }));

  expect((await verifyBackup(file, jest.fn())).photoEntries.size).toBe(0);
});

describe('a refused file', () => {
  test.each<[string, string, (archive: Uint8Array) => Uint8Array | Promise<Uint8Array>]>([
    ['an empty file', 'unknownFormat', () => new Uint8Array()],
    ['another ZIP archive', 'unknownFormat', () => zipSync({ 'notes.txt': strToU8('Milk') })],
    ['a truncated archive', 'corrupt', archive => archive.slice(0, -1)],
    ['an invalid record', 'corrupt', () => buildArchive({ 'records/0.json': [{ id: 'ada' }] })],
    [
      'a backup without its first record entry',
      'corrupt',
      () => buildArchive({ 'records/50.json': [] }),
    ],
    [
      'a backup without its last record entry',
      'corrupt',
      archive => zipSync(unzipSync(archive, { filter: ({ name }) => name !== 'records/0.json' })),
    ],
    [
      'two backups',
      'multipleBackups',
      archive => zipSync({ old: unzipSync(archive), new: unzipSync(archive) }),
    ],
    [
      'an encrypted archive',
      'unsupportedArchive',
      archive => archive.with(Buffer.from(archive).indexOf('PK\x01\x02') + 8, 1),
    ],
    [
      'a later format',
      'newerFormat',
      () => buildArchive({ [MANIFEST_PATH]: { formatVersion: 2 } }),
    ],
  ])('is %s, reported as %s, and changes nothing', async (_description, reason, buildFile) => {
    const { archive, newPhone } = await createBackup();

    await expect(newPhone.importBackup(await buildFile(archive))).rejects.toMatchObject({ reason });
    expect(await newPhone.listStoredRecords()).toEqual([]);
  });

  test('is not read when it is oversized', async () => {
    const file = { size: MAX_BACKUP_SIZE + 1, readBytes: jest.fn() };

    await expect(verifyBackup(file, jest.fn())).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('is any archive in which one changed byte alters the content', async () => {
    const { archive } = await createBackup();
    const readContent = async (bytes: Uint8Array) => {
      const { file, recordEntries, photoEntries } = await verifyBackup(
        createReadableFile(bytes),
        () => undefined
      );
      const entries = [...recordEntries, ...photoEntries.values()];
      const contents = await Promise.all(entries.map(entry => readZipEntry(file, entry)));
      return [entries.map(entry => entry.path), contents].join();
    };
    const results = new Set<string>();

    for (const [index, byte] of archive.entries()) {
      results.add(await readContent(archive.with(index, byte ^ 1)).catch(error => error.reason));
    }

    expect(results).toEqual(
      new Set([await readContent(archive), 'unknownFormat', 'corrupt', 'unsupportedArchive'])
    );
  });
});
