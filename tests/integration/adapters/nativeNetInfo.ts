import { DeviceEventEmitter } from 'react-native';

import { installTurboModule } from './nativeModules';

export const WIFI_STATE = { type: 'wifi', isConnected: true };

export function installNetInfo() {
  installTurboModule('RNCNetInfo', {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => WIFI_STATE,
  });
}

export function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
