import * as fc from 'fast-check';

import { createDoseScale } from '@/domain/oit/doseScale';

test.each([
  { dosesMg: [12, 120], ticks: [0, 40, 80, 120] },
  { dosesMg: [0.1, 0.3], ticks: [0, 0.1, 0.2, 0.3] },
  { dosesMg: [0, 300], ticks: [0, 100, 200, 300] },
  { dosesMg: [4000], ticks: [0, 1000, 2000, 3000, 4000] },
  { dosesMg: [0.1, 4000], ticks: [0, 0.1, 1, 10, 100, 1000, 10000] },
  { dosesMg: [0], ticks: [0, 1, 2, 3, 4] },
])('the ticks for $dosesMg are $ticks', ({ dosesMg, ticks }) => {
  expect(createDoseScale(dosesMg).ticks).toEqual(ticks);
});

test('a logarithmic scale puts each tick on its grid line', () => {
  const { ticks, getHeight } = createDoseScale([0.1, 4000]);

  expect(ticks.map(getHeight)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('every dose is above the baseline and within the top grid line', async () => {
  const doseArbitrary = fc.integer({ min: 1, max: 50_000_000 }).map(microgram => microgram / 1000);
  const property = fc.property(fc.array(doseArbitrary, { minLength: 1 }), dosesMg => {
    const { ticks, getHeight } = createDoseScale(dosesMg);
    const heights = dosesMg.map(getHeight);
    expect(Math.min(...heights)).toBeGreaterThan(0);
    expect(Math.max(...heights)).toBeLessThanOrEqual(ticks.length - 1);
  });

  await fc.assert(property, { seed: 1 });
});
