import { StyleSheet } from 'react-native';

import type { AppTextProps } from '@/components/atomic/AppText';

/** At a 200% font scale, text that is already large would have one word a line. */
export const MAX_LARGE_TEXT_SCALE = 1.4;

/** Returns the props that enlarge text for the full-screen plan, or none unless `isLarge`. */
export function getLargeTextProps(
  styleName: keyof typeof styles,
  isLarge = false
): Pick<AppTextProps, 'maxFontSizeMultiplier' | 'style'> {
  return isLarge ? { maxFontSizeMultiplier: MAX_LARGE_TEXT_SCALE, style: styles[styleName] } : {};
}

const styles = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34 },
  body: { fontSize: 21, lineHeight: 28 },
});
