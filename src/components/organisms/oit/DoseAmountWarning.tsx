import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import {
  findPrescriptionAfter,
  getPrescriptionAt,
  hasUnprescribedAmount,
} from '@/domain/oit/prescriptions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import { createDoseMgSchema } from '@/schemas/forms/oitPlanForm';
import type { OitPlan } from '@/schemas/oit';

interface DoseAmountWarningProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
}

/** Compares the amount with the prescription at the dose's time. */
export function DoseAmountWarning({ control, plan }: DoseAmountWarningProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const now = useNow();
  const [takenAt, status, doseMgByStatus] = useWatch({
    control,
    name: ['takenAt', 'status', 'doseMgByStatus'],
  });
  const prescription = getPrescriptionAt(plan, takenAt);
  const doseMg =
    status === 'skipped' ? 0 : createDoseMgSchema().safeParse(doseMgByStatus[status]).data;
  const isUnprescribed =
    doseMg !== undefined && hasUnprescribedAmount({ status, doseMg, takenAt }, plan);
  const nextPrescription = findPrescriptionAfter(plan, takenAt);
  const startedAt = nextPrescription?.doseMg === doseMg ? nextPrescription?.startedAt : undefined;
  const title = t('oit.warnings.amountTitle', { doseMg: prescription.doseMg });
  useAnnouncement(isUnprescribed ? title : null);

  return (
    isUnprescribed && (
      <StatusCard
        tone='warning'
        icon='alert'
        title={title}
        description={
          startedAt
            ? t('oit.warnings.laterPrescription', { doseMg, time: formatDateTime(startedAt, now) })
            : t('oit.warnings.amountDescription')
        }
      >
        {startedAt ? (
          <ActionButton
            variant='outlined'
            label={t('oit.warnings.correctStart')}
            onPress={() =>
              navigation.navigate('EditOitPrescription', {
                childId: plan.childId,
                planId: plan.id,
                startedAt,
              })
            }
          />
        ) : null}
      </StatusCard>
    )
  );
}
