import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicineFields } from '@/components/organisms/medicines/MedicineFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { createMedicineFormSchema, getMedicineFormValues } from '@/schemas/forms/medicineForm';
import type { Medicine } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

interface MedicineFormProps {
  title: string;
  medicine: Medicine | undefined;
  onSubmit: (fields: RecordFields<'medicine'>) => Promise<void>;
  onDelete: (medicine: Medicine) => Promise<void>;
}

function MedicineForm({ title, medicine, onSubmit, onDelete }: MedicineFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(createMedicineFormSchema(useNow()), getMedicineFormValues(medicine));

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('medicines.save')}
      onSubmit={fields => onSubmit({ ...fields, usedAt: medicine?.usedAt ?? null })}
      deletion={medicine && { label: t('medicines.delete'), onDelete: () => onDelete(medicine) }}
    >
      <MedicineFields control={form.control} />
    </FormTemplate>
  );
}

export function EditMedicineScreen({ navigation, route }: ScreenProps<'EditMedicine'>): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const { child } = useChildProfile(childId);
  const editor = useRecordEditor('medicine', { id: medicineId, childId });
  const popThrough = usePopThrough();
  const deleteWithUndo = useDeleteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const title = t(medicineId ? 'medicines.editTitle' : 'medicines.addTitle', { name: child.name });

  async function saveMedicine(fields: RecordFields<'medicine'>): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
    if (fields.expiry !== null || fields.dailyTimes.length > 0) {
      requestReminderPermission();
    }
  }

  async function deleteMedicine({ id, name }: Medicine): Promise<void> {
    await deleteWithUndo(id, t('medicines.deleted', { name }));
    popThrough('Medicine', { medicineId: id });
  }

  return (
    <QueryScreen title={title} result={editor.result}>
      {({ record }) => (
        <MedicineForm
          title={title}
          medicine={record ?? undefined}
          onSubmit={saveMedicine}
          onDelete={deleteMedicine}
        />
      )}
    </QueryScreen>
  );
}
