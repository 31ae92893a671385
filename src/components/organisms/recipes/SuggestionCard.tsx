import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { RadioIndicator } from '@/components/molecules/ChoiceCards';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { formatCommonAllergenLabels, formatUnsuitableLabel } from '@/presenters/recipesText';
import type { Suggestion } from '@/schemas/swapResult';
import { layout } from '@/styles/layout';

interface SuggestionCardProps {
  suggestion: Suggestion;
  swap: FamilySwap;
  isSelected: boolean;
  onSelect: () => void;
}

export function SuggestionCard({
  suggestion,
  swap,
  isSelected,
  onSelect,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const unsuitableLabel = formatUnsuitableLabel(suggestion, swap);

  return (
    <ToneCard
      role='radio'
      aria-checked={isSelected}
      isOutlined={isSelected}
      gap='xs'
      onPress={onSelect}
      style={layout.grow}
    >
      <Row>
        <Caption style={layout.fill}>
          {t('recipes.result.option', { rank: suggestion.rank })}
        </Caption>
        <RadioIndicator isSelected={isSelected} />
      </Row>
      <AppText variant='titleLarge'>{suggestion.amountText}</AppText>
      <AppText variant='titleMedium'>{suggestion.name}</AppText>
      {suggestion.preparation ? (
        <Caption variant='bodySmall'>{suggestion.preparation}</Caption>
      ) : null}
      <Caption variant='bodySmall'>
        <Caption variant='labelMedium'>{t('recipes.result.taste')}</Caption> {suggestion.tasteNote}
      </Caption>
      <Caption variant='bodySmall'>
        <Caption variant='labelMedium'>{t('recipes.result.texture')}</Caption>{' '}
        {suggestion.textureNote}
      </Caption>
      {suggestion.isShopBought && (
        <Caption variant='labelMedium'>{t('recipes.result.shopBought')}</Caption>
      )}
      {formatCommonAllergenLabels(suggestion).map(label => (
        <StatusChip key={label} tone='neutral' label={label} />
      ))}
      {unsuitableLabel ? (
        <StatusChip tone='warning' icon='alert-outline' label={unsuitableLabel} />
      ) : null}
    </ToneCard>
  );
}
