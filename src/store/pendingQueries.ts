import { QueryStatus } from '@reduxjs/toolkit/query/react';

import type { RootState } from './types';

/**
 * While this is true, any cached result can predate a write: RTK Query keeps the old data during a
 * refetch, and delays an invalidation until every pending query has settled.
 */
export function selectHasPendingQuery({ records }: RootState): boolean {
  return Object.values(records.queries).some(query => query?.status === QueryStatus.pending);
}

/** Counts the pending queries that have no data yet, which excludes refetches. */
export function selectLoadingQueryCount({ records }: RootState): number {
  return Object.values(records.queries).filter(
    query => query?.status === QueryStatus.pending && query.data === undefined
  ).length;
}
