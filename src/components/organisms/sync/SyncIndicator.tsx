import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';

import { SYNC_APPEARANCES } from './syncAppearance';

export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, title } = useSyncSummary();
  return (
    <IconAction
      icon={SYNC_APPEARANCES[state].icon}
      label={t('sync.indicatorLabel', { status: title })}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
