import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '@/components/atomic/AppIcon';
import { useAppTheme } from '@/hooks/useAppTheme';
import { radius, spacing } from '@/styles/spacing';

const DELETE_THRESHOLD = 120;

interface SwipeToDeleteProps {
  /** Must offer Undo, and must also be reachable without a gesture. */
  onDelete: () => void;
  children: ReactNode;
}

/** A card that is deleted by a swipe to the left. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { fill, text } = useAppTheme().tones.danger;
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    onDelete();
    // The list recycles this view for another item, and a failed deletion keeps the card.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: fill }]}>
          <AppIcon name='trash-can-outline' color={text} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-end',
    borderRadius: radius.card,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
