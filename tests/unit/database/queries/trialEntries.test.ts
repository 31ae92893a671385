import { selectSignificantEntries } from '@/database/queries/trialEntries';
import { hasUnreadableRows } from '@/database/recordQueries';
import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildFoodTrial, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { createTestRepository } from '../../../support/testRepository';

const SALMON = { id: 'salmon', childId: 'ada' };
const TAHINI = { id: 'tahini', childId: 'ada' };
const SIBLING_TRIAL = { id: 'prawns', childId: 'theo' };

async function createTrials(entries: RecordChange[]) {
  const context = await createTestRepository([
    buildChild('Ada'),
    buildChild('Theo'),
    ...[SALMON, TAHINI, SIBLING_TRIAL].map(trial => buildFoodTrial(trial, trial.id)),
    ...entries,
  ]);
  const readPage = () =>
    context.database.runExclusive(connection => selectSignificantEntries(connection, 'ada'));
  const readDates = async () => (await readPage()).records.map(entry => entry.date);
  return { ...context, readPage, readDates };
}

test('returns the latest eaten entry of each of the child’s trials, newest first', async () => {
  const { readDates } = await createTrials([
    buildTrialEntry(SALMON, '2026-02-01'),
    buildTrialEntry(SALMON, '2026-01-01'),
    buildTrialEntry(SALMON, '2026-04-01', { outcome: 'refused' }),
    buildTrialEntry(TAHINI, '2026-03-01'),
    buildTrialEntry(SIBLING_TRIAL, '2026-05-01'),
  ]);

  expect(await readDates()).toEqual(['2026-03-01', '2026-02-01']);
});

test.each(['reaction', 'unsure'] as const)(
  'returns every old entry with outcome=%s',
  async outcome => {
    const { readDates } = await createTrials([
      buildTrialEntry(SALMON, '2020-01-01', { outcome }),
      buildTrialEntry(SALMON, '2021-01-01', { outcome }),
      buildTrialEntry(SALMON, '2026-01-01'),
    ]);

    expect(await readDates()).toEqual(['2026-01-01', '2021-01-01', '2020-01-01']);
  }
);

test('returns the previous entry while the deletion of the latest is staged', async () => {
  const { repository, readDates } = await createTrials([
    buildTrialEntry(SALMON, '2026-01-01'),
    { ...buildTrialEntry(SALMON, '2026-02-01'), id: 'latest' },
  ]);

  await repository.setDeletionStaged('latest', true);

  expect(await readDates()).toEqual(['2026-01-01']);
});

test('reports an old entry with an unknown outcome as unreadable', async () => {
  const { readStoredRecord, writeStoredRecord, readPage } = await createTrials([
    { ...buildTrialEntry(SALMON, '2020-01-01'), id: 'old' },
    buildTrialEntry(SALMON, '2026-01-01'),
  ]);

  await writeStoredRecord({ ...(await readStoredRecord('old')), outcome: 'delayedReaction' });

  expect(hasUnreadableRows(await readPage())).toBe(true);
});
