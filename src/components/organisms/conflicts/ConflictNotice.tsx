import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { formatRecordHeading, formatTitleList } from '@/presenters/conflictText';
import { conflictsApi } from '@/store/sync/conflictsApi';

/** Renders nothing while no record has a conflict. */
export function ConflictNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextContext = useRecordTextContext();
  const { currentData: disputes = [] } = conflictsApi.useListDisputedRecordsQuery();
  const titles = disputes.map(
    ({ record }) => formatRecordHeading(record, getTextContext(record)).sentenceName
  );

  return (
    disputes.length > 0 && (
      <StatusCard
        tone='warning'
        icon='compare-horizontal'
        title={t('conflicts.count', {
          count: disputes.flatMap(dispute => dispute.conflicts).length,
        })}
        description={t('conflicts.noticeDescription', { titles: formatTitleList(titles) })}
        onPress={() => navigation.navigate('Conflicts')}
      />
    )
  );
}
