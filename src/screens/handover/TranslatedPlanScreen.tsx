import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { PhoneNumberField } from '@/components/organisms/emergency/PhoneNumberField';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { EMERGENCY_NUMBERS, type CountryCode } from '@/domain/emergency/emergencyNumbers';
import { DESTINATIONS } from '@/domain/handover/destinations';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import { translatedPlanFormSchema } from '@/schemas/forms/handoverForm';
import type { ScreenProps } from '@/screens/routes';
import { shareTranslatedPlan } from '@/store/handover/handoverThunks';

type Language = keyof typeof DESTINATIONS;

export function TranslatedPlanScreen({ route }: ScreenProps<'TranslatedPlan'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useChildProfile(route.params.childId);
  const medicines = useMedicines({ childId: profile.child.id }).data ?? [];
  const homeNumber = useEmergencyNumber();
  const [language, setLanguage] = useState<Language>('es');
  const [country, setCountry] = useState<CountryCode | null>(null);
  const form = useZodForm(translatedPlanFormSchema, { emergencyNumber: '' });
  const typedNumber = useWatch({ control: form.control, name: 'emergencyNumber' });
  const shareAction = useAsyncAction(
    'shareTranslatedPlan',
    form.handleSubmit(({ emergencyNumber }) =>
      dispatch(shareTranslatedPlan(profile, language, emergencyNumber))
    ),
    t('documents.shareFailed')
  );

  function selectCountry(code: CountryCode | null): void {
    setCountry(code);
    form.reset({ emergencyNumber: code ? EMERGENCY_NUMBERS[code] : '' });
  }

  function selectLanguage(value: Language): void {
    setLanguage(value);
    selectCountry(null);
  }

  return (
    <ScreenTemplate
      title={t('handover.translatedPlan.childTitle', { name: profile.child.name })}
      footer={
        <ActionButton
          icon='export-variant'
          label={t('handover.translatedPlan.share')}
          isPending={shareAction.isPending}
          onPress={shareAction.run}
        />
      }
    >
      <DuplicateRecordNotice records={medicines} />
      <Section title={t('handover.translatedPlan.language')}>
        <ChoiceChips
          label={t('handover.translatedPlan.language')}
          options={(Object.keys(DESTINATIONS) as Language[]).map(value => ({
            value,
            label: t(`handover.translatedPlan.languages.${value}`),
          }))}
          value={language}
          onChange={selectLanguage}
        />
      </Section>
      <Section title={t('handover.translatedPlan.country')}>
        <ChoiceChips
          label={t('handover.translatedPlan.country')}
          options={DESTINATIONS[language].map(value => ({
            value,
            label: t(`handover.translatedPlan.countries.${value}`),
          }))}
          value={country && EMERGENCY_NUMBERS[country] === typedNumber ? country : null}
          onChange={selectCountry}
        />
      </Section>
      <PhoneNumberField
        control={form.control}
        name='emergencyNumber'
        label={t('handover.translatedPlan.number')}
        hint={t('handover.translatedPlan.numberHint', { number: homeNumber })}
      />
      <StatusCard
        tone='info'
        icon='translate'
        description={t('handover.translatedPlan.description')}
      />
    </ScreenTemplate>
  );
}
