import { createConnectivity } from '@/adapters/core/connectivity';

import { emitNetworkState, installNetInfo, WIFI_STATE } from './nativeNetInfo';

const CELLULAR_STATE = { type: 'cellular', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

const fetchSpy = jest.fn(() => new Promise(() => undefined));
globalThis.fetch = fetchSpy;

installNetInfo();

async function createOnlineConnectivity() {
  const connectivity = createConnectivity();
  await connectivity.isOnline();
  return connectivity;
}

test.each([
  [CELLULAR_STATE, true],
  [OFFLINE_STATE, false],
  [{ type: 'unknown', isConnected: null }, true],
])('the state %j gives isOnline=%s', async (state, expected) => {
  const { isOnline } = await createOnlineConnectivity();

  emitNetworkState(state);

  expect(await isOnline()).toBe(expected);
});

test('reports only the changes between online and offline', async () => {
  const { subscribe } = await createOnlineConnectivity();
  const listener = jest.fn();
  subscribe(listener);

  [CELLULAR_STATE, OFFLINE_STATE, OFFLINE_STATE, WIFI_STATE].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('sends no reachability request', async () => {
  await createOnlineConnectivity();

  expect(fetchSpy).not.toHaveBeenCalled();
});
