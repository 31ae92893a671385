import { batchRecordReads } from '@/database/batchRecordReads';
import { openDatabase, type Database } from '@/database/database';
import { createRecordRepository, type RecordRepository } from '@/database/recordRepository';
import { createSettingsRepository, type SettingsRepository } from '@/database/settingsRepository';
import type { Services } from '@/services';

/** The `extra` argument of thunks, queries and listeners. */
export interface StoreContext {
  services: Services;
  database: Database;
  recordRepository: RecordRepository;
  settingsRepository: SettingsRepository;
}

export async function createStoreContext(services: Services): Promise<StoreContext> {
  const database = await openDatabase(await services.openSqlConnection());
  return {
    services,
    database,
    recordRepository: batchRecordReads(createRecordRepository(database, services), database),
    settingsRepository: createSettingsRepository(database),
  };
}
