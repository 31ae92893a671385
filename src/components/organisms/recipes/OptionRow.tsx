import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { findOptionSuspects } from '@/domain/recipes/adaptation/swapChoices';
import type { SwapOption } from '@/domain/recipes/checking/suggestSubstitutes';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatCatalogText } from '@/presenters/catalogText';
import { formatReactionNotes } from '@/presenters/diaryText';
import { joinDetails } from '@/presenters/formatters';
import {
  insertNonBreakingSpaces,
  formatCommonAllergenLabels,
  formatOptionNotes,
  formatOptionTitle,
  type LineNote,
} from '@/presenters/recipesLineText';

import { ChoiceRow, type SelectionProps } from './ChoiceRow';
import { NoteChips } from './NoteChips';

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
  const reactionNotes = formatReactionNotes(
    findOptionSuspects(option, suspects),
    swap.selectedProfiles,
    dates
  );
  const notes = [
    ...formatOptionNotes(option, swap),
    ...reactionNotes.map((label): LineNote => ({ tone: 'warning', label })),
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
      {preparation ? (
        <AppText variant='bodyMedium'>{insertNonBreakingSpaces(preparation)}</AppText>
      ) : null}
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
