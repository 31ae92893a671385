import { selectConflicts } from '@/database/conflictCopies';
import type { Conflict } from '@/domain/sync/conflict';
import { RECORD_TYPES } from '@/schemas/records';
import { resolveConflict, type ConflictResolution } from '@/sync/resolveConflict';

import { getRecordTag, recordsApi } from '../recordsApi';
import { publishWriteResult } from '../recordThunks';
import type { AppThunk } from '../types';
import { loadSyncStatus } from './syncThunks';

export const conflictsApi = recordsApi
  .enhanceEndpoints({ addTagTypes: ['Conflict'] })
  .injectEndpoints({
    endpoints: build => ({
      listConflicts: build.query<Conflict[], void>({
        query: () => context => context.database.runExclusive(selectConflicts),
        providesTags: ['Conflict', ...RECORD_TYPES.map(getRecordTag)],
      }),
    }),
  });

export function applyResolution(conflict: Conflict, resolution: ConflictResolution): AppThunk {
  return async (dispatch, _getState, context) => {
    await dispatch(
      publishWriteResult(await resolveConflict(context, conflict, resolution), 'local')
    );
    dispatch(conflictsApi.util.invalidateTags(['Conflict']));
    await dispatch(loadSyncStatus());
  };
}
