import { readReportRecords } from '@/database/queries/reportRecords';
import { MAX_REPORT_RECORD_COUNT } from '@/domain/clinic/clinicReport';
import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildDoseLog } from '../../../../dev/fixtures/medicines';
import { createTestRepository } from '../../../support/testRepository';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

async function readMarchRecords(changes: RecordChange[]) {
  const { repository } = await createTestRepository([
    buildChild('Ada'),
    buildChild('Theo'),
    ...changes,
  ]);
  return readReportRecords(repository, 'ada', MARCH);
}

function buildReactionAt(localTime: string, id: string, childId = 'ada') {
  return buildReaction(childId, { id, occurredAt: new Date(localTime).toISOString() });
}

test('includes the whole first and last local day of the period, newest first', async () => {
  const records = await readMarchRecords([
    buildReactionAt('2026-02-28T23:59', 'before'),
    buildReactionAt('2026-03-01T00:00', 'first'),
    buildReactionAt('2026-03-31T23:59', 'last'),
    buildReactionAt('2026-04-01T00:00', 'after'),
  ]);

  expect(records?.reactions.map(reaction => reaction.id)).toEqual(['last', 'first']);
});

test('excludes another child', async () => {
  const records = await readMarchRecords([buildReactionAt('2026-03-10T12:00', 'entry', 'theo')]);

  expect(records?.reactions).toEqual([]);
});

test('keeps the dose of a reaction that continued past the end of the period', async () => {
  const records = await readMarchRecords([
    buildReactionAt('2026-03-31T23:58', 'entry'),
    buildDoseLog('ada', new Date('2026-04-01T00:03'), { reactionId: 'entry' }),
  ]);

  expect(records).toMatchObject({ doseLogs: [], reactionDoses: [{ reactionId: 'entry' }] });
});

test('keeps the dose of a reaction however much later it is recorded', async () => {
  const records = await readMarchRecords([
    buildReactionAt('2026-03-10T12:00', 'entry'),
    buildDoseLog('ada', new Date('2026-11-01T12:00'), { reactionId: 'entry' }),
  ]);

  expect(records?.reactionDoses).toHaveLength(1);
});

test('reports a record that this release cannot read', async () => {
  const { repository, readStoredRecord, writeStoredRecord } = await createTestRepository([
    buildChild('Ada'),
    buildReactionAt('2026-03-10T12:00', 'entry'),
  ]);
  await writeStoredRecord({ ...(await readStoredRecord('entry')), schemaVersion: 99 });

  expect(await readReportRecords(repository, 'ada', MARCH)).toMatchObject({
    hasUnreadableRecords: true,
  });
});

test('returns null past the record limit', async () => {
  const doses = Array.from({ length: MAX_REPORT_RECORD_COUNT + 1 }, () =>
    buildDoseLog('ada', new Date('2026-03-10T12:00'))
  );

  expect(await readMarchRecords(doses)).toBeNull();
});
