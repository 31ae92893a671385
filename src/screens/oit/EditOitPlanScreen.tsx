import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeListField } from '@/components/molecules/fields/TimeListField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { PrescribedDoseFields } from '@/components/organisms/oit/PrescribedDoseFields';
import { PrescriptionButtons } from '@/components/organisms/oit/PrescriptionButtons';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createOitPlanFormSchema,
  getOitPlanFormValues,
  type OitPlanFields,
} from '@/schemas/forms/oitPlanForm';
import type { ScreenProps } from '@/screens/routes';

interface OitPlanFormProps extends ScreenProps<'EditOitPlan'> {
  title: string;
  editor: RecordEditor<'oitPlan'>;
}

function OitPlanForm({ navigation, route, title, editor }: OitPlanFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = route.params;
  const popThrough = usePopThrough();
  const deleteWithUndo = useDeleteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const plan = editor.record;
  const form = useZodForm(createOitPlanFormSchema(), getOitPlanFormValues(plan));
  const { control } = form;

  async function savePlan(fields: OitPlanFields): Promise<void> {
    await editor.saveRecord({
      ...fields,
      previousPrescriptions: plan?.previousPrescriptions ?? [],
    });
    if (fields.active && fields.doseTimes.length > 0) {
      requestReminderPermission();
    }
    if (plan) {
      navigation.goBack();
    } else {
      navigation.replace('OitPlan', { childId, planId: editor.id });
    }
  }

  async function deletePlan(): Promise<void> {
    await deleteWithUndo(editor.id, t('oit.plan.deleted'));
    popThrough('OitPlan', { planId });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('oit.plan.save')}
      onSubmit={savePlan}
      deletion={plan && { label: t('oit.plan.delete'), onDelete: deletePlan }}
    >
      <StatusCard
        tone='info'
        icon='information-outline'
        description={t(plan ? 'oit.plan.editNotice' : 'oit.plan.notice')}
      >
        {plan && (
          <PrescriptionButtons
            plan={editor.latestRecord ?? plan}
            onOpen={params => navigation.replace('EditOitPrescription', params)}
          />
        )}
      </StatusCard>
      <TextField control={control} name='food' label={t('oit.plan.food')} />
      {!plan && (
        <FormProvider {...form}>
          <PrescribedDoseFields />
        </FormProvider>
      )}
      <TimeListField
        control={control}
        name='doseTimes'
        label={t('oit.plan.doseTimes')}
        hint={t('oit.plan.doseTimesHint')}
      />
      <TextField
        control={control}
        name='schedule'
        label={t('oit.plan.schedule')}
        hint={t('oit.plan.scheduleHint')}
      />
      <TextField
        control={control}
        name='clinicRules'
        label={t('oit.plan.clinicRules')}
        hint={t('oit.plan.clinicRulesHint')}
        multiline
      />
      <TextField
        control={control}
        name='restHours'
        label={t('oit.plan.restHours')}
        hint={t('oit.plan.restHoursHint')}
        inputMode='decimal'
      />
      {plan && (
        <ChoiceField
          control={control}
          name='active'
          label={t('oit.plan.status')}
          hint={t('oit.plan.statusHint')}
          options={[
            { value: true, label: t('oit.plan.active') },
            { value: false, label: t('oit.plan.ended') },
          ]}
        />
      )}
    </FormTemplate>
  );
}

export function EditOitPlanScreen(props: ScreenProps<'EditOitPlan'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = props.route.params;
  const state = useRecordEditor('oitPlan', { id: planId, childId });
  const title = t('oit.plan.editorTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <OitPlanForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
