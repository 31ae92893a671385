import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { TRIAL_ROUTE_NAMES } from '@/hooks/trials/useOpenTrial';
import { useChildProfile } from '@/hooks/useFamily';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { TRIAL_STATUSES } from '@/schemas/foodTrial';
import {
  createFoodTrialFormSchema,
  getFoodTrialFormValues,
  type FoodTrialFields,
} from '@/schemas/forms/foodTrialForm';
import type { ScreenProps } from '@/screens/routes';

interface FoodTrialFormProps extends ScreenProps<'EditFoodTrial'> {
  title: string;
  editor: RecordEditor<'foodTrial'>;
}

function FoodTrialForm({ navigation, route, title, editor }: FoodTrialFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId, kind } = route.params;
  const deleteWithUndo = useDeleteWithUndo();
  const popThrough = usePopThrough();
  const trial = editor.record;
  const form = useZodForm(createFoodTrialFormSchema(), getFoodTrialFormValues(trial));
  const { control } = form;

  async function saveTrial(fields: FoodTrialFields): Promise<void> {
    await editor.saveRecord({ ...fields, kind });
    if (trial) {
      navigation.goBack();
    } else {
      navigation.replace('Ladder', { childId, trialId: editor.id });
    }
  }

  async function deleteTrial(): Promise<void> {
    await deleteWithUndo(editor.id, t(`trials.kinds.${kind}.deleted`));
    popThrough(TRIAL_ROUTE_NAMES[kind], { trialId: editor.id });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t(`trials.kinds.${kind}.save`)}
      onSubmit={saveTrial}
      deletion={trial && { label: t(`trials.kinds.${kind}.delete`), onDelete: deleteTrial }}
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
      {kind === 'intro' && (
        <TextField
          control={control}
          name='offerIntervalDays'
          label={t('trials.repeat.interval')}
          hint={t('trials.repeat.intervalHint')}
          inputMode='numeric'
        />
      )}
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

export function EditFoodTrialScreen(props: ScreenProps<'EditFoodTrial'>): ReactNode {
  const { t } = useTranslation();
  const { childId, kind, trialId } = props.route.params;
  const { name } = useChildProfile(childId).child;
  const state = useRecordEditor('foodTrial', { id: trialId, childId });
  const title = t(`trials.kinds.${kind}.editorTitle`, { name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <FoodTrialForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
