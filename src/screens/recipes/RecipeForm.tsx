import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { PhotoListField } from '@/components/organisms/photos/PhotoListField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { assignOwner } from '@/domain/recipes/checking/swapForFamily';
import { findSizeProblem } from '@/domain/recipes/parsing/recipeLimits';
import { remapChoices } from '@/domain/recipes/saved/remapChoices';
import { useChildProfiles } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import { createRecipeFormSchema, type RecipeFormValues } from '@/schemas/forms/recipeForm';
import type { RecipeDraft } from '@/schemas/recipe';

const TEXT_AREA_HEIGHT = 360;

interface RecipeFormProps {
  recipe: RecipeDraft;
  submitLabel: string;
  onSubmit: (editedRecipe: RecipeDraft) => Promise<void> | void;
}

export function RecipeForm({ recipe, submitLabel, onSubmit }: RecipeFormProps): ReactNode {
  const { t } = useTranslation();
  const { id, childId, siblingIds, title, rawText, notes, photoNames } = recipe;
  const childOptions = useChildProfiles().map(({ child }) => ({
    value: child.id,
    label: child.name,
  }));
  const form = useZodForm(createRecipeFormSchema(findSizeProblem), {
    title,
    rawText,
    notes,
    photoNames,
    childIds: [childId, ...siblingIds],
  });

  function submitValues({ childIds, ...values }: RecipeFormValues): Promise<void> | void {
    const choices =
      values.rawText === rawText ? recipe.choices : remapChoices(recipe, values.rawText);
    // A deleted sibling stays listed in case it is restored, but cannot own the recipe.
    const ownerId = childIds.includes(childId)
      ? childId
      : childOptions.find(({ value }) => childIds.includes(value))?.value;
    const selectedIds = ownerId ? childIds : [childId, ...childIds];
    return onSubmit({
      ...recipe,
      ...values,
      ...assignOwner(selectedIds, ownerId ?? childId),
      choices,
    });
  }

  return (
    <FormTemplate
      title={t('recipes.result.edit')}
      form={form}
      submitLabel={submitLabel}
      onSubmit={submitValues}
    >
      <TextField control={form.control} name='title' label={t('recipes.editor.name')} />
      {childOptions.length > 1 && (
        <MultiChoiceField
          control={form.control}
          name='childIds'
          label={t('recipes.input.children')}
          options={childOptions}
        />
      )}
      <PhotoListField
        control={form.control}
        name='photoNames'
        label={t('recipes.editor.photo')}
        recordId={id}
        maxPhotoCount={1}
      />
      <TextField
        control={form.control}
        name='rawText'
        label={t('recipes.editor.text')}
        hint={t('recipes.editor.textHint')}
        multiline
        minHeight={TEXT_AREA_HEIGHT}
      />
      <TextField
        control={form.control}
        name='notes'
        label={t('recipes.editor.notes')}
        hint={t('recipes.editor.notesHint')}
        multiline
      />
    </FormTemplate>
  );
}
