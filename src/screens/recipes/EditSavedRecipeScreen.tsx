import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeForm } from '@/components/organisms/recipes/RecipeForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { swapForFamily } from '@/domain/recipes/swapForFamily';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfiles } from '@/hooks/useFamily';
import { useRecord } from '@/hooks/useRecords';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import type { RecipeFormValues } from '@/schemas/forms/recipeForm';
import type { Recipe } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

export function EditSavedRecipeScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const profiles = useChildProfiles();
  const writeRecords = useWriteRecords();
  const recipeResult = useInitialResult(useRecord('recipe', route.params.recipeId));

  async function saveRecipe(recipe: Recipe, values: RecipeFormValues): Promise<void> {
    // A rename keeps the saved result, so that it does not clear the recipe's "changed" mark.
    const isRename =
      values.rawText === recipe.rawText && values.siblingIds.join() === recipe.siblingIds.join();
    const { result } = isRename
      ? recipe
      : swapForFamily({ ...recipe, ...values }, profiles, clock.getNow());
    await writeRecords([buildUpdate(recipe, { ...values, result })]);
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('recipes.result.edit')} result={recipeResult}>
      {recipe => (
        <RecipeForm
          recipe={recipe}
          submitLabel={t('recipes.editor.save')}
          onSubmit={values => saveRecipe(recipe, values)}
        />
      )}
    </QueryScreen>
  );
}
