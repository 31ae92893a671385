import { Platform } from 'react-native';

/**
 * On a phone only the responder is pressed, but react-native-web calls `onPress` for every click.
 * This stops the click of a mouse release that `DoubleTapGuard` cancelled, as a browser does for a
 * touch. The returned function reports whether the last click was stopped.
 */
export function installClickSuppression(): () => boolean {
  let lastRelease: MouseEvent | undefined;
  const isClickSuppressed = (): boolean => lastRelease?.defaultPrevented ?? false;

  function suppressClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    if (event.detail > 0 && isClickSuppressed()) {
      event.stopPropagation();
    }
  }

  if (Platform.OS === 'web') {
    window.addEventListener('mouseup', event => (lastRelease = event), { capture: true });
    window.addEventListener('click', suppressClick, { capture: true });
  }
  return isClickSuppressed;
}
