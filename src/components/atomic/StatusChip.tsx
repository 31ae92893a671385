import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize, radius, spacing } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { Row } from './Layout';

export interface StatusChipProps {
  tone: Tone;
  icon?: IconName;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactNode {
  const { fill, border, text } = useAppTheme().tones[tone];
  return (
    <Row gap='xs' style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {icon && <AppIcon name={icon} color={text} size={iconSize.small} />}
      <Text variant='labelMedium' style={[layout.shrink, { color: text }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    borderRadius: radius.card,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
