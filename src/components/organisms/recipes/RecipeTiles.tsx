import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile, MainHomeTile } from '@/components/molecules/HomeTile';
import { useRecordCount } from '@/hooks/useRecords';

const MAX_SHOWN_COUNT = 200;

export function SwapTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MainHomeTile
      icon='pot-steam-outline'
      title={t('recipes.tile.title')}
      summary={t('recipes.tile.summary')}
      onPress={() => navigation.navigate('SwapInput', { childId })}
    />
  );
}

export function SavedRecipesTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipeCount = useRecordCount({ recordType: 'recipe', limit: MAX_SHOWN_COUNT + 1 }).data;

  function formatCount(count: number): string {
    return count > MAX_SHOWN_COUNT
      ? t('recipes.saved.countAbove', { count: MAX_SHOWN_COUNT })
      : t('recipes.saved.count', { count });
  }

  return (
    <HomeTile
      icon='book-open-page-variant-outline'
      title={t('recipes.saved.title')}
      summary={recipeCount === undefined ? undefined : formatCount(recipeCount)}
      onPress={() => navigation.navigate('SavedRecipes', { childId })}
    />
  );
}
