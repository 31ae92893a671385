import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTemplate } from '@/components/templates/FormTemplate';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';

interface ClinicRecordFormProps<TValues extends FieldValues, TOutput> {
  title: string;
  textKey: 'appointments' | 'questions' | 'tests';
  form: UseFormReturn<TValues, unknown, TOutput>;
  /** Undefined for a new record. */
  recordId: string | undefined;
  onSave: (fields: TOutput) => Promise<void>;
  children: ReactNode;
}

export function ClinicRecordForm<TValues extends FieldValues, TOutput>({
  textKey,
  recordId,
  onSave,
  ...templateProps
}: ClinicRecordFormProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();

  async function saveRecord(fields: TOutput): Promise<void> {
    await onSave(fields);
    navigation.goBack();
  }

  async function deleteRecord(id: string): Promise<void> {
    await deleteWithUndo(id, t(`clinic.${textKey}.deleted`));
    navigation.goBack();
  }

  return (
    <FormTemplate
      {...templateProps}
      submitLabel={t(`clinic.${textKey}.save`)}
      onSubmit={saveRecord}
      deletion={
        recordId
          ? { label: t(`clinic.${textKey}.delete`), onDelete: () => deleteRecord(recordId) }
          : null
      }
    />
  );
}
