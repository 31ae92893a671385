import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { Grid, WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { ResolvedLine } from '@/domain/recipes/swapChoices';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { SuggestionCard } from './SuggestionCard';
import { UnlistedFoodCard, WarningCard } from './WarningCard';

interface IngredientLineViewProps extends Omit<ResolvedLine, 'key'> {
  swap: FamilySwap;
  /** A null `ruleId` keeps the original ingredient. */
  onChoose: (ruleId: string | null) => void;
}

function FlaggedLine({
  line,
  chosenSuggestion,
  swap,
  onChoose,
}: IngredientLineViewProps): ReactNode {
  const { t } = useTranslation();
  const [firstSuggestion] = line.suggestions;
  const isClash = line.state === 'clash';

  return (
    <WarningCard text={line.text} warnings={line.warnings} profiles={swap.selectedProfiles}>
      {line.hasUnrecognizedText && (
        <StatusChip
          tone='info'
          icon='help-circle-outline'
          label={t('recipes.result.partlyUnrecognized')}
        />
      )}
      {isClash && !firstSuggestion && (
        <Caption variant='labelLarge'>{t('recipes.result.noSubstitute')}</Caption>
      )}
      {chosenSuggestion && (
        <Grid role='radiogroup' aria-label={line.text}>
          {line.suggestions.map(suggestion => (
            <SuggestionCard
              key={suggestion.ruleId}
              suggestion={suggestion}
              swap={swap}
              isSelected={suggestion === chosenSuggestion}
              onSelect={() => onChoose(suggestion.ruleId)}
            />
          ))}
        </Grid>
      )}
      {!isClash && chosenSuggestion && (
        <ActionButton
          variant='text'
          icon='undo'
          label={t('recipes.result.keepOriginal')}
          onPress={() => onChoose(null)}
        />
      )}
      {firstSuggestion && !chosenSuggestion && (
        <ActionButton
          variant='outlined'
          icon='swap-horizontal'
          label={t('recipes.result.showOptions')}
          aria-label={t('recipes.result.showOptionsFor', { text: line.text })}
          onPress={() => onChoose(firstSuggestion.ruleId)}
        />
      )}
    </WarningCard>
  );
}

export function IngredientLineView(props: IngredientLineViewProps): ReactNode {
  const { t } = useTranslation();
  const { text, state, warnings } = props.line;

  switch (state) {
    case 'heading':
      return warnings.length > 0 ? (
        <UnlistedFoodCard text={text} warnings={warnings} profiles={props.swap.selectedProfiles} />
      ) : (
        <Heading style={styles.heading}>{text}</Heading>
      );
    case 'clash':
    case 'possible':
      return <FlaggedLine {...props} />;
    case 'unrecognized':
    case 'noMatch':
      return (
        <WrapRow style={styles.plainLine}>
          <AppText style={[layout.grow, layout.shrink]}>{text}</AppText>
          {state === 'unrecognized' && (
            <StatusChip
              tone='info'
              icon='help-circle-outline'
              label={t('recipes.result.unrecognized')}
            />
          )}
        </WrapRow>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  plainLine: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
