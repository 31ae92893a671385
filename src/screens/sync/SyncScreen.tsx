import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Column } from '@/components/atomic/Layout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { SyncMainAction } from '@/components/organisms/sync/SyncMainAction';
import { SyncNotices } from '@/components/organisms/sync/SyncNotices';
import { SyncOptions } from '@/components/organisms/sync/SyncOptions';
import { SyncStatusCard } from '@/components/organisms/sync/SyncStatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useLastSyncedText } from '@/hooks/sync/useLastSyncedText';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { layout } from '@/styles/layout';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useServices().cloudProviders.length > 0;
  const { provider, title, description } = useSyncSummary();
  const lastSyncedText = useLastSyncedText();
  useAnnouncement(title);

  return (
    <ScreenTemplate title={t('sync.title')} footer={isAvailable && <SyncMainAction />}>
      {provider ? (
        <Column>
          <SyncStatusCard isProminent />
          {lastSyncedText !== null && (
            <Caption style={layout.centeredText}>{lastSyncedText}</Caption>
          )}
        </Column>
      ) : (
        <EmptyState picture='cloud' title={title} description={description} />
      )}
      <SyncNotices />
      {provider && <SyncOptions provider={provider} />}
      {isAvailable && (
        <Section title={t('sync.about.title')}>
          <ListGroup>
            <ListRow
              title={t('sync.about.privacyTitle')}
              description={t('sync.about.privacyDescription')}
              leading={<IconBadge icon='lock-outline' />}
            />
            <ListRow
              title={t('sync.about.familyTitle')}
              description={t('sync.about.familyDescription')}
              leading={<IconBadge icon='account-multiple-outline' />}
            />
          </ListGroup>
        </Section>
      )}
    </ScreenTemplate>
  );
}
