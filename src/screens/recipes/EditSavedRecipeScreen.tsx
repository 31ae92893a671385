import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/templates/FormLoader';
import { swapForFamily } from '@/domain/recipes/swapForFamily';
import { useChildProfiles } from '@/hooks/useFamily';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useServices } from '@/hooks/useServices';
import type { RecipeFormValues } from '@/schemas/forms/recipeForm';
import type { ScreenProps } from '@/screens/routes';

import { RecipeForm } from './RecipeForm';

export function EditSavedRecipeScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const profiles = useChildProfiles();
  const { childId, recipeId } = route.params;
  const state = useRecordEditor('recipe', { id: recipeId, childId });

  async function saveRecipe(
    editor: ExistingRecordEditor<'recipe'>,
    values: RecipeFormValues
  ): Promise<void> {
    const recipe = editor.record;
    // A rename keeps the saved result, so that it does not clear the recipe's "changed" mark.
    const isRename =
      values.rawText === recipe.rawText && values.siblingIds.join() === recipe.siblingIds.join();
    const { result } = isRename
      ? recipe
      : swapForFamily({ ...recipe, ...values }, profiles, clock.getNow());
    await editor.saveRecord({ ...recipe, ...values, result });
    navigation.goBack();
  }

  return (
    <FormLoader title={t('recipes.result.edit')} state={state}>
      {editor => (
        <RecipeForm
          recipe={editor.record}
          submitLabel={t('recipes.editor.save')}
          onSubmit={values => saveRecipe(editor, values)}
        />
      )}
    </FormLoader>
  );
}
