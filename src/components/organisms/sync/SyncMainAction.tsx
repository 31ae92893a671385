import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useEnableSync } from '@/hooks/sync/useEnableSync';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { CloudProvider } from '@/services/sync';
import { syncRequested } from '@/store/sync/syncSlice';
import { acceptAccountChange } from '@/store/sync/syncThunks';

function AcceptAccountButton({ provider }: { provider: CloudProvider }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptAction = useAsyncAction('acceptAccountChange', () => {
    setIsConfirming(false);
    return dispatch(acceptAccountChange(provider));
  });

  return (
    <>
      <ActionButton
        label={t('sync.accountChange.open')}
        isPending={acceptAction.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={t('sync.accountChange.title')}
          description={t('sync.accountChange.description', {
            provider: t(`sync.providers.${provider.id}`),
          })}
          action={{ label: t('sync.accountChange.confirm'), onPress: acceptAction.run }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The Sync screen's pinned button: the next step from the current state. */
export function SyncMainAction(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cloudProviders, systemUi } = useServices();
  const { state, provider } = useSyncSummary();
  const enableAction = useEnableSync();

  if (!provider) {
    return cloudProviders.map((option, index) => (
      <ActionButton
        key={option.id}
        variant={index === 0 ? 'primary' : 'outlined'}
        label={t('sync.enable', { provider: t(`sync.providers.${option.id}`) })}
        isPending={enableAction.isPending}
        onPress={() => enableAction.run(option)}
      />
    ));
  }
  if (state === 'accountChanged') {
    return <AcceptAccountButton provider={provider} />;
  }
  if (state === 'signInRequired') {
    return (
      <ActionButton
        label={t('sync.signIn', { provider: t(`sync.providers.${provider.id}`) })}
        isPending={enableAction.isPending}
        onPress={() => enableAction.run(provider)}
      />
    );
  }
  if (state === 'signedOut') {
    return (
      <ActionButton
        label={t('sync.openDeviceSettings')}
        onPress={() => void systemUi.openAppSettings()}
      />
    );
  }
  return (
    <ActionButton
      icon='sync'
      label={t('sync.syncNow')}
      isPending={state === 'syncing'}
      onPress={() => dispatch(syncRequested())}
    />
  );
}
