import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { PastReactionNotice } from '@/components/organisms/trials/PastReactionNotice';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { TRIAL_OUTCOMES, type FoodTrial } from '@/schemas/foodTrial';
import {
  createTrialEntryFormSchema,
  getTrialEntryFormValues,
  type TrialEntryFields,
} from '@/schemas/forms/trialEntryForm';
import type { ScreenProps } from '@/screens/routes';

interface TrialEntryFormProps {
  childName: string;
  editor: RecordEditor<'trialEntry', { trial: FoodTrial }>;
}

function TrialEntryForm({ childName, editor }: TrialEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const entry = editor.record;
  const { trial } = editor.related;
  const today = toCalendarDate(useNow());
  const form = useZodForm(createTrialEntryFormSchema(today), getTrialEntryFormValues(entry, today));
  const { control } = form;

  async function saveEntry(fields: TrialEntryFields): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
  }

  async function deleteEntry(): Promise<void> {
    await deleteWithUndo(editor.id, t('trials.entries.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('trials.entries.editorTitle', { name: childName, food: trial.food })}
      form={form}
      submitLabel={t('trials.entries.save')}
      onSubmit={saveEntry}
      deletion={entry && { label: t('trials.entries.delete'), onDelete: deleteEntry }}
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

export function EditTrialEntryScreen({ route }: ScreenProps<'EditTrialEntry'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, entryId } = route.params;
  const { name } = useChildProfile(childId).child;
  const state = useRecordEditor(
    'trialEntry',
    { id: entryId, childId, parentId: trialId },
    { trial: useRecord('foodTrial', trialId) }
  );

  return (
    <FormLoader title={t('trials.kinds.intro.editorTitle', { name })} state={state}>
      {editor => <TrialEntryForm childName={name} editor={editor} />}
    </FormLoader>
  );
}
