import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicineFields } from '@/components/organisms/medicines/MedicineFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { useInitialResult } from '@/hooks/queryResult';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo, useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createMedicineFormSchema,
  getMedicineFormValues,
  type MedicineFormFields,
} from '@/schemas/forms/medicineForm';
import type { Medicine } from '@/schemas/medicine';
import type { ScreenProps } from '@/screens/routes';

type EditorProps = ScreenProps<'EditMedicine'>;

function MedicineEditor({
  navigation,
  route,
  medicine,
}: EditorProps & { medicine?: Medicine }): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child } = useChildProfile(childId);
  const id = useRecordId(medicine?.id);
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const form = useZodForm(createMedicineFormSchema(useNow()), getMedicineFormValues(medicine));

  async function saveMedicine(fields: MedicineFormFields): Promise<void> {
    await writeRecords([
      medicine
        ? buildUpdate(medicine, fields)
        : buildInsert('medicine', { id, childId }, { ...fields, usedAt: null }),
    ]);
    navigation.goBack();
    if (fields.expiry !== null || fields.dailyTimes.length > 0) {
      requestReminderPermission();
    }
  }

  async function deleteMedicine({ name }: Medicine): Promise<void> {
    await deleteWithUndo(id, t('medicines.deleted', { name }));
    const isOpenedFromDetails = navigation.getState().routes.at(-2)?.name === 'Medicine';
    navigation.pop(isOpenedFromDetails ? 2 : 1);
  }

  return (
    <FormTemplate
      title={t(medicine ? 'medicines.editTitle' : 'medicines.addTitle', { name: child.name })}
      form={form}
      submitLabel={t('medicines.save')}
      onSubmit={saveMedicine}
      deletion={
        medicine && { label: t('medicines.delete'), onDelete: () => deleteMedicine(medicine) }
      }
    >
      <MedicineFields control={form.control} />
    </FormTemplate>
  );
}

function ExistingMedicineEditor({
  medicineId,
  ...props
}: EditorProps & { medicineId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useInitialResult(useRecord('medicine', medicineId));
  return (
    <QueryScreen title={t('medicines.edit')} result={result}>
      {medicine => <MedicineEditor {...props} medicine={medicine} />}
    </QueryScreen>
  );
}

export function EditMedicineScreen(props: EditorProps): ReactNode {
  const { medicineId } = props.route.params;
  return medicineId ? (
    <ExistingMedicineEditor {...props} medicineId={medicineId} />
  ) : (
    <MedicineEditor {...props} />
  );
}
