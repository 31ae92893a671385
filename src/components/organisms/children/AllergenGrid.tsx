import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ALLERGEN_ICONS } from '@/components/molecules/allergenIcons';
import { useAppTheme } from '@/hooks/useAppTheme';
import { allergySchema, type Allergy } from '@/schemas/allergy';
import { spacing } from '@/styles/spacing';

const MIN_CELL_WIDTH = 90;

interface AllergenGridProps {
  value: Allergy['allergenKey'] | null;
  onChange: (value: Allergy['allergenKey']) => void;
}

export function AllergenGrid({ value, onChange }: AllergenGridProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, 1.9);

  return (
    <WrapRow role='radiogroup' aria-label={t('allergies.allergen')} style={styles.grid}>
      {allergySchema.shape.allergenKey.options.map(allergenKey => {
        const isSelected = allergenKey === value;
        const tone = isSelected ? 'primary' : 'plain';
        return (
          <ToneCard
            key={allergenKey}
            role='radio'
            aria-checked={isSelected}
            tone={tone}
            padding='xs'
            gap='xs'
            isOutlined={isSelected}
            onPress={() => onChange(allergenKey)}
            style={[styles.cell, { minWidth }]}
          >
            <AppIcon name={ALLERGEN_ICONS[allergenKey]} color={tones[tone].icon} />
            <AppText variant='labelMedium'>{t(`allergens.${allergenKey}`)}</AppText>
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
    minHeight: spacing.xxl * 2 + spacing.xs,
  },
});
