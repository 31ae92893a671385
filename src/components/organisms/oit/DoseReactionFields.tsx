import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { TextField } from '@/components/molecules/fields/TextField';
import { DiaryLink } from '@/components/organisms/diary/DiaryLink';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';

interface DoseReactionFieldsProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  childId: string;
  doseId: string;
}

export function DoseReactionFields({
  control,
  childId,
  doseId,
}: DoseReactionFieldsProps): ReactNode {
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
          <ReactionHelpCard childId={childId} />
          <TextField control={control} name='reaction' label={t('oit.dose.reaction')} multiline />
          <DiaryLink childId={childId} recordId={doseId} />
        </>
      )}
    </>
  );
}
