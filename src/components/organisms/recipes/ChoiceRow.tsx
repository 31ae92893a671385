import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row, WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { RadioIndicator } from '@/components/molecules/ChoiceCards';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { findOptionSuspects } from '@/domain/recipes/adaptation/swapChoices';
import type { SwapOption } from '@/domain/recipes/checking/suggestSubstitutes';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatCatalogText } from '@/presenters/catalogText';
import { formatReactionNote } from '@/presenters/diaryText';
import { joinDetails } from '@/presenters/formatters';
import {
  bindNumbers,
  formatCommonAllergenLabels,
  formatOptionNotes,
  formatOptionTitle,
  type LineNote,
} from '@/presenters/recipesLineText';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

import { NoteChips } from './WarningCard';

interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface ChoiceRowProps extends SelectionProps {
  title: string;
  'aria-label'?: string;
  children?: ReactNode;
}

/** One radio of a line's card. */
export function ChoiceRow({
  title,
  isSelected,
  onSelect,
  children,
  ...accessibilityProps
}: ChoiceRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role='radio'
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={isSelected && { backgroundColor: `${colors.primaryContainer}55` }}
      {...accessibilityProps}
    >
      <Row gap='md' style={styles.row}>
        <RadioIndicator isSelected={isSelected} />
        <Column gap='xs' style={layout.fill}>
          <AppText variant='titleMedium'>{bindNumbers(title)}</AppText>
          {children}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

interface OptionRowProps extends SelectionProps {
  option: SwapOption;
  /** 1 or 2 for the two suggestions. */
  rank?: number;
  swap: FamilySwap;
  suspects: SuspectedFood[];
}

export function OptionRow({
  option,
  rank,
  swap,
  suspects,
  ...selectionProps
}: OptionRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { source, rule } = option;
  const title = formatOptionTitle(option);
  const sourceLabel = rank
    ? t('recipes.result.option', { rank })
    : t(`recipes.choices.sources.${source}`);
  const details = joinDetails(
    source === 'app' &&
      t('recipes.result.rating', {
        taste: formatCatalogText(rule.taste[1]),
        texture: formatCatalogText(rule.texture[1]),
      }),
    rule.product.isShopBought && t('recipes.result.shopBought')
  );
  const allergenLabels = formatCommonAllergenLabels(option);
  const reactionNotes = new Set(
    findOptionSuspects(option, suspects).map(suspect =>
      formatReactionNote(suspect, swap.selectedProfiles, dates)
    )
  );
  const notes = [
    ...formatOptionNotes(option, swap),
    ...[...reactionNotes].map((label): LineNote => ({ tone: 'warning', label })),
  ];
  const preparation = option.preparation === title ? '' : capitalizeText(option.preparation);

  return (
    <ChoiceRow
      title={title}
      aria-label={joinDetails(
        sourceLabel,
        title,
        preparation,
        details,
        ...allergenLabels,
        ...notes.map(note => note.label)
      )}
      {...selectionProps}
    >
      {preparation ? <AppText variant='bodyMedium'>{bindNumbers(preparation)}</AppText> : null}
      <Caption variant='bodySmall'>
        <Caption variant='labelMedium'>{sourceLabel}</Caption>
        {details && ` · ${details}`}
      </Caption>
      {allergenLabels.length + notes.length > 0 && (
        <WrapRow gap='xs'>
          {allergenLabels.map(label => (
            <StatusChip key={label} tone='neutral' label={label} />
          ))}
          <NoteChips notes={notes} />
        </WrapRow>
      )}
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: MIN_TOUCH_TARGET, padding: spacing.md },
});
