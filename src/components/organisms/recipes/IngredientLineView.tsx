import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Heading } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { getUnswappedText, type AdaptedLine } from '@/domain/recipes/adaptRecipe';
import { joinSegments } from '@/domain/recipes/textEdits';
import { bindNumbers, formatLineStatus } from '@/presenters/recipesLineText';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { LineButton } from './LineButton';
import { PartChoices, type ChoiceProps } from './PartChoices';
import { NoteChips, WarningCard } from './WarningCard';

interface IngredientLineViewProps extends ChoiceProps {
  adaptedLine: AdaptedLine;
  onPress?: () => void;
}

/** A line of the Swaps view: the recipe's own words, and the choices for any part with a warning. */
export function IngredientLineView({
  adaptedLine,
  onPress,
  ...choiceProps
}: IngredientLineViewProps): ReactNode {
  const { line, swaps } = adaptedLine;
  const { check, selectedProfiles } = choiceProps.swap;
  const text = getUnswappedText(line, check.context);
  const isHeading = line.state === 'heading';
  const notes = <NoteChips notes={formatLineStatus(adaptedLine)} />;

  if (line.warnings.length === 0) {
    const LineText = isHeading ? Heading : AppText;
    return (
      <LineButton onPress={onPress}>
        <WrapRow style={!isHeading && styles.plainLine}>
          <LineText style={[layout.grow, layout.shrink]}>
            {bindNumbers(joinSegments(text.segments))}
          </LineText>
          {notes}
        </WrapRow>
      </LineButton>
    );
  }
  return (
    <ToneCard padding='none' gap='none' style={styles.card}>
      <WarningCard
        text={text}
        profiles={selectedProfiles}
        isUnlisted={swaps.length === 0}
        onPress={onPress}
        style={styles.header}
      >
        {notes}
      </WarningCard>
      {swaps.map(partSwap => (
        <PartChoices
          key={partSwap.part.key}
          partSwap={partSwap}
          isLabelled={swaps.length > 1}
          {...choiceProps}
        />
      ))}
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  plainLine: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  card: { marginVertical: spacing.xs },
  header: { borderRadius: 0, borderWidth: 0, justifyContent: 'center', padding: spacing.md },
});
