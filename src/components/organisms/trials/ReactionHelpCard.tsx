import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Column } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useChildProfile } from '@/hooks/useFamily';

/** Both destinations open above the current form, which keeps its draft. */
export function ReactionHelpCard({ childId, food }: { childId: string; food: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useChildProfile(childId).child;

  return (
    <StatusCard tone='danger' icon='alert-octagon' title={t('trials.reactionHelp.title', { name })}>
      <Column gap='xs'>
        <ActionButton
          variant='emergency'
          icon='medical-bag'
          label={t('trials.reactionHelp.openPlan')}
          onPress={() => navigation.navigate('EmergencyPlan', { childId })}
        />
        <ActionButton
          variant='emergencyTonal'
          icon='notebook-outline'
          label={t('trials.reactionHelp.addDiaryEntry')}
          onPress={() => navigation.navigate('EditReaction', { childId, food })}
        />
      </Column>
    </StatusCard>
  );
}
