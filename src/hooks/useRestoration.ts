import { useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';

import type { Successor } from '@/database/successorIds';
import { deletionsApi, restoreDeletionsOf } from '@/store/sync/deletionsApi';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Returns the record ids among the parameters of the current route. */
export function useRouteIds(): string[] {
  return Object.entries<unknown>({ ...useRoute().params }).flatMap(([name, value]) =>
    name.endsWith('Id') && typeof value === 'string' ? value : []
  );
}

/** Returns the successor of each of `ids`, by id. Null `ids` run no query. */
export function useSuccessors(ids: string[] | null): Record<string, Successor> | undefined {
  return deletionsApi.useGetSuccessorsQuery(ids ?? skipToken).currentData;
}

/** Restores the items of Recently deleted that hold a record among `ids`. */
export function useRestoreAction(ids: string[]): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  return useAsyncAction('restoreDeletionsOf', () => dispatch(restoreDeletionsOf(ids)));
}
