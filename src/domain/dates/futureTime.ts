/** Two phones' clocks can differ by this much without either being wrong. */
const CLOCK_TOLERANCE_MS = 10 * 60 * 1000;

/** Returns the latest instant that counts as `now`, for use as a query's `maxSortKey`. */
export function getMaxPlausibleTime(now: Date): string {
  return new Date(now.getTime() + CLOCK_TOLERANCE_MS).toISOString();
}

/**
 * True when `instant` is too far after `now` to count as now. Such a record is shown with a
 * `WrongTimeChip`, and never hides a button, banner or prompt.
 */
export function isImplausibleTime(instant: string, now: Date): boolean {
  return Date.parse(instant) - now.getTime() > CLOCK_TOLERANCE_MS;
}
