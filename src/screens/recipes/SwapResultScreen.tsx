import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwapResultView } from '@/components/organisms/recipes/SwapResultView';
import { DiscardGuard } from '@/components/templates/DiscardGuard';
import { buildInsert } from '@/domain/records/recordChanges';
import { useFamilySwap } from '@/hooks/recipes/useFamilySwap';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatRecipeTitle } from '@/presenters/recipesText';
import type { SwapChoices } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

export function SwapResultScreen({ navigation, route }: ScreenProps<'SwapResult'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const popThrough = usePopThrough();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const { isEdited = false, ...draft } = route.params;
  const swap = useFamilySwap(draft);
  const title = formatRecipeTitle(draft.title, swap.result);
  const [choices, setChoices] = useState<SwapChoices>({});
  const isSavedRef = useRef(false);

  const saveAction = useAsyncAction(
    'saveRecipe',
    async () => {
      const { id, childId, ...content } = draft;
      const savedAt = clock.getNow().toISOString();
      await writeRecords([
        buildInsert(
          'recipe',
          { id, childId },
          { ...content, title, choices, savedAt, result: swap.result }
        ),
      ]);
      isSavedRef.current = true;
      showSnackbar({ text: t('recipes.result.saved') });
      if (navigation.isFocused()) {
        // The input screen closes too: its content is now the saved recipe.
        popThrough('SwapInput');
        navigation.push('SavedRecipe', { childId, recipeId: id });
      }
    },
    t('recipes.result.saveFailed')
  );

  return (
    <SwapResultView
      recipe={draft}
      swap={swap}
      choices={choices}
      onChangeChoices={setChoices}
      onEdit={() => navigation.navigate('EditRecipeDraft', { ...draft, title })}
      saveButton={{
        label: t('recipes.result.save'),
        isPending: saveAction.isPending,
        onPress: saveAction.run,
      }}
    >
      <DiscardGuard hasChanges={isEdited} isCommitted={() => isSavedRef.current} />
    </SwapResultView>
  );
}
