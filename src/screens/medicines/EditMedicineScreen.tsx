import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceCopyButtons } from '@/components/organisms/medicines/DeviceCopyButtons';
import { MedicineFields } from '@/components/organisms/medicines/MedicineFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useMedicineReminderPrompts } from '@/hooks/reminders/useMedicineReminderPrompts';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { createMedicineFormSchema, getMedicineFormValues } from '@/schemas/forms/medicineForm';
import { getStockFields, type Medicine } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

interface MedicineFormProps extends Pick<ScreenProps<'EditMedicine'>, 'route'> {
  title: string;
  editor: RecordEditor<'medicine'>;
}

function MedicineForm({ route, title, editor }: MedicineFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const popThrough = usePopThrough();
  const deleteWithUndo = useDeleteWithUndo();
  const startReminderPrompts = useMedicineReminderPrompts();
  const medicine = editor.record ?? undefined;
  const { childId, kind } = route.params;
  const form = useZodForm(
    createMedicineFormSchema(useNow()),
    getMedicineFormValues(medicine ?? { kind })
  );

  async function saveMedicine(fields: RecordFields<'medicine'>): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
    startReminderPrompts({ ...fields, id: editor.id }, medicine?.expiry ?? null);
  }

  async function deleteMedicine({ id, name }: Medicine): Promise<void> {
    await deleteWithUndo(id, t('medicines.deleted', { name }));
    popThrough('Medicine', { medicineId: id });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('medicines.save')}
      onSubmit={fields => saveMedicine({ ...fields, ...getStockFields(medicine) })}
      deletion={
        medicine && { label: t('medicines.delete'), onDelete: () => deleteMedicine(medicine) }
      }
    >
      {!medicine && <DeviceCopyButtons form={form} childId={childId} />}
      <MedicineFields control={form.control} />
    </FormTemplate>
  );
}

export function EditMedicineScreen({ route }: ScreenProps<'EditMedicine'>): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const { child } = useChildProfile(childId);
  const state = useRecordEditor('medicine', { id: medicineId, childId });
  const title = t(medicineId ? 'medicines.editTitle' : 'medicines.addTitle', { name: child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <MedicineForm route={route} title={title} editor={editor} />}
    </FormLoader>
  );
}
