import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { PlanFormLoader } from '@/components/organisms/emergency/PlanFormLoader';
import { StepField } from '@/components/organisms/emergency/StepField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import type { PlanFields } from '@/domain/emergency/actionPlan';
import {
  getDefaultSteps,
  getPlanSteps,
  isRequiredStep,
  toStoredSteps,
} from '@/domain/emergency/planSteps';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { formatStepTitle } from '@/presenters/emergencyText';
import type { PlanStep, StepListName } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';
import { planStepsFormSchema, type PlanStepsFormValues } from '@/schemas/forms/planForm';
import { getAddedStepId } from '@/schemas/stepListCodec';
import type { ScreenProps } from '@/screens/routes';
import { savePlanChanges } from '@/store/emergency/planThunks';

const MAX_STEP_COUNT = 20;

type EditableStep = PlanStepsFormValues['steps'][number];

interface StepsFormProps {
  title: string;
  child: Child;
  plan: PlanFields;
  listName: StepListName;
}

function StepsForm({ title, child, plan, listName }: StepsFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { idGenerator } = useServices();
  const titleOptions = { childName: child.name, template: plan.template };

  function toEditableSteps(steps: PlanStep[]): EditableStep[] {
    return steps.map(step => ({
      ...step,
      text: formatStepTitle(step, titleOptions),
      id: step.key === null ? getAddedStepId(step, steps) : undefined,
    }));
  }

  /** An unedited standard step stores `text: null`, so that its text is derived when displayed. */
  function toPlanStep(step: EditableStep): PlanStep {
    const { key, text } = step;
    if (key !== null && text === formatStepTitle({ key, text: null }, titleOptions)) {
      return { ...step, key, text: null, childName: undefined };
    }
    const childName = text.includes(child.name) ? child.name : undefined;
    return { ...step, childName };
  }

  const form = useZodForm(planStepsFormSchema, {
    steps: toEditableSteps(getPlanSteps(plan, listName)),
  });
  const { fields, append, move, remove, replace } = useFieldArray({
    control: form.control,
    name: 'steps',
    keyName: 'fieldId',
  });

  async function saveSteps({ steps }: PlanStepsFormValues): Promise<void> {
    const storedSteps = toStoredSteps(steps.map(toPlanStep), plan.template, listName);
    await dispatch(savePlanChanges(child.id, plan, { [listName]: storedSteps }));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('emergency.editor.saveSteps')}
      onSubmit={saveSteps}
    >
      <StatusCard
        tone='info'
        icon='information-outline'
        description={t('emergency.editor.stepsHint', { name: child.name })}
      />
      {fields.map((field, index) => (
        <StepField
          key={field.fieldId}
          control={form.control}
          stepKey={field.key}
          index={index}
          stepCount={fields.length}
          hasRemoveColumn={fields.some(({ key }) => !isRequiredStep(key))}
          onMove={toIndex => move(index, toIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_STEP_COUNT && (
        <ActionButton
          variant='tonal'
          icon='plus'
          label={t('emergency.editor.addStep')}
          onPress={() => append({ key: null, text: '', id: idGenerator.createId() })}
        />
      )}
      <ActionButton
        variant='text'
        icon='restore'
        label={t('emergency.editor.resetSteps')}
        onPress={() => replace(toEditableSteps(getDefaultSteps(plan.template, listName)))}
      />
    </FormTemplate>
  );
}

export function EditPlanStepsScreen({ route }: ScreenProps<'EditPlanSteps'>): ReactNode {
  const { t } = useTranslation();
  const { childId, listName } = route.params;
  const { child } = useChildProfile(childId);
  const title = t('emergency.editor.stepsTitle', {
    name: child.name,
    title: t(`emergency.sections.${listName}.editorTitle`),
  });

  return (
    <PlanFormLoader title={title} childId={childId}>
      {plan => <StepsForm title={title} child={child} plan={plan} listName={listName} />}
    </PlanFormLoader>
  );
}
