import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, Watch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { DiaryLink } from '@/components/organisms/diary/DiaryLink';
import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { StepRecipeField } from '@/components/organisms/trials/StepRecipeField';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { getNextOrder } from '@/domain/records/recordOrder';
import { toStepFields, toStepFormValues } from '@/domain/trials/stepEdits';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { formatPause } from '@/presenters/trialsText';
import type { FoodTrial, LadderStep } from '@/schemas/foodTrial';
import {
  createLadderStepFormSchema,
  type LadderStepFormValues,
} from '@/schemas/forms/ladderStepForm';
import type { ScreenProps } from '@/screens/routes';

function PauseListField({ control }: { control: Control<LadderStepFormValues> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { value: pauses, onChange } = useController({ control, name: 'pauses' }).field;

  return (
    pauses.length > 0 && (
      <Section title={t('trials.pauses.title')}>
        <ListGroup>
          {pauses.map(pause => (
            <ListRow
              key={pause.pausedAt}
              title={formatPause(pause, dates)}
              trailing={
                <IconAction
                  icon='close'
                  label={t('trials.pauses.remove', { date: dates.formatDate(pause.pausedAt) })}
                  onPress={() => onChange(pauses.filter(otherPause => otherPause !== pause))}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}

interface LadderStepFormProps {
  title: string;
  editor: RecordEditor<'ladderStep', { trial: FoodTrial; steps: LadderStep[] }>;
}

function LadderStepForm({ title, editor }: LadderStepFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const step = editor.record;
  const { trial, steps } = editor.related;
  const { clock } = useServices();
  const today = toCalendarDate(useNow());
  const form = useZodForm(createLadderStepFormSchema(today), toStepFormValues(step));
  const { control } = form;

  async function saveStep(values: LadderStepFormValues): Promise<void> {
    const order = step?.order ?? getNextOrder(steps);
    await editor.saveRecord({ ...toStepFields(values, step, clock.getNow()), order });
    navigation.goBack();
  }

  async function deleteStep(): Promise<void> {
    await deleteWithUndo(editor.id, t('trials.steps.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('trials.steps.save')}
      onSubmit={saveStep}
      deletion={step && { label: t('trials.steps.delete'), onDelete: deleteStep }}
    >
      <TextField
        control={control}
        name='description'
        label={t('trials.steps.description')}
        hint={t('trials.steps.descriptionHint')}
      />
      <Watch
        control={control}
        name='description'
        render={food => (
          <FoodConflictNotices childId={trial.childId} food={food} ladderFood={trial.food} />
        )}
      />
      <DateField
        control={control}
        name='targetDate'
        label={t('trials.steps.targetDate')}
        isClearable
      />
      <DateField
        control={control}
        name='doneDate'
        label={t('trials.steps.doneDate')}
        hint={step?.doneAt ? t('trials.steps.reopenHint') : t('trials.steps.doneDateHint')}
        isClearable
      />
      <StepRecipeField control={control} />
      <PauseListField control={control} />
      {step?.pauses
        .filter(pause => pause.reason === 'reaction')
        .map(({ pausedAt }) => (
          <DiaryLink key={pausedAt} childId={step.childId} recordId={step.id} pausedAt={pausedAt} />
        ))}
    </FormTemplate>
  );
}

export function EditLadderStepScreen({ route }: ScreenProps<'EditLadderStep'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, stepId } = route.params;
  const state = useRecordEditor(
    'ladderStep',
    { id: stepId, childId, parentId: trialId },
    { trial: useRecord('foodTrial', trialId), steps: useLadderSteps(trialId) }
  );
  const title = t('trials.steps.editorTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <LadderStepForm title={title} editor={editor} />}
    </FormLoader>
  );
}
