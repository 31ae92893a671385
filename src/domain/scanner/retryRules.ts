import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Scan } from '@/schemas/scan';
import type { Settings } from '@/schemas/settings';

/** The server allows 15 reads a minute. */
export const LOOKUP_INTERVAL_MS = 4000;

const INITIAL_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 15 * millisecondsInMinute;
const RECENT_DAY_COUNT = 30;

type RetryTimes = Settings['scanRetryTimes'];

/** Returns the delay before the next pass over the scans that are still pending. */
export function getBackoffMs(passIndex: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** passIndex, MAX_BACKOFF_MS);
}

/** Returns the earliest `scannedAt` of a recent scan. Older unresolved scans retry only on request. */
export function getRecentScanCutoff(now: Date): string {
  return startOfDay(subDays(now, RECENT_DAY_COUNT)).toISOString();
}

/** The difference is absolute, so a clock that was set back does not suspend retries. */
function isWithinOneDay(instant: string | undefined, now: Date): boolean {
  return instant !== undefined && Math.abs(now.getTime() - Date.parse(instant)) < millisecondsInDay;
}

export function isDailyRetryDue(
  scan: Pick<Scan, 'id' | 'updatedAt'>,
  retryTimes: RetryTimes,
  now: Date
): boolean {
  return !isWithinOneDay(scan.updatedAt, now) && !isWithinOneDay(retryTimes[scan.id], now);
}

/** Adds `scanIds` at `now`, and drops the entries that no longer defer a retry. */
export function addRetryTimes(retryTimes: RetryTimes, scanIds: string[], now: Date): RetryTimes {
  return Object.fromEntries([
    ...Object.entries(retryTimes).filter(([, instant]) => isWithinOneDay(instant, now)),
    ...scanIds.map(scanId => [scanId, now.toISOString()] as const),
  ]);
}
