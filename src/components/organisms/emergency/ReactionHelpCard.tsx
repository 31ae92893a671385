import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Column } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useChildProfile } from '@/hooks/useFamily';

interface ReactionHelpCardProps {
  childId: string;
  title?: string;
  description?: string;
  /** Adds a button that starts a diary entry with this suspected food. */
  food?: string;
}

/** Links a form to the emergency plan. Each destination opens above the form, which keeps its draft. */
export function ReactionHelpCard({
  childId,
  title,
  description,
  food,
}: ReactionHelpCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useChildProfile(childId).child;

  return (
    <StatusCard
      tone='danger'
      icon='alert-octagon'
      title={title ?? t('emergency.help.title', { name })}
      description={description}
    >
      <Column gap='xs'>
        <ActionButton
          variant='emergency'
          icon='medical-bag'
          label={t('emergency.help.openPlan')}
          onPress={() => navigation.navigate('EmergencyPlan', { childId })}
        />
        {food !== undefined && (
          <ActionButton
            variant='emergencyTonal'
            icon='notebook-outline'
            label={t('emergency.help.addDiaryEntry')}
            onPress={() => navigation.navigate('EditReaction', { childId, food })}
          />
        )}
      </Column>
    </StatusCard>
  );
}
