import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

interface DiaryEntryButtonProps {
  childId: string;
  reactionId: string;
  /** True when the entry's form is lower in the stack. */
  isFormOpen: boolean;
}

/** Renders nothing for an entry that was deleted or never saved. */
export function DiaryEntryButton({
  childId,
  reactionId,
  isFormOpen,
}: DiaryEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'AdrenalineTimer'>['navigation']>();
  const { data: reaction } = useRecord('reaction', reactionId);

  return (
    (isFormOpen || reaction) && (
      <ActionButton
        variant='outlined'
        icon='notebook-edit-outline'
        label={t('emergency.timer.openDiary')}
        onPress={() =>
          isFormOpen
            ? navigation.popTo('EditReaction', { childId }, { merge: true })
            : navigation.navigate('EditReaction', { childId, reactionId })
        }
      />
    )
  );
}
