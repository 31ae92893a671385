import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { useRecord } from '@/hooks/useRecords';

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
  const navigation = useNavigation();
  const { data: reaction } = useRecord('reaction', reactionId);

  return (
    (isFormOpen || reaction) && (
      <ActionButton
        variant='outlined'
        icon='notebook-edit-outline'
        label={t('emergency.timer.openDiary')}
        onPress={() =>
          isFormOpen
            ? navigation.dispatch(StackActions.popTo('EditReaction', { childId }, { merge: true }))
            : navigation.navigate('EditReaction', { childId, reactionId })
        }
      />
    )
  );
}
