import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { PhoneNumberField } from '@/components/organisms/emergency/PhoneNumberField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { emergencyNumberFormSchema } from '@/schemas/forms/contactForm';
import type { ScreenProps } from '@/screens/routes';
import { updateSettings } from '@/store/settingsSlice';

export function EditEmergencyNumberScreen({
  navigation,
}: ScreenProps<'EditEmergencyNumber'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(emergencyNumberFormSchema, { emergencyNumber: useEmergencyNumber() });

  async function saveNumber(changes: { emergencyNumber: string }): Promise<void> {
    await dispatch(updateSettings(changes));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('emergency.number.title')}
      form={form}
      submitLabel={t('emergency.number.save')}
      onSubmit={saveNumber}
    >
      <PhoneNumberField
        control={form.control}
        name='emergencyNumber'
        label={t('emergency.number.label')}
        hint={t('emergency.number.hint')}
      />
      <StatusCard tone='info' icon='earth' description={t('emergency.number.examples')} />
    </FormTemplate>
  );
}
