import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { PastReactionNotice } from '@/components/organisms/trials/PastReactionNotice';
import { TrialEntryFields } from '@/components/organisms/trials/TrialEntryFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { TRIAL_OUTCOMES, type FoodTrial, type LadderStep } from '@/schemas/foodTrial';
import {
  createTrialEntryFormSchema,
  getTrialEntryFormValues,
  type TrialEntryFormFields,
} from '@/schemas/forms/trialEntryForm';
import type { ScreenProps } from '@/screens/routes';

interface TrialEntryFormProps {
  childName: string;
  editor: RecordEditor<'trialEntry', { trial: FoodTrial; steps: LadderStep[] }>;
  initialStepId: string | null;
}

function TrialEntryForm({ childName, editor, initialStepId }: TrialEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const entry = editor.record;
  const { trial, steps } = editor.related;
  const stepId = entry ? entry.stepId : initialStepId;
  const step = steps.find(({ id }) => id === stepId);
  const food = step?.description ?? trial.food;
  const today = toCalendarDate(useNow());
  const form = useZodForm(createTrialEntryFormSchema(today), getTrialEntryFormValues(entry, today));

  async function saveEntry(fields: TrialEntryFormFields): Promise<void> {
    await editor.saveRecord({ ...fields, stepId });
    navigation.goBack();
  }

  async function deleteEntry(): Promise<void> {
    await deleteWithUndo(editor.id, t('trials.entries.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('trials.entries.editorTitle', { name: childName, food })}
      form={form}
      submitLabel={t('trials.entries.save')}
      onSubmit={saveEntry}
      deletion={entry && { label: t('trials.entries.delete'), onDelete: deleteEntry }}
    >
      <FoodConflictNotices
        childId={trial.childId}
        food={food}
        ladderFood={trial.kind === 'ladder' ? trial.food : undefined}
      />
      {!entry && <PastReactionNotice trialId={trial.id} stepId={step?.id} />}
      <FormProvider {...form}>
        <TrialEntryFields childId={trial.childId} entryId={editor.id} outcomes={TRIAL_OUTCOMES} />
      </FormProvider>
    </FormTemplate>
  );
}

export function EditTrialEntryScreen({ route }: ScreenProps<'EditTrialEntry'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, entryId, stepId = null } = route.params;
  const { name } = useChildProfile(childId).child;
  const state = useRecordEditor(
    'trialEntry',
    { id: entryId, childId, parentId: trialId },
    { trial: useRecord('foodTrial', trialId), steps: useLadderSteps(trialId) }
  );

  return (
    <FormLoader title={t('trials.kinds.intro.editorTitle', { name })} state={state}>
      {editor => <TrialEntryForm childName={name} editor={editor} initialStepId={stepId} />}
    </FormLoader>
  );
}
