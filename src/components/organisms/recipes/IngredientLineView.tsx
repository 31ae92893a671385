import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Heading } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { getUnswappedText, type AdaptedLine } from '@/domain/recipes/adaptation/adaptRecipe';
import { joinSegments } from '@/domain/recipes/adaptation/textEdits';
import { insertNonBreakingSpaces, formatLineStatus } from '@/presenters/recipesLineText';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { NoteChips } from './NoteChips';
import { PartChoices, type ChoiceProps } from './PartChoices';
import { WarningCard } from './WarningCard';

interface IngredientLineViewProps extends ChoiceProps {
  adaptedLine: AdaptedLine;
}

/** A line of the Swaps view: the recipe's own words, and the choices for any part with a warning. */
export function IngredientLineView({
  adaptedLine,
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
      <WrapRow style={[styles.plainLine, !isHeading && styles.indented]}>
        <LineText style={[layout.grow, layout.shrink]}>
          {insertNonBreakingSpaces(joinSegments(text.segments))}
        </LineText>
        {notes}
      </WrapRow>
    );
  }
  return (
    <ToneCard padding='none' gap='none' style={styles.card}>
      <WarningCard
        text={text}
        profiles={selectedProfiles}
        isUnlisted={swaps.length === 0}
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
  plainLine: { paddingVertical: spacing.sm },
  indented: { paddingHorizontal: spacing.md },
  card: { marginVertical: spacing.xs },
  header: { borderRadius: 0, borderWidth: 0, justifyContent: 'center', padding: spacing.md },
});
