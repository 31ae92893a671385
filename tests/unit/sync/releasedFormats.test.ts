import { strFromU8, strToU8 } from 'fflate';

import { openDatabase, type Database } from '@/database/database';
import { listChildProfiles } from '@/database/queries/childProfiles';
import { selectDisputedRecords } from '@/database/queries/disputedRecords';
import { selectRecordPage, selectUnreferencedPhotoNames } from '@/database/recordQueries';
import { createRecordRepository } from '@/database/recordRepository';
import { selectStoredRecordsAfter } from '@/database/recordRows';
import { createSettingsRepository } from '@/database/settingsRepository';
import { selectDeletedItems } from '@/database/writes/recentlyDeleted';
import { restoreDeletedItem } from '@/database/writes/restoreRecords';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { RECORD_TYPES } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { readFormatFixture } from './formatFixtures';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { createSyncDevice } from '../../support/syncDevice';

const FORMAT_1 = {
  ...readFormatFixture('format1'),
  name: 'format 1',
  expectedRecordCount: 126,
  expectedTombstoneIds: ['theo-soy'],
  expectedAllergies: {
    Ada: ['Kiwi mild', 'egg severe', 'milk anaphylaxisRisk'],
    Theo: ['peanut anaphylaxisRisk', 'sesame moderate'],
  },
};

const FORMAT_2 = {
  ...readFormatFixture('format2'),
  name: 'format 2',
  expectedRecordCount: 28,
  expectedTombstoneIds: ['aunt', 'old-label', 'rash', 'sesame', 'theo'],
  expectedAllergies: { Ada: ['egg mild', 'milk anaphylaxisRisk'], Théo: ['sesame moderate'] },
};

/** Oldest first. */
const FORMATS = [FORMAT_1, FORMAT_2];

type Format = (typeof FORMATS)[number];

async function openFromDump({ openDump }: Format) {
  const { services } = await createSyncDevice();
  return { services, database: await openDump() };
}

async function restoreFromCloud({ createCloudAccount }: Format) {
  const phone = await createSyncDevice(createCloudAccount());
  await phone.runSync();
  return phone;
}

async function restoreFromBackup({ archive }: Format) {
  const phone = await createSyncDevice();
  await phone.importBackup(archive);
  return phone;
}

const RESTORED_SOURCES = [
  { name: 'cloud directory', openSource: restoreFromCloud },
  { name: 'backup archive', openSource: restoreFromBackup },
];

const SOURCES = [{ name: 'database', openSource: openFromDump }, ...RESTORED_SOURCES];

function indexById<TRecord extends { id: string }>(records: TRecord[]) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/** Queries omit `versions`, and sync can write a version of a child that names the allergies. */
function toExpectedRecord({ versions: _versions, ...record }: StoredRecord) {
  const { updatedAt: _updatedAt, changeTag: _changeTag, ancestorTags: _tags, ...content } = record;
  return record.recordType === 'child' ? content : record;
}

async function selectVisibleRecords(connection: SqlConnection) {
  const pages = await Promise.all(
    RECORD_TYPES.map(recordType => selectRecordPage(connection, { recordType }))
  );
  return pages.flatMap(page => page.records);
}

function listStoredRecords(database: Database) {
  return database.runExclusive(connection => selectStoredRecordsAfter(connection, null, -1));
}

async function openEmptyDatabase() {
  return openDatabase(await openSqlJsConnection());
}

describe.each(FORMATS)('$name', format => {
  describe.each(SOURCES)('$name', ({ openSource }) => {
    test('yields every field of every record', async () => {
      const { database } = await openSource(format);
      const expectedRecords = format.records
        .filter(record => !record.deleted && !record.mergedIntoId)
        .map(toExpectedRecord);

      const records = await database.runExclusive(selectVisibleRecords);

      expect(records).toHaveLength(format.expectedRecordCount);
      expect(indexById(records)).toMatchObject(indexById(expectedRecords));
    });

    test('yields each child’s current allergies', async () => {
      const { database, services } = await openSource(format);

      const profiles = await listChildProfiles(createRecordRepository(database, services));

      const entries = profiles.map(({ child, allergies }) => [
        child.name,
        allergies.map(item => `${item.customName ?? item.allergenKey} ${item.severity}`).sort(),
      ]);
      expect(Object.fromEntries(entries)).toEqual(format.expectedAllergies);
    });

    test('yields every tombstone', async () => {
      const { database } = await openSource(format);

      const tombstones = (await listStoredRecords(database)).filter(record => record.deleted);

      expect(tombstones.map(record => record.id).sort()).toEqual(format.expectedTombstoneIds);
    });
  });

  test.each(RESTORED_SOURCES)('$name yields every photo', async ({ openSource }) => {
    const { photoStorage } = (await openSource(format)).services;

    const photos = await Promise.all(format.photoNames.map(name => photoStorage.readBytes(name)));

    expect(photos.map(bytes => strFromU8(bytes))).toEqual(format.photoNames);
  });

  test('database migrates to the schema of a fresh install', async () => {
    const selectSchema = (connection: SqlConnection) =>
      connection.selectRows('SELECT sql FROM sqlite_schema ORDER BY name', []);
    const expectedSchema = await (await openEmptyDatabase()).runExclusive(selectSchema);

    const database = await format.openDump();

    expect(await database.runExclusive(selectSchema)).toEqual(expectedSchema);
  });
});

test('a format 1 database repairs an empty cloud photo that it had already indexed', async () => {
  const account = FORMAT_1.createCloudAccount();
  const { runSync, services } = await createSyncDevice(account);
  const photoName = FORMAT_1.photoNames[0]!;
  const bytes = strToU8(photoName);
  const findPhotoFile = () => [...account.files.values()].find(({ name }) => name === photoName)!;
  // Keeps the revision that the database holds.
  Object.assign(findPhotoFile(), { bytes: new Uint8Array(), size: 0 });
  await services.photoStorage.writeBytes(photoName, bytes);

  await runSync({ database: await FORMAT_1.openDump() });

  expect(findPhotoFile().bytes).toEqual(bytes);
});

describe.each(SOURCES)('a format 2 $name', ({ openSource }) => {
  test('keeps its version data unchanged', async () => {
    const { database } = await openSource(FORMAT_2);

    expect(indexById(await listStoredRecords(database))).toEqual(indexById(FORMAT_2.records));
  });

  test('offers both values of each unresolved conflict', async () => {
    const { database } = await openSource(FORMAT_2);

    const disputes = await database.runExclusive(selectDisputedRecords);

    const conflicts = disputes.flatMap(dispute => dispute.conflicts);
    expect(conflicts.map(({ options }) => options.map(option => option.fields))).toMatchObject([
      [{ severity: 'moderate' }, { severity: 'anaphylaxisRisk' }],
      [
        { doseMg: 160, measuredAmount: 'Two sachets' },
        { doseMg: 40, measuredAmount: 'Half a sachet' },
      ],
    ]);
  });

  test('resolves the ids of a merged child and a restored child', async () => {
    const { database, services } = await openSource(FORMAT_2);

    expect(await listChildProfiles(createRecordRepository(database, services))).toMatchObject([
      { child: { id: 'ada' }, previousIds: ['ada2'], isAllergyListIncomplete: false },
      { child: { id: 'theo-r1' }, previousIds: ['theo'], isAllergyListIncomplete: false },
    ]);
  });
});

describe('a format 2 database', () => {
  test('lists its recently deleted records', async () => {
    const database = await FORMAT_2.openDump();

    expect(await database.runExclusive(selectDeletedItems)).toMatchObject([
      { record: { name: 'Jo' }, expiresAt: '2027-02-03T09:00:49.000Z' },
      { record: { food: 'Strawberry' }, expiresAt: '2027-02-03T09:00:46.000Z' },
    ]);
  });

  test('retains the photo of a recently deleted record', async () => {
    const database = await FORMAT_2.openDump();

    const unreferencedNames = await database.runExclusive(connection =>
      selectUnreferencedPhotoNames(connection, ['rash.cheek.jpg', 'rash.other.jpg'])
    );

    expect(unreferencedNames).toEqual(['rash.other.jpg']);
  });

  test('restores a recently deleted record with its photo', async () => {
    const { database, services } = await openFromDump(FORMAT_2);
    await services.photoStorage.writeBytes('rash.cheek.jpg', strToU8('cheek'));

    await database.runTransaction(connection =>
      restoreDeletedItem({ ...services, connection }, 'rash')
    );

    expect(indexById(await database.runExclusive(selectVisibleRecords))).toMatchObject({
      'rash-r1': { food: 'Strawberry', photoNames: ['rash-r1.cheek.jpg'] },
    });
    expect(strFromU8(await services.photoStorage.readBytes('rash-r1.cheek.jpg'))).toBe('cheek');
  });

  test('yields every setting', async () => {
    const settings = await createSettingsRepository(await FORMAT_2.openDump()).readSettings();

    expect(settings).toMatchObject({
      hasAcceptedDisclaimer: true,
      activeChildId: 'ada',
      appearance: 'dark',
      chefCardLanguage: 'it',
      emergencyNumber: '112',
      caregiverName: 'Dad',
      dismissedSetupChildIds: ['ada'],
      inexactReminderTimes: { 'oit-07:30': '2026-12-01T09:00:00.000Z' },
      swapSiblingIds: { ada: ['theo'] },
      scanRetryTimes: { 'oat-bar-scan': '2026-12-02T09:00:00.000Z' },
      productRefreshTimes: { 'oat-bar': '2026-12-03T09:00:00.000Z' },
      reactionDrafts: { hives: { childId: 'ada', fields: { notes: 'And on her neck' } } },
    });
  });

  test('uploads its queued changes and nothing else', async () => {
    const { runSync, cloud } = await createSyncDevice();
    const uploadedNames: string[] = [];
    async function uploadFile(name: string) {
      uploadedNames.push(name);
      return { id: name, name, revision: 'uploaded', size: null };
    }

    await runSync({
      database: await FORMAT_2.openDump(),
      cloudStore: {
        ...cloud.store,
        listFiles: async () => ({ isComplete: false, files: [], removedFileIds: [], cursor: '' }),
        createFile: uploadFile,
        updateFile: async ({ id, name }) => ({ ...(await uploadFile(name)), id }),
      },
    });

    expect(uploadedNames.sort()).toEqual([
      'contact.ada.aunt.json',
      'contact.ada.dad.json',
      'medicine.ada.pen.json',
    ]);
  });
});

describe('the newest format', () => {
  const { records, loadDump } = FORMATS.at(-1)!;

  test('has a live record of every type', () => {
    const liveRecords = records.filter(record => !record.deleted);

    expect(new Set(liveRecords.map(record => record.recordType))).toEqual(new Set(RECORD_TYPES));
  });

  test('has every migration applied', async () => {
    const selectVersion = (connection: SqlConnection) =>
      connection.selectRows('PRAGMA user_version', []);
    const expectedVersion = await (await openEmptyDatabase()).runExclusive(selectVersion);

    expect(await selectVersion(await loadDump())).toEqual(expectedVersion);
  });
});
