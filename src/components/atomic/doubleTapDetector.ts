import { MIN_TOUCH_TARGET } from '@/styles/spacing';

/** Measured between the starts of two touches. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;
/** The centres of two adjacent controls are at least twice this distance apart. */
const MAX_DOUBLE_TAP_DISTANCE = MIN_TOUCH_TARGET / 2;

/**
 * An `emergency` control accepts every tap. A `repeatable` control, such as a stepper, accepts a
 * second tap if the first was also on a `repeatable` control.
 */
export type ExemptionKind = 'emergency' | 'repeatable';

interface TouchPoint {
  pageX: number;
  pageY: number;
  /** The native event's time in milliseconds, which a busy JavaScript thread does not delay. */
  timestamp: number;
}

interface DoubleTapDetector {
  /** Returns true if `touch` repeats the last accepted tap and must be ignored. */
  startTouch(touch: TouchPoint, exemption?: ExemptionKind): boolean;
  moveTouch(touch: TouchPoint): void;
  cancelTouch(): void;
}

function isWithinTapDistance(first: TouchPoint, second: TouchPoint): boolean {
  const distance = Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
  return distance <= MAX_DOUBLE_TAP_DISTANCE;
}

export function createDoubleTapDetector(): DoubleTapDetector {
  let lastTap: { touch: TouchPoint; exemption?: ExemptionKind } | null = null;

  return {
    startTouch: (touch, exemption) => {
      const isExempt =
        exemption === 'emergency' ||
        (exemption === 'repeatable' && lastTap?.exemption === 'repeatable');
      const isRepeated =
        lastTap !== null &&
        touch.timestamp - lastTap.touch.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
        isWithinTapDistance(lastTap.touch, touch);
      if (isRepeated && !isExempt) {
        return true;
      }
      lastTap = { touch, exemption };
      return false;
    },
    moveTouch: touch => {
      if (lastTap && !isWithinTapDistance(lastTap.touch, touch)) {
        lastTap = null;
      }
    },
    cancelTouch: () => {
      lastTap = null;
    },
  };
}
