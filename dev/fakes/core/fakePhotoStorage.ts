import { strFromU8, strToU8 } from 'fflate';

import type { PhotoStorage, SqlConnection } from '@/services/core';

/**
 * Keeps each photo as its `data:` URI in a database of its own, so that it survives a reload.
 * A photo's bytes are the Latin-1 text of that URI.
 */
export function createFakePhotoStorage(pendingConnection: Promise<SqlConnection>): PhotoStorage {
  const readyConnection = pendingConnection.then(async connection => {
    await connection.executeScript('CREATE TABLE IF NOT EXISTS photos (name PRIMARY KEY, uri)');
    return connection;
  });

  async function runQuery(sql: string, parameters: string[]): Promise<string[]> {
    const connection = await readyConnection;
    const rows = await connection.selectRows<Record<string, string>>(sql, parameters);
    return rows.flatMap(row => Object.values(row));
  }

  async function importPhoto(sourceUri: string, photoName: string): Promise<void> {
    await runQuery('REPLACE INTO photos VALUES (?, ?)', [photoName, sourceUri]);
  }

  async function getPhotoUri(photoName: string): Promise<string | null> {
    const [uri] = await runQuery('SELECT uri FROM photos WHERE name = ?', [photoName]);
    return uri ?? null;
  }

  return {
    importPhoto,
    getPhotoUri,
    readDataUri: getPhotoUri,
    readBytes: async photoName => {
      const uri = await getPhotoUri(photoName);
      if (uri === null) {
        throw new Error(`No file has photoName=${photoName}`);
      }
      return strToU8(uri, true);
    },
    writeBytes: (photoName, bytes) => importPhoto(strFromU8(bytes, true), photoName),
    listPhotoNames: () => runQuery('SELECT name FROM photos', []),
    deletePhoto: async photoName => {
      await runQuery('DELETE FROM photos WHERE name = ?', [photoName]);
    },
  };
}
