import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { AllergenField } from '@/components/organisms/children/AllergenField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useZodForm } from '@/hooks/useZodForm';
import { formatAllergenList } from '@/presenters/formatters';
import type { Allergen } from '@/schemas/allergenKeys';
import { allergySchema, SEVERITIES } from '@/schemas/allergy';
import {
  createAllergyFormSchema,
  getAllergyFormValues,
  type AllergyFields,
} from '@/schemas/forms/allergyForm';

interface AllergyFormProps {
  childName: string;
  allergy: AllergyFields | undefined;
  otherAllergens: Allergen[];
  onSubmit: (fields: AllergyFields) => Promise<void> | void;
  onDelete: () => Promise<void> | void;
}

export function AllergyForm({
  childName,
  allergy,
  otherAllergens,
  onSubmit,
  onDelete,
}: AllergyFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(createAllergyFormSchema(otherAllergens), getAllergyFormValues(allergy));
  const { control } = form;

  return (
    <FormTemplate
      title={
        childName
          ? t('allergies.editorTitleForChild', { name: childName })
          : t('allergies.editorTitle')
      }
      form={form}
      submitLabel={t('allergies.save')}
      onSubmit={onSubmit}
      deletion={
        allergy && {
          label: t('allergies.delete'),
          onDelete,
          confirmation: {
            title: t('allergies.deleteTitle', { name: formatAllergenList([allergy]) }),
            description: t('allergies.deleteDescription'),
          },
        }
      }
    >
      <AllergenField control={control} />
      <ChoiceField
        control={control}
        name='type'
        label={t('allergies.type')}
        options={allergySchema.shape.type.options.map(value => ({
          value,
          label: t(`allergies.types.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name='severity'
        label={t('allergies.severity')}
        options={SEVERITIES.map(value => ({ value, label: t(`allergies.severities.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name='confirmed'
        label={t('allergies.confirmation')}
        options={[
          {
            value: true,
            label: t('allergies.confirmed'),
            description: t('allergies.confirmedHint'),
          },
          {
            value: false,
            label: t('allergies.unconfirmed'),
            description: t('allergies.unconfirmedHint'),
          },
        ]}
      />
      <TextField control={control} name='notes' label={t('allergies.notes')} multiline />
    </FormTemplate>
  );
}
