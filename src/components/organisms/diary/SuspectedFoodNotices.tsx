import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfiles } from '@/hooks/useFamily';
import { formatReactionNote } from '@/presenters/diaryText';
import { formatAllergenList } from '@/presenters/formatters';

/** One card for each diary entry among `suspects`. It opens the entry, where the parent decides. */
export function SuspectedFoodNotices({ suspects }: { suspects: SuspectedFood[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const profiles = useChildProfiles();
  const suspectsByReactionId = new Map(suspects.map(suspect => [suspect.reaction.id, suspect]));

  return [...suspectsByReactionId].map(([reactionId, suspect]) => (
    <StatusCard
      key={reactionId}
      tone='warning'
      icon='notebook-outline'
      title={formatReactionNote(suspect, profiles, dates)}
      description={t('diary.suspects.noteHint', {
        names: formatAllergenList(
          suspects.filter(item => item.reaction.id === reactionId).map(item => item.allergen)
        ),
      })}
      onPress={() =>
        navigation.navigate('Reaction', { childId: suspect.reaction.childId, reactionId })
      }
    />
  ));
}
