import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8 } from 'fflate';

import { openDatabase } from '@/database/database';
import { selectRecordPage } from '@/database/recordQueries';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { RECORD_TYPES } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { createSyncDevice, type SyncDevice } from '../../support/syncDevice';

function readFixture(name: string) {
  return readFileSync(join(__dirname, '../../fixtures/format1', name));
}

/** Sync writes a new version of each child, which names the child's allergies. */
function omitVersion(record: StoredRecord) {
  const versionFields = ['updatedAt', 'changeTag', 'ancestorTags'];
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !versionFields.includes(name))
  );
}

const CLOUD_FILES = Object.entries<string>(JSON.parse(readFixture('cloudFiles.json').toString()));
const PHOTO_NAMES = CLOUD_FILES.map(([name]) => name).filter(name => name.endsWith('.jpg'));
const RECORDS_BY_ID = Object.fromEntries(
  CLOUD_FILES.filter(([name]) => name.endsWith('.json'))
    .map(([, text]): StoredRecord => JSON.parse(text))
    .filter(record => !record.deleted)
    .map(record => [record.id, record.recordType === 'child' ? omitVersion(record) : record])
);

async function readVisibleRecords(connection: SqlConnection) {
  const pages = await Promise.all(
    RECORD_TYPES.map(recordType => selectRecordPage(connection, { recordType }))
  );
  return Object.fromEntries(pages.flatMap(page => page.records).map(record => [record.id, record]));
}

async function expectWholeFamily({ database, services }: SyncDevice) {
  expect(await database.runExclusive(readVisibleRecords)).toMatchObject(RECORDS_BY_ID);
  expect(new Set(await services.photoStorage.listPhotoNames())).toEqual(new Set(PHOTO_NAMES));
}

async function openDatabaseDump() {
  const connection = await openSqlJsConnection();
  await connection.executeScript(readFixture('database.sql').toString());
  return openDatabase(connection);
}

test('the database opens with every record readable', async () => {
  const database = await openDatabaseDump();

  expect(await database.runExclusive(readVisibleRecords)).toMatchObject(RECORDS_BY_ID);
});

test('the database migrates to the schema of a fresh install', async () => {
  const selectSchema = (connection: SqlConnection) =>
    connection.selectRows('SELECT sql FROM sqlite_schema ORDER BY name', []);
  const freshDatabase = await openDatabase(await openSqlJsConnection());

  const database = await openDatabaseDump();

  expect(await database.runExclusive(selectSchema)).toEqual(
    await freshDatabase.runExclusive(selectSchema)
  );
});

test('the cloud files restore every record and photo', async () => {
  const phone = await createSyncDevice();
  CLOUD_FILES.forEach(([name, text]) => phone.cloud.account.writeFile(name, strToU8(text)));

  await phone.runSync();

  await expectWholeFamily(phone);
});

test('the database repairs an empty cloud photo that it had already indexed', async () => {
  const { runSync, services, cloud } = await createSyncDevice();
  const database = await openDatabaseDump();
  const photoName = PHOTO_NAMES[0]!;
  const bytes = strToU8(photoName);
  CLOUD_FILES.forEach(([name, text]) => cloud.account.writeFile(name, strToU8(text)));
  const findPhotoFile = () =>
    [...cloud.account.files.values()].find(({ name }) => name === photoName)!;
  // Keeps the revision that the database holds.
  Object.assign(findPhotoFile(), { bytes: new Uint8Array(), size: 0 });
  await services.photoStorage.writeBytes(photoName, bytes);

  await runSync({ database });

  expect(findPhotoFile().bytes).toEqual(bytes);
});

test('the backup archive restores every record and photo', async () => {
  const phone = await createSyncDevice();

  await phone.importBackup(readFixture('backup.zip'));

  await expectWholeFamily(phone);
});
