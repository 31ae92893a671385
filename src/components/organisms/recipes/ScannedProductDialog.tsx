import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { QueryView } from '@/components/molecules/QueryView';
import { SearchField } from '@/components/molecules/SearchField';
import type { ScannedProduct } from '@/domain/products/scannedProducts';
import { useScannedProducts } from '@/hooks/products/useScannedProducts';
import { formatProductName } from '@/presenters/scannerText';

const MAX_PRODUCT_COUNT = 20;

interface ScannedProductDialogProps {
  onSelect: (product: ScannedProduct) => void;
  onDismiss: () => void;
}

/** Holds the search text inside the portal, where a state update from outside would move the cursor. */
function ProductList({ onSelect }: Pick<ScannedProductDialogProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const [searchInput, setSearchInput] = useState('');
  const result = useScannedProducts(useDeferredValue(searchInput.trim()));
  return (
    <>
      <SearchField
        label={t('recipes.substitute.searchProducts')}
        value={searchInput}
        onChange={setSearchInput}
      />
      <QueryView result={result}>
        {products =>
          products.length === 0 ? (
            <Caption>{t('recipes.substitute.noProducts')}</Caption>
          ) : (
            <ListGroup>
              {products.slice(0, MAX_PRODUCT_COUNT).map(product => (
                <ListRow
                  key={product.id}
                  title={formatProductName(product)}
                  description={product.brand ?? undefined}
                  onPress={() => onSelect(product)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}

export function ScannedProductDialog({
  onSelect,
  onDismiss,
}: ScannedProductDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog title={t('recipes.substitute.scannedProducts')} onDismiss={onDismiss}>
      <ProductList onSelect={onSelect} />
    </AppDialog>
  );
}
