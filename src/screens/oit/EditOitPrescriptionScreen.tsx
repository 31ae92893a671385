import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { TimeListField } from '@/components/molecules/fields/TimeListField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { PrescribedDoseFields } from '@/components/organisms/oit/PrescribedDoseFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import {
  getCurrentPrescription,
  listPrescriptions,
  toPrescriptionFields,
} from '@/domain/oit/prescriptions';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDecimalInput } from '@/schemas/forms/decimal';
import {
  createPrescriptionFormSchema,
  isLatestPrescription,
  type PrescriptionFormFields,
} from '@/schemas/forms/oitPlanForm';
import type { OitPlan } from '@/schemas/oit';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

interface PrescriptionFormProps extends ScreenProps<'EditOitPrescription'> {
  title: string;
  editor: ExistingRecordEditor<'oitPlan', { plan: OitPlan }>;
}

function PrescriptionForm({ navigation, route, title, editor }: PrescriptionFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const writeWithUndo = useWriteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const initialPlan = editor.record;
  const { plan } = editor.related;
  const prescription = listPrescriptions(initialPlan).find(
    ({ startedAt }) => startedAt === route.params.startedAt
  );
  const otherPrescriptions = listPrescriptions(plan).filter(
    ({ startedAt }) => startedAt !== prescription?.startedAt
  );
  const form = useZodForm(createPrescriptionFormSchema(otherPrescriptions, clock.getNow), {
    dailyDoseCount: initialPlan.dailyDoseCount,
    measuredAmount: '',
    // The picker has minute precision, so a dose in the same minute must not precede the start.
    startedAt: startOfMinute(clock.getNow()).toISOString(),
    ...prescription,
    doseMg: formatDecimalInput(prescription?.doseMg ?? null),
    doseTimes: initialPlan.doseTimes,
  });
  const { control } = form;
  const [startedAt, dailyDoseCount] = useWatch({ control, name: ['startedAt', 'dailyDoseCount'] });
  const isLatest = isLatestPrescription({ startedAt }, otherPrescriptions);
  const hasDoseTimesField =
    isLatest &&
    (dailyDoseCount !== initialPlan.dailyDoseCount ||
      dailyDoseCount < initialPlan.doseTimes.length);
  const mode = prescription ? 'correction' : 'new';

  async function updatePlan(fields: Partial<RecordFields<'oitPlan'>>, text: string): Promise<void> {
    await writeWithUndo({ ...buildUndoableUpdate(plan, fields), text });
    navigation.goBack();
  }

  async function savePrescription({ doseTimes, ...values }: PrescriptionFormFields): Promise<void> {
    const fields = toPrescriptionFields([...otherPrescriptions, values]);
    await updatePlan(
      hasDoseTimesField ? { ...fields, doseTimes } : fields,
      t(`oit.prescription.${mode}.saved`)
    );
    if (hasDoseTimesField && doseTimes.length > 0) {
      requestReminderPermission();
    }
  }

  const deletion = {
    label: t('oit.prescription.delete'),
    onDelete: () =>
      updatePlan(toPrescriptionFields(otherPrescriptions), t('oit.prescription.deleted')),
  };

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t(`oit.prescription.${mode}.save`)}
      onSubmit={savePrescription}
      deletion={prescription && otherPrescriptions.length > 0 ? deletion : null}
    >
      <StatusCard
        tone='info'
        icon='information-outline'
        title={t(`oit.prescription.${mode}.title`, { food: plan.food })}
        description={t(`oit.prescription.${mode}.notice`)}
      />
      <FormProvider {...form}>
        <PrescribedDoseFields baseline={prescription ?? getCurrentPrescription(plan)} />
      </FormProvider>
      {hasDoseTimesField && (
        <TimeListField
          control={control}
          name='doseTimes'
          label={t('oit.plan.doseTimes')}
          hint={t('oit.plan.doseTimesHint')}
        />
      )}
      {startedAt !== null && (
        <DateTimeField
          control={control}
          name='startedAt'
          label={t('oit.prescription.startDate')}
          hint={t('oit.prescription.startHint')}
        />
      )}
      {!isLatest && (
        <StatusCard
          tone='warning'
          icon='history'
          description={t('oit.prescription.notLatest', {
            doseMg: otherPrescriptions.at(-1)?.doseMg,
          })}
        />
      )}
    </FormTemplate>
  );
}

export function EditOitPrescriptionScreen(props: ScreenProps<'EditOitPrescription'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = props.route.params;
  // The plan is also a related record, because a prescription cannot recreate a deleted plan.
  const state = useRecordEditor(
    'oitPlan',
    { id: planId, childId },
    { plan: useRecord('oitPlan', planId) }
  );
  const title = t('oit.prescription.editorTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <PrescriptionForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
