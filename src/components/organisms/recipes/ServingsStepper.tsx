import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { IconAction } from '@/components/atomic/IconAction';
import { ToneCard } from '@/components/atomic/ToneCard';
import { formatMeasure } from '@/domain/amounts/formatAmount';
import { listScales } from '@/domain/amounts/listScales';
import { radius } from '@/styles/spacing';

interface ServingsStepperProps {
  /** Null when the recipe states none, so that the stepper counts batches. */
  servingCount: number | null;
  scale: number;
  onChange: (scale: number) => void;
}

export function ServingsStepper({
  servingCount,
  scale,
  onChange,
}: ServingsStepperProps): ReactNode {
  const { t } = useTranslation();
  const scales = listScales(servingCount);
  const lowerScale = scales.findLast(other => other < scale) ?? scale;
  const higherScale = scales.find(other => other > scale) ?? scale;

  return (
    <DoubleTapExemption kind='repeatable'>
      <ToneCard
        padding='none'
        gap='none'
        role='group'
        aria-label={t('recipes.cook.servings')}
        style={styles.stepper}
      >
        <IconAction
          icon='minus'
          label={t('recipes.cook.decrease')}
          isDisabled={lowerScale === scale}
          onPress={() => onChange(lowerScale)}
        />
        <AppText variant='titleMedium' aria-live='polite'>
          {servingCount === null
            ? `${formatMeasure({ quantity: scale, quantityMax: null, unit: null })}×`
            : Math.round(servingCount * scale)}
        </AppText>
        <IconAction
          icon='plus'
          label={t('recipes.cook.increase')}
          isDisabled={higherScale === scale}
          onPress={() => onChange(higherScale)}
        />
      </ToneCard>
    </DoubleTapExemption>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', borderRadius: radius.pill, flexDirection: 'row' },
});
