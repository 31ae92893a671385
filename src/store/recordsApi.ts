import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { listChildProfiles } from '@/database/queries/childProfiles';
import type { RecordPage, BaseRecordQuery } from '@/database/recordQueries';
import type { ChildProfile } from '@/domain/children/childProfile';

import type { StoreContext } from './storeContext';

/** About two screens of rows, and even, for the two-column lists. */
export const PAGE_SIZE = 16;

type LocalQuery = (context: StoreContext) => Promise<unknown>;

const runLocalQuery: BaseQueryFn<LocalQuery, unknown, string> = async (query, api) => {
  const context = api.extra as StoreContext;
  try {
    return { data: await query(context) };
  } catch (error) {
    context.services.logger.logError(api.endpoint, error);
    return { error: `${api.endpoint} failed` };
  }
};

export function getRecordTag(recordType: string): { type: 'Record'; id: string } {
  return { type: 'Record', id: recordType };
}

export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: runLocalQuery,
  tagTypes: ['Record', 'Photo'],
  endpoints: build => ({
    listChildProfiles: build.query<ChildProfile[], void>({
      query: () => context => listChildProfiles(context.recordRepository),
      providesTags: [getRecordTag('child'), getRecordTag('allergy')],
    }),
    listRecords: build.query<RecordPage, BaseRecordQuery>({
      query: query => context => context.recordRepository.getRecordPage(query),
      providesTags: (_result, _error, query) => [getRecordTag(query.recordType)],
    }),
    listRecordPages: build.infiniteQuery<RecordPage, BaseRecordQuery, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) =>
          page.rowCount === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
      query:
        ({ queryArg: query, pageParam: offset }) =>
        context =>
          context.recordRepository.getRecordPage({ ...query, limit: PAGE_SIZE, offset }),
      providesTags: (_result, _error, query) => [getRecordTag(query.recordType)],
    }),
    countRecords: build.query<number, BaseRecordQuery>({
      query: query => context => context.recordRepository.countRecords(query),
      providesTags: (_result, _error, query) => [getRecordTag(query.recordType)],
    }),
    getPhotoUri: build.query<string | null, string>({
      query: photoName => context => context.services.photoStorage.getPhotoUri(photoName),
      providesTags: (_result, _error, photoName) => [{ type: 'Photo', id: photoName }],
    }),
  }),
});
