import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseLogFields } from '@/components/organisms/medicines/DoseLogFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildDeviceUpdates } from '@/domain/medicines/deviceStock';
import { toDoseSource } from '@/domain/medicines/doses';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { combineRecordResults, useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecords } from '@/hooks/useRecords';
import { useDeleteWithUndo, useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createDoseLogFormSchema,
  getDoseLogFormValues,
  type DoseLogFormValues,
} from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { ScreenProps } from '@/screens/routes';

interface DoseFormProps extends ScreenProps<'EditDoseLog'> {
  title: string;
  id: string;
  dose: DoseLog | undefined;
  medicines: Medicine[];
}

function DoseForm({ navigation, route, title, id, dose, medicines }: DoseFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId, reactionId = null, givenAt } = route.params;
  const { clock } = useServices();
  const now = useNow();
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const showSnackbar = useShowSnackbar();
  const source = dose ?? toDoseSource(medicines.find(medicine => medicine.id === medicineId));
  const form = useZodForm(
    createDoseLogFormSchema(clock.getNow),
    getDoseLogFormValues(source, dose?.givenAt ?? givenAt ?? now.toISOString())
  );

  async function saveDose({ shouldMarkDeviceUsed, ...fields }: DoseLogFormValues): Promise<void> {
    await writeRecords([
      dose
        ? buildUpdate(dose, fields)
        : buildInsert('doseLog', { id, childId }, { ...fields, reactionId }),
      ...buildDeviceUpdates({ ...fields, shouldMarkDeviceUsed }, dose, medicines),
    ]);
    showSnackbar({ text: t('medicines.doseLog.saved') });
    navigation.goBack();
  }

  async function deleteDose(): Promise<void> {
    await deleteWithUndo(id, t('medicines.doseLog.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('medicines.doseLog.save')}
      onSubmit={saveDose}
      deletion={dose && { label: t('medicines.doseLog.delete'), onDelete: deleteDose }}
    >
      <DoseLogFields form={form} childId={childId} medicines={medicines} initialDose={dose} />
    </FormTemplate>
  );
}

export function EditDoseLogScreen(props: ScreenProps<'EditDoseLog'>): ReactNode {
  const { t } = useTranslation();
  const { childId, doseLogId } = props.route.params;
  const { name } = useChildProfile(childId).child;
  const editor = useRecordEditor('doseLog', { id: doseLogId, childId });
  const medicinesResult = useRecords({ recordType: 'medicine', childId });
  const result = combineRecordResults({
    dose: editor.result,
    medicines: useInitialResult(medicinesResult),
  });
  const title = t(`medicines.doseLog.${doseLogId ? 'editTitle' : 'addTitle'}`, { name });

  return (
    <QueryScreen title={title} result={result}>
      {({ dose, medicines }) => (
        <DoseForm
          {...props}
          title={title}
          id={editor.id}
          dose={dose.record ?? undefined}
          // A sync can replace or delete a device while the form is open.
          medicines={medicinesResult.data ?? medicines}
        />
      )}
    </QueryScreen>
  );
}
