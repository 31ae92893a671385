import { listRecurringFoods } from '@/database/queries/recurringFoods';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildFoodTrial, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { createTestRepository } from '../../../support/testRepository';

const TRIAL = { id: 'trial', childId: 'ada' };

test.each([
  [{ outcome: 'refused' }, 1],
  [{ outcome: 'unsure' }, 0],
  [{ outcome: 'reaction' }, 0],
  [{ outcome: 'reaction', schemaVersion: 99 }, 0],
])('an earlier entry with %j leaves %i due foods', async (fields, expectedCount) => {
  const { repository, readStoredRecord, writeStoredRecord } = await createTestRepository([
    buildChild('Ada'),
    buildFoodTrial(TRIAL, 'Salmon', { isRecurring: true, offerIntervalDays: 2 }),
    { ...buildTrialEntry(TRIAL, '2026-03-01'), id: 'earlier' },
    buildTrialEntry(TRIAL, '2026-03-05'),
  ]);
  await writeStoredRecord({ ...(await readStoredRecord('earlier')), ...fields });

  expect(await listRecurringFoods(repository, '2026-03-10')).toHaveLength(expectedCount);
});
