import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { getCurrentPrescription } from '@/domain/oit/prescriptions';
import type { OitPlan } from '@/schemas/oit';

interface PrescriptionButtonsProps {
  plan: OitPlan;
  onOpen: (params: ReactNavigation.RootParamList['EditOitPrescription']) => void;
}

export function PrescriptionButtons({ plan, onOpen }: PrescriptionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { startedAt } = getCurrentPrescription(plan);
  const routeParams = { childId: plan.childId, planId: plan.id };

  return (
    <ButtonRow>
      <ActionButton
        variant='text'
        icon='plus'
        label={t('oit.prescription.new.open')}
        onPress={() => onOpen(routeParams)}
      />
      <ActionButton
        variant='text'
        icon='pencil-outline'
        label={t('oit.prescription.correction.open')}
        aria-label={t('oit.prescription.correction.openLabel')}
        onPress={() => onOpen({ ...routeParams, startedAt })}
      />
    </ButtonRow>
  );
}
