import { Platform } from 'react-native';

const MIN_DRAG_DISTANCE = 24;

/**
 * On a phone only the responder is pressed, but react-native-web calls `onPress` for every click.
 * This stops the click of a mouse release that ends a drag or that `DoubleTapGuard` cancelled, as a
 * browser does for a touch. The returned function reports whether the guard stopped the last click.
 */
export function installClickSuppression(): () => boolean {
  let lastPressX = 0;
  let lastRelease: MouseEvent | undefined;
  const isClickSuppressed = (): boolean => lastRelease?.defaultPrevented ?? false;

  function suppressClick(event: MouseEvent): void {
    const isDrag = Math.abs(event.clientX - lastPressX) >= MIN_DRAG_DISTANCE;
    // `detail` is 0 for a click from the keyboard.
    if (event.detail > 0 && (isDrag || isClickSuppressed())) {
      event.stopPropagation();
    }
  }

  if (Platform.OS === 'web') {
    window.addEventListener('pointerdown', event => (lastPressX = event.clientX), {
      capture: true,
    });
    window.addEventListener('mouseup', event => (lastRelease = event), { capture: true });
    window.addEventListener('click', suppressClick, { capture: true });
  }
  return isClickSuppressed;
}
