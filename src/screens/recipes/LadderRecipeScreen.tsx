import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwapResultView } from '@/components/organisms/recipes/SwapResultView';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { getFoodName } from '@/domain/foods/foodGraph';
import { findLadderKey } from '@/domain/recipes/adaptation/keptFoods';
import { getSavedDefaults } from '@/domain/recipes/saved/savedResult';
import { combineRecordResults } from '@/hooks/queryResult';
import { useRecipeSession } from '@/hooks/recipes/useRecipeSession';
import { useSwapSources, type SwapSources } from '@/hooks/recipes/useSwapSources';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecord } from '@/hooks/useRecords';
import { formatCatalogText } from '@/presenters/catalogText';
import type { Recipe, SwapChoices } from '@/schemas/recipe';
import type { ScreenProps } from '@/screens/routes';

interface LadderRecipeViewProps {
  recipe: Recipe;
  sources: SwapSources;
  childId: string;
  food: string;
}

function LadderRecipeView({ recipe, sources, childId, food }: LadderRecipeViewProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useChildProfile(childId).child;
  const [choices, setChoices] = useState<SwapChoices>({});
  const draft = { ...recipe, childId, siblingIds: [], choices };
  const ladderKey = findLadderKey(food);
  const savedDefaults = { ...getSavedDefaults(recipe.result), ...recipe.choices };
  const session = useRecipeSession(draft, sources, { savedDefaults, ladderKey });
  const isKept = session.adapted.lines.some(line =>
    line.swaps.some(swap => swap.selection.kind === 'ladder')
  );
  const noticeName = isKept ? 'notice' : 'nothingKept';
  const values = { name, food: ladderKey ? formatCatalogText(getFoodName(ladderKey)) : food };

  return (
    <SwapResultView
      recipe={draft}
      session={session}
      initialViewName='cook'
      onChange={changes => setChoices(changes.choices ?? choices)}
      notice={{
        title: t(`recipes.ladder.${noticeName}.title`, values),
        description: t(`recipes.ladder.${noticeName}.description`, values),
      }}
    />
  );
}

export function LadderRecipeScreen({ route }: ScreenProps<'LadderRecipe'>): ReactNode {
  const { t } = useTranslation();
  const { childId, recipeId, food } = route.params;
  const result = combineRecordResults({
    recipe: useRecord('recipe', recipeId),
    sources: useSwapSources([childId]),
  });
  return (
    <QueryScreen title={t('recipes.saved.itemTitle')} result={result}>
      {data => <LadderRecipeView {...data} childId={childId} food={food} />}
    </QueryScreen>
  );
}
