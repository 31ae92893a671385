import type { ChildProfile } from '@/domain/children/childProfile';
import { checkScan } from '@/domain/scanner/checkScan';
import { readScan } from '@/domain/scanner/readScan';
import { hasNewFamilyWarning, matchesSavedResult } from '@/domain/scanner/scanSummary';

import { createListedScan, MILK_PROFILE } from './scanFactory';

const NEAR_MISS_SCAN = createListedScan(1, 'Rice, tomato, mozarela, salt.');

test('a possible warning is saved at a level that format 1 defines', () => {
  expect(NEAR_MISS_SCAN.savedResult).toMatchObject({
    verdict: 'mayContain',
    warnings: [{ level: 'mayContain', kind: 'maySay' }],
  });
});

test('a format 1 result without kinds matches the same warning today', () => {
  const { savedResult } = NEAR_MISS_SCAN;
  const warnings = savedResult.warnings.map(({ allergen, level }) => ({ allergen, level }));
  const result = checkScan(readScan(NEAR_MISS_SCAN), MILK_PROFILE);

  expect(matchesSavedResult(result, { ...savedResult, warnings })).toBe(true);
});

test.each([
  ['Rice, salt.', 'Rice, salt. May contain milk.', true],
  ['Rice, salt. May contain milk.', 'Rice, milk.', true],
  ['Rice, chocolate.', 'Rice, chocolate. May contain milk.', true],
  ['Rice, milk.', 'Rice, salt. May contain milk.', false],
  ['Rice, milk.', 'Rice, butter.', false],
])('a change from %j to %j is a new warning: %s', (previousText, text, expected) => {
  const profile = { ...MILK_PROFILE, child: { id: 'ada' } } as ChildProfile;
  const reading = readScan(createListedScan(2, text));

  expect(hasNewFamilyWarning(reading, readScan(createListedScan(1, previousText)), [profile])).toBe(
    expected
  );
});
