import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { formatTitleList } from '@/presenters/conflictText';
import { formatDeletedHeading } from '@/presenters/deletionText';
import { deletionsApi } from '@/store/sync/deletionsApi';

/** Names what a deletion removed without this parent's knowledge, until the notice is opened. */
export function DeletionNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextContext = useRecordTextContext();
  const { currentData: items = [] } = deletionsApi.useListDeletedItemsQuery({ hasNotice: true });
  const titles = items.map(item => formatDeletedHeading(item, getTextContext(item)).sentenceName);

  return (
    items.length > 0 && (
      <StatusCard
        tone='warning'
        icon='delete-alert-outline'
        title={t('deletions.noticeTitle', { titles: formatTitleList(titles) })}
        description={t(
          items.some(item => item.unseenCount > 0)
            ? 'deletions.unseenNoticeDescription'
            : 'deletions.noticeDescription'
        )}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    )
  );
}
