import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import type { DoseMarker } from '@/domain/oit/doseChart';
import { useAppTheme } from '@/hooks/useAppTheme';
import { iconSize } from '@/styles/spacing';

export const MARKER_SIZE = iconSize.small;

const RING_SIZE = 10;

/** The kinds differ in shape as well as colour. */
export function DoseMarkerIcon({ kind }: Pick<DoseMarker, 'kind'>): ReactNode {
  const { colors, tones } = useAppTheme();
  const dotColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const ringColors = { backgroundColor: colors.surface, borderColor: colors.onSurfaceVariant };
  const shapes = {
    reaction: <AppIcon name='triangle' size={MARKER_SIZE} color={colors.warning} />,
    extra: <AppIcon name='plus-box' size={MARKER_SIZE} color={colors.error} />,
    prescription: <AppIcon name='rhombus-medium' size={MARKER_SIZE} color={tones.info.text} />,
    disputed: <AppIcon name='help-circle' size={MARKER_SIZE} color={tones.warning.text} />,
    isolated: <View style={[styles.ring, dotColors]} />,
    skipped: <View style={[styles.ring, ringColors]} />,
  };
  return <View style={styles.marker}>{shapes[kind]}</View>;
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  ring: { borderRadius: RING_SIZE / 2, borderWidth: 2, height: RING_SIZE, width: RING_SIZE },
});
