import { selectRecordPage, type BaseRecordQuery } from '@/database/recordQueries';

import { createTestRepository } from '../../support/testRepository';

async function explainQuery(query: BaseRecordQuery) {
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

test.each<[string, BaseRecordQuery]>([
  ['records_by_child', { recordType: 'scan', childId: 'ada' }],
  ['records_by_parent', { recordType: 'oitDose', parentId: 'plan' }],
  ['filter_barcode', { recordType: 'scan', fieldValues: { barcode: '1' } }],
  [
    'filter_barcode_status',
    { recordType: 'scan', fieldValues: { barcode: '1', status: 'manual' } },
  ],
  [
    'filter_barcode_listing_fetchedAt',
    { recordType: 'scan', fieldValues: { barcode: '1' }, sortPath: 'listing.fetchedAt' },
  ],
  [
    'filter_barcode_schemaVersion',
    { recordType: 'scan', fieldValues: { barcode: '1' }, sortPath: 'schemaVersion' },
  ],
  ['filter_productKey', { recordType: 'product', fieldValues: { productKey: '1' } }],
  [
    'filter_isChange',
    { recordType: 'productLabel', fieldValues: { isChange: true }, minSortKey: '2027' },
  ],
  ['filter_lookupStatus', { recordType: 'scan', fieldValues: { lookupStatus: 'pending' } }],
  [
    'filter_parent_id_outcome',
    { recordType: 'trialEntry', parentId: 'trial', fieldValues: { outcome: 'reaction' } },
  ],
  [
    'filter_child_id_reactionId',
    { recordType: 'doseLog', childId: 'ada', fieldValues: { reactionId: 'entry' } },
  ],
])('uses the index %s', async (indexName, query) => {
  expect(await explainQuery(query)).toContain(`USING INDEX ${indexName} `);
});
