import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MergeableRecord } from '@/domain/sync/duplicateRecords';
import { formatRecordHeading, formatTitleList } from '@/presenters/conflictText';
import { conflictsApi } from '@/store/sync/conflictsApi';

import { useRecordTextContext } from './useRecordTextContext';

interface DuplicateNotice {
  title: string;
  description: string;
  onPress: () => void;
}

/** Returns null unless a record among `records`, or by default any record, may be a duplicate. */
export function useDuplicateNotice(records?: MergeableRecord[]): DuplicateNotice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextContext = useRecordTextContext();
  const { currentData: pairs = [] } = conflictsApi.useListDuplicateRecordPairsQuery();
  const isIncluded = ({ id }: MergeableRecord): boolean =>
    records?.some(record => record.id === id) ?? true;
  const titles = pairs
    .flatMap(pair => pair.records.find(isIncluded) ?? [])
    .map(record => formatRecordHeading(record, getTextContext(record)).sentenceName);
  if (titles.length === 0) {
    return null;
  }

  return {
    title: t('duplicates.records.noticeTitle', { count: titles.length }),
    description: t('duplicates.records.noticeDescription', { titles: formatTitleList(titles) }),
    onPress: () => navigation.navigate('Conflicts'),
  };
}
