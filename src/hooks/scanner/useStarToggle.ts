import { useTranslation } from 'react-i18next';

import type { ScanDetails } from '@/database/queries/labelQueries';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import { needsConfirmation } from '@/domain/scanner/productIdentity';
import { starProduct } from '@/store/products/productThunks';

import { useAppDispatch } from '../useAppStore';
import { useAsyncAction } from '../useAsyncAction';
import { useShowSnackbar } from '../useSnackbar';
import { useUnstarProduct } from './useUnstarProduct';

interface StarToggle {
  icon: 'star' | 'star-outline';
  label: string;
  onPress: () => void;
}

/** Returns null while the scan has no label, or its product is not confirmed. */
export function useStarToggle({ scan, product, records }: ScanDetails): StarToggle | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const unstarProduct = useUnstarProduct();
  const toggleAction = useAsyncAction('toggleStar', async () => {
    if (product) {
      await unstarProduct(product);
    } else {
      await dispatch(starProduct(scan));
      showSnackbar({ text: t('products.starred') });
    }
  });

  if (needsConfirmation(scan) || getCurrentLabel([scan, ...records]) === null) {
    return null;
  }
  return product
    ? { icon: 'star', label: t('products.unstar'), onPress: toggleAction.run }
    : { icon: 'star-outline', label: t('products.star'), onPress: toggleAction.run };
}
