import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/molecules/HomeTile';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { Reaction } from '@/schemas/reaction';

export function DiaryTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const { data, isIncomplete } = useRecords({
    recordType: 'reaction',
    childId,
    order: 'descending',
    limit: 1,
  });

  function formatSummary([latest]: Reaction[]): string {
    return latest
      ? t('diary.tile.latest', { time: formatRelativeDay(latest.occurredAt, now) })
      : t('diary.tile.empty');
  }

  return (
    <HomeTile
      icon='notebook-outline'
      title={t('diary.title')}
      summary={data && !isIncomplete ? formatSummary(data) : undefined}
      onPress={() => navigation.navigate('Diary', { childId })}
    />
  );
}
