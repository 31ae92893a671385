import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { DiaryLink } from '@/components/organisms/diary/DiaryLink';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import type { FirstTasteFormValues, FirstTasteOutcome } from '@/schemas/forms/trialEntryForm';

interface TrialEntryFieldsProps {
  childId: string;
  entryId: string;
  outcomes: readonly FirstTasteOutcome[];
}

/** Requires a `FormProvider`. */
export function TrialEntryFields({ childId, entryId, outcomes }: TrialEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Omit<FirstTasteFormValues, 'food'>>();
  const outcome = useWatch({ control, name: 'outcome' });

  return (
    <>
      <ChoiceField
        control={control}
        name='outcome'
        label={t('trials.entries.outcome')}
        options={outcomes.map(value => ({
          value,
          label: t(`trials.outcomes.${value}`),
          description: t(`trials.outcomeHints.${value}`),
        }))}
      />
      {(outcome === 'reaction' || outcome === 'unsure') && (
        <>
          <ReactionHelpCard childId={childId} />
          <DiaryLink childId={childId} recordId={entryId} />
        </>
      )}
      {outcome !== 'notOffered' && (
        <>
          <DateField control={control} name='date' label={t('trials.entries.date')} />
          <TextField
            control={control}
            name='amount'
            label={t('trials.entries.amount')}
            hint={t('trials.entries.amountHint')}
          />
        </>
      )}
      <TextField control={control} name='notes' label={t('trials.entries.notes')} multiline />
    </>
  );
}
