import { findRecentChange, toPackCheckedInstant } from '@/domain/products/productState';
import type { Product } from '@/schemas/product';

import { createListedScan, getJanuaryDate } from '../scanner/scanFactory';

const RECORDS = [
  createListedScan(6, 'Rice, milk.'),
  createListedScan(5, 'Rice, milk.'),
  createListedScan(1, 'Rice, salt.'),
];

test.each([
  ['the pack was never checked', null, 9, true],
  ['the pack was checked before it', '2027-01-04', 9, true],
  ['the pack was checked at an unknown time of its day', '2027-01-05', 9, true],
  ['the pack was checked after it', '2027-01-06', 9, false],
  ['it is over a month old', null, 40, false],
])(
  'decides whether a change on 5 January is recent when %s',
  (_description, checkedDate, day, expected) => {
    const now = getJanuaryDate(day);
    const product = {
      packCheckedAt: checkedDate && toPackCheckedInstant(checkedDate, now),
    } as Product;

    expect(findRecentChange({ product, records: RECORDS }, now) !== null).toBe(expected);
  }
);
