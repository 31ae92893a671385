import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { ListRow } from '@/components/molecules/ListRow';
import { FindingChips } from '@/components/organisms/scanner/FindingChips';
import { ProductPicture } from '@/components/organisms/scanner/ProductPicture';
import { findRecentChange, type ProductDetails } from '@/domain/products/productState';
import { readCurrentLabels } from '@/domain/scanner/readScan';
import { useFamilyCheck } from '@/hooks/scanner/useFamilyCheck';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatPackChecked } from '@/presenters/productsText';
import { formatFamilyFindings, formatProductName } from '@/presenters/scannerText';

interface ProductChipsProps {
  details: ProductDetails;
  /** Limits the results to one child. */
  childId: string | undefined;
}

/** A separate component, so that the label is not analysed again when `now` changes. */
function ProductChips({ details, childId }: ProductChipsProps): ReactNode {
  const dates = useDateFormatter();
  const childResults = useFamilyCheck(
    readCurrentLabels(details.records, details.hasUnreadableRecords),
    childId
  );
  return (
    <FindingChips
      findings={formatFamilyFindings(childId ? childResults.slice(0, 1) : childResults, dates)}
    />
  );
}

interface ProductRowProps extends ProductChipsProps {
  now: Date;
  onPress: () => void;
}

export function ProductRow({ details, childId, now, onPress }: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { product, records } = details;
  const change = findRecentChange(details, now);
  return (
    <ListRow
      title={formatProductName(product)}
      description={
        change
          ? t('products.changed', { day: dates.formatRelativeDay(change.seenAt, now) })
          : formatPackChecked(details, dates)
      }
      leading={<ProductPicture records={records} />}
      onPress={onPress}
    >
      <ProductChips details={details} childId={childId} />
      {product.note !== '' && <Caption numberOfLines={2}>{product.note}</Caption>}
    </ListRow>
  );
}
