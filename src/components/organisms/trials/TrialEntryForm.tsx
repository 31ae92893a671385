import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useNow } from '@/hooks/useNow';
import { useZodForm } from '@/hooks/useZodForm';
import { TRIAL_OUTCOMES, type FoodTrial, type TrialEntry } from '@/schemas/foodTrial';
import {
  createTrialEntryFormSchema,
  getTrialEntryFormValues,
  type TrialEntryFields,
} from '@/schemas/forms/trialEntryForm';

import { FoodConflictNotices } from './FoodConflictNotices';
import { PastReactionNotice } from './PastReactionNotice';

interface TrialEntryFormProps {
  title: string;
  trial: FoodTrial;
  /** Null for a new entry. */
  entry: TrialEntry | null;
  onSubmit: (fields: TrialEntryFields) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function TrialEntryForm({
  title,
  trial,
  entry,
  onSubmit,
  onDelete,
}: TrialEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const today = toCalendarDate(useNow());
  const form = useZodForm(createTrialEntryFormSchema(today), getTrialEntryFormValues(entry, today));
  const { control } = form;

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('trials.entries.save')}
      onSubmit={onSubmit}
      deletion={entry ? { label: t('trials.entries.delete'), onDelete } : undefined}
    >
      <FoodConflictNotices childId={trial.childId} food={trial.food} />
      {!entry && <PastReactionNotice trialId={trial.id} />}
      <ChoiceField
        control={control}
        name='outcome'
        label={t('trials.entries.outcome')}
        options={TRIAL_OUTCOMES.map(value => ({
          value,
          label: t(`trials.outcomes.${value}`),
          description: t(`trials.outcomeHints.${value}`),
        }))}
      />
      <Watch
        control={control}
        name='outcome'
        render={outcome =>
          (outcome === 'reaction' || outcome === 'unsure') && (
            <ReactionHelpCard childId={trial.childId} food={trial.food} />
          )
        }
      />
      <DateField control={control} name='date' label={t('trials.entries.date')} />
      <TextField
        control={control}
        name='amount'
        label={t('trials.entries.amount')}
        hint={t('trials.entries.amountHint')}
      />
      <TextField control={control} name='notes' label={t('trials.entries.notes')} multiline />
    </FormTemplate>
  );
}
