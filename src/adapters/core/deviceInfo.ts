import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo } from '@/services/core';

import { version } from '../../../package.json';

export function getDeviceInfo(): DeviceInfo {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    appVersion: version,
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
