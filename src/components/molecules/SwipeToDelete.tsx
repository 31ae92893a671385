import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { useAppTheme } from '@/hooks/useAppTheme';
import { radius, spacing } from '@/styles/spacing';

import { createSwipeGesture, SWIPE_DISTANCE } from './swipeGesture';

interface SwipeToDeleteProps {
  /** Changes when the list recycles this view for another item. */
  itemId: string;
  /** Must offer Undo, and must also be reachable without a gesture. */
  onDelete: () => void;
  children: ReactNode;
}

/** A card that is deleted by a swipe to the left. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { fill, text } = useAppTheme().tones.danger;
  const [{ translateX, panHandlers, setSwipeListener, cancelSwipe }] = useState(createSwipeGesture);
  useLayoutEffect(() => setSwipeListener(onDelete), [setSwipeListener, onDelete]);
  useLayoutEffect(() => cancelSwipe, [cancelSwipe, itemId]);
  const opacity = translateX.interpolate({
    inputRange: [-SWIPE_DISTANCE, 0],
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
