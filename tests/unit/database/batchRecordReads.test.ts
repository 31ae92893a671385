import { batchRecordReads, MAX_BATCH_SIZE } from '@/database/batchRecordReads';
import type { BaseRecordQuery } from '@/database/recordQueries';

import { buildAllergy } from '../../../dev/fixtures/children';
import { createSampleFamily } from '../../../dev/fixtures/sampleFamily';
import { createTestRepository } from '../../support/testRepository';

const SAMPLE_CHANGES = createSampleFamily(new Date()).flatMap(sample => sample.changes);

const QUERIES: BaseRecordQuery[] = [
  { recordType: 'allergy', childId: 'ada' },
  { recordType: 'allergy', order: 'descending' },
  { recordType: 'recipe', id: 'missing' },
  { recordType: 'oitDose', order: 'descending', limit: 5, offset: 3 },
  { recordType: 'productLabel', sortPath: 'listing.fetchedAt', order: 'descending' },
  { recordType: 'scan', sortPath: 'productName' },
];

async function createBatchingRepository() {
  const { repository, database, services } = await createTestRepository(SAMPLE_CHANGES);
  const [connection] = services.openConnections;
  return {
    repository,
    connection: connection!,
    batchingRepository: batchRecordReads(repository, database),
  };
}

test('returns the same pages as separate reads', async () => {
  const { repository, batchingRepository } = await createBatchingRepository();

  const pages = await Promise.all(QUERIES.map(batchingRepository.getRecordPage));

  expect(pages).toEqual(await Promise.all(QUERIES.map(repository.getRecordPage)));
});

test.each([
  [MAX_BATCH_SIZE, 1],
  [MAX_BATCH_SIZE + 1, 2],
])('runs %i simultaneous reads as %i statements', async (readCount, expectedCount) => {
  const { connection, batchingRepository } = await createBatchingRepository();
  const selectRows = jest.spyOn(connection, 'selectRows');

  await Promise.all(
    Array.from({ length: readCount }, () => batchingRepository.listRecords({ recordType: 'child' }))
  );

  expect(selectRows).toHaveBeenCalledTimes(expectedCount);
});

test('includes a write that was queued between two reads in the second read', async () => {
  const { batchingRepository } = await createBatchingRepository();
  const query = { recordType: 'allergy', id: 'ada-fish' } as const;

  const [, , allergies] = await Promise.all([
    batchingRepository.listRecords(query),
    batchingRepository.writeRecords([buildAllergy('ada', 'fish')]),
    batchingRepository.listRecords(query),
  ]);

  expect(allergies).toHaveLength(1);
});

test('rejects only the read of a corrupt row', async () => {
  const { connection, batchingRepository } = await createBatchingRepository();
  await connection.executeScript(
    "UPDATE records SET ancestor_tags = '[' WHERE record_type = 'recipe'"
  );

  const results = await Promise.allSettled([
    batchingRepository.listRecords({ recordType: 'recipe' }),
    batchingRepository.listRecords({ recordType: 'medicine' }),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
