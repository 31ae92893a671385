import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import {
  ALLERGEN_OPTIONS,
  isOptionSelected,
  type AllergenOption,
} from '@/domain/children/allergenSelection';
import type { Allergen } from '@/schemas/allergenKeys';
import { iconSize, spacing } from '@/styles/spacing';

const MIN_CELL_WIDTH = 76;
const MIN_CELL_HEIGHT = 72;
const MAX_CELL_SCALE = 1.9;

type GridOption = AllergenOption | 'custom';

const OPTIONS: GridOption[] = [...ALLERGEN_OPTIONS, 'custom'];

interface AllergenGridProps {
  selection: Allergen[];
  hasCustomFood: boolean;
  isMultiple: boolean;
  onPress: (option: GridOption) => void;
}

export function AllergenGrid({
  selection,
  hasCustomFood,
  isMultiple,
  onPress,
}: AllergenGridProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_CELL_SCALE);

  return (
    <WrapRow
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={t('allergies.allergen')}
      style={styles.grid}
    >
      {OPTIONS.map(option => {
        const isSelected =
          option === 'custom' ? hasCustomFood : isOptionSelected(selection, option);
        return (
          <ToneCard
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            tone={isSelected ? 'primary' : 'plain'}
            padding='none'
            gap='xs'
            isOutlined={isSelected}
            onPress={() => onPress(option)}
            style={[styles.cell, { minWidth }]}
          >
            <Picture
              name={option === 'custom' ? 'genericFood' : option}
              size={iconSize.extraLarge}
            />
            <AppText variant='labelSmall'>{t(`allergens.${option}`)}</AppText>
          </ToneCard>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: {
    alignItems: 'center',
    flexBasis: '22%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_CELL_HEIGHT,
    paddingVertical: spacing.sm,
  },
});
