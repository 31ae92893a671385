import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';

import { IngredientLineView } from './IngredientLineView';
import { MethodSection } from './MethodSection';
import type { ChoiceProps } from './PartChoices';

interface SwapsViewProps extends ChoiceProps {
  adapted: AdaptedRecipe;
}

/** The recipe's own lines with their options, above the adapted method. */
export function SwapsView({ adapted, ...choiceProps }: SwapsViewProps): ReactNode {
  const { selectedProfiles } = choiceProps.swap;
  return (
    <>
      <View>
        {adapted.lines.map(adaptedLine => (
          <IngredientLineView key={adaptedLine.key} adaptedLine={adaptedLine} {...choiceProps} />
        ))}
      </View>
      <MethodSection steps={adapted.steps} profiles={selectedProfiles} />
    </>
  );
}
