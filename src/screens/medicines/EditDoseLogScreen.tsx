import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseLogFields } from '@/components/organisms/medicines/DoseLogFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { findConsumedDevice, toDoseSource } from '@/domain/medicines/doses';
import { buildInsert, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useDeleteWithUndo, useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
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

type EditorProps = ScreenProps<'EditDoseLog'> & { title: string; medicines: Medicine[] };

function DoseEditor({
  navigation,
  route,
  title,
  medicines,
  dose,
}: EditorProps & { dose?: DoseLog }): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const { clock } = useServices();
  const now = useNow();
  const id = useRecordId(dose?.id);
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const showSnackbar = useShowSnackbar();
  const source = dose ?? toDoseSource(medicines.find(medicine => medicine.id === medicineId));
  const form = useZodForm(
    createDoseLogFormSchema(clock.getNow),
    getDoseLogFormValues(source, dose?.givenAt ?? now.toISOString())
  );

  async function saveDose({ shouldMarkDeviceUsed, ...fields }: DoseLogFormValues): Promise<void> {
    const changes: RecordChange[] = [
      dose
        ? buildUpdate(dose, fields)
        : buildInsert('doseLog', { id, childId }, { ...fields, reactionId: null }),
    ];
    const device = findConsumedDevice(medicines, fields.medicineId, dose);
    if (device && shouldMarkDeviceUsed) {
      changes.push(buildUpdate(device, { usedAt: fields.givenAt }));
    }
    await writeRecords(changes);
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

function ExistingDoseEditor({
  doseLogId,
  ...props
}: EditorProps & { doseLogId: string }): ReactNode {
  const result = useInitialResult(useRecord('doseLog', doseLogId));
  return (
    <QueryScreen title={props.title} result={result}>
      {dose => <DoseEditor {...props} dose={dose} />}
    </QueryScreen>
  );
}

export function EditDoseLogScreen(props: ScreenProps<'EditDoseLog'>): ReactNode {
  const { t } = useTranslation();
  const { childId, doseLogId } = props.route.params;
  const { name } = useChildProfile(childId).child;
  const result = useInitialResult(useRecords({ recordType: 'medicine', childId }));
  const title = t(`medicines.doseLog.${doseLogId ? 'editTitle' : 'addTitle'}`, { name });

  return (
    <QueryScreen title={title} result={result}>
      {medicines =>
        doseLogId ? (
          <ExistingDoseEditor
            {...props}
            title={title}
            medicines={medicines}
            doseLogId={doseLogId}
          />
        ) : (
          <DoseEditor {...props} title={title} medicines={medicines} />
        )
      }
    </QueryScreen>
  );
}
