import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { listRecipeChanges } from '@/domain/recipes/saved/compareResults';
import { useFamilySwap } from '@/hooks/recipes/useFamilySwap';
import { useFamilyRules } from '@/hooks/recipes/useSwapSources';
import { formatChildNames, joinDetails } from '@/presenters/formatters';
import type { Recipe } from '@/schemas/recipe';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { RecipePicture } from './RecipePicture';

const ART_SIZE = 56;

interface RecipeCardProps {
  recipe: Recipe;
  /** True in a single column, where a tall picture would push the title out of view. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function RecipeCard({ recipe, isFullWidth, onPress }: RecipeCardProps): ReactNode {
  const { t } = useTranslation();
  const familyRules = useFamilyRules().data;
  const swap = useFamilySwap({ ...recipe, familyRules });
  const { title } = recipe;
  // Until the family's substitutes have loaded, a choice of one would look lapsed.
  const choices = familyRules ? recipe.choices : {};
  const hasChanged = listRecipeChanges({ result: recipe.result, choices }, swap).length > 0;
  const childNames = t('recipes.saved.forChildren', {
    names: formatChildNames(swap.selectedProfiles),
  });

  return (
    <ToneCard
      padding='none'
      gap='none'
      aria-label={joinDetails(
        title,
        childNames,
        recipe.isFavourite && t('recipes.saved.favourite'),
        hasChanged && t('recipes.changes.chip')
      )}
      onPress={onPress}
      style={layout.grow}
    >
      <RecipePicture
        title={title}
        photoNames={recipe.photoNames}
        minArtSize={ART_SIZE}
        style={[styles.thumbnail, isFullWidth && styles.wideThumbnail]}
      />
      <Column gap='xs' style={styles.details}>
        <AppText variant='titleLarge' numberOfLines={3}>
          {title}
        </AppText>
        <Caption variant='bodySmall'>{childNames}</Caption>
      </Column>
      <Column gap='xs' style={styles.badge}>
        {hasChanged && (
          <StatusChip tone='warning' icon='update' label={t('recipes.changes.chip')} />
        )}
        {recipe.isFavourite && (
          <StatusChip tone='plain' icon='star' label={t('recipes.saved.favourite')} />
        )}
      </Column>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 4 / 3, width: '100%' },
  wideThumbnail: { aspectRatio: 5 / 2 },
  details: { padding: spacing.md },
  badge: { left: spacing.sm, position: 'absolute', right: spacing.sm, top: spacing.sm },
});
