import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { RecipeChangesNotice } from '@/components/organisms/recipes/RecipeChangesNotice';
import { SwapResultView } from '@/components/organisms/recipes/SwapResultView';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { compareResults } from '@/domain/recipes/compareResults';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useFamilySwap } from '@/hooks/recipes/useFamilySwap';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo, useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { Recipe, SwapChoices } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

function SavedRecipeView({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const showSnackbar = useShowSnackbar();
  const swap = useFamilySwap(recipe);
  const changes = compareResults(recipe.result, swap.result);
  const hasChanged = changes.length > 0;

  const chooseAction = useAsyncAction('saveSwapChoices', (choices: SwapChoices) =>
    writeRecords([buildUpdate(recipe, { choices })])
  );
  const updateAction = useAsyncAction('updateSwapResult', async () => {
    await writeRecords([buildUpdate(recipe, { result: swap.result })]);
    showSnackbar({ text: t('recipes.result.saved') });
  });
  const deleteAction = useAsyncAction('deleteRecipe', async () => {
    await deleteWithUndo(recipe.id, t('recipes.saved.deleted'));
    navigation.goBack();
  });
  const saveButton = {
    label: t('recipes.result.save'),
    isPending: updateAction.isPending,
    onPress: updateAction.run,
  };

  return (
    <SwapResultView
      recipe={recipe}
      swap={swap}
      choices={recipe.choices}
      onChangeChoices={chooseAction.run}
      onEdit={() =>
        navigation.navigate('EditSavedRecipe', { childId: recipe.childId, recipeId: recipe.id })
      }
      saveButton={hasChanged ? saveButton : undefined}
      actions={
        <IconAction
          icon='trash-can-outline'
          label={t('recipes.saved.delete')}
          onPress={deleteAction.run}
        />
      }
    >
      {hasChanged && <RecipeChangesNotice changes={changes} profiles={swap.selectedProfiles} />}
    </SwapResultView>
  );
}

export function SavedRecipeScreen({ route }: ScreenProps<'SavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('recipes.saved.itemTitle')}
      result={useRecord('recipe', route.params.recipeId)}
    >
      {recipe => <SavedRecipeView recipe={recipe} />}
    </QueryScreen>
  );
}
