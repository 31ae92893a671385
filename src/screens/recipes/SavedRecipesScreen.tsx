import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { RecipeCard } from '@/components/organisms/recipes/RecipeCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { stemSearchText } from '@/domain/recipes/saved/stemSearchText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePagedRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 275;
const FILTER_NAMES = ['all', 'favourites'] as const;

export function SavedRecipesScreen({ navigation, route }: ScreenProps<'SavedRecipes'>): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsNarrowWindow(MIN_TWO_COLUMN_WINDOW_WIDTH);
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const [filterName, setFilterName] = useState<(typeof FILTER_NAMES)[number]>('all');
  const result = usePagedRecords({
    recordType: 'recipe',
    searchText: stemSearchText(searchText),
    fieldValues: filterName === 'favourites' ? { isFavourite: true } : undefined,
    order: 'descending',
  });
  const hasNoRecipes = searchText === '' && filterName === 'all' && result.data?.length === 0;
  const emptyReason = searchText === '' ? 'noFavourites' : 'noResults';
  const swapButton = {
    label: t('recipes.tile.title'),
    onPress: () => navigation.navigate('SwapInput', { childId: route.params.childId }),
  };

  return (
    <ListTemplate
      title={t('recipes.saved.title')}
      result={result}
      columnCount={isSingleColumn ? 1 : 2}
      toolbar={
        !hasNoRecipes && (
          <Column>
            <SearchField
              label={t('recipes.saved.search')}
              value={searchInput}
              onChange={setSearchInput}
            />
            <ChoiceChips
              label={t('recipes.saved.filter')}
              options={FILTER_NAMES.map(value => ({
                value,
                label: t(`recipes.saved.filters.${value}`),
              }))}
              value={filterName}
              onChange={setFilterName}
            />
          </Column>
        )
      }
      addButton={hasNoRecipes ? undefined : swapButton}
      renderItem={recipe => (
        <RecipeCard
          recipe={recipe}
          isFullWidth={isSingleColumn}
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
            title={t(`recipes.saved.${emptyReason}Title`)}
            description={t(`recipes.saved.${emptyReason}Description`)}
          />
        )
      }
    />
  );
}
