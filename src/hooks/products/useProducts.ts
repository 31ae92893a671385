import type { ProductFilter, ProductListItem } from '@/database/queries/productQueries';
import { hasUnreadableRows } from '@/database/recordQueries';
import type { ProductDetails } from '@/domain/products/productState';
import { productsApi } from '@/store/products/productsApi';

import type { PagedQueryResult, QueryResult } from '../queryResult';

/** `data` is null when no visible product has `productId`. */
export function useProductDetails(productId: string): QueryResult<ProductDetails | null> {
  const { currentData: page, isError, refetch } = productsApi.useGetProductDetailsQuery(productId);
  const isIncomplete = page && hasUnreadableRows(page);
  return { data: page && (page.records[0] ?? null), isIncomplete, isError, refetch };
}

export function usePagedProducts(filter: ProductFilter): PagedQueryResult<ProductListItem> {
  const query = productsApi.useListProductPagesInfiniteQuery(filter);
  return {
    data: query.currentData?.pages.flatMap(page => page.items),
    isIncomplete: query.currentData?.pages.some(page => page.isIncomplete),
    isError: query.isError,
    refetch: query.refetch,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}
