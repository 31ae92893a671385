import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import {
  getPrefillDoseMg,
  getPrescriptionAt,
  getPrescriptionVariants,
} from '@/domain/oit/prescriptions';
import { useNow } from '@/hooks/useNow';
import { formatDecimalInput } from '@/schemas/forms/decimal';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import type { OitPlan } from '@/schemas/oit';

interface OitDoseAmountFieldProps {
  form: UseFormReturn<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
  /** True when the initial amount comes from the prescription, and not from a recorded dose. */
  isPrefilled: boolean;
}

/** An unedited prefilled amount tracks the prescription at the dose's time. */
export function OitDoseAmountField({
  form,
  plan,
  isPrefilled,
}: OitDoseAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [takenAt, status] = useWatch({ control, name: ['takenAt', 'status'] });
  const { doseMg, measuredAmount } = getPrescriptionAt(plan, takenAt);
  const prefillText = formatDecimalInput(getPrefillDoseMg(plan, takenAt, useNow()));
  const previousPrefillTextRef = useRef(prefillText);

  useEffect(() => {
    if (isPrefilled && getValues('doseMgByStatus.given') === previousPrefillTextRef.current) {
      setValue('doseMgByStatus.given', prefillText);
      previousPrefillTextRef.current = prefillText;
    }
  }, [isPrefilled, prefillText, getValues, setValue]);

  function formatHint(): string | undefined {
    if (prefillText === '' || getPrescriptionVariants(plan).length > 1) {
      return undefined;
    }
    return status === 'partial'
      ? t('oit.dose.partialHint', { doseMg })
      : measuredAmount && t('oit.dose.measuredHint', { doseMg, measuredAmount });
  }

  return (
    status !== 'skipped' && (
      <TextField
        key={status}
        control={control}
        name={`doseMgByStatus.${status}`}
        label={t('oit.dose.doseMg')}
        hint={formatHint()}
        inputMode='decimal'
      />
    )
  );
}
