import {
  buildInsert,
  buildReplacementDelete,
  buildUpdate,
  type RecordChange,
} from '@/domain/records/recordChanges';
import { getFirstProductId, type LabelRecord } from '@/domain/scanner/productIdentity';
import { copyLabelFields } from '@/domain/scanner/scanFields';
import type { Product } from '@/schemas/product';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { LabelFields } from '@/schemas/scan';

type DetachedLabel = LabelFields & { productKey: string };

function buildStarMove(product: Product, label: DetachedLabel): RecordChange[] {
  const { productKey, barcode, isUpcE, productName, brand } = label;
  const { note, packCheckedAt } = product;
  const id = getFirstProductId(productKey);
  return [
    buildReplacementDelete(product.id),
    buildInsert(
      'product',
      { id, childId: FAMILY_ID },
      { productKey, barcode, isUpcE, productName, brand, note, packCheckedAt }
    ),
    buildInsert(
      'productLabel',
      { childId: FAMILY_ID, parentId: id },
      { ...copyLabelFields(label), isChange: false }
    ),
  ];
}

/**
 * Returns the writes that take the pack label of `label` from the rejected product, which has
 * `records` and the star `product`. A star that has had no other label moves with it.
 */
export function buildDetachmentChanges(
  label: DetachedLabel,
  product: Product | null,
  records: LabelRecord[]
): RecordChange[] {
  const copies = records.filter(
    ({ packLabel }) => packLabel && packLabel.enteredAt === label.packLabel?.enteredAt
  );
  // A rescan can be of either product, so it keeps the text, which no longer replaces any other.
  const scanChanges = copies
    .filter(record => record.recordType === 'scan')
    .map(scan => buildUpdate(scan, { packLabel: { ...scan.packLabel!, replacedRevisions: [] } }));
  const keptLabels = records.filter(record => record.recordType === 'productLabel');
  const keptCopies = keptLabels.filter(keptLabel => copies.includes(keptLabel));

  if (product && keptCopies.length > 0 && keptCopies.length === keptLabels.length) {
    return [...scanChanges, ...buildStarMove(product, label)];
  }
  // A kept label can also hold the product's newest listing.
  return [...scanChanges, ...keptCopies.map(copy => buildUpdate(copy, { packLabel: null }))];
}
