import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { formatList } from '@/presenters/formatters';
import { deletionsApi } from '@/store/sync/deletionsApi';

/** Opens Recently deleted after the last child's deletion, when Settings cannot be reached. */
export function DeletedChildPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: items = [] } = deletionsApi.useListDeletedItemsQuery({});
  const names = items.flatMap(({ record }) => (record?.recordType === 'child' ? record.name : []));
  const hasNotice = items.some(item => item.expiresAt === null);

  return (
    names.length > 0 && (
      <StatusCard
        tone={hasNotice ? 'warning' : 'neutral'}
        icon='delete-restore'
        title={t('deletions.noticeTitle', { titles: formatList(names) })}
        description={t(hasNotice ? 'deletions.noticeDescription' : 'deletions.hint')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    )
  );
}
