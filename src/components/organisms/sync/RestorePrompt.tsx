import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';

export function RestorePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const isSearching = state === 'syncing' || state === 'waiting';
  return (
    <StatusCard
      tone='primary'
      icon='cloud-download-outline'
      title={isSearching ? t('sync.restore.searching') : t('sync.restore.promptTitle')}
      description={t('sync.restore.promptDescription')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
