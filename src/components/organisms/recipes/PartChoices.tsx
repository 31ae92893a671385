import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToleratedFormChips } from '@/components/organisms/children/ToleratedFormChips';
import {
  createKeepChoice,
  getSelectedOption,
  isPreselectable,
  OMIT_CHOICE,
  ORIGINAL_CHOICE,
  type ResolvedSwap,
  type Selection,
} from '@/domain/recipes/adaptation/swapChoices';
import { isDefinite } from '@/domain/recipes/checking/findWarnings';
import { listOtherOptions, type SwapOption } from '@/domain/recipes/checking/suggestSubstitutes';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import type { SwapSources } from '@/hooks/recipes/useSwapSources';
import { formatKeepLabel } from '@/presenters/recipesLineText';
import { spacing } from '@/styles/spacing';

import { ChoiceRow } from './ChoiceRow';
import { FamilyChoiceActions } from './FamilyChoiceActions';
import { OptionRow } from './OptionRow';

export interface ChoiceProps {
  swap: FamilySwap;
  sources: SwapSources;
  /** A null `choice` restores the preselection. */
  onChoose: (partKey: string, choice: string | null) => void;
}

interface PartChoicesProps extends ChoiceProps {
  partSwap: ResolvedSwap;
  /** True when the line has other parts with choices. */
  isLabelled: boolean;
}

/** The options for one part of a line, with the less common ones collapsed under "Other choices". */
export function PartChoices({
  partSwap,
  isLabelled,
  swap,
  sources,
  onChoose,
}: PartChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { part, target, suggestions, selection, keepForms, isLadderFood } = partSwap;
  const selectedOption = getSelectedOption(partSwap);
  const isClash = part.warnings.some(isDefinite);
  const partText = part.eggComponent
    ? t(`recipes.choices.${part.eggComponent}`)
    : part.lineText.slice(part.start, part.end);
  const preselectableOption = suggestions.find(option => isPreselectable(option, sources.suspects));
  const hasVisibleOptions = isClash || isExpanded || selection.kind !== 'original';
  const listedOptions =
    isExpanded && target ? listOtherOptions(target, suggestions, swap.check.context) : [];
  const isSelectionListed = [...suggestions, ...listedOptions].some(
    option => option.ruleId === selectedOption?.ruleId
  );
  const otherOptions =
    selectedOption && !isSelectionListed ? [selectedOption, ...listedOptions] : listedOptions;

  const renderOption = (option: SwapOption, rank?: number): ReactNode => (
    <OptionRow
      key={option.ruleId}
      option={option}
      rank={rank}
      swap={swap}
      suspects={sources.suspects}
      isSelected={option.ruleId === selectedOption?.ruleId}
      onSelect={() => onChoose(part.key, option.ruleId)}
    />
  );
  const renderChoice = (kind: Selection['kind'], title: string, choice: string | null): ReactNode =>
    (isExpanded || selection.kind === kind) && (
      <ChoiceRow
        title={title}
        isSelected={selection.kind === kind}
        onSelect={() => onChoose(part.key, choice)}
      />
    );

  return (
    <View>
      {isLabelled && (
        <Caption variant='labelLarge' style={styles.label}>
          {partText}
        </Caption>
      )}
      <ToleratedFormChips
        profiles={swap.selectedProfiles}
        warnings={part.warnings}
        style={styles.notes}
      />
      {hasVisibleOptions && (
        <View role='radiogroup' aria-label={partText}>
          {isLadderFood && renderChoice('ladder', t('recipes.ladder.keep'), null)}
          {suggestions.map((option, index) => renderOption(option, index + 1))}
          {otherOptions.map(option => renderOption(option))}
          {keepForms.length > 0 &&
            renderChoice('keep', formatKeepLabel(partSwap), createKeepChoice(keepForms))}
          {renderChoice('omit', t('recipes.choices.omit'), OMIT_CHOICE)}
        </View>
      )}
      {isExpanded && target && (
        <FamilyChoiceActions
          target={target}
          selectedOption={selectedOption}
          otherOptions={otherOptions}
          sources={sources}
        />
      )}
      <WrapRow style={styles.buttons}>
        {!hasVisibleOptions && preselectableOption && (
          <ActionButton
            variant='text'
            icon='swap-horizontal'
            label={t('recipes.result.showOptions')}
            aria-label={t('recipes.result.showOptionsFor', { text: partText })}
            onPress={() => onChoose(part.key, preselectableOption.ruleId)}
          />
        )}
        {!isClash && selection.kind !== 'original' && (
          <ActionButton
            variant='text'
            icon='undo'
            label={t('recipes.result.keepOriginal')}
            onPress={() => onChoose(part.key, ORIGINAL_CHOICE)}
          />
        )}
        <ActionButton
          variant='text'
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'recipes.choices.fewer' : 'recipes.choices.other')}
          aria-label={t(isExpanded ? 'recipes.choices.fewerFor' : 'recipes.choices.otherFor', {
            text: partText,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.md, paddingBottom: spacing.xs },
  notes: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  buttons: { paddingHorizontal: spacing.xs, rowGap: spacing.none },
});
