import { useTranslation } from 'react-i18next';

import type { CloudProvider } from '@/services/sync';
import { enableSync } from '@/store/sync/syncThunks';

import { useAppDispatch } from '../useAppStore';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

export function useEnableSync(): AsyncAction<[CloudProvider]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAsyncAction(
    'enableSync',
    provider => dispatch(enableSync(provider)),
    t('sync.signInFailed')
  );
}
