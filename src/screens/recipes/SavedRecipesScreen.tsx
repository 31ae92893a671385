import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { RecipeCard } from '@/components/organisms/recipes/RecipeCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { usePagedRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function SavedRecipesScreen({ navigation, route }: ScreenProps<'SavedRecipes'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const result = usePagedRecords({ recordType: 'recipe', searchText, order: 'descending' });
  const hasNoRecipes = searchText === '' && result.data?.length === 0;
  const swapButton = {
    label: t('recipes.tile.title'),
    onPress: () => navigation.navigate('SwapInput', { childId: route.params.childId }),
  };

  return (
    <ListTemplate
      title={t('recipes.saved.title')}
      result={result}
      columnCount={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
      toolbar={
        !hasNoRecipes && (
          <SearchField
            label={t('recipes.saved.search')}
            value={searchInput}
            onChange={setSearchInput}
          />
        )
      }
      addButton={hasNoRecipes ? undefined : swapButton}
      renderItem={recipe => (
        <RecipeCard
          recipe={recipe}
          onPress={() =>
            navigation.navigate('SavedRecipe', { childId: recipe.childId, recipeId: recipe.id })
          }
        />
      )}
      emptyState={
        hasNoRecipes ? (
          <EmptyState
            picture='recipes'
            title={t('recipes.saved.emptyTitle')}
            description={t('recipes.saved.emptyDescription')}
            action={swapButton}
          />
        ) : (
          <EmptyState
            picture='search'
            title={t('recipes.saved.noResultsTitle')}
            description={t('recipes.saved.noResultsDescription')}
          />
        )
      }
    />
  );
}
