import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { StatusCard, type StatusCardProps } from '@/components/molecules/StatusCard';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useAppStore';

import { SYNC_APPEARANCES } from './syncAppearance';
import { TransferProgress } from './TransferProgress';

export function SyncStatusCard(props: Pick<StatusCardProps, 'isProminent' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { state, provider, title, description } = useSyncSummary();
  const percent = useAppSelector(({ sync }) => sync.syncPercent);
  return (
    <StatusCard {...SYNC_APPEARANCES[state]} title={title} description={description} {...props}>
      {state === 'syncing' && percent !== null && (
        <TransferProgress label={title} percent={percent} />
      )}
      {state === 'signedOut' && !provider?.signIn && (
        <Caption>{t('sync.deviceSignInHint')}</Caption>
      )}
    </StatusCard>
  );
}
