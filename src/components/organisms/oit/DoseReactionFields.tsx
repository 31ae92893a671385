import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import type { OitPlan } from '@/schemas/oit';

interface DoseReactionFieldsProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
}

export function DoseReactionFields({ control, plan }: DoseReactionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasReaction = useWatch({ control, name: 'hasReaction' });

  return (
    <>
      <CheckboxField
        control={control}
        name='hasReaction'
        label={t('oit.dose.hasReaction')}
        hint={hasReaction ? undefined : t('oit.dose.hasReactionHint')}
      />
      {hasReaction && (
        <>
          <ReactionHelpCard childId={plan.childId} food={t('oit.planTitle', { food: plan.food })} />
          <TextField control={control} name='reaction' label={t('oit.dose.reaction')} multiline />
        </>
      )}
    </>
  );
}
