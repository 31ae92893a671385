import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { COMMON_ALLERGEN_KEYS, type Allergen } from '@/schemas/allergenKeys';
import { iconSize, spacing } from '@/styles/spacing';

const MIN_CELL_WIDTH = 76;
const MIN_CELL_HEIGHT = 72;

/** Wheat is not one of the 14 common allergens, so it is stored as a custom allergen. */
export type AllergenOption = Allergen['allergenKey'] | 'wheat';

const OPTIONS: AllergenOption[] = [
  ...COMMON_ALLERGEN_KEYS.flatMap<AllergenOption>(key => (key === 'gluten' ? ['wheat', key] : key)),
  'custom',
];

interface AllergenGridProps {
  value: AllergenOption | null;
  onChange: (value: AllergenOption) => void;
}

export function AllergenGrid({ value, onChange }: AllergenGridProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, 1.9);

  return (
    <WrapRow role='radiogroup' aria-label={t('allergies.allergen')} style={styles.grid}>
      {OPTIONS.map(option => {
        const isSelected = option === value;
        return (
          <ToneCard
            key={option}
            role='radio'
            aria-checked={isSelected}
            tone={isSelected ? 'primary' : 'plain'}
            padding='none'
            gap='xs'
            isOutlined={isSelected}
            onPress={() => onChange(option)}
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
    paddingVertical: spacing.xs,
  },
});
