import type { ProductFilter } from '@/database/queries/productQueries';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatSharedProducts } from '@/presenters/productsText';
import { listAllProducts } from '@/store/products/productThunks';

import { useFamilySuspects } from '../scanner/useFamilyCheck';
import { useAppDispatch } from '../useAppStore';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDateFormatter } from '../useDateFormatter';
import { useServices } from '../useServices';

/** The action shares every product that matches `filter`, with the results of `profiles`. */
export function useShareProducts(filter: ProductFilter, profiles: ChildProfile[]): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  const dates = useDateFormatter();
  const { clock, systemUi } = useServices();
  const suspects = useFamilySuspects().data;

  return useAsyncAction('shareProducts', async () => {
    if (suspects === undefined) {
      throw new Error('The suspected foods have not loaded, so the text would omit their notes');
    }
    const products = await dispatch(listAllProducts(filter));
    await systemUi.shareText(
      formatSharedProducts(products, { profiles, suspects, dates, now: clock.getNow() })
    );
  });
}
