import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getSourceKey } from '@/domain/diary/reactionSources';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatSymptoms } from '@/presenters/diaryText';
import { diaryApi } from '@/store/diary/diaryApi';
import { recreateEntry } from '@/store/diary/entryThunks';
import type { SourceLink } from '@/store/diary/sourceLinks';

interface DiaryLinkProps {
  childId: string;
  /** The trial entry, ladder step or OIT dose. It need not be stored yet. */
  recordId: string;
  /** Identifies one pause of a ladder step. */
  pausedAt?: string;
}

export function DiaryLink({ childId, recordId, pausedAt }: DiaryLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { currentData: link } = diaryApi.useFindSourceLinkQuery(
    getSourceKey({ recordId, pausedAt: pausedAt ?? null })
  );
  const addAction = useAsyncAction('recreateDiaryEntry', (sourceLink: SourceLink) =>
    dispatch(recreateEntry(sourceLink))
  );

  if (!link) {
    return (
      link === null && (
        <StatusCard tone='neutral' icon='notebook-outline' description={t('diary.link.pending')} />
      )
    );
  }
  const [reaction] = link.reactions;
  if (!reaction) {
    return (
      <ActionButton
        variant='outlined'
        icon='notebook-outline'
        label={t('diary.link.add')}
        onPress={() => addAction.run(link)}
      />
    );
  }
  return (
    <StatusCard
      tone='plain'
      icon='notebook-outline'
      title={t('diary.link.open')}
      description={formatSymptoms(reaction) || t('diary.link.openHint')}
      onPress={() => navigation.navigate('Reaction', { childId, reactionId: reaction.id })}
    />
  );
}
