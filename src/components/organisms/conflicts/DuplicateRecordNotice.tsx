import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { MergeableRecord } from '@/domain/sync/duplicateRecords';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { formatRecordHeading, formatTitleList } from '@/presenters/conflictText';
import { conflictsApi } from '@/store/sync/conflictsApi';

/** Names the records that a child may have twice: those among `records`, or by default any. */
export function DuplicateRecordNotice({ records }: { records?: MergeableRecord[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextContext = useRecordTextContext();
  const { currentData: pairs = [] } = conflictsApi.useListDuplicateRecordPairsQuery();
  const isIncluded = ({ id }: MergeableRecord): boolean =>
    records?.some(record => record.id === id) ?? true;
  const titles = pairs
    .flatMap(pair => pair.records.find(isIncluded) ?? [])
    .map(record => formatRecordHeading(record, getTextContext(record)).sentenceName);

  return (
    titles.length > 0 && (
      <StatusCard
        tone='warning'
        icon='call-merge'
        title={t('duplicates.records.noticeTitle', { count: titles.length })}
        description={t('duplicates.records.noticeDescription', { titles: formatTitleList(titles) })}
        onPress={() => navigation.navigate('Conflicts')}
      />
    )
  );
}
