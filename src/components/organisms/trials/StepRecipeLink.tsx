import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { useRecord } from '@/hooks/useRecords';
import type { FoodTrial } from '@/schemas/foodTrial';

/** Renders nothing if the recipe was deleted. */
export function StepRecipeLink({
  trial,
  recipeId,
}: {
  trial: FoodTrial;
  recipeId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: recipe } = useRecord('recipe', recipeId);
  const { childId, food } = trial;

  return (
    recipe && (
      <WrapRow>
        <ChoiceChip
          role='button'
          icon='book-open-page-variant-outline'
          label={t('trials.recipe.open', { title: recipe.title })}
          onPress={() => navigation.navigate('LadderRecipe', { childId, recipeId, food })}
        />
      </WrapRow>
    )
  );
}
