import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { StatusCard } from '@/components/molecules/StatusCard';
import { BackupImportRow } from '@/components/organisms/sync/BackupImportRow';
import { BackupProgressCard } from '@/components/organisms/sync/BackupProgressCard';
import { SyncMainAction } from '@/components/organisms/sync/SyncMainAction';
import { SyncNotices } from '@/components/organisms/sync/SyncNotices';
import { SyncStatusCard } from '@/components/organisms/sync/SyncStatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useBackupImport } from '@/hooks/sync/useBackupImport';
import { useEnableSync } from '@/hooks/sync/useEnableSync';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useServices } from '@/hooks/useServices';

import { ImportReviewStep } from './ImportReviewStep';

/** Part of the first run. The navigator closes it when the first child is stored. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const backupImport = useBackupImport();
  const { cloudProviders } = useServices();
  const { state } = useSyncSummary();
  const enableAction = useEnableSync();

  if (backupImport.review) {
    return <ImportReviewStep {...backupImport.review} />;
  }
  return (
    <ScreenTemplate title={t('sync.restore.title')} footer={state !== 'off' && <SyncMainAction />}>
      {state === 'synced' && (
        <StatusCard
          tone='info'
          icon='cloud-search-outline'
          title={t('sync.restore.emptyTitle')}
          description={t('sync.restore.emptyDescription')}
        />
      )}
      {state !== 'synced' && state !== 'off' && <SyncStatusCard />}
      <SyncNotices />
      <BackupProgressCard />
      {state === 'off' && (
        <EmptyState
          picture='cloud'
          title={t('sync.restore.heading')}
          description={t('sync.restore.description')}
        />
      )}
      <ListGroup>
        {cloudProviders.map(provider => (
          <ListRow
            key={provider.id}
            title={t('sync.restore.fromProvider', { provider: t(`sync.providers.${provider.id}`) })}
            description={t('sync.restore.fromProviderHint')}
            leading={<IconBadge icon='cloud-download-outline' />}
            onPress={() => enableAction.run(provider)}
          />
        ))}
        <BackupImportRow backupImport={backupImport} />
      </ListGroup>
    </ScreenTemplate>
  );
}
