import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ALLERGEN_ICONS } from '@/components/molecules/allergenIcons';
import { useAppTheme } from '@/hooks/useAppTheme';
import { COMMON_ALLERGEN_KEYS, type Allergen } from '@/schemas/allergenKeys';
import { spacing } from '@/styles/spacing';

const MIN_CELL_WIDTH = 90;

/** Wheat is not one of the 14 common allergens, so it is stored as a custom allergen. */
export type AllergenOption = Allergen['allergenKey'] | 'wheat';

const OPTIONS: AllergenOption[] = [
  ...COMMON_ALLERGEN_KEYS.flatMap<AllergenOption>(key => (key === 'gluten' ? ['wheat', key] : key)),
  'custom',
];

const OPTION_ICONS = { ...ALLERGEN_ICONS, wheat: 'bread-slice-outline' } as const;

interface AllergenGridProps {
  value: AllergenOption | null;
  onChange: (value: AllergenOption) => void;
}

export function AllergenGrid({ value, onChange }: AllergenGridProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, 1.9);

  return (
    <WrapRow role='radiogroup' aria-label={t('allergies.allergen')} style={styles.grid}>
      {OPTIONS.map(option => {
        const isSelected = option === value;
        const tone = isSelected ? 'primary' : 'plain';
        return (
          <ToneCard
            key={option}
            role='radio'
            aria-checked={isSelected}
            tone={tone}
            padding='xs'
            gap='xs'
            isOutlined={isSelected}
            onPress={() => onChange(option)}
            style={[styles.cell, { minWidth }]}
          >
            <AppIcon name={OPTION_ICONS[option]} color={tones[tone].icon} />
            <AppText variant='labelMedium'>{t(`allergens.${option}`)}</AppText>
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
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: spacing.xxl * 2,
  },
});
