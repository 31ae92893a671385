import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getRefreshCode } from '@/domain/products/refreshRules';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { Product } from '@/schemas/product';
import { refreshProduct } from '@/store/products/productThunks';

interface RefreshCardProps {
  label: string;
  isPending: boolean;
  onPress: () => void;
}

/** Describes the weekly lookup of starred products, with a button for an immediate one. */
export function RefreshCard(buttonProps: RefreshCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone='neutral'
      icon='calendar-sync-outline'
      title={t('products.refresh.title')}
      description={t('products.refresh.description')}
    >
      <ActionButton variant='outlined' icon='refresh' {...buttonProps} />
    </StatusCard>
  );
}

export function ProductRefreshCard({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const code = getRefreshCode(product);
  const refreshAction = useAsyncAction('refreshProduct', async () => {
    const status = code && (await dispatch(refreshProduct(code)));
    if (status) {
      showSnackbar({ text: t(`products.refresh.results.${status}`) });
    }
  });

  return code ? (
    <RefreshCard
      label={t('products.refresh.one')}
      isPending={refreshAction.isPending}
      onPress={refreshAction.run}
    />
  ) : (
    <StatusCard
      tone='neutral'
      icon='information-outline'
      description={t('products.refresh.unavailable')}
    />
  );
}

/** Shown while any starred product is due for a lookup. */
export function RefreshProgressCard(): ReactNode {
  const { t } = useTranslation();
  const { dueCount, isRefreshing } = useAppSelector(state => state.products);
  return (
    dueCount > 0 && (
      <StatusCard
        tone='info'
        icon={isRefreshing ? 'refresh' : 'cloud-off-outline'}
        title={t(`products.refresh.${isRefreshing ? 'active' : 'waiting'}`, { count: dueCount })}
      />
    )
  );
}
