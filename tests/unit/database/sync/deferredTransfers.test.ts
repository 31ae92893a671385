import { selectUnreadFiles } from '@/database/sync/cloudFileIndex';
import { selectQueuedRecordIds } from '@/database/sync/syncQueue';

import { createTestRepository } from '../../../support/testRepository';

test.each([
  ['unread files', selectUnreadFiles],
  ['queued records', selectQueuedRecordIds],
])(
  'selects a batch of %s without scanning or sorting the deferred rows',
  async (_description, selectBatch) => {
    const { services } = await createTestRepository();
    const connection = await services.openSqlConnection();
    const selectRows = jest.spyOn(connection, 'selectRows');
    await selectBatch(connection, 50);
    const [sql, parameters] = selectRows.mock.lastCall!;

    const steps = await connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(steps).toMatchObject([
      { detail: expect.stringContaining('priority=? AND is_deferred=?') },
    ]);
  }
);
