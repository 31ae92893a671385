import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedCopyNotice } from '@/components/organisms/recipes/SavedCopyNotice';
import { SwapResultView } from '@/components/organisms/recipes/SwapResultView';
import { DiscardGuard } from '@/components/templates/DiscardGuard';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildInsert } from '@/domain/records/recordChanges';
import { useRecipeSession } from '@/hooks/recipes/useRecipeSession';
import { useSwapSources, type SwapSources } from '@/hooks/recipes/useSwapSources';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatRecipeTitle } from '@/presenters/recipesText';
import type { ScreenProps } from '@/screens/routes';

import type { RecipeRoutes } from './routes';

function DraftView({
  navigation,
  route,
  sources,
}: ScreenProps<'SwapResult'> & { sources: SwapSources }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const popThrough = usePopThrough();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const { isEdited = false, ...draft } = route.params;
  const session = useRecipeSession(draft, sources, { preferences: sources.preferences });
  const title = formatRecipeTitle(draft.title, session.swap.check);
  const isSavedRef = useRef(false);

  /** Also closes the input screen, whose content the saved recipe holds. */
  function openSavedRecipe(params: RecipeRoutes['SavedRecipe']): void {
    popThrough('SwapInput');
    navigation.push('SavedRecipe', params);
  }

  const saveAction = useAsyncAction(
    'saveRecipe',
    async () => {
      const { id, childId, ...content } = draft;
      const savedAt = clock.getNow().toISOString();
      const fields = {
        ...content,
        ...session.getSavedFields(),
        title,
        savedAt,
        isFavourite: false,
      };
      await writeRecords([buildInsert('recipe', { id, childId }, fields)]);
      isSavedRef.current = true;
      showSnackbar({ text: t('recipes.result.saved') });
      if (navigation.isFocused()) {
        openSavedRecipe({ childId, recipeId: id });
      }
    },
    t('recipes.result.saveFailed')
  );

  return (
    <SwapResultView
      recipe={draft}
      session={session}
      initialViewName='swaps'
      onChange={changes => navigation.setParams(changes)}
      onEdit={() => navigation.navigate('EditRecipeDraft', { ...draft, title })}
      saveButton={{
        label: t('recipes.result.save'),
        isPending: saveAction.isPending,
        onPress: saveAction.run,
      }}
    >
      {draft.sourceUrl !== null && !isEdited && (
        <SavedCopyNotice
          sourceUrl={draft.sourceUrl}
          excludedId={draft.id}
          onOpen={openSavedRecipe}
        />
      )}
      <DiscardGuard hasChanges={isEdited} isCommitted={() => isSavedRef.current} />
    </SwapResultView>
  );
}

export function SwapResultScreen(props: ScreenProps<'SwapResult'>): ReactNode {
  const { t } = useTranslation();
  const { childId, siblingIds } = props.route.params;
  return (
    <QueryScreen title={t('recipes.tile.title')} result={useSwapSources([childId, ...siblingIds])}>
      {sources => <DraftView {...props} sources={sources} />}
    </QueryScreen>
  );
}
