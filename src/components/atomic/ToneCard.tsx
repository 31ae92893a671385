import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET, radius, spacing, type SpacingName } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

import { ToneContext } from './AppText';
import { DoubleTapExemption } from './DoubleTapGuard';

interface ToneCardProps extends Pick<ViewProps, 'style' | 'role' | 'aria-label' | 'aria-checked'> {
  tone?: Tone;
  padding?: SpacingName;
  gap?: SpacingName;
  /** Draws the primary outline of a current or chosen item. */
  isOutlined?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function ToneCard({
  tone = 'plain',
  padding = 'md',
  gap = 'sm',
  isOutlined,
  onPress,
  style,
  children,
  ...accessibilityProps
}: ToneCardProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const borderWidth = isOutlined ? 2 : 1;
  const cardStyle = [
    styles.card,
    {
      backgroundColor: tones[tone].fill,
      borderColor: isOutlined ? colors.primary : tones[tone].border,
      borderWidth,
      // Subtracting `borderWidth` keeps the content's position constant.
      padding: spacing[padding] && spacing[padding] + 2 - borderWidth,
      gap: spacing[gap],
    },
    style,
  ];
  const content = <ToneContext value={tone}>{children}</ToneContext>;

  const card = onPress ? (
    <TouchableRipple
      borderless
      role='button'
      onPress={() => onPress()}
      style={[styles.touchTarget, cardStyle]}
      {...accessibilityProps}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View style={cardStyle} {...accessibilityProps}>
      {content}
    </View>
  );
  return tone === 'emergency' ? (
    <DoubleTapExemption kind='emergency'>{card}</DoubleTapExemption>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  touchTarget: { minHeight: MIN_TOUCH_TARGET },
});
