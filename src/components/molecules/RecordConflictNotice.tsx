import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';

/** Opens the conflicts in place of a form, which would not show the resolved value. */
export function RecordConflictNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusCard
      tone='warning'
      icon='compare-horizontal'
      title={t('conflicts.recordNoticeTitle')}
      description={t('conflicts.recordNoticeDescription')}
      onPress={() => navigation.dispatch(StackActions.replace('Conflicts'))}
    />
  );
}
