import { Dimensions } from 'react-native';

/** Overrides the `fontScale` that layouts read. A browser reports 1. */
export function createFontScaleSetter(): (fontScale: number) => void {
  let simulatedFontScale: number | undefined;
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = simulatedFontScale ?? window.fontScale;
  });
  return fontScale => {
    simulatedFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
