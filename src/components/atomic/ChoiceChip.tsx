import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize, MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Layout';
import { ToneCard } from './ToneCard';

interface ChoiceChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  numberOfLines?: number;
  'aria-label'?: string;
}

/** Used in place of Paper's `Chip`, which has no checked state and truncates its label. */
export function ChoiceChip({
  label,
  role,
  onPress,
  isSelected,
  icon,
  numberOfLines,
  'aria-label': accessibleLabel = label,
}: ChoiceChipProps): ReactNode {
  const tone = isSelected ? 'primary' : 'plain';
  const colors = useAppTheme().tones[tone];
  const visibleIcon = isSelected ? 'check' : icon;

  return (
    <ToneCard
      tone={tone}
      padding='xs'
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <Row gap='xs' style={styles.content}>
        {visibleIcon && <AppIcon name={visibleIcon} color={colors.text} size={iconSize.small} />}
        <AppText variant='labelLarge' numberOfLines={numberOfLines} style={layout.shrink}>
          {label}
        </AppText>
      </Row>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: radius.pill,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_TARGET,
  },
  content: { paddingHorizontal: spacing.md },
});
