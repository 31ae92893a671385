import type { RecordOf } from '@/schemas/records';

import { buildUpdate, type UpdateChange } from './recordChanges';

type OrderedRecord = Pick<RecordOf<'contact' | 'ladderStep'>, 'id' | 'recordType' | 'order'>;

/** Two devices can assign the same `order`. The id resolves the tie identically on both. */
export function sortByOrder<TRecord extends OrderedRecord>(records: TRecord[]): TRecord[] {
  return [...records].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1)
  );
}

export function getNextOrder(records: OrderedRecord[]): number {
  return Math.max(-1, ...records.map(record => record.order)) + 1;
}

/**
 * Swaps the sorted records at `index` and `index + 1`. Only those two are updated, unless equal
 * orders require a renumbering.
 */
export function buildOrderSwap(records: OrderedRecord[], index: number): UpdateChange[] {
  const orders = records.map(record => record.order);
  const hasEqualOrders = new Set(orders).size < orders.length;
  const swappedRecords = [...records];
  swappedRecords.splice(index, 2, ...records.slice(index, index + 2).reverse());

  return swappedRecords.flatMap((record, recordIndex) => {
    const order = hasEqualOrders ? recordIndex : orders[recordIndex];
    return order === record.order ? [] : buildUpdate(record, { order });
  });
}
