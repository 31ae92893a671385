import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { ViewInstance } from '@/hooks/useScrollOnFocus';

import { createDoubleTapDetector, type ExemptionKind } from './doubleTapDetector';

type RegisterExemption = (view: ViewInstance, kind: ExemptionKind) => () => void;

const RegisterExemptionContext = createContext<RegisterExemption | null>(null);

/**
 * Becomes the responder for the second touch of a double tap, so that the touch cannot press a
 * control that replaced the first one. Scrolling and text selection are native and still receive it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [detector] = useState(createDoubleTapDetector);
  const [exemptions] = useState(() => new Map<ViewInstance, ExemptionKind>());

  function registerExemption(view: ViewInstance, kind: ExemptionKind): () => void {
    exemptions.set(view, kind);
    return () => void exemptions.delete(view);
  }

  function shouldCaptureTouch({ nativeEvent, target }: GestureResponderEvent): boolean {
    const [, kind] = [...exemptions].find(([view]) => view.contains(target as ViewInstance)) ?? [];
    return detector.startTouch(nativeEvent, kind);
  }

  function trackMove({ nativeEvent }: GestureResponderEvent): boolean {
    detector.moveTouch(nativeEvent);
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      onMoveShouldSetResponderCapture={trackMove}
      onTouchCancel={detector.cancelTouch}
      onResponderRelease={event => event.preventDefault()}
      style={styles.flattened}
    >
      <RegisterExemptionContext value={registerExemption}>{children}</RegisterExemptionContext>
    </View>
  );
}

interface DoubleTapExemptionProps {
  kind: ExemptionKind;
  children: ReactNode;
}

/** Exempts `children` from `DoubleTapGuard` without changing their layout. */
export function DoubleTapExemption({ kind, children }: DoubleTapExemptionProps): ReactNode {
  const registerExemption = use(RegisterExemptionContext);
  return (
    <View
      ref={view => (view ? registerExemption?.(view, kind) : undefined)}
      style={styles.flattened}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Mounts no native view. A native view that is the responder disables the scroll views inside it.
  flattened: { display: 'contents' },
});
