import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { selectRecordPage } from '@/database/recordQueries';
import type { RecordChange } from '@/domain/records/recordChanges';
import type { RecordType } from '@/schemas/records';
import type { DeviceInfo, SqlConnection } from '@/services/core';

import { openSqlJsConnection } from './sqlJsConnection';
import { createFakeServices, type FakeServices } from '../../dev/fakes';
import { createFakeDevice, type FakeDeviceState } from '../../dev/fakes/fakeDevice';
import { seedStorage } from '../../dev/storage';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 15_000;

let queryCount = 0;

async function openInstrumentedConnection(): Promise<SqlConnection> {
  const connection = await openSqlJsConnection();
  return {
    ...connection,
    selectRows: (sql, parameters) => {
      queryCount += 1;
      return connection.selectRows(sql, parameters);
    },
  };
}

export function createTestServices(deviceInfo: Partial<DeviceInfo> = {}) {
  return createFakeServices(createFakeDevice(deviceInfo), openInstrumentedConnection);
}

/** Waits until no SQL query runs between two polls. Precedes an assertion that nothing happened. */
export function waitForIdleDatabase() {
  let previousQueryCount = -1;
  return waitFor(() => {
    const newQueryCount = queryCount - previousQueryCount;
    previousQueryCount = queryCount;
    expect(newQueryCount).toBe(0);
  });
}

/** Renders the whole app on whatever `services` have stored, and waits for its first screen. */
export async function launchApp(services = createTestServices()) {
  services.systemUi.isSplashScreenVisible = true;
  await render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
  await waitFor(() => expect(services.systemUi.isSplashScreenVisible).toBe(false));
  return services;
}

/** Launches the app after its first run, with `changes` stored. */
export async function renderApp(changes: RecordChange[], services = createTestServices()) {
  await seedStorage(services, [{ changes }]);
  return launchApp(services);
}

export async function restartApp(services: FakeServices) {
  await screen.unmount();
  await launchApp(services);
}

export function setDeviceState(services: FakeServices, changes: Partial<FakeDeviceState>) {
  return act(async () => services.device.setState(changes));
}

/** Runs the timers due within `durationMs` and the promises that they start. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Retries `assertCondition` until it resolves. Under fake timers, `waitFor` can resolve an async
 * callback while its own `act` scope is open, which breaks every later test in the file.
 */
export async function waitForAsync(assertCondition: () => Promise<void>) {
  for (let elapsedMs = 0; elapsedMs < POLL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await act(assertCondition);
    } catch {
      await advanceTime(POLL_INTERVAL_MS);
    }
  }
  return assertCondition();
}

export async function readRecords<T extends RecordType>(services: FakeServices, recordType: T) {
  const page = await selectRecordPage(await services.openSqlConnection(), { recordType });
  return page.records;
}
