import { selectRecordPage, type RecordQuery } from '@/database/recordQueries';

import { createTestRepository } from '../../support/testRepository';

async function explainQuery(query: RecordQuery) {
  const { services } = await createTestRepository();
  const connection = await services.openSqlConnection();
  const selectRows = jest.spyOn(connection, 'selectRows');
  await selectRecordPage(connection, query);
  const [sql, parameters] = selectRows.mock.lastCall!;
  const steps = await connection.selectRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters
  );
  return steps.map(step => step.detail).join('\n');
}

test.each<[string, RecordQuery]>([
  ['records_by_child', { recordType: 'scan', childId: 'ada' }],
  ['records_by_parent', { recordType: 'oitDose', parentId: 'plan' }],
  ['records_by_barcode', { recordType: 'scan', fieldValues: { barcode: '1' } }],
  ['records_by_lookup_status', { recordType: 'scan', fieldValues: { lookupStatus: 'pending' } }],
  [
    'records_by_outcome',
    { recordType: 'trialEntry', parentId: 'trial', fieldValues: { outcome: 'reaction' } },
  ],
  [
    'records_by_reaction',
    { recordType: 'doseLog', childId: 'ada', fieldValues: { reactionId: 'entry' } },
  ],
])('uses the index %s', async (indexName, query) => {
  expect(await explainQuery(query)).toContain(`USING INDEX ${indexName} `);
});
