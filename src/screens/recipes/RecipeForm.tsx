import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { findSizeProblem } from '@/domain/recipes/recipeLimits';
import { useChildProfile, useChildProfiles } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import { createRecipeFormSchema, type RecipeFormValues } from '@/schemas/forms/recipeForm';
import type { RecipeDraft } from '@/schemas/recipe';

const TEXT_AREA_HEIGHT = 360;

interface RecipeFormProps {
  recipe: RecipeDraft;
  submitLabel: string;
  onSubmit: (values: RecipeFormValues) => Promise<void> | void;
}

export function RecipeForm({ recipe, submitLabel, onSubmit }: RecipeFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId, title, siblingIds, rawText } = recipe;
  const { name } = useChildProfile(childId).child;
  const siblingOptions = useChildProfiles()
    .filter(({ child }) => child.id !== childId)
    .map(({ child }) => ({ value: child.id, label: child.name }));
  const form = useZodForm(createRecipeFormSchema(findSizeProblem), { title, siblingIds, rawText });

  return (
    <FormTemplate
      title={t('recipes.result.edit')}
      form={form}
      submitLabel={submitLabel}
      onSubmit={onSubmit}
    >
      <TextField control={form.control} name='title' label={t('recipes.editor.name')} />
      {siblingOptions.length > 0 && (
        <MultiChoiceField
          control={form.control}
          name='siblingIds'
          label={t('recipes.editor.siblings', { name })}
          options={siblingOptions}
        />
      )}
      <TextField
        control={form.control}
        name='rawText'
        label={t('recipes.editor.text')}
        hint={t('recipes.editor.textHint')}
        multiline
        minHeight={TEXT_AREA_HEIGHT}
      />
    </FormTemplate>
  );
}
