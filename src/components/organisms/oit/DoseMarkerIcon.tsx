import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import type { DoseMarker } from '@/domain/oit/doseChart';
import { useAppTheme } from '@/hooks/useAppTheme';
import { iconSize } from '@/styles/spacing';

export const MARKER_SIZE = iconSize.small;

const RING_SIZE = 10;

/** The kinds differ in shape as well as colour: a triangle, a ring or a dot. */
export function DoseMarkerIcon({ kind }: Pick<DoseMarker, 'kind'>): ReactNode {
  const { colors } = useAppTheme();
  const ringColors =
    kind === 'isolated'
      ? { backgroundColor: colors.primary, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.onSurfaceVariant };

  return (
    <View style={styles.marker}>
      {kind === 'reaction' ? (
        <AppIcon name='triangle' size={MARKER_SIZE} color={colors.warning} />
      ) : (
        <View style={[styles.ring, ringColors]} />
      )}
    </View>
  );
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
