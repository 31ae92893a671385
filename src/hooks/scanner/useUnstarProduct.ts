import { useTranslation } from 'react-i18next';

import type { Product } from '@/schemas/product';
import { copyKeptLabelsToHistory } from '@/store/scanner/historyCopyThunks';

import { useAppDispatch } from '../useAppStore';
import { useDeleteWithUndo } from '../useRecordWrites';

/** The returned function removes `product` from Our foods and offers Undo. */
export function useUnstarProduct(): (product: Product) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();

  return async product => {
    await dispatch(copyKeptLabelsToHistory(product));
    await deleteWithUndo(product.id, t('products.unstarred'));
  };
}
