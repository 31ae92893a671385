import { settingsSchema } from '@/schemas/settings';
import type { SqlConnection } from '@/services/core';

/** Reads one setting without migrations or the store, so that it works after a start-up failure. */
export async function selectEmergencyNumber(connection: SqlConnection): Promise<string | null> {
  const [row] = await connection.selectRows<{ value: string }>(
    'SELECT value FROM settings WHERE name = ?',
    ['emergencyNumber']
  );
  return row ? settingsSchema.shape.emergencyNumber.parse(JSON.parse(row.value)) : null;
}
