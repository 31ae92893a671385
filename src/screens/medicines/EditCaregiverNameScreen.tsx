import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { useZodForm } from '@/hooks/useZodForm';
import { caregiverFormSchema } from '@/schemas/forms/caregiverForm';
import type { ScreenProps } from '@/screens/routes';

export function EditCaregiverNameScreen({
  navigation,
}: ScreenProps<'EditCaregiverName'>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const form = useZodForm(caregiverFormSchema, { caregiverName: useSetting('caregiverName') });

  return (
    <FormTemplate
      title={t('medicines.caregiver.title')}
      form={form}
      submitLabel={t('medicines.caregiver.save')}
      onSubmit={values => {
        updateSettings(values);
        navigation.goBack();
      }}
    >
      <TextField
        control={form.control}
        name='caregiverName'
        label={t('medicines.caregiver.name')}
        hint={t('medicines.caregiver.hint')}
        autoCapitalize='words'
        autoFocus
      />
    </FormTemplate>
  );
}
