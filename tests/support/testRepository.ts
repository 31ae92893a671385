import { openDatabase } from '@/database/database';
import { createRecordRepository } from '@/database/recordRepository';
import { selectStoredRecord, upsertStoredRecord } from '@/database/recordRows';
import type { RecordChange } from '@/domain/records/recordChanges';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { openSqlJsConnection } from './sqlJsConnection';
import { createCoreFakes } from '../../dev/fakes/core';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';

/** Creates a repository that holds `changes`, without React or a device package. */
export async function createTestRepository(changes: RecordChange[] = []) {
  const device = createFakeDevice();
  const services = createCoreFakes(device, openSqlJsConnection);
  const database = await openDatabase(await services.openSqlConnection());
  const repository = createRecordRepository(database, services);
  await repository.writeRecords(changes);

  return {
    device,
    services,
    database,
    repository,
    readStoredRecord: async (id: string) =>
      (await database.runExclusive(connection => selectStoredRecord(connection, id)))!,
    writeStoredRecord: (record: StoredRecord) =>
      database.runTransaction(connection => upsertStoredRecord(connection, record)),
  };
}
