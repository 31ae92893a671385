import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { iconSize, spacing } from '@/styles/spacing';

interface StepMarkerProps {
  stepNumber: number;
  isDone: boolean;
  isCurrent?: boolean;
}

export function StepMarker({ stepNumber, isDone, isCurrent }: StepMarkerProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const { fill, text } = tones[isCurrent ? 'primary' : 'neutral'];

  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: isDone ? colors.primary : fill }]}>
      {isDone ? (
        <AppIcon name='check' size={iconSize.medium} color={colors.onPrimary} />
      ) : (
        <AppText variant='labelLarge' maxFontSizeMultiplier={1.4} style={{ color: text }}>
          {stepNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    borderRadius: spacing.lg,
    height: spacing.xxl,
    justifyContent: 'center',
    width: spacing.xxl,
  },
});
