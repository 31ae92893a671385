import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/templates/FormLoader';
import { toSavedResult } from '@/domain/recipes/saved/savedResult';
import { buildMove } from '@/domain/records/recordChanges';
import { useSwapForFamily } from '@/hooks/recipes/useFamilySwap';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import type { RecipeDraft } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

import { RecipeForm } from './RecipeForm';

export function EditSavedRecipeScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  const checkRecipe = useSwapForFamily();
  const { childId, recipeId } = route.params;
  const state = useRecordEditor('recipe', { id: recipeId, childId });

  async function saveRecipe(
    editor: ExistingRecordEditor<'recipe'>,
    draft: RecipeDraft
  ): Promise<void> {
    const recipe = editor.record;
    const isMoved = draft.childId !== recipe.childId;
    // Any other edit keeps the saved result, so that it does not clear the recipe's "changed" mark.
    const hasNewInputs =
      isMoved ||
      draft.rawText !== recipe.rawText ||
      draft.siblingIds.join() !== recipe.siblingIds.join();
    const result = hasNewInputs ? toSavedResult(checkRecipe(draft).check) : recipe.result;
    const { title, rawText, notes, photoNames, siblingIds, choices } = draft;
    await editor.saveRecord(
      { ...recipe, title, rawText, notes, photoNames, siblingIds, choices, result },
      isMoved ? [buildMove(editor.id, draft.childId)] : []
    );
    navigation.goBack();
  }

  return (
    <FormLoader title={t('recipes.result.edit')} state={state}>
      {editor => (
        <RecipeForm
          recipe={editor.record}
          submitLabel={t('recipes.editor.save')}
          onSubmit={draft => saveRecipe(editor, draft)}
        />
      )}
    </FormLoader>
  );
}
