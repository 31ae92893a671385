import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ChildDialog } from '@/components/organisms/children/ChildDialog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfiles } from '@/hooks/useFamily';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { Child } from '@/schemas/child';
import type { Reaction } from '@/schemas/reaction';
import { moveReaction } from '@/store/diary/doseThunks';

export function MoveEntryButton({ reaction }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [isChoosing, setIsChoosing] = useState(false);
  const siblings = useChildProfiles().filter(({ child }) => child.id !== reaction.childId);
  const moveAction = useAsyncAction('moveReaction', async ({ id: childId, name }: Child) => {
    setIsChoosing(false);
    await dispatch(moveReaction(reaction, childId));
    navigation.dispatch(CommonActions.setParams({ childId }));
    showSnackbar({ text: t('diary.move.done', { name }) });
  });

  return (
    siblings.length > 0 && (
      <>
        <ActionButton
          variant='text'
          icon='account-switch-outline'
          label={t('diary.move.label')}
          onPress={() => setIsChoosing(true)}
        />
        {isChoosing && (
          <ChildDialog
            title={t('diary.move.title')}
            description={t('diary.move.description')}
            profiles={siblings}
            onSelect={moveAction.run}
            onDismiss={() => setIsChoosing(false)}
          />
        )}
      </>
    )
  );
}
