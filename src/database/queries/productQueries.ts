import { findRecentChange, type ProductDetails } from '@/domain/products/productState';
import { checkScan } from '@/domain/scanner/checkScan';
import { readCurrentLabels } from '@/domain/scanner/readScan';
import { getRecentScanCutoff } from '@/domain/scanner/retryRules';
import type { Product } from '@/schemas/product';

import { listChildProfiles } from './childProfiles';
import { readProductDetails } from './labelQueries';
import { hasUnreadableRows } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

export interface ProductFilter {
  searchText: string;
  /** Keeps the products that list no allergen of any of these children. */
  noMatchChildIds: string[];
}

export interface ProductListItem extends ProductDetails {
  id: string;
  section: 'changed' | 'all';
}

export interface ProductPage {
  items: ProductListItem[];
  /** Null on the last page. */
  nextOffset: number | null;
  isIncomplete: boolean;
}

interface ProductPageQuery extends ProductFilter {
  offset: number;
  limit: number;
  now: Date;
}

async function listChangedProductIds(
  repository: RecordRepository,
  now: Date
): Promise<Set<string>> {
  const labels = await repository.listRecords({
    recordType: 'productLabel',
    fieldValues: { isChange: true },
    minSortKey: getRecentScanCutoff(now),
    order: 'descending',
  });
  return new Set(labels.flatMap(label => label.parentId ?? []));
}

/**
 * Returns at least `limit` matching products from `offset` on, newest first, unless fewer remain.
 * The first page starts with every product whose label has recently changed.
 */
export async function readProductPage(
  repository: RecordRepository,
  { searchText, noMatchChildIds, offset, limit, now }: ProductPageQuery
): Promise<ProductPage> {
  const query = { recordType: 'product', searchText, order: 'descending' } as const;
  const changedIds = await listChangedProductIds(repository, now);
  const allProfiles = noMatchChildIds.length > 0 ? await listChildProfiles(repository) : [];
  const profiles = allProfiles.filter(({ child }) => noMatchChildIds.includes(child.id));

  async function readMatchingItem(product: Product): Promise<ProductListItem[]> {
    const details = await readProductDetails(repository, product);
    const reading =
      profiles.length > 0 ? readCurrentLabels(details.records, details.hasUnreadableRecords) : null;
    if (reading && profiles.some(profile => checkScan(reading, profile).verdict !== 'noMatch')) {
      return [];
    }
    const isChanged = changedIds.has(product.id) && findRecentChange(details, now) !== null;
    return [{ ...details, id: product.id, section: isChanged ? 'changed' : 'all' }];
  }

  async function listItems(
    products: Product[],
    section: ProductListItem['section']
  ): Promise<ProductListItem[]> {
    const items = await Promise.all(products.map(readMatchingItem));
    return items.flat().filter(item => item.section === section);
  }

  const changedProducts = await Promise.all(
    (offset === 0 ? [...changedIds] : []).map(id => repository.listRecords({ ...query, id }))
  );
  const items = await listItems(changedProducts.flat(), 'changed');
  let isIncomplete = false;
  for (let pageOffset = offset; ; pageOffset += limit) {
    const page = await repository.getRecordPage({ ...query, offset: pageOffset, limit });
    items.push(...(await listItems(page.records, 'all')));
    isIncomplete ||= hasUnreadableRows(page);
    const isLastPage = page.rowCount < limit;
    if (isLastPage || items.length >= limit) {
      return { items, nextOffset: isLastPage ? null : pageOffset + limit, isIncomplete };
    }
  }
}
