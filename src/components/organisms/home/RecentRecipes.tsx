import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { Section } from '@/components/molecules/Section';
import { RecipePicture } from '@/components/organisms/recipes/RecipePicture';
import { useChildProfiles } from '@/hooks/useFamily';
import { useRecords } from '@/hooks/useRecords';
import { formatChildNames } from '@/presenters/formatters';
import { spacing } from '@/styles/spacing';

const RECIPE_COUNT = 6;
const CARD_WIDTH = 140;
const ART_SIZE = 48;

/** A card shows no verdict, so that Home checks no recipe. The recipe's screen does. */
export function RecentRecipes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useChildProfiles();
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 1.6);
  const { data: recipes = [] } = useRecords({
    recordType: 'recipe',
    order: 'descending',
    limit: RECIPE_COUNT,
  });

  return (
    recipes.length > 0 && (
      <Section title={t('home.recentRecipes')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {recipes.map(({ id: recipeId, childId, siblingIds, title, photoNames }) => (
            <ToneCard
              key={recipeId}
              padding='none'
              gap='none'
              onPress={() => navigation.navigate('SavedRecipe', { childId, recipeId })}
              style={{ width }}
            >
              <RecipePicture
                title={title}
                photoNames={photoNames}
                minArtSize={ART_SIZE}
                style={styles.picture}
              />
              <View style={styles.details}>
                <AppText variant='labelLarge' numberOfLines={2}>
                  {title}
                </AppText>
                <Caption variant='bodySmall' numberOfLines={2}>
                  {t('recipes.saved.forChildren', {
                    names: formatChildNames(profiles, [childId, ...siblingIds]),
                  })}
                </Caption>
              </View>
            </ToneCard>
          ))}
        </ScrollView>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  picture: { aspectRatio: 8 / 5, width: '100%' },
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
