import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useLinkedReaction } from '@/hooks/diary/useLinkedReaction';
import { formatSymptoms } from '@/presenters/diaryText';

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
  const reaction = useLinkedReaction({ recordId, pausedAt: pausedAt ?? null });

  if (!reaction) {
    return (
      reaction === null && (
        <StatusCard tone='neutral' icon='notebook-outline' description={t('diary.link.pending')} />
      )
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
