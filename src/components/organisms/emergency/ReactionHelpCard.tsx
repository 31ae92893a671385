import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useChildProfile } from '@/hooks/useFamily';

interface ReactionHelpCardProps {
  childId: string;
  title?: string;
  description?: string;
}

/** Links a form to the emergency plan. The plan opens above the form, which keeps its draft. */
export function ReactionHelpCard({
  childId,
  title,
  description,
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
      <ActionButton
        variant='emergency'
        icon='medical-bag'
        label={t('emergency.help.openPlan')}
        onPress={() => navigation.navigate('EmergencyPlan', { childId })}
      />
    </StatusCard>
  );
}
