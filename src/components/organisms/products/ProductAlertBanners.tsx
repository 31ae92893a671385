import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelAlertBanner } from '@/components/organisms/scanner/LabelAlertBanner';
import { readCurrentLabels } from '@/domain/scanner/readScan';
import { useProductDetails } from '@/hooks/products/useProducts';
import { useAlertOwnerIds } from '@/hooks/scanner/useLabelAlerts';
import { useActiveChildProfile } from '@/hooks/useFamily';
import { formatProductName } from '@/presenters/scannerText';

function ProductAlertBanner({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childId = useActiveChildProfile()?.child.id;
  const details = useProductDetails(productId).data;
  if (!details || !childId) {
    return null;
  }

  return (
    <LabelAlertBanner
      reading={readCurrentLabels(details.records, details.hasUnreadableRecords)}
      description={t('products.alert', { product: formatProductName(details.product) })}
      onPress={() => navigation.navigate('Product', { childId, productId })}
    />
  );
}

/** One banner for each starred product in which a lookup found a new warning for any child. */
export function ProductAlertBanners(): ReactNode {
  return useAlertOwnerIds('productAlert').map(productId => (
    <ProductAlertBanner key={productId} productId={productId} />
  ));
}
