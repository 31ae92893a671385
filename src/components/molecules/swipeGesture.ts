import {
  Animated,
  PanResponder,
  type PanResponderGestureState,
  type PanResponderInstance,
} from 'react-native';

const ACTIVATION_DISTANCE = 10;

export const SWIPE_DISTANCE = 120;

/** Longer than a deletion takes, so that the card returns only if the deletion failed. */
const RETURN_DELAY_MS = 600;

interface SwipeGesture {
  translateX: Animated.Value;
  panHandlers: PanResponderInstance['panHandlers'];
  setSwipeListener(listener: () => void): void;
  /** Resets `translateX` and ignores the rest of the current touch. */
  cancelSwipe(): void;
}

/** On iOS the list still scrolls during a swipe, so a touch can start as a swipe and end as a scroll. */
function isLeftSwipe({ dx, dy }: PanResponderGestureState, minDistance: number): boolean {
  return -dx > Math.max(minDistance, 2 * Math.abs(dy));
}

/** Create it once for a view: a new `PanResponder` restarts the distance of the current touch at 0. */
export function createSwipeGesture(): SwipeGesture {
  const translateX = new Animated.Value(0);
  let swipeListener: (() => void) | undefined;
  let isCancelled = false;

  function animateReturn(delay: number): void {
    const config = { toValue: 0, bounciness: 0, delay, useNativeDriver: true };
    Animated.spring(translateX, config).start();
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, state) => isLeftSwipe(state, ACTIVATION_DISTANCE),
    onPanResponderGrant: () => {
      isCancelled = false;
    },
    onPanResponderMove: (_event, { dx }) => translateX.setValue(isCancelled ? 0 : Math.min(dx, 0)),
    onPanResponderRelease: (_event, state) => {
      const isSwipe = !isCancelled && isLeftSwipe(state, SWIPE_DISTANCE);
      animateReturn(isSwipe ? RETURN_DELAY_MS : 0);
      if (isSwipe) {
        swipeListener?.();
      }
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: () => animateReturn(0),
  });

  return {
    translateX,
    panHandlers,
    setSwipeListener: listener => {
      swipeListener = listener;
    },
    cancelSwipe: () => {
      isCancelled = true;
      translateX.setValue(0);
    },
  };
}
