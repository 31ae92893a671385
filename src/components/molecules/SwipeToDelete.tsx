import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { useAppTheme } from '@/hooks/useAppTheme';
import { radius, spacing } from '@/styles/spacing';

const ACTIVATION_THRESHOLD = 10;
const DELETE_THRESHOLD = 120;

interface SwipeToDeleteProps {
  /** Must offer Undo, and must also be reachable without a gesture. */
  onDelete: () => void;
  children: ReactNode;
}

/** A card that is deleted by a swipe to the left. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { fill, text } = useAppTheme().tones.danger;
  const [translateX] = useState(() => new Animated.Value(0));

  function resetPosition(): void {
    Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      -dx > Math.max(ACTIVATION_THRESHOLD, 2 * Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.min(dx, 0)),
    onPanResponderRelease: (_event, { dx }) => {
      if (-dx > DELETE_THRESHOLD) {
        // The list recycles this view for another item, and a failed deletion keeps the card.
        translateX.setValue(0);
        onDelete();
      } else {
        resetPosition();
      }
    },
    onPanResponderTerminate: resetPosition,
  });
  const opacity = translateX.interpolate({
    inputRange: [-DELETE_THRESHOLD, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View {...panHandlers}>
      <Animated.View aria-hidden style={[styles.action, { backgroundColor: fill, opacity }]}>
        <AppIcon name='trash-can-outline' color={text} />
      </Animated.View>
      <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-end',
    borderRadius: radius.card,
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    position: 'absolute',
  },
});
