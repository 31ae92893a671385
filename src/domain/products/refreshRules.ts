import { millisecondsInWeek } from 'date-fns/constants';

import type { ScannedCode } from '@/domain/scanner/barcode';
import type { Product } from '@/schemas/product';
import type { Settings } from '@/schemas/settings';

/** Uses 10 of the server's 15 reads a minute, so that new and pending scans have priority. */
export const REFRESH_INTERVAL_MS = 6000;

type RefreshTimes = Settings['productRefreshTimes'];

/** Returns the code to look up, or null when the database's entry is not this product. */
export function getRefreshCode({ productKey, barcode, isUpcE }: Product): ScannedCode | null {
  return barcode === productKey ? { barcode, isUpcE } : null;
}

/** The difference is absolute, so a clock that was set back does not suspend lookups. */
export function isRefreshDue(product: Product, refreshTimes: RefreshTimes, now: Date): boolean {
  const elapsedMs = now.getTime() - Date.parse(refreshTimes[product.id] ?? product.createdAt);
  return getRefreshCode(product) !== null && Math.abs(elapsedMs) >= millisecondsInWeek;
}

/** Returns times by which each of `products` is due, also after a restart. */
export function createExpiredRefreshTimes(products: Product[]): RefreshTimes {
  return Object.fromEntries(products.map(({ id }) => [id, new Date(0).toISOString()]));
}
