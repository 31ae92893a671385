import type { Services } from '@/services';
import { createStoreContext } from '@/store/storeContext';

import type { SampleData } from './fixtures/sampleData';

/** Writes `samples` as if the family had completed the first run. The app must not be mounted. */
export async function seedStorage(services: Services, samples: SampleData[]): Promise<void> {
  const { recordRepository, settingsRepository } = await createStoreContext(services);
  await settingsRepository.writeSettings({ hasAcceptedDisclaimer: true });
  await recordRepository.writeRecords(samples.flatMap(sample => sample.changes));
  for (const [photoName, uri] of samples.flatMap(sample => Object.entries(sample.photos ?? {}))) {
    await services.photoStorage.importPhoto(uri, photoName);
  }
}

/** Returns the device to a fresh install. The app must not be mounted. */
export async function clearStorage(services: Services): Promise<void> {
  const connection = await services.openSqlConnection();
  const tables = await connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    []
  );
  await connection.executeScript('BEGIN');
  await connection.executeScript(
    `${tables.map(table => `DELETE FROM ${table.name};`).join('')} COMMIT`
  );
  for (const photoName of await services.photoStorage.listPhotoNames()) {
    await services.photoStorage.deletePhoto(photoName);
  }
}
