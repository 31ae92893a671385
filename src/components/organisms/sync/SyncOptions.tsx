import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { useEnableSync } from '@/hooks/sync/useEnableSync';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { CloudProvider } from '@/services/sync';
import { disableSync } from '@/store/sync/syncThunks';

export function SyncOptions({ provider }: { provider: CloudProvider }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state } = useSyncSummary();
  const otherProviders = useServices().cloudProviders.filter(({ id }) => id !== provider.id);
  const enableAction = useEnableSync();
  const disableAction = useAsyncAction('disableSync', () => dispatch(disableSync()));

  return (
    <ListGroup>
      {provider.signIn && (
        <ListRow
          title={t('sync.switchAccount')}
          leading={<IconBadge icon='account-switch-outline' tone='neutral' />}
          onPress={() => enableAction.run(provider)}
        />
      )}
      {otherProviders.map(option => (
        <ListRow
          key={option.id}
          title={t('sync.switchProvider', { provider: t(`sync.providers.${option.id}`) })}
          leading={<IconBadge icon='swap-horizontal' tone='neutral' />}
          onPress={() => enableAction.run(option)}
        />
      ))}
      <ListRow
        title={state === 'signedOut' ? t('sync.keepDisabled') : t('sync.disable')}
        description={t('sync.disableHint')}
        leading={<IconBadge icon='cloud-off-outline' tone='neutral' />}
        onPress={disableAction.run}
      />
    </ListGroup>
  );
}
