import { buildOrderSwap, getNextOrder, sortByOrder } from '@/domain/records/recordOrder';

function createRecords(ordersById: Record<string, number>) {
  return Object.entries(ordersById).map(([id, order]) => ({
    id,
    order,
    recordType: 'ladderStep' as const,
  }));
}

test('sorts equal orders by id', () => {
  const records = sortByOrder(createRecords({ c: 1, b: 1, d: 0 }));

  expect(records.map(record => record.id)).toEqual(['d', 'b', 'c']);
});

test('the next order follows the highest one', () => {
  expect(getNextOrder(createRecords({ a: 0, b: 5 }))).toBe(6);
});

test('a swap updates only the two records', () => {
  expect(buildOrderSwap(createRecords({ a: 0, b: 2, c: 5, d: 9 }), 1)).toMatchObject([
    { id: 'c', fields: { order: 2 } },
    { id: 'b', fields: { order: 5 } },
  ]);
});

test('a swap of records with equal orders renumbers the list', () => {
  expect(buildOrderSwap(createRecords({ a: 0, b: 0, c: 1 }), 0)).toMatchObject([
    { id: 'a', fields: { order: 1 } },
    { id: 'c', fields: { order: 2 } },
  ]);
});
