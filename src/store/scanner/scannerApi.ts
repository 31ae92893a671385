import { listScanDetails, type ScanDetails } from '@/database/queries/labelQueries';
import type { RecordPage, RecordQuery } from '@/database/recordQueries';

import { getRecordTag, PAGE_SIZE, recordsApi } from '../recordsApi';
import type { StoreContext } from '../storeContext';

export type ScanFilter = Pick<RecordQuery<'scan'>, 'childId' | 'searchText'>;

/** The record types from which a product's label is derived. */
export const LABEL_RECORD_TYPES = ['scan', 'product', 'productLabel'];

export const LABEL_TAGS = LABEL_RECORD_TYPES.map(getRecordTag);

async function readScanPage(
  { recordRepository }: StoreContext,
  query: Omit<RecordQuery<'scan'>, 'recordType'>
): Promise<RecordPage<ScanDetails>> {
  const page = await recordRepository.getRecordPage({ ...query, recordType: 'scan' });
  return { ...page, records: await listScanDetails(recordRepository, page.records) };
}

export const scannerApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    getScanDetails: build.query<RecordPage<ScanDetails>, string>({
      query: id => context => readScanPage(context, { id }),
      providesTags: LABEL_TAGS,
    }),
    listScanPages: build.infiniteQuery<RecordPage<ScanDetails>, ScanFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) =>
          page.rowCount === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
      query:
        ({ queryArg: filter, pageParam: offset }) =>
        context =>
          readScanPage(context, { ...filter, order: 'descending', limit: PAGE_SIZE, offset }),
      providesTags: LABEL_TAGS,
    }),
  }),
});
