import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useZodForm } from '@/hooks/useZodForm';
import { TRIAL_STATUSES, type FoodTrial } from '@/schemas/foodTrial';
import {
  foodTrialFormSchema,
  getFoodTrialFormValues,
  type FoodTrialFields,
} from '@/schemas/forms/foodTrialForm';

import { FoodConflictNotices } from './FoodConflictNotices';

interface FoodTrialFormProps extends Pick<FoodTrial, 'childId' | 'kind'> {
  title: string;
  /** Null for a new trial. */
  trial: FoodTrial | null;
  onSubmit: (fields: FoodTrialFields) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function FoodTrialForm({
  title,
  childId,
  kind,
  trial,
  onSubmit,
  onDelete,
}: FoodTrialFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(foodTrialFormSchema, getFoodTrialFormValues(trial));
  const { control } = form;

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t(`trials.kinds.${kind}.save`)}
      onSubmit={onSubmit}
      deletion={trial ? { label: t(`trials.kinds.${kind}.delete`), onDelete } : undefined}
    >
      <TextField
        control={control}
        name='food'
        label={t('trials.food')}
        hint={t(`trials.kinds.${kind}.foodHint`)}
      />
      <Watch
        control={control}
        name='food'
        render={food => <FoodConflictNotices childId={childId} food={food} />}
      />
      {kind === 'ladder' && (
        <DateField
          control={control}
          name='prescribedDate'
          label={t('trials.prescribedDate')}
          isClearable
        />
      )}
      <TextField control={control} name='notes' label={t(`trials.kinds.${kind}.notes`)} multiline />
      {trial && (
        <ChoiceField
          control={control}
          name='status'
          label={t('trials.status')}
          options={TRIAL_STATUSES.map(value => ({ value, label: t(`trials.statuses.${value}`) }))}
        />
      )}
    </FormTemplate>
  );
}
