import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { getFieldValues } from '@/domain/records/fieldValues';
import { formatDisputedText } from '@/presenters/emergencyText';
import type { OitPlan } from '@/schemas/oit';

/** Opens the plan's form while `plan` has no rules. */
export function ClinicRulesCard({ plan }: { plan: OitPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = formatDisputedText(getFieldValues(plan, 'clinicRules'));

  function openPlanEditor(): void {
    navigation.navigate('EditOitPlan', { childId: plan.childId, planId: plan.id });
  }

  return (
    <StatusCard
      tone='info'
      icon='clipboard-text-outline'
      title={t('oit.plan.clinicRules')}
      description={rules || t('oit.plan.noClinicRules')}
      onPress={rules ? undefined : openPlanEditor}
    />
  );
}
