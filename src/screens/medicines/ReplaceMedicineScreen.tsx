import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { DoseAmountField } from '@/components/organisms/medicines/DoseAmountField';
import { ExpiryField } from '@/components/organisms/medicines/ExpiryField';
import { MedicineHeading } from '@/components/organisms/medicines/MedicineHeading';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getReplacementStock } from '@/domain/medicines/stockChanges';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useMedicineReminderPrompts } from '@/hooks/reminders/useMedicineReminderPrompts';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReplacementFormSchema,
  getReplacementFormValues,
  type ReplacementFields,
} from '@/schemas/forms/medicineForm';
import type { ScreenProps } from '@/screens/routes';

interface ReplacementFormProps {
  title: string;
  editor: ExistingRecordEditor<'medicine'>;
}

function ReplacementForm({ title, editor }: ReplacementFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicine = editor.record;
  const { clock } = useServices();
  const writeWithUndo = useWriteWithUndo();
  const startReminderPrompts = useMedicineReminderPrompts();
  const form = useZodForm(
    createReplacementFormSchema(useNow()),
    getReplacementFormValues(medicine)
  );

  async function replaceMedicine(fields: ReplacementFields): Promise<void> {
    const text = t('medicines.replacement.saved', { name: medicine.name });
    const changes = { ...fields, ...getReplacementStock(medicine, clock.getNow()) };
    if (editor.deletionScope === null) {
      await writeWithUndo({ ...buildUndoableUpdate(medicine, changes), text });
    } else {
      await editor.saveRecord({ ...medicine, ...changes });
    }
    navigation.goBack();
    startReminderPrompts({ ...medicine, ...fields, id: editor.id }, null);
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('medicines.replacement.save')}
      onSubmit={replaceMedicine}
    >
      <MedicineHeading medicine={medicine} />
      <AppText isSecondary>{t('medicines.replacement.description')}</AppText>
      <ExpiryField control={form.control} />
      <DoseAmountField
        control={form.control}
        name='prescribedDose'
        label={t('medicines.fields.prescribedDose')}
        hint={t('medicines.replacement.doseHint')}
      />
    </FormTemplate>
  );
}

export function ReplaceMedicineScreen({ route }: ScreenProps<'ReplaceMedicine'>): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const { child } = useChildProfile(childId);
  const state = useRecordEditor('medicine', { id: medicineId, childId });
  const title = t('medicines.replacement.title', { name: child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <ReplacementForm title={title} editor={editor} />}
    </FormLoader>
  );
}
