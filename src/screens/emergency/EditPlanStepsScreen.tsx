import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { StepField } from '@/components/organisms/emergency/StepField';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import {
  getDefaultSteps,
  getPlanSteps,
  isRequiredStep,
  toStoredSteps,
} from '@/domain/emergency/planSteps';
import { useDefaultPlan } from '@/hooks/emergency/usePlan';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { formatStepTitle } from '@/presenters/emergencyText';
import type { PlanStep, StepListName } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';
import { planStepsFormSchema, type PlanStepsFormValues } from '@/schemas/forms/planForm';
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
  const titleOptions = { childName: child.name, template: plan.template };

  function toEditableStep(step: PlanStep): EditableStep {
    return { ...step, text: formatStepTitle(step, titleOptions) };
  }

  /** An unedited standard step stores `text: null`, so that its text is derived when displayed. */
  function toPlanStep({ key, ...fields }: EditableStep): PlanStep {
    if (key === null) {
      return { ...fields, key };
    }
    const standardStep = { ...fields, key, text: null };
    const isUnchanged = fields.text === formatStepTitle(standardStep, titleOptions);
    return isUnchanged ? standardStep : { ...fields, key };
  }

  const form = useZodForm(planStepsFormSchema, {
    steps: getPlanSteps(plan, listName).map(toEditableStep),
  });
  const { fields, append, move, remove, replace } = useFieldArray({
    control: form.control,
    name: 'steps',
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
          key={field.id}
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
          onPress={() => append({ key: null, text: '' })}
        />
      )}
      <ActionButton
        variant='text'
        icon='restore'
        label={t('emergency.editor.resetSteps')}
        onPress={() => replace(getDefaultSteps(plan.template, listName).map(toEditableStep))}
      />
    </FormTemplate>
  );
}

export function EditPlanStepsScreen({ route }: ScreenProps<'EditPlanSteps'>): ReactNode {
  const { t } = useTranslation();
  const { childId, listName } = route.params;
  const { child } = useChildProfile(childId);
  const defaultPlan = useDefaultPlan();
  const state = useRecordEditor('actionPlan', {
    id: getPlanId(childId),
    childId,
    isOptional: true,
  });
  const title = t('emergency.editor.stepsTitle', {
    name: child.name,
    title: t(`emergency.sections.${listName}.editorTitle`),
  });

  return (
    <FormLoader title={title} state={state}>
      {({ record }) => (
        <StepsForm title={title} child={child} plan={record ?? defaultPlan} listName={listName} />
      )}
    </FormLoader>
  );
}
