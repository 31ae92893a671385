import type { ReactNode } from 'react';
import type { Control, UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { IconAction } from '@/components/atomic/IconAction';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { getSuggestedFormKeys } from '@/domain/children/toleratedForms';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { formatToleratedFormName } from '@/presenters/allergyText';
import type { Allergen } from '@/schemas/allergenKeys';
import type { ToleratedForm } from '@/schemas/allergy';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';
import { layout } from '@/styles/layout';

interface ToleratedFormsFieldProps {
  control: Control<AllergyFormValues, unknown, AllergyFields[]>;
  fieldArray: UseFieldArrayReturn<AllergyFormValues, 'toleratedForms'>;
  allergen: Allergen;
  today: string;
}

export function ToleratedFormsField({
  control,
  fieldArray,
  allergen,
  today,
}: ToleratedFormsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fields: forms, append, remove } = fieldArray;
  const unusedKeys = getSuggestedFormKeys(allergen).filter(key =>
    forms.every(form => form.formKey !== key)
  );

  function formatName(formKey: ToleratedForm['formKey']): string {
    return formKey === 'custom'
      ? t('allergies.tolerated.other')
      : capitalizeText(formatToleratedFormName({ formKey, customName: '' }, allergen));
  }

  return (
    <Section
      title={t('allergies.tolerated.title')}
      description={t('allergies.tolerated.description')}
    >
      {forms.map(({ id, formKey }, index) => (
        <ToneCard key={id}>
          <Row>
            <AppText variant='titleMedium' style={layout.fill}>
              {formatName(formKey)}
            </AppText>
            <IconAction
              icon='close'
              label={t('common.removeItem', { name: formatName(formKey).toLowerCase() })}
              onPress={() => remove(index)}
            />
          </Row>
          {formKey === 'custom' && (
            <TextField
              control={control}
              name={`toleratedForms.${index}.customName`}
              label={t('allergies.tolerated.customName')}
              autoCapitalize='none'
            />
          )}
          <TextField
            control={control}
            name={`toleratedForms.${index}.clinician`}
            label={t('allergies.tolerated.clinician')}
            autoCapitalize='words'
          />
          <DateField
            control={control}
            name={`toleratedForms.${index}.allowedDate`}
            label={t('allergies.tolerated.date')}
          />
        </ToneCard>
      ))}
      <WrapRow>
        {[...unusedKeys, 'custom' as const].map(formKey => (
          <ChoiceChip
            key={formKey}
            role='button'
            icon='plus'
            label={formatName(formKey)}
            onPress={() => append({ formKey, customName: '', clinician: '', allowedDate: today })}
          />
        ))}
      </WrapRow>
    </Section>
  );
}
