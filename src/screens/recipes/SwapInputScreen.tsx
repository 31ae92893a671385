import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/molecules/fields/TextField';
import { AllergyChips } from '@/components/organisms/children/AllergyChips';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { MAX_RECIPE_LENGTH } from '@/domain/recipes/parseRecipeText';
import { useChildProfile } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/screens/routes';

export function SwapInputScreen({ navigation, route }: ScreenProps<'SwapInput'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child, allergies } = useChildProfile(childId);
  const textSchema = z
    .string()
    .trim()
    .min(1, t('recipes.input.empty'))
    .max(MAX_RECIPE_LENGTH, t('recipes.input.tooLong'));
  const form = useZodForm(z.object({ text: textSchema }), { text: '' });

  return (
    <FormTemplate
      title={t('recipes.title', { names: child.name })}
      form={form}
      submitLabel={t('recipes.input.submit')}
      onSubmit={({ text }) => navigation.navigate('SwapResult', { childId, text })}
    >
      <AllergyChips allergies={allergies} />
      <TextField
        control={form.control}
        name='text'
        label={t('recipes.input.text')}
        hint={t('recipes.input.hint')}
        multiline
        minHeight={260}
      />
    </FormTemplate>
  );
}
