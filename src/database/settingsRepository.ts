import { settingsSchema, type Settings } from '@/schemas/settings';

import type { Database } from './database';

export interface SettingsRepository {
  readSettings(): Promise<Settings>;
  writeSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    readSettings: async () => {
      const rows = await database.runExclusive(connection =>
        connection.selectRows<{ name: string; value: string }>('SELECT * FROM settings', [])
      );
      const entries = rows.map(row => [row.name, JSON.parse(row.value) as unknown]);
      return settingsSchema.parse(Object.fromEntries(entries));
    },
    writeSettings: changes =>
      database.runTransaction(async connection => {
        for (const [name, value] of Object.entries(changes)) {
          await connection.runStatement('REPLACE INTO settings (name, value) VALUES (?, ?)', [
            name,
            JSON.stringify(value),
          ]);
        }
      }),
  };
}
