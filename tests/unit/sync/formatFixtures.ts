import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8 } from 'fflate';

import { openDatabase } from '@/database/database';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { createFakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import { openSqlJsConnection } from '../../support/sqlJsConnection';

/** Reads `tests/fixtures/<directoryName>`. */
export function readFormatFixture(directoryName: string) {
  const readFile = (name: string) =>
    readFileSync(join(__dirname, '../../fixtures', directoryName, name));
  const cloudFiles = Object.entries<string>(JSON.parse(readFile('cloudFiles.json').toString()));

  async function loadDump() {
    const connection = await openSqlJsConnection();
    await connection.executeScript(readFile('database.sql').toString());
    return connection;
  }

  return {
    /** The frozen JSON of each record and tombstone, which no code of the app has parsed. */
    records: cloudFiles
      .filter(([name]) => name.endsWith('.json'))
      .map(([, text]): StoredRecord => JSON.parse(text)),
    photoNames: cloudFiles.map(([name]) => name).filter(name => name.endsWith('.jpg')),
    archive: readFile('backup.zip'),
    loadDump,
    openDump: async () => openDatabase(await loadDump()),
    createCloudAccount: () => {
      const account = createFakeCloudAccount();
      cloudFiles.forEach(([name, text]) => account.writeFile(name, strToU8(text)));
      return account;
    },
  };
}
