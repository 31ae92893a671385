import type { DeviceInfo, Unsubscribe } from '@/services/core';

import packageJson from '../../package.json';

export interface FakeDeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  arePermissionsDenied: boolean;
  /** `stalled` suspends reads until the mode changes. */
  storageMode: 'normal' | 'failingReads' | 'failingWrites' | 'stalled';
  /** Added to the system time by the fake clock. */
  clockOffsetMs: number;
}

/** The simulated conditions that all fakes share. The preview controls and tests change them. */
export interface FakeDevice {
  info: DeviceInfo;
  getState(): FakeDeviceState;
  setState(changes: Partial<FakeDeviceState>): void;
  subscribe<TName extends keyof FakeDeviceState>(
    name: TName,
    listener: (value: FakeDeviceState[TName]) => void
  ): Unsubscribe;
  getNow(): Date;
  /** Sets the fake clock to `instant`, from which it keeps running. */
  setNow(instant: Date | string): void;
}

export function createFakeDevice(info: Partial<DeviceInfo> = {}): FakeDevice {
  const listeners = new Set<(previousState: FakeDeviceState) => void>();
  let state: FakeDeviceState = {
    isOnline: true,
    isInForeground: true,
    arePermissionsDenied: false,
    storageMode: 'normal',
    clockOffsetMs: 0,
  };

  function setState(changes: Partial<FakeDeviceState>): void {
    const previousState = state;
    state = { ...state, ...changes };
    listeners.forEach(listener => listener(previousState));
  }

  return {
    info: {
      appVersion: packageJson.version,
      languageTag: 'en-GB',
      regionCode: 'GB',
      uses24HourClock: true,
      ...info,
    },
    getState: () => state,
    setState,
    subscribe: (name, listener) => {
      const handleChange = (previousState: FakeDeviceState): void => {
        if (state[name] !== previousState[name]) {
          listener(state[name]);
        }
      };
      listeners.add(handleChange);
      return () => void listeners.delete(handleChange);
    },
    getNow: () => new Date(Date.now() + state.clockOffsetMs),
    setNow: instant => setState({ clockOffsetMs: new Date(instant).getTime() - Date.now() }),
  };
}
