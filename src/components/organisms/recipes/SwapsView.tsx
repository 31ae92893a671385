import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/atomic/AppText';
import type { AdaptedRecipe } from '@/domain/recipes/adaptRecipe';
import type { RecipeLine } from '@/domain/recipes/parseRecipeText';

import { IngredientLineView } from './IngredientLineView';
import { MethodSection } from './MethodSection';
import type { ChoiceProps } from './PartChoices';

interface SwapsViewProps extends ChoiceProps {
  adapted: AdaptedRecipe;
  /** Omitted when a line's class cannot be changed. */
  onPressLine?: (line: RecipeLine) => void;
}

/** The recipe's own lines with their options, above the adapted method. */
export function SwapsView({ adapted, onPressLine, ...choiceProps }: SwapsViewProps): ReactNode {
  const { t } = useTranslation();
  const { selectedProfiles } = choiceProps.swap;
  return (
    <>
      <View>
        {adapted.lines.map(adaptedLine => (
          <IngredientLineView
            key={adaptedLine.key}
            adaptedLine={adaptedLine}
            onPress={onPressLine && (() => onPressLine(adaptedLine.line))}
            {...choiceProps}
          />
        ))}
      </View>
      {onPressLine && <Caption>{t('recipes.lineClass.hint')}</Caption>}
      <MethodSection steps={adapted.steps} profiles={selectedProfiles} onPressLine={onPressLine} />
    </>
  );
}
