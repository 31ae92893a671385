import { AppState, NativeModules, Platform, type AppStateStatus } from 'react-native';

// A library binds its native module when it loads, so install a stub before the library's first use.

export function installExpoModule<TModule extends object>(name: string, nativeModule: TModule) {
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}

export function installTurboModule<TModule extends object>(name: string, nativeModule: TModule) {
  Object.defineProperty(NativeModules, name, { configurable: true, value: nativeModule });
  return nativeModule;
}

export function createNativeError(code: string) {
  return Object.assign(new Error(`Simulated native failure: code=${code}`), { code });
}

/** Declares tests in one of the two Jest projects. */
export function describePlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
}

/** Calls the latest listener of `AppState`, which React Native's Jest preset replaces. */
export function emitAppState(state: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(state);
}
