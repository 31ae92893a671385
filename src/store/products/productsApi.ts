import { readProductDetails } from '@/database/queries/labelQueries';
import {
  readProductPage,
  type ProductFilter,
  type ProductPage,
} from '@/database/queries/productQueries';
import type { RecordPage } from '@/database/recordQueries';
import type { ProductDetails } from '@/domain/products/productState';

import { getRecordTag, PAGE_SIZE, recordsApi } from '../recordsApi';
import { LABEL_TAGS } from '../scanner/scannerApi';

export const productsApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    getProductDetails: build.query<RecordPage<ProductDetails>, string>({
      query:
        id =>
        async ({ recordRepository }) => {
          const page = await recordRepository.getRecordPage({ recordType: 'product', id });
          const reads = page.records.map(product => readProductDetails(recordRepository, product));
          return { ...page, records: await Promise.all(reads) };
        },
      providesTags: LABEL_TAGS,
    }),
    listProductPages: build.infiniteQuery<ProductPage, ProductFilter, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextOffset },
      query:
        ({ queryArg: filter, pageParam: offset }) =>
        ({ recordRepository, services }) =>
          readProductPage(recordRepository, {
            ...filter,
            offset,
            limit: PAGE_SIZE,
            now: services.clock.getNow(),
          }),
      providesTags: [...LABEL_TAGS, getRecordTag('child'), getRecordTag('allergy')],
    }),
  }),
});
