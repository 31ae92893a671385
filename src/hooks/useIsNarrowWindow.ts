import { useWindowDimensions } from 'react-native';

/** True when the window, measured in units that grow with the font scale, is below `minWidth`. */
export function useIsNarrowWindow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
