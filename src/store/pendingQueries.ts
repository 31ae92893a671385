import { QueryStatus } from '@reduxjs/toolkit/query/react';

import type { RootState } from './types';

/**
 * While this is true, any cached result can predate a write: RTK Query keeps the old data during a
 * refetch, and delays an invalidation until every pending query has settled.
 */
export function selectHasPendingQuery({ records }: RootState): boolean {
  return Object.values(records.queries).some(query => query?.status === QueryStatus.pending);
}
