import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { formatFrequency } from '@/presenters/oitText';
import { createDoseMgSchema, type PrescriptionFormValues } from '@/schemas/forms/oitPlanForm';
import type { Prescription } from '@/schemas/oit';

const DAILY_DOSE_COUNTS = [1, 2, 3];

type PrescribedDoseValues = Pick<
  PrescriptionFormValues,
  'doseMg' | 'measuredAmount' | 'dailyDoseCount'
>;

/** Warns when `doseMg` changed and `measuredAmount`, which carers dose by, did not. */
function StaleAmountWarning({ baseline }: { baseline: Prescription }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PrescribedDoseValues>();
  const [doseText, measuredAmount] = useWatch({ control, name: ['doseMg', 'measuredAmount'] });
  const { data: doseMg = baseline.doseMg } = createDoseMgSchema().safeParse(doseText);
  const isStale =
    doseMg !== baseline.doseMg &&
    measuredAmount !== '' &&
    measuredAmount === baseline.measuredAmount;

  return (
    isStale && <StatusCard tone='warning' icon='alert' description={t('oit.plan.staleAmount')} />
  );
}

/** Requires a `FormProvider`. `baseline` is the prescription that the form corrects or follows. */
export function PrescribedDoseFields({ baseline }: { baseline?: Prescription }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PrescribedDoseValues>();

  return (
    <>
      <TextField
        control={control}
        name='doseMg'
        label={t('oit.plan.doseMg')}
        hint={t('oit.plan.doseHint')}
        inputMode='decimal'
      />
      {baseline && <StaleAmountWarning baseline={baseline} />}
      <TextField
        control={control}
        name='measuredAmount'
        label={t('oit.plan.measuredAmount')}
        hint={t('oit.plan.measuredAmountHint')}
      />
      <ChoiceField
        control={control}
        name='dailyDoseCount'
        label={t('oit.plan.dailyDoseCount')}
        options={DAILY_DOSE_COUNTS.map(value => ({ value, label: formatFrequency(value) }))}
      />
    </>
  );
}
