import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MainHomeTile } from '@/components/molecules/HomeTile';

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

export function SavedRecipesTile(_props: { childId: string }): ReactNode {
  return null;
}
