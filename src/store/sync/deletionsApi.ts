import { selectDeletionPreview } from '@/database/queries/deletionPreview';
import { selectSuccessors, type Successor } from '@/database/successorIds';
import { followChildMerges } from '@/database/writes/mergedChildren';
import { followRecordMerges } from '@/database/writes/mergedRecords';
import {
  eraseDeletedItem,
  eraseExpiredItems,
  selectDeletedItemIds,
  selectDeletedItems,
  startRetention,
} from '@/database/writes/recentlyDeleted';
import { restoreDeletedItem, resumeRestorations } from '@/database/writes/restoreRecords';
import type { DeletedItem, DeletionPreview } from '@/domain/sync/deletedItem';
import { RECORD_TYPES } from '@/schemas/records';

import { getRecordTag, recordsApi } from '../recordsApi';
import { runLocalWrite } from '../recordThunks';
import type { AppThunk } from '../types';

export const deletionsApi = recordsApi
  .enhanceEndpoints({ addTagTypes: ['DeletedItem'] })
  .injectEndpoints({
    endpoints: build => ({
      listDeletedItems: build.query<DeletedItem[], { hasNotice?: boolean }>({
        query: filter => context =>
          context.database.runExclusive(connection => selectDeletedItems(connection, filter)),
        providesTags: ['DeletedItem', ...RECORD_TYPES.map(getRecordTag)],
      }),
      getSuccessors: build.query<Record<string, Successor>, string[]>({
        query: ids => async context =>
          Object.fromEntries(
            await context.database.runExclusive(connection =>
              selectSuccessors(connection, ids, { followsRecordMerges: true })
            )
          ),
        providesTags: RECORD_TYPES.map(getRecordTag),
      }),
      getDeletionPreview: build.query<DeletionPreview, string>({
        query: childId => context =>
          context.database.runExclusive(connection => selectDeletionPreview(connection, childId)),
        providesTags: RECORD_TYPES.map(getRecordTag),
      }),
    }),
  });

const deletedItemsInvalidated = deletionsApi.util.invalidateTags(['DeletedItem']);

export function restoreDeletion(id: string): AppThunk {
  return runLocalWrite(context => restoreDeletedItem(context, id));
}

/** Restores each item that holds a record among `recordIds`. */
export function restoreDeletionsOf(recordIds: string[]): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const itemIds = await database.runExclusive(connection =>
      selectDeletedItemIds(connection, recordIds)
    );
    if (itemIds.length === 0) {
      throw new Error(`No deleted item holds any of recordIds=${recordIds.join()}`);
    }
    for (const id of itemIds) {
      await dispatch(restoreDeletion(id));
    }
  };
}

export function eraseDeletion(id: string): AppThunk {
  return async dispatch => {
    await dispatch(runLocalWrite(({ connection }) => eraseDeletedItem(connection, id)));
    dispatch(deletedItemsInvalidated);
  };
}

/** Finishes the restorations and merges that were interrupted between two pages. */
function resumePagedWrites(): AppThunk {
  return async dispatch => {
    await dispatch(runLocalWrite(resumeRestorations));
    await dispatch(runLocalWrite(followChildMerges));
    await dispatch(runLocalWrite(followRecordMerges));
  };
}

export function eraseExpiredDeletions(): AppThunk {
  return async dispatch => {
    // The remaining records of an interrupted restoration must not expire.
    await dispatch(resumePagedWrites());
    await dispatch(
      runLocalWrite(({ connection, clock }) => eraseExpiredItems(connection, clock.getNow()))
    );
    dispatch(deletedItemsInvalidated);
  };
}

/**
 * Clears the notices of the items with `ids`, which starts their retention period. Never rejects,
 * because after a failure the notices stay.
 */
export function acknowledgeDeletions(ids: string[]): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    try {
      await database.runExclusive(connection =>
        startRetention(connection, ids, services.clock.getNow())
      );
      dispatch(deletedItemsInvalidated);
    } catch (error) {
      services.logger.logError('acknowledgeDeletions', error);
    }
  };
}
