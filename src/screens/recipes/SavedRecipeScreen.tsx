import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { RecipeChangesNotice } from '@/components/organisms/recipes/RecipeChangesNotice';
import { SwapResultView } from '@/components/organisms/recipes/SwapResultView';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { listRecipeChanges } from '@/domain/recipes/saved/compareResults';
import { getSavedDefaults, toSavedResult } from '@/domain/recipes/saved/savedResult';
import { buildUpdate } from '@/domain/records/recordChanges';
import { combineRecordResults } from '@/hooks/queryResult';
import { useSwapForFamily } from '@/hooks/recipes/useFamilySwap';
import { useRecipeSession } from '@/hooks/recipes/useRecipeSession';
import { useSwapSources, type SwapSources } from '@/hooks/recipes/useSwapSources';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo, useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { Recipe } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

function SavedRecipeView({ recipe, sources }: { recipe: Recipe; sources: SwapSources }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const showSnackbar = useShowSnackbar();
  const checkRecipe = useSwapForFamily();
  const session = useRecipeSession(recipe, sources, {
    savedDefaults: getSavedDefaults(recipe.result),
  });
  const changes = listRecipeChanges(recipe, session.swap);
  const hasChanged = changes.length > 0;

  const changeAction = useAsyncAction('changeRecipe', (fields: Partial<Recipe>) => {
    // The parent's own correction is not a change to be warned about.
    const isCorrection = fields.lineClasses !== undefined && !hasChanged;
    const result = isCorrection
      ? toSavedResult(checkRecipe({ ...recipe, ...fields }).check)
      : recipe.result;
    return writeRecords([buildUpdate(recipe, { ...fields, result })]);
  });
  const updateAction = useAsyncAction('updateSwapResult', async () => {
    await writeRecords([buildUpdate(recipe, session.getSavedFields())]);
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
      session={session}
      initialViewName={hasChanged ? 'swaps' : 'cook'}
      onChange={changeAction.run}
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
      titleAction={
        <IconAction
          icon={recipe.isFavourite ? 'star' : 'star-outline'}
          label={t(
            recipe.isFavourite ? 'recipes.saved.removeFavourite' : 'recipes.saved.addFavourite'
          )}
          onPress={() => changeAction.run({ isFavourite: !recipe.isFavourite })}
        />
      }
    >
      {hasChanged && (
        <RecipeChangesNotice changes={changes} profiles={session.swap.selectedProfiles} />
      )}
    </SwapResultView>
  );
}

export function SavedRecipeScreen({ route }: ScreenProps<'SavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  const recipe = useRecord('recipe', route.params.recipeId);
  const sources = useSwapSources(
    recipe.data ? [recipe.data.childId, ...recipe.data.siblingIds] : [route.params.childId]
  );
  return (
    <QueryScreen
      title={t('recipes.saved.itemTitle')}
      result={combineRecordResults({ recipe, sources })}
    >
      {data => <SavedRecipeView {...data} />}
    </QueryScreen>
  );
}
