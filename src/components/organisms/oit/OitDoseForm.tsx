import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { createPrescribedDose, getPrescriptionAt } from '@/domain/oit/prescriptions';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createOitDoseFormSchema,
  getOitDoseFormValues,
  type OitDoseFields,
} from '@/schemas/forms/oitDoseForm';
import { COFACTORS, OIT_DOSE_STATUSES, type OitDose, type OitPlan } from '@/schemas/oit';

import { DoseReactionFields } from './DoseReactionFields';
import { ExtraDoseWarning } from './ExtraDoseWarning';
import { LastOitDoseCard } from './LastOitDoseCard';
import { OitDoseAmountField } from './OitDoseAmountField';

interface OitDoseFormProps {
  title: string;
  plan: OitPlan;
  doseId: string;
  /** Null for a new dose. */
  dose: OitDose | null;
  /** The plan's other doses, newest first. */
  latestDoses: OitDose[];
  onSubmit: (fields: OitDoseFields) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function OitDoseForm({
  title,
  plan,
  doseId,
  dose,
  latestDoses,
  onSubmit,
  onDelete,
}: OitDoseFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const initialDose = dose ?? createPrescribedDose(plan, clock.getNow());
  const form = useZodForm(
    createOitDoseFormSchema(clock.getNow),
    getOitDoseFormValues(initialDose, getPrescriptionAt(plan, initialDose.takenAt).doseMg)
  );
  const { control } = form;

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('oit.dose.save')}
      onSubmit={onSubmit}
      deletion={dose ? { label: t('oit.dose.delete'), onDelete } : undefined}
    >
      <Column>
        <ExtraDoseWarning control={control} plan={plan} doseId={doseId} />
        {!dose && (
          <>
            <LastOitDoseCard latestDoses={latestDoses} />
            <StatusCard
              tone='info'
              icon='clipboard-text-outline'
              title={t('oit.plan.clinicRules')}
              description={plan.clinicRules || t('oit.plan.noClinicRules')}
            />
          </>
        )}
        <DateTimeField control={control} name='takenAt' label={t('oit.dose.date')} />
      </Column>
      <ChoiceField
        control={control}
        name='status'
        label={t('oit.dose.status')}
        options={OIT_DOSE_STATUSES.map(value => ({ value, label: t(`oit.statuses.${value}`) }))}
      />
      <OitDoseAmountField control={control} plan={plan} />
      <DoseReactionFields control={control} plan={plan} />
      <MultiChoiceField
        control={control}
        name='cofactors'
        label={t('oit.dose.cofactors')}
        options={COFACTORS.map(value => ({ value, label: t(`oit.cofactors.${value}`) }))}
      />
      <TextField control={control} name='notes' label={t('oit.dose.notes')} multiline />
    </FormTemplate>
  );
}
