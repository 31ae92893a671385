import { selectDisputedRecords } from '@/database/queries/disputedRecords';
import { selectDuplicateRecordPairs } from '@/database/queries/duplicateRecords';
import { resolveConflict, type ConflictResolution } from '@/database/writes/conflicts';
import { mergeChildren } from '@/database/writes/mergedChildren';
import { resolveDuplicateRecords, type DuplicateAnswer } from '@/database/writes/mergedRecords';
import type { DisputedRecord } from '@/domain/sync/conflicts';
import { MERGEABLE_TYPES, type DuplicateRecordPair } from '@/domain/sync/duplicateRecords';
import { RECORD_TYPES } from '@/schemas/records';

import { getRecordTag, recordsApi } from '../recordsApi';
import { runLocalWrite } from '../recordThunks';
import type { AppThunk } from '../types';

export const conflictsApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listDisputedRecords: build.query<DisputedRecord[], void>({
      query: () => context => context.database.runExclusive(selectDisputedRecords),
      providesTags: RECORD_TYPES.map(getRecordTag),
    }),
    listDuplicateRecordPairs: build.query<DuplicateRecordPair[], void>({
      query: () => context => context.database.runExclusive(selectDuplicateRecordPairs),
      providesTags: ['child', ...MERGEABLE_TYPES].map(getRecordTag),
    }),
  }),
});

export function applyResolution(resolution: ConflictResolution): AppThunk {
  return runLocalWrite(context => resolveConflict(context, resolution));
}

export function applyChildMerge(childIds: [string, string]): AppThunk {
  return runLocalWrite(context => mergeChildren(context, childIds));
}

export function applyDuplicateAnswer(answer: DuplicateAnswer): AppThunk {
  return runLocalWrite(context => resolveDuplicateRecords(context, answer));
}
