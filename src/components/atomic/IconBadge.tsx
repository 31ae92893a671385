import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tone } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactNode {
  const colors = useAppTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      style={[styles.badge, shape, { backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      <AppIcon name={icon} color={colors.icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderWidth: 1, justifyContent: 'center' },
});
