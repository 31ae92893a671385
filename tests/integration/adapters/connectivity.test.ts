import { DeviceEventEmitter } from 'react-native';

import { createConnectivity } from '@/adapters/core/connectivity';

import { installTurboModule } from './nativeModules';

const WIFI_STATE = { type: 'wifi', isConnected: true };
const CELLULAR_STATE = { type: 'cellular', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

const fetchSpy = jest.fn(() => new Promise(() => undefined));
globalThis.fetch = fetchSpy;

installTurboModule('RNCNetInfo', {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => WIFI_STATE,
});

function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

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
