import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import { FoodBadge } from '@/components/organisms/trials/FoodBadge';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatOitSchedule, formatPrescribedDose } from '@/presenters/oitText';
import type { OitPlan } from '@/schemas/oit';

export function OitPlanCard({ plan }: { plan: OitPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();

  return (
    <ListCard
      title={t('oit.planTitle', { food: plan.food })}
      description={joinDetails(formatPrescribedDose(plan), formatOitSchedule(plan, formatter))}
      leading={<FoodBadge food={plan.food} />}
      onPress={() => navigation.navigate('OitPlan', { childId: plan.childId, planId: plan.id })}
    >
      {plan.active ? (
        <StatusChip tone='info' icon='play-circle-outline' label={t('oit.plan.active')} />
      ) : (
        <StatusChip tone='neutral' icon='stop-circle-outline' label={t('oit.plan.ended')} />
      )}
    </ListCard>
  );
}
