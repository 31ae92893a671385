import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeListField } from '@/components/molecules/fields/TimeListField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getPreviousPrescriptions } from '@/domain/oit/prescriptions';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { formatFrequency } from '@/presenters/oitText';
import {
  createDoseMgSchema,
  createOitPlanFormSchema,
  getOitPlanFormValues,
  type OitPlanFields,
  type OitPlanFormValues,
} from '@/schemas/forms/oitPlanForm';
import type { OitPlan } from '@/schemas/oit';
import type { ScreenProps } from '@/screens/routes';

const DAILY_DOSE_COUNTS = [1, 2, 3];

interface StaleAmountWarningProps {
  control: Control<OitPlanFormValues, unknown, OitPlanFields>;
  plan: OitPlan;
}

/** Warns when `doseMg` changed and `measuredAmount`, which carers dose by, did not. */
function StaleAmountWarning({ control, plan }: StaleAmountWarningProps): ReactNode {
  const { t } = useTranslation();
  const [doseText, measuredAmount] = useWatch({ control, name: ['doseMg', 'measuredAmount'] });
  const { data: doseMg = plan.doseMg } = createDoseMgSchema().safeParse(doseText);
  const isStale =
    doseMg !== plan.doseMg && measuredAmount !== '' && measuredAmount === plan.measuredAmount;

  return (
    isStale && <StatusCard tone='warning' icon='alert' description={t('oit.plan.staleAmount')} />
  );
}

interface OitPlanFormProps extends ScreenProps<'EditOitPlan'> {
  title: string;
  editor: RecordEditor<'oitPlan'>;
}

function OitPlanForm({ navigation, route, title, editor }: OitPlanFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = route.params;
  const { clock } = useServices();
  const popThrough = usePopThrough();
  const deleteWithUndo = useDeleteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const plan = editor.record;
  const form = useZodForm(createOitPlanFormSchema(), getOitPlanFormValues(plan));
  const { control } = form;

  async function savePlan(fields: OitPlanFields): Promise<void> {
    await editor.saveRecord({
      ...fields,
      previousPrescriptions: plan ? getPreviousPrescriptions(plan, fields, clock.getNow()) : [],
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
      <StatusCard tone='info' icon='information-outline' description={t('oit.plan.notice')} />
      <TextField control={control} name='food' label={t('oit.plan.food')} />
      <TextField
        control={control}
        name='doseMg'
        label={t('oit.plan.doseMg')}
        hint={plan ? t('oit.plan.doseChangeHint') : t('oit.plan.doseHint')}
        inputMode='decimal'
      />
      {plan && <StaleAmountWarning control={control} plan={plan} />}
      <TextField
        control={control}
        name='measuredAmount'
        label={t('oit.plan.measuredAmount')}
        hint={t('oit.plan.measuredAmountHint')}
      />
      <ChoiceField
        control={control}
        name='dailyDoseCount'
        label={t('oit.plan.dailyDoseCount')}
        options={DAILY_DOSE_COUNTS.map(value => ({ value, label: formatFrequency(value) }))}
      />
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
