import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ChildDialog } from '@/components/organisms/children/ChildDialog';
import { listUsedDevices } from '@/domain/medicines/doseTransfer';
import { useReactionDoses } from '@/hooks/diary/useReactionDoses';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfiles } from '@/hooks/useFamily';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatChildNames } from '@/presenters/formatters';
import type { Child } from '@/schemas/child';
import type { Reaction } from '@/schemas/reaction';
import { moveReaction } from '@/store/diary/entryThunks';

import { UsedDevicesDialog } from './UsedDevicesDialog';

export function MoveEntryButton({ reaction }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [isChoosing, setIsChoosing] = useState(false);
  const [targetChild, setTargetChild] = useState<Child | null>(null);
  const profiles = useChildProfiles();
  const siblings = profiles.filter(({ child }) => child.id !== reaction.childId);
  const ownerName = formatChildNames(profiles, [reaction.childId]);
  // If either query has no data, nothing is asked and every device stays used.
  const { data: doses = [] } = useReactionDoses(reaction.childId, reaction.id);
  const { data: medicines = [] } = useMedicines({ childId: reaction.childId });
  const devices = listUsedDevices(doses, medicines);
  const moveAction = useAsyncAction(
    'moveReaction',
    async ({ id: childId, name }: Child, unusedDeviceIds: string[]) => {
      setTargetChild(null);
      await dispatch(moveReaction(reaction, { childId, unusedDeviceIds }));
      navigation.dispatch(CommonActions.setParams({ childId }));
      showSnackbar({ text: t('diary.move.done', { name }) });
    }
  );

  function selectChild(child: Child): void {
    setIsChoosing(false);
    if (devices.length > 0) {
      setTargetChild(child);
    } else {
      moveAction.run(child, []);
    }
  }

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
            description={t(
              reaction.source ? 'diary.move.linkedDescription' : 'diary.move.description',
              { name: ownerName }
            )}
            profiles={siblings}
            onSelect={selectChild}
            onDismiss={() => setIsChoosing(false)}
          />
        )}
        {targetChild && (
          <UsedDevicesDialog
            ownerName={ownerName}
            devices={devices}
            medicines={medicines}
            onConfirm={unusedDeviceIds => moveAction.run(targetChild, unusedDeviceIds)}
            onDismiss={() => setTargetChild(null)}
          />
        )}
      </>
    )
  );
}
