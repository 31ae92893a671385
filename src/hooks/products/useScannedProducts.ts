import { listScannedProducts, type ScannedProduct } from '@/domain/products/scannedProducts';

import type { PagedQueryResult } from '../queryResult';
import { usePagedProducts } from './useProducts';
import { usePagedScanDetails } from '../scanner/useScanDetails';

/** Returns the starred products and then the other scanned ones, each once, if it has ingredients. */
export function useScannedProducts(searchText = ''): PagedQueryResult<ScannedProduct> {
  const products = usePagedProducts({ searchText, noMatchChildIds: [] });
  const scans = usePagedScanDetails({ searchText });
  return {
    data: products.data && scans.data && listScannedProducts(products.data, scans.data),
    isIncomplete: products.isIncomplete || scans.isIncomplete,
    isError: products.isError || scans.isError,
    refetch: () => [products, scans].forEach(result => result.refetch()),
    fetchNextPage: products.fetchNextPage ?? scans.fetchNextPage,
  };
}
