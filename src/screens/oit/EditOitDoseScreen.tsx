import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { ClinicRulesCard } from '@/components/organisms/oit/ClinicRulesCard';
import { DoseAmountWarning } from '@/components/organisms/oit/DoseAmountWarning';
import { DoseReactionFields } from '@/components/organisms/oit/DoseReactionFields';
import { ExtraDoseWarning } from '@/components/organisms/oit/ExtraDoseWarning';
import { LastOitDoseCard } from '@/components/organisms/oit/LastOitDoseCard';
import { OitDoseAmountField } from '@/components/organisms/oit/OitDoseAmountField';
import { PrescriptionConflictNotice } from '@/components/organisms/oit/PrescriptionConflictNotice';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getPrefillDoseMg } from '@/domain/oit/prescriptions';
import { useLatestDoses } from '@/hooks/oit/useOitDoses';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createOitDoseFormSchema,
  getOitDoseFormValues,
  type OitDoseFields,
} from '@/schemas/forms/oitDoseForm';
import { COFACTORS, OIT_DOSE_STATUSES, type OitDose, type OitPlan } from '@/schemas/oit';
import type { ScreenProps } from '@/screens/routes';

/** The number of entries that are searched for the last dose that was not skipped. */
const LATEST_DOSE_LIMIT = 30;

interface OitDoseFormProps {
  childName: string;
  editor: RecordEditor<'oitDose', { plan: OitPlan; latestDoses: OitDose[] }>;
}

function OitDoseForm({ childName, editor }: OitDoseFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const deleteWithUndo = useDeleteWithUndo();
  const { id: doseId, record: dose } = editor;
  const { plan, latestDoses } = editor.related;
  const { clock } = useServices();
  const caregiverName = useSetting('caregiverName');
  const initialDose = dose ?? { takenAt: clock.getNow().toISOString() };
  const form = useZodForm(
    createOitDoseFormSchema(clock.getNow),
    getOitDoseFormValues(initialDose, getPrefillDoseMg(plan, initialDose.takenAt, clock.getNow()))
  );
  const { control } = form;

  async function saveDose(fields: OitDoseFields): Promise<void> {
    await editor.saveRecord({ ...fields, givenBy: dose?.givenBy ?? caregiverName });
    showSnackbar({ text: t('oit.dose.saved') });
    navigation.goBack();
  }

  async function deleteDose(): Promise<void> {
    await deleteWithUndo(editor.id, t('oit.dose.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('oit.dose.editorTitle', { name: childName, food: plan.food })}
      form={form}
      submitLabel={t('oit.dose.save')}
      onSubmit={saveDose}
      deletion={dose && { label: t('oit.dose.delete'), onDelete: deleteDose }}
    >
      <DuplicateRecordNotice records={[plan]} />
      <PrescriptionConflictNotice plan={plan} />
      <ExtraDoseWarning control={control} plan={plan} doseId={doseId} />
      {!dose && (
        <Column>
          <LastOitDoseCard plan={plan} planDoses={latestDoses} doseId={doseId} />
          <ClinicRulesCard plan={plan} />
        </Column>
      )}
      <ChoiceField
        control={control}
        name='status'
        label={t('oit.dose.status')}
        options={OIT_DOSE_STATUSES.map(value => ({ value, label: t(`oit.statuses.${value}`) }))}
      />
      <Column>
        <DateTimeField control={control} name='takenAt' label={t('oit.dose.date')} />
        <OitDoseAmountField form={form} plan={plan} isPrefilled={dose?.status !== 'given'} />
        <DoseAmountWarning control={control} plan={plan} />
      </Column>
      <DoseReactionFields control={control} childId={plan.childId} doseId={doseId} />
      <MultiChoiceField
        control={control}
        name='cofactors'
        label={t('oit.dose.cofactors')}
        options={COFACTORS.map(value => ({ value, label: t(`oit.cofactors.${value}`) }))}
      />
      <TextField control={control} name='notes' label={t('oit.dose.notes')} multiline />
    </FormTemplate>
  );
}

export function EditOitDoseScreen({ route }: ScreenProps<'EditOitDose'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId, doseId } = route.params;
  const { child } = useChildProfile(childId);
  const state = useRecordEditor(
    'oitDose',
    { id: doseId, childId, parentId: planId },
    { plan: useRecord('oitPlan', planId), latestDoses: useLatestDoses(planId, LATEST_DOSE_LIMIT) }
  );

  return (
    <FormLoader title={t('oit.title', { name: child.name })} state={state}>
      {editor => <OitDoseForm childName={child.name} editor={editor} />}
    </FormLoader>
  );
}
