import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { useLastSyncedText } from '@/hooks/sync/useLastSyncedText';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';

import { SYNC_APPEARANCES } from './syncAppearance';

export function SyncSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, title, description } = useSyncSummary();
  const lastSyncedText = useLastSyncedText();

  return (
    <Section title={t('sync.sectionTitle')}>
      <ListGroup>
        <ListRow
          title={title}
          description={(state === 'synced' && lastSyncedText) || description}
          leading={<IconBadge {...SYNC_APPEARANCES[state]} />}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          title={t('backup.title')}
          description={t('backup.hint')}
          leading={<IconBadge icon='archive-outline' />}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('deletions.title')}
          description={t('deletions.hint')}
          leading={<IconBadge icon='delete-restore' />}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </ListGroup>
    </Section>
  );
}
