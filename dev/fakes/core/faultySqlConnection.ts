import type { SqlConnection } from '@/services/core';

import type { FakeDevice, FakeDeviceState } from '../fakeDevice';

/** Wraps a real `connection` so that it fails or stalls according to the device's `storageMode`. */
export function addStorageFaults(connection: SqlConnection, device: FakeDevice): SqlConnection {
  function throwInMode(storageMode: FakeDeviceState['storageMode']): void {
    if (device.getState().storageMode === storageMode) {
      throw new Error(`Simulated SQLite failure: storageMode=${storageMode}`);
    }
  }

  return {
    ...connection,
    runStatement: async (sql, parameters) => {
      throwInMode('failingWrites');
      await connection.runStatement(sql, parameters);
    },
    selectRows: async (sql, parameters) => {
      if (device.getState().storageMode === 'stalled') {
        await new Promise(resolve => device.subscribe('storageMode', resolve));
      }
      throwInMode('failingReads');
      return connection.selectRows(sql, parameters);
    },
  };
}
