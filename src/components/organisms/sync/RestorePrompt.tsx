import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useAppStore';
import { isImportInterrupted, isRestoreStalled } from '@/store/sync/syncSlice';

export function RestorePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const isSearching = state === 'syncing' || state === 'waiting';
  const isUnfinished = useAppSelector(
    ({ sync }) =>
      isImportInterrupted(sync) ||
      (!isSearching && (isRestoreStalled(sync) || sync.missingRecordCount > 0))
  );
  const openRestore = (): void => navigation.navigate('Restore');

  return isUnfinished ? (
    <StatusCard
      tone='warning'
      icon='cloud-alert-outline'
      title={t('sync.restore.unfinishedTitle')}
      description={t('sync.restore.unfinishedPrompt')}
      onPress={openRestore}
    />
  ) : (
    <StatusCard
      tone='primary'
      icon='cloud-download-outline'
      title={isSearching ? t('sync.restore.searching') : t('sync.restore.promptTitle')}
      description={t('sync.restore.promptDescription')}
      onPress={openRestore}
    />
  );
}
