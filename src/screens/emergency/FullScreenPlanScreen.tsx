import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdrenalineBanner } from '@/components/organisms/emergency/AdrenalineBanner';
import { ContactCallList } from '@/components/organisms/emergency/ContactCallList';
import { EmergencyActions } from '@/components/organisms/emergency/EmergencyActions';
import { PlanHeader } from '@/components/organisms/emergency/PlanHeader';
import { PlanMedicines } from '@/components/organisms/emergency/PlanMedicines';
import { PlanSections } from '@/components/organisms/emergency/PlanSections';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import type { ScreenProps } from '@/screens/routes';

export function FullScreenPlanScreen({ route }: ScreenProps<'FullScreenPlan'>): ReactNode {
  const { t } = useTranslation();
  const { childId, reactionDraft, areStepsFirst } = route.params;
  const { source, result } = usePlanSource(childId);
  const { child } = source.profile;
  useWakeLock();

  return (
    <ScreenTemplate
      title={t('emergency.childTitle', { name: child.name })}
      footer={<EmergencyActions childId={childId} reactionDraft={reactionDraft} />}
    >
      <AdrenalineBanner child={child} reactionDraft={reactionDraft} />
      <PlanHeader source={source} />
      <PlanSections isLarge source={source} result={result} areStepsFirst={areStepsFirst} />
      <ContactCallList isLarge contacts={source.contacts} />
      <PlanMedicines source={source} />
    </ScreenTemplate>
  );
}
