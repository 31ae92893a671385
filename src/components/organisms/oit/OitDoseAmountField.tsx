import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getPrescriptionAt, hasUnprescribedAmount } from '@/domain/oit/prescriptions';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import { createDoseMgSchema } from '@/schemas/forms/oitPlanForm';
import type { OitPlan } from '@/schemas/oit';

interface OitDoseAmountFieldProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
}

/** Compares the amount with the prescription at the dose's time. A skipped dose has no amount. */
export function OitDoseAmountField({ control, plan }: OitDoseAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const [takenAt, status, doseMgByStatus] = useWatch({
    control,
    name: ['takenAt', 'status', 'doseMgByStatus'],
  });
  if (status === 'skipped') {
    return null;
  }
  const prescription = getPrescriptionAt(plan, takenAt);
  const doseMg = createDoseMgSchema().safeParse(doseMgByStatus[status]).data;

  return (
    <>
      <TextField
        key={status}
        control={control}
        name={`doseMgByStatus.${status}`}
        label={t('oit.dose.doseMg')}
        hint={
          status === 'partial'
            ? t('oit.dose.partialHint', { doseMg: prescription.doseMg })
            : undefined
        }
        inputMode='decimal'
      />
      {doseMg !== undefined && hasUnprescribedAmount({ status, doseMg }, prescription) && (
        <StatusCard
          tone='warning'
          icon='alert'
          title={t('oit.warnings.amountTitle', { doseMg: prescription.doseMg })}
          description={t('oit.warnings.amountDescription')}
        />
      )}
    </>
  );
}
