import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { DoseAmountField } from '@/components/organisms/medicines/DoseAmountField';
import { ExpiryField } from '@/components/organisms/medicines/ExpiryField';
import { MedicineHeading } from '@/components/organisms/medicines/MedicineHeading';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useInitialResult } from '@/hooks/queryResult';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReplacementFormSchema,
  getReplacementFormValues,
  type ReplacementFields,
} from '@/schemas/forms/medicineForm';
import type { Medicine } from '@/schemas/medicine';
import type { ScreenProps } from '@/screens/routes';

function ReplacementForm({ title, medicine }: { title: string; medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeWithUndo = useWriteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const form = useZodForm(
    createReplacementFormSchema(useNow()),
    getReplacementFormValues(medicine)
  );

  async function replaceMedicine(fields: ReplacementFields): Promise<void> {
    const text = t('medicines.replacement.saved', { name: medicine.name });
    await writeWithUndo({ ...buildUndoableUpdate(medicine, { ...fields, usedAt: null }), text });
    navigation.goBack();
    requestReminderPermission();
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
  const result = useInitialResult(useRecord('medicine', medicineId));
  const title = t('medicines.replacement.title', { name: child.name });

  return (
    <QueryScreen title={title} result={result}>
      {medicine => <ReplacementForm title={title} medicine={medicine} />}
    </QueryScreen>
  );
}
