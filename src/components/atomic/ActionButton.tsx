import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { iconSize, MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';
import type { AppTheme } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { DoubleTapExemption } from './DoubleTapGuard';
import { Row } from './Layout';

type ButtonVariant =
  'primary' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'emergency' | 'emergencyTonal';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isLarge?: boolean;
  isPending?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  'aria-label'?: string;
}

function getButtonColors(
  variant: ButtonVariant,
  { colors, tones }: AppTheme
): { fill: string; text: string; border?: string } {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    tonal: tones.primary,
    outlined: { fill: 'transparent', text: colors.primary, border: colors.outline },
    text: { fill: 'transparent', text: colors.primary },
    destructive: { fill: 'transparent', text: colors.error },
    emergency: tones.emergency,
    emergencyTonal: tones.danger,
  }[variant];
}

/** Used in place of Paper's `Button`, which truncates its label to one line. */
export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLarge,
  isPending,
  'aria-label': accessibleLabel = label,
}: ActionButtonProps): ReactNode {
  const { fill, text, border = fill } = getButtonColors(variant, useAppTheme());
  const size = isLarge ? iconSize.large : iconSize.medium;

  const button = (
    <TouchableRipple
      borderless
      role='button'
      aria-label={accessibleLabel}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      rippleColor={`${text}33`}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Row style={styles.content}>
        {isPending && <ActivityIndicator size={size} color={text} aria-hidden />}
        {icon && !isPending && <AppIcon name={icon} size={size} color={text} />}
        <AppText
          variant='titleSmall'
          style={[styles.label, isLarge && styles.largeLabel, { color: text }]}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
  return variant === 'emergency' ? (
    <DoubleTapExemption kind='emergency'>{button}</DoubleTapExemption>
  ) : (
    button
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.card,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    padding: spacing.sm,
  },
  large: { minHeight: MIN_TOUCH_TARGET + spacing.lg },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 20, lineHeight: 26 },
});
